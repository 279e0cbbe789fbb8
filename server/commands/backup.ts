import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import { plural } from '../../src/utils/plural';
import type { ServerContext } from '../context';
import { connectSqlite, sqlitePath } from '../db/sqlite';
import type { Database } from '../db/tables';
import { codeOf, OperatorError } from '../errors';
import { flushToDisk, isWhole, mediaPath, removeMediaFiles, type StoredFile } from '../services/mediaFiles';

function listFiles(db: Database): Promise<StoredFile[]> {
  return db.selectFrom('media').select(['account_id', 'file_name', 'size_bytes']).execute();
}

/** Copies the database as it is at one moment, and gives the files that this copy names. */
async function snapshot(db: Database, path: string): Promise<StoredFile[]> {
  await rm(path, { force: true });
  await sql`vacuum into ${path}`.execute(db);
  const copy = connectSqlite(path);
  return listFiles(copy).finally(() => copy.destroy());
}

/** False if the file is gone. */
async function copyDurably(from: string, to: string): Promise<boolean> {
  if (existsSync(to)) return true;
  await mkdir(dirname(to), { recursive: true });
  try {
    await copyFile(from, to);
  } catch (error) {
    if (codeOf(error) === 'ENOENT') return false;
    throw error;
  }
  await Promise.all([to, dirname(to)].map(flushToDisk));
  return true;
}

function without(files: StoredFile[], others: StoredFile[]): StoredFile[] {
  const names = new Set(others.map((file) => file.file_name));
  return files.filter((file) => !names.has(file.file_name));
}

/** Copies database and media while the server runs. The database takes its name last, so a cut backup has none. */
export async function backup({ db, settings }: ServerContext, folder: string): Promise<string> {
  const target = resolve(folder);
  await mkdir(target, { recursive: true, mode: 0o700 });
  if ((await readdir(target)).length > 0) throw new OperatorError(`${target} is not empty. Name a new folder.`);

  const partPath = `${sqlitePath(target)}.part`;
  let files: StoredFile[] = [];
  let gone: StoredFile[];
  // A log deleted meanwhile takes its files away from under the copy: then a newer snapshot is needed.
  do {
    const earlier = files;
    files = await snapshot(db, partPath);
    await removeMediaFiles(target, without(earlier, files));
    gone = [];
    for (const file of files) {
      const isCopied = await copyDurably(mediaPath(settings.dataDir, file), mediaPath(target, file));
      if (!isCopied || !isWhole(target, file)) gone.push(file);
    }
  } while (without(gone, await listFiles(db)).length > 0);

  await flushToDisk(partPath);
  await rename(partPath, sqlitePath(target));
  await flushToDisk(target);

  const done = `Copied the database and ${plural(files.length - gone.length, 'media file')} to ${target}.`;
  if (gone.length === 0) return done;
  const paths = gone.map((file) => mediaPath(settings.dataDir, file));
  throw new OperatorError(
    [done, 'These files are missing or cut short in DATA_DIR, and so in the copy:', ...paths].join('\n'),
  );
}
