import { expect } from 'vitest';

import { eventually, textOf } from '../support/fixtures';
import { test } from '../support/mailFixtures';
import {
  addCrew,
  button,
  dialog,
  field,
  group,
  logRow,
  newLog,
  openLog,
  openSubmitSheet,
  standing,
  submitLog,
  tab,
  words,
  writeLog,
} from '../support/screens';
import { filedLog, manyEmployees, seedPhone } from '../support/seed';
import { deliveredLogs, focusedField } from './steps';

const EMAIL_SWITCH = { name: 'Email the default recipients' };

test('what blocks Submit is listed, and each line leads to its field', async ({ phone: { page } }) => {
  await newLog(page);
  await tab(page, 'Issues').click();
  const sheet = await openSubmitSheet(page);
  await textOf(sheet).toMatch(/2 things to fix[^]*Site is required[^]*Add at least one crew, mineral or issue entry/);
  await button(sheet, /Site is required/).click();
  await eventually(() => focusedField(page)).toBe('Site');
  await words(page, 'Site is required').waitFor();
});

test('the jump reaches a row far down a long crew', async ({ phone, account }) => {
  const employees = manyEmployees(200);
  const page = await seedPhone(phone, account.user.id, { employees, logs: [filedLog('2020-01-05', employees)] });
  const { name } = employees[190];
  await openLog(page, 'North Decline');
  await tab(page, 'Crew').click();
  await button(page, 'Add from roster').click();
  await field(page, 'Search the roster').fill(name);
  await page.getByRole('checkbox', { name }).click();
  await button(page, 'Add 1 person').click();
  await tab(page, 'Details').click();

  await button(await openSubmitSheet(page), /Enter a time/).click();
  await eventually(() => focusedField(page)).toBe(`Start, ${name}`);
  await eventually(async () => (await field(page, `Start, ${name}`).boundingBox())?.y).toSatisfy(
    (top) => top > 110 && top < 720,
  );
});

test('Submit emails unless the switch is off, and a double tap is one', async ({ newPhone, account, inbox }) => {
  await account.call('PATCH', '/me', { defaultRecipients: ['office@mine.example'] });
  const phone = await newPhone();
  await writeLog(phone.page, { site: 'East Pit', date: '2027-01-05' });
  const sheet = await openSubmitSheet(phone.page);
  await textOf(sheet).toMatch(/Copper ore\s+412.5 t/);
  expect(await sheet.getByRole('switch', EMAIL_SWITCH).isChecked()).toBe(true);
  await button(sheet, 'Submit').click({ trial: true });
  await button(sheet, 'Submit').evaluate((submit) => [submit.click(), submit.click()]);
  await textOf(logRow(phone.page, 'East Pit')).toContain('Submitted');
  await words(phone.page, /\b1 of 10\b/).waitFor();

  const page = await phone.reopen();
  await writeLog(page, { site: 'West Pit', date: '2027-01-05' });
  await (await openSubmitSheet(page)).getByRole('switch', EMAIL_SWITCH).click();
  await button(dialog(page, 'Submit this log'), 'Submit').click();
  await textOf(logRow(page, 'West Pit')).toContain('Submitted');
  await writeLog(page, { site: 'South Pit', date: '2027-01-05' });
  const later = await openSubmitSheet(page);
  expect(await later.getByRole('switch', EMAIL_SWITCH).isChecked()).toBe(false);
  await later.getByRole('switch', EMAIL_SWITCH).click();
  await button(later, 'Submit').click();
  await eventually(() => inbox.messages.map((message) => message.subject)).toEqual([
    'Daily log – East Pit – 2027-01-05',
    'Daily log – South Pit – 2027-01-05',
  ]);
});

test('the email dialog takes a pasted list, refuses a bad address, and remembers', async ({
  phone: { page },
  account,
  inbox,
}) => {
  await writeLog(page, { site: 'East Pit', date: '2027-01-05' });
  await button(page, 'Email').click();
  const sheet = dialog(page, 'Email this log');
  await textOf(sheet).toContain('marked DRAFT');
  expect(await field(sheet, 'Subject').inputValue()).toBe('Daily log – East Pit – 2027-01-05');
  await button(sheet, 'Send email').click();
  await textOf(sheet).toContain('Add at least one recipient');

  await field(sheet, 'Recipients').fill('Ana@mine.example; office@mine.example\nboss@mine');
  await button(sheet, 'Send email').click();
  await textOf(sheet).toContain('"boss@mine" lacks its ending');
  await field(sheet, 'Recipients').fill('boss@mine.example');
  await sheet.getByRole('switch', { name: 'Attach files' }).click();
  await button(sheet, 'Send email').click();

  await eventually(() => inbox.messages).toHaveLength(1);
  const [{ to, attachments }] = inbox.messages;
  expect(to.text).toBe('ana@mine.example, office@mine.example, boss@mine.example');
  expect(attachments.map((file) => file.contentType)).toEqual(['application/pdf']);
  await textOf(standing(page)).toContain('Draft');
  await deliveredLogs(account, 0);

  await button(page, 'Email').click();
  await eventually(() => button(sheet, /^Remove /).count()).toBe(3);
});

test.for([
  ['America/Los_Angeles', '2027-03-14T05:30:00Z', '2027-03-13', 'Sat 13 Mar 2027'],
  ['Pacific/Auckland', '2027-04-03T09:30:00Z', '2027-04-03', 'Sat 3 Apr 2027'],
  ['Pacific/Tongatapu', '2027-01-05T23:30:00Z', '2027-01-06', 'Wed 6 Jan 2027'],
])(
  'in %s at %s, every place shows one date, and the night is 8 hours',
  async ([timezoneId, time, date, shown], { newPhone, account }) => {
    const page = await seedPhone(await newPhone({ timezoneId, time }), account.user.id, {
      employees: manyEmployees(1),
    });
    await newLog(page, { shift: 'Night', site: 'East Pit' });
    await addCrew(page, ['Ana Ruiz'], { start: '22', end: '630', breakMinutes: '30' });
    await group(page, 'Hours: 8.00').waitFor();
    await button(page, 'Email').click();
    expect(await field(page, 'Subject').inputValue()).toBe(`Daily log – East Pit – ${date}`);
    await button(page, 'Close').click();
    await submitLog(page);
    await textOf(logRow(page, 'East Pit')).toContain(shown);
    expect(await deliveredLogs(account)).toMatchObject([{ date, crew: [{ hours: 8 }] }]);
  },
);
