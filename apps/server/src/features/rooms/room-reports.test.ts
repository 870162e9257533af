import { CALL_RECONNECT_TIMEOUT_MS } from '@all-one/protocol';
import {
  advanceCallTime,
  createConnectedCall,
  createConnectedGroupCall,
  createRingingCall,
  createRingingGroupCall,
  getCall,
  joinCall,
  leaveCall,
} from '@all-one/test-support/test-calls';
import { createDirectRequest } from '@all-one/test-support/test-conversations';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { connectToPushToTalkRoom, connectToRoom } from '@all-one/test-support/test-room';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

function listRoomRows(roomId: string) {
  return server.queryRows('SELECT FROM rooms WHERE id = $1', [roomId]);
}

describe.each([
  [
    'is removed from the group',
    ({ owner, member, conversationId }) =>
      owner.callApi('DELETE', `/v1/conversations/${conversationId}/members/${member.id}`),
  ],
  [
    'has their device revoked',
    ({ member }) =>
      member.callApi('POST', '/v1/auth/revocations', { refreshToken: member.refreshToken }),
  ],
  ['deletes their account', ({ member }) => member.callApi('DELETE', '/v1/me')],
  ['hangs up', ({ member, callId }) => leaveCall(member, callId)],
])('a participant who %s', (_description, endAccess) => {
  it('is disconnected while the others keep their audio', async () => {
    const call = await createConnectedGroupCall(server);

    await endAccess(call);

    expect(await call.memberClient.waitForDisconnectError()).toMatchObject({ code: 'forbidden' });
    await call.ownerClient.audio.waitForAudioFrom(call.otherMember.id);
  });

  it('cannot enter the room with a token that has not expired', async () => {
    const call = await createRingingGroupCall(server);
    const { room } = await joinCall(call.member, call.callId);

    await endAccess(call);

    await expect(connectToRoom(call.member, room)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

it.each(['memberClient', 'otherMemberClient'])(
  'plays %s only the third participant after a block between the two',
  async (clientName) => {
    const call = await createConnectedGroupCall(server);
    const client = call[clientName];
    await waitUntil(() => client.listParticipants().length === 3);

    await call.member.callApi('PUT', `/v1/blocks/${call.otherMember.id}`);
    await waitUntil(() => client.listParticipants().length === 2);

    expect(await client.audio.listUserIdsHeardWith(call.owner.id)).toEqual([call.owner.id]);
  },
);

it('hides a listener who has not accepted the conversation', async () => {
  const { sender, recipient, conversationId } = await createDirectRequest(server);
  await connectToPushToTalkRoom(recipient, conversationId);

  const senderClient = await connectToPushToTalkRoom(sender, conversationId);

  expect(senderClient.listParticipants()).toMatchObject([{ userId: sender.id }]);
});

it("does not restore an ended call's room for a late join", async () => {
  const { caller, callId, room } = await createRingingCall(server);
  await leaveCall(caller, callId);

  await connectToRoom(caller, room).catch(() => undefined);

  expect(await listRoomRows(callId)).toEqual([]);
});

it('continues a call whose media server timed out but is still running', async () => {
  const { caller, callId } = await createConnectedCall(server);

  await server.queryRows('DELETE FROM media_servers');
  await waitUntil(async () => (await listRoomRows(callId)).length > 0);
  await waitUntil(async () => !(await getCall(caller, callId)).ownParticipation.deadlineAt);
  await advanceCallTime(server, CALL_RECONNECT_TIMEOUT_MS);

  expect(await getCall(caller, callId)).toMatchObject({ state: 'live' });
});

it('tells the participants to reconnect if their room has moved to another media server', async () => {
  const { callerClient, calleeClient, callId } = await createConnectedCall(server);
  const otherMediaServer = await startTestMediaServer(server);
  onTestFinished(() => otherMediaServer.stop());
  await server.queryRows(
    'UPDATE rooms SET media_server_id = (SELECT id FROM media_servers WHERE url = $1) WHERE id = $2',
    [otherMediaServer.config.MEDIA_PUBLIC_URL, callId],
  );

  calleeClient.connection.close();

  expect(await callerClient.waitForDisconnectError()).toMatchObject({ code: 'media_unavailable' });
});
