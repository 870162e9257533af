import type { Sql } from '../cache/cache';
import { listConversations } from '../cache/conversation-store';
import { getContactList, getCurrentUser } from '../cache/value-store';
import { getVoiceUploadId } from './file-locations';

/** Lists the attachments that a cached message, conversation or profile refers to. */
export async function listReferencedAttachmentIds(sql: Sql): Promise<string[]> {
  const messageRows = await sql<{ attachmentId: string | null }>`
    SELECT attachment_id AS attachmentId FROM messages WHERE attachment_id IS NOT NULL
    UNION ALL SELECT command_json ->> 'attachmentId' FROM outbox`;
  const conversations = await listConversations(sql);
  const { contacts, blockedUsers } = await getContactList(sql);
  const profiles = [
    await getCurrentUser(sql),
    ...contacts,
    ...blockedUsers,
    ...conversations.flatMap(({ members, formerMembers }) => [...members, ...formerMembers]),
  ];

  return [
    ...messageRows.map((row) => row.attachmentId),
    ...conversations.map((conversation) => conversation.photoId),
    ...profiles.map((profile) => profile.avatarId),
  ].filter((attachmentId) => attachmentId !== null);
}

/** An unsent image or recording is stored under its message's id. */
export async function listReferencedUploadIds(sql: Sql): Promise<string[]> {
  const rows = await sql<{ messageId: string }>`
    SELECT message_id AS messageId FROM outbox WHERE content_json IS NOT NULL`;
  return rows.flatMap(({ messageId }) => [messageId, getVoiceUploadId(messageId)]);
}
