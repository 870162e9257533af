import type { CancelTimer } from '@all-one/common';
import { TYPING_INTERVAL_MS, TYPING_TIMEOUT_MS } from '@all-one/protocol';
import type { SessionContext } from '../session-context';

export interface Typist {
  conversationId: string;
  userId: string;
}

/** Tracks who is typing, and reports the signed-in user's typing. */
export class TypingTracker {
  private typists: Typist[] = [];
  private readonly timers = new Map<Typist, CancelTimer>();
  private readonly lastReportTimesMs = new Map<string, number>();

  constructor(private readonly context: SessionContext) {}

  /** Returns the same array until `typingChanged` is emitted. */
  getTypists(): Typist[] {
    return this.typists;
  }

  /** Call on every keystroke. At most one frame is sent per `TYPING_INTERVAL_MS`. */
  reportTyping(conversationId: string): void {
    const nowMs = this.context.clock.getMonotonicTime();
    const lastReportTimeMs = this.lastReportTimesMs.get(conversationId) ?? -Infinity;
    if (nowMs - lastReportTimeMs < TYPING_INTERVAL_MS) return;
    this.lastReportTimesMs.set(conversationId, nowMs);
    this.context.connection.sendCommand({ type: 'conversation.typing', conversationId });
  }

  addTypist(conversationId: string, userId: string): void {
    const typist = this.findTypist(conversationId, userId) ?? { conversationId, userId };
    this.timers.get(typist)?.();
    this.timers.set(
      typist,
      this.context.clock.startTimer(TYPING_TIMEOUT_MS, () =>
        this.removeTypist(conversationId, userId),
      ),
    );
    if (!this.typists.includes(typist)) this.publishTypists();
  }

  removeTypist(conversationId: string, userId: string): void {
    const typist = this.findTypist(conversationId, userId);
    if (!typist) return;
    this.timers.get(typist)?.();
    this.timers.delete(typist);
    this.publishTypists();
  }

  stop(): void {
    for (const cancelTimer of this.timers.values()) cancelTimer();
  }

  private findTypist(conversationId: string, userId: string): Typist | undefined {
    return this.typists.find(
      (typist) => typist.conversationId === conversationId && typist.userId === userId,
    );
  }

  private publishTypists(): void {
    this.typists = [...this.timers.keys()];
    this.context.events.emit('typingChanged');
  }
}
