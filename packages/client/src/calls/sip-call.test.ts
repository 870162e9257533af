import { randomUUID } from 'node:crypto';
import { createMediaDevice } from '@all-one/test-support/media-device';
import { createDeviceWithPeer } from '@all-one/test-support/test-device';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { connectToRoom } from '@all-one/test-support/test-room';
import { startTestServer } from '@all-one/test-support/test-server';
import { createUserWithSipEndpoint, endSession } from '@all-one/test-support/test-sip';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

/** The endpoint calls its own owner, so both sides of the call have the same user id. */
async function createRingingDevice() {
  const endpoint = await createUserWithSipEndpoint(server);
  const device = await createMediaDevice(server, endpoint.owner.email);
  const { sessionId, room } = await endpoint.dial(endpoint.owner.phoneNumber);
  const gatewayClient = await connectToRoom(endpoint, room);
  await gatewayClient.startMicrophone();
  return { endpoint, device, sessionId, call: await device.waitForIncomingCall() };
}

it('plays the endpoint after the user answers', async () => {
  const { endpoint, device, call } = await createRingingDevice();

  await device.calls.joinCall(call);

  expect(await device.audio.listUserIdsHeardWith(endpoint.id)).toEqual([endpoint.id]);
});

it('ends the call when the endpoint hangs up', async () => {
  const { device, call, sessionId } = await createRingingDevice();
  await device.calls.joinCall(call);
  await device.waitForCallPhase('connected');

  await endSession(server, sessionId);

  expect(await device.waitForCallPhase('ended')).toMatchObject({ endReason: 'completed' });
});

it('lists an unanswered call as missed', async () => {
  const { device, sessionId } = await createRingingDevice();

  await endSession(server, sessionId);

  await expect
    .poll(() => device.calls.history.listEntries())
    .toMatchObject([{ direction: 'missed', conversation: null, call: { source: 'sip' } }]);
});

it('lists a call that was cached before calls had a source', async () => {
  const { device, conversationId } = await createDeviceWithPeer(server);
  device.goOffline();
  const cachedCall = {
    id: randomUUID(),
    conversationId,
    initiatorId: device.userId,
    state: 'ended',
    endReason: 'cancelled',
    createdAt: '2026-05-04T09:41:00.000Z',
    answeredAt: null,
    endedAt: '2026-05-04T09:41:10.000Z',
    participants: [{ userId: device.userId, state: 'left' }],
    ownParticipation: null,
  };

  device.platform.sqlite.queryRows(
    `REPLACE INTO key_values VALUES ('endedCalls', '${JSON.stringify([cachedCall])}')`,
  );

  expect(await device.session.calls.history.listEntries()).toMatchObject([
    { direction: 'outgoing', call: { ...cachedCall, source: 'app', sipCaller: null } },
  ]);
});
