import type { Sql } from './cache';

export async function markMessagePlayed(sql: Sql, messageId: string): Promise<void> {
  await sql`UPDATE messages SET is_played = 1 WHERE id = ${messageId}`;
}

export async function filterUnplayedIds(sql: Sql, messageIds: string[]): Promise<string[]> {
  const rows = await sql<{ id: string }>`
    SELECT id FROM messages
    WHERE id IN (SELECT value FROM json_each(${JSON.stringify(messageIds)})) AND NOT is_played`;
  return rows.map((row) => row.id);
}

/** False once the message has expired, has been deleted, or has a deletion in the outbox. */
export async function isMessagePlayable(
  sql: Sql,
  messageId: string,
  now: string,
): Promise<boolean> {
  const rows = await sql`
    SELECT id FROM messages
    WHERE id = ${messageId} AND deleted_at IS NULL AND (expires_at IS NULL OR expires_at > ${now})
    UNION SELECT message_id FROM outbox WHERE message_id = ${messageId} AND content_json IS NOT NULL
    EXCEPT SELECT message_id FROM outbox WHERE command_json ->> 'type' = 'message.delete'`;
  return rows.length > 0;
}

export async function hasBackgroundListening(sql: Sql, conversationId: string): Promise<boolean> {
  const rows = await sql`
    SELECT 1 FROM conversations WHERE id = ${conversationId} AND has_background_listening`;
  return rows.length > 0;
}

export async function saveBackgroundListening(
  sql: Sql,
  conversationId: string,
  isEnabled: boolean,
): Promise<void> {
  await sql`
    UPDATE conversations SET has_background_listening = ${Number(isEnabled)}
    WHERE id = ${conversationId}`;
}
