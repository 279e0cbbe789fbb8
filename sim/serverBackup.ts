import { sql, type Kysely } from 'kysely';
import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import type { ServerContext } from '../server/context';

// What an operator does to a server, done to one that is running, and on either database.

type Rows = Record<string, unknown>[];
type AnyDatabase = Kysely<Record<string, Rows[number]>>;

export type ServerBackup = { restore(options?: { keepMedia?: boolean }): Promise<void> };

const ROWS_PER_INSERT = 200;

/** `accounts` comes first, as the other tables refer to it. */
async function tableNames({ db, settings }: ServerContext): Promise<string[]> {
  const query = settings.databaseUrl
    ? 'select tablename as name from pg_tables where schemaname = current_schema()'
    : "select name from sqlite_master where type = 'table'";
  const { rows } = await sql.raw<{ name: string }>(query).execute(db);
  return ['accounts', ...rows.map(({ name }) => name).filter((name) => name !== 'accounts')];
}

export async function takeBackup(context: ServerContext): Promise<ServerBackup> {
  const db = context.db as unknown as AnyDatabase;
  const media = join(context.settings.dataDir, 'media');
  const savedMedia = mkdtempSync(join(context.settings.dataDir, 'backup-'));
  if (existsSync(media)) cpSync(media, savedMedia, { recursive: true });
  const tables = new Map<string, Rows>();
  for (const name of await tableNames(context)) tables.set(name, await db.selectFrom(name).selectAll().execute());

  return {
    async restore({ keepMedia = false } = {}) {
      for (const name of tables.keys()) await db.deleteFrom(name).execute();
      for (const [name, rows] of tables) {
        for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
          await db
            .insertInto(name)
            .values(rows.slice(start, start + ROWS_PER_INSERT))
            .execute();
        }
      }
      if (keepMedia) return;
      rmSync(media, { recursive: true, force: true });
      cpSync(savedMedia, media, { recursive: true });
    },
  };
}
