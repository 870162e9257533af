import { hash } from 'node:crypto';
import type { AuthorizationOutcome } from '@all-one/protocol';
import type { Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { publishStatusChange } from './assistant-status';

export type Authorization = Selectable<Tables['assistantAuthorizations']>;
export type AuthorizationKey = Pick<Authorization, 'id' | 'userId'>;

export function hashState(state: string): string {
  return hash('sha256', state);
}

export function findAuthorizationByState(
  database: Database,
  state: string,
): Promise<Authorization | undefined> {
  return database
    .selectFrom('assistantAuthorizations')
    .selectAll()
    .where('stateHash', '=', hashState(state))
    .executeTakeFirst();
}

/** Invalidates the authorization's state. Only one caller gets the row, and records the outcome. */
export function consumeAuthorization(
  database: Database,
  { id, userId }: AuthorizationKey,
): Promise<Authorization | undefined> {
  return database
    .updateTable('assistantAuthorizations')
    .set({ stateHash: null })
    .where('userId', '=', userId)
    .where('id', '=', id)
    .where('stateHash', 'is not', null)
    .returningAll()
    .executeTakeFirst();
}

export async function recordOutcome(
  database: Database,
  { id, userId }: AuthorizationKey,
  outcome: AuthorizationOutcome,
): Promise<void> {
  await database
    .updateTable('assistantAuthorizations')
    .set({ outcome })
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
  await publishStatusChange(database, userId);
}

/** Does nothing to an authorization that has ended or is being completed. */
export async function endAuthorization(
  database: Database,
  key: AuthorizationKey,
  outcome: Exclude<AuthorizationOutcome, 'pending' | 'linked'>,
): Promise<void> {
  if (await consumeAuthorization(database, key)) await recordOutcome(database, key, outcome);
}
