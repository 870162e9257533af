import { getDestination, MINUTE_MS } from '@all-one/protocol';
import {
  createDiscoverableUser,
  createNearbyUser,
  deleteAllPings,
  HELSINKI,
  insertNearbyUsers,
  searchNearby,
} from '@all-one/test-support/test-nearby';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser, type TestUser } from '@all-one/test-support/test-user';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer({ config: { RATE_LIMIT_MULTIPLIER: 1 } });
afterAll(() => server.stop());
beforeEach(() => deleteAllPings(server));

const getPositionAt = (distanceKm: number) => getDestination(HELSINKI, distanceKm * 1000, 0);

function sendSearch(user: TestUser, fields: object = {}) {
  return user.sendRequest('POST', '/v1/nearby/searches', { ...HELSINKI, radiusKm: 25, ...fields });
}

describe('results', () => {
  it('shows two users 40 km apart to each other within 50 km', async () => {
    const first = await createNearbyUser(server, HELSINKI);
    const second = await createNearbyUser(server, getPositionAt(40));

    expect(await searchNearby(first, HELSINKI, 50)).toMatchObject([
      { userId: second.id, distanceKm: 40 },
    ]);
    expect(await searchNearby(second, getPositionAt(40), 50)).toMatchObject([
      { userId: first.id, distanceKm: 40 },
    ]);
  });

  it('omits a user outside the radius', async () => {
    await createNearbyUser(server, getPositionAt(40));

    expect(await searchNearby(await createDiscoverableUser(server), HELSINKI, 30)).toEqual([]);
  });

  it('holds only the public profile and a distance of at least 1 km', async () => {
    const nearbyUser = await createNearbyUser(server, HELSINKI);
    await nearbyUser.callApi('PATCH', '/v1/me', { displayName: 'Noor', bio: 'Climber' });

    expect(await searchNearby(await createDiscoverableUser(server), HELSINKI)).toEqual([
      { userId: nearbyUser.id, displayName: 'Noor', bio: 'Climber', avatarId: null, distanceKm: 1 },
    ]);
  });

  it('hides blocked users both ways', async () => {
    const blocker = await createNearbyUser(server, HELSINKI);
    const blocked = await createNearbyUser(server, HELSINKI);

    await blocker.callApi('PUT', `/v1/blocks/${blocked.id}`);

    expect(await searchNearby(blocker, HELSINKI)).toEqual([]);
    expect(await searchNearby(blocked, HELSINKI)).toEqual([]);
  });

  it('fills all 200 results when a nearer user is blocked', async () => {
    await insertNearbyUsers(server, Array(201).fill(getPositionAt(5)));
    const blocked = await createNearbyUser(server, HELSINKI);
    const viewer = await createDiscoverableUser(server);
    await viewer.callApi('PUT', `/v1/blocks/${blocked.id}`);

    expect(await searchNearby(viewer, HELSINKI)).toHaveLength(200);
  });

  it.each([
    [1, 30 * MINUTE_MS],
    [0, 30 * MINUTE_MS + 1],
  ])('has %i users when the only ping is %i ms old', async (expectedCount, ageMs) => {
    await createNearbyUser(server, HELSINKI);

    server.advanceTime(ageMs);

    const viewer = await createDiscoverableUser(server);
    expect(await searchNearby(viewer, HELSINKI)).toHaveLength(expectedCount);
  });

  it("uses a user's latest search", async () => {
    const movingUser = await createNearbyUser(server, HELSINKI);

    await searchNearby(movingUser, getPositionAt(12));

    const viewer = await createDiscoverableUser(server);
    expect(await searchNearby(viewer, HELSINKI)).toMatchObject([{ distanceKm: 12 }]);
  });
});

describe('requests', () => {
  it('refuses a user who is not discoverable', async () => {
    const response = await sendSearch(await createTestUser(server));

    expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
  });

  it('stores no position of a user who is not discoverable', async () => {
    await sendSearch(await createTestUser(server));

    expect(await server.queryRows('SELECT FROM nearby_cells')).toEqual([]);
  });

  it.each([
    ['radiusKm', 0],
    ['radiusKm', 1.001],
    ['radiusKm', 101],
    ['lat', 90.1],
    ['lat', '60'],
    ['lng', -180.1],
    ['lng', null],
  ])('refuses %s=%j and names the field', async (field, value) => {
    const response = await sendSearch(await createDiscoverableUser(server), { [field]: value });

    expect(response.body).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining(field),
    });
  });
});

describe('rate limits', () => {
  async function consumeUses(name, user: TestUser, useCount: number) {
    const { rateLimiter } = server.context;
    await Promise.all(
      Array.from({ length: useCount }, () => rateLimiter.consumeLimit(name, user.id)),
    );
  }

  it('allows 60 distinct cells, and counts a repeated one once', async () => {
    const user = await createNearbyUser(server, HELSINKI);
    await searchNearby(user, HELSINKI);
    await consumeUses('nearbyCells', user, 58);

    expect(await sendSearch(user, getPositionAt(1))).toMatchObject({ status: 200 });
    expect(await sendSearch(user, getPositionAt(2))).toMatchObject({ status: 429 });
  });

  it('past the cell limit, allows a cell that was used before', async () => {
    const user = await createNearbyUser(server, HELSINKI);
    await consumeUses('nearbyCells', user, 59);

    expect(await sendSearch(user)).toMatchObject({ status: 200 });
  });

  it('refuses a refused cell again', async () => {
    const user = await createDiscoverableUser(server);
    await consumeUses('nearbyCells', user, 60);
    await sendSearch(user);

    expect(await sendSearch(user)).toMatchObject({ status: 429 });
  });
});
