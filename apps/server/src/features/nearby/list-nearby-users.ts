import {
  type Coordinates,
  EARTH_RADIUS_METERS,
  getDistanceMeters,
  MAX_NEARBY_USERS,
  METERS_PER_KM,
  MIN_NEARBY_DISTANCE_KM,
  type NearbySearch,
  type NearbyUser,
} from '@all-one/protocol';
import type pg from 'pg';
import { getMinRecordedAt } from './nearby-pings';

export type NearbyUserRow = Omit<NearbyUser, 'distanceKm'> & Coordinates;

const STATEMENT = `
  SELECT user_id AS "userId", display_name AS "displayName", bio, avatar_id AS "avatarId", lat, lng
  FROM list_nearest_pings(
    origin => convert_to_unit_vector($2, $3),
    max_chord => $4,
    min_recorded_at => $5,
    excluded_user_ids => ARRAY(
      SELECT $1::uuid
      UNION ALL SELECT blocked_id FROM blocks WHERE blocker_id = $1
      UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = $1
    ),
    max_count => ${MAX_NEARBY_USERS}
  )
  JOIN users ON users.id = user_id
  ORDER BY chord, user_id
`;

/** Converts a great-circle distance to the length of its chord on the unit sphere. */
function convertToChord(distanceKm: number): number {
  return 2 * Math.sin((distanceKm * METERS_PER_KM) / EARTH_RADIUS_METERS / 2);
}

export function convertToNearbyUser(row: NearbyUserRow, origin: Coordinates): NearbyUser {
  const { userId, displayName, bio, avatarId } = row;
  const roundedKm = Math.round(getDistanceMeters(origin, row) / METERS_PER_KM);
  const distanceKm = Math.max(MIN_NEARBY_DISTANCE_KM, roundedKm);
  return { userId, displayName, bio, avatarId, distanceKm };
}

/** Nearest first. Equally distant users are in id order, which does not change when they move. */
export async function listNearbyUsers(
  pool: pg.Pool,
  viewerId: string,
  search: NearbySearch,
  now: Date,
): Promise<NearbyUser[]> {
  const { lat, lng, radiusKm } = search;
  const { rows } = await pool.query<NearbyUserRow>({
    name: 'list_nearby_users',
    text: STATEMENT,
    values: [viewerId, lat, lng, convertToChord(radiusKm), getMinRecordedAt(now)],
  });
  return rows.map((row) => convertToNearbyUser(row, search));
}
