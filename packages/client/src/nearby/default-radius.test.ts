import { createReleasedStore } from '@all-one/test-support/released-cache';
import { createTestDevice } from '@all-one/test-support/test-device';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';
import { Cache } from '../cache/cache';
import { getCurrentUser } from '../cache/value-store';

const server = await startTestServer();
afterAll(() => server.stop());

it("shares the default radius with the user's other devices", async () => {
  const device = await createTestDevice(server);
  const otherDevice = await createTestDevice(server, device.email);

  await device.session.account.updateCurrentUser({ nearbyRadiusKm: 50 });

  await expect
    .poll(() => otherDevice.session.account.getCurrentUser())
    .toMatchObject({ nearbyRadiusKm: 50 });
});

it('adds the default radius to a user who was cached without one', async () => {
  const sqlite = await createReleasedStore();
  sqlite.queryRows(`INSERT INTO key_values VALUES ('currentUser', '{"displayName":"Alex"}')`);

  const cache = await Cache.open(sqlite);

  expect(await getCurrentUser(cache.sql)).toEqual({ displayName: 'Alex', nearbyRadiusKm: 25 });
});
