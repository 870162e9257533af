import { StartupError } from '@all-one/node-service';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from './database';

const AUTHORIZATION_ERROR_CLASS = '28';
const UNKNOWN_DATABASE_CODE = '3D000';

function describeConnectionError(
  error: unknown,
  { host, port, user, database }: pg.Client,
): string {
  const code = error instanceof pg.DatabaseError ? error.code : undefined;
  // node-postgres itself rejects a missing password, with a message that starts with "SASL".
  const isPasswordMissing = error instanceof Error && error.message.startsWith('SASL');
  if (code?.startsWith(AUTHORIZATION_ERROR_CLASS) || isPasswordMissing) {
    return `PostgreSQL at ${host}:${port} refused the login of role "${user}". Correct the role and password in DATABASE_URL.`;
  }
  if (code === UNKNOWN_DATABASE_CODE) {
    return `PostgreSQL at ${host}:${port} has no database "${database}". Create it, or correct DATABASE_URL.`;
  }
  return `Cannot reach PostgreSQL at ${host}:${port} (${String(error)}). Start it, or set DATABASE_URL to a running server.`;
}

function createClient(databaseUrl: string): pg.Client {
  try {
    return new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    });
  } catch (error) {
    throw new StartupError(
      `Cannot use DATABASE_URL (${String(error)}). Check its form, and percent-encode special characters in the password.`,
    );
  }
}

/** Opens one connection, or throws a `StartupError` that says how to fix `DATABASE_URL`. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = createClient(databaseUrl);
  try {
    await client.connect();
    return client;
  } catch (error) {
    void client.end();
    throw new StartupError(describeConnectionError(error, client), { cause: error });
  }
}

export async function checkDatabaseConnection(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  await client.end();
}
