import {
  ApiError,
  editCommandSchema,
  parseRequest,
  messageBodySchema,
  reactCommandSchema,
  type SendCommand,
} from '@all-one/protocol';
import { findCachedConversation } from '../cache/conversation-store';
import type { MessageImage } from '../cache/outbox-store';
import type { FileCache } from '../files/file-cache';
import { assertImageSize, type LocalImage } from '../files/upload-image';
import type { AttachmentUploads } from '../outbox/attachment-uploads';
import type { Outbox } from '../outbox/outbox';
import type { SessionContext } from '../session-context';
import type { MessageSync } from '../sync/message-sync';
import type { LocalMessage } from './local-message';
import { type MessageSearchResult, searchMessages } from './search-messages';
import { Timeline } from './timeline';

export interface NewMessage {
  conversationId: string;
  /** The text, or the caption of `image`. Surrounding white space is removed. */
  body?: string;
  image?: LocalImage;
  replyToId?: string | null;
  /** Overrides the conversation's default. Null sends a message that does not expire. */
  ttlSeconds?: number | null;
}

export type MessageReference = Pick<LocalMessage, 'id' | 'conversationId'>;

/**
 * Reads and changes messages. Each change resolves once it is stored in the outbox, so it works
 * offline. Invalid input rejects with `ApiError` and queues nothing.
 */
export class MessageService {
  constructor(
    private readonly context: SessionContext,
    private readonly outbox: Outbox,
    private readonly messageSync: MessageSync,
    private readonly files: FileCache,
    private readonly uploads: AttachmentUploads,
  ) {}

  createTimeline(conversationId: string, anchorMessageId?: string): Timeline {
    return new Timeline(this.context, this.messageSync, conversationId, anchorMessageId);
  }

  searchMessages(query: string): Promise<MessageSearchResult[]> {
    return searchMessages(this.context, query);
  }

  /** Returns the new message's id. */
  async sendMessage({
    conversationId,
    image,
    replyToId = null,
    ...input
  }: NewMessage): Promise<string> {
    const body = parseRequest(messageBodySchema, input.body?.trim() ?? '') || null;
    if (!body && !image) {
      throw new ApiError('invalid_request', 'A message needs a body or an image');
    }
    const ttlSeconds =
      input.ttlSeconds === undefined
        ? await this.getDefaultTtlSeconds(conversationId)
        : input.ttlSeconds;

    const messageId = this.context.platform.generateUuid();
    const command: SendCommand = {
      type: 'message.send',
      kind: image ? 'image' : 'text',
      conversationId,
      messageId,
      body,
      replyToId,
      ttlSeconds,
    };
    const enqueueMessage = (messageImage: MessageImage | null): Promise<void> =>
      this.outbox.enqueueCommand(command, {
        body,
        image: messageImage,
        voice: null,
        replyToId,
        ttlSeconds,
      });

    if (image) {
      assertImageSize(image);
      const { uri, width, height } = image;
      await this.files.runWithUpload(messageId, uri, () =>
        enqueueMessage({ attachmentId: null, thumbhash: null, width, height }),
      );
    } else {
      await enqueueMessage(null);
    }
    return messageId;
  }

  /** Sends a copy of `message` with the default TTL of `conversationId`. Returns its id. */
  async forwardMessage(message: LocalMessage, conversationId: string): Promise<string> {
    const messageId = this.context.platform.generateUuid();
    const ttlSeconds = await this.getDefaultTtlSeconds(conversationId);
    const source = { conversationId: message.conversationId, messageId: message.id };
    await this.outbox.enqueueCommand(
      { type: 'message.forward', conversationId, messageId, source, ttlSeconds },
      {
        body: message.body,
        image: message.image,
        voice: message.voice,
        replyToId: null,
        ttlSeconds,
      },
    );
    return messageId;
  }

  async editMessage({ id, conversationId }: MessageReference, body: string): Promise<void> {
    const command = { type: 'message.edit', conversationId, messageId: id, body: body.trim() };
    await this.outbox.enqueueCommand(parseRequest(editCommandSchema, command));
  }

  /** Sets the user's one reaction. A null `emoji` removes it. */
  async setReaction({ id, conversationId }: MessageReference, emoji: string | null): Promise<void> {
    const command = { type: 'message.react', conversationId, messageId: id, emoji };
    await this.outbox.enqueueCommand(parseRequest(reactCommandSchema, command));
  }

  /** Deletes a sent message for everyone, or cancels an unsent one. */
  async deleteMessage({ id, conversationId }: MessageReference): Promise<void> {
    await this.outbox.deleteMessage(conversationId, id);
    this.uploads.abortUpload(id);
    this.files.scheduleCleanup();
  }

  retryMessage({ id, conversationId }: MessageReference): Promise<void> {
    return this.outbox.retryMessage(conversationId, id);
  }

  private async getDefaultTtlSeconds(conversationId: string): Promise<number | null> {
    const cached = await findCachedConversation(this.context.cache.sql, conversationId);
    if (!cached) throw new ApiError('not_found', `conversationId=${conversationId} is not cached`);
    return cached.conversation.defaultTtlSeconds;
  }
}
