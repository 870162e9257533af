import { ASSISTANT_PROFILE } from '@all-one/protocol';
import { type Expression, type RawBuilder, sql } from 'kysely';

/**
 * The names that a message's notification shows, and the members who do not get the default one.
 * Listing only the exceptions keeps the result small for a large group.
 */
export interface MessageAudience {
  senderName: string | null;
  groupTitle: string | null;
  silencedUserIds: string[];
  hiddenPreviewUserIds: string[];
}

/** An expression, so that the statement that writes or reads a message needs no second query. */
export function buildMessageAudience(
  conversationId: Expression<string>,
  senderId: Expression<string>,
): RawBuilder<MessageAudience> {
  const isSilenced = sql`
    member.is_muted OR NOT has_message_notifications OR EXISTS (
      SELECT FROM blocks WHERE blocker_id = member.user_id
        AND (blocked_id = ${senderId} OR (blocked_id = member.inviter_id AND NOT member.is_accepted))
    )`;
  return sql`(
    SELECT json_build_object(
      'senderName', CASE ${senderId}
        WHEN ${sql.lit(ASSISTANT_PROFILE.id)} THEN ${sql.lit(ASSISTANT_PROFILE.displayName)}
        ELSE (SELECT display_name FROM users WHERE users.id = ${senderId})
      END,
      'groupTitle', (SELECT title FROM conversations WHERE conversations.id = ${conversationId}),
      'silencedUserIds', coalesce(array_agg(users.id) FILTER (WHERE ${isSilenced}), '{}'),
      'hiddenPreviewUserIds', coalesce(array_agg(users.id) FILTER (WHERE NOT has_message_previews), '{}')
    )
    FROM memberships AS member JOIN users ON users.id = member.user_id
    WHERE member.conversation_id = ${conversationId} AND member.user_id <> ${senderId}
  )`;
}
