import { expect } from 'vitest';

import { accessibilityFaults } from '../support/accessibility';
import { test } from '../support/fixtures';
import {
  addIssue,
  addMineral,
  attachPhoto,
  button,
  choice,
  dialog,
  field,
  goBack,
  openSubmitSheet,
  tab,
  words,
} from '../support/screens';
import { filedLog, manyEmployees, seedPhone } from '../support/seed';

test(
  'the editor, its picker and its sheets hold up to gloves, sunlight and large text',
  { timeout: 300_000 },
  async ({ newPhone, account }) => {
    await account.call('PATCH', '/me', { defaultRecipients: ['office@mine.example'] });
    const employees = manyEmployees(7);
    employees[2].name = 'María de los Ángeles Fernández-Villaverde Quispe';
    const phone = await newPhone({ time: '2027-01-06T06:10:00Z' });
    const page = await seedPhone(phone, account.user.id, {
      employees,
      logs: [filedLog('2027-01-04', employees.slice(0, 5), { shift: 'night' })],
    });
    const faults = [];
    const check = async (name) => faults.push(...(await accessibilityFaults(page, name)));

    await button(page, 'New log').click();
    await check('New log');
    await button(page, 'Start from last shift').click();
    await words(page, 'Started yesterday?').waitFor();
    await check('Details');
    await button(page, 'Yes, yesterday').click();

    await tab(page, 'Crew').click();
    await button(page, /^Kofi Mensah/).click();
    await check('Crew');
    await button(page, 'Set times for all').click();
    await check('Set times');
    await button(page, 'Close').click();
    await button(page, 'Add from roster').click();
    await button(page, 'Select all').click();
    await check('Picker');
    await goBack(page);

    const mineral = await addMineral(page, 'Gold', '0');
    await words(page, 'Quantity must be above 0').waitFor();
    await check('Minerals');
    const issue = await addIssue(page, 'Guard missing on conveyor');
    await choice(issue, 'High').click();
    await attachPhoto(page, issue);
    await check('Issues');

    const sheet = await openSubmitSheet(page);
    await check('Submit, blocked');
    await button(sheet, /Quantity must be above 0/).click();
    await field(mineral, /^Quantity/).fill('12.5');
    await openSubmitSheet(page);
    await button(sheet, 'Submit').click({ trial: true });
    await check('Submit');
    await button(sheet, 'Close').click();

    await button(page, 'Email').click();
    await dialog(page, 'Email this log').waitFor();
    await check('Email');
    expect(faults).toEqual([]);
  },
);
