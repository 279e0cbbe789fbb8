import { expect } from 'vitest';

import { eventually, test, textOf } from '../support/fixtures';
import {
  addCrew,
  addMineral,
  button,
  choice,
  field,
  group,
  logRow,
  newLog,
  openSubmitSheet,
  setTimesForAll,
  submitLog,
  tab,
  words,
} from '../support/screens';
import { manyEmployees, seedPhone } from '../support/seed';
import { deliveredLogs } from './steps';

test('a week of shifts: days, a second shift, a night filed at 06:00, and a correction', async ({
  newPhone,
  account,
}) => {
  const phone = await newPhone({ time: '2027-01-04T15:00Z' });
  const page = await seedPhone(phone, account.user.id, { employees: manyEmployees(4) });

  async function startFromLastShiftAt(time, shift?) {
    await page.clock.setSystemTime(time);
    await newLog(page, { shift });
    await button(page, 'Start from last shift').click();
    await button(page, 'Undo').waitFor();
  }

  async function enterCopper(quantity) {
    await tab(page, 'Minerals').click();
    await field(page, 'Quantity, Copper ore').fill(quantity);
  }

  await newLog(page, { site: 'North Decline', notes: 'Only about Monday' });
  await addCrew(page, 'all', { start: '6', end: '1430', breakMinutes: '30' });
  await addMineral(page, 'Copper ore', '400');
  await addMineral(page, 'Waste rock', '90', 'm³');
  await submitLog(page);

  await startFromLastShiftAt('2027-01-05T15:00Z');
  await tab(page, 'Crew').click();
  await button(page, 'Remove Mei Chen').click();
  await enterCopper('410');
  await submitLog(page);

  // The day is filed, so this is the night, and the day's times would be wrong for it.
  await startFromLastShiftAt('2027-01-05T22:30Z');
  await words(page, 'This is now the Night shift').waitFor();
  expect(await choice(page, 'Night').isChecked()).toBe(true);
  await tab(page, 'Crew').click();
  await textOf(group(page, 'Ana Ruiz')).toContain('No times yet');
  await setTimesForAll(page, { start: '22', end: '6' });
  await enterCopper('300');
  await submitLog(page);

  await startFromLastShiftAt('2027-01-06T15:00Z');
  await enterCopper('420');
  await submitLog(page);

  // The question is missed on the first screen, and caught on the Submit sheet.
  await startFromLastShiftAt('2027-01-07T06:00Z', 'Night');
  await words(page, 'Started yesterday?').waitFor();
  await enterCopper('55');
  const sheet = await openSubmitSheet(page);
  await button(sheet, 'Yes, yesterday').click();
  await button(sheet, 'Submit').click();
  await deliveredLogs(account, 5);

  await page.clock.setSystemTime('2027-01-08T09:00Z');
  await logRow(page, 'Wed 6 Jan').filter({ hasText: 'Night' }).click();
  await enterCopper('505');
  await submitLog(page);
  await eventually(async () => (await deliveredLogs(account, 5)).map((log) => log.revision)).toContain(2);

  const lines = (await deliveredLogs(account, 5)).map(({ date, shift, revision, crew, minerals, notes }) =>
    [date, shift, `r${revision}`, crew.length, crew[0].start, ...minerals.map((entry) => entry.quantity), notes]
      .join(' ')
      .trim(),
  );
  expect(lines.sort()).toEqual([
    '2027-01-04 day r1 4 06:00 400 90 Only about Monday',
    '2027-01-05 day r1 3 06:00 410',
    '2027-01-05 night r1 4 22:00 300',
    '2027-01-06 day r1 4 06:00 420',
    '2027-01-06 night r2 4 22:00 505',
  ]);
});
