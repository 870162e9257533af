import { sql } from 'kysely';
import { matchAnyId } from '../../infrastructure/database/database';
import type { ServerContext } from '../../infrastructure/server-context';
import { convertMessageRow, selectMessages } from './message-rows';
import { buildVisibilityCondition, JOINED_VIEWER } from './message-visibility';

/** Sends the current state of messages to the sockets on this process that may see them. */
export async function deliverMessages(
  { clock, connections, database }: ServerContext,
  messageIds: string[],
  sourceConnectionId: string | undefined,
): Promise<void> {
  const recipientIds = sql<string[]>`ARRAY(
    SELECT user_id FROM memberships
    WHERE memberships.conversation_id = messages.conversation_id
      AND ${buildVisibilityCondition(JOINED_VIEWER, clock.now())}
  )`;
  const rows = await selectMessages(database)
    .select(recipientIds.as('recipientIds'))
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
  }
}
