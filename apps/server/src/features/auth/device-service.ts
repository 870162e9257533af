import { ApiError, type Device, type Tokens } from '@all-one/protocol';
import type { Caller } from '../../infrastructure/caller';
import type { Database, Transaction } from '../../infrastructure/database/database';
import { publishEvents } from '../../infrastructure/events/publish-event';
import type { ServerContext } from '../../infrastructure/server-context';
import { issueTokens, type RefreshClaims, verifyRefreshToken } from './tokens';

export function createDevice(
  database: Database,
  userId: string,
  name: string,
  now: Date,
): Promise<RefreshClaims> {
  return database
    .insertInto('devices')
    .values({ userId, name, createdAt: now, lastActiveAt: now })
    .returning(['userId', 'id as deviceId', 'tokenGeneration as generation'])
    .executeTakeFirstOrThrow();
}

export async function listDevices(database: Database, caller: Caller): Promise<Device[]> {
  const rows = await database
    .selectFrom('devices')
    .select(['id', 'name', 'createdAt', 'lastActiveAt'])
    .where('userId', '=', caller.userId)
    .orderBy('lastActiveAt', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    lastActiveAt: row.lastActiveAt.toISOString(),
    isCurrent: row.id === caller.deviceId,
  }));
}

/** Deletes the device and closes its sockets. Returns false if the user has no such device. */
export function revokeDevice(
  database: Database,
  userId: string,
  deviceId: string,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const { numDeletedRows } = await transaction
      .deleteFrom('devices')
      .where('id', '=', deviceId)
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    await publishEvents(transaction, [{ type: 'devicesRevoked', userId, deviceId }]);
    return numDeletedRows > 0;
  });
}

export async function revokeAllDevices(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('devices').where('userId', '=', userId).execute();
  await publishEvents(transaction, [{ type: 'devicesRevoked', userId, deviceId: null }]);
}

/**
 * Exchanges a refresh token for the next one. A token stays valid until its successor is used, so
 * a lost response can be retried. An older token must be a copy, and revokes the device.
 */
export async function rotateTokens(context: ServerContext, refreshToken: string): Promise<Tokens> {
  const { userId, deviceId, generation } = await verifyRefreshToken(context, refreshToken);
  const nextGeneration = generation + 1;
  const { numUpdatedRows } = await context.database
    .updateTable('devices')
    .set({ tokenGeneration: nextGeneration, lastActiveAt: context.clock.now() })
    .where('id', '=', deviceId)
    .where('tokenGeneration', '<=', nextGeneration)
    .executeTakeFirstOrThrow();

  if (numUpdatedRows === 0n) {
    await revokeDevice(context.database, userId, deviceId);
    throw new ApiError('unauthorized', `deviceId=${deviceId} is revoked`);
  }
  return issueTokens(context, { userId, deviceId, generation: nextGeneration });
}
