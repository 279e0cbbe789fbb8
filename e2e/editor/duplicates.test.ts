import { expect } from 'vitest';

import { accessibilityFaults } from '../support/accessibility';
import { eventually, test as base, textOf } from '../support/fixtures';
import {
  addMineral,
  button,
  choice,
  dialog,
  field,
  goBack,
  logRow,
  newLog,
  openSubmitSheet,
  standing,
  submitLog,
  words,
} from '../support/screens';
import { filedLog, seedPhone } from '../support/seed';

const test = base.extend({
  page: async ({ newPhone, account }, provide) => {
    const phone = await newPhone({ time: '2027-01-06T15:00Z' });
    await provide(await seedPhone(phone, account.user.id, { logs: [filedLog('2027-01-06', [], { site: 'North' })] }));
  },
});

const prompt = (page) => dialog(page, 'Open existing log?');

test('the same site, date and shift prompts to open the existing log, and leaves no empty twin', async ({ page }) => {
  await newLog(page, { site: '  NORTH ' });
  await field(page, 'Site').press('Enter');
  await button(prompt(page), 'Open existing log').click();
  await textOf(standing(page)).toContain('Submitted');
  await goBack(page);
  await eventually(() => logRow(page, 'North').count()).toBe(1);
});

test('a site on its way to a longer name is not interrupted', async ({ page }) => {
  await newLog(page, { site: 'North' });
  await page.clock.runFor(5000);
  await field(page, 'Site').pressSequentially(' Decline');
  await field(page, 'Notes').click();
  await page.clock.runFor(5000);
  expect(await prompt(page).count()).toBe(0);
  expect(await field(page, 'Site').inputValue()).toBe('North Decline');
});

test('a change of shift or date prompts too, blocks Submit, and loses nothing', async ({ page }) => {
  await newLog(page, { shift: 'Night', site: 'North', notes: 'Mine alone' });
  await choice(page, 'Day').click();
  await button(prompt(page), 'Keep editing').click();
  await button(page, 'Day before').click();
  await button(page, 'Day after').click();
  await button(prompt(page), 'Keep editing').click();

  await addMineral(page, 'Coal', '1');
  const sheet = await openSubmitSheet(page);
  await textOf(sheet).toContain('There is already a log for North');
  expect(await button(sheet, 'Submit').isDisabled()).toBe(true);
  await button(sheet, 'Open existing log').click();
  await textOf(standing(page)).toContain('Submitted');
  await goBack(page);
  await logRow(page, 'Draft').click();
  expect(await field(page, 'Notes').inputValue()).toBe('Mine alone');
});

async function typeInTwin(page) {
  await newLog(page, { notes: 'Fan is noisy' });
  await field(page, 'Site').fill('North');
  await field(page, 'Site').press('Enter');
  await button(prompt(page), 'Open existing log').click();
  await words(page, 'It holds “Fan is noisy”').waitFor();
}

test('what was typed in the twin is moved over, and the log submits', async ({ page }) => {
  await typeInTwin(page);
  expect(await accessibilityFaults(page, 'Twin draft')).toEqual([]);
  await button(page, 'Move it here').click();
  await eventually(() => field(page, 'Notes').inputValue()).toBe('Fan is noisy');
  await submitLog(page);
  await eventually(() => logRow(page, 'North').allInnerTexts()).toEqual([expect.not.stringContaining('Draft')]);
});

test('a twin does not block a correction, and is dropped only after a question', async ({ page }) => {
  await typeInTwin(page);
  await field(page, 'Notes').fill('Corrected');
  const sheet = await openSubmitSheet(page);
  expect(await button(sheet, 'Submit').isDisabled()).toBe(false);
  await button(sheet, 'Delete that draft').click();
  await button(dialog(page, 'Delete the other draft?'), 'Delete').click();
  await button(sheet, 'Move it here').waitFor({ state: 'hidden' });
  await button(sheet, 'Submit').click();
  await eventually(() => logRow(page, 'North').allInnerTexts()).toEqual([expect.not.stringContaining('Draft')]);
});
