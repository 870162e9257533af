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

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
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
