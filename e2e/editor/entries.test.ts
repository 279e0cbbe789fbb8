import { expect } from 'vitest';

import { eventually, test, textOf } from '../support/fixtures';
import {
  addCrew,
  addEmployee,
  addIssue,
  addMineral,
  attachPhoto,
  button,
  choice,
  field,
  fillTimes,
  group,
  newLog,
  openSubmitSheet,
  pickCrew,
  saveEmployee,
  setTimesForAll,
  submitLog,
  tab,
  words,
} from '../support/screens';
import { filedLog, manyEmployees, seedPhone } from '../support/seed';
import { deliveredLogs, focusedField } from './steps';

const DAY_SHIFT = { start: '6', end: '1430', breakMinutes: '30' };

test('check 2: a new employee is listed in the picker, and can be selected', async ({ phone: { page } }) => {
  await addEmployee(page, 'Ana Ruiz');
  await newLog(page);
  await tab(page, 'Crew').click();
  await button(page, 'Add from roster').click();
  const ana = page.getByRole('checkbox', { name: 'Ana Ruiz' });
  await ana.click();
  expect(await ana.isChecked()).toBe(true);
  await button(page, 'Add 1 person').click();
  await textOf(group(page, 'Ana Ruiz')).toContain('No times yet');
});

test('check 3: 22:00 to 06:30 with a 30 minute break shows 8.00 hours', async ({ phone: { page } }) => {
  await addEmployee(page, 'Ana Ruiz');
  await newLog(page);
  await addCrew(page, ['Ana Ruiz'], { start: '22:00', end: '06:30', breakMinutes: '30' });
  await textOf(group(page, 'Ana Ruiz')).toMatch(/\b8\.00\s+hours/);
  await group(page, 'Hours: 8.00').waitFor();
});

test('check 4: a quantity of 0 shows an error, and is not saved as an entry', async ({ phone: { page }, account }) => {
  await newLog(page, { site: 'East Pit' });
  await addMineral(page, 'Coal', '3');
  const gold = await addMineral(page, 'Gold', '0');
  await textOf(gold).toMatch(/Quantity must be above 0[^]*Not saved as an entry/);
  await group(page, 'Minerals: 1').waitFor();

  const sheet = await openSubmitSheet(page);
  await textOf(sheet).toContain('Minerals · Gold');
  expect(await button(sheet, 'Submit').isDisabled()).toBe(true);
  await button(sheet, 'Close').click();
  await button(page, 'Remove Gold').click();
  await submitLog(page);
  expect((await deliveredLogs(account))[0].minerals).toMatchObject([{ mineral: 'Coal', quantity: 3 }]);
});

test('a quantity that could be read two ways names both, on a phone of either kind', async ({ newPhone }) => {
  for (const [locale, typed, message] of [
    ['en-GB', '1,250', '1250 or 1.25'],
    ['de-DE', '1.250', '1250 or 1,25'],
  ]) {
    const { page } = await newPhone({ locale });
    await newLog(page);
    await textOf(await addMineral(page, 'Coal', typed)).toContain(message);
  }
});

test('bad times name their field and stay as typed', async ({ phone: { page } }) => {
  await addEmployee(page, 'Ana Ruiz');
  await newLog(page);
  await addCrew(page, ['Ana Ruiz'], { start: '25:00', end: '630' });
  await textOf(group(page, 'Ana Ruiz')).toContain('Start: Not a time');
  expect(await field(page, 'Start, Ana Ruiz').inputValue()).toBe('25:00');

  await field(page, 'Start, Ana Ruiz').fill('10');
  await textOf(group(page, 'Ana Ruiz')).toContain('That is 20.50 hours. The most is 16');
  expect(await field(page, 'End, Ana Ruiz').inputValue()).toBe('06:30');
});

test('new rows follow the schedule, else the row above; a split shift may not overlap', async ({
  newPhone,
  account,
}) => {
  const employees = manyEmployees(3);
  const planned = [{ employeeId: employees[2].id, date: '2027-01-06', start: '08:00', end: '16:00' }];
  const page = await seedPhone(await newPhone({ time: '2027-01-06T15:00Z' }), account.user.id, { employees, planned });
  await newLog(page);
  await addCrew(page, ['Ana Ruiz'], DAY_SHIFT);
  await pickCrew(page, 'all');
  await textOf(group(page, 'Kofi Mensah')).toContain('06:00–14:30 · 30 min break');
  await textOf(group(page, 'Mei Chen')).toContain('08:00–16:00');

  await pickCrew(page, ['Ana Ruiz']);
  const secondRow = group(page, 'Ana Ruiz').nth(1);
  await fillTimes(secondRow, 'Ana Ruiz', { start: '1415', end: '18' });
  await textOf(secondRow).toContain('overlap');
  await button(secondRow, 'Start 15 minutes later, Ana Ruiz').click();
  await textOf(secondRow).not.toContain('overlap');
  await group(page, 'Hours: 27.00').waitFor();
  await group(page, 'People: 3').waitFor();
});

