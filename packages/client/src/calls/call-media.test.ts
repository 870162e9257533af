import { CALL_RECONNECT_TIMEOUT_MS } from '@all-one/protocol';
import {
  createDevicesInCall,
  createMediaDevice,
  type MediaDevice,
} from '@all-one/test-support/media-device';
import {
  advanceCallTime,
  connectToCall,
  createRingingGroupCall,
} from '@all-one/test-support/test-calls';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, expect, it } from 'vitest';
import { RETRY_DELAY_MS } from './call-media';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

function findRoomParticipant(device: MediaDevice, userId: string) {
  return device.calls.getCurrentCall().roomParticipants.find((item) => item.userId === userId);
}

it("plays only the other participant's audio", async () => {
  const { caller, callee } = await createDevicesInCall(server);

  expect(await callee.audio.listUserIdsHeardWith(caller.userId)).toEqual([caller.userId]);
});

it('shows both devices that one has lost its network', async () => {
  const { caller, callee } = await createDevicesInCall(server);
  await waitUntil(() => findRoomParticipant(caller, callee.userId));

  callee.goOffline();

  expect(callee.calls.getCurrentCall()).toMatchObject({ phase: 'reconnecting' });
  await expect
    .poll(() => caller.calls.getCurrentCall())
    .toMatchObject({
      roomParticipants: [{ userId: caller.userId }],
      enteredUserIds: [caller.userId, callee.userId],
    });
});

it('resumes the same call after a network gap of 5 s', async () => {
  const { caller, callee, call } = await createDevicesInCall(server);
  callee.goOffline();
  await waitUntil(() => !findRoomParticipant(caller, callee.userId));
  callee.clock.advanceTime(5000);
  await advanceCallTime(server, 5000);

  await callee.goOnline();

  expect(await callee.waitForCallPhase('connected')).toMatchObject({ call: { id: call.id } });
  expect(await caller.audio.listUserIdsHeardWith(callee.userId)).toEqual([callee.userId]);
});

it('stays muted after a reconnect', async () => {
  const { callee } = await createDevicesInCall(server);
  callee.calls.setMuted(true);

  callee.goOffline();
  await callee.goOnline();
  await callee.waitForCallPhase('connected');

  await expect
    .poll(() => findRoomParticipant(callee, callee.userId))
    .toMatchObject({ isMuted: true });
  expect([...callee.webRtc.openMicrophones]).toMatchObject([{ enabled: false }]);
});

it('ends the call if the network does not return in time', async () => {
  const { callee } = await createDevicesInCall(server);
  callee.goOffline();

  callee.clock.advanceTime(CALL_RECONNECT_TIMEOUT_MS);

  expect(callee.calls.getCurrentCall()).toMatchObject({ endReason: 'connection_lost' });
});

it('does not let a member who was removed while reconnecting back in', async () => {
  const { owner, member, otherMember, conversationId, callId } =
    await createRingingGroupCall(server);
  await connectToCall(otherMember, callId);
  const device = await createMediaDevice(server, member.email);
  await device.calls.startCall(conversationId);
  await device.waitForCallPhase('connected');
  device.goOffline();

  await owner.callApi('DELETE', `/v1/conversations/${conversationId}/members/${member.id}`);
  await device.goOnline();

  expect(await device.waitForCallPhase('ended')).toMatchObject({ endReason: 'not_found' });
});

it('resumes the call after the media server restarts', async () => {
  const { caller, callee } = await createDevicesInCall(server);

  await mediaServer.restart();
  await Promise.all([caller, callee].map((device) => device.waitForCallPhase('reconnecting')));
  caller.clock.advanceTime(RETRY_DELAY_MS);
  callee.clock.advanceTime(RETRY_DELAY_MS);

  expect(await callee.audio.listUserIdsHeardWith(caller.userId)).toEqual([caller.userId]);
});

it('keeps the audio flowing during and after a restart of the server', async () => {
  const { caller, callee } = await createDevicesInCall(server);

  await server.restart(() => callee.audio.waitForAudioFrom(caller.userId));
  await advanceCallTime(server, CALL_RECONNECT_TIMEOUT_MS);
  await callee.calls.sync.refreshAllCalls();

  expect(await callee.audio.listUserIdsHeardWith(caller.userId)).toEqual([caller.userId]);
  expect(callee.calls.getCurrentCall()).toMatchObject({
    phase: 'connected',
    call: { state: 'live' },
  });
});
