import { randomUUID } from 'node:crypto';
import { rmSync, truncateSync } from 'node:fs';
import { expect, test } from 'vitest';

import { file, issue, mineral, person } from '../support/reportSamples';
import { fileLogWithPhoto, logWithPhoto, mediaFiles, newLog, outcome, pullAll, setUp } from './support';

test('a log comes back as sent, plus hours and remote keys', async () => {
  const { ana } = await setUp();
  const { log, photo, remoteKey } = await fileLogWithPhoto(ana, 'bytes', { crew: [person('Ana Ruiz')] });
  const stored = {
    ...log,
    crew: [{ ...log.crew[0], hours: 8 }],
    issues: [{ ...log.issues[0], attachments: [{ ...photo, remoteKey }] }],
  };
  expect((await ana.call('GET', `/logs/${log.id}`)).json()).toEqual(stored);
  expect((await pullAll(ana)).logs).toEqual([stored]);
});

test('any text survives, NUL and lone surrogates too', async () => {
  const { ana } = await setUp();
  const texts = ['a\0b', 'x\ud800', 'x\ud801', "'; drop table logs; --", '<b>🔥</b> ../ =1+1', '王小明 محمد'];
  for (const text of texts) expect(outcome(await ana.put(newLog({ site: text, notes: text })))).toBe('200');
  expect((await pullAll(ana)).logs.map(({ site, notes }) => [site, notes])).toEqual(texts.map((text) => [text, text]));
});

test('a repeated write has one effect and one reply, also at once, reordered, or after a newer revision', async () => {
  const { ana, clock } = await setUp();
  const log = newLog();
  const replies = await Promise.all(Array.from({ length: 5 }, () => ana.put(log, 'base=0')));
  const receipt = { id: log.id, revision: 1, receivedAt: new Date(clock.time).toISOString() };
  expect(replies.map((reply) => reply.json())).toEqual(Array(5).fill(receipt));

  clock.time += 60_000;
  await ana.put({ ...log, revision: 4, notes: 'Corrected' }, 'base=1');
  const { cursor, logs } = await pullAll(ana);
  expect(logs).toMatchObject([{ revision: 4, notes: 'Corrected' }]);
  expect((await ana.put(Object.fromEntries(Object.entries(log).reverse()), 'base=0')).json()).toEqual(receipt);
  expect((await pullAll(ana, cursor)).logs).toEqual([]);
});

test.each([
  ['the same revision with other content', 3, ''],
  ['an older revision that was never received', 2, ''],
  ['a newer revision from a phone that has not seen the stored one', 5, 'base=2'],
])('%s is a conflict', async (_, revision, query) => {
  const { ana } = await setUp();
  const log = newLog({ revision: 3 });
  await ana.put(log);
  const reply = await ana.put({ ...log, revision, notes: 'From the other phone' }, query);
  expect(outcome(reply)).toBe('409 revision_conflict');
  expect(reply.json().error.current).toMatchObject(log);
  expect(outcome(await ana.put({ ...log, revision: 5 }, 'base=3'))).toBe('200');
});

test('a second log for a site, date and shift takes its place only by naming it at its revision', async () => {
  const { server, ana } = await setUp();
  const first = await fileLogWithPhoto(ana, 'kept', { site: 'Straße 4', revision: 2 });
  const second = newLog({ site: '  STRASSE   4' });
  const replaces = `replaces=${first.log.id}`;
  for (const query of ['', replaces, `${replaces}&replacesRevision=1`, `replaces=${second.id}&replacesRevision=2`]) {
    const reply = await ana.put(second, query);
    expect([outcome(reply), reply.json().error.current.id]).toEqual(['409 duplicate_log', first.log.id]);
  }

  for (let tries = 0; tries < 2; tries++) {
    expect(outcome(await ana.put(second, `${replaces}&replacesRevision=2`))).toBe('200');
  }
  expect(await pullAll(ana)).toMatchObject({ logs: [{ id: second.id }], deleted: [first.log.id] });
  expect(await server.context.db.selectFrom('revisions').selectAll().execute()).toHaveLength(2);
  expect((await ana.call('GET', `/media/${first.remoteKey}`)).body).toBe('kept');

  await ana.call('DELETE', `/logs/${first.log.id}`);
  expect(mediaFiles(server.settings.dataDir, ana.user.id)).toEqual([]);
});

