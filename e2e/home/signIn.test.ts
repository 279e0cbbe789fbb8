import { expect } from 'vitest';

import { accessibilityFaults } from '../support/accessibility';
import { eventually, test, textOf } from '../support/fixtures';
import { button, dialog, field, logRow, signIn, submitLog, writeLog } from '../support/screens';
import { openFromMore } from './steps';

test('sign-in names what is wrong, and keeps what was typed', async ({ newPhone, account }) => {
  const phone = await newPhone({ account: null });
  const { page } = phone;
  const password = page.getByLabel('Password', { exact: true });
  const alerts = () => page.getByRole('alert').allInnerTexts();

  await button(page, 'Sign in').click();
  await eventually(alerts).toEqual(['Enter your email', 'Enter your password']);

  await field(page, 'Email').fill(` ${account.email.toUpperCase()} `);
  await password.fill('not the password');
  await password.press('Enter');
  await textOf(page.getByRole('alert')).toMatch(/password/i);
  expect(await accessibilityFaults(page, 'Sign-in')).toEqual([]);

  await phone.goOffline();
  await password.fill(account.password);
  await button(page, 'Sign in').click();
  await textOf(page.getByRole('alert')).toContain('could not be reached');

  await phone.goOnline();
  await button(page, 'Sign in').click();
  await button(page, 'New log').waitFor();
});

test('the web app opens from its own copy, signed in, once the server is gone', async ({ newPhone, server }) => {
  const phone = await newPhone({ serviceWorkers: 'allow' });
  await phone.page.evaluate(() => navigator.serviceWorker.ready);
  await (await phone.context.newCDPSession(phone.page)).send('Network.clearBrowserCache');
  server.app.server.close();
  server.app.server.closeAllConnections();

  const page = await phone.reopen();
  await button(page, 'Offline — nothing waiting').waitFor();
  expect(await page.evaluate(() => [...document.fonts].map((font) => font.status))).toEqual(['loaded', 'loaded']);
  await writeLog(page, { site: 'North Pit' });
  await submitLog(page);
  await textOf(logRow(page, 'North Pit')).toContain('Queued');
});

test("a captive portal's page never takes the place of the web app", async ({ newPhone, server }) => {
  const phone = await newPhone({ serviceWorkers: 'allow' });
  await phone.page.evaluate(() => navigator.serviceWorker.ready);
  server.app.server.removeAllListeners('request');
  server.app.server.on('request', (_request, response) =>
    response.setHeader('content-type', 'text/html').end('<h1>Wi-Fi</h1>'),
  );

  for (let launch = 0; launch < 2; launch++) await button(await phone.reopen(), /^Offline/).waitFor();
  expect(await button(phone.page, 'New log').count()).toBe(1);
});

test('an expired session is renewed from the sync strip, or put off', async ({ phone, account, server }) => {
  const { page } = phone;
  await server.context.db.deleteFrom('sessions').execute();
  await writeLog(page, { site: 'North Pit' });
  await submitLog(page);

  await button(page, /^Sign in to send/).click();
  expect(await field(page, 'Email').inputValue()).toBe(account.email);
  await button(page, 'Not now').click();
  await textOf(logRow(page, 'North Pit')).toContain('Queued');

  await button(page, /^Sign in to send/).click();
  await signIn(page, account);
  await textOf(logRow(page, 'North Pit')).toContain('Submitted');
});

test('sign-out warns of queued work, which goes at the next sign-in', async ({ phone, account }) => {
  const { page } = phone;
  await phone.goOffline();
  await writeLog(page, { site: 'North Pit' });
  await submitLog(page);
  await openFromMore(page, 'Settings');

  const warning = dialog(page, '1 submission has not gone yet');
  await button(page, 'Sign out').click();
  await warning.waitFor();
  expect(await accessibilityFaults(page, 'Sign-out warning')).toEqual([]);
  await button(warning, 'Stay signed in').click();
  await button(page, 'Sign out').click();
  await button(warning, 'Sign out anyway').click();
  await button(page, 'Sign in').waitFor();

  await phone.goOnline();
  await signIn(page, account);
  await textOf(logRow(page, 'North Pit')).toContain('Submitted');
});
