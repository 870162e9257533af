import { type Migration, Migrator, sql } from 'kysely';
import type { Database } from './database';
import { INFRASTRUCTURE_MIGRATION } from './migrations/0001-infrastructure';
import { ACCOUNTS_MIGRATION } from './migrations/0002-accounts';
import { CONVERSATIONS_MIGRATION } from './migrations/0003-conversations';
import { CALLS_MIGRATION } from './migrations/0004-calls';
import { PUSH_MIGRATION } from './migrations/0005-push';
import { PUSH_TO_TALK_MIGRATION } from './migrations/0006-push-to-talk';
import { NEARBY_MIGRATION } from './migrations/0007-nearby';
import { CIRCLES_MIGRATION } from './migrations/0008-circles';
import { SIP_ENDPOINTS_MIGRATION } from './migrations/0009-sip-endpoints';
import { ASSISTANT_MIGRATION } from './migrations/0010-assistant';
import { INDEXES_MIGRATION } from './migrations/0011-indexes';

function createMigration(statements: string): Migration {
  return { up: async (database) => void (await sql.raw(statements).execute(database)) };
}

/** Append to this list; never edit a released migration. */
const MIGRATIONS = {
  '0001-infrastructure': createMigration(INFRASTRUCTURE_MIGRATION),
  '0002-accounts': createMigration(ACCOUNTS_MIGRATION),
  '0003-conversations': createMigration(CONVERSATIONS_MIGRATION),
  '0004-calls': createMigration(CALLS_MIGRATION),
  '0005-push': createMigration(PUSH_MIGRATION),
  '0006-push-to-talk': createMigration(PUSH_TO_TALK_MIGRATION),
  '0007-nearby': createMigration(NEARBY_MIGRATION),
  '0008-circles': createMigration(CIRCLES_MIGRATION),
  '0009-sip-endpoints': createMigration(SIP_ENDPOINTS_MIGRATION),
  '0010-assistant': createMigration(ASSISTANT_MIGRATION),
  '0011-indexes': createMigration(INDEXES_MIGRATION),
};

/** Applies pending migrations in one transaction, under a lock that other servers wait for. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
