import { expect } from 'vitest';

import { daysAfter } from '../../src/rules/values/calendar';
import { accessibilityFaults } from '../support/accessibility';
import { fingerOn } from '../support/finger';
import { eventually, test, textOf } from '../support/fixtures';
import {
  addCrew,
  addMineral,
  button,
  choice,
  dialog,
  field,
  goBack,
  group,
  logRow,
  newLog,
  openLog,
  openSubmitSheet,
  pickCrew,
  standing,
  tab,
  words,
  writeLog,
} from '../support/screens';
import { filedLog, manyEmployees, seedPhone } from '../support/seed';
import { deliveredLogs, focusedField } from './steps';

const AFTERNOON = '2027-01-06T15:00Z';
const DAY_SHIFT = { start: '6', end: '1430', breakMinutes: '30' };

test.for([120, 250])(
  'a double tap %i ms long removes one person, adds one mineral, and steps twice',
  async (gap, { newPhone, account }) => {
    const page = await seedPhone(await newPhone({ hasTouch: true }), account.user.id, { employees: manyEmployees(4) });
    const { doubleTap } = await fingerOn(page);
    await newLog(page, { site: 'East Pit' });
    await addCrew(page, 'all', DAY_SHIFT);
    await doubleTap(button(page, 'Remove Kofi Mensah'), gap, words(page, 'Removed Kofi'));
    await button(page, /^Ana Ruiz/).click();
    await doubleTap(button(page, 'Start 15 minutes later, Ana Ruiz'), gap);
    await eventually(() => field(page, 'Start, Ana Ruiz').inputValue()).toBe('06:30');
    expect(await button(page, /^Remove /).count()).toBe(3);

    await tab(page, 'Minerals').click();
    await doubleTap(button(page, 'Add mineral'), gap, group(page, 'Mineral 1'));
    await field(page, 'Mineral').fill('Coal');
    expect(await choice(page, 't').isChecked()).toBe(true);
  },
);

test('a toast takes room of its own, and covers no row', async ({ phone, account }) => {
  const page = await seedPhone(phone, account.user.id, { employees: manyEmployees(12) });
  await newLog(page, { site: 'East Pit' });
  await addCrew(page, 'all', DAY_SHIFT);
  await button(page, 'Undo').click({ trial: true });
  const listBottom = await group(page, 'Ana Ruiz').evaluate((row) => {
    while (getComputedStyle(row).overflowY !== 'auto') row = row.parentElement;
    return row.getBoundingClientRect().bottom;
  });
  const [undo, submit, fifth] = await Promise.all(
    [button(page, 'Undo'), button(page, 'Submit'), button(page, /^Remove /).nth(4)].map((one) => one.boundingBox()),
  );
  expect([undo.y >= listBottom, undo.y + undo.height <= submit.y]).toEqual([true, true]);
  await page.mouse.click(fifth.x + fifth.width / 2, fifth.y + fifth.height / 2);
  await group(page, 'People: 11').waitFor();
  await group(page, 'Hours: 88.00').waitFor();
});

test('leaving Set times for all asks before dropping what was typed', async ({ phone, account }) => {
  const page = await seedPhone(phone, account.user.id, { employees: manyEmployees(2) });
  await newLog(page, { site: 'East Pit' });
  await addCrew(page, 'all', DAY_SHIFT);
  await button(page, 'Set times for all').click();
  await field(page, 'Start, everyone').fill('7');
  await page.mouse.click(200, 30);
  await button(page, 'Keep editing').click();
  await button(page, /^Set for/).click();
  await textOf(group(page, 'Ana Ruiz')).toContain('07:00–14:30');
});

test('an accidental change to a submitted log can be discarded from any tab', async ({ newPhone, account }) => {
  const employees = manyEmployees(3);
  const phone = await newPhone({ time: AFTERNOON });
  const page = await seedPhone(phone, account.user.id, { employees, logs: [filedLog('2027-01-05', employees)] });
  await openLog(page, 'North Decline');
  await tab(page, 'Crew').click();
  expect(await button(page, 'Discard changes').count()).toBe(0);
  await button(page, 'Remove Mei Chen').click();
  await button(page, 'Discard changes').click();
  await button(page, 'Keep editing').click();
  expect(await accessibilityFaults(page, 'Changed by accident')).toEqual([]);
  await textOf(standing(page)).toMatch(/Draft\s+Revision 2/);

  await button(page, 'Discard changes').click();
  await button(page, 'Discard').click();
  await textOf(standing(page)).toMatch(/Submitted\s+Revision 1/);
  await group(page, 'Mei Chen').waitFor();
});

