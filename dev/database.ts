import { randomBytes } from 'node:crypto';
import { loadEnvironmentFile, StartupError } from '@all-one/node-service';
import { connectClient } from '@all-one/server/infrastructure/database/connect-client';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/all_one_messenger';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export function getDevelopmentDatabaseUrl(): string {
  loadEnvironmentFile();
  const databaseUrl = process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
  if (!URL.parse(databaseUrl)?.pathname.slice(1)) {
    throw new StartupError(`DATABASE_URL must have the form ${DEFAULT_DATABASE_URL}`);
  }
  return databaseUrl;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenance(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME));
  try {
    await callback(client);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== INSUFFICIENT_PRIVILEGE_CODE) {
      throw error;
    }
    throw new StartupError(
      `PostgreSQL role "${client.user}" may not create databases. Run ALTER ROLE "${client.user}" CREATEDB, or use another role in DATABASE_URL.`,
    );
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runMaintenance(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount) return;
    // A cluster that was created under the C locale would default to SQL_ASCII.
    await client.query(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  });
}

/** Creates an empty database on the development database's server, for tests and benchmarks. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `all_one_temporary_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () =>
      runMaintenance(url, (client) => client.query(`DROP DATABASE ${databaseName} WITH (FORCE)`)),
  };
}
