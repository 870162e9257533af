import { createDirectConversation, createGroup } from '@all-one/test-support/test-conversations';
import { sendImage } from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser } from '@all-one/test-support/test-user';
import { afterAll, describe, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

/** `earlierMessage` is from the blocked user, and precedes the block. */
async function createBlock() {
  const {
    sender: blocked,
    recipient: blocker,
    conversationId,
  } = await createDirectConversation(server);
  const earlierMessage = await blocked.sendMessage(conversationId);
  await blocker.callApi('PUT', `/v1/blocks/${blocked.id}`);
  return { blocked, blocker, conversationId, earlierMessage };
}

describe.each([
  ['blocked', 'blocker'],
  ['blocker', 'blocked'],
])('from the %s user to the %s user', (sourceRole, targetRole) => {
  async function createBlockedPair() {
    const block = await createBlock();
    return { ...block, source: block[sourceRole], target: block[targetRole] };
  }

  it('acknowledges a message, but neither delivers nor serves it', async () => {
    const { source, target, conversationId } = await createBlockedPair();

    const message = await source.sendMessage(conversationId);

    expect(await target.listEvents('message.changed')).not.toContainEqual({
      type: 'message.changed',
      message,
    });
    expect(await target.listMessages(conversationId)).not.toContainEqual(message);
  });

  it('does not serve an image', async () => {
    const { source, target, conversationId } = await createBlockedPair();

    const { attachment } = await sendImage(source, conversationId);

    expect(await target.sendRequest('GET', `/v1/attachments/${attachment.id}`)).toMatchObject({
      status: 404,
    });
  });

  it.each(['conversation.typing', 'conversation.read'])('does not relay %s', async (type) => {
    const { source, target, conversationId } = await createBlockedPair();

    await source.executeCommand({ type, conversationId, sequence: 1 });

    const events = await target.listEvents(type);
    expect(events.filter((event) => event.sequence !== 0)).toEqual([]);
  });

  it('does not show a reaction', async () => {
    const { source, target, conversationId, earlierMessage } = await createBlockedPair();

    await source.changeMessage(earlierMessage, { type: 'message.react', emoji: '👍' });

    expect(await target.listMessages(conversationId)).toEqual([earlierMessage]);
  });

  it("does not change the conversation's default TTL", async () => {
    const { source, target, conversationId } = await createBlockedPair();

    await source.callApi('PATCH', `/v1/conversations/${conversationId}`, { defaultTtlSeconds: 30 });

    expect((await target.getConversation(conversationId)).defaultTtlSeconds).toBeNull();
  });

  it('leaves the user out of a new group', async () => {
    const { source, target } = await createBlockedPair();
    const friend = await createTestUser(server);

    const group = await source.callApi('POST', '/v1/conversations', {
      type: 'group',
      title: 'Group',
      memberIds: [target.id, friend.id],
    });
    await target.waitForPendingEvents();

    expect(group.members).toMatchObject([{ id: source.id }, { id: friend.id }]);
    expect(JSON.stringify(target.socket.frames)).not.toContain(group.id);
  });
});

it('does not add the blocker to an existing group', async () => {
  const { owner, conversationId } = await createGroup(server);
  const blocker = await createTestUser(server);
  await blocker.callApi('PUT', `/v1/blocks/${owner.id}`);

  await owner.callApi('POST', `/v1/conversations/${conversationId}/members`, {
    memberIds: [blocker.id],
  });

  expect(await blocker.callApi('GET', '/v1/conversations')).toMatchObject({ conversations: [] });
});

it('sends the blocked user no event', async () => {
  const { sender, recipient } = await createDirectConversation(server);
  await sender.waitForPendingEvents();
  const expected = [...sender.socket.frames];

  await recipient.callApi('PUT', `/v1/blocks/${sender.id}`);
  await sender.waitForPendingEvents();

  expect(sender.socket.frames).toEqual(expected);
});

it('shows the blocker as offline', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const getOnlineUserIds = await sender.watchPresence(conversationId);
  await expect.poll(getOnlineUserIds).toEqual([recipient.id]);

  await recipient.callApi('PUT', `/v1/blocks/${sender.id}`);

  await expect.poll(getOnlineUserIds).toEqual([]);
});

it('does not show the blocker an edit of an earlier message', async () => {
  const { blocked, blocker, conversationId, earlierMessage } = await createBlock();

  await blocked.changeMessage(earlierMessage, { type: 'message.edit', body: 'Edited' });

  expect(await blocker.listMessages(conversationId)).toEqual([earlierMessage]);
});

it('applies an edit of a message that only the blocked user sees', async () => {
  const { blocked, conversationId } = await createBlock();
  const message = await blocked.sendMessage(conversationId);

  const frame = await blocked.changeMessage(message, { type: 'message.edit', body: 'Edited' });

  expect(frame.message.body).toBe('Edited');
});

it('lets the blocked user delete an earlier message for everyone', async () => {
  const { blocked, blocker, conversationId, earlierMessage } = await createBlock();

  await blocked.changeMessage(earlierMessage, { type: 'message.delete' });

  expect(await blocker.listMessages(conversationId)).toMatchObject([{ body: null }]);
});

it('after unblocking, shows new messages but not those sent during the block', async () => {
  const { blocked, blocker, conversationId, earlierMessage } = await createBlock();
  await blocked.sendMessage(conversationId);

  await blocker.callApi('DELETE', `/v1/blocks/${blocked.id}`);
  const laterMessage = await blocked.sendMessage(conversationId);

  expect(await blocker.listMessages(conversationId)).toEqual([earlierMessage, laterMessage]);
});
