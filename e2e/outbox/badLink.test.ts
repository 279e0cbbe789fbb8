import { expect } from 'vitest';

import { openFromMore } from '../home/steps';
import { accessibilityFaults } from '../support/accessibility';
import { eventually, textOf } from '../support/fixtures';
import { button, goBack, signIn, words, writeLog } from '../support/screens';
import { mediaOnServer } from '../support/serverMedia';
import {
  emailOffice,
  fileLog,
  filesOnServer,
  isLogWrite,
  isUpload,
  logsOnServer,
  outboxEmptied,
  outboxItem,
  statusOf,
  test,
} from './steps';

test('with every first reply lost, there is one log, one file and one email', async ({
  phone,
  proxy,
  server,
  account,
  inbox,
}) => {
  const { page } = phone;
  await phone.goOffline();
  await fileLog(page, 'North Pit', { photos: 1 });
  await emailOffice(page, 'North Pit');
  await openFromMore(page, 'Outbox');

  const lost = new Set<string>();
  proxy.sabotage(({ method, path }) => {
    if (method === 'GET' || lost.has(path)) return undefined;
    lost.add(path);
    return { kind: 'lose-reply' };
  });
  await phone.goOnline();
  await eventually(async () => {
    if (await words(page, /^Next try in/).count()) await button(page, 'Send now').dispatchEvent('click');
    return words(page, 'Nothing is waiting').count();
  }).toBe(1);

  expect(proxy.calls.filter(isUpload).length).toBeGreaterThan(1);
  expect(proxy.calls.filter(isLogWrite).length).toBeGreaterThan(1);
  expect(proxy.calls.filter(({ path }) => path === '/email').length).toBeGreaterThan(1);
  expect(await logsOnServer(account)).toMatchObject([{ site: 'North Pit', revision: 1 }]);
  expect(filesOnServer(server)).toHaveLength(1);
  expect(inbox.messages).toHaveLength(1);
});

test('a session that ends midway fails nothing, and all arrive after sign-in', async ({
  phone,
  proxy,
  server,
  account,
}) => {
  const { page } = phone;
  const sites = ['North Pit', 'South Pit', 'West Pit'];
  await phone.goOffline();
  for (const site of sites) await fileLog(page, site);
  proxy.sabotage(async (call) => {
    if (call.body.includes('South Pit')) await server.context.db.deleteFrom('sessions').execute();
  });
  await phone.goOnline();

  const strip = button(page, 'Sign in to send — 2 submissions waiting');
  await strip.waitFor();
  proxy.mend();
  await statusOf(page, 'North Pit').toContain('Submitted');
  for (const site of sites.slice(1)) await statusOf(page, site).toContain('Queued');
  await writeLog(page, { site: 'Crusher' });
  await goBack(page);

  await strip.click();
  await signIn(page, account);
  for (const site of sites) await statusOf(page, site).toContain('Submitted');
  await statusOf(page, 'Crusher').toContain('Draft');
  const stored = await server.context.db.selectFrom('logs').selectAll().execute();
  expect(stored).toHaveLength(3);
});

test.for([200, 302, 401, 403])(
  'behind a portal that answers %i, the log stays queued and the user signed in',
  async (status, { phone: { page }, proxy, account }) => {
    proxy.sabotage(({ path }) => ({
      kind: 'answer',
      status: path === '/portal' ? 200 : status,
      headers: { 'content-type': 'text/html', location: '/portal' },
      body: '<!doctype html><h1>Welcome to camp Wi-Fi</h1>',
    }));
    await fileLog(page, 'North Pit');
    await statusOf(page, 'North Pit').toContain('Queued');
    await button(page, /^Offline/).click();
    await textOf(outboxItem(page, 'Log', 'North Pit')).toMatch(/Waiting[^]*This Wi-Fi may want you to log in/i);
    expect(await logsOnServer(account)).toEqual([]);

    proxy.mend();
    await button(page, 'Send now').click();
    await outboxEmptied(page);
    expect(await logsOnServer(account)).toHaveLength(1);
  },
);

test('after a drop during file 3 of 5, only the rest are sent', async ({ phone, proxy, server, account }) => {
  const { page } = phone;
  await phone.goOffline();
  await fileLog(page, 'North Pit', { photos: 5 });
  await button(page, /^Offline/).click();
  const uploadedIds = () =>
    proxy.calls.filter(isUpload).map(({ body }) => /"attachmentId"\s+(\S+)/.exec(`${body}`)![1]);
  const item = outboxItem(page, 'Log', 'North Pit');
  let dropTheLink;
  const dropped = new Promise((resolve) => (dropTheLink = () => resolve({ kind: 'cut' })));
  proxy.sabotage((call) => (isUpload(call) && uploadedIds().length > 2 ? dropped : undefined));

  await phone.goOnline();
  await textOf(item).toMatch(/2 of 5 files uploaded[^]*Uploading, not yet confirmed/i);
  expect(await accessibilityFaults(page, 'Outbox uploading')).toEqual([]);
  dropTheLink();
  await textOf(item).toMatch(/Next try in[^]*2 of 5 files uploaded/i);
  await eventually(() => filesOnServer(server)).toHaveLength(2);
  expect(await logsOnServer(account)).toEqual([]);

  const before = uploadedIds();
  proxy.mend();
  await button(page, 'Send now').click();
  await outboxEmptied(page);
  const after = uploadedIds().slice(before.length);
  expect(after).toHaveLength(3);
  expect(new Set([...before.slice(0, 2), ...after]).size).toBe(5);
  expect(filesOnServer(server)).toHaveLength(5);
  for (const bytes of await mediaOnServer(server, account)) {
    expect(proxy.calls.some(({ body }) => body.includes(bytes))).toBe(true);
  }
});
