import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';

import { backup } from '../../server/commands/backup';
import { sweep } from '../../server/services/sweep';
import { takeBackup } from '../../sim/serverBackup';
import { fingerprintOf } from '../../src/rules/log/lineage';
import { onPostgres } from '../support/testServer';
import { DAY, fileLogWithPhoto, logWithPhoto, mediaFiles, newLog, outcome, setUp } from './support';

async function setUpWithPhoto() {
  const rig = await setUp();
  const warn = vi.spyOn(rig.server.context, 'warn');
  const filed = await fileLogWithPhoto(rig.ana);
  const [path] = mediaFiles(rig.server.settings.dataDir, rig.ana.user.id);
  const pull = async (cursor = '') => (await rig.ana.call('GET', `/logs?history=true&cursor=${cursor}`)).json();
  return { ...rig, ...filed, warn, path: path!, pull };
}

test('a write or a delete that names other versions than the one held is a conflict, whatever its numbers', async () => {
  const { ana } = await setUp();
  const first = newLog();
  const [lost, rival] = ['Lost', 'Rival'].map((notes) => ({ ...first, revision: 2, notes }));
  await ana.put(first);
  await ana.put(rival, 'base=1');

  const overLost = `base=2&known=${fingerprintOf(lost)},${fingerprintOf(first)}`;
  expect(outcome(await ana.put({ ...lost, revision: 3 }, overLost))).toBe('409 revision_conflict');
  expect(outcome(await ana.call('DELETE', `/logs/${first.id}?${overLost}`))).toBe('409 revision_conflict');
  expect(outcome(await ana.put({ ...lost, revision: 3 }, `base=2&known=${fingerprintOf(rival)}`))).toBe('200');
  expect(outcome(await ana.put({ ...lost, revision: 4 }, 'known=no;such'))).toBe('422 invalid');
});

test('a lost version counts as received once one that grew from it is back, and changes nothing', async () => {
  const { ana } = await setUp();
  const second = newLog({ revision: 2 });
  const third = { ...second, revision: 3, notes: 'Third' };
  await ana.put(third, `repair=true&base=2&known=${fingerprintOf(second)}`);
  expect(outcome(await ana.put(second, 'base=1'))).toBe('200');
  expect((await ana.call('GET', `/logs/${second.id}?history=true`)).json()).toMatchObject({
    notes: 'Third',
    ancestors: [fingerprintOf(second)],
  });
});

test('a repair is taken without a file, which is listed as lost until it is uploaded', async () => {
  const { ana } = await setUp();
  const { log, photo, bytes } = logWithPhoto();
  const lostFiles = async () => (await ana.call('GET', `/logs/${log.id}?history=true`)).json().lostFiles;
  expect([outcome(await ana.put(log, 'repair=true')), await lostFiles()]).toEqual(['200', [photo.id]]);
  await ana.upload(photo.id, log.id, bytes);
  expect(await lostFiles()).toBeUndefined();
});

test('a pull says when its cursor is from another history', async () => {
  const { server, ana, pull } = await setUpWithPhoto();
  const saved = await takeBackup(server.context);
  const early = await pull();
  await ana.put(newLog());
  const late = await pull(early.cursor);
  await saved.restore();
  await ana.put(newLog());
  expect([early, late, await pull(early.cursor), await pull(late.cursor)].map((page) => page.restarted)).toEqual([
    false,
    false,
    false,
    true,
  ]);
});

test('a file that is cut short is not served or confirmed, and is logged once and reported to phones', async () => {
  const { server, ana, photo, remoteKey, warn, path, pull } = await setUpWithPhoto();
  const { cursor } = await pull();
  const check = async () => (await ana.call('POST', '/media/check', { attachments: [photo] })).json().held;
  expect(await check()).toEqual([photo.id]);

  truncateSync(path, 3);
  expect([outcome(await ana.call('GET', `/media/${remoteKey}`)), await check()]).toEqual(['404 not_found', []]);
  await sweep(server.context);
  expect((await pull(cursor)).logs).toMatchObject([{ lostFiles: [photo.id] }]);
  expect(warn.mock.calls).toEqual([[expect.any(String), expect.objectContaining({ attachmentIds: [photo.id] })]]);
});

test('a file that the operator puts back is no longer lost', async () => {
  const { server, path, pull } = await setUpWithPhoto();
  const bytes = readFileSync(path);
  rmSync(path);
  await sweep(server.context);
  writeFileSync(path, bytes);
  await sweep(server.context);
  expect((await pull()).logs[0]).not.toHaveProperty('lostFiles');
});

test('a file that no log names, or that is another account’s, is not confirmed', async () => {
  const { server, ana, photo } = await setUpWithPhoto();
  const unclaimed = { id: randomUUID(), sizeBytes: 1 };
  await ana.upload(unclaimed.id, randomUUID(), 'x');
  const stranger = await server.addAccount();
  expect((await ana.call('POST', '/media/check', { attachments: [unclaimed] })).json()).toEqual({ held: [] });
  expect((await stranger.call('POST', '/media/check', { attachments: [photo] })).json()).toEqual({ held: [] });
});

test.skipIf(onPostgres)('a backup fails, naming it, when a file is cut short', async () => {
  const { server, path } = await setUpWithPhoto();
  truncateSync(path, 3);
  await expect(backup(server.context, join(server.settings.dataDir, 'copy'))).rejects.toThrow(path);
});

test('beside an older database, files are kept for 30 days from when they became stray, and logged', async () => {
  const { server, clock, ana, warn } = await setUpWithPhoto();
  const older = await takeBackup(server.context);
  await fileLogWithPhoto(ana);
  clock.time += 90 * DAY;
  await older.restore({ keepMedia: true });

  const filesAfter = async (days: number) => {
    clock.time += days * DAY;
    await sweep(server.context);
    return mediaFiles(server.settings.dataDir, ana.user.id).length;
  };
  expect([await filesAfter(0), await filesAfter(29), await filesAfter(1)]).toEqual([2, 2, 1]);
  expect(warn.mock.calls.map(([message]) => message.split(' ')[0])).toEqual(['Found', 'Removed']);
});
