import Sqlite from 'better-sqlite3';
import { SqliteDialect, type SqliteStatement } from 'kysely';
import { join } from 'node:path';

import { PatientSqliteDriver } from './patientSqlite';
import { SharedCommitDatabase } from './sharedCommits';
import type { Database } from './tables';

const MOST_CACHED_STATEMENTS = 500;

export function sqlitePath(dataDir: string): string {
  return join(dataDir, 'database.sqlite');
}

export function connectSqlite(path: string): Database {
  const connection = new Sqlite(path);
  connection.pragma('synchronous = FULL');
  // macOS flushes the drive's own cache only when asked this way.
  connection.pragma('fullfsync = ON');
  connection.pragma('busy_timeout = 0');

  const statements = new Map<string, SqliteStatement>();
  function prepare(text: string): SqliteStatement {
    // On a full disk SQLite rolls back by itself, and a second rollback would fail and hide the cause.
    if (text === 'rollback' && !connection.inTransaction) return prepare('select 1');
    if (statements.size > MOST_CACHED_STATEMENTS) statements.clear();
    // With the write lock taken at once, a transaction waits for another process instead of failing part-way.
    const statement = statements.get(text) ?? connection.prepare(text === 'begin' ? 'begin immediate' : text);
    statements.set(text, statement);
    return statement;
  }

  const config = { database: { prepare, close: () => connection.close() } };
  const createDriver = (): PatientSqliteDriver => new PatientSqliteDriver(config, () => connection.inTransaction);
  return new SharedCommitDatabase({ dialect: Object.assign(new SqliteDialect(config), { createDriver }) });
}