test("yesterday's one-offs and an abandoned draft are not copied, and today's stand out", async ({
  newPhone,
  account,
}) => {
  const employees = manyEmployees(6);
  const [usual, extra] = [employees.slice(0, 5), employees[5]];
  const odd = filedLog('2027-01-04', [...usual.slice(1), extra]);
  Object.assign(odd.crew[0], { start: '08:00' });
  Object.assign(odd.crew[1], { end: '18:00' });
  const coveredNight = filedLog('2027-01-05', [extra], { shift: 'night' });
  const logs = [odd, coveredNight, ...[1, 2].map((days) => filedLog(daysAfter(odd.date, -days), usual))];
  const page = await seedPhone(await newPhone({ time: AFTERNOON }), account.user.id, { employees, logs });
  await newLog(page, { site: 'North Decline', date: '2027-01-05' });
  await addMineral(page, 'Abandoned', '1');
  await goBack(page);

  await newLog(page);
  expect(await accessibilityFaults(page, 'Usual crew offered')).toEqual([]);
  await button(page, 'Start from last shift').click();
  await tab(page, 'Crew').click();
  await button(page, /^Mei Chen/).click();
  expect(await words(page, 'differs').count()).toBe(0);
  await button(page, 'Start 15 minutes later, Mei Chen').click();
  await textOf(group(page, 'Mei Chen')).toContain('differs');
  await button(page, /^Mei Chen/).click();
  expect(await accessibilityFaults(page, 'A row that differs')).toEqual([]);

  const sheet = await openSubmitSheet(page);
  await textOf(sheet).toMatch(/Different from the crew’s 06:00–14:30.*\s+Mei Chen: 06:15–14:30/);
  await button(sheet, 'Submit').click();
  const filed = async () => (await account.call('GET', '/logs')).json().logs.find((log) => log.date === '2027-01-06');
  await eventually(filed).toMatchObject({
    shift: 'day',
    crew: usual.map(({ name }) => ({ name, start: name === 'Mei Chen' ? '06:15' : '06:00', end: '14:30' })),
  });
});

test('an extra hand and an absence are named against the usual crew, and a plain shift has no notice', async ({
  newPhone,
  account,
}) => {
  const employees = manyEmployees(5);
  const logs = ['2027-01-05', '2027-01-04', '2027-01-03'].map((date) => filedLog(date, employees.slice(0, 4)));
  employees[3].active = false;
  const page = await seedPhone(await newPhone({ time: AFTERNOON }), account.user.id, { employees, logs });
  await newLog(page);
  await button(page, 'Start from last shift').click();
  await group(page, 'People: 3').waitFor();
  const sheet = await openSubmitSheet(page);
  expect(await accessibilityFaults(page, 'A plain shift')).toEqual([]);
  expect(await sheet.innerText()).not.toContain('Different');
  await button(sheet, 'Close').click();

  await tab(page, 'Crew').click();
  await button(page, 'Remove Kofi Mensah').click();
  await pickCrew(page, ['Priya Nair']);
  await textOf(group(page, 'Priya Nair')).toContain('extra');
  expect(await accessibilityFaults(page, 'An extra hand')).toEqual([]);
  await openSubmitSheet(page);
  await textOf(sheet).toMatch(/Different from the usual crew\s+Extra: Priya Nair\nNot on this log: Kofi Mensah\n/);
  expect(await accessibilityFaults(page, 'Not the usual crew')).toEqual([]);
});

