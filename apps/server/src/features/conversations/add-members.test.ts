import { MAX_GROUP_MEMBERS } from '@all-one/protocol';
import { createDirectConversation, createGroup } from '@all-one/test-support/test-conversations';
import { sendImage } from '@all-one/test-support/test-images';
import { startTestServer } from '@all-one/test-support/test-server';
import { createTestUser, createTestUsers } from '@all-one/test-support/test-user';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

function addMembers(caller, conversationId: string, memberIds: string[]) {
  return caller.sendRequest('POST', `/v1/conversations/${conversationId}/members`, { memberIds });
}

describe('a new member', () => {
  async function addMemberAfterImage() {
    const { owner, conversationId } = await createGroup(server);
    const earlierMessage = await sendImage(owner, conversationId);
    const newMember = await createTestUser(server);
    await addMembers(owner, conversationId, [newMember.id]);
    return { owner, newMember, conversationId, earlierMessage };
  }

  it('sees the history from their addition on', async () => {
    const { newMember, conversationId } = await addMemberAfterImage();

    expect(await newMember.listMessages(conversationId)).toMatchObject([
      { systemEvent: { type: 'members_added', userIds: [newMember.id] } },
    ]);
  });

  it.each([
    ['message', ({ id, conversationId }) => `/v1/conversations/${conversationId}/messages/${id}`],
    ['image', ({ attachment }) => `/v1/attachments/${attachment.id}`],
  ])('cannot fetch an earlier %s', async (_name, getPath) => {
    const { newMember, earlierMessage } = await addMemberAfterImage();

    expect(await newMember.sendRequest('GET', getPath(earlierMessage))).toMatchObject({
      status: 404,
    });
  });

  it('does not learn who left before their addition', async () => {
    const { owner, member, conversationId } = await createGroup(server);
    await member.callApi('DELETE', `/v1/conversations/${conversationId}/members/${member.id}`);
    const newMember = await createTestUser(server);

    await addMembers(owner, conversationId, [newMember.id]);

    expect((await newMember.getConversation(conversationId)).formerMembers).toEqual([]);
  });

  it('learns nothing from an edit of an earlier message', async () => {
    const { owner, newMember, conversationId, earlierMessage } = await addMemberAfterImage();

    await owner.changeMessage(earlierMessage, { type: 'message.edit', body: 'Edited' });

    const page = await newMember.callApi(
      'GET',
      `/v1/conversations/${conversationId}/messages?afterRevision=0`,
    );
    expect(JSON.stringify([page, await newMember.listEvents('message.changed')])).not.toContain(
      earlierMessage.id,
    );
  });
});

it('refuses a member who is not the owner', async () => {
  const { member, conversationId } = await createGroup(server);
  const user = await createTestUser(server);

  expect(await addMembers(member, conversationId, [user.id])).toMatchObject({ status: 403 });
});

it('refuses a third member in a direct conversation', async () => {
  const { sender, conversationId } = await createDirectConversation(server);
  const user = await createTestUser(server);

  expect(await addMembers(sender, conversationId, [user.id])).toMatchObject({ status: 403 });
});

describe('the member limit', () => {
  let userIds: string[];
  beforeAll(async () => {
    userIds = (await createTestUsers(server, MAX_GROUP_MEMBERS)).map((user) => user.id);
  });

  function createGroupOfSize(owner, memberCount: number) {
    return owner.sendRequest('POST', '/v1/conversations', {
      type: 'group',
      title: 'Group',
      memberIds: userIds.slice(0, memberCount - 1),
    });
  }

  it.each([
    [MAX_GROUP_MEMBERS, 200],
    [MAX_GROUP_MEMBERS + 1, 400],
  ])('answers a new group of %i members with status %i', async (memberCount, status) => {
    const owner = await createTestUser(server);

    expect(await createGroupOfSize(owner, memberCount)).toMatchObject({ status });
  });

  it.each([
    [MAX_GROUP_MEMBERS - 1, 204],
    [MAX_GROUP_MEMBERS, 409],
  ])('answers an addition to %i members with status %i', async (memberCount, status) => {
    const owner = await createTestUser(server);
    const { body: group } = await createGroupOfSize(owner, memberCount);

    expect(await addMembers(owner, group.id, userIds.slice(-1))).toMatchObject({ status });
  });
});
