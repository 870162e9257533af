import { CIRCLE_PING_INTERVAL_MS, HOUR_MS, MAX_PING_ACCURACY_METERS } from '@all-one/protocol';
import { createSharingDevice } from '@all-one/test-support/test-circles';
import { getPositionNorthOfHome, HOME, SCHOOL } from '@all-one/test-support/test-positions';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, expect, it } from 'vitest';
import { SOS_PING_INTERVAL_MS } from './ping-schedule';

const server = await startTestServer();
afterAll(() => server.stop());

const FIX_AT_SCHOOL = { ...SCHOOL, accuracyMeters: 20 };

it.each([
  [CIRCLE_PING_INTERVAL_MS - 2, 199, 1],
  [CIRCLE_PING_INTERVAL_MS, 0, 2],
  [0, 201, 2],
])(
  'has, after %d ms and %d m, uploaded %d pings',
  async (elapsedMs, distanceMeters, expectedCount) => {
    const { advanceTime, deliverFix, listPings } = await createSharingDevice(server);
    advanceTime(elapsedMs);

    await deliverFix(getPositionNorthOfHome(distanceMeters));

    expect(await listPings()).toHaveLength(expectedCount);
  },
);

it('asks a stationary phone for a fix after 5 minutes, and adds the battery level', async () => {
  const { device, backgroundLocation, advanceTime, waitForPingCount } =
    await createSharingDevice(server);
  backgroundLocation.fix = { ...HOME, accuracyMeters: 35 };
  device.platform.battery.percent = 9;

  advanceTime(CIRCLE_PING_INTERVAL_MS);

  const [ping] = await waitForPingCount(2);
  expect(ping).toMatchObject({ accuracyMeters: 35, batteryPercent: 9 });
});

it('uploads a fix whose accuracy is past the limit of the protocol', async () => {
  const { deliverFix, listPings } = await createSharingDevice(server);

  await deliverFix({ ...SCHOOL, accuracyMeters: 149_000 });

  expect((await listPings())[0].accuracyMeters).toBe(MAX_PING_ACCURACY_METERS);
});

it("gives a new circle a ping at once, although the device's estimate of the time lags", async () => {
  const { device, backgroundLocation, waitForPingCount } = await createSharingDevice(server);
  backgroundLocation.fix = FIX_AT_SCHOOL;
  server.advanceTime(800);

  const circleId = await device.session.circles.createCircle('Friends');

  await waitForPingCount(2);
  expect((await device.session.circles.fetchLocations(circleId)).locations).toMatchObject([SCHOOL]);
});

it.each([2, -2])(
  "uses the server's time on a phone whose clock is off by %d h",
  async (offsetHours) => {
    const { device, deliverFix, listPings } = await createSharingDevice(server);
    device.clock.shiftWallTime(offsetHours * HOUR_MS);
    await device.restart();
    await device.waitUntilOnline();

    await deliverFix(SCHOOL);

    expect((await listPings())[0]).toMatchObject({ ...SCHOOL, recordedAt: server.getTime() });
  },
);

it('replaces a ping that was stamped while the clock was set forward offline', async () => {
  const { device, backgroundLocation, deliverFix, waitForPingCount } =
    await createSharingDevice(server);
  device.goOffline();
  device.clock.shiftWallTime(2 * HOUR_MS);
  await device.restart();
  await deliverFix(SCHOOL);
  backgroundLocation.fix = FIX_AT_SCHOOL;

  await device.goOnline();

  const [ping] = await waitForPingCount(2);
  expect(ping).toMatchObject({ ...FIX_AT_SCHOOL, recordedAt: server.getTime() });
});

it('sends a new fix with an SOS', async () => {
  const { device, circleId, backgroundLocation, waitForPingCount } =
    await createSharingDevice(server);
  backgroundLocation.fix = FIX_AT_SCHOOL;

  await device.session.circles.startSos(circleId);

  expect((await waitForPingCount(2))[0]).toMatchObject(SCHOOL);
});

it('records a ping every 15 s during an SOS', async () => {
  const { device, circleId, advanceTime, deliverFix, listPings } =
    await createSharingDevice(server);
  await device.session.circles.startSos(circleId);
  await deliverFix(HOME);
  advanceTime(SOS_PING_INTERVAL_MS);

  await deliverFix(HOME);

  expect(await listPings()).toHaveLength(3);
});

it('drops a fix that was requested before a pause and measured after it', async () => {
  const { device, circleId, backgroundLocation, advanceTime, countBufferedPings } =
    await createSharingDevice(server);
  device.goOffline();
  let resolveFix;
  backgroundLocation.findCurrentFix = () => new Promise((resolve) => (resolveFix = resolve));
  advanceTime(CIRCLE_PING_INTERVAL_MS);
  await waitUntil(() => resolveFix);
  await device.session.circles.setPaused(circleId, true);

  resolveFix(FIX_AT_SCHOOL);

  await waitUntil(() => !backgroundLocation.isUpdating);
  expect(countBufferedPings()).toBe(0);
});
