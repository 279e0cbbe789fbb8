import { expect } from 'vitest';

import { accessibilityFaults } from '../support/accessibility';
import { eventually, test, textOf } from '../support/fixtures';
import {
  addIssue,
  attachPhoto,
  button,
  choice,
  dialog,
  field,
  goBack,
  logRow,
  submitLog,
  words,
  writeLog,
} from '../support/screens';
import { openFromMore, userOnServer } from './steps';

test("the supervisor's name is kept on the phone and goes with each log", async ({ phone, account }) => {
  const { page } = phone;
  await openFromMore(page, 'Settings');
  await field(page, 'Your name').fill('S'.repeat(81));
  await button(page, 'Save').click();
  await words(page, 'Your name can be at most 80 characters').waitFor();
  await field(page, 'Your name').fill(' Sam  Okoro ');
  await button(page, 'Save').click();
  await words(page, 'Settings saved').waitFor();

  const reopened = await phone.reopen();
  await writeLog(reopened, { site: 'North Pit' });
  await submitLog(reopened);
  await eventually(async () => (await account.call('GET', '/logs')).json().logs).toMatchObject([
    { filedBy: 'Sam Okoro', utcOffsetMinutes: expect.any(Number) },
  ]);
});

test('settings changed offline reach the user record later', async ({ phone, account }) => {
  const { page } = phone;
  await phone.goOffline();
  await openFromMore(page, 'Settings');
  await field(page, 'Company name').fill(' Ridge  Mining ');
  await choice(page, 'm³').click();
  const recipients = field(page, 'Default recipients');
  await recipients.fill('office@mine.example\nold@mine.example; safety@mine');
  await button(page, 'Remove old@mine.example').click();
  await button(page, 'Save').click();
  await textOf(page.getByRole('alert')).toContain('"safety@mine" lacks its ending');
  expect(await recipients.inputValue()).toBe('safety@mine');
  expect(await accessibilityFaults(page, 'Settings')).toEqual([]);

  await recipients.fill('safety@mine.example');
  await goBack(page);
  await button(dialog(page, 'Discard your changes?'), 'Keep editing').click();
  await button(page, 'Save').click();
  await words(page, 'Settings saved').waitFor();
  expect(await userOnServer(account)).toMatchObject({ defaultRecipients: [] });

  await button(await phone.reopen(), 'New log').waitFor();
  await phone.goOnline();
  await eventually(() => userOnServer(account)).toMatchObject({
    companyName: 'Ridge Mining',
    defaultUnit: 'm3',
    defaultRecipients: ['office@mine.example', 'safety@mine.example'],
  });
});

test('freeing space removes only the media that the server holds', async ({ phone }) => {
  const { page } = phone;
  for (const site of ['North Pit', 'South Pit']) {
    await writeLog(page, { site });
    await attachPhoto(page, await addIssue(page, 'No guard on the conveyor'));
    await (site === 'North Pit' ? submitLog(page) : goBack(page));
  }
  await textOf(logRow(page, 'North Pit')).toContain('Submitted');

  await openFromMore(page, 'Settings');
  const kilobytes = async (text) => Number(/(\d+) KB/.exec(await words(page, text).innerText())[1]);
  const [total, freeable] = [await kilobytes('of media on this phone'), await kilobytes(/^The server already holds/)];
  await button(page, 'Free media the server already holds').click();
  await button(page, 'Free the space').click();
  await words(page, 'KB freed').waitFor();

  const left = await kilobytes('of media on this phone');
  expect(left).toBeGreaterThan(0);
  expect(Math.abs(total - freeable - left)).toBeLessThanOrEqual(1);
  expect(await button(page, 'Free media the server already holds').count()).toBe(0);
});

test('changing the password keeps this phone signed in, and ends the other sessions', async ({ phone, account }) => {
  const { page } = phone;
  await openFromMore(page, 'Settings');
  await button(page, 'Change password').click();
  const sheet = dialog(page, 'Change password');
  async function change(...passwords) {
    for (const [position, label] of ['Current password', 'New password', 'New password again'].entries()) {
      await sheet.getByLabel(label, { exact: true }).fill(passwords[position]);
    }
    await button(sheet, 'Change password').click();
  }

  await change(account.password, 'a new phrase', 'a new frase');
  await words(sheet, 'The two passwords differ').waitFor();
  await change('a wrong guess', 'a new phrase', 'a new phrase');
  await words(sheet, 'The current password is wrong').waitFor();
  expect(await accessibilityFaults(page, 'Change password')).toEqual([]);
  await change(account.password, 'a new phrase', 'a new phrase');
  await words(page, 'Password changed').waitFor();
  expect((await account.call('GET', '/me')).statusCode).toBe(401);

  const again = await phone.reopen();
  await writeLog(again, { site: 'North Pit' });
  await submitLog(again);
  await textOf(logRow(again, 'North Pit')).toContain('Submitted');
});

test('signing out with unsaved settings asks about them first', async ({ phone: { page } }) => {
  await openFromMore(page, 'Settings');
  await field(page, 'Company name').fill('Ridge Mining');
  await button(page, 'Sign out').click();
  await button(dialog(page, 'Discard your changes?'), 'Keep editing').click();
  expect(await field(page, 'Company name').inputValue()).toBe('Ridge Mining');
});
