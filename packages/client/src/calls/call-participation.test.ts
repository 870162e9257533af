import {
  ApiError,
  CALL_RING_TIMEOUT_MS,
  MAX_CALL_PARTICIPANTS,
  ROOM_CONNECT_TIMEOUT_MS,
} from '@all-one/protocol';
import {
  createCallDevices,
  createDevicesInCall,
  createMediaDevice,
  createRingingDevices,
} from '@all-one/test-support/media-device';
import {
  advanceCallTime,
  createRingingCall,
  joinCall,
  startCall,
} from '@all-one/test-support/test-calls';
import { createLargeGroup } from '@all-one/test-support/test-conversations';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

it('ends the call on both devices, and closes their microphones, at a hang-up', async () => {
  const { caller, callee } = await createDevicesInCall(server);

  caller.calls.hangUp();

  expect(caller.calls.getCurrentCall()).toMatchObject({ phase: 'ended', endReason: 'hung_up' });
  expect(await callee.waitForCallPhase('ended')).toMatchObject({ endReason: 'completed' });
  expect([...caller.webRtc.openMicrophones, ...callee.webRtc.openMicrophones]).toEqual([]);
});

it.each([
  ['declined', ({ callee, call }) => callee.calls.declineCall(call.id)],
  ['missed', () => advanceCallTime(server, CALL_RING_TIMEOUT_MS)],
])('tells the caller that the call was %s', async (endReason, endCall) => {
  const devices = await createRingingDevices(server);

  await endCall(devices);

  expect(await devices.caller.waitForCallPhase('ended')).toMatchObject({ endReason });
});

it('tells the caller that the callee is busy', async () => {
  const { callee } = await createRingingCall(server);
  const caller = await createMediaDevice(server);
  const conversationId = await caller.session.conversations.openDirectConversation(callee.id);

  await caller.calls.startCall(conversationId);

  expect(await caller.waitForCallPhase('ended')).toMatchObject({ endReason: 'busy' });
});

it('tells the ninth joiner that the call is full', async () => {
  const { users, conversationId } = await createLargeGroup(server, MAX_CALL_PARTICIPANTS + 1);
  const { callId } = await startCall(users[0], conversationId);
  await Promise.all(users.slice(1, -1).map((user) => joinCall(user, callId)));
  const device = await createMediaDevice(server, users.at(-1).email);

  await device.calls.joinCall(await device.waitForIncomingCall());

  expect(await device.waitForCallPhase('ended')).toMatchObject({ endReason: 'call_full' });
});

it('tells a caller who is past the rate limit at once', async () => {
  const { caller, conversationId } = await createCallDevices(server);
  const error = new ApiError('rate_limited', 'The limit is reached');
  const consumeLimit = vi
    .spyOn(server.context.rateLimiter, 'consumeLimit')
    .mockRejectedValue(error);
  onTestFinished(() => consumeLimit.mockRestore());

  await caller.calls.startCall(conversationId);

  expect(await caller.waitForCallPhase('ended')).toMatchObject({ endReason: 'rate_limited' });
});

it('tells a callee who answers too late that the call was cancelled', async () => {
  const { caller, callee, call } = await createRingingDevices(server);
  caller.calls.hangUp();
  await expect.poll(() => callee.calls.getIncomingCall()).toBeNull();

  await callee.calls.joinCall(call);

  expect(await callee.waitForCallPhase('ended')).toMatchObject({ endReason: 'cancelled' });
});

it('cancels a call that the user hangs up while its start request is in flight', async () => {
  const { caller, callee, conversationId } = await createCallDevices(server);
  const { releaseResponses } = caller.network.holdResponses(/\/conversations\/.*\/calls$/);
  await caller.calls.startCall(conversationId);
  await callee.waitForIncomingCall();

  caller.calls.hangUp();
  releaseResponses();

  await expect
    .poll(() => callee.calls.sync.listEndedCalls())
    .toMatchObject([{ endReason: 'cancelled' }]);
  expect(caller.calls.getCurrentCall()).toMatchObject({ phase: 'ended', roomParticipants: [] });
});

it('fails the call on both devices if audio does not connect in time', async () => {
  const { caller, callee, call } = await createRingingDevices(server);
  await Promise.all([callee.network.dropNextFrame('answer'), callee.calls.joinCall(call)]);

  callee.clock.advanceTime(ROOM_CONNECT_TIMEOUT_MS);

  expect(callee.calls.getCurrentCall()).toMatchObject({ phase: 'ended', endReason: 'failed' });
  expect(await caller.waitForCallPhase('ended')).toMatchObject({ endReason: 'failed' });
});

it('fails the call on both devices at once if the media server refuses the offer', async () => {
  const { caller, callee, call } = await createRingingDevices(server);
  const createPeer = callee.webRtc.createPeer.bind(callee.webRtc);
  callee.webRtc.createPeer = (options) =>
    Object.assign(createPeer(options), { createOffer: async () => '' });

  await callee.calls.joinCall(call);

  expect(await callee.waitForCallPhase('ended')).toMatchObject({ endReason: 'failed' });
  expect(await caller.waitForCallPhase('ended')).toMatchObject({ endReason: 'failed' });
});
