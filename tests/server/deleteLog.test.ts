import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { fileLogWithPhoto, mediaFiles, newLog, outcome, pullAll, setUp } from './support';

test('delete takes every revision and file of the log, and nothing of another', async () => {
  const { server, ana } = await setUp();
  const other = await fileLogWithPhoto(ana);
  const { log, remoteKey } = await fileLogWithPhoto(ana);
  await ana.put({ ...log, revision: 2, issues: [] });
  expect(outcome(await ana.call('GET', `/media/${remoteKey}`))).toBe('200');

  for (let tries = 0; tries < 2; tries++) {
    await ana.upload(randomUUID(), log.id, 'named by no revision');
    expect((await ana.call('DELETE', `/logs/${log.id}`)).json()).toEqual({ id: log.id, deleted: true });
    expect(mediaFiles(server.settings.dataDir, ana.user.id)).toHaveLength(1);
  }
  expect(outcome(await ana.call('GET', `/media/${remoteKey}`))).toBe('404 not_found');
  expect(outcome(await ana.call('GET', `/logs/${log.id}`))).toBe('409 deleted');
  expect(await server.context.db.selectFrom('revisions').select('log_id').execute()).toEqual([
    { log_id: other.log.id },
  ]);
  expect(await pullAll(ana)).toMatchObject({ logs: [other.log], deleted: [log.id] });
  expect(outcome(await ana.put(newLog({ site: log.site })))).toBe('200');
});

test.each([0, 1])('a file that two logs name goes with the last of them (%i first)', async (first) => {
  const { server, ana } = await setUp();
  const { log, remoteKey, bytes } = await fileLogWithPhoto(ana);
  const logs = [log, newLog({ issues: log.issues })];
  await ana.put(logs[1]);
  await ana.call('DELETE', `/logs/${logs[first].id}`);
  expect((await ana.call('GET', `/media/${remoteKey}`)).body).toBe(bytes);
  await ana.call('DELETE', `/logs/${logs[1 - first].id}`);
  expect(mediaFiles(server.settings.dataDir, ana.user.id)).toEqual([]);
});

test('a write that arrives after its delete does not bring the log to life', async () => {
  const { ana } = await setUp();
  const log = newLog();
  expect(outcome(await ana.call('GET', `/logs/${log.id}`))).toBe('404 not_found');
  await ana.call('DELETE', `/logs/${log.id}`);
  expect((await ana.put(log, 'base=0')).json().error).toMatchObject({ code: 'deleted', revision: 0 });
});

test('a deleted log comes back only for a phone that names the revision deleted', async () => {
  const { ana } = await setUp();
  const log = newLog({ revision: 2 });
  const restored = { ...log, revision: 3 };
  await ana.put(log);
  await ana.call('DELETE', `/logs/${log.id}`);
  const refused = [
    [log, ''],
    [log, 'restore=true&base=2'],
    [restored, 'base=2'],
    [restored, 'restore=true'],
    [restored, 'restore=true&base=1'],
  ];
  for (const [sent, query] of refused) {
    expect((await ana.put(sent, query)).json().error).toMatchObject({ code: 'deleted', revision: 2 });
  }

  const receipt = (await ana.put(restored, 'restore=true&base=2')).json();
  expect((await ana.put(restored, 'restore=true&base=2')).json()).toEqual(receipt);
  expect(await pullAll(ana)).toMatchObject({ logs: [restored], deleted: [] });

  await ana.call('DELETE', `/logs/${log.id}`);
  expect(outcome(await ana.put(restored, 'restore=true&base=2'))).toBe('409 deleted');
});

test('a late repeat of a delete spares the log that another phone has restored', async () => {
  const { ana } = await setUp();
  const log = newLog();
  const remove = (request) => ana.call('DELETE', `/logs/${log.id}?request=${request}`);
  const request = randomUUID();
  await ana.put(log);
  const first = await remove(request);
  await ana.put({ ...log, revision: 2 }, 'restore=true&base=1');

  expect((await remove(request)).json()).toEqual(first.json());
  expect(outcome(await ana.call('GET', `/logs/${log.id}`))).toBe('200');
  await remove(randomUUID());
  expect(outcome(await ana.call('GET', `/logs/${log.id}`))).toBe('409 deleted');
});
