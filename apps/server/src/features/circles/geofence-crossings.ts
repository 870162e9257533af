import { addMilliseconds } from '@all-one/node-service';
import { CIRCLE_PING_INTERVAL_MS, type GeofenceSide, getGeofenceSide } from '@all-one/protocol';
import type { NotNull } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { announceEvent } from './circle-push';

type Ping = Tables['circlePings'];

type WatchedGeofence = Tables['geofences'] & { sharingSince: Date; side: GeofenceSide | null };

/** Lists the geofences of the circles that `ping` is shared with, and the user's side of each. */
function listWatchedGeofences(transaction: Transaction, ping: Ping): Promise<WatchedGeofence[]> {
  return transaction
    .selectFrom('circleMembers')
    .innerJoin('geofences', 'geofences.circleId', 'circleMembers.circleId')
    .leftJoin('geofenceSides', (join) =>
      join.onRef('geofenceId', '=', 'geofences.id').on('geofenceSides.userId', '=', ping.userId),
    )
    .selectAll('geofences')
    .select(['sharingSince', 'side'])
    .where('circleMembers.userId', '=', ping.userId)
    .where('sharingSince', '<=', ping.recordedAt)
    .$narrowType<{ sharingSince: NotNull }>()
    .execute();
}

/** A new or edited geofence has no stored side, so the previous ping decides, if it was shared. */
function getPreviousSide(geofence: WatchedGeofence, previousPing?: Ping): GeofenceSide | null {
  if (geofence.side) return geofence.side;
  const isShared = previousPing && previousPing.recordedAt >= geofence.sharingSince;
  return isShared ? getGeofenceSide(previousPing, geofence) : null;
}

/** Announces the arrivals and departures that `ping`, the user's newest, proves. */
export async function announceGeofenceCrossings(
  transaction: Transaction,
  ping: Ping,
  previousPing: Ping | undefined,
  now: Date,
): Promise<void> {
  // The user may have moved since an older ping, and their device is due to send a new one.
  if (ping.recordedAt < addMilliseconds(now, -CIRCLE_PING_INTERVAL_MS)) return;

  const geofences = await listWatchedGeofences(transaction, ping);
  // Departures come first, so that an arrival is the notification that stays on screen.
  for (const side of ['outside', 'inside'] as const) {
    const changedGeofences = geofences.filter(
      (geofence) => geofence.side !== side && getGeofenceSide(ping, geofence) === side,
    );
    for (const geofence of changedGeofences) {
      const key = { circleId: geofence.circleId, userId: ping.userId, geofenceId: geofence.id };
      await transaction
        .insertInto('geofenceSides')
        .values({ ...key, side })
        .onConflict((conflict) => conflict.columns(['userId', 'geofenceId']).doUpdateSet({ side }))
        .execute();

      const previousSide = getPreviousSide(geofence, previousPing);
      if (previousSide === null || previousSide === side) continue;
      const type = side === 'inside' ? 'arrived' : 'departed';
      await announceEvent(transaction, { ...key, type }, now);
    }
  }
}
