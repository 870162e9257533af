import {
  ApiError,
  type DeleteCommand,
  type EditCommand,
  type Message,
  type ReactCommand,
  replaceReaction,
} from '@all-one/protocol';
import { sql, type Updateable } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import type { Tables } from '../../infrastructure/database/tables';
import { publishEvents } from '../../infrastructure/events/publish-event';
import type { ServerContext } from '../../infrastructure/server-context';
import type { SocketConnection } from '../../infrastructure/socket/socket-connection';
import { releaseAttachments } from '../attachments/attachment-references';
import {
  assertNotAssistantConversation,
  type Membership,
  runAsMember,
} from '../memberships/membership-access';
import { isPeerUnreachable, listMemberIds } from '../memberships/membership-repository';
import { queueDevicePushes } from '../push/push-queue';
import { getMessageForMember } from './message-access';
import { getTombstoneValues } from './tombstone';

type ChangeCommand = EditCommand | DeleteCommand | ReactCommand;
/** Null means that the message already has the requested state, as it has after a retry. */
type MessageChanges = Updateable<Tables['messages']> | null;

function assertSender(message: Message, userId: string): void {
  if (message.senderId === userId) return;
  throw new ApiError('forbidden', `The caller did not send messageId=${message.id}`);
}

function assertNotDeleted(message: Message): void {
  if (message.deletedAt) {
    throw new ApiError('message_deleted', `messageId=${message.id} is deleted`);
  }
}

function getEditChanges(message: Message, userId: string, text: string, now: Date): MessageChanges {
  assertSender(message, userId);
  assertNotDeleted(message);
  if (message.isForwarded) throw new ApiError('forbidden', `messageId=${message.id} is forwarded`);
  if (message.kind === 'voice') {
    throw new ApiError('forbidden', `messageId=${message.id} has kind=voice`);
  }
  const body = text.trim() ? text : null;
  if (body === null && message.kind === 'text') {
    throw new ApiError('invalid_request', 'kind=text requires a body that is not blank');
  }
  return body === message.body ? null : { body, editedAt: now };
}

function getReactionChanges(
  message: Message,
  userId: string,
  emoji: string | null,
): MessageChanges {
  assertNotDeleted(message);
  const currentEmoji = message.reactions.find((reaction) => reaction.userId === userId)?.emoji;
  if ((currentEmoji ?? null) === emoji) return null;
  return { reactions: JSON.stringify(replaceReaction(message.reactions, userId, emoji)) };
}

function getChanges(
  message: Message,
  userId: string,
  command: ChangeCommand,
  now: Date,
): MessageChanges {
  if (message.kind === 'system') {
    throw new ApiError('forbidden', `messageId=${message.id} has kind=system`);
  }
  switch (command.type) {
    case 'message.edit':
      return getEditChanges(message, userId, command.body, now);
    case 'message.react':
      return getReactionChanges(message, userId, command.emoji);
    case 'message.delete':
      assertSender(message, userId);
      return message.deletedAt ? null : getTombstoneValues(now);
  }
}

async function incrementRevision(
  transaction: Transaction,
  conversationId: string,
): Promise<number> {
  const { revision } = await transaction
    .updateTable('conversations')
    .set({ revision: sql`revision + 1` })
    .where('id', '=', conversationId)
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

/** Whether a change to the message would reach the other side of a block. */
async function isVisibleAcrossBlock(
  transaction: Transaction,
  membership: Membership,
  messageId: string,
): Promise<boolean> {
  if (!(await isPeerUnreachable(transaction, membership))) return false;
  const { isSenderOnly } = await transaction
    .selectFrom('messages')
    .select('isSenderOnly')
    .where('id', '=', messageId)
    .executeTakeFirstOrThrow();
  return !isSenderOnly;
}

/** Edits, deletes or reacts to a message, and returns its new state. */
export function changeMessage(
  { clock, database }: ServerContext,
  { id: sourceConnectionId, userId }: SocketConnection,
  command: ChangeCommand,
): Promise<Message> {
  const { conversationId, messageId } = command;
  return runAsMember(database, conversationId, userId, async (transaction, membership) => {
    if (command.type !== 'message.delete') assertNotAssistantConversation(membership);
    const now = clock.now();
    const message = await getMessageForMember(transaction, membership, messageId, now);
    const changes = getChanges(message, userId, command, now);
    if (!changes) return message;
    // An edit or a reaction would carry new content past a block. An error would reveal the block.
    if (
      command.type !== 'message.delete' &&
      (await isVisibleAcrossBlock(transaction, membership, messageId))
    ) {
      return message;
    }

    const revision = await incrementRevision(transaction, conversationId);
    await transaction
      .updateTable('messages')
      .set({ ...changes, revision })
      .where('id', '=', messageId)
      .execute();
    if (command.type === 'message.delete') {
      await releaseAttachments(transaction, [message.attachment?.id ?? null]);
    }
    if (command.type !== 'message.react') {
      const push = { reason: 'messageChanged', subjectId: messageId } as const;
      await queueDevicePushes(transaction, push, await listMemberIds(transaction, conversationId));
    }
    await publishEvents(transaction, [
      { type: 'messagesChanged', messageIds: [messageId], sourceConnectionId },
    ]);
    return getMessageForMember(transaction, membership, messageId, now);
  });
}
