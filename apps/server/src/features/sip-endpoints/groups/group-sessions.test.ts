import { startTestMediaServer } from '@all-one/test-support/test-media-server';
import { connectToPushToTalkRoom, connectToRoom } from '@all-one/test-support/test-room';
import { startTestServer } from '@all-one/test-support/test-server';
import { createGroupWithSipEndpoint, getSessionStatus } from '@all-one/test-support/test-sip';
import { waitUntil } from '@all-one/test-support/wait-until';
import { afterAll, expect, it } from 'vitest';

/** Allows for starting the server's encoder thread. */
const ENCODING_TIMEOUT_MS = 25_000;

const server = await startTestServer();
afterAll(() => server.stop());
const mediaServer = await startTestMediaServer(server);
afterAll(() => mediaServer.stop());

async function createGroupSession() {
  const group = await createGroupWithSipEndpoint(server);
  const { sessionId, room } = await group.endpoint.dial(group.phoneNumber);
  const gatewayClient = await connectToRoom(group.endpoint, room);
  await gatewayClient.startMicrophone();
  return { ...group, sessionId, gatewayClient };
}

async function startTransmission(user, conversationId: string) {
  const client = await connectToPushToTalkRoom(user, conversationId);
  await client.startMicrophone();
  await client.requestSpeakerLock();
}

it('lets the phone hear a member, even its own owner', async () => {
  const { member, conversationId, gatewayClient } = await createGroupSession();

  await startTransmission(member, conversationId);

  expect(await gatewayClient.audio.listUserIdsHeardWith(member.id)).toEqual([member.id]);
});

it("plays the phone to the endpoint's other sessions, and not to itself", async () => {
  const { endpoint, phoneNumber, gatewayClient } = await createGroupSession();
  const otherClient = await connectToRoom(endpoint, (await endpoint.dial(phoneNumber)).room);

  await gatewayClient.requestSpeakerLock();
  await otherClient.audio.waitForAudioFrom(endpoint.id);

  expect(gatewayClient.audio.listHeardUserIds()).toEqual([]);
});

it("denies the phone the speaker lock while its owner's app holds it", async () => {
  const { member, conversationId, gatewayClient } = await createGroupSession();

  await startTransmission(member, conversationId);

  expect(await gatewayClient.requestSpeakerLock()).toMatchObject({ type: 'transmission.denied' });
});

it('shows members that the phone is connected', async () => {
  const { otherMember, sipPath } = await createGroupSession();

  const { endpoints } = await otherMember.callApi('GET', sipPath);

  expect(endpoints).toMatchObject([{ isConnected: true }]);
});

it.each(['owner', 'member'])('tells the %s which endpoint holds the speaker lock', async (role) => {
  const group = await createGroupSession();
  const { conversationId, member } = group;

  await group.gatewayClient.requestSpeakerLock();

  const speaker = { conversationId, userId: member.id, sipEndpointLabel: 'Front desk' };
  expect(await group[role].socket.waitForFrame('speaker.changed')).toMatchObject(speaker);
  expect(await group[role].callApi('GET', '/v1/speakers')).toEqual({ speakers: [speaker] });
});

it("hides the phone from a member who blocks the phone's owner", async () => {
  const { member, otherMember, conversationId, sipPath } = await createGroupSession();
  await otherMember.callApi('PUT', `/v1/blocks/${member.id}`);

  const client = await connectToPushToTalkRoom(otherMember, conversationId);
  const { endpoints } = await otherMember.callApi('GET', sipPath);

  expect(client.listParticipants()).toMatchObject([{ userId: otherMember.id }]);
  expect(endpoints).toMatchObject([{ isConnected: false }]);
});

it("saves the phone's speech with its label and the group's default TTL", async () => {
  const { owner, member, endpoint, conversationId, gatewayClient } = await createGroupSession();
  await owner.callApi('PATCH', `/v1/conversations/${conversationId}`, { defaultTtlSeconds: 300 });
  const listener = await connectToPushToTalkRoom(owner, conversationId);

  const { messageId } = await gatewayClient.requestSpeakerLock();
  await listener.audio.waitForAudioFrom(endpoint.id);
  await gatewayClient.releaseSpeakerLock(messageId);

  const message = await waitUntil(
    async () => (await owner.listMessages(conversationId)).find(({ id }) => id === messageId),
    ENCODING_TIMEOUT_MS,
  );
  expect(message).toMatchObject({
    senderId: member.id,
    ttlSeconds: 300,
    attachment: { sipEndpointLabel: 'Front desk' },
  });
});

it.each([
  ['its permission ends', ({ owner, permissionPath }) => owner.callApi('DELETE', permissionPath)],
  ['the number is removed', ({ owner, sipPath }) => owner.callApi('DELETE', `${sipPath}/number`)],
  ['it is disabled', ({ endpoint }) => endpoint.update({ isDisabled: true })],
  [
    'its owner is removed',
    ({ owner, member, conversationId }) =>
      owner.callApi('DELETE', `/v1/conversations/${conversationId}/members/${member.id}`),
  ],
])('disconnects the phone when %s', async (_description, changeAccess) => {
  const group = await createGroupSession();

  await changeAccess(group);

  expect(await group.gatewayClient.waitForDisconnectError()).toMatchObject({ code: 'forbidden' });
  expect(await getSessionStatus(server, group.sessionId, 'live')).toMatchObject({ state: 'ended' });
});
