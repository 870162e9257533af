import { coalesceRuns } from '@all-one/common';
import {
  type Message,
  type MessagePage,
  messagePageSchema,
  messageSchema,
} from '@all-one/protocol';
import { Semaphore } from 'async-mutex';
import type { Sql } from '../cache/cache';
import {
  advanceRevisionCursor,
  extendLoadedHistory,
  findCachedConversation,
  initializeCursors,
} from '../cache/conversation-store';
import { findLowestRevisionBefore, saveMessages } from '../cache/message-store';
import type { FileCache } from '../files/file-cache';
import type { MessageExpiry } from '../messages/message-expiry';
import type { SessionContext } from '../session-context';

const MAX_CONCURRENT_CATCH_UPS = 4;
/** A new device loads at most this many older pages to reach the first unread message. */
const MAX_UNREAD_PAGE_COUNT = 10;

/** What a stored event leaves to be fetched. */
export type MissingData = 'nothing' | 'revisions' | 'conversation';

function getOldestLoadedSequence(page: MessagePage): number {
  return page.hasMore ? (page.messages[0]?.sequence ?? 0) : 0;
}

/** A deletion releases a download, and an own attachment that has arrived releases its upload. */
function canReleaseFile({ deletedAt, attachment, senderId }: Message, userId: string): boolean {
  return deletedAt !== null || (attachment !== null && senderId === userId);
}

/** Keeps the cached messages equal to the server's, with one revision cursor per conversation. */
export class MessageSync {
  private readonly catchUpSemaphore = new Semaphore(MAX_CONCURRENT_CATCH_UPS);

  constructor(
    private readonly context: SessionContext,
    private readonly files: FileCache,
    private readonly expiry: MessageExpiry,
  ) {}

  /** Stores a message from an event or an acknowledgement. */
  receiveMessage(message: Message): Promise<MissingData> {
    const { conversationId, revision } = message;
    return this.storeMessages(conversationId, [message], async (sql) => {
      const cached = await findCachedConversation(sql, conversationId);
      if (!cached) return 'conversation';
      // Advancing past a gap would skip the missed changes permanently.
      if (cached.revisionCursor === null || revision > cached.revisionCursor + 1) {
        return 'revisions';
      }
      await advanceRevisionCursor(sql, conversationId, revision);
      return 'nothing';
    });
  }

  /** Fetches every change after the conversation's cursor. */
  readonly catchUp = coalesceRuns((conversationId: string) =>
    this.catchUpSemaphore.runExclusive(async () => {
      const cached = await findCachedConversation(this.context.cache.sql, conversationId);
      if (!cached) return;
      const { revisionCursor, readSequence } = cached;
      if (revisionCursor === null) await this.loadInitialPages(conversationId, readSequence);
      else await this.loadChanges(conversationId, revisionCursor);
    }),
  );

  /** Extends the cached history by one page, unless it is complete. */
  readonly loadOlderPage = coalesceRuns(async (conversationId: string) => {
    const cached = await findCachedConversation(this.context.cache.sql, conversationId);
    if (!cached || cached.oldestLoadedSequence === 0) return;
    const beforeSequence = cached.oldestLoadedSequence;
    const page = await this.fetchPage(conversationId, `?beforeSequence=${beforeSequence}`);
    await this.storeMessages(conversationId, page.messages, (sql) =>
      extendLoadedHistory(sql, conversationId, beforeSequence, getOldestLoadedSequence(page)),
    );
  });

  /** Loads older pages until the history is complete from `sequence` on. */
  async loadHistoryFrom(
    conversationId: string,
    sequence: number,
    maxPageCount = Infinity,
  ): Promise<void> {
    for (let pageCount = 0; pageCount < maxPageCount; pageCount++) {
      const cached = await findCachedConversation(this.context.cache.sql, conversationId);
      if (!cached || cached.oldestLoadedSequence <= sequence) return;
      await this.loadOlderPage(conversationId);
    }
  }

  /** Caches one message, if the user may see it. */
  async loadMessage(conversationId: string, messageId: string): Promise<void> {
    const path = `/v1/conversations/${conversationId}/messages/${messageId}`;
    const message = await this.context.api.findResource(messageSchema, path);
    if (message) await this.receiveMessage(message);
  }

  private async loadInitialPages(conversationId: string, readSequence: number): Promise<void> {
    const page = await this.fetchPage(conversationId, '');
    const oldestLoadedSequence = getOldestLoadedSequence(page);
    const revisionCursor = await this.storeMessages(conversationId, page.messages, async (sql) => {
      // An earlier event may have cached an older message that has changed since.
      const revision = await findLowestRevisionBefore(sql, conversationId, oldestLoadedSequence);
      const cursor = Math.min(revision ?? Infinity, page.revision);
      await initializeCursors(sql, conversationId, cursor, oldestLoadedSequence);
      return cursor;
    });
    if (revisionCursor < page.revision) await this.loadChanges(conversationId, revisionCursor);
    await this.loadHistoryFrom(conversationId, readSequence + 1, MAX_UNREAD_PAGE_COUNT);
  }

  private async loadChanges(conversationId: string, afterRevision: number): Promise<void> {
    const page = await this.fetchPage(conversationId, `?afterRevision=${afterRevision}`);
    await this.storeMessages(conversationId, page.messages, (sql) =>
      advanceRevisionCursor(sql, conversationId, page.revision),
    );
    if (page.hasMore) return this.loadChanges(conversationId, page.revision);
  }

  private fetchPage(conversationId: string, query: string): Promise<MessagePage> {
    const path = `/v1/conversations/${conversationId}/messages${query}`;
    return this.context.api.getResource(messagePageSchema, path);
  }

  /** Stores `messages` and runs `updateCursor` in one transaction. */
  private async storeMessages<Result>(
    conversationId: string,
    messages: Message[],
    updateCursor: (sql: Sql) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.context.cache.runTransaction(async (sql) => {
      await saveMessages(sql, conversationId, messages);
      return updateCursor(sql);
    });
    this.context.events.emit('conversationChanged', { conversationId });
    if (messages.some((message) => message.expiresAt)) this.expiry.schedulePurge();
    if (messages.some((message) => canReleaseFile(message, this.context.userId))) {
      this.files.scheduleCleanup();
    }
    return result;
  }
}
