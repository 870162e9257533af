import { SECOND_MS } from '@all-one/protocol';
import {
  createMediaDevice,
  createRingingDevices,
  type MediaDevice,
} from '@all-one/test-support/media-device';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

function waitForEntry(device: MediaDevice) {
  return waitUntil(async () => (await device.calls.history.listEntries())[0]);
}

async function createMissedCall() {
  const { caller, callee } = await createRingingDevices(server);
  server.advanceTime(SECOND_MS);
  callee.clock.advanceTime(SECOND_MS);
  caller.calls.hangUp();
  await waitForEntry(callee);
  return { caller, callee };
}

it('lists an unanswered call as outgoing for the caller and missed for the callee', async () => {
  const { caller, callee } = await createMissedCall();

  expect(await waitForEntry(caller)).toMatchObject({ direction: 'outgoing', isUnseen: false });
  expect(await waitForEntry(callee)).toMatchObject({ direction: 'missed', isUnseen: true });
});

it('records no missed call if another device answered', async () => {
  const { callee, call } = await createRingingDevices(server);
  const tablet = await createMediaDevice(server, callee.email);
  await tablet.calls.joinCall(call);
  await tablet.waitForCallPhase('connected');

  tablet.calls.hangUp();

  expect(await waitForEntry(callee)).toMatchObject({ direction: 'incoming', isUnseen: false });
});

it('marks a missed call as seen', async () => {
  const { callee } = await createMissedCall();

  await callee.calls.history.markSeen();

  expect(await waitForEntry(callee)).toMatchObject({ direction: 'missed', isUnseen: false });
});

it('does not count a call that was missed before the device signed in as unseen', async () => {
  const { callee } = await createMissedCall();

  const newDevice = await createMediaDevice(server, callee.email);

  expect(await waitForEntry(newDevice)).toMatchObject({ direction: 'missed', isUnseen: false });
});

it('keeps the history after a restart without a network', async () => {
  const { callee } = await createMissedCall();
  callee.goOffline();

  await callee.restart();

  expect(await callee.calls.history.listEntries()).toMatchObject([{ direction: 'missed' }]);
});
