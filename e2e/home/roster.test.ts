import { expect } from 'vitest';

import { accessibilityFaults } from '../support/accessibility';
import { eventually, test, textOf } from '../support/fixtures';
import { button, choice, dialog, field, newLog, saveEmployee, tab, words } from '../support/screens';
import { filedLog, manyEmployees, seedPhone } from '../support/seed';

test('an employee is added and edited offline, and is still there after a restart', async ({ phone }) => {
  let { page } = phone;
  await phone.goOffline();
  await tab(page, 'Roster').click();
  await words(page, 'Add your first employee').waitFor();

  await button(page, 'Add employee').click();
  await field(page, 'Role').fill('Driller');
  await choice(page, 'Night').click();
  await button(page, 'Save').click();
  await textOf(page.getByRole('alert')).toBe('Name is required');
  await field(page, 'Name').fill('x'.repeat(81));
  await textOf(page.getByRole('alert')).toBe('Name can be at most 80 characters');

  await button(page, 'Close').click();
  await button(dialog(page, 'Discard your changes?'), 'Keep editing').click();
  await saveEmployee(page, '  Ana   Ruiz ');
  await button(page, 'Ana Ruiz Driller · Night shift').click();
  expect(await accessibilityFaults(page, 'Employee sheet')).toEqual([]);
  await choice(page, 'None').click();
  await saveEmployee(page, 'Ana Ruiz', 'Blaster');

  page = await phone.reopen();
  await tab(page, 'Roster').click();
  await button(page, 'Ana Ruiz Blaster').waitFor();
});

test('a deactivated employee leaves the schedule, and comes back when reactivated', async ({ phone, account }) => {
  const page = await seedPhone(phone, account.user.id, { employees: manyEmployees(4) });
  const daysOf = (name) => () => button(page, new RegExp(`^${name}, \\w{3} \\d`)).count();

  await tab(page, 'Roster').click();
  await button(page, /^Ana Ruiz/).click();
  await button(page, 'Deactivate').click();
  await button(page, 'Ana Ruiz Driller Inactive').waitFor();
  expect(await accessibilityFaults(page, 'Roster')).toEqual([]);
  await tab(page, 'Schedule').click();
  await eventually(daysOf('Kofi Mensah')).toBe(7);
  expect(await daysOf('Ana Ruiz')()).toBe(0);

  await tab(page, 'Roster').click();
  await button(page, /^Ana Ruiz/).click();
  await button(page, 'Reactivate').click();
  await tab(page, 'Schedule').click();
  await eventually(daysOf('Ana Ruiz')).toBe(7);
});

test('a pasted list is shown, added once, and someone on no log can be deleted', async ({ phone, account }) => {
  const employees = manyEmployees(1);
  const page = await seedPhone(phone, account.user.id, { employees, logs: [filedLog('2027-01-04', employees)] });
  await tab(page, 'Roster').click();
  await button(page, 'Add a list').click();
  await field(page, 'People').fill('Name\tRole\tShift\nana ruiz\t\t\nLena Moyo\tBolter\tNights\nTom Phiri\t\t');
  await words(page, '1 already on the roster, and skipped').waitFor();
  await textOf(page.getByRole('list', { name: 'To be added' })).toMatch(/Lena Moyo\s+Bolter · Night shift\s+Tom Phiri/);
  expect(await accessibilityFaults(page, 'Add a list')).toEqual([]);
  await button(page, 'Add 2 people').click();

  await button(page, 'Tom Phiri').click();
  await button(page, 'Delete').click();
  await button(dialog(page, 'Delete Tom Phiri?'), 'Delete').click();
  await words(page, '2 active').waitFor();
  await button(page, /^Ana Ruiz/).click();
  await button(page, 'Delete').click();
  await dialog(page, 'Ana Ruiz is on a log').waitFor();
});

test('a namesake is asked about, and both then show their role', async ({ phone, account }) => {
  const page = await seedPhone(phone, account.user.id, { employees: manyEmployees(1) });
  await tab(page, 'Roster').click();
  await button(page, 'Add employee').click();
  await field(page, 'Name').fill('ana  ruiz');
  await field(page, 'Role').fill('Fitter');
  await button(page, 'Save').click();
  await button(dialog(page, 'Is this a different person?'), 'Keep both').click();

  await button(page, 'ana ruiz (Fitter)').waitFor();
  await tab(page, 'Schedule').click();
  await eventually(() => button(page, /^Ana Ruiz \(Driller\), /).count()).toBe(7);
});

test('searching the picker for an inactive person offers to reactivate them', async ({ phone, account }) => {
  const employees = manyEmployees(2).map((employee, position) => ({ ...employee, active: position > 0 }));
  const page = await seedPhone(phone, account.user.id, { employees });
  await newLog(page);
  await tab(page, 'Crew').click();
  await button(page, 'Add from roster').click();
  await field(page, 'Search the roster').fill('ruiz');
  await words(page, 'Ana Ruiz is inactive').waitFor();
  expect(await words(page, 'Tap New employee').count()).toBe(0);

  await button(page, 'Reactivate Ana Ruiz').click();
  await button(page, 'Add 1 person').click();
  await field(page, 'Start, Ana Ruiz').waitFor();
});
