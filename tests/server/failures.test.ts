import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { expect, test, vi } from 'vitest';

import { withAccountLock } from '../../server/db/accountLock';
import { Refusal } from '../../server/errors';
import { errorReplySchema } from '../../src/rules/api/wire';
import { crewOf } from '../support/reportSamples';
import { onPostgres, runOnPostgres } from '../support/testServer';
import { logWithPhoto, mediaFiles, newLog, outcome, PATIENTLY, pullAll, setUp } from './support';

vi.mock('node:fs/promises', async (original) => {
  const real = await original<typeof import('node:fs/promises')>();
  return { ...real, writeFile: vi.fn(real.writeFile) };
});

const JSON_TYPE = { 'content-type': 'application/json' };
const logAddress = `/logs/${randomUUID()}`;

test.each([
  ['an unknown address', 'GET', '/nothing', undefined, {}, '404 not_found'],
  ['an unknown method', 'POST', '/logs', undefined, {}, '404 not_found'],
  ['a garbled address', 'GET', '/logs/%E0%A4%A', undefined, {}, '404 not_found'],
  ['a very long address', 'GET', `/media/${'a'.repeat(500)}`, undefined, {}, '404 not_found'],
  ['NUL in a key', 'GET', '/media/a%00b', undefined, {}, '404 not_found'],
  ['an id that is none', 'DELETE', '/logs/a%00b', undefined, {}, '422 invalid'],
  ['bad JSON', 'PUT', logAddress, '{"id":', JSON_TYPE, '422 invalid'],
  ['JSON that is no log', 'PUT', logAddress, 'null', JSON_TYPE, '422 invalid'],
  ['JSON nested 20,000 deep', 'PUT', logAddress, '['.repeat(20_000) + ']'.repeat(20_000), JSON_TYPE, '422 invalid'],
  ['no body', 'PUT', logAddress, undefined, {}, '422 invalid'],
  ['another type of body', 'PATCH', '/me', 'a=1', { 'content-type': 'text/plain' }, '422 invalid'],
  ['a garbled type', 'PATCH', '/me', '{}', { 'content-type': ';;' }, '422 invalid'],
  ['a huge body', 'PUT', logAddress, ' '.repeat(4 * 2 ** 20), JSON_TYPE, '413 too_large'],
  ['a body cut short', 'PUT', logAddress, '{"id":', { ...JSON_TYPE, 'content-length': 900 }, '503 unavailable'],
])('%s is answered in our error form', async (_, method, url, body, headers, expected) => {
  const { ana } = await setUp();
  const reply = await ana.call(method, url, body, headers);
  expect(errorReplySchema.parse(reply.json())).toEqual(reply.json());
  expect(outcome(reply)).toBe(expected);
});

test('a request that ends early on the wire is not refused', async () => {
  const { server, ana } = await setUp();
  const socket = connect(Number(new URL(await server.listen()).port), '127.0.0.1');
  const headers = ['Host: test', `Authorization: Bearer ${ana.token}`, 'Content-Type: application/json'];
  socket.end([`PUT ${logAddress} HTTP/1.1`, ...headers, 'Content-Length: 900', '', '{"id":'].join('\r\n'));
  expect(Buffer.concat(await socket.toArray()).toString()).toMatch(/^HTTP\/1.1 503 .*"code":"unavailable"/s);
});

