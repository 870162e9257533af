import type { CircleLocations } from '@all-one/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../../infrastructure/server-context';
import { getCircleMembership, type MemberKey } from './circle-access';
import { buildLocationVisibility, selectMemberPairs } from './location-visibility';

/** The only source of members' coordinates. */
export async function listCircleLocations(
  { clock, database }: ServerContext,
  viewer: MemberKey,
): Promise<CircleLocations> {
  await getCircleMembership(database, viewer);
  const now = clock.now();
  const memberPairs = selectMemberPairs(database)
    .where('viewer.circleId', '=', viewer.circleId)
    .where('viewer.userId', '=', viewer.userId);

  const pings = await memberPairs
    .innerJoinLateral(
      (builder) =>
        builder
          .selectFrom('circlePings')
          .selectAll()
          .whereRef('circlePings.userId', '=', 'subject.userId')
          .orderBy('recordedAt', 'desc')
          .limit(1)
          .as('ping'),
      (join) => join.onTrue(),
    )
    .selectAll('ping')
    .where(buildLocationVisibility(sql.ref('ping.recordedAt'), now))
    .orderBy('subject.joinOrder')
    .execute();
  const reporters = await memberPairs
    .innerJoin('locationReporters', 'locationReporters.userId', 'subject.userId')
    .select('subject.userId')
    .where('isLocationOff', '=', true)
    .where(buildLocationVisibility(now, now))
    .execute();

  return {
    locations: pings.map((ping) => ({ ...ping, recordedAt: ping.recordedAt.toISOString() })),
    locationOffUserIds: reporters.map((reporter) => reporter.userId),
  };
}
