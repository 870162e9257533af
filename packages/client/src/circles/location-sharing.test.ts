import {
  createSharingDevice,
  findCircle,
  listLocations,
  listStoredPings,
} from '@all-one/test-support/test-circles';
import { createTestDevice } from '@all-one/test-support/test-device';
import { HOME, SCHOOL } from '@all-one/test-support/test-positions';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { SHARING_CHECK_INTERVAL_MS } from './location-sharing';

const server = await startTestServer();
afterAll(() => server.stop());

describe('location updates', () => {
  it('start with the first circle', async () => {
    const { session, platform } = await createTestDevice(server);

    await session.circles.createCircle('Family');

    await waitUntil(() => platform.backgroundLocation.isUpdating);
    expect(session.circles.sharing.getState().status).toBe('sharing');
  });

  it('stop when the member is removed from their last circle', async () => {
    const { device, owner, circlePath, backgroundLocation } = await createSharingDevice(server);

    await owner.callApi('DELETE', `${circlePath}/members/${device.userId}`);

    await waitUntil(() => !backgroundLocation.isUpdating);
    expect(device.session.circles.sharing.getState().status).toBe('inactive');
  });

  it('change to the SOS mode until the SOS ends', async () => {
    const { device, circleId, backgroundLocation } = await createSharingDevice(server);
    await device.session.circles.startSos(circleId);
    await waitUntil(() => backgroundLocation.mode === 'sos');

    await device.session.circles.endSos(circleId);

    await expect.poll(() => backgroundLocation.mode).toBe('normal');
  });

  it('resume after a reboot without a network', async () => {
    const { device, backgroundLocation, deliverFix, countBufferedPings } =
      await createSharingDevice(server);
    device.goOffline();
    backgroundLocation.isUpdating = false;

    await device.restart();

    await waitUntil(() => backgroundLocation.isUpdating);
    await deliverFix(SCHOOL);
    expect(countBufferedPings()).toBe(1);
  });

  it('stop at a sign-out without a network', async () => {
    const { device, backgroundLocation } = await createSharingDevice(server);
    device.goOffline();

    await device.session.signOut();

    await expect.poll(() => backgroundLocation.isUpdating).toBe(false);
  });

  it("upload none of a signed-out user's pings for the next user", async () => {
    const { device, owner, member, deliverFix, listPings } = await createSharingDevice(server);
    await owner.callApi('POST', '/v1/auth/revocations', { refreshToken: owner.refreshToken });
    device.goOffline();
    await deliverFix(SCHOOL);
    await device.session.signOut();
    device.network.setOnline(true);

    await device.signIn(owner.email);
    await deliverFix(HOME);

    expect(await listPings()).toMatchObject([{ ...HOME, userId: owner.id }]);
    expect(await listStoredPings(server, member.id)).toMatchObject([HOME]);
  });

  it.each(['denied', 'servicesOff'])(
    'stop, and the circle is told, when access becomes %s',
    async (access) => {
      const { owner, device, circlePath, backgroundLocation, advanceTime } =
        await createSharingDevice(server);

      backgroundLocation.access = access;
      advanceTime(SHARING_CHECK_INTERVAL_MS);

      await waitUntil(async () => {
        const { locationOffUserIds } = await owner.callApi('GET', `${circlePath}/locations`);
        return locationOffUserIds.includes(device.userId);
      });
      expect(backgroundLocation.isUpdating).toBe(false);
    },
  );
});