test('with the media disk full an upload is put off and keeps nothing, and later arrives', async () => {
  const { server, ana } = await setUp();
  const { log, photo, bytes } = logWithPhoto('x'.repeat(500_000));
  vi.mocked(writeFile).mockImplementationOnce(async (path) => {
    await writeFile(path, 'the part that fitted');
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
  const reply = await ana.upload(photo.id, log.id, bytes);
  expect([outcome(reply), reply.json().error.message]).toEqual(['503 unavailable', expect.stringContaining('full')]);
  expect(mediaFiles(server.settings.dataDir, ana.user.id)).toEqual([]);

  await ana.upload(photo.id, log.id, bytes);
  expect(outcome(await ana.put(log))).toBe('200');
});

test.skipIf(onPostgres)('as the database fills up, what was acknowledged stays and the rest waits', async () => {
  const { server, ana } = await setUp();
  const { rows } = await sql<{ page_count: number }>`pragma page_count`.execute(server.context.db);
  await sql.raw(`pragma max_page_count = ${rows[0].page_count + 12}`).execute(server.context.db);
  const logs = Array.from({ length: 30 }, () => newLog({ crew: crewOf(25) }));
  const outcomes = [];
  for (const log of logs.slice(0, 2)) outcomes.push(outcome(await ana.put(log)));
  outcomes.push(...(await Promise.all(logs.slice(2).map((log) => ana.put(log)))).map(outcome));
  expect(new Set(outcomes)).toEqual(new Set(['200', '503 unavailable']));
  const tooMuch = await ana.put(newLog({ crew: crewOf(400) }));
  expect(tooMuch.json().error.message).toContain('disk is full');
  const ids = (some) => some.map((log) => log.id).sort();
  expect(ids((await pullAll(ana)).logs)).toEqual(ids(logs.filter((_, place) => outcomes[place] === '200')));

  await sql`pragma max_page_count = 1000000`.execute(server.context.db);
  for (const log of logs) expect(outcome(await ana.put(log))).toBe('200');
  expect(ids((await pullAll(ana)).logs)).toEqual(ids(logs));
});

test.each(['sessions', 'revisions'])('a database failure at %s is no refusal, and undoes the write', async (table) => {
  const { server, ana } = await setUp();
  const log = newLog();
  await sql.raw(`alter table ${table} rename to out_of_reach`).execute(server.context.db);
  const reply = await ana.put(log);
  expect(outcome(reply)).toBe('503 unavailable');
  expect(reply.body).not.toContain(table);

  await sql.raw(`alter table out_of_reach rename to ${table}`).execute(server.context.db);
  expect(await pullAll(ana)).toMatchObject({ logs: [], deleted: [] });
  expect(outcome(await ana.put(log))).toBe('200');
});

test.runIf(onPostgres)('the server outlives the loss of its database connections', async () => {
  const { server, ana } = await setUp();
  const logs = Array.from({ length: 40 }, () => newLog());
  const writes = logs.map((log) => ana.put(log));
  await Promise.race(writes);
  const endConnections = 'select pg_terminate_backend(pid) from pg_stat_activity where application_name = $1';
  expect((await runOnPostgres(endConnections, [server.storage.schema])).rowCount).toBeGreaterThan(0);
  for (const reply of await Promise.all(writes)) expect(outcome(reply)).toMatch(/^(200|503 unavailable)$/);

  for (const log of logs) await vi.waitFor(async () => expect(outcome(await ana.put(log))).toBe('200'), PATIENTLY);
  expect((await pullAll(ana)).logs).toHaveLength(40);
});

test('writes that arrive together succeed, are refused and fail each on their own', async () => {
  const { server, ana } = await setUp();
  const { db } = server.context;
  const write = (key: string, error?: Error) =>
    withAccountLock(db, ana.user.id, async (transaction) => {
      await transaction.insertInto('rate_limits').values({ key, used: 0, resets_at: 0 }).execute();
      if (error) throw error;
      return key;
    }).catch(({ message }) => message);

  const refusal = new Refusal('invalid', 'refused');
  expect(await Promise.all([write('a'), write('b', refusal), write('c')])).toEqual(['a', 'refused', 'c']);
  expect(await Promise.all([write('d'), write('e', new Error('failed')), write('f')])).toEqual(['d', 'failed', 'f']);
  const stored = await db.selectFrom('rate_limits').select('key').orderBy('key').execute();
  expect(stored.map((row) => row.key)).toEqual(['a', 'c', 'd', 'f']);
});
