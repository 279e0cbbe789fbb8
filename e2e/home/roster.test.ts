import { expect } from 'vitest';

import { accessibilityFaults } from '../support/accessibility';
import { eventually, test, textOf } from '../support/fixtures';
import { button, choice, dialog, field, saveEmployee, tab, words } from '../support/screens';
import { manyEmployees, seedPhone } from '../support/seed';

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
