import { NetworkError } from '@all-one/common';
import {
  createSharingDevice,
  findCircle,
  reportPosition,
} from '@all-one/test-support/test-circles';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it("emits an event when a member's position changes", async () => {
  const { device, owner, circleId } = await createSharingDevice(server);
  const event = new Promise((resolve) =>
    device.session.events.on('circleLocationsChanged', resolve),
  );

  await reportPosition(owner);

  expect(await event).toEqual({ circleId });
});

it('keeps a pause although an older list arrives after it', async () => {
  const { device, circleId } = await createSharingDevice(server);
  const { circles } = device.session;
  const { waitForResponse, releaseResponses } = device.network.holdResponses(/\/v1\/circles$/);
  const refresh = circles.sync.refreshCircles();
  await waitForResponse();
  await circles.setPaused(circleId, true);

  releaseResponses();
  await refresh;

  expect(await circles.findCircles()).toMatchObject([{ ownStatus: 'paused' }]);
});

it('rejects an SOS without a network, and does not send it later', async () => {
  const { device, owner, circleId } = await createSharingDevice(server);
  device.goOffline();

  await expect(device.session.circles.startSos(circleId)).rejects.toThrow(NetworkError);

  await device.goOnline();
  const { members } = await findCircle(owner, circleId);
  expect(members).toMatchObject([{ sosStartedAt: null }, { sosStartedAt: null }]);
});

it('reports an SOS as sent although the refresh after it fails', async () => {
  const { device, circleId } = await createSharingDevice(server);
  device.network.routeFrame = () => undefined;
  device.network.dropNextResponse(/\/v1\/circles$/);

  await expect(device.session.circles.startSos(circleId)).resolves.toBeUndefined();
});
