import { CALL_RING_TIMEOUT_MS } from '@all-one/protocol';
import {
  createCallDevices,
  createDevicesInCall,
  createMediaDevice,
  createRingingDevices,
} from '@all-one/test-support/media-device';
import { createRingingGroupCall, joinCall, startCall } from '@all-one/test-support/test-calls';
import { createGroup } from '@all-one/test-support/test-conversations';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { afterAll, expect, it } from 'vitest';
import { MicrophoneDeniedError } from '../errors';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

it('starts nothing if the microphone is denied', async () => {
  const { caller, conversationId } = await createCallDevices(server);
  caller.webRtc.isMicrophoneAllowed = false;

  await expect(caller.calls.startCall(conversationId)).rejects.toThrow(MicrophoneDeniedError);

  expect(caller.calls.getCurrentCall()).toBeNull();
});

it('keeps one microphone open after a double tap on the call button', async () => {
  const { caller, conversationId } = await createCallDevices(server);

  await Promise.all([
    caller.calls.startCall(conversationId),
    caller.calls.startCall(conversationId),
  ]);

  expect(caller.webRtc.openMicrophones.size).toBe(1);
});

it('refuses a second call on a device that is in one', async () => {
  const { caller, conversationId } = await createRingingDevices(server);

  await expect(caller.calls.startCall(conversationId)).rejects.toMatchObject({
    code: 'already_in_call',
  });
});

it('stops ringing when another device of the user answers', async () => {
  const { callee } = await createRingingDevices(server);
  const tablet = await createMediaDevice(server, callee.email);

  await tablet.calls.joinCall(await tablet.waitForIncomingCall());

  await expect.poll(() => callee.calls.getIncomingCall()).toBeNull();
});

it('stops ringing when the caller hangs up', async () => {
  const { caller, callee } = await createRingingDevices(server);

  caller.calls.hangUp();

  await expect.poll(() => callee.calls.getIncomingCall()).toBeNull();
});

it('stops ringing when the user is removed from the group', async () => {
  const { owner, member, otherMember, conversationId, callId } =
    await createRingingGroupCall(server);
  await joinCall(otherMember, callId);
  const device = await createMediaDevice(server, member.email);
  await device.waitForIncomingCall();

  await owner.callApi('DELETE', `/v1/conversations/${conversationId}/members/${member.id}`);

  await expect.poll(() => device.calls.getIncomingCall()).toBeNull();
});

it('stops ringing after the ring timeout, even offline', async () => {
  const { callee } = await createRingingDevices(server);
  callee.goOffline();

  callee.clock.advanceTime(CALL_RING_TIMEOUT_MS);

  expect(callee.calls.getIncomingCall()).toBeNull();
});

it('stops ringing when the user declines, even offline', async () => {
  const { callee, call } = await createRingingDevices(server);
  callee.goOffline();

  await callee.calls.declineCall(call.id).catch(() => undefined);

  expect(callee.calls.getIncomingCall()).toBeNull();
});

it('rings for a new call that has the same deadline as a declined one', async () => {
  const { caller, callee, call, conversationId } = await createRingingDevices(server);
  await callee.calls.declineCall(call.id);
  await caller.waitForCallPhase('ended');

  await caller.calls.startCall(conversationId);

  expect((await callee.waitForIncomingCall()).id).not.toBe(call.id);
});

it('lists a call in a muted group without ringing', async () => {
  const { owner, member, conversationId } = await createGroup(server);
  await member.callApi('PATCH', `/v1/conversations/${conversationId}/membership`, {
    isMuted: true,
  });
  await startCall(owner, conversationId);

  const device = await createMediaDevice(server, member.email);

  expect(device.calls.sync.getActiveCalls()).toMatchObject([{ conversationId }]);
  expect(device.calls.getIncomingCall()).toBeNull();
});

it('leaves a call whose hang-up was lost once the device is online again', async () => {
  const { caller, callee } = await createDevicesInCall(server);
  callee.goOffline();
  callee.calls.hangUp();

  await callee.goOnline();

  expect(await caller.waitForCallPhase('ended')).toMatchObject({ endReason: 'completed' });
});

it('ends the call and closes the microphone when the user signs out', async () => {
  const { caller, callee } = await createDevicesInCall(server);

  await callee.session.signOut();

  expect(callee.webRtc.openMicrophones.size).toBe(0);
  expect(await caller.waitForCallPhase('ended')).toMatchObject({ endReason: 'completed' });
});
