import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createApp } from '../../server/app';
import { readSettings } from '../../server/settings';
import { realBackend } from '../../sim/backend';
import { SimulatedPhone } from '../../sim/phone';
import { Random } from '../../sim/random';
import { VirtualClock } from '../../sim/virtualClock';
import fixture from '../fixtures/phone-store-2.json';

// A phone in format 2, and its server's data folder at the same moment. Neither is ever regenerated.
async function openFixtures() {
  const clock = new VirtualClock();
  await clock.advance(fixture.elapsedMs);
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'daily-log-'));
  cpSync(join(__dirname, '../fixtures/server-data-2'), DATA_DIR, { recursive: true });
  const mailer = { delivery: 'smtp', send: vi.fn(async () => ({})) };
  const app = await createApp(readSettings({ DATA_DIR }), { now: () => clock.now(), mailer });
  onTestFinished(async () => {
    await app.close();
    rmSync(DATA_DIR, { recursive: true });
  });

  const phone = new SimulatedPhone(clock, realBackend(app), new Random(2));
  phone.token = fixture.token;
  for (const [key, value] of Object.entries(fixture.storage)) phone.flash.values.set(key, value);
  for (const [name, text] of Object.entries(fixture.media)) phone.filesOf(fixture.ownerId).set(name, Buffer.from(text));
  phone.setOnline(false);
  await clock.waitFor(phone.launch());
  return { clock, app, mailer, phone };
}

async function listed({ logList, logs }) {
  const rows = logList.state.getState().map(async (log) => [(await logs.read(log.id)).notes, log.status, log.revision]);
  return Promise.all(rows);
}

test('a phone store in format 2 opens whole', async () => {
  const { account } = (await openFixtures()).phone;
  expect(await listed(account)).toEqual([
    ['Draft', 'draft', 1],
    ['Queued', 'queued', 1],
    ['To follow', 'failed', 1],
    ['Conflict', 'failed', 2],
    ['Corrected', 'submitted', 2],
  ]);
  const oldest = await account.logs.read(account.logList.state.getState().at(-1).id);
  expect(oldest.issues).toMatchObject([{ title: 'Guard missing', open: true, actionTaken: 'Locked out' }]);
  expect(account.roster.state.getState().map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Ana Ruiz', 'Kofi Mensah']),
  );
  expect(await account.schedule.load(['2027-01-07'])).toMatchObject([{ start: '22:00', end: '06:30' }]);
  expect([account.queue.submissionsIn('2027-01'), account.damaged.getState()]).toEqual([5, []]);
});

test('what waited in format 2 reaches the server of that time, and only the unsent email is sent', async () => {
  const { clock, app, mailer, phone } = await openFixtures();
  const { account } = phone;
  expect((await app.inject(fixture.linkToFollow)).body).toContain('<html');
  phone.setOnline(true);
  await clock.waitFor(account.outbox.retry(account.queue.items().find((item) => item.failure?.cause === 'file').id));
  await clock.advance(60_000);

  const get = async (url) =>
    (await app.inject({ url, headers: { authorization: `Bearer ${fixture.token.split(' ')[1]}` } })).json();
  const notes = (await get('/logs')).logs.map((log) => log.notes);
  expect(notes.sort()).toEqual(['Corrected', 'Queued', 'Theirs', 'To follow']);
  expect((await app.inject(fixture.linkToFollow)).body).toBe('video of To follow');
  expect([(await get('/me')).companyName, account.people.state.getState().unsent]).toEqual(['Ridge Mining', false]);
  expect(mailer.send.mock.calls.map(([mail]) => mail.subject)).toEqual(['Daily log – North Decline – 2027-01-04']);
});
