import type { TestServer } from './test-server';
import { createTestUsers, type TestUser } from './test-user';

export function acceptConversation(user: TestUser, conversationId: string) {
  return user.callApi('PATCH', `/v1/conversations/${conversationId}/membership`, {
    isAccepted: true,
  });
}

/** Creates a direct conversation that the recipient has not accepted. */
export async function createDirectRequest(server: TestServer) {
  const [sender, recipient] = await createTestUsers(server, 2);
  const { id } = await sender.callApi('POST', '/v1/conversations', {
    type: 'direct',
    memberIds: [recipient.id],
  });
  return { sender, recipient, conversationId: id };
}

export async function createDirectConversation(server: TestServer) {
  const request = await createDirectRequest(server);
  await acceptConversation(request.recipient, request.conversationId);
  return request;
}

/** Creates a group of three, which all have accepted. `member` joined before `otherMember`. */
export async function createGroup(server: TestServer) {
  const [owner, member, otherMember] = await createTestUsers(server, 3);
  const { id } = await owner.callApi('POST', '/v1/conversations', {
    type: 'group',
    title: 'Trail crew',
    memberIds: [member.id, otherMember.id],
  });
  await acceptConversation(member, id);
  await acceptConversation(otherMember, id);
  return { owner, member, otherMember, conversationId: id };
}

/** Sends the bodies "1" to `messageCount`, in order. */
export async function sendNumberedMessages(
  user: TestUser,
  conversationId: string,
  messageCount: number,
) {
  return Promise.all(
    Array.from({ length: messageCount }, (_, index) =>
      user.sendMessage(conversationId, { body: String(index + 1) }),
    ),
  );
}

/** Creates a group that only its owner, the first of `users`, has accepted. */
export async function createLargeGroup(server: TestServer, memberCount: number) {
  const users = await createTestUsers(server, memberCount);
  const { id } = await users[0].callApi('POST', '/v1/conversations', {
    type: 'group',
    title: 'Everyone',
    memberIds: users.slice(1).map((user) => user.id),
  });
  return { users, conversationId: id };
}