describe('a second device', () => {
  it('does not share while the first does', async () => {
    const { device } = await createSharingDevice(server);

    const tablet = await createTestDevice(server, device.email);

    await waitUntil(() => tablet.session.circles.sharing.getState().status === 'otherDevice');
    expect(tablet.platform.backgroundLocation.isUpdating).toBe(false);
  });

  it('takes over when the first signs out', async () => {
    const { device } = await createSharingDevice(server);
    const tablet = await createTestDevice(server, device.email);

    await device.session.signOut();

    await waitUntil(() => tablet.platform.backgroundLocation.isUpdating);
    expect(tablet.session.circles.sharing.getState().status).toBe('sharing');
  });

  it('stops the first when it takes over', async () => {
    const { device, backgroundLocation } = await createSharingDevice(server);
    const tablet = await createTestDevice(server, device.email);

    await tablet.session.circles.reportFromThisDevice();

    await waitUntil(() => tablet.platform.backgroundLocation.isUpdating);
    await waitUntil(() => !backgroundLocation.isUpdating);
    expect(device.session.circles.sharing.getState().status).toBe('otherDevice');
  });
});

describe('a pause without a network', () => {
  async function pauseWithBufferedPing(sharing) {
    sharing.device.goOffline();
    await sharing.deliverFix(SCHOOL);
    await sharing.device.session.circles.setPaused(sharing.circleId, true);
    sharing.advanceTime(1);
    return sharing;
  }

  async function createDeviceInTwoCircles() {
    const sharing = await createSharingDevice(server);
    await sharing.device.session.circles.createCircle('Friends');
    return sharing;
  }

  it('stops the updates', async () => {
    const { backgroundLocation } = await pauseWithBufferedPing(await createSharingDevice(server));

    await expect.poll(() => backgroundLocation.isUpdating).toBe(false);
  });

  it('drops the buffered pings, and records no more', async () => {
    const { deliverFix, countBufferedPings } = await pauseWithBufferedPing(
      await createSharingDevice(server),
    );

    await deliverFix(HOME);

    expect(countBufferedPings()).toBe(0);
  });

  it('reaches the server after a restart', async () => {
    const { device, member, circleId } = await pauseWithBufferedPing(
      await createSharingDevice(server),
    );
    await device.restart();

    await device.goOnline();

    expect((await findCircle(member, circleId)).ownStatus).toBe('paused');
  });

  it('is sent before the pings for another circle', async () => {
    const { device, deliverFix, waitForPingCount } = await pauseWithBufferedPing(
      await createDeviceInTwoCircles(),
    );
    await deliverFix(SCHOOL);
    const fetch = vi.spyOn(device.network, 'fetch');

    await device.goOnline();

    await waitForPingCount(2);
    const resources = fetch.mock.calls.flatMap(([url]) => url.match(/pause$|reports$/) ?? []);
    expect(resources).toEqual(['pause', 'reports']);
  });

  it('blocks an upload in progress from sending later pings', async () => {
    const { device, circleId, deliverFix, countBufferedPings } = await createDeviceInTwoCircles();
    const { network } = device;
    const { waitForResponse, releaseResponses } = network.holdResponses(/reports$/);
    const earlierUpload = deliverFix(SCHOOL);
    await waitForResponse();
    const fetch = vi.spyOn(network, 'fetch').mockRejectedValue(new TypeError('No route'));
    await device.session.circles.setPaused(circleId, true);
    const laterUpload = deliverFix(HOME);
    await waitUntil(countBufferedPings);

    releaseResponses();
    await Promise.all([earlierUpload, laterUpload]);

    expect(fetch.mock.calls.filter(([url]) => url.endsWith('reports'))).toEqual([]);
  });

  it('hides the pings recorded during it, even if it also ends without a network', async () => {
    const { device, owner, circleId, advanceTime, deliverFix, waitForPingCount } =
      await pauseWithBufferedPing(await createDeviceInTwoCircles());
    await deliverFix(SCHOOL);
    advanceTime(1);
    await device.session.circles.setPaused(circleId, false);

    await device.goOnline();

    await waitForPingCount(2);
    expect(await listLocations(owner, circleId)).toEqual([]);
  });

  it('is discarded if the circle has been deleted meanwhile', async () => {
    const { device, owner, circlePath } = await pauseWithBufferedPing(
      await createSharingDevice(server),
    );
    await owner.callApi('DELETE', circlePath);

    await device.goOnline();

    expect(device.platform.sqlite.queryRows('SELECT id FROM pending_circle_statuses')).toEqual([]);
  });
});
