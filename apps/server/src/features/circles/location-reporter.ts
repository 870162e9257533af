import { ApiError } from '@all-one/protocol';
import type { Caller } from '../../infrastructure/caller';
import type { Database, Transaction } from '../../infrastructure/database/database';
import { publishFrame } from '../../infrastructure/events/publish-event';

// One device reports per user, so that a stationary second device cannot overwrite the position.

export async function findReporterDeviceId(
  database: Database,
  userId: string,
): Promise<string | null> {
  const reporter = await database
    .selectFrom('locationReporters')
    .select('deviceId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return reporter?.deviceId ?? null;
}

/** Makes the caller's device the reporter, unless the user already has one. */
export async function claimReporter(
  database: Database,
  { userId, deviceId }: Caller,
): Promise<void> {
  await database
    .insertInto('locationReporters')
    .values({ userId, deviceId, isLocationOff: false })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Makes the caller's device the reporter, and tells the previous one to stop. */
export async function replaceReporter(
  database: Database,
  { userId, deviceId }: Caller,
): Promise<void> {
  await database
    .insertInto('locationReporters')
    .values({ userId, deviceId, isLocationOff: false })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ deviceId, isLocationOff: false })
        .where('locationReporters.deviceId', '<>', deviceId),
    )
    .execute();
  await publishFrame(database, [userId], { type: 'circles.changed' });
}

/** Throws `forbidden` if another device reports. The row lock serializes one user's reports. */
export async function updateReporter(
  transaction: Transaction,
  caller: Caller,
  isLocationOff: boolean,
): Promise<void> {
  await claimReporter(transaction, caller);
  await transaction
    .updateTable('locationReporters')
    .set({ isLocationOff })
    .where('deviceId', '=', caller.deviceId)
    .returning('userId')
    .executeTakeFirstOrThrow(
      () => new ApiError('forbidden', `deviceId=${caller.deviceId} is not the reporting device`),
    );
}
