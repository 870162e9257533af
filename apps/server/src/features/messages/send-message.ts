import { ApiError, type ForwardCommand, type Message, type SendCommand } from '@all-one/protocol';
import type { ServerContext } from '../../infrastructure/server-context';
import type { SocketConnection } from '../../infrastructure/socket/socket-connection';
import { createConversationNotFoundError, getMembership } from '../memberships/membership-access';
import { updateMembership } from '../memberships/membership-service';
import { composeForwardedMessage, composeMessage } from './compose-message';
import { deliverMessage } from './deliver-messages';
import type { NewMessage } from './insert-messages';
import { convertMessageRow, selectMessages } from './message-rows';
import type { MessageWriter } from './message-writer';
import { isMessageIdRetired } from './retired-message-ids';

/** The assistant is a later feature, so this is passed in. */
type SubmitAssistantRequest = (context: ServerContext, message: NewMessage) => Promise<Message>;

/** Returns the message that an earlier attempt stored. Throws if the sender may not have it. */
async function findEarlierAttempt(
  { clock, database }: ServerContext,
  { id, conversationId, senderId }: Pick<Message, 'id' | 'conversationId' | 'senderId'>,
): Promise<Message | null> {
  await getMembership(database, conversationId, senderId);
  const row = await selectMessages(database).where('id', '=', id).executeTakeFirst();
  if (row && (row.senderId !== senderId || row.conversationId !== conversationId)) {
    throw new ApiError('invalid_request', `messageId=${id} is in use`);
  }

  const isExpired = row?.expiresAt && row.expiresAt <= clock.now();
  if (row ? isExpired : await isMessageIdRetired(database, id)) {
    throw new ApiError('message_expired', `messageId=${id} has expired or was cancelled`);
  }
  return row ? convertMessageRow(row) : null;
}

/** Returns null if `writer` refuses a member's new message. */
async function writeAndDeliverMessage(
  context: ServerContext,
  writer: MessageWriter,
  newMessage: NewMessage,
  sourceConnectionId?: string,
): Promise<Message | null> {
  const written = await writer.writeMessage(newMessage);
  if (!written) return findEarlierAttempt(context, newMessage);

  const { message, isSenderAccepted } = written;
  deliverMessage(context.connections, written, { isNew: true, sourceConnectionId });
  // Replying to a request accepts it.
  if (!isSenderAccepted) {
    await updateMembership(context.database, message.conversationId, message.senderId, {
      isAccepted: true,
    });
  }
  return message;
}

/** Stores a message and delivers it to this process's sockets. Sending it again changes nothing. */
export async function sendMessage(
  context: ServerContext,
  writer: MessageWriter,
  newMessage: NewMessage,
): Promise<Message> {
  const message = await writeAndDeliverMessage(context, writer, newMessage);
  if (!message) throw createConversationNotFoundError(newMessage.conversationId);
  return message;
}

export async function executeSendCommand(
  context: ServerContext,
  writer: MessageWriter,
  { id: connectionId, userId: senderId }: SocketConnection,
  command: SendCommand | ForwardCommand,
  submitAssistantRequest: SubmitAssistantRequest,
): Promise<Message> {
  let newMessage: NewMessage;
  try {
    newMessage = await (command.type === 'message.send'
      ? composeMessage(context, senderId, command)
      : composeForwardedMessage(context, senderId, command));
  } catch (error) {
    // A retry can name an attachment or a message that was removed after the first attempt.
    const { messageId: id, conversationId } = command;
    const earlierMessage = await findEarlierAttempt(context, { id, conversationId, senderId });
    if (earlierMessage) return earlierMessage;
    throw error;
  }
  // The writer refuses a request to the assistant, so no other send has to look up its conversation.
  const message = await writeAndDeliverMessage(context, writer, newMessage, connectionId);
  return message ?? submitAssistantRequest(context, newMessage);
}
