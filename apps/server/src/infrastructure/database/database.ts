import { Socket } from 'node:net';
import type { Logger } from '@all-one/node-service';
import { SECOND_MS } from '@all-one/protocol';
import {
  CamelCasePlugin,
  Kysely,
  type Transaction as KyselyTransaction,
  PostgresDialect,
  type RawBuilder,
  sql,
} from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

export const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
/** Longer than any query, and than the ten seconds after which the pool closes an idle connection. */
const STALL_TIMEOUT_MS = 20 * SECOND_MS;

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

interface PoolOptions {
  maxSize?: number;
  /** Both ends close a connection that is in use and silent for this long. Zero disables that. */
  stallTimeoutMs?: number;
}

/** node-postgres's `query_timeout` would return the connection to the pool in mid-transaction. */
function createSocket(stallTimeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(stallTimeoutMs, () =>
    socket.destroy(new Error(`PostgreSQL sent nothing for stallTimeoutMs=${stallTimeoutMs}`)),
  );
}

export function createPool(
  databaseUrl: string,
  logger: Logger,
  { maxSize = 10, stallTimeoutMs = STALL_TIMEOUT_MS }: PoolOptions = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    max: maxSize,
    stream: () => createSocket(stallTimeoutMs),
    // Releases the row locks of a transaction whose server process is unreachable.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it, despite its type.
    onConnect: (client) =>
      client.query(`SET idle_in_transaction_session_timeout = ${stallTimeoutMs}`),
  });
  // Without these listeners, a lost connection would end the process. The pool replaces it.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

/** The right operand of `=` for a list. Unlike `IN`, it allows an empty or a very long list. */
export function matchAnyId(ids: string[]): RawBuilder<string> {
  return sql`ANY (${ids}::uuid[])`;
}
