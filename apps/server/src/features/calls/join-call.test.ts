import { MAX_CALL_PARTICIPANTS } from '@all-one/protocol';
import { holdConversationLock } from '@all-one/test-support/hold-row-lock';
import {
  createRingingCall,
  createRingingGroupCall,
  getCall,
  joinCall,
  leaveCall,
  listCalls,
  startCall,
} from '@all-one/test-support/test-calls';
import {
  createDirectConversation,
  createLargeGroup,
} from '@all-one/test-support/test-conversations';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

function requestJoin(user, callId: string) {
  return user.sendRequest('POST', `/v1/calls/${callId}/join`);
}

async function createFullCall() {
  const { users, conversationId } = await createLargeGroup(server, MAX_CALL_PARTICIPANTS + 1);
  const { callId } = await startCall(users[0], conversationId);
  await Promise.all(users.slice(1, -1).map((user) => joinCall(user, callId)));
  return { callId, participant: users[0], ninthUser: users.at(-1) };
}

it('makes the call live when the callee answers', async () => {
  const { caller, callee, callId } = await createRingingCall(server);

  await joinCall(callee, callId);

  expect(await getCall(caller, callId)).toMatchObject({
    state: 'live',
    answeredAt: server.getTime().toISOString(),
  });
});

it('gives two users who call each other at once one live call', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const lock = await holdConversationLock(server, conversationId);

  const requests = [startCall(sender, conversationId), startCall(recipient, conversationId)];
  await lock.waitForWaiters(2);
  await lock.releaseLock();
  await Promise.all(requests);

  expect(await listCalls(recipient)).toMatchObject([{ state: 'live' }]);
  expect(await recipient.listMessages(conversationId)).toEqual([]);
});

it("lets only one of a user's devices answer", async () => {
  const { callee, callId } = await createRingingCall(server);
  const tablet = await createTestUser(server, callee.email);

  const responses = await Promise.all([requestJoin(callee, callId), requestJoin(tablet, callId)]);

  expect(responses.map(({ body }) => body.code).sort()).toEqual(['already_in_call', undefined]);
});

it('gives a device that has already joined new room access, even if the call is full', async () => {
  const { callId, participant } = await createFullCall();

  const response = await joinCall(participant, callId);

  expect(response).toMatchObject({ callId, room: { url: mediaServer.config.MEDIA_PUBLIC_URL } });
});

it('refuses the ninth participant', async () => {
  const { callId, ninthUser } = await createFullCall();

  const response = await requestJoin(ninthUser, callId);

  expect(response).toMatchObject({ status: 409, body: { code: 'call_full' } });
});

it('refuses to ring a member into a full call', async () => {
  const { callId, participant, ninthUser } = await createFullCall();
  await leaveCall(ninthUser, callId);

  const response = await participant.sendRequest('POST', `/v1/calls/${callId}/invitations`, {
    userId: ninthUser.id,
  });

  expect(response.body.code).toBe('call_full');
});

it('admits the ninth member once a participant has left', async () => {
  const { callId, participant, ninthUser } = await createFullCall();
  await leaveCall(participant, callId);

  const response = await requestJoin(ninthUser, callId);

  expect(response.status).toBe(200);
});

it('lets a member who declined join the call in progress', async () => {
  const { member, otherMember, conversationId, callId } = await createRingingGroupCall(server);
  await joinCall(otherMember, callId);
  await leaveCall(member, callId);

  await startCall(member, conversationId);

  expect(await listCalls(member)).toMatchObject([
    { id: callId, ownParticipation: { state: 'joined' } },
  ]);
});

it('refuses to join a call that has ended', async () => {
  const { caller, callee, callId } = await createRingingCall(server);
  await leaveCall(caller, callId);

  const response = await requestJoin(callee, callId);

  expect(response).toMatchObject({ status: 410, body: { code: 'call_ended' } });
});

it('rings nobody for a user who is already in another call', async () => {
  const { caller } = await createRingingCall(server);
  const friend = await createTestUser(server);
  const { id } = await caller.callApi('POST', '/v1/conversations', {
    type: 'direct',
    memberIds: [friend.id],
  });

  const response = await caller.sendRequest('POST', `/v1/conversations/${id}/calls`);

  expect(response.body.code).toBe('already_in_call');
  expect(await listCalls(friend)).toEqual([]);
});
