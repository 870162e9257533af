import { CALL_RING_TIMEOUT_MS } from '@all-one/protocol';
import {
  advanceCallTime,
  connectToCall,
  createRingingCall,
  getCall,
  listCalls,
  startCall,
} from '@all-one/test-support/test-calls';
import { createDirectConversation, createGroup } from '@all-one/test-support/test-conversations';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, describe, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

/** Calls `callee` from a new user, and returns the call as that user sees it. */
async function callFromNewUser(callee) {
  const caller = await createTestUser(server);
  const { id } = await caller.callApi('POST', '/v1/conversations', {
    type: 'direct',
    memberIds: [callee.id],
  });
  const { callId } = await startCall(caller, id);
  return getCall(caller, callId);
}

it("tells each of the callee's devices of the call", async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const tablet = await createTestUser(server, recipient.email);

  const { callId } = await startCall(sender, conversationId);

  expect(await recipient.listEvents('call.changed')).toMatchObject([{ callId }]);
  expect(await tablet.listEvents('call.changed')).toMatchObject([{ callId }]);
});

it.each(['caller', 'callee'])('ends a call to the %s of another call as busy', async (role) => {
  const otherCall = await createRingingCall(server);

  const call = await callFromNewUser(otherCall[role]);

  expect(call).toMatchObject({ state: 'ended', endReason: 'busy' });
});

it('does not make a user busy with a call that is silenced', async () => {
  const callee = await createTestUser(server);
  await callee.callApi('PATCH', '/v1/me', { isSilencingUnknownCallers: true });
  await callFromNewUser(callee);

  const call = await callFromNewUser(callee);

  expect(call.state).toBe('ringing');
});

it('silences the call for a member who has muted the group', async () => {
  const { owner, member, conversationId } = await createGroup(server);
  await member.callApi('PATCH', `/v1/conversations/${conversationId}/membership`, {
    isMuted: true,
  });

  const { callId } = await startCall(owner, conversationId);

  expect(await getCall(member, callId)).toMatchObject({
    ownParticipation: { state: 'ringing', isSilenced: true },
  });
});

it("does not ring a group's member who has blocked the caller", async () => {
  const { owner, member, otherMember, conversationId } = await createGroup(server);
  await member.callApi('PUT', `/v1/blocks/${owner.id}`);

  await startCall(owner, conversationId);

  expect(await listCalls(member)).toEqual([]);
  expect(await listCalls(otherMember)).toMatchObject([{ state: 'ringing' }]);
});

describe.each([
  ['callee', 'caller'],
  ['caller', 'callee'],
])('a direct call whose %s has blocked the %s', (blockerRole, blockedRole) => {
  async function createBlockedCall() {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    const users = { caller: sender, callee: recipient };
    await users[blockerRole].callApi('PUT', `/v1/blocks/${users[blockedRole].id}`);
    const { callId } = await startCall(sender, conversationId);
    return { ...users, conversationId, callId };
  }

  it('seems to the caller to ring until it is missed', async () => {
    const { caller, callId } = await createBlockedCall();
    await connectToCall(caller, callId);

    await advanceCallTime(server, CALL_RING_TIMEOUT_MS - 1);
    const callBeforeTimeout = await getCall(caller, callId);
    await advanceCallTime(server, 1);

    expect(callBeforeTimeout.state).toBe('ringing');
    expect(await getCall(caller, callId)).toMatchObject({ endReason: 'missed' });
  });

  it('gives the callee no event, history entry or message', async () => {
    const { callee, conversationId } = await createBlockedCall();

    await advanceCallTime(server, CALL_RING_TIMEOUT_MS);

    expect(await callee.listEvents('call.changed')).toEqual([]);
    expect(await listCalls(callee)).toEqual([]);
    expect(await callee.listMessages(conversationId)).toEqual([]);
  });

  it('does not connect when the callee calls at the same time', async () => {
    const { caller, callee, conversationId, callId } = await createBlockedCall();

    await callee.sendRequest('POST', `/v1/conversations/${conversationId}/calls`);

    expect(await getCall(caller, callId)).toMatchObject({ state: 'ringing' });
  });

  it('does not make the callee busy', async () => {
    const { callee } = await createBlockedCall();

    const call = await callFromNewUser(callee);

    expect(call.state).toBe('ringing');
  });
});
