import { addMilliseconds } from '@all-one/node-service';
import {
  MAX_SIGN_IN_ATTEMPTS,
  SIGN_IN_CODE_RESEND_DELAY_MS,
  SIGN_IN_CODE_TTL_MS,
} from '@all-one/protocol';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/database';

export type CodeCheckResult = 'accepted' | 'invalid_code' | 'code_expired';

interface ActiveCodes {
  codeHashes: string[];
  /** All unexpired codes of an address share one count. */
  attemptCount: number;
}

/** The lock serializes concurrent guesses, so attemptCount cannot exceed the limit. */
async function lockActiveCodes(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<ActiveCodes> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(transaction);
  const rows = await transaction
    .selectFrom('signInCodes')
    .select(['codeHash', 'attemptCount'])
    .where('email', '=', email)
    .where('expiresAt', '>', now)
    .execute();
  return { codeHashes: rows.map((row) => row.codeHash), attemptCount: rows[0]?.attemptCount ?? 0 };
}

/** Whether `email` has an unused code that is younger than SIGN_IN_CODE_RESEND_DELAY_MS. */
export async function hasRecentSignInCode(
  database: Database,
  email: string,
  now: Date,
): Promise<boolean> {
  const minExpiresAt = addMilliseconds(now, SIGN_IN_CODE_TTL_MS - SIGN_IN_CODE_RESEND_DELAY_MS);
  const row = await database
    .selectFrom('signInCodes')
    .select('email')
    .where('email', '=', email)
    .where('expiresAt', '>', minExpiresAt)
    .executeTakeFirst();
  return row !== undefined;
}

export function storeSignInCode(
  database: Database,
  email: string,
  codeHash: string,
  now: Date,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { attemptCount } = await lockActiveCodes(transaction, email, now);
    const expiresAt = addMilliseconds(now, SIGN_IN_CODE_TTL_MS);
    await transaction
      .insertInto('signInCodes')
      .values({ email, codeHash, attemptCount, expiresAt })
      .execute();
  });
}

/** Counts one attempt. Success, or the last allowed attempt, deletes all codes of `email`. */
export function consumeSignInCode(
  database: Database,
  email: string,
  codeHash: string,
  now: Date,
): Promise<CodeCheckResult> {
  return database.transaction().execute(async (transaction) => {
    const codes = await lockActiveCodes(transaction, email, now);
    const attemptCount = codes.attemptCount + 1;
    const isCorrect = codes.codeHashes.includes(codeHash);

    if (isCorrect || codes.codeHashes.length === 0 || attemptCount >= MAX_SIGN_IN_ATTEMPTS) {
      await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
      return isCorrect ? 'accepted' : 'code_expired';
    }
    await transaction
      .updateTable('signInCodes')
      .set({ attemptCount })
      .where('email', '=', email)
      .execute();
    return 'invalid_code';
  });
}

export async function deleteExpiredSignInCodes(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
}
