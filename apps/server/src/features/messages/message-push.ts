import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { QueuedPush } from '../../infrastructure/jobs';
import type { AlertPush } from '../../infrastructure/push-provider';
import type { ServerContext } from '../../infrastructure/server-context';
import { buildMessageAudience } from '../push/message-audience';
import { createMessagePayloads } from '../push/push-payloads';
import { convertMessageRow, selectMessages } from './message-rows';
import { buildVisibilityCondition, JOINED_VIEWER } from './message-visibility';

const MAX_BADGE_COUNT = 999;

async function getBadgeCount(database: Database, userId: string, now: Date): Promise<number> {
  const { rows } = await sql`
    SELECT FROM memberships JOIN messages USING (conversation_id)
    WHERE user_id = ${userId} AND NOT is_muted AND sequence > last_read_sequence
      AND sender_id <> user_id AND kind <> 'system' AND deleted_at IS NULL
      AND ${buildVisibilityCondition(JOINED_VIEWER, now)}
    LIMIT ${MAX_BADGE_COUNT}`.execute(database);
  return rows.length;
}

/** Returns null unless the message is still unread and visible, and `userId` is to be notified. */
export async function buildMessagePush(
  { clock, database }: ServerContext,
  { reason, subjectId }: QueuedPush,
  userId: string,
): Promise<AlertPush | null> {
  const audience = buildMessageAudience(sql`messages.conversation_id`, sql`messages.sender_id`);
  const isUnread = sql<boolean>`EXISTS (
    SELECT FROM memberships
    WHERE conversation_id = messages.conversation_id AND user_id = ${userId}
      AND messages.sequence > last_read_sequence
      AND ${buildVisibilityCondition(JOINED_VIEWER, clock.now())}
  )`;
  const row = await selectMessages(database)
    .select(audience.as('audience'))
    .where('id', '=', subjectId)
    .where(isUnread)
    .executeTakeFirst();
  if (!row || (row.deletedAt && reason === 'messageCreated')) return null;
  const [payload] = createMessagePayloads(convertMessageRow(row), [userId], row.audience);
  if (!payload) return null;

  return {
    type: 'alert',
    payload,
    collapseId: row.id,
    isPassive: reason === 'messageChanged',
    expiresAt: row.expiresAt,
    badgeCount: await getBadgeCount(database, userId, clock.now()),
  };
}
