import { createGroup } from '@all-one/test-support/test-conversations';
import { startTestServer } from '@all-one/test-support/test-server';
import type { TestUser } from '@all-one/test-support/test-user';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

function syncConversations(user: TestUser, cachedHashes: string[]) {
  return user.callApi('POST', '/v1/conversations/syncs', { cachedHashes });
}

async function createSyncedGroup() {
  const group = await createGroup(server);
  const { changed } = await syncConversations(group.member, []);
  return { ...group, hash: changed[0].hash };
}

it('returns every conversation to a device that has none', async () => {
  const { member } = await createGroup(server);
  const { syncEpoch, conversations } = await member.callApi('GET', '/v1/conversations');

  expect(await syncConversations(member, [])).toEqual({
    syncEpoch,
    changed: [{ conversation: conversations[0], hash: expect.any(String) }],
    unchangedIds: [],
  });
});

it('returns only the id of an unchanged conversation', async () => {
  const { member, conversationId, hash } = await createSyncedGroup();

  expect(await syncConversations(member, [hash])).toMatchObject({
    changed: [],
    unchangedIds: [conversationId],
  });
});

it.each([
  ['a message', ({ owner, conversationId }) => owner.sendMessage(conversationId)],
  ['a profile change', ({ owner }) => owner.callApi('PATCH', '/v1/me', { displayName: 'Maya' })],
  [
    'a read receipt',
    ({ otherMember, conversationId }) =>
      otherMember.executeCommand({ type: 'conversation.read', conversationId, sequence: 1 }),
  ],
])('returns the conversation again after %s', async (_name, changeGroup) => {
  const group = await createSyncedGroup();

  await changeGroup(group);

  expect(await syncConversations(group.member, [group.hash])).toMatchObject({
    changed: [{ conversation: { id: group.conversationId } }],
    unchangedIds: [],
  });
});

it('omits a conversation that the caller has left', async () => {
  const { member, conversationId, hash } = await createSyncedGroup();

  await member.callApi('DELETE', `/v1/conversations/${conversationId}/members/${member.id}`);

  expect(await syncConversations(member, [hash])).toMatchObject({ changed: [], unchangedIds: [] });
});
