import { ApiError, type Geofence, MAX_GEOFENCES_PER_CIRCLE } from '@all-one/protocol';
import type { Database } from '../../infrastructure/database/database';
import { changeCircleAsMember, type MemberKey } from './circle-access';

/** Creates or replaces the geofence. The client chooses its id, so a retry adds no second one. */
export function saveGeofence(
  database: Database,
  key: MemberKey,
  geofence: Geofence,
): Promise<void> {
  const { circleId } = key;
  return changeCircleAsMember(database, key, async (transaction) => {
    const otherGeofences = await transaction
      .selectFrom('geofences')
      .select('id')
      .where('circleId', '=', circleId)
      .where('id', '<>', geofence.id)
      .execute();
    if (otherGeofences.length >= MAX_GEOFENCES_PER_CIRCLE) {
      throw new ApiError(
        'too_many_geofences',
        `circleId=${circleId} has reached the limit of ${MAX_GEOFENCES_PER_CIRCLE} geofences`,
      );
    }

    await transaction
      .insertInto('geofences')
      .values({ ...geofence, circleId })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(geofence).where('geofences.circleId', '=', circleId),
      )
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ApiError('not_found', `geofenceId=${geofence.id} is not in circleId=${circleId}`),
      );
    // A boundary that moves past a member is not an arrival or a departure.
    await transaction.deleteFrom('geofenceSides').where('geofenceId', '=', geofence.id).execute();
  });
}

export function deleteGeofence(
  database: Database,
  key: MemberKey,
  geofenceId: string,
): Promise<void> {
  return changeCircleAsMember(database, key, async (transaction) => {
    await transaction
      .deleteFrom('geofences')
      .where('id', '=', geofenceId)
      .where('circleId', '=', key.circleId)
      .execute();
  });
}
