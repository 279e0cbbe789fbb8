import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import type { Database } from './tables';

const CONNECT_TIMEOUT_MS = 10_000;
/** Frees an account's lock if the server that holds it vanishes without closing its connection. */
const ABANDONED_TRANSACTION_MS = 60_000;

export function connectPostgres(connectionString: string): Database {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: parsers,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
  });

  // A lost connection fails its query, and the pool replaces it. Unheard, the event would also end the process.
  const leaveToQuery = (): void => undefined;
  pool.on('error', leaveToQuery).on('connect', (client) => client.on('error', leaveToQuery));

  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
