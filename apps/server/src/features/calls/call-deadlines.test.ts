import { CALL_RECONNECT_TIMEOUT_MS, CALL_RING_TIMEOUT_MS } from '@all-one/protocol';
import {
  advanceCallTime,
  connectToCall,
  createConnectedCall,
  createConnectedGroupCall,
  createRingingCall,
  createRingingGroupCall,
  getCall,
  joinCall,
} from '@all-one/test-support/test-calls';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, expect, it } from 'vitest';
import { JOIN_DEADLINE_MS } from './join-call';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

function waitForDeadline(user, callId: string) {
  return waitUntil(async () => (await getCall(user, callId)).ownParticipation.deadlineAt);
}

it.each([
  [CALL_RING_TIMEOUT_MS - 1, null],
  [CALL_RING_TIMEOUT_MS, 'missed'],
])('gives a call that has rung for %i ms endReason=%s', async (durationMs, endReason) => {
  const { caller, callId } = await createRingingCall(server);
  await connectToCall(caller, callId);

  await advanceCallTime(server, durationMs);

  expect(await getCall(caller, callId)).toMatchObject({ endReason });
});

it('ends a call whose deadline passed while the server was stopped', async () => {
  const { caller, callId } = await createRingingCall(server);
  await connectToCall(caller, callId);

  await server.restart(() => server.advanceTime(CALL_RING_TIMEOUT_MS));

  await expect.poll(() => getCall(caller, callId)).toMatchObject({ endReason: 'missed' });
});

it('continues a group call that one member misses', async () => {
  const { owner, member, otherMember, callId } = await createRingingGroupCall(server);
  await connectToCall(owner, callId);
  await connectToCall(member, callId);

  await advanceCallTime(server, CALL_RING_TIMEOUT_MS);

  expect(await getCall(otherMember, callId)).toMatchObject({
    state: 'live',
    ownParticipation: { state: 'missed' },
  });
});

it('ends the call as failed if the callee answers but never enters the room', async () => {
  const { caller, callee, callId } = await createRingingCall(server);
  await connectToCall(caller, callId);
  await joinCall(callee, callId);

  await advanceCallTime(server, JOIN_DEADLINE_MS);

  expect(await getCall(caller, callId)).toMatchObject({ endReason: 'failed' });
});

it.each([
  [CALL_RECONNECT_TIMEOUT_MS - 1, null],
  [CALL_RECONNECT_TIMEOUT_MS, 'completed'],
])(
  'gives a call whose callee has been disconnected for %i ms endReason=%s',
  async (durationMs, endReason) => {
    const { caller, callee, calleeClient, callId } = await createConnectedCall(server);
    calleeClient.connection.close();
    await waitForDeadline(callee, callId);

    await advanceCallTime(server, durationMs);

    expect(await getCall(caller, callId)).toMatchObject({ endReason });
  },
);

it('keeps a participant who reconnects before the deadline', async () => {
  const { caller, callee, calleeClient, callId } = await createConnectedCall(server);
  calleeClient.connection.close();
  await waitForDeadline(callee, callId);

  await connectToCall(callee, callId);
  await advanceCallTime(server, CALL_RECONNECT_TIMEOUT_MS);

  expect(await getCall(caller, callId)).toMatchObject({ state: 'live' });
});

it('ends a call whose callee disconnected while the server was stopped', async () => {
  const { caller, callee, calleeClient, callId } = await createConnectedCall(server);

  await server.restart(() => calleeClient.connection.close());
  await waitForDeadline(callee, callId);
  await advanceCallTime(server, CALL_RECONNECT_TIMEOUT_MS);

  expect(await getCall(caller, callId)).toMatchObject({ state: 'ended' });
});

it.each([
  ['caller', 'callee'],
  ['callee', 'caller'],
])('ends a live direct call when the %s blocks the %s', async (blockerRole, blockedRole) => {
  const call = await createConnectedCall(server);

  await call[blockerRole].callApi('PUT', `/v1/blocks/${call[blockedRole].id}`);

  await expect
    .poll(() => getCall(call[blockedRole], call.callId))
    .toMatchObject({ endReason: 'completed' });
});

it('ends the part of a participant who is removed from the group', async () => {
  const { owner, member, conversationId, callId } = await createConnectedGroupCall(server);

  await owner.callApi('DELETE', `/v1/conversations/${conversationId}/members/${member.id}`);

  await expect
    .poll(async () => (await getCall(owner, callId)).participants)
    .toContainEqual({ userId: member.id, state: 'left' });
});
