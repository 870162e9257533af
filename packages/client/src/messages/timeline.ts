import { coalesceRuns } from '@all-one/common';
import { Mutex } from 'async-mutex';
import { findCachedConversation } from '../cache/conversation-store';
import { findMessages, type SequenceRange } from '../cache/message-store';
import { listUnreadRanges, type UnreadRange } from '../cache/unread-store';
import type { Unsubscribe } from '../platform';
import { reuseEqualItems } from '../reuse-equal-items';
import { runInBackground, type SessionContext } from '../session-context';
import type { MessageSync } from '../sync/message-sync';
import { isMessageExpired } from './message-expiry';
import { readTimeline } from './read-timeline';
import { TimelineMemo } from './timeline-memo';
import type { TimelineMessage } from './timeline-message';
import { findPageEndSequence, getPageStartSequence, getRangeAround } from './timeline-range';

export interface TimelineState {
  /** True until the device has the first page. `messages` can already hold unsent messages. */
  isLoading: boolean;
  /** In display order. An unchanged message keeps its object identity. */
  messages: TimelineMessage[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** The messages that were unread when the timeline opened. Reading them does not change it. */
  initialUnreadRange: UnreadRange | null;
  /** The messages that are unread now, including any beyond the window. */
  unreadCount: number;
}

const FULL_RANGE: SequenceRange = { fromSequence: 0, toSequence: null };

/** A live window on one conversation's messages, shaped for `useSyncExternalStore`. */
export class Timeline {
  private state: TimelineState = {
    isLoading: true,
    messages: [],
    hasOlder: false,
    hasNewer: false,
    initialUnreadRange: null,
    unreadCount: 0,
  };
  private range: SequenceRange | null = null;
  private listener: (() => void) | null = null;
  private readonly memo = new TimelineMemo();
  private readonly rangeMutex = new Mutex();
  private readonly requestedQuoteIds = new Set<string>();

  /** Opens at `anchorMessageId`, or else at the first unread message, or else at the newest. */
  constructor(
    private readonly context: SessionContext,
    private readonly messageSync: MessageSync,
    private readonly conversationId: string,
    private readonly anchorMessageId?: string,
  ) {}

  readonly getState = (): TimelineState => this.state;

  /** Subscribes to the cache's changes. A timeline has one subscriber at a time. */
  readonly subscribe = (listener: () => void): Unsubscribe => {
    const { events } = this.context;
    this.listener = listener;
    events.on('conversationChanged', this.handleConversationChange);
    events.on('connectionChanged', this.scheduleRefresh);
    events.on('expiryCutoffChanged', this.hideExpiredMessages);
    this.scheduleRefresh();
    return () => {
      this.listener = null;
      events.off('conversationChanged', this.handleConversationChange);
      events.off('connectionChanged', this.scheduleRefresh);
      events.off('expiryCutoffChanged', this.hideExpiredMessages);
    };
  };

  /** Rejects if the page is not cached and cannot be fetched. */
  loadOlder(): Promise<void> {
    const { sql } = this.context.cache;
    return this.changeRange(async (range) => {
      const startSequence = await getPageStartSequence(
        sql,
        this.conversationId,
        range.fromSequence,
      );
      if (startSequence === range.fromSequence) {
        await this.messageSync.loadOlderPage(this.conversationId);
      }
      return {
        ...range,
        fromSequence: await getPageStartSequence(sql, this.conversationId, range.fromSequence),
      };
    });
  }

  loadNewer(): Promise<void> {
    const { sql } = this.context.cache;
    return this.changeRange(async (range) => {
      if (range.toSequence === null) return range;
      return {
        ...range,
        toSequence: await findPageEndSequence(sql, this.conversationId, range.toSequence),
      };
    });
  }

  /** Moves the window, if necessary, so that it ends with the newest message. */
  loadNewest(): Promise<void> {
    return this.changeRange(async (range) =>
      range.toSequence === null
        ? range
        : getRangeAround(this.context.cache.sql, this.conversationId),
    );
  }

  /** Moves the window, if necessary, so that it includes a cached message, such as a quoted one. */
  loadAround(messageId: string): Promise<void> {
    return this.changeRange(async (range) => {
      if (this.state.messages.some((message) => message.id === messageId)) return range;
      const sequence = await this.findSequence(messageId);
      if (sequence === undefined) return range;
      await this.messageSync.loadHistoryFrom(this.conversationId, sequence);
      return getRangeAround(this.context.cache.sql, this.conversationId, sequence);
    });
  }

  private changeRange(getRange: (range: SequenceRange) => Promise<SequenceRange>): Promise<void> {
    return this.rangeMutex.runExclusive(async () => {
      if (!this.range) return;
      this.range = await getRange(this.range);
      await this.refreshState();
    });
  }

  private readonly handleConversationChange = (event: { conversationId: string }): void => {
    if (event.conversationId === this.conversationId) this.scheduleRefresh();
  };

  private readonly scheduleRefresh = (): void => runInBackground(this.context, this.refreshState());

  private readonly hideExpiredMessages = (): void => {
    const now = this.context.serverClock.getTimestamp();
    const messages = this.state.messages.filter((message) => !isMessageExpired(message, now));
    if (messages.length < this.state.messages.length) this.updateState({ messages });
  };

  private readonly refreshState = coalesceRuns(async () => {
    const cached = await findCachedConversation(this.context.cache.sql, this.conversationId);
    if (!cached) return this.updateState({ messages: [] });

    const unreadRange = await this.findUnreadRange();
    if (cached.revisionCursor === null) this.range = null;
    else this.range ??= await this.selectInitialRange(unreadRange);

    const range = this.range ?? FULL_RANGE;
    const messages = await readTimeline(this.context, cached.conversation, range, this.memo);
    this.updateState({
      isLoading: this.range === null,
      messages: reuseEqualItems(this.state.messages, messages, (message) => message.id),
      hasOlder: range.fromSequence > 0,
      hasNewer: range.toSequence !== null,
      unreadCount: unreadRange?.messageCount ?? 0,
    });
    for (const { replyToId, quotedMessage } of messages) {
      if (replyToId && !quotedMessage) {
        runInBackground(this.context, this.loadQuotedMessage(replyToId));
      }
    }
  });

  private async selectInitialRange(unreadRange: UnreadRange | null): Promise<SequenceRange> {
    this.updateState({ initialUnreadRange: unreadRange });

    const sequence = this.anchorMessageId
      ? await this.findSequence(this.anchorMessageId)
      : unreadRange?.firstSequence;
    return getRangeAround(this.context.cache.sql, this.conversationId, sequence);
  }

  private async findUnreadRange(): Promise<UnreadRange | null> {
    const { cache, serverClock, userId } = this.context;
    const now = serverClock.getTimestamp();
    const [unreadRange] = await listUnreadRanges(cache.sql, [this.conversationId], userId, now);
    return unreadRange ?? null;
  }

  private async findSequence(messageId: string): Promise<number | undefined> {
    const { cache, serverClock } = this.context;
    const [message] = await findMessages(cache.sql, [messageId], serverClock.getTimestamp());
    return message?.sequence;
  }

  private async loadQuotedMessage(messageId: string): Promise<void> {
    if (this.requestedQuoteIds.has(messageId)) return;
    this.requestedQuoteIds.add(messageId);
    try {
      await this.messageSync.loadMessage(this.conversationId, messageId);
    } catch (error) {
      this.requestedQuoteIds.delete(messageId);
      throw error;
    }
  }

  private updateState(changes: Partial<TimelineState>): void {
    this.state = { ...this.state, ...changes };
    this.listener?.();
  }
}
