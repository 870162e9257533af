import type { DeviceToken } from '@all-one/protocol';
import type { Caller } from '../../infrastructure/caller';
import type { Database } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';

type DeviceTokenRow = Tables['deviceTokens'];

/** Replaces the device's token. A token that another account registered moves to the caller. */
export function saveDeviceToken(
  database: Database,
  { userId, deviceId }: Caller,
  token: DeviceToken,
  now: Date,
): Promise<void> {
  const row = { ...token, userId, deviceId, updatedAt: now };
  return database.transaction().execute(async (transaction) => {
    // The row lock serializes concurrent registrations of one device.
    await transaction
      .selectFrom('devices')
      .select('id')
      .where('id', '=', deviceId)
      .forNoKeyUpdate()
      .execute();
    await transaction.deleteFrom('deviceTokens').where('deviceId', '=', deviceId).execute();
    await transaction
      .insertInto('deviceTokens')
      .values(row)
      .onConflict((conflict) => conflict.column('pushToken').doUpdateSet(row))
      .execute();
  });
}

export function findDeviceToken(
  database: Database,
  deviceId: string,
): Promise<DeviceTokenRow | undefined> {
  return database
    .selectFrom('deviceTokens')
    .selectAll()
    .where('deviceId', '=', deviceId)
    .executeTakeFirst();
}

/** Keeps a token that was registered again after `row` was read. */
export async function deleteDeviceToken(database: Database, row: DeviceTokenRow): Promise<void> {
  await database
    .deleteFrom('deviceTokens')
    .where('pushToken', '=', row.pushToken)
    .where('updatedAt', '=', row.updatedAt)
    .execute();
}
