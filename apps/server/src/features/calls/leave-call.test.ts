import {
  createConnectedCall,
  createRingingCall,
  createRingingGroupCall,
  getCall,
  joinCall,
  leaveCall,
} from '@all-one/test-support/test-calls';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

it.each([
  ['caller', 'cancelled', 'missed'],
  ['callee', 'declined', 'declined'],
])('ends a ringing call that the %s leaves as %s', async (role, endReason, calleeState) => {
  const call = await createRingingCall(server);

  await leaveCall(call[role], call.callId);

  expect(await getCall(call.callee, call.callId)).toMatchObject({
    state: 'ended',
    endReason,
    ownParticipation: { state: calleeState },
  });
});

it('ends the call as failed when a participant reports that audio never connected', async () => {
  const { caller, callee, callId } = await createRingingCall(server);
  await joinCall(callee, callId);

  await leaveCall(callee, callId, true);

  expect(await getCall(caller, callId)).toMatchObject({ endReason: 'failed' });
});

it('adds a completed call to the conversation, with its duration', async () => {
  const { caller, callee, conversationId, callId } = await createConnectedCall(server);
  server.advanceTime(83_000);

  await leaveCall(callee, callId);

  expect(await callee.listMessages(conversationId)).toMatchObject([
    {
      senderId: caller.id,
      systemEvent: { type: 'call_ended', endReason: 'completed', durationSeconds: 83 },
    },
  ]);
});

it('disconnects the remaining participant from the room when the call ends', async () => {
  const { caller, calleeClient, callId } = await createConnectedCall(server);

  await leaveCall(caller, callId);

  expect(await calleeClient.waitForDisconnectError()).toMatchObject({ code: 'forbidden' });
});

it('ignores a decline after another device of the user has answered', async () => {
  const { callee, callId } = await createRingingCall(server);
  await joinCall(await createTestUser(server, callee.email), callId);

  await leaveCall(callee, callId);

  expect(await getCall(callee, callId)).toMatchObject({
    state: 'live',
    ownParticipation: { state: 'joined', isOnThisDevice: false },
  });
});

it('continues a group call after its initiator has left', async () => {
  const { owner, member, otherMember, callId } = await createRingingGroupCall(server);
  await joinCall(member, callId);
  await joinCall(otherMember, callId);

  await leaveCall(owner, callId);

  expect(await getCall(member, callId)).toMatchObject({ state: 'live' });
});
