import { ApiError, type ForwardCommand, type Message, type SendCommand } from '@all-one/protocol';
import type { ServerContext } from '../../infrastructure/server-context';
import { getAttachmentForOwner } from '../attachments/attachment-service';
import { getMembership } from '../memberships/membership-access';
import type { NewMessage } from './insert-messages';
import { getMessageForMember } from './message-access';

/** Returns a message that `userId` may reply to or forward. */
export async function getQuotableMessage(
  { clock, database }: ServerContext,
  userId: string,
  conversationId: string,
  messageId: string,
): Promise<Message> {
  const membership = await getMembership(database, conversationId, userId);
  const message = await getMessageForMember(database, membership, messageId, clock.now());
  if (message.kind === 'system') {
    throw new ApiError('forbidden', `messageId=${messageId} has kind=system`);
  }
  if (message.ttlSeconds !== null) {
    throw new ApiError(
      'message_has_ttl',
      `messageId=${messageId} has ttlSeconds=${message.ttlSeconds}`,
    );
  }
  return message;
}

/** Checks what `command` refers to. Membership is checked when the message is written. */
export async function composeMessage(
  context: ServerContext,
  senderId: string,
  command: SendCommand,
): Promise<NewMessage> {
  const { conversationId, kind, attachmentId, replyToId } = command;
  if (replyToId) await getQuotableMessage(context, senderId, conversationId, replyToId);
  return {
    id: command.messageId,
    conversationId,
    senderId,
    kind,
    body: command.body || null,
    attachment:
      attachmentId && kind !== 'text'
        ? await getAttachmentForOwner(context.database, attachmentId, senderId, kind)
        : null,
    systemEvent: null,
    replyToId: replyToId ?? null,
    isForwarded: false,
    ttlSeconds: command.ttlSeconds,
  };
}

export async function composeForwardedMessage(
  context: ServerContext,
  senderId: string,
  command: ForwardCommand,
): Promise<NewMessage> {
  const { conversationId, messageId } = command.source;
  const source = await getQuotableMessage(context, senderId, conversationId, messageId);
  if (source.deletedAt) throw new ApiError('message_deleted', `messageId=${messageId} is deleted`);
  return {
    id: command.messageId,
    conversationId: command.conversationId,
    senderId,
    kind: source.kind,
    body: source.body,
    attachment: source.attachment,
    systemEvent: null,
    replyToId: null,
    isForwarded: true,
    ttlSeconds: command.ttlSeconds,
  };
}
