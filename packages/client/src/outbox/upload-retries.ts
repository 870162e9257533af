import type { CancelTimer } from '@all-one/common';
import { type ErrorCode, MINUTE_MS, SECOND_MS } from '@all-one/protocol';
import { runInBackground, type SessionContext } from '../session-context';

const FAILURE_CODE: ErrorCode = 'storage_unavailable';
/** Longer than the outbox's own backoff, because each attempt uploads the whole file. */
const INITIAL_DELAY_MS = 10 * SECOND_MS;
const MAX_DELAY_MS = 10 * MINUTE_MS;

/**
 * Queues again the messages whose files the server could not store. Until then they count as
 * failed, so that they show the reason and do not hold back later messages.
 */
export class UploadRetries {
  private delayMs = INITIAL_DELAY_MS;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly context: SessionContext,
    private readonly onQueued: (conversationId: string) => void,
  ) {}

  /** Does nothing if there is no such message, or a retry is already scheduled. */
  async scheduleRetry(): Promise<void> {
    const { cache, clock } = this.context;
    const rows = await cache.sql`SELECT 1 FROM outbox WHERE failure_code = ${FAILURE_CODE} LIMIT 1`;
    if (this.cancelTimer) return;
    if (rows.length === 0) {
      this.delayMs = INITIAL_DELAY_MS;
      return;
    }
    this.cancelTimer = clock.startTimer(this.delayMs, () =>
      runInBackground(this.context, this.queueMessages()),
    );
    this.delayMs = Math.min(2 * this.delayMs, MAX_DELAY_MS);
  }

  stop(): void {
    this.cancelTimer?.();
  }

  private async queueMessages(): Promise<void> {
    this.cancelTimer = null;
    const rows = await this.context.cache.sql<{ conversationId: string }>`
      UPDATE outbox SET failure_code = NULL WHERE failure_code = ${FAILURE_CODE}
      RETURNING conversation_id AS conversationId`;
    for (const { conversationId } of rows) this.onQueued(conversationId);
  }
}
