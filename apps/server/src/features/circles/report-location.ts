import { addMilliseconds } from '@all-one/node-service';
import { type CirclePing, type LocationReport, MINUTE_MS } from '@all-one/protocol';
import type { Caller } from '../../infrastructure/caller';
import type { Transaction } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { publishEvents } from '../../infrastructure/events/publish-event';
import type { ServerContext } from '../../infrastructure/server-context';
import { announceGeofenceCrossings } from './geofence-crossings';
import { updateReporter } from './location-reporter';
import { buildLocationVisibility, getExpiryCutoff, selectMemberPairs } from './location-visibility';

/** A ping from further in the future has an unknown time, which could be during a pause. */
const MAX_CLOCK_SKEW_MS = MINUTE_MS;

/** Keeps the user's circles from changing until the commit. Other members' reports do not wait. */
async function lockUserCircles(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .selectFrom('circles')
    .innerJoin('circleMembers', 'circleId', 'circles.id')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('id')
    .forShare('circles')
    .execute();
}

/** Returns the pings that some circle may see, newest first. The server stores no others. */
async function filterSharedPings(
  transaction: Transaction,
  userId: string,
  pings: CirclePing[],
  now: Date,
): Promise<Tables['circlePings'][]> {
  const { sharingSince } = await transaction
    .selectFrom('circleMembers')
    .select(({ fn }) => fn.min('sharingSince').as('sharingSince'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (!sharingSince) return [];

  return pings
    .map((ping) => ({ ...ping, userId, recordedAt: new Date(ping.recordedAt) }))
    .filter(({ recordedAt }) => recordedAt >= sharingSince && recordedAt > getExpiryCutoff(now))
    .filter(({ recordedAt }) => recordedAt <= addMilliseconds(now, MAX_CLOCK_SKEW_MS))
    .sort((first, second) => second.recordedAt.getTime() - first.recordedAt.getTime())
    .map((ping) => (ping.recordedAt > now ? { ...ping, recordedAt: now } : ping));
}

async function storePings(
  transaction: Transaction,
  pings: Tables['circlePings'][],
  now: Date,
): Promise<void> {
  const [newestPing] = pings;
  if (!newestPing) return;
  const previousPing = await transaction
    .selectFrom('circlePings')
    .selectAll()
    .where('userId', '=', newestPing.userId)
    .orderBy('recordedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  await transaction
    .insertInto('circlePings')
    .values(pings)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (previousPing && previousPing.recordedAt >= newestPing.recordedAt) return;
  await announceGeofenceCrossings(transaction, newestPing, previousPing, now);
}

async function publishLocationChange(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const audiences = await selectMemberPairs(transaction)
    .select('subject.circleId')
    .select(({ fn }) => fn.agg<string[]>('array_agg', ['viewer.userId']).as('userIds'))
    .where('subject.userId', '=', userId)
    .where(buildLocationVisibility(now, now))
    .groupBy('subject.circleId')
    .execute();
  await publishEvents(
    transaction,
    audiences.map(({ circleId, userIds }) => ({
      type: 'frame',
      userIds,
      frame: { type: 'locations.changed', circleId },
    })),
  );
}

/** Stores the user's pings, in any order and any number of times, and tells their circles. */
export async function sharePings(
  transaction: Transaction,
  userId: string,
  pings: CirclePing[],
  now: Date,
): Promise<void> {
  await storePings(transaction, await filterSharedPings(transaction, userId, pings, now), now);
  await publishLocationChange(transaction, userId, now);
}

export function reportLocation(
  { clock, database }: ServerContext,
  caller: Caller,
  { isLocationOff, pings }: LocationReport,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockUserCircles(transaction, caller.userId);
    await updateReporter(transaction, caller, isLocationOff);
    await sharePings(transaction, caller.userId, pings, clock.now());
  });
}
