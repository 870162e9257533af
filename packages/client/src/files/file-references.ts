import type { Sql } from '../cache/cache';
import { findValue, getContactList, getCurrentUser } from '../cache/value-store';
import { getVoiceUploadId } from './file-locations';

/** Lists the avatars of the profiles that are cached outside conversations. */
async function listAvatarIds(sql: Sql): Promise<(string | null)[]> {
  const { contacts, blockedUsers } = await getContactList(sql);
  const circles = (await findValue(sql, 'circleList'))?.circles ?? [];
  const profiles = [
    await getCurrentUser(sql),
    ...contacts,
    ...blockedUsers,
    ...circles.flatMap((circle) => circle.members),
  ];
  return profiles.map((profile) => profile.avatarId);
}

/** Returns those of `attachmentIds` that no cached message, conversation or profile refers to. */
export async function filterUnreferencedIds(sql: Sql, attachmentIds: string[]): Promise<string[]> {
  const rows = await sql<{ id: string }>`
    SELECT value AS id FROM json_each(${JSON.stringify(attachmentIds)})
    WHERE NOT EXISTS (SELECT 1 FROM messages WHERE attachment_id = value)
      AND NOT EXISTS (SELECT 1 FROM conversation_photos WHERE attachment_id = value)
    EXCEPT SELECT command_json ->> 'attachmentId' FROM outbox`;
  if (rows.length === 0) return [];

  const avatarIds = new Set(await listAvatarIds(sql));
  return rows.map((row) => row.id).filter((id) => !avatarIds.has(id));
}

/** An unsent image or recording is stored under its message's id. */
export async function listReferencedUploadIds(sql: Sql): Promise<string[]> {
  const rows = await sql<{ messageId: string }>`
    SELECT message_id AS messageId FROM outbox WHERE content_json IS NOT NULL`;
  return rows.flatMap(({ messageId }) => [messageId, getVoiceUploadId(messageId)]);
}
