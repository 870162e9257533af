import type { Message } from '@all-one/protocol';
import { sql } from 'kysely';
import { matchAnyId } from '../../infrastructure/database/database';
import type { ServerContext } from '../../infrastructure/server-context';
import type { ConnectionRegistry } from '../../infrastructure/socket/connection-registry';
import { buildMessageAudience, type MessageAudience } from '../push/message-audience';
import { createMessagePayloads } from '../push/push-payloads';
import { convertMessageRow, selectMessages } from './message-rows';
import { buildVisibilityCondition, JOINED_VIEWER } from './message-visibility';

export interface MessageDelivery {
  message: Message;
  /** The members who can see the message, including its sender. */
  recipientIds: string[];
  audience: MessageAudience;
}

/** Reads the current state of messages, by id. A message that has been purged is absent. */
export async function readMessageDeliveries(
  { clock, database }: ServerContext,
  messageIds: string[],
): Promise<Map<string, MessageDelivery>> {
  if (messageIds.length === 0) return new Map();
  const recipientIds = sql<string[]>`to_json(ARRAY(
    SELECT user_id FROM memberships
    WHERE memberships.conversation_id = messages.conversation_id
      AND ${buildVisibilityCondition(JOINED_VIEWER, clock.now())}
  ))`;
  const audience = buildMessageAudience(sql`messages.conversation_id`, sql`messages.sender_id`);
  const rows = await selectMessages(database)
    .select([recipientIds.as('recipientIds'), audience.as('audience')])
    .where('id', '=', matchAnyId(messageIds))
    .execute();
  return new Map(
    rows.map((row) => [
      row.id,
      { message: convertMessageRow(row), recipientIds: row.recipientIds, audience: row.audience },
    ]),
  );
}

/** Sends a message, and its `push` frames if it is new, to the sockets on this process. */
export function deliverMessage(
  connections: ConnectionRegistry,
  { message, recipientIds, audience }: MessageDelivery,
  { isNew, sourceConnectionId }: { isNew?: boolean; sourceConnectionId?: string },
): void {
  connections.sendFrame(recipientIds, { type: 'message.changed', message }, sourceConnectionId);
  if (!isNew || message.kind === 'system' || message.deletedAt) return;
  for (const payload of createMessagePayloads(message, recipientIds, audience)) {
    connections.sendFrame([payload.to], { type: 'push', payload });
  }
}
