import { sql } from 'kysely';
import { matchAnyId } from '../../infrastructure/database/database';
import type { ServerEvent } from '../../infrastructure/events/publish-event';
import type { ServerContext } from '../../infrastructure/server-context';
import { buildMessageAudience } from '../push/message-audience';
import { sendMessagePushFrames } from '../push/push-payloads';
import { convertMessageRow, selectMessages } from './message-rows';
import { buildVisibilityCondition, JOINED_VIEWER } from './message-visibility';

/** Sends the current state of messages to the sockets on this process that may see them. */
export async function deliverMessages(
  { clock, connections, database }: ServerContext,
  { messageIds, isNew, sourceConnectionId }: Extract<ServerEvent, { type: 'messagesChanged' }>,
): Promise<void> {
  const recipientIds = sql<string[]>`ARRAY(
    SELECT user_id FROM memberships
    WHERE memberships.conversation_id = messages.conversation_id
      AND ${buildVisibilityCondition(JOINED_VIEWER, clock.now())}
  )`;
  const audience = buildMessageAudience({
    conversationId: sql.ref('messages.conversationId'),
    senderId: sql.ref('messages.senderId'),
    viewerIds: recipientIds,
  });
  const rows = await selectMessages(database)
    .select([recipientIds.as('recipientIds'), audience.as('audience')])
    .where('id', '=', matchAnyId(messageIds))
    .orderBy('revision')
    .execute();

  for (const row of rows) {
    const message = convertMessageRow(row);
    connections.sendFrame(
      row.recipientIds,
      { type: 'message.changed', message },
      sourceConnectionId,
    );
    if (isNew && message.kind !== 'system' && !message.deletedAt) {
      sendMessagePushFrames(connections, message, row.audience);
    }
  }
}
