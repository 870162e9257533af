import { type CancelTimer, coalesceRuns } from '@all-one/common';
import { DAY_MS } from '@all-one/protocol';
import { deleteExpiredMessages, findNextExpiresAt } from '../cache/message-store';
import { saveValue } from '../cache/value-store';
import type { FileCache } from '../files/file-cache';
import { runInBackground, type SessionContext } from '../session-context';

/** Whether `message` is hidden at `cutoff`, a timestamp in server time. */
export function isMessageExpired(message: { expiresAt: string | null }, cutoff: string): boolean {
  return message.expiresAt !== null && message.expiresAt <= cutoff;
}

/** Purges messages as they expire, with one timer for the earliest. Needs no connection. */
export class MessageExpiry {
  private cutoff: string;
  private cancelTimer?: CancelTimer;
  private isStopped = false;

  constructor(
    private readonly context: SessionContext,
    private readonly files: FileCache,
  ) {
    this.cutoff = context.serverClock.getTimestamp();
  }

  /**
   * Returns the time of the last expiry check. A screen filters the messages that it already holds
   * by this value, because the purge and the query after it are asynchronous.
   */
  getCutoff(): string {
    return this.cutoff;
  }

  /** Hides the messages that have expired at once, and then purges them. */
  expireMessages(): void {
    this.cutoff = this.context.serverClock.getTimestamp();
    this.context.events.emit('expiryCutoffChanged');
    this.schedulePurge();
  }

  /** Purges expired messages, and sets the timer for the next one. */
  schedulePurge(): void {
    runInBackground(this.context, this.purgeMessages());
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
  }

  private readonly purgeMessages = coalesceRuns(async () => {
    const { cache, events, serverClock } = this.context;
    const expiredMessages = await cache.runTransaction(async (sql) => {
      const messages = await deleteExpiredMessages(sql, serverClock.getTimestamp());
      const latestExpiresAt = messages
        .map((message) => message.expiresAt)
        .sort()
        .at(-1);
      if (latestExpiresAt) await saveValue(sql, 'latestPurgedExpiresAt', latestExpiresAt);
      return messages;
    });

    const conversationIds = new Set(expiredMessages.map((message) => message.conversationId));
    for (const conversationId of conversationIds) {
      events.emit('conversationChanged', { conversationId });
    }
    if (expiredMessages.length > 0) this.files.scheduleCleanup();
    this.restartTimer(await findNextExpiresAt(cache.sql));
  });

  private restartTimer(expiresAt: string | null): void {
    const { clock, serverClock } = this.context;
    this.cancelTimer?.();
    if (expiresAt === null || this.isStopped) return;
    // The cap keeps the delay within a timer's 32-bit range even if the device clock is far off.
    const delayMs = Math.min(Math.ceil(Date.parse(expiresAt) - serverClock.now()), DAY_MS);
    this.cancelTimer = clock.startTimer(delayMs, () => this.expireMessages());
  }
}
