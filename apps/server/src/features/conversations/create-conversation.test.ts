import { randomUUID } from 'node:crypto';
import { MAX_TITLE_LENGTH } from '@all-one/protocol';
import { createGroup } from '@all-one/test-support/test-conversations';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser, createTestUsers } from '@all-one/test-support/test-user';
import { afterAll, describe, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

it("takes the default TTL from the creator's settings", async () => {
  const [creator, peer] = await createTestUsers(server, 2);
  await creator.callApi('PATCH', '/v1/me', { defaultTtlSeconds: 300 });

  const conversation = await creator.callApi('POST', '/v1/conversations', {
    type: 'direct',
    memberIds: [peer.id],
  });

  expect(conversation.defaultTtlSeconds).toBe(300);
});

it('makes the creator of a group its owner', async () => {
  const { owner, member, conversationId } = await createGroup(server);

  const { members } = await member.getConversation(conversationId);

  expect(members).toMatchObject([
    { id: owner.id, role: 'owner' },
    { role: 'member' },
    { role: 'member' },
  ]);
});

it('adds a user once who is listed twice', async () => {
  const [owner, member] = await createTestUsers(server, 2);

  const group = await owner.callApi('POST', '/v1/conversations', {
    type: 'group',
    title: 'Group',
    memberIds: [member.id, member.id.toUpperCase()],
  });

  expect(group.members).toHaveLength(2);
});

describe.each(['direct', 'group'])('with type=%s', (type) => {
  it.each([
    ['nobody', () => [], 400],
    ['the caller', (user) => [user.id], 400],
    ['an unknown user', () => [randomUUID()], 404],
  ])('refuses memberIds that name %s', async (_name, getMemberIds, status) => {
    const user = await createTestUser(server);

    const response = await user.sendRequest('POST', '/v1/conversations', {
      type,
      title: 'Group',
      memberIds: getMemberIds(user),
    });

    expect(response.status).toBe(status);
  });
});

it.each([
  [0, 400],
  [MAX_TITLE_LENGTH, 200],
  [MAX_TITLE_LENGTH + 1, 400],
])('answers a title of %i code points with status %i', async (length, status) => {
  const [owner, member] = await createTestUsers(server, 2);

  const response = await owner.sendRequest('POST', '/v1/conversations', {
    type: 'group',
    title: '😀'.repeat(length),
    memberIds: [member.id],
  });

  expect(response.status).toBe(status);
});
