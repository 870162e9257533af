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

/** Stores `messageCount` messages of `sender` with SQL, which is faster than sending them. */
export async function insertHistory(
  sender: TestUser,
  conversationId: string,
  messageCount: number,
) {
  await sender.server.queryRows(
    `WITH counter AS (UPDATE conversations SET revision = revision + $3 WHERE id = $1 RETURNING revision)
    INSERT INTO messages
      (id, conversation_id, sender_id, sequence, revision, kind, body, is_forwarded, is_sender_only, created_at)
    SELECT gen_random_uuid(), $1, $2, sequence, sequence, 'text', 'History', false, false, now()
    FROM counter, generate_series(revision - $3 + 1, revision) AS sequence`,
    [conversationId, sender.id, messageCount],
  );
}
