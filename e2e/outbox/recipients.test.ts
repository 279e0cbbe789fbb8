import { expect } from 'vitest';

import { accessibilityFaults } from '../support/accessibility';
import { eventually, textOf } from '../support/fixtures';
import { test } from '../support/mailFixtures';
import {
  addIssue,
  attachPhoto,
  button,
  dialog,
  field,
  logRow,
  newLog,
  openLog,
  submitLog,
  tab,
  words,
  writeLog,
} from '../support/screens';
import { emailOffice, fileLog, OFFICE, outboxEmptied } from './steps';

const [TYPO, MENDED, INSPECTOR] = ['safty@mine.example', 'safety@mine.example', 'inspector@state.example'];
const ALERT = 'An email did not reach everyone';

const deliveries = (inbox) => eventually(() => inbox.messages.map(({ deliveredTo }) => deliveredTo));
const defaultsOf = async (account) => (await account.call('GET', '/me')).json().defaultRecipients;
const chipsIn = (sheet) =>
  eventually(() =>
    button(sheet, /^Remove /)
      .allInnerTexts()
      .then((texts) => texts.join().match(/[\w.]+@[\w.]+/g)),
  );

test('a rejected address stays an alert, and is mended, sent to and put right in the defaults', async ({
  newPhone,
  account,
  inbox,
}) => {
  inbox.refuse.recipients[TYPO] = '550 5.1.1 No such user';
  await account.call('PATCH', '/me', { defaultRecipients: [OFFICE, TYPO] });
  const phone = await newPhone();
  await fileLog(phone.page, 'North Pit');
  await words(phone.page, ALERT).waitFor();

  const page = await phone.reopen();
  await words(page, `The mail server rejected ${TYPO}`).waitFor();
  expect(await accessibilityFaults(page, 'Rejected address')).toEqual([]);
  await button(page, 'Mend address').click();
  const sheet = dialog(page, 'Send it again');
  expect(await field(sheet, 'Recipients').inputValue()).toBe(TYPO);
  expect(await accessibilityFaults(page, 'Mend address')).toEqual([]);
  await field(sheet, 'Recipients').fill(MENDED);
  await button(sheet, 'Send email').click();

  await deliveries(inbox).toEqual([[OFFICE], [MENDED]]);
  await words(page, ALERT).waitFor({ state: 'hidden' });
  await eventually(() => defaultsOf(account)).toEqual([OFFICE, MENDED]);
});

test('an email that reaches nobody fails, and goes once its recipients are changed', async ({
  phone: { page },
  inbox,
}) => {
  inbox.refuse.recipients[OFFICE] = '550 5.1.1 No such user';
  await fileLog(page, 'North Pit');
  await emailOffice(page, 'North Pit');
  await button(page, /failed/i)
    .first()
    .click();
  await button(page, 'Change recipients').waitFor();
  expect(await accessibilityFaults(page, 'Failed email')).toEqual([]);
  await button(page, 'Change recipients').click();
  await field(dialog(page, 'Send it again'), 'Recipients').fill(MENDED);
  await button(page, 'Send email').click();
  await deliveries(inbox).toEqual([[MENDED]]);
  await outboxEmptied(page);
});

test('someone who was sent one log is only suggested for the next, and a rejected address not at all', async ({
  newPhone,
  account,
  inbox,
}) => {
  inbox.refuse.recipients[TYPO] = '550 5.1.1 No such user';
  await account.call('PATCH', '/me', { defaultRecipients: [OFFICE] });
  const { page } = await newPhone();
  await fileLog(page, 'North Pit');
  await deliveries(inbox).toEqual([[OFFICE]]);
  await openLog(page, 'North Pit');
  await button(page, 'Email').click();
  const sheet = dialog(page, 'Email this log');
  await textOf(sheet).toContain(`has gone, or is on its way, to ${OFFICE}`);
  await button(sheet, `Remove ${OFFICE}`).click();
  await field(sheet, 'Recipients').fill(`Ruiz, Ana <${INSPECTOR}>; Okafor, Ben <${TYPO}>`);
  await button(sheet, 'Send email').click();
  await deliveries(inbox).toEqual([[OFFICE], [INSPECTOR]]);
  await button(page, 'Back').click();
  await button(page, 'Dismiss').click();
  await words(page, ALERT).waitFor({ state: 'hidden' });

  await openLog(page, 'North Pit');
  await button(page, 'Email').click();
  await chipsIn(sheet).toEqual([OFFICE]);
  await button(sheet, `Add ${INSPECTOR}`).waitFor();
  expect(await sheet.innerText()).not.toContain(TYPO);
  expect(await accessibilityFaults(page, 'Email suggestions')).toEqual([]);
});

test('a blank log cannot be emailed', async ({ phone: { page } }) => {
  await newLog(page);
  await button(page, 'Email').click();
  await textOf(dialog(page, 'Email this log')).toContain('nothing in this log');
  expect(await button(page, 'Send email').isDisabled()).toBe(true);
});

test("removing a photo that has gone says that the office's copy and link remain", async ({ phone: { page } }) => {
  await writeLog(page, { site: 'North Pit', date: '2027-01-05' });
  await attachPhoto(page, await addIssue(page, 'Guard missing'));
  await submitLog(page);
  await textOf(logRow(page, 'North Pit')).toContain('Submitted');
  await openLog(page, 'North Pit');
  await tab(page, 'Issues').click();
  await button(page, 'Remove Photo 1').click();
  await textOf(dialog(page, 'Remove Photo 1?')).toContain('the office’s copy and its link remain');
  expect(await accessibilityFaults(page, 'Remove photo')).toEqual([]);
});
