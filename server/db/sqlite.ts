import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteStatement } from 'kysely';
import { join } from 'node:path';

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

  const statements = new Map<string, SqliteStatement>();
  function prepare(text: string): SqliteStatement {
    if (statements.size > MOST_CACHED_STATEMENTS) statements.clear();
    // With the write lock taken at once, a transaction waits for another process instead of failing part-way.
    const statement = statements.get(text) ?? connection.prepare(text === 'begin' ? 'begin immediate' : text);
    statements.set(text, statement);
    return statement;
  }

  return new Kysely({ dialect: new SqliteDialect({ database: { prepare, close: () => connection.close() } }) });
}
