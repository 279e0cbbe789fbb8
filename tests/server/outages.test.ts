import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';

import { connectPostgres } from '../../server/db/postgres';
import { sqlitePath } from '../../server/db/sqlite';
import { keepReserve, withRoomToDelete } from '../../server/services/diskSpace';
import { onPostgres, uploadForm } from '../support/testServer';
import { DAY, fileLogWithPhoto, newLog, openRequest, outcome, setUp } from './support';

vi.mock('node:fs/promises', async (original) => {
  const real = await original<typeof import('node:fs/promises')>();
  return { ...real, statfs: vi.fn(real.statfs) };
});

test('the health check fails while the disk is full', async () => {
  const { server } = await setUp();
  vi.mocked(statfs).mockResolvedValueOnce({ bavail: 3, bsize: 4096 });
  expect((await server.app.inject('/health')).json().error.message).toContain('disk is full');
  expect(outcome(await server.app.inject('/health'))).toBe('200');
});

test('a deletion that meets a full disk is given the reserve', async () => {
  const { dataDir } = (await setUp()).server.settings;
  await keepReserve(dataDir);
  const remove = vi.fn(async () => {
    if (existsSync(join(dataDir, 'reserve'))) throw Object.assign(new Error('full'), { code: 'SQLITE_FULL' });
    return 'deleted';
  });
  expect([await withRoomToDelete(dataDir, remove), remove.mock.calls.length]).toEqual(['deleted', 2]);
});

test.skipIf(onPostgres)('a pull works when its session cannot be renewed', async () => {
  const { server, clock, ana } = await setUp();
  await fileLogWithPhoto(ana);
  clock.time += 2 * DAY;
  await sql`pragma query_only = on`.execute(server.context.db);
  expect((await ana.call('GET', '/logs')).json().logs).toHaveLength(1);
});

test.skipIf(onPostgres)('while another process locks the file, reads are answered and a write waits', async () => {
  const { server, ana } = await setUp();
  const intruder = new Sqlite(sqlitePath(server.settings.dataDir));
  onTestFinished(() => void intruder.close());
  intruder.exec('begin immediate');

  let written;
  const write = ana.put(newLog()).then((reply) => (written = outcome(reply)));
  await pause(50);
  const reads = await Promise.all([server.app.inject('/health'), ana.call('GET', '/logs')]);
  expect([reads.map(outcome), written]).toEqual([['200', '200'], undefined]);

  intruder.exec('commit');
  expect(await write).toBe('200');
});

test.runIf(onPostgres)('connections that fall silent are replaced, and none sends a start-up setting', async () => {
  const url = new URL(process.env.TEST_DATABASE_URL!);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const pairs = [];
  let heard = '';
  const relay = createServer((near) => {
    const far = connect(target);
    for (const socket of [near, far]) socket.on('error', () => socket.destroy());
    near.once('data', (startUp) => (heard += startUp)).on('close', () => far.destroy());
    near.pipe(far).pipe(near);
    pairs.push([near, far]);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;
  const db = connectPostgres(url.href, 2_000);
  onTestFinished(async () => void (await db.destroy(), relay.close()));
  const fillPool = () => Promise.allSettled(Array.from({ length: 10 }, () => sql`select pg_sleep(0.1)`.execute(db)));

  await fillPool();
  for (const [near, far] of pairs) far.unpipe(near);
  expect((await fillPool()).map(({ status }) => status)).toEqual(Array(10).fill('rejected'));
  expect((await fillPool()).map(({ status }) => status)).toEqual(Array(10).fill('fulfilled'));

  const limit = await db.transaction().execute((each) => sql`show idle_in_transaction_session_timeout`.execute(each));
  expect(limit.rows).toEqual([{ idle_in_transaction_session_timeout: '1min' }]);
  expect(heard).not.toContain('idle_in_transaction');
});

test('an upload whose session has ended is answered only once all of it is in', async () => {
  const { server } = await setUp();
  const form = uploadForm({ attachmentId: randomUUID(), logId: randomUUID() }, 'bytes');
  const headers = { ...form.headers, authorization: 'Bearer ended' };
  const { outgoing, reply } = openRequest(`${await server.listen()}/media`, 'POST', headers);
  outgoing.write(form.head);
  expect(await Promise.race([reply, pause(300, 'unanswered')])).toBe('unanswered');
  outgoing.end(form.tail);
  expect(outcome(await reply)).toBe('401 unauthorized');
});

test('uploads that no log names are capped for each account, and deleting their log lifts that', async () => {
  const { server, ana } = await setUp();
  const ben = await server.addAccount();
  const logId = randomUUID();
  for (let count = 0; count < 10; count++) await ana.upload(randomUUID(), logId, 'bytes');
  await server.context.db
    .updateTable('media')
    .set({ size_bytes: 2 ** 30 })
    .execute();

  const upload = async (account) => outcome(await account.upload(randomUUID(), randomUUID(), 'bytes'));
  expect([await upload(ana), await upload(ben)]).toEqual(['413 too_large', '200']);
  await ana.call('DELETE', `/logs/${logId}`);
  expect(await upload(ana)).toBe('200');
});