test('the second half of a double tap puts the cursor in no field, and a later tap does', async ({ newPhone }) => {
  const { page } = await newPhone({ hasTouch: true });
  const { touch } = await fingerOn(page);
  await writeLog(page, { site: 'East Pit' });
  await goBack(page);
  await logRow(page, 'East Pit').click({ trial: true });
  const search = await field(page, 'Search logs').boundingBox();
  const [onField, onFunnel] = [-4, 14].map((past) => ({ x: search.x + search.width + past, y: search.y + 24 }));
  const first = await touch(onFunnel, Date.now() + 1000);
  await button(page, 'Close').press('Enter');
  await dialog(page, 'Filter logs').waitFor({ state: 'hidden' });

  await touch(onField, first + 200);
  expect(await focusedField(page)).not.toBe('Search logs');
  await touch(onField, first + 1000);
  await eventually(() => focusedField(page)).toBe('Search logs');
});

test('+1 load stays under the finger when the first load is counted', async ({ newPhone, account }) => {
  const minerals = [{ id: crypto.randomUUID(), mineral: 'Waste rock', quantity: 14, unit: 'loads' }];
  const logs = [filedLog('2027-01-05', [], { minerals })];
  const page = await seedPhone(await newPhone({ time: AFTERNOON }), account.user.id, { logs });
  await newLog(page);
  await button(page, 'Start from last shift').click();
  await tab(page, 'Minerals').click();
  expect(await accessibilityFaults(page, 'Loads to count')).toEqual([]);
  const more = button(page, '+1 load, Waste rock');
  await more.click({ trial: true });
  const before = await more.boundingBox();
  await more.click();
  await words(page, 'From the last shift').waitFor({ state: 'hidden' });
  expect(await more.boundingBox()).toEqual(before);
});

test('a shift that has not begun is asked about before it is filed', async ({ newPhone, account }) => {
  const { page } = await newPhone({ time: '2027-01-06T12:30Z' });
  await writeLog(page, { site: 'East Pit', shift: 'Night' });
  const sheet = await openSubmitSheet(page);
  await textOf(sheet).toContain('Today’s Night shift has not begun');
  expect(await button(sheet, 'Submit').isDisabled()).toBe(true);
  expect(await accessibilityFaults(page, 'Not begun')).toEqual([]);
  await button(sheet, 'Yes, yesterday').click();
  await button(sheet, 'Submit').click();
  expect(await deliveredLogs(account)).toMatchObject([{ date: '2027-01-05' }]);

  await writeLog(page, { site: 'West Pit', date: '2027-12-06' });
  await openSubmitSheet(page);
  await textOf(sheet).toContain('Mon 6 Dec 2027 is in the future');
  expect(await button(sheet, 'Submit').isDisabled()).toBe(true);
  await button(sheet, 'Change the date').click();
  await field(page, 'Site').waitFor();
  await openSubmitSheet(page);
  await button(sheet, 'Keep this date').click();
  await button(sheet, 'Submit').click();
  await deliveredLogs(account, 2);
});

test('someone on two logs at once, or for over 16 hours, is named on the Submit sheet', async ({
  newPhone,
  account,
}) => {
  const employees = manyEmployees(3);
  const night = filedLog('2027-01-05', [employees[1]], { shift: 'night' });
  Object.assign(night.crew[0], { start: '18:00', end: '06:00', breakMinutes: 0 });
  const logs = [filedLog('2027-01-06', [employees[0]]), night];
  const page = await seedPhone(await newPhone({ time: AFTERNOON }), account.user.id, { employees, logs });
  await newLog(page, { site: 'East Pit' });
  await addCrew(page, 'all', DAY_SHIFT);
  const sheet = await openSubmitSheet(page);
  await textOf(sheet).toContain('Ana Ruiz: also on North Decline, Wed 6 Jan 2027 · Day shift');
  await textOf(sheet).toContain('Kofi Mensah: 20.00 hours');
  expect(await sheet.innerText()).not.toContain('Mei Chen');
  expect(await accessibilityFaults(page, 'Crew warnings')).toEqual([]);
  await button(sheet, 'Submit').click();
  await logRow(page, 'East Pit').waitFor();
});

test('choosing a shift and going back leaves no draft', async ({ phone: { page } }) => {
  await newLog(page, { shift: 'Night' });
  await goBack(page);
  await words(page, 'No logs yet').waitFor();
});
