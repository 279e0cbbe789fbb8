import { rmSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createApp } from '../../server/app';
import { backup } from '../../server/commands/backup';
import { readSettings } from '../../server/settings';
import { runCommand } from '../support/serverProcess';
import { callsOf, onPostgres } from '../support/testServer';
import { fileLogWithPhoto, mediaFiles, newLog, pullAll, setUp, storageForTest } from './support';

vi.mock('node:fs/promises', async (original) => {
  const real = await original<typeof import('node:fs/promises')>();
  return { ...real, copyFile: vi.fn(real.copyFile) };
});

async function restore(folder: string, token: string) {
  const app = await createApp(readSettings({ DATA_DIR: folder }));
  onTestFinished(() => app.close());
  return callsOf(app, token);
}

describe.skipIf(onPostgres)('backup', () => {
  test('a backup taken while serving works as a DATA_DIR, and an old cursor misses nothing on it', async () => {
    const { server, ana } = await setUp();
    const folder = join((await storageForTest()).dataDir, "today's copy");
    const { log, remoteKey, bytes } = await fileLogWithPhoto(ana);
    expect(await runCommand(['backup', folder], server.storage.env)).toMatchObject({ status: 0 });
    await ana.put(newLog());
    const { cursor } = await pullAll(ana);

    const restored = await restore(folder, ana.token);
    expect((await restored.call('GET', `/media/${remoteKey}`)).body).toBe(bytes);
    const sinceRestore = [newLog(), newLog()];
    for (const later of sinceRestore) await restored.put(later);
    expect((await pullAll(restored, cursor)).logs).toMatchObject([log, ...sinceRestore]);
  });

  test('logs deleted during a backup leave it consistent', async () => {
    const { server, ana } = await setUp();
    const { dataDir } = await storageForTest();
    const [kept, ...doomed] = [await fileLogWithPhoto(ana), await fileLogWithPhoto(ana), await fileLogWithPhoto(ana)];
    vi.mocked(copyFile).mockImplementationOnce(async (from, to) => {
      await copyFile(from, to);
      for (const { log } of doomed) await ana.call('DELETE', `/logs/${log.id}`);
    });
    await backup(server.context, dataDir);

    const restored = await restore(dataDir, ana.token);
    expect((await pullAll(restored)).logs).toMatchObject([kept.log]);
    expect((await restored.call('GET', `/media/${kept.remoteKey}`)).body).toBe(kept.bytes);
    expect(mediaFiles(dataDir, ana.user.id)).toHaveLength(1);
  });

  test('a media file that was lost is reported, and the rest is still copied', async () => {
    const { server, ana } = await setUp();
    const { dataDir } = await storageForTest();
    for (const bytes of ['one', 'two']) await fileLogWithPhoto(ana, bytes);
    const [lost] = mediaFiles(server.settings.dataDir, ana.user.id);
    rmSync(lost);
    await expect(backup(server.context, dataDir)).rejects.toThrow(lost);
    expect((await pullAll(await restore(dataDir, ana.token))).logs).toHaveLength(2);
  });

  test('it writes over nothing, and does not back up a DATA_DIR that holds no database', async () => {
    const { server } = await setUp();
    await expect(backup(server.context, server.settings.dataDir)).rejects.toThrow('is not empty');
    const { env, dataDir } = await storageForTest();
    expect((await runCommand(['backup', join(dataDir, 'copy')], env)).stderr).toContain('no database in DATA_DIR');
  });
});

test.runIf(onPostgres)('on PostgreSQL, backup points to pg_dump', async () => {
  const { env, dataDir } = await storageForTest();
  expect(await runCommand(['backup', dataDir], env)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('pg_dump'),
  });
});
