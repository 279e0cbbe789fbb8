import {
  SqliteDriver,
  type CompiledQuery,
  type DatabaseConnection,
  type QueryResult,
  type SqliteDialectConfig,
} from 'kysely';
import { setTimeout as pause } from 'node:timers/promises';

import { codeOf } from '../errors';

const PAUSE_MS = 10;
const PATIENCE_MS = 5_000;

export const isLocked = (error: unknown): boolean => codeOf(error)?.startsWith('SQLITE_BUSY') ?? false;

/** Waits for a file that another process has locked. SQLite's own wait would stop this whole process meanwhile. */
export class PatientSqliteDriver extends SqliteDriver {
  constructor(
    config: SqliteDialectConfig,
    private readonly isInTransaction: () => boolean,
  ) {
    super(config);
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection();
    return {
      streamQuery: connection.streamQuery.bind(connection),
      executeQuery: (query) => this.execute(connection, query),
    };
  }

  private async execute<Row>(connection: DatabaseConnection, query: CompiledQuery): Promise<QueryResult<Row>> {
    const deadline = performance.now() + PATIENCE_MS;
    for (;;) {
      try {
        return await connection.executeQuery<Row>(query);
      } catch (error) {
        if (!isLocked(error) || performance.now() > deadline) throw error;
      }
      // Others may use the one connection meanwhile, and reads get through.
      const lendsConnection = !this.isInTransaction();
      if (lendsConnection) await super.releaseConnection();
      await pause(PAUSE_MS);
      if (lendsConnection) await super.acquireConnection();
    }
  }
}
