import { holdMembershipLock } from '@all-one/test-support/hold-row-lock';
import {
  acceptConversation,
  createDirectConversation,
  createDirectRequest,
  sendNumberedMessages,
} from '@all-one/test-support/test-conversations';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUsers } from '@all-one/test-support/test-user';
import { afterAll, describe, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function getReadSequence(viewer, conversationId: string, userId: string) {
  const { members } = await viewer.getConversation(conversationId);
  return members.find((member) => member.id === userId).lastReadSequence;
}

describe('a request from a non-contact', () => {
  it('starts unaccepted', async () => {
    const { sender, recipient, conversationId } = await createDirectRequest(server);

    expect(await recipient.getConversation(conversationId)).toMatchObject({
      isAccepted: false,
      inviterId: sender.id,
    });
  });

  it('is accepted by a reply', async () => {
    const { recipient, conversationId } = await createDirectRequest(server);

    await recipient.sendMessage(conversationId);

    expect(await recipient.getConversation(conversationId)).toMatchObject({ isAccepted: true });
  });

  it.each(['conversation.read', 'conversation.typing'])(
    'sends the sender no %s event',
    async (type) => {
      const { sender, recipient, conversationId } = await createDirectRequest(server);
      const { sequence } = await sender.sendMessage(conversationId);

      await recipient.executeCommand({ type, conversationId, sequence });

      expect(await sender.listEvents(type)).toEqual([]);
    },
  );

  it('withholds the read sequence until it is accepted', async () => {
    const { sender, recipient, conversationId } = await createDirectRequest(server);
    const { sequence } = await sender.sendMessage(conversationId);
    await recipient.executeCommand({ type: 'conversation.read', conversationId, sequence });
    expect(await getReadSequence(sender, conversationId, recipient.id)).toBe(0);

    await acceptConversation(recipient, conversationId);

    expect(await getReadSequence(sender, conversationId, recipient.id)).toBe(sequence);
  });

  it.each([
    ['markRead', 'accept'],
    ['accept', 'markRead'],
  ])('shares the read sequence if %s is in progress when %s starts', async (first, second) => {
    const { sender, recipient, conversationId } = await createDirectRequest(server);
    const { sequence } = await sender.sendMessage(conversationId);
    const actions = {
      markRead: () =>
        recipient.executeCommand({ type: 'conversation.read', conversationId, sequence }),
      accept: () => acceptConversation(recipient, conversationId),
    };
    const lock = await holdMembershipLock(server, conversationId, recipient.id);

    const firstRequest = actions[first]();
    await lock.waitForWaiters(1);
    const secondRequest = actions[second]();
    await lock.waitForWaiters(2);
    await lock.releaseLock();
    await Promise.all([firstRequest, secondRequest]);

    expect(await getReadSequence(sender, conversationId, recipient.id)).toBe(sequence);
  });

  it('sends no read event when it is accepted unread', async () => {
    const { sender, recipient, conversationId } = await createDirectRequest(server);
    await sender.sendMessage(conversationId);

    await acceptConversation(recipient, conversationId);

    expect(await sender.listEvents('conversation.read')).toEqual([]);
  });

  it('withholds the online state until it is accepted', async () => {
    const { sender, recipient, conversationId } = await createDirectRequest(server);
    await expect
      .poll(() => server.queryRows('SELECT FROM presences WHERE user_id = $1', [recipient.id]))
      .toHaveLength(1);
    const getOnlineUserIds = await sender.watchPresence(conversationId);
    await expect.poll(getOnlineUserIds).toEqual([]);

    await acceptConversation(recipient, conversationId);

    await expect.poll(getOnlineUserIds).toEqual([recipient.id]);
  });
});

it.each(['direct', 'group'])('accepts a %s conversation from a contact at once', async (type) => {
  const [creator, user] = await createTestUsers(server, 2);
  await user.callApi('PUT', `/v1/contacts/${creator.id}`);

  const { id } = await creator.callApi('POST', '/v1/conversations', {
    type,
    title: 'Group',
    memberIds: [user.id],
  });

  expect(await user.getConversation(id)).toMatchObject({ isAccepted: true });
});

it.each([
  ['backwards', 1],
  ['past the newest message', 1000],
])('does not move the read sequence %s', async (_name, sequence) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await sendNumberedMessages(sender, conversationId, 2);
  await recipient.executeCommand({ type: 'conversation.read', conversationId, sequence: 2 });

  await recipient.executeCommand({ type: 'conversation.read', conversationId, sequence });

  expect(await getReadSequence(sender, conversationId, recipient.id)).toBe(2);
});

it.each(['isMuted', 'isPinned'])('sets %s for the caller only', async (field) => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);

  await sender.callApi('PATCH', `/v1/conversations/${conversationId}/membership`, {
    [field]: true,
  });

  expect(await sender.getConversation(conversationId)).toHaveProperty(field, true);
  expect(await recipient.getConversation(conversationId)).toHaveProperty(field, false);
});