test('a replacement that is refused leaves the other log in place', async () => {
  const { ana } = await setUp();
  const first = newLog();
  await ana.put(first);
  const { log } = logWithPhoto('never uploaded', { site: first.site });
  expect(outcome(await ana.put(log, `replaces=${first.id}&replacesRevision=1`))).toBe('422 media_missing');
  expect(await pullAll(ana)).toMatchObject({ logs: [first], deleted: [] });
});

test('a log that moves to another shift frees its old one, and cannot move onto a taken one', async () => {
  const { ana } = await setUp();
  const log = newLog();
  await ana.put(log);
  await ana.put({ ...log, revision: 2, shift: 'day' });
  expect(outcome(await ana.put(newLog({ site: log.site })))).toBe('200');
  expect(outcome(await ana.put({ ...log, revision: 3 }))).toBe('409 duplicate_log');
});

test.each([
  ['was never uploaded', undefined, () => {}],
  ['has another size', 'short', () => {}],
  ['is gone from the disk', 'photo bytes', (path) => rmSync(path)],
  ['is cut short on the disk', 'photo bytes', (path) => truncateSync(path, 3)],
])('an attachment that %s is asked for, and a fresh upload mends it', async (_, firstUpload, damage) => {
  const { server, ana } = await setUp();
  const { log, photo, bytes } = logWithPhoto('photo bytes');
  if (firstUpload) await ana.upload(photo.id, log.id, firstUpload);
  mediaFiles(server.settings.dataDir, ana.user.id).forEach((path) => damage(path));
  expect((await ana.put(log)).json().error).toMatchObject({ code: 'media_missing', attachmentIds: [photo.id] });

  const { remoteKey } = (await ana.upload(photo.id, log.id, bytes)).json();
  expect(outcome(await ana.put(log))).toBe('200');
  expect((await ana.call('GET', `/media/${remoteKey}`)).body).toBe(bytes);
  expect(mediaFiles(server.settings.dataDir, ana.user.id)).toHaveLength(1);
});

test('an omitted attachment needs no upload and has no remote key', async () => {
  const { ana } = await setUp();
  const log = newLog({ issues: [issue('Rock fall', { attachments: [file('video', { omitted: true })] })] });
  await ana.put(log);
  expect((await pullAll(ana)).logs[0].issues).toEqual(log.issues);
});

test.each([
  [{ site: ' ' }, 'site: Site is required'],
  [{ date: '2027-02-30' }, 'date: Date must be a real day'],
  [{ crew: [person('Ana'), person('Kofi', { end: '22:00' })] }, 'crew[1].hours: Start and end are the same'],
  [{ minerals: [mineral('Gold', 0)] }, 'minerals[0].quantity: '],
  [{ crew: [], minerals: [], issues: [] }, 'Add at least one'],
  [{ revision: 0 }, 'revision: '],
])('a log that breaks a rule is refused by field (%#)', async (fault, message) => {
  const { ana } = await setUp();
  const reply = await ana.put(newLog(fault));
  expect([outcome(reply), reply.json().error.message]).toEqual(['422 invalid', expect.stringContaining(message)]);
  expect((await pullAll(ana)).logs).toEqual([]);
});

test('the id in the address must be the log’s, and the terms must be sound', async () => {
  const { ana } = await setUp();
  expect((await ana.call('PUT', `/logs/${randomUUID()}`, newLog())).json().error.message).toMatch(/^id: /);
  expect((await ana.put(newLog(), 'base=soon')).json().error.message).toMatch(/^base: /);
});

test('a log of exactly 1 MB is taken, and one byte more is not', async () => {
  const { ana } = await setUp();
  const issues = Array.from({ length: 100 }, () => issue('x'.repeat(300), { description: 'é'.repeat(5000) }));
  const log = newLog({ issues, notes: '' });
  log.notes = 'x'.repeat(2 ** 20 - Buffer.byteLength(JSON.stringify(log)));
  expect(outcome(await ana.put({ ...log, notes: `${log.notes}x` }))).toBe('413 too_large');
  expect(outcome(await ana.put(log))).toBe('200');
});
