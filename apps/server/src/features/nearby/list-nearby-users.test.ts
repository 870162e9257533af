import { randomUUID } from 'node:crypto';
import {
  type Coordinates,
  getDestination,
  getDistanceMeters,
  type NearbySearch,
} from '@all-one/protocol';
import {
  createDiscoverableUser,
  deleteAllPings,
  HELSINKI,
  insertNearbyUsers,
  searchNearby,
} from '@all-one/test-support/test-nearby';
import { startTestServer } from '@all-one/test-support/test-server';
import fc from 'fast-check';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { listNearbyUsers } from './list-nearby-users';
import { snapToCell } from './snap-to-cell';

const SEED = 1;
const ALL_RADII_KM = Array.from({ length: 100 }, (_, index) => index + 1);
const CENTERS: [string, Coordinates][] = [
  ['Helsinki', HELSINKI],
  ['the equator at the prime meridian', { lat: 0.001, lng: 0.001 }],
  ['the antimeridian', { lat: -16.8, lng: 179.999 }],
  ['the North Pole', { lat: 89.999, lng: 40 }],
  ['the South Pole', { lat: -89.999, lng: -100 }],
];

const server = await startTestServer();
afterAll(() => server.stop());
beforeEach(() => deleteAllPings(server));

function runSearch(search: NearbySearch) {
  return listNearbyUsers(server.context.pool, randomUUID(), search, server.getTime());
}

function createPositionAround(center: Coordinates, maxDistanceMeters: number) {
  return fc
    .noBias(fc.tuple(fc.integer({ min: 1, max: maxDistanceMeters }), fc.nat(359_999)))
    .map(([distanceMeters, bearing]) => getDestination(center, distanceMeters, bearing / 1000));
}

/** 240 users share a few cells, so that the 200th result has ties. 120 more spread over 120 km. */
function insertPopulation(center: Coordinates) {
  return insertNearbyUsers(server, [
    ...fc.sample(createPositionAround(center, 1200), { seed: SEED, numRuns: 240 }),
    ...fc.sample(createPositionAround(center, 120_000), { seed: SEED, numRuns: 120 }),
  ]);
}

function searchByBruteForce(users, search: NearbySearch) {
  return users
    .map(({ userId, cell }) => ({ userId, distanceKm: getDistanceMeters(search, cell) / 1000 }))
    .filter(({ distanceKm }) => distanceKm <= search.radiusKm)
    .sort(
      (first, second) =>
        first.distanceKm - second.distanceKm || (first.userId < second.userId ? -1 : 1),
    )
    .slice(0, 200)
    .map(({ userId, distanceKm }) => `${userId} ${Math.max(1, Math.round(distanceKm))}`);
}

it.each(CENTERS)('matches brute-force haversine around %s', async (_name, center) => {
  const users = await insertPopulation(center);
  const anyOrigin = fc.oneof(
    createPositionAround(center, 2000),
    createPositionAround(center, 150_000),
  );

  await fc.assert(
    fc.asyncProperty(anyOrigin, fc.integer({ min: 1, max: 100 }), async (origin, radiusKm) => {
      const actual = await runSearch({ ...origin, radiusKm });

      expect(actual.map(({ userId, distanceKm }) => `${userId} ${distanceKm}`)).toEqual(
        searchByBruteForce(users, { ...origin, radiusKm }),
      );
    }),
    { seed: SEED, numRuns: 60 },
  );
});

it.each([
  [1, 99_999.9],
  [0, 100_000.1],
])('finds %i users within 100 km of a cell %d m away', async (expectedCount, distanceMeters) => {
  const [{ cell }] = await insertNearbyUsers(server, [HELSINKI]);

  const users = await runSearch({ ...getDestination(cell, distanceMeters, 70), radiusKm: 100 });

  expect(users).toHaveLength(expectedCount);
});

it('changes no response, at any radius, when a user moves within a cell', async () => {
  const cell = snapToCell(HELSINKI);
  await insertPopulation(getDestination(cell, 800, 90));
  const movingUser = await createDiscoverableUser(server);
  const anyPositionInCell = createPositionAround(cell, 450).filter(
    (position) => getDistanceMeters(snapToCell(position), cell) === 0,
  );
  // From these distances, an exact position would change the rounding or cross a radius.
  const anyBoundaryOrigin = fc
    .tuple(fc.constantFrom(1000, 2500, 60_000, 80_500, 100_000), fc.nat(359))
    .map(([distanceMeters, bearing]) => getDestination(cell, distanceMeters, bearing));

  async function listResponses(origin: Coordinates, userPosition: Coordinates) {
    server.advanceTime(1000);
    await searchNearby(movingUser, userPosition);
    return Promise.all(
      ALL_RADII_KM.map(async (radiusKm) =>
        JSON.stringify(await runSearch({ ...origin, radiusKm })),
      ),
    );
  }

  await fc.assert(
    fc.asyncProperty(
      anyBoundaryOrigin,
      anyPositionInCell,
      anyPositionInCell,
      async (origin, from, to) => {
        const expected = await listResponses(origin, from);

        expect(await listResponses(origin, to)).toEqual(expected);
      },
    ),
    { seed: SEED, numRuns: 8 },
  );
});
