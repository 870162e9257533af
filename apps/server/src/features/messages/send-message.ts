import { ApiError, type Message } from '@all-one/protocol';
import type { ServerContext } from '../../infrastructure/server-context';
import { createConversationNotFoundError, getMembership } from '../memberships/membership-access';
import { updateMembership } from '../memberships/membership-service';
import type { NewMessage } from './insert-messages';
import { convertMessageRow, selectMessages } from './message-rows';
import type { MessageWriter } from './message-writer';

/** For a message that was not written: returns the earlier attempt's result, or throws the reason. */
async function getEarlierAttempt(
  { clock, database }: ServerContext,
  { id, conversationId, senderId }: NewMessage,
): Promise<Message> {
  await getMembership(database, conversationId, senderId);
  const row = await selectMessages(database).where('id', '=', id).executeTakeFirst();
  if (row && (row.senderId !== senderId || row.conversationId !== conversationId)) {
    throw new ApiError('invalid_request', `messageId=${id} is in use`);
  }

  const expiredRow = await database
    .selectFrom('expiredMessages')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (expiredRow || (row?.expiresAt && row.expiresAt <= clock.now())) {
    throw new ApiError('message_expired', `messageId=${id} was sent earlier and has expired`);
  }
  // No row at all means that the sender became a member only after the write was refused.
  if (!row) throw createConversationNotFoundError(conversationId);
  return convertMessageRow(row);
}

/** Stores a message and delivers it to this process's sockets. Sending it again changes nothing. */
export async function sendMessage(
  context: ServerContext,
  writer: MessageWriter,
  newMessage: NewMessage,
  sourceConnectionId?: string,
): Promise<Message> {
  const written = await writer.writeMessage(newMessage);
  if (!written) return getEarlierAttempt(context, newMessage);

  const { message, recipientIds, isSenderAccepted } = written;
  context.connections.sendFrame(
    recipientIds,
    { type: 'message.changed', message },
    sourceConnectionId,
  );
  // Replying to a request accepts it.
  if (!isSenderAccepted) {
    await updateMembership(context.database, message.conversationId, message.senderId, {
      isAccepted: true,
    });
  }
  return message;
}
