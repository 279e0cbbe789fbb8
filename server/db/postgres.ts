import {
  CompiledQuery,
  Kysely,
  PostgresDialect,
  PostgresDriver,
  type DatabaseConnection,
  type TransactionSettings,
} from 'kysely';
import { Socket } from 'node:net';
import { Pool, TypeOverrides, types } from 'pg';

import type { Database } from './tables';

const CONNECT_TIMEOUT_MS = 10_000;
/** The pool closes an unused connection sooner, so one that is silent this long has a query that will not return. */
const SILENCE_MS = 30_000;
/** Frees an account's lock if the server that holds it vanishes without closing its connection. */
const LIMIT_IDLING = CompiledQuery.raw("set local idle_in_transaction_session_timeout = '60s'");

/** Sets the limit in each transaction, as poolers refuse it at connection and share their connections. */
class IdleLimitingDriver extends PostgresDriver {
  override async beginTransaction(connection: DatabaseConnection, settings: TransactionSettings): Promise<void> {
    await super.beginTransaction(connection, settings);
    await connection.executeQuery(LIMIT_IDLING);
  }
}

export function connectPostgres(connectionString: string, silenceMs = SILENCE_MS): Database {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: parsers,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    stream() {
      const socket = new Socket();
      return socket.setTimeout(silenceMs, () => socket.destroy(new Error('The database has stopped answering')));
    },
  });

  // A lost connection fails its query, and the pool replaces it. Unheard, the event would also end the process.
  const leaveToQuery = (): void => undefined;
  pool.on('error', leaveToQuery).on('connect', (client) => client.on('error', leaveToQuery));

  const createDriver = (): PostgresDriver => new IdleLimitingDriver({ pool });
  return new Kysely({ dialect: Object.assign(new PostgresDialect({ pool }), { createDriver }) });
}
