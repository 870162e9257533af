import { randomBytes } from 'node:crypto';
import { loadEnvironmentFile, StartupError } from '@all-one/node-service';
import { connectClient } from '@all-one/server/infrastructure/database/connect-client';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/all_one_messenger';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

export interface TemporaryDatabase {
  name: string;
  url: string;
  /** Also drops its copies. */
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

function allocateTemporaryDatabase(namePrefix: string): TemporaryDatabase {
  const name = `${namePrefix}_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);

  async function dropWithCopies(client: pg.Client): Promise<void> {
    const { rows } = await client.query<{ datname: string }>(
      'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
      [name],
    );
    for (const { datname } of rows) {
      await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(datname)} WITH (FORCE)`);
    }
  }
  return { name, url, drop: () => runMaintenance(url, dropWithCopies) };
}

/** Creates an empty database on the development database's server, for tests and benchmarks. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const database = allocateTemporaryDatabase('all_one_temporary');
  await createDatabaseIfMissing(database.url);
  return database;
}

/** The template must have no open connection. Commits to the copy do not wait for the disk. */
export async function copyTemporaryDatabase(templateName: string): Promise<TemporaryDatabase> {
  const copy = allocateTemporaryDatabase(templateName);
  await runMaintenance(copy.url, async (client) => {
    await client.query(`CREATE DATABASE ${copy.name} TEMPLATE ${templateName}`);
    await client.query(`ALTER DATABASE ${copy.name} SET synchronous_commit = off`);
  });
  return copy;
}
