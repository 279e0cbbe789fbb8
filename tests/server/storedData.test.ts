import Sqlite from 'better-sqlite3';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createApp } from '../../server/app';
import { sqlitePath } from '../../server/db/sqlite';
import { readSettings } from '../../server/settings';
import { fingerprintOf } from '../../src/rules/log/lineage';
import held from '../fixtures/server-data.json';
import { callsOf, onPostgres } from '../support/testServer';
import { newLog, outcome, setUp, storageForTest } from './support';

/** A data folder as version 1.0 wrote it, and what it holds. Never remake it: add another for a new format. */
async function copyOfFixture() {
  const { dataDir } = await storageForTest();
  cpSync(join(__dirname, '../fixtures/server-data'), dataDir, { recursive: true });
  return readSettings({ DATA_DIR: dataDir });
}

test('a data folder of version 1.0 opens whole', async () => {
  const mailer = { delivery: 'smtp', send: vi.fn() };
  const app = await createApp(await copyOfFixture(), { now: () => Date.parse(held.time) + 60_000, mailer });
  onTestFinished(() => app.close());
  const { call, put } = callsOf(app, held.token);

  const signIn = await call('POST', '/auth/login', { email: held.user.email, password: held.password });
  expect(signIn.json().user).toEqual(held.user);
  expect((await call('GET', '/logs')).json()).toEqual(held.feed);
  expect((await call('GET', `/logs?cursor=${held.feed.cursor}`)).json()).toMatchObject({ logs: [], deleted: [] });
  expect((await call('GET', `/media/${held.media.remoteKey}`)).body).toBe(held.media.bytes);
  expect((await app.inject(held.media.link)).body).toBe(held.media.bytes);

  expect((await put(held.superseded.log)).json()).toEqual(held.superseded.receipt);
  expect(outcome(await put(newLog({ site: held.superseded.log.site })))).toBe('409 duplicate_log');
  expect(outcome(await put(newLog({ id: held.feed.deleted[0] })))).toBe('409 deleted');
  expect((await call('POST', '/email', held.email.request)).json()).toEqual(held.email.reply);
  expect(mailer.send).not.toHaveBeenCalled();
  expect(outcome(await put(newLog()))).toBe('200');
});

test('the revisions that version 1.0 stored become each log’s ancestry', async () => {
  const app = await createApp(await copyOfFixture(), { now: () => Date.parse(held.time) + 60_000 });
  onTestFinished(() => app.close());
  const { log } = held.superseded;
  const reply = await callsOf(app, held.token).call('GET', `/logs/${log.id}?history=true`);
  expect(reply.json().ancestors).toEqual([fingerprintOf(log)]);
});

test.each(['delete', 'wal'])('a SQLite file from a newer version is refused, untouched (%s journal)', async (mode) => {
  const settings = await copyOfFixture();
  const path = sqlitePath(settings.dataDir);
  new Sqlite(path).exec(`pragma journal_mode = ${mode}; insert into migrations values (999)`).close();
  const before = readFileSync(path);

  await expect(createApp(settings)).rejects.toThrow('newer version');
  expect(readFileSync(path).equals(before)).toBe(true);
  expect(readdirSync(settings.dataDir).sort()).toEqual(['database.sqlite', 'media']);
});

test.runIf(onPostgres)('a PostgreSQL database from a newer version is refused', async () => {
  const { server } = await setUp();
  await server.context.db.insertInto('migrations').values({ number: 999 }).execute();
  await expect(createApp(server.settings)).rejects.toThrow('newer version');
});
