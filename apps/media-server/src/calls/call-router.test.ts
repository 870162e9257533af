import { MAX_CALL_PARTICIPANTS } from '@all-one/protocol';
import {
  connectToCall,
  createConnectedGroupCall,
  leaveCall,
  startCall,
} from '@all-one/test-support/test-calls';
import { createLargeGroup } from '@all-one/test-support/test-conversations';
import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { fetchPushToTalkAccess, TestRoomClient } from '@all-one/test-support/test-room';
import { startTestServer } from '@all-one/test-support/test-server';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, expect, it, vi } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

async function createFullCall() {
  const { users, conversationId } = await createLargeGroup(server, MAX_CALL_PARTICIPANTS + 1);
  const { callId } = await startCall(users[0], conversationId);
  const clients = await Promise.all(users.slice(0, -1).map((user) => connectToCall(user, callId)));
  return { callId, clients, ninthUser: users.at(-1) };
}

/** Connects `users` in order, and returns whether the answer to each asks for DTX. */
async function listDtxRequests(users, fetchAccess) {
  const dtxRequests = [];
  for (const user of users) {
    const { connection } = new TestRoomClient(user, await fetchAccess(user));
    const acceptAnswer = vi.spyOn(connection.peer, 'acceptAnswer');
    await connection.open();
    dtxRequests.push(acceptAnswer.mock.lastCall[0].includes('usedtx=1'));
  }
  return dtxRequests;
}

function listUserIds(clients) {
  return clients.map(({ user }) => user.id).sort();
}

it('forwards to each of eight participants the audio of the other seven only', async () => {
  const { clients } = await createFullCall();
  const expected = clients.map((client) => listUserIds(clients.filter((item) => item !== client)));

  await expect.poll(() => clients.map(({ audio }) => audio.listHeardUserIds())).toEqual(expected);
});

it('gives the track of a participant who left to the next one who joins', async () => {
  const {
    callId,
    clients: [leavingClient, ...remainingClients],
    ninthUser,
  } = await createFullCall();
  await leaveCall(leavingClient.user, callId);

  const newClient = await connectToCall(ninthUser, callId);

  await expect
    .poll(() => newClient.audio.listHeardUserIds())
    .toEqual(listUserIds(remainingClients));
  await expect.poll(() => remainingClients[0].audio.listHeardUserIds()).toContain(ninthUser.id);
});

it('does not forward a muted participant who keeps sending', async () => {
  const {
    owner,
    ownerClient,
    memberClient,
    otherMemberClient: listener,
  } = await createConnectedGroupCall(server);

  memberClient.connection.sendCommand({ type: 'mute', isMuted: true });
  await waitUntil(() => ownerClient.listParticipants().some(({ isMuted }) => isMuted));

  expect(await listener.audio.listUserIdsHeardWith(owner.id)).toEqual([owner.id]);
});

it("asks for DTX from a call's third participant on", async () => {
  const { users, conversationId } = await createLargeGroup(server, 3);
  const fetchAccess = async (user) => (await startCall(user, conversationId)).room;

  expect(await listDtxRequests(users, fetchAccess)).toEqual([false, false, true]);
});

it('asks for no DTX in a push-to-talk room, which records every packet', async () => {
  const { users, conversationId } = await createLargeGroup(server, 3);
  const fetchAccess = (user) => fetchPushToTalkAccess(user, conversationId);

  expect(await listDtxRequests(users, fetchAccess)).toEqual([false, false, false]);
});
