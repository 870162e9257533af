import type { CancelTimer } from '@all-one/common';
import { type ErrorCode, MINUTE_MS, SECOND_MS } from '@all-one/protocol';
import { clearFailuresWithCode, hasFailureWithCode } from '../cache/outbox-store';
import { runInBackground, type SessionContext } from '../session-context';

const FAILURE_CODE: ErrorCode = 'storage_unavailable';
/** Longer than the outbox's own backoff, because each attempt uploads the whole file. */
const INITIAL_DELAY_MS = 10 * SECOND_MS;
const MAX_DELAY_MS = 10 * MINUTE_MS;

/**
 * Queues again the messages whose files the server could not store. Until then they count as
 * failed, so that they show the reason and do not block later messages.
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
    const hasFailedUpload = await hasFailureWithCode(cache.sql, FAILURE_CODE);
    if (this.cancelTimer) return;
    if (!hasFailedUpload) {
      this.delayMs = INITIAL_DELAY_MS;
      return;
    }
    this.cancelTimer = clock.startTimer(this.delayMs, () =>
      runInBackground(this.context, this.requeueMessages()),
    );
    this.delayMs = Math.min(2 * this.delayMs, MAX_DELAY_MS);
  }

  stop(): void {
    this.cancelTimer?.();
  }

  private async requeueMessages(): Promise<void> {
    this.cancelTimer = null;
    const conversationIds = await clearFailuresWithCode(this.context.cache.sql, FAILURE_CODE);
    for (const conversationId of conversationIds) this.onQueued(conversationId);
  }
}
