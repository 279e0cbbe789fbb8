import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';

import { createApp } from '../../server/app';
import { readSettings } from '../../server/settings';
import { addTestAccount, callsOf, onPostgres } from '../support/testServer';
import { logWithPhoto, mediaFiles, newLog, outcome, pullAll, storageForTest } from './support';

/** Two servers started at the same moment on one empty PostgreSQL database. SQLite has one server, used twice. */
async function twoServers() {
  const { env, dataDir } = await storageForTest();
  const apps = await Promise.all(Array.from({ length: onPostgres ? 2 : 1 }, () => createApp(readSettings(env))));
  onTestFinished(async () => void (await Promise.all(apps.map((app) => app.close()))));
  const { token, user } = await addTestAccount(apps[0].context);
  const via = (turn: number) => callsOf(apps[turn % apps.length], token);
  const atOnce = (count: number, send) => Promise.all(Array.from({ length: count }, (_, n) => send(via(n), n)));
  return { via, atOnce, files: () => mediaFiles(dataDir, user.id) };
}

const distinctBodies = (replies) => new Set(replies.map((reply) => reply.body)).size;

test('the same upload and write through both servers at once have one effect', async () => {
  const { via, atOnce, files } = await twoServers();
  const { log, photo, bytes } = logWithPhoto();
  expect(distinctBodies(await atOnce(12, (phone) => phone.upload(photo.id, log.id, bytes)))).toBe(1);
  expect(distinctBodies(await atOnce(12, (phone) => phone.put(log)))).toBe(1);
  expect((await pullAll(via(1))).logs).toMatchObject([log]);
  expect(files()).toHaveLength(1);
});

test.each([
  ['409 revision_conflict', (log, n) => ({ ...log, revision: n + 1, notes: `Phone ${n}` })],
  ['409 duplicate_log', (log, n) => newLog({ site: log.site, notes: `Phone ${n}` })],
])('of conflicting writes at once, one wins and the rest get %s with it', async (refusal, variantOf) => {
  const { via, atOnce } = await twoServers();
  const log = newLog();
  const replies = await atOnce(12, (phone, n) => phone.put(variantOf(log, n), 'base=0'));
  expect(replies.map(outcome).sort()).toEqual(['200', ...Array(11).fill(refusal)]);

  const { logs } = await pullAll(via(0));
  expect(logs).toMatchObject([{ notes: `Phone ${replies.map(outcome).indexOf('200')}` }]);
  for (const reply of replies.filter(({ statusCode }) => statusCode === 409)) {
    expect(reply.json().error.current).toEqual(logs[0]);
  }
});

test('a write that races its delete ends deleted, with no file left', async () => {
  const { via, atOnce, files } = await twoServers();
  await atOnce(20, async (phone, n) => {
    const { log, photo, bytes } = logWithPhoto();
    await phone.upload(photo.id, log.id, bytes);
    await Promise.all([phone.put(log), via(n + 1).call('DELETE', `/logs/${log.id}`)]);
  });
  const { logs, deleted } = await pullAll(via(0));
  expect([logs.length, deleted.length, files().length]).toEqual([0, 20, 0]);
});

test('a phone that pulls while writes go on misses nothing', async () => {
  const { via, atOnce } = await twoServers();
  const written = new Map();
  let isWriting = true;
  const writers = atOnce(12, async (phone) => {
    for (let n = 0; n < 12; n++) {
      const log = newLog();
      const revisions = n % 3 === 0 ? [1, 2] : [1];
      for (const revision of revisions) expect(outcome(await phone.put({ ...log, revision }))).toBe('200');
      if (n % 4 === 0) await phone.call('DELETE', `/logs/${log.id}`);
      written.set(log.id, n % 4 === 0 ? 'deleted' : revisions.length);
    }
  }).finally(() => (isWriting = false));

  const seen = new Map();
  for (let turn = 0, cursor = '', isLast = false; !isLast; turn++) {
    isLast = !isWriting;
    const pull = await pullAll(via(turn), cursor);
    for (const log of pull.logs) seen.set(log.id, log.revision);
    for (const id of pull.deleted) seen.set(id, 'deleted');
    cursor = pull.cursor;
    // `inject` alone never lets the event loop turn.
    await setImmediate();
  }
  await writers;
  expect(seen).toEqual(written);
});
