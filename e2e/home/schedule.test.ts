import { expect } from 'vitest';

import { accessibilityFaults } from '../support/accessibility';
import { eventually, test, textOf } from '../support/fixtures';
import {
  addCrew,
  button,
  dialog,
  field,
  fillTimes,
  goBack,
  group,
  newLog,
  openLog,
  submitLog,
  tab,
  words,
} from '../support/screens';
import { filedLog, manyEmployees, seedPhone } from '../support/seed';
import { NOW } from './steps';

const cell = (page, day) => button(page, new RegExp(`^Ana Ruiz, ${day},`));
const spoken = (locator) => eventually(() => locator.getAttribute('aria-label'));
const weekTotal = (page) => spoken(group(page, /^Ana Ruiz, week/));

test('a shift is set, repeated and cleared offline, week by week', async ({ newPhone, account }) => {
  const phone = await newPhone({ time: NOW });
  await phone.goOffline();
  let page = await seedPhone(phone, account.user.id, { employees: manyEmployees(2) });
  await tab(page, 'Schedule').click();

  await cell(page, 'Mon 4').click();
  await field(page, 'Start').fill('10pm');
  await field(page, 'End').fill('2200');
  await field(page, 'Site').fill('North Pit');
  await button(page, 'Save shift').click();
  await textOf(page.getByRole('alert')).toBe('Start and end are the same time');
  await field(page, 'End').fill('630');
  expect(await accessibilityFaults(page, 'Shift sheet')).toEqual([]);
  await button(page, 'Save shift').click();
  await spoken(cell(page, 'Mon 4')).toContain('22:00–06:30, 8.5 hours planned, North Pit');

  await cell(page, 'Sun 10').click();
  await button(page, 'Save shift').click();
  await weekTotal(page).toContain('planned 17.00');
  await button(page, 'Next week').click();
  await spoken(cell(page, 'Mon 11')).toContain('no shift');
  await weekTotal(page).toContain('planned 0.00');
  await button(page, 'Previous week').click();
  await cell(page, 'Mon 4').click();
  await button(page, 'Clear shift').click();
  await weekTotal(page).toContain('planned 8.50');

  page = await phone.reopen();
  await tab(page, 'Schedule').click();
  await spoken(cell(page, 'Sun 10')).toContain('22:00–06:30');
  await weekTotal(page).toContain('planned 8.50');
});

test('actual hours sit beside the plan, and a correction counts once it is submitted', async ({
  newPhone,
  account,
}) => {
  const phone = await newPhone({ time: NOW });
  const employees = manyEmployees(3);
  const planned = ['04', '05', '06', '07', '08'].flatMap((day) =>
    employees.map(({ id }) => ({
      employeeId: id,
      date: `2027-01-${day}`,
      start: '06:00',
      end: '14:30',
      site: 'North Pit',
    })),
  );
  const logs = [filedLog('2027-01-04', employees), filedLog('2027-01-05', employees, { site: 'North Pit' })];
  const page = await seedPhone(phone, account.user.id, { employees, planned, logs });
  await tab(page, 'Schedule').click();
  await weekTotal(page).toContain('planned 42.50 hours, actual 16.00');
  expect(await accessibilityFaults(page, 'Schedule')).toEqual([]);

  await tab(page, 'Logs').click();
  await openLog(page, 'North Pit');
  await tab(page, 'Crew').click();
  await button(page, /^Ana Ruiz/)
    .first()
    .click();
  await fillTimes(page, 'Ana Ruiz', { start: '06:00', end: '16:30' });
  await goBack(page);
  await tab(page, 'Schedule').click();
  await spoken(cell(page, 'Tue 5')).toContain('8 hours actual, 8.5 hours planned');

  await tab(page, 'Logs').click();
  await openLog(page, 'North Pit');
  await submitLog(page);
  await tab(page, 'Schedule').click();
  await spoken(cell(page, 'Tue 5')).toContain('10 hours actual');
  await weekTotal(page).toContain('actual 18.00');

  await tab(page, 'Roster').click();
  await button(page, /^Ana Ruiz/).click();
  await button(page, 'Deactivate').click();
  await tab(page, 'Schedule').click();
  await words(page, 'Includes 25.50 h planned and 18.00 h actual of people no longer active.').waitFor();
  await group(page, 'Actual h: 50.00').waitFor();
});

test('a draft adds no hours', async ({ newPhone, account }) => {
  const phone = await newPhone({ time: NOW });
  const employees = manyEmployees(2);
  const logs = [filedLog('2027-01-04', employees.slice(0, 1))];
  const page = await seedPhone(phone, account.user.id, { employees, logs });
  await newLog(page, { date: '2027-01-04', site: 'north decline' });
  await field(page, 'Notes').focus();
  await button(page, 'Keep editing').click();
  await addCrew(page, 'all', { start: '06:00', end: '12:00' });
  await goBack(page);

  await tab(page, 'Schedule').click();
  await spoken(group(page, /^Kofi Mensah, week/)).toContain('actual 0.00');
  await weekTotal(page).toContain('actual 8.00');
});

test('a week is planned for many at once, copied, and reaches another phone', async ({ newPhone, account }) => {
  const phone = await newPhone({ time: NOW });
  const page = await seedPhone(phone, account.user.id, { employees: manyEmployees(3) });
  await tab(page, 'Schedule').click();
  await cell(page, 'Sat 9').click();
  await field(page, 'Start').fill('5');
  await field(page, 'End').fill('13');
  await button(page, 'Save shift').click();

  await button(page, 'Plan shifts').click();
  await field(page, 'Start').fill('22');
  await field(page, 'End').fill('6');
  await button(page, 'Set shifts').click();
  await textOf(page.getByRole('alert')).toBe('Tick at least one person');
  await button(page, 'Select all').click();
  await page.getByRole('checkbox', { name: 'Wed 6' }).click();
  expect(await accessibilityFaults(page, 'Plan shifts')).toEqual([]);
  await button(page, 'Set 12 shifts').click();
  await words(page, 'Overlapping shifts: Ana Ruiz').waitFor();
  await spoken(cell(page, 'Fri 8')).toContain('overlaps another shift');
  await spoken(cell(page, 'Wed 6')).toContain('no shift');

  await button(page, 'Next week').click();
  await cell(page, 'Mon 11').waitFor();
  await button(page, 'Copy last week').click();
  await group(page, 'Planned h: 104.00').waitFor();
  await button(page, 'Plan shifts').click();
  await page.getByRole('checkbox', { name: 'Ana Ruiz' }).click();
  await button(page, 'Clear 4 shifts').click();
  await button(dialog(page, 'Clear 4 shifts?'), 'Clear').click();
  await group(page, 'Planned h: 72.00').waitFor();

  const other = await newPhone({ time: NOW });
  await tab(other.page, 'Schedule').click();
  await button(other.page, 'Next week').click();
  await group(other.page, 'Planned h: 72.00').waitFor();
});
