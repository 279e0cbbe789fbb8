import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { sweep } from '../../server/services/sweep';
import { DAY, fileLogWithPhoto, mediaFiles, outcome, setUp } from './support';

test('the sweep takes half-written files after a day and unclaimed or unknown files after 30, and spares the rest', async () => {
  const { server, clock, ana } = await setUp();
  const { dataDir } = server.settings;
  const superseded = await fileLogWithPhoto(ana);
  await ana.put({ ...superseded.log, revision: 2, issues: [] });
  const unclaimed = (await ana.upload(randomUUID(), randomUUID(), 'its log never came')).json();
  for (const name of ['crashed.part', 'never-recorded']) writeFileSync(join(dataDir, 'media', ana.user.id, name), 'x');

  const filesAfter = async (days) => {
    clock.time += days * DAY;
    await sweep(server.context);
    return mediaFiles(dataDir, ana.user.id).length;
  };
  expect([await filesAfter(0.5), await filesAfter(1), await filesAfter(28), await filesAfter(1)]).toEqual([4, 3, 3, 1]);
  expect(outcome(await ana.call('GET', `/media/${unclaimed.remoteKey}`))).toBe('404 not_found');
  expect((await ana.call('GET', `/media/${superseded.remoteKey}`)).body).toBe(superseded.bytes);
});

test('a server pointed at the wrong database sweeps away no media', async () => {
  const { server, clock } = await setUp();
  const folder = join(server.settings.dataDir, 'media', randomUUID());
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'evidence'), 'x');
  clock.time += 365 * DAY;
  await sweep(server.context);
  expect(existsSync(join(folder, 'evidence'))).toBe(true);
  expect(await server.context.db.selectFrom('sessions').selectAll().execute()).toEqual([]);
});
