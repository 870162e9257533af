import { CIRCLE_PING_INTERVAL_MS, HOUR_MS, MAX_PINGS_PER_REPORT } from '@all-one/protocol';
import { createSharingDevice } from '@all-one/test-support/test-circles';
import { getPositionNorthOfHome, SCHOOL } from '@all-one/test-support/test-positions';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it, vi } from 'vitest';
import { SHARING_CHECK_INTERVAL_MS } from './location-sharing';

const server = await startTestServer();
afterAll(() => server.stop());

/** The ping with number N is N metres from home. */
async function createOfflineBacklog(pingCount: number) {
  const sharing = await createSharingDevice(server);
  sharing.device.goOffline();
  for (let pingNumber = 1; pingNumber <= pingCount; pingNumber++) {
    sharing.advanceTime(CIRCLE_PING_INTERVAL_MS);
    await sharing.deliverFix(getPositionNorthOfHome(pingNumber));
  }
  return sharing;
}

it.each([24, MAX_PINGS_PER_REPORT + 20])(
  'sends the newest of %d buffered pings first',
  async (pingCount) => {
    const { device, waitForPingCount } = await createOfflineBacklog(pingCount);
    const fetch = vi.spyOn(device.network, 'fetch');

    await device.goOnline();

    await waitForPingCount(pingCount + 1);
    const [, firstReport] = fetch.mock.calls.find(([url]) => url.endsWith('/location/reports'));
    expect(JSON.parse(firstReport.body).pings[0]).toMatchObject(getPositionNorthOfHome(pingCount));
  },
);

it('keeps buffered pings across a restart', async () => {
  const { device, waitForPingCount } = await createOfflineBacklog(2);
  await device.restart();

  await device.goOnline();

  expect((await waitForPingCount(3))[0]).toMatchObject(getPositionNorthOfHome(2));
});

it('buffers no more than 24 hours', async () => {
  const { advanceTime, deliverFix, countBufferedPings } = await createOfflineBacklog(3);
  advanceTime(24 * HOUR_MS);

  await deliverFix(SCHOOL);

  expect(countBufferedPings()).toBe(1);
});

it('continues after the response to a token refresh is lost', async () => {
  const { device, advanceTime, deliverFix, waitForPingCount } = await createSharingDevice(server);
  device.network.dropNextResponse(/\/auth\/tokens$/);
  advanceTime(HOUR_MS);
  await deliverFix(SCHOOL);

  advanceTime(SHARING_CHECK_INTERVAL_MS);

  expect((await waitForPingCount(2))[0]).toMatchObject(SCHOOL);
});
