import { ASSISTANT_PROFILE } from '@all-one/protocol';
import { type Expression, type RawBuilder, sql } from 'kysely';

/** Who is notified of a message, and the names that the notification shows. */
export interface MessageAudience {
  senderName: string | null;
  groupTitle: string | null;
  recipients: { userId: string; hasMessagePreviews: boolean }[];
}

interface MessageColumns {
  conversationId: Expression<string>;
  senderId: Expression<string>;
  /** The members who can see the message. */
  viewerIds: Expression<string[]>;
}

/** An expression, so that the statement that writes or reads a message needs no second query. */
export function buildMessageAudience({
  conversationId,
  senderId,
  viewerIds,
}: MessageColumns): RawBuilder<MessageAudience> {
  return sql`json_build_object(
    'senderName', CASE ${senderId}
      WHEN ${sql.lit(ASSISTANT_PROFILE.id)} THEN ${sql.lit(ASSISTANT_PROFILE.displayName)}
      ELSE (SELECT display_name FROM users WHERE users.id = ${senderId})
    END,
    'groupTitle', (SELECT title FROM conversations WHERE conversations.id = ${conversationId}),
    'recipients', ARRAY(
      SELECT json_build_object('userId', users.id, 'hasMessagePreviews', has_message_previews)
      FROM memberships AS member JOIN users ON users.id = member.user_id
      WHERE member.conversation_id = ${conversationId}
        AND (member.user_id = ANY (${viewerIds})) IS TRUE AND member.user_id <> ${senderId}
        AND has_message_notifications AND NOT member.is_muted
        AND NOT EXISTS (
          SELECT FROM blocks WHERE blocker_id = member.user_id
            AND (blocked_id = ${senderId} OR (blocked_id = member.inviter_id AND NOT member.is_accepted))
        )
    )
  )`;
}
