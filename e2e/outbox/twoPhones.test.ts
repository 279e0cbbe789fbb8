import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import { accessibilityFaults } from '../support/accessibility';
import { eventually, textOf } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  addCrew,
  addEmployee,
  addIssue,
  attachPhoto,
  button,
  dialog,
  field,
  fillDetails,
  group,
  logRow,
  openLog,
  signIn,
  submitLog,
  tab,
  words,
  writeLog,
} from '../support/screens';
import { fileLog, logsOnServer, outboxEmptied, statusOf, test } from './steps';

const SITE = 'North Pit';
const [FIRST, SECOND] = ['Pump 2 is down', 'Fan 4 is noisy'];

async function reviseNotes(page: Page, notes: string) {
  await openLog(page, SITE);
  await fillDetails(page, { notes });
  await submitLog(page);
}

/** Each leaves the first phone's version on its way and the second's waiting offline. */
const CLASHES = {
  async 'edit one log'(first: Phone, second: Phone) {
    await fileLog(first.page, SITE);
    await statusOf(first.page, SITE).toContain('Submitted');
    await logRow(await second.reopen(), SITE).waitFor();
    await second.goOffline();
    await reviseNotes(second.page, SECOND);
    await reviseNotes(first.page, FIRST);
  },
  async 'file the same shift'(first: Phone, second: Phone) {
    await second.goOffline();
    await fileLog(second.page, SITE, { notes: SECOND });
    await fileLog(first.page, SITE, { notes: FIRST });
  },
};

for (const [clash, arrange] of Object.entries(CLASHES)) {
  test.for([
    ['Keep mine', SECOND],
    ['Use the other', FIRST],
  ])(`two phones ${clash}, and "%s" settles both`, async ([answer, kept], { phone, newPhone, account }) => {
    const second = await newPhone();
    await arrange(phone, second);
    await eventually(() => logsOnServer(account)).toMatchObject([{ notes: FIRST }]);
    await second.goOnline();

    await button(second.page, /failed — tap to fix/).click();
    await textOf(group(second.page, /^Mine/)).toContain(SECOND);
    await textOf(group(second.page, /^The other/)).toContain(FIRST);
    expect(await logsOnServer(account)).toMatchObject([{ notes: FIRST }]);
    if (kept === SECOND) expect(await accessibilityFaults(second.page, `Outbox, two phones ${clash}`)).toEqual([]);

    await button(second.page, answer).click();
    await textOf(dialog(second.page, /version\?$/)).toContain(`Notes: ${kept === FIRST ? SECOND : FIRST}`);
    await button(second.page, kept === FIRST ? 'Discard mine' : 'Replace it').click();
    await outboxEmptied(second.page);
    await eventually(() => logsOnServer(account)).toMatchObject([{ notes: kept }]);

    for (const each of [phone, second]) {
      const page = await each.reopen();
      await eventually(() => logRow(page, SITE).allInnerTexts()).toEqual([expect.stringContaining('Submitted')]);
      await openLog(page, SITE);
      await tab(page, 'Details').click();
      await eventually(() => field(page, 'Notes').inputValue()).toBe(kept);
    }
  });
}

test('"Use the other" in the editor opens the log that holds the shift', async ({ phone, newPhone, account }) => {
  const second = await newPhone();
  await CLASHES['file the same shift'](phone, second);
  await eventually(() => logsOnServer(account)).toMatchObject([{ notes: FIRST }]);
  await second.goOnline();
  await logRow(second.page, SITE).filter({ hasText: 'Failed' }).click();
  await button(second.page, 'Use the other').click();
  expect(await accessibilityFaults(second.page, 'Discard your version')).toEqual([]);
  await button(second.page, 'Discard mine').click();
  await eventually(() => field(second.page, 'Notes').inputValue()).toBe(FIRST);
});

test('a draft says that another phone has corrected its log', async ({ phone, newPhone, account }) => {
  await fileLog(phone.page, SITE);
  await statusOf(phone.page, SITE).toContain('Submitted');
  const second = await newPhone();
  await openLog(second.page, SITE);
  await fillDetails(second.page, { notes: SECOND });
  await button(second.page, 'Save draft').click();
  await reviseNotes(phone.page, FIRST);
  await eventually(() => logsOnServer(account)).toMatchObject([{ notes: FIRST }]);

  const page = await second.reopen();
  await openLog(page, SITE);
  await words(page, 'Changed on another phone').waitFor();
  expect(await accessibilityFaults(page, 'Changed elsewhere')).toEqual([]);
});

test('a first pull that fails is not shown as an empty list, and can be refreshed', async ({
  phone,
  newPhone,
  account,
}) => {
  await fileLog(phone.page, SITE);
  await statusOf(phone.page, SITE).toContain('Submitted');
  const { page, context } = await newPhone({ account: null });
  await context.route(/\/logs\?/, (route) => route.abort());
  await signIn(page, account);
  await words(page, 'Your earlier logs have not all been fetched').waitFor();
  expect(await words(page, 'No logs yet').count()).toBe(0);
  expect(await accessibilityFaults(page, 'First pull failed')).toEqual([]);

  await context.unroute(/\/logs\?/);
  await button(page, 'Refresh').click();
  await statusOf(page, SITE).toContain('Submitted');
  await words(page, '1 of 10 free submissions').waitFor();
});

test('signing in on a new phone brings back the logs, the names and the media', async ({ phone, newPhone }) => {
  await addEmployee(phone.page, 'Ana Ruiz', 'Driller');
  await writeLog(phone.page, { site: SITE });
  await addCrew(phone.page, ['Ana Ruiz'], { start: '0600', end: '1430' });
  await attachPhoto(phone.page, await addIssue(phone.page, 'Guard missing'));
  await submitLog(phone.page);
  await statusOf(phone.page, SITE).toContain('Submitted');

  const { page } = await newPhone();
  await statusOf(page, SITE).toMatch(/Submitted[^]*1 violation/);
  await tab(page, 'Roster').click();
  await words(page, 'Ana Ruiz').waitFor();
  await tab(page, 'Logs').click();
  await openLog(page, SITE);
  await tab(page, 'Crew').click();
  await words(page, '06:00–14:30').waitFor();
  await tab(page, 'Issues').click();
  await button(page, /^View Photo 1/).click();
  const picture = dialog(page, 'Photo 1').locator('img');
  await eventually(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBe(640);
});

test('the screen that holds back a second tab is readable at every size', async ({ phone }) => {
  const second = await phone.context.newPage();
  await second.goto(phone.url);
  await words(second, 'open in another tab').waitFor();
  expect(await accessibilityFaults(second, 'Blocked')).toEqual([]);
});
