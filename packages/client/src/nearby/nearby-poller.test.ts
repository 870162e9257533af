import { type Coordinates, getDestination, SECOND_MS } from '@all-one/protocol';
import { createTestDevice } from '@all-one/test-support/test-device';
import { createNearbyUser, deleteAllPings, HELSINKI } from '@all-one/test-support/test-nearby';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';

const INTERVAL_MS = 20 * SECOND_MS;
const DISTANT_POSITION = getDestination(HELSINKI, 40_000, 0);

const server = await startTestServer({ config: { RATE_LIMIT_MULTIPLIER: 1 } });
afterAll(() => server.stop());
beforeEach(() => deleteAllPings(server));

async function createPoller() {
  const device = await createTestDevice(server);
  await device.session.account.updateCurrentUser({ discoverable: true });
  const locator = {
    areServicesEnabled: vi.fn(async () => true),
    findPosition: vi.fn(async (): Promise<Coordinates | null> => HELSINKI),
  };
  return { device, locator, poller: device.session.nearby.createPoller(locator) };
}

it("finds the users around the device's position", async () => {
  const neighbor = await createNearbyUser(server, DISTANT_POSITION);
  const { poller } = await createPoller();

  await poller.start(50);

  expect(poller.getState().result.users).toMatchObject([{ userId: neighbor.id, distanceKm: 40 }]);
});

it('repeats the search after 20 s without locating again', async () => {
  const { device, locator, poller } = await createPoller();
  await poller.start(25);
  await createNearbyUser(server, HELSINKI);

  device.clock.advanceTime(INTERVAL_MS);

  await expect.poll(() => poller.getState().result.users).toHaveLength(1);
  expect(locator.findPosition).toHaveBeenCalledTimes(1);
  expect(device.clock.hasTimer(INTERVAL_MS)).toBe(true);
});

it('locates again at each start', async () => {
  const { locator, poller } = await createPoller();
  await poller.start(25);
  locator.findPosition.mockResolvedValue(DISTANT_POSITION);

  await poller.start(30);

  expect(poller.getState().result.search).toEqual({ ...DISTANT_POSITION, radiusKm: 30 });
});

it('cancels the timer when it stops', async () => {
  const { device, poller } = await createPoller();
  await poller.start(25);

  poller.stop();

  expect(device.clock.hasTimer(INTERVAL_MS)).toBe(false);
});

it('does not send a position that arrives after it stops', async () => {
  const { poller } = await createPoller();

  const search = poller.start(25);
  poller.stop();
  await search;

  expect(await server.queryRows('SELECT FROM nearby_pings')).toEqual([]);
});

it('discards the late response to an earlier radius', async () => {
  const { device, poller } = await createPoller();
  const { waitForResponse, releaseResponses } = device.network.holdResponses(/nearby/);
  const earlierSearch = poller.start(10);
  await waitForResponse();
  device.network.interceptResponse = () => undefined;

  await poller.start(50);
  releaseResponses();
  await earlierSearch;

  expect(poller.getState().result.search.radiusKm).toBe(50);
});

it('reports disabled location services without asking for a position', async () => {
  const { locator, poller } = await createPoller();
  locator.areServicesEnabled.mockResolvedValue(false);

  await poller.start(25);

  expect(poller.getState().failure).toEqual({ type: 'servicesDisabled' });
  expect(locator.findPosition).not.toHaveBeenCalled();
});

it('stops reusing the origin when location services are turned off', async () => {
  const { device, locator, poller } = await createPoller();
  await poller.start(25);
  locator.areServicesEnabled.mockResolvedValue(false);

  device.clock.advanceTime(INTERVAL_MS);

  await expect.poll(() => poller.getState().failure).toEqual({ type: 'servicesDisabled' });
});

it('locates again after 20 s if it found no position', async () => {
  const { device, locator, poller } = await createPoller();
  locator.findPosition.mockResolvedValueOnce(null);
  await poller.start(25);
  expect(poller.getState().failure).toEqual({ type: 'positionNotFound' });

  device.clock.advanceTime(INTERVAL_MS);

  await expect.poll(poller.getState).toMatchObject({ failure: null, result: { users: [] } });
});

it('keeps the last result when a search fails', async () => {
  await createNearbyUser(server, HELSINKI);
  const { device, poller } = await createPoller();
  await poller.start(25);
  device.goOffline();

  await poller.start(25);

  expect(poller.getState()).toMatchObject({ failure: { type: 'error' }, result: { users: [{}] } });
});

it('repeats a failed search when the connection returns', async () => {
  const { device, poller } = await createPoller();
  device.goOffline();
  await poller.start(25);

  await device.goOnline();

  await expect.poll(poller.getState).toMatchObject({ failure: null, result: { users: [] } });
});

it('waits for the end of a rate limit before it repeats', async () => {
  const { device, poller } = await createPoller();
  await Promise.all(
    Array.from({ length: 60 }, () =>
      server.context.rateLimiter.consumeLimit('nearbyCells', device.userId),
    ),
  );

  await poller.start(25);

  const { error } = poller.getState().failure;
  expect(error.code).toBe('rate_limited');
  expect(device.clock.hasTimer(error.retryAfterMs)).toBe(true);
});
