import {
  type Conversation,
  conversationSchema,
  hasErrorCode,
  type Message,
} from '@all-one/protocol';
import { Mutex } from 'async-mutex';
import {
  deleteConversation,
  findCachedConversation,
  listOutdatedConversationIds,
  listServerHashes,
  saveConversation,
} from '../cache/conversation-store';
import type { FileCache } from '../files/file-cache';
import type { SessionContext } from '../session-context';
import type { MessageSync } from './message-sync';
import { saveSnapshot, snapshotEnvelopeSchema } from './save-snapshot';

/** Keeps the cached conversations equal to the server's, and starts their message catch-up. */
export class ConversationSync {
  /** Held from each request to its write, so that an older response never replaces a newer one. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly context: SessionContext,
    private readonly messageSync: MessageSync,
    private readonly files: FileCache,
  ) {}

  async refreshAllConversations(): Promise<void> {
    const { api, cache, serverClock, userId } = this.context;
    const changedIds = await this.mutex.runExclusive(async () => {
      const snapshot = await api.fetchJson(snapshotEnvelopeSchema, {
        method: 'POST',
        path: '/v1/conversations/syncs',
        body: { cachedHashes: await listServerHashes(cache.sql) },
      });
      return cache.runTransaction((sql) => saveSnapshot(sql, snapshot, userId, serverClock.now()));
    });
    this.emitChanges(changedIds);

    const outdatedIds = await listOutdatedConversationIds(cache.sql);
    await Promise.all(outdatedIds.map((conversationId) => this.catchUp(conversationId)));
  }

  /** Fetches one conversation and its new messages, or deletes it if the user has lost access. */
  async refreshConversation(conversationId: string): Promise<void> {
    await this.refreshDetails(conversationId);
    const cached = await findCachedConversation(this.context.cache.sql, conversationId);
    if (!cached) return;
    const { revisionCursor, conversation } = cached;
    const isOutdated = revisionCursor === null || revisionCursor < conversation.revision;
    if (isOutdated) await this.catchUp(conversationId);
  }

  async receiveMessage(message: Message): Promise<void> {
    const missingData = await this.messageSync.receiveMessage(message);
    if (missingData === 'conversation') await this.refreshConversation(message.conversationId);
    if (missingData === 'revisions') await this.catchUp(message.conversationId);
  }

  receiveReadSequence(conversationId: string, userId: string, sequence: number): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.updateCachedConversation(conversationId, ({ members }) => ({
        members: members.map((member) =>
          member.id === userId && member.lastReadSequence < sequence
            ? { ...member, lastReadSequence: sequence }
            : member,
        ),
      })),
    );
  }

  /** Changes the cached copy only. The next refresh replaces the change. */
  async updateCachedConversation(
    conversationId: string,
    getChanges: (conversation: Conversation) => Partial<Conversation>,
  ): Promise<void> {
    const { cache, events, userId } = this.context;
    await cache.runTransaction(async (sql) => {
      const cached = await findCachedConversation(sql, conversationId);
      if (!cached) return;
      const { conversation } = cached;
      await saveConversation(sql, { ...conversation, ...getChanges(conversation) }, userId);
    });
    events.emit('conversationChanged', { conversationId });
  }

  private async refreshDetails(conversationId: string): Promise<void> {
    const { api, cache, userId } = this.context;
    await this.mutex.runExclusive(async () => {
      const path = `/v1/conversations/${conversationId}`;
      const conversation = await api.findResource(conversationSchema, path);
      if (conversation) {
        await cache.runTransaction((sql) => saveConversation(sql, conversation, userId));
      } else {
        await deleteConversation(cache.sql, conversationId);
      }
    });
    this.emitChanges([conversationId]);
  }

  private async catchUp(conversationId: string): Promise<void> {
    try {
      await this.messageSync.catchUp(conversationId);
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
      await this.refreshDetails(conversationId);
    }
  }

  private emitChanges(conversationIds: string[]): void {
    for (const conversationId of conversationIds) {
      this.context.events.emit('conversationChanged', { conversationId });
    }
    if (conversationIds.length > 0) this.files.scheduleCleanup();
  }
}
