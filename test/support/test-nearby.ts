import type { Coordinates, NearbyUser } from '@all-one/protocol';
import { saveNearbyPing } from '@all-one/server/features/nearby/nearby-pings';
import { snapToCell } from '@all-one/server/features/nearby/snap-to-cell';
import type { TestServer } from './test-server';
import { createTestUser, type TestUser } from './test-user';

export const HELSINKI = { lat: 60.1699, lng: 24.9441 };

export async function searchNearby(
  user: TestUser,
  origin: Coordinates,
  radiusKm = 25,
): Promise<NearbyUser[]> {
  const { users } = await user.callApi('POST', '/v1/nearby/searches', { ...origin, radiusKm });
  return users;
}

export async function createDiscoverableUser(server: TestServer) {
  const user = await createTestUser(server);
  await user.callApi('PATCH', '/v1/me', { discoverable: true });
  return user;
}

/** Creates a discoverable user who has just searched from `position`. */
export async function createNearbyUser(server: TestServer, position: Coordinates) {
  const user = await createDiscoverableUser(server);
  await searchNearby(user, position);
  return user;
}

/** Inserts a user with a ping at each position, without the cost of signing in. */
export async function insertNearbyUsers(server: TestServer, positions: Coordinates[]) {
  const rows = await server.queryRows(
    `INSERT INTO users (phone_number, discoverable, created_at)
    SELECT gen_random_uuid(), true, now() FROM generate_series(1, $1) RETURNING id`,
    [positions.length],
  );
  const users = rows.map((row, index) => ({ userId: row.id, cell: snapToCell(positions[index]) }));
  await server.context.database.transaction().execute(async (transaction) => {
    for (const { userId, cell } of users) {
      await saveNearbyPing(transaction, userId, cell, server.getTime());
    }
  });
  return users;
}

export async function deleteAllPings(server: TestServer) {
  await server.queryRows('DELETE FROM nearby_cells');
}
