import { CALL_HISTORY_LENGTH } from '@all-one/protocol';
import {
  createRingingCall,
  createRingingGroupCall,
  leaveCall,
  listCalls,
} from '@all-one/test-support/test-calls';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

it('hides an ended call from a member who was added later', async () => {
  const { owner, callId, conversationId } = await createRingingGroupCall(server);
  await leaveCall(owner, callId);
  const newMember = await createTestUser(server);
  await owner.callApi('POST', `/v1/conversations/${conversationId}/members`, {
    memberIds: [newMember.id],
  });

  const response = await newMember.sendRequest('GET', `/v1/calls/${callId}`);

  expect(response.status).toBe(404);
});

it('keeps the newest call in a full history', async () => {
  const { caller, callId, conversationId } = await createRingingCall(server);
  await leaveCall(caller, callId);
  await server.queryRows(
    `WITH old_calls AS (
      INSERT INTO calls (conversation_id, initiator_id, state, end_reason, created_at, ended_at)
      SELECT $1, $2, 'ended', 'missed', 'epoch', 'epoch' FROM generate_series(1, $3) RETURNING id
    )
    INSERT INTO call_participants
      (call_id, user_id, inviter_id, state, has_entered_room, is_silenced, is_hidden, added_at)
    SELECT id, $2, $2, 'left', true, false, false, 'epoch' FROM old_calls`,
    [conversationId, caller.id, CALL_HISTORY_LENGTH],
  );

  const calls = await listCalls(caller);

  expect(calls).toHaveLength(CALL_HISTORY_LENGTH);
  expect(calls[0].id).toBe(callId);
});
