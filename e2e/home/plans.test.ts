import { expect } from 'vitest';

import { accessibilityFaults } from '../support/accessibility';
import { eventually, test, textOf } from '../support/fixtures';
import { button, goBack, group, logRow, standing, submitLog, tab, words, writeLog } from '../support/screens';
import { NOW, openFromMore, spendSubmissions, userOnServer } from './steps';

const adCount = (page) => () => group(page, 'Advertisement').count();

async function backToLogs(page) {
  await goBack(page);
  await tab(page, 'Logs').click();
  await button(page, 'New log').waitFor();
}

test('check 8: after 10 submissions, Submit opens Plans and the log stays Draft', async ({ newPhone, account }) => {
  const phone = await newPhone({ time: NOW });
  const page = await spendSubmissions(phone, account.user.id, 9);
  await phone.goOffline();
  await writeLog(page, { site: 'North Pit' });
  await submitLog(page);
  await words(page, '10 of 10 free submissions used this month').waitFor();
  await phone.goOnline();

  await writeLog(page, { site: 'South Pit' });
  await submitLog(page);
  await page.getByRole('heading', { name: 'Plans' }).waitFor();
  await words(page, 'Email and export never count').waitFor();
  await words(page, 'Test store: nothing is charged').waitFor();
  expect(await accessibilityFaults(page, 'Plans')).toEqual([]);
  await goBack(page);
  await textOf(standing(page)).toContain('Draft');
  await textOf(logRow(await phone.reopen(), 'South Pit')).toContain('Draft');
});

test('a subscription lifts the limit, offline too, until it expires; ads stay', async ({ newPhone, account }) => {
  const phone = await newPhone({ time: NOW });
  const page = await spendSubmissions(phone, account.user.id, 10);
  await button(page, /See plans$/).click();
  await button(page, 'Subscribe monthly').click();
  await words(page, 'Unlimited submissions until Sat 6 Feb 2027').waitFor();
  await goBack(page);

  await phone.goOffline();
  await writeLog(page, { site: 'North Pit' });
  await submitLog(page);
  await textOf(logRow(page, 'North Pit')).toContain('Queued');
  expect(await button(page, /See plans$/).count()).toBe(0);
  expect(await adCount(page)()).toBe(1);

  await phone.context.clock.setSystemTime('2027-02-07T09:00:00Z');
  await words(await phone.reopen(), '0 of 10 free submissions used this month').waitFor();
});

test('check 12: buying ad removal hides the banner, and it stays hidden after reinstall and Restore', async ({
  phone,
  newPhone,
  account,
}) => {
  await eventually(adCount(phone.page)).toBe(1);
  await openFromMore(phone.page, 'Plans');
  await button(phone.page, 'Remove ads').click();
  await words(phone.page, 'Ads removed').waitFor();
  await backToLogs(phone.page);
  expect(await adCount(phone.page)()).toBe(0);
  await eventually(() => userOnServer(account)).toMatchObject({ adsRemoved: true });

  const { page } = await newPhone();
  await openFromMore(page, 'Plans');
  await button(page, 'Restore purchases').click();
  await words(page, 'Purchases restored').waitFor();
  await backToLogs(page);
  expect(await adCount(page)()).toBe(0);
});

test('Restore brings in what another phone has bought', async ({ phone, account }) => {
  const { page } = phone;
  await openFromMore(page, 'Plans');
  await button(page, 'Restore purchases').click();
  await words(page, 'No purchases to restore').waitFor();

  await account.call('PATCH', '/me', { adsRemoved: true });
  await button(page, 'Restore purchases').click();
  await words(page, 'Purchases restored').waitFor();
  await backToLogs(page);
  expect(await adCount(page)()).toBe(0);
});

test('an unreachable store shows a retry message and changes nothing', async ({ phone, account }) => {
  const { page } = phone;
  await phone.goOffline();
  await openFromMore(page, 'Plans');
  await textOf(page.getByRole('alert')).toContain('The store cannot be reached');
  expect(await accessibilityFaults(page, 'Plans offline')).toEqual([]);
  await phone.goOnline();
  await words(page, '$39.99').waitFor();
  expect(await page.getByRole('alert').count()).toBe(0);

  await phone.goOffline();
  await button(page, 'Subscribe yearly').click();
  await textOf(page.getByRole('alert')).toContain('Your plan has not changed');
  expect(await words(page, 'Free plan').count()).toBe(1);
  expect(await userOnServer(account)).toMatchObject({ subscription: 'none' });
});

test('a purchase made while the server is out of reach gets there after a restart', async ({ phone, account }) => {
  await phone.loseServer();
  await openFromMore(phone.page, 'Plans');
  await button(phone.page, 'Subscribe yearly').click();
  await words(phone.page, 'Yearly plan').waitFor();
  expect(await userOnServer(account)).toMatchObject({ subscription: 'none' });

  await phone.goOnline();
  await phone.reopen();
  await eventually(() => userOnServer(account)).toMatchObject({ subscription: 'yearly' });
});

test('subscribing from the 11th Submit leads back to that log, which then goes', async ({ newPhone, account }) => {
  const page = await spendSubmissions(await newPhone({ time: NOW }), account.user.id, 10);
  await writeLog(page, { site: 'South Pit' });
  await submitLog(page);
  await words(page, 'Your log has not been submitted').waitFor();
  await button(page, 'Subscribe monthly').click();
  await words(page, 'This log has not gone yet: tap Submit').waitFor();
  await submitLog(page);
  await textOf(logRow(page, 'South Pit')).toContain('Submitted');
});

test('Restore tells the server of a purchase that it missed', async ({ phone: { page, context }, account }) => {
  const unavailable = { status: 503, json: { error: { code: 'unavailable', message: 'Try again later.' } } };
  await context.route('**/me', (route) => route.fulfill(unavailable));
  await openFromMore(page, 'Plans');
  await Promise.all([page.waitForResponse('**/me'), button(page, 'Remove ads').click()]);
  await context.unroute('**/me');

  await button(page, 'Restore purchases').click();
  await words(page, 'Purchases restored').waitFor();
  expect(await userOnServer(account)).toMatchObject({ adsRemoved: true });
});

test('Restore after the session has ended asks for a sign-in', async ({ phone: { page }, server }) => {
  await openFromMore(page, 'Plans');
  await server.context.db.deleteFrom('sessions').execute();
  await button(page, 'Restore purchases').click();
  await words(page, 'Your session has ended').waitFor();
  await button(page, 'Sign in').click();
  await page.getByLabel('Password', { exact: true }).waitFor();
});

test('More shows the new count once the month has turned', async ({ newPhone, account }) => {
  const phone = await newPhone({ time: NOW });
  await phone.context.clock.install({ time: NOW });
  const page = await spendSubmissions(phone, account.user.id, 7);
  await tab(page, 'More').click();
  await button(page, /^Plans, 7 of 10/).waitFor();
  await phone.context.clock.setSystemTime('2027-02-01T00:00:30Z');
  await phone.context.clock.fastForward('01:01');
  await button(page, /^Plans, 0 of 10/).waitFor();
});