test('Undo brings back people, their times, and an issue with its photo', async ({ phone, account }) => {
  const page = await seedPhone(phone, account.user.id, { employees: manyEmployees(3) });
  await newLog(page, { site: 'East Pit' });
  await addCrew(page, 'all', DAY_SHIFT);
  await setTimesForAll(page, { start: '22', end: '6' });
  await button(page, 'Undo').click();
  await button(page, 'Remove Kofi Mensah').click();
  await button(page, 'Remove Ana Ruiz').click();
  await words(page, 'Removed Ana Ruiz and 1 more').waitFor();
  await group(page, 'People: 1').waitFor();
  await button(page, 'Undo').click();

  await attachPhoto(page, await addIssue(page, 'Loose ground'));
  await button(page, 'Remove issue 1').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await words(page, 'Nothing to report yet').waitFor();
  await button(page, 'Undo').click();
  await submitLog(page);
  expect(await deliveredLogs(account)).toMatchObject([
    {
      crew: ['Ana Ruiz', 'Kofi Mensah', 'Mei Chen'].map((name) => ({ name, start: '06:00', hours: 8 })),
      issues: [{ title: 'Loose ground', attachments: [{ kind: 'photo' }] }],
    },
  ]);
});

test('the picker finds names in any script, and adds one that it lacks', async ({ phone, account }) => {
  const names = { jose: 'José Núñez', петр: 'Пётр Иванов', νικ: 'Νίκος Παππάς', 伟: '王伟', احمد: 'أحمد علي' };
  const employees = manyEmployees(6).map((employee, index) => ({
    ...employee,
    name: Object.values(names)[index] ?? 'José Gone',
    active: index < 5,
  }));
  const page = await seedPhone(phone, account.user.id, { employees });
  await newLog(page, { site: 'Шахта 矿' });
  await tab(page, 'Crew').click();
  await button(page, 'Add from roster').click();
  for (const [typed, name] of Object.entries(names)) {
    await field(page, 'Search the roster').fill(typed);
    await eventually(() => page.getByRole('checkbox').allInnerTexts()).toEqual([expect.stringContaining(name)]);
    await page.getByRole('checkbox').click();
  }
  await field(page, 'Search the roster').fill('Ɔsɛɛ');
  await button(page, 'New employee').click();
  expect(await field(page, 'Name').inputValue()).toBe('Ɔsɛɛ');
  await saveEmployee(page, 'Ɔsɛɛ Mensah');
  await button(page, 'Add 6 people').click();
  await setTimesForAll(page, DAY_SHIFT);
  await addMineral(page, 'Χαλκός', '2', 'm³');
  await textOf(await openSubmitSheet(page)).toMatch(/Шахта 矿[^]*Χαλκός\s+2 m³/);
});

test('sites and minerals used before are suggested', async ({ phone, account }) => {
  const page = await seedPhone(phone, account.user.id, { logs: [filedLog('2020-01-05', [])] });
  await newLog(page, { site: 'decl' });
  await button(page, 'Use North Decline').click();
  expect(await field(page, 'Site').inputValue()).toBe('North Decline');

  await tab(page, 'Minerals').click();
  await button(page, 'Add mineral').click();
  await button(page, 'Use Waste rock').click();
  await eventually(() => focusedField(page)).toBe('Quantity, Waste rock');
  expect(await choice(page, 't').isChecked()).toBe(true);
});

test('a full section refuses one more row, and says why', async ({ phone, account }) => {
  const minerals = manyEmployees(200).map(({ id, name }) => ({ id, mineral: name, quantity: 1, unit: 't' }));
  const page = await seedPhone(phone, account.user.id, { logs: [filedLog('2020-01-05', [], { minerals })] });
  await button(page, /North Decline/).click();
  await tab(page, 'Minerals').click();
  await button(page, 'Add mineral').dispatchEvent('click');
  await words(page, 'A log can have at most 200 rows of minerals').waitFor();
  expect(await group(page, /^Mineral \d+$/).count()).toBeLessThan(100);
});
