import { sql } from 'kysely';

import { OperatorError, reasonOf } from '../errors';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { connectPostgres } from './postgres';
import { connectSqlite, sqlitePath } from './sqlite';
import type { Database } from './tables';

const POSTGRES_MIGRATION_LOCK = "select pg_advisory_xact_lock(hashtext('mining-daily-log migrations'))";

export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  let db: Database | undefined;
  try {
    if (databaseUrl) {
      db = connectPostgres(databaseUrl);
      await migrate(db, POSTGRES_MIGRATION_LOCK);
    } else {
      db = connectSqlite(sqlitePath(dataDir));
      await migrate(db);
      // Only now, as this writes to the file, and a newer version's must stay untouched.
      await sql`pragma journal_mode = WAL`.execute(db);
    }
    return db;
  } catch (error) {
    await db?.destroy();
    const setting = databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    throw new OperatorError(`The database at ${setting} cannot be opened: ${reasonOf(error)}`);
  }
}
