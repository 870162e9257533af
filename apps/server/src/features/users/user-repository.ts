import {
  ApiError,
  type CurrentUser,
  notificationSettingsSchema,
  type Profile,
} from '@all-one/protocol';
import type { NotNull } from 'kysely';
import {
  type Database,
  matchAnyId,
  type Transaction,
} from '../../infrastructure/database/database';
import { reservePhoneNumber } from './reserve-phone-number';

export const PROFILE_COLUMNS = [
  'users.id',
  'users.displayName',
  'users.bio',
  'users.avatarId',
  'users.isDeleted',
] as const;

function createNotFoundError(userId: string): ApiError {
  return new ApiError('not_found', `userId=${userId} was not found`);
}

export async function findOrCreateUser(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<{ id: string; isSuspended: boolean }> {
  // The row lock orders this sign-in with a concurrent suspension or account deletion.
  const user = await transaction
    .selectFrom('users')
    .select(['id', 'isSuspended'])
    .where('email', '=', email)
    .forShare()
    .executeTakeFirst();
  if (user) return user;

  // If a concurrent sign-in has created the user, nothing is inserted.
  await transaction
    .insertInto('users')
    .values({ email, phoneNumber: await reservePhoneNumber(transaction), createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return findOrCreateUser(transaction, email, now);
}

export function getCurrentUser(database: Database, userId: string): Promise<CurrentUser> {
  return database
    .selectFrom('users')
    .select([...PROFILE_COLUMNS, 'email', 'phoneNumber', 'defaultTtlSeconds'])
    .select(['discoverable', 'nearbyRadiusKm'])
    .select(notificationSettingsSchema.keyof().options)
    .where('id', '=', userId)
    .where('isDeleted', '=', false)
    .$narrowType<{ email: NotNull }>()
    .executeTakeFirstOrThrow(() => createNotFoundError(userId));
}

/** The access check for profiles: ids cannot be listed or guessed, so knowing one is enough. */
export function getProfile(database: Database, userId: string): Promise<Profile> {
  return database
    .selectFrom('users')
    .select(PROFILE_COLUMNS)
    .where('id', '=', userId)
    .where('isDeleted', '=', false)
    .executeTakeFirstOrThrow(() => createNotFoundError(userId));
}

export function findProfileByPhoneNumber(
  database: Database,
  phoneNumber: string,
): Promise<Profile | undefined> {
  return database
    .selectFrom('users')
    .select(PROFILE_COLUMNS)
    .where('phoneNumber', '=', phoneNumber)
    .where('isDeleted', '=', false)
    .where('isSuspended', '=', false)
    .executeTakeFirst();
}

/** Throws `not_found` unless all users exist, and keeps them from being deleted until the commit. */
export async function lockExistingUsers(
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  const rows = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', matchAnyId(userIds))
    .where('isDeleted', '=', false)
    .forShare()
    .execute();
  const missingId = userIds.find((userId) => !rows.some((row) => row.id === userId));
  if (missingId) throw createNotFoundError(missingId);
}

/** Locks the user's row, and returns the values that need cleanup if the update replaces them. */
export function lockUserForUpdate(
  transaction: Transaction,
  userId: string,
): Promise<{ avatarId: string | null; email: string | null }> {
  return transaction
    .selectFrom('users')
    .select(['avatarId', 'email'])
    .where('id', '=', userId)
    .where('isDeleted', '=', false)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError(userId));
}

export async function isAvatar(database: Database, attachmentId: string): Promise<boolean> {
  const row = await database
    .selectFrom('users')
    .select('id')
    .where('avatarId', '=', attachmentId)
    .executeTakeFirst();
  return row !== undefined;
}
