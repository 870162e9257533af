import { type CancelTimer, coalesceRuns, getBackoffDelayMs } from '@all-one/common';
import { ApiError, ASSISTANT_SEND_TIMEOUT_MS, DAY_MS } from '@all-one/protocol';
import { isAssistantConversation } from '../cache/conversation-store';
import {
  clearFailure,
  deleteEntriesOfMessage,
  failTimedOutMessages,
  findNextOutboxEntry,
  insertOutboxEntry,
  listOutboxEntries,
  type OutboxCommand,
  type OutboxEntry,
  type PendingContent,
} from '../cache/outbox-store';
import { runInBackground, type SessionContext } from '../session-context';
import type { OutboxDelivery } from './outbox-delivery';
import { UploadRetries } from './upload-retries';

/** An unsent message fails after this long. Edits, deletions and reactions have no timeout. */
const SEND_TIMEOUT_MS = DAY_MS;

interface ScheduledRetry {
  failureCount: number;
  cancelTimer: CancelTimer;
}

/** The durable queue of message commands. Each conversation's entries are sent in order. */
export class Outbox {
  private readonly retries = new Map<string, ScheduledRetry>();
  private readonly uploadRetries: UploadRetries;
  private isStopped = false;

  constructor(
    private readonly context: SessionContext,
    private readonly delivery: OutboxDelivery,
  ) {
    this.uploadRetries = new UploadRetries(context, (id) => this.handleChange(id));
  }

  async enqueueCommand(
    command: OutboxCommand,
    content: PendingContent | null = null,
  ): Promise<void> {
    const { cache, serverClock } = this.context;
    await insertOutboxEntry(cache.sql, { command, content, queuedAt: serverClock.getTimestamp() });
    this.handleChange(command.conversationId);
  }

  /** Cancels what is queued for the message, and queues a deletion if the server may have it. */
  async deleteMessage(conversationId: string, messageId: string): Promise<void> {
    await this.context.cache.runTransaction(async (sql) => {
      if (!(await deleteEntriesOfMessage(sql, messageId))) return;
      await insertOutboxEntry(sql, {
        command: { type: 'message.delete', conversationId, messageId },
        content: null,
        queuedAt: this.context.serverClock.getTimestamp(),
      });
    });
    this.handleChange(conversationId);
  }

  async retryMessage(conversationId: string, messageId: string): Promise<void> {
    await clearFailure(this.context.cache.sql, messageId, this.context.serverClock.getTimestamp());
    this.handleChange(conversationId);
  }

  /** Tries every conversation's entries now, without waiting for their backoff. */
  async flushAll(): Promise<void> {
    const entries = await listOutboxEntries(this.context.cache.sql);
    const conversationIds = new Set(entries.map((entry) => entry.command.conversationId));
    for (const conversationId of conversationIds) this.flushConversation(conversationId);
  }

  stop(): void {
    this.isStopped = true;
    this.uploadRetries.stop();
    for (const retry of this.retries.values()) retry.cancelTimer();
  }

  private handleChange(conversationId: string): void {
    this.context.events.emit('conversationChanged', { conversationId });
    this.flushConversation(conversationId);
  }

  private flushConversation(conversationId: string): void {
    runInBackground(this.context, this.sendEntries(conversationId));
  }

  private readonly sendEntries = coalesceRuns(async (conversationId: string) => {
    this.retries.get(conversationId)?.cancelTimer();
    try {
      let entry = await this.findNextEntry(conversationId);
      while (entry) {
        await this.delivery.processEntry(entry);
        this.retries.delete(conversationId);
        entry = await this.findNextEntry(conversationId);
      }
      await this.uploadRetries.scheduleRetry();
    } catch (error) {
      this.scheduleRetry(
        conversationId,
        error instanceof ApiError ? error.retryAfterMs : undefined,
      );
      if (!(error instanceof ApiError)) throw error;
    }
  });

  /** A message can time out during an upload, so this checks before every step. */
  private async findNextEntry(conversationId: string): Promise<OutboxEntry | null> {
    await this.failTimedOutMessages(conversationId);
    return findNextOutboxEntry(this.context.cache.sql, conversationId);
  }

  private async failTimedOutMessages(conversationId: string): Promise<void> {
    const { cache, events, serverClock } = this.context;
    const isAssistant = await isAssistantConversation(cache.sql, conversationId);
    const timeoutMs = isAssistant ? ASSISTANT_SEND_TIMEOUT_MS : SEND_TIMEOUT_MS;
    const code = isAssistant ? 'assistant_send_timeout' : 'send_timeout';
    const cutoff = new Date(serverClock.now() - timeoutMs).toISOString();
    if (await failTimedOutMessages(cache.sql, conversationId, cutoff, code)) {
      events.emit('conversationChanged', { conversationId });
    }
  }

  private scheduleRetry(conversationId: string, retryAfterMs: number | undefined): void {
    if (this.isStopped) return;
    const failureCount = this.retries.get(conversationId)?.failureCount ?? 0;
    const delayMs = retryAfterMs ?? getBackoffDelayMs(failureCount);
    this.retries.set(conversationId, {
      failureCount: failureCount + 1,
      cancelTimer: this.context.clock.startTimer(delayMs, () =>
        this.flushConversation(conversationId),
      ),
    });
  }
}
