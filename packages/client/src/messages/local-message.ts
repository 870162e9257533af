import {
  type Attachment,
  type Conversation,
  isVoiceAttachment,
  type Member,
  type Message,
  replaceReaction,
} from '@all-one/protocol';
import type {
  MessageImage,
  MessageVoice,
  OutboxEntry,
  PendingContent,
} from '../cache/outbox-store';
import type { FailureCode } from '../errors';

export type MessageStatus = 'sending' | 'failed' | 'sent' | 'read';

/** A message as this device shows it: the server's version with the outbox's changes applied. */
export interface LocalMessage extends Omit<Message, 'sequence' | 'revision' | 'attachment'> {
  /** Null until the server has accepted the message. */
  sequence: number | null;
  isOwn: boolean;
  image: MessageImage | null;
  voice: MessageVoice | null;
  /** An own message is `read` once any other member has read it. Others' are always `sent`. */
  status: MessageStatus;
  failureCode: FailureCode | null;
}

type MessageOrigin = Pick<LocalMessage, 'senderId' | 'sequence'>;

function isMessageReader(member: Member, { senderId, sequence }: MessageOrigin): boolean {
  if (sequence === null || member.id === senderId) return false;
  return member.joinedSequence < sequence && sequence <= member.lastReadSequence;
}

/** Lists the members, other than its sender, who have read `message`. */
export function listMessageReaders(conversation: Conversation, message: MessageOrigin): Member[] {
  return conversation.members.filter((member) => isMessageReader(member, message));
}

function getAcceptedStatus(
  message: MessageOrigin,
  { members }: Conversation,
  userId: string,
): MessageStatus {
  if (message.senderId !== userId) return 'sent';
  return members.some((member) => isMessageReader(member, message)) ? 'read' : 'sent';
}

function convertAttachment(attachment: Attachment | null): Pick<LocalMessage, 'image' | 'voice'> {
  if (!attachment) return { image: null, voice: null };
  const attachmentId = attachment.id;
  if (isVoiceAttachment(attachment)) {
    const { durationMs, waveform, format, sipEndpointLabel } = attachment;
    const voice = {
      attachmentId,
      durationMs,
      waveform,
      format,
      sipEndpointLabel,
      isOnMediaServer: false,
    };
    return { image: null, voice };
  }
  const { width, height, thumbhash } = attachment;
  return { image: { attachmentId, width, height, thumbhash }, voice: null };
}

function getPendingKind({ image, voice }: PendingContent): Message['kind'] {
  if (voice) return 'voice';
  return image ? 'image' : 'text';
}

function convertServerMessage(
  message: Message,
  conversation: Conversation,
  userId: string,
): LocalMessage {
  const { image, voice } = convertAttachment(message.attachment);
  // Listing the fields is several times faster than object rest and spread.
  return {
    id: message.id,
    conversationId: message.conversationId,
    senderId: message.senderId,
    sequence: message.sequence,
    kind: message.kind,
    body: message.body,
    image,
    voice,
    systemEvent: message.systemEvent,
    replyToId: message.replyToId,
    isForwarded: message.isForwarded,
    reactions: message.reactions,
    ttlSeconds: message.ttlSeconds,
    createdAt: message.createdAt,
    expiresAt: message.expiresAt,
    editedAt: message.editedAt,
    deletedAt: message.deletedAt,
    isOwn: message.senderId === userId,
    status: getAcceptedStatus(message, conversation, userId),
    failureCode: null,
  };
}

function createPendingMessage(
  entry: OutboxEntry,
  content: PendingContent,
  userId: string,
): LocalMessage {
  return {
    ...content,
    id: entry.command.messageId,
    conversationId: entry.command.conversationId,
    senderId: userId,
    sequence: null,
    kind: getPendingKind(content),
    systemEvent: null,
    isForwarded: entry.command.type === 'message.forward',
    reactions: [],
    createdAt: entry.queuedAt,
    expiresAt: null,
    editedAt: null,
    deletedAt: null,
    isOwn: true,
    status: entry.failureCode ? 'failed' : 'sending',
    failureCode: entry.failureCode,
  };
}

function applyOutboxEntry(
  message: LocalMessage,
  { command, queuedAt }: OutboxEntry,
  userId: string,
): LocalMessage {
  if (command.messageId !== message.id || message.deletedAt) return message;
  switch (command.type) {
    case 'message.edit':
      return { ...message, body: command.body || null, editedAt: queuedAt };
    case 'message.react':
      return { ...message, reactions: replaceReaction(message.reactions, userId, command.emoji) };
    case 'message.delete':
      return {
        ...message,
        body: null,
        image: null,
        voice: null,
        replyToId: null,
        isForwarded: false,
        reactions: [],
        editedAt: null,
        deletedAt: queuedAt,
      };
    default:
      return message;
  }
}

/** Converts one conversation's cached messages and outbox entries to `LocalMessage`. */
export class LocalMessageBuilder {
  private readonly entries: OutboxEntry[];

  constructor(
    private readonly conversation: Conversation,
    outboxEntries: OutboxEntry[],
    private readonly userId: string,
  ) {
    this.entries = outboxEntries.filter(
      (entry) => entry.command.conversationId === conversation.id,
    );
  }

  buildMessage(message: Message): LocalMessage {
    return this.applyOutboxEntries(convertServerMessage(message, this.conversation, this.userId));
  }

  /** Returns the messages that the server does not have yet, oldest first. */
  buildPendingMessages(): LocalMessage[] {
    return this.entries.flatMap((entry) =>
      entry.content
        ? [this.applyOutboxEntries(createPendingMessage(entry, entry.content, this.userId))]
        : [],
    );
  }

  hasCommand(messageId: string): boolean {
    return this.entries.some(({ command }) => command.messageId === messageId);
  }

  /** Whether a queued command or a read receipt changes `message`, which was built earlier. */
  needsRebuild(message: LocalMessage): boolean {
    const status = getAcceptedStatus(message, this.conversation, this.userId);
    return status !== message.status || this.hasCommand(message.id);
  }

  private applyOutboxEntries(message: LocalMessage): LocalMessage {
    return this.entries.reduce(
      (result, entry) => applyOutboxEntry(result, entry, this.userId),
      message,
    );
  }
}
