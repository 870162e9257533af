import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The time at which the fixtures' data is current. */
export const FIXTURE_TIME = new Date('2026-01-10T12:00:00Z');
export const USER_ID = 'aaaaaaaa-0000-4000-8000-000000000001';
export const USER_EMAIL = 'alex@example.com';
export const DIRECT_CONVERSATION_ID = 'cccccccc-0000-4000-8000-000000000002';

/**
 * Returns the SQL that fills what a schema version added, in the shapes that this version stored.
 * It runs after the fixtures of all earlier versions. Never edit the fixture of a released version.
 */
export function readFixture(store: 'database' | 'cache', version: string | number) {
  return readFile(join(import.meta.dirname, `${store}-fixtures`, `${version}.sql`), 'utf8');
}
