import { createDirectConversation, createGroup } from '@all-one/test-support/test-conversations';
import { listPushPayloads } from '@all-one/test-support/test-push';
import { startTestServer } from '@all-one/test-support/test-server';
import { TestSocket } from '@all-one/test-support/test-socket';
import { createTestUser, TestUser } from '@all-one/test-support/test-user';
import { afterAll, describe, expect, it } from 'vitest';

const server = await startTestServer();
const otherProcess = await server.startProcess();
afterAll(async () => {
  await otherProcess.stop();
  await server.stop();
});

describe.each([
  ["the sender's", server.url],
  ['another', otherProcess.url],
])('for a socket on %s server process', (_description, url) => {
  async function connectDevice(user: TestUser) {
    const { accessToken } = user;
    return new TestUser(server, { user, accessToken }, await TestSocket.connect(url, accessToken));
  }

  it('pushes a direct message once, without registration', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    await sender.callApi('PATCH', '/v1/me', { displayName: 'Maya' });
    const device = await connectDevice(recipient);

    const { sequence } = await sender.sendMessage(conversationId, { body: 'Lunch?' });

    expect(await listPushPayloads(device)).toEqual([
      {
        to: recipient.id,
        title: 'Maya',
        body: 'Lunch?',
        data: { type: 'message', id: conversationId, sequence },
      },
    ]);
  });

  it('names the group and the sender of a group message', async () => {
    const { owner, member, conversationId } = await createGroup(server);
    await owner.callApi('PATCH', '/v1/me', { displayName: 'Maya' });
    const device = await connectDevice(member);

    await owner.sendMessage(conversationId, { body: 'Lunch?' });

    expect(await listPushPayloads(device)).toMatchObject([
      { title: 'Trail crew', body: 'Maya: Lunch?' },
    ]);
  });

  it("pushes nothing to the sender's other devices", async () => {
    const { sender, conversationId } = await createDirectConversation(server);
    const device = await connectDevice(sender);

    await sender.sendMessage(conversationId);

    expect(await listPushPayloads(device)).toEqual([]);
  });

  it('pushes nothing for a system message', async () => {
    const { owner, member, conversationId } = await createGroup(server);
    const device = await connectDevice(member);

    await owner.callApi('PATCH', `/v1/conversations/${conversationId}`, { title: 'Summit' });

    expect(await listPushPayloads(device)).toEqual([]);
  });

  it('does not push a message again when it is edited', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    const device = await connectDevice(recipient);
    const message = await sender.sendMessage(conversationId);

    await sender.changeMessage(message, { type: 'message.edit', body: 'Edited' });

    expect(await listPushPayloads(device)).toHaveLength(1);
  });

  it('does not push a message again when its send is retried', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    const device = await connectDevice(recipient);
    const message = await sender.sendMessage(conversationId);

    await sender.sendMessage(conversationId, { messageId: message.id });

    expect(await listPushPayloads(device)).toHaveLength(1);
  });

  it('pushes no direct message to a user whom the sender blocks', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    await sender.callApi('PUT', `/v1/blocks/${recipient.id}`);
    const device = await connectDevice(recipient);

    await sender.sendMessage(conversationId);

    expect(await listPushPayloads(device)).toEqual([]);
  });
});

it('skips only the group member who blocks the sender', async () => {
  const { owner, member, otherMember, conversationId } = await createGroup(server);
  await member.callApi('PUT', `/v1/blocks/${owner.id}`);

  await owner.sendMessage(conversationId);

  expect(await listPushPayloads(member)).toEqual([]);
  expect(await listPushPayloads(otherMember)).toHaveLength(1);
});

it('pushes nothing from a group request whose inviter is blocked', async () => {
  const { owner, member, conversationId } = await createGroup(server);
  const invitee = await createTestUser(server);
  await owner.callApi('POST', `/v1/conversations/${conversationId}/members`, {
    memberIds: [invitee.id],
  });
  await invitee.callApi('PUT', `/v1/blocks/${owner.id}`);

  await member.sendMessage(conversationId);

  expect(await listPushPayloads(invitee)).toEqual([]);
});

it('pushes nothing from a muted conversation', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await recipient.callApi('PATCH', `/v1/conversations/${conversationId}/membership`, {
    isMuted: true,
  });

  await sender.sendMessage(conversationId);

  expect(await listPushPayloads(recipient)).toEqual([]);
});

it.each([
  [{ hasMessageNotifications: false }, []],
  [{ hasMessagePreviews: false }, [{ body: 'New message' }]],
])('honours the setting %j', async (settings, expectedPayloads) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await recipient.callApi('PATCH', '/v1/me', settings);

  await sender.sendMessage(conversationId);

  expect(await listPushPayloads(recipient)).toMatchObject(expectedPayloads);
});

it('pushes no content for a message with a TTL', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);

  await sender.sendMessage(conversationId, { ttlSeconds: 30 });

  expect(await listPushPayloads(recipient)).toMatchObject([{ body: 'New message' }]);
});
