import type { Call, Conversation } from '@all-one/protocol';
import { findConversations } from '../cache/conversation-store';
import { findValue, saveValue } from '../cache/value-store';
import type { SessionContext } from '../session-context';
import { listEndedCalls } from './ended-call-store';

export interface CallHistoryEntry {
  call: Call;
  /** Null for a SIP call. */
  conversation: Conversation | null;
  direction: 'outgoing' | 'incoming' | 'missed';
  /** A missed call that ended after the user last opened the history on this device. */
  isUnseen: boolean;
}

function getCallDirection(call: Call, userId: string): CallHistoryEntry['direction'] {
  if (call.source === 'app' && call.initiatorId === userId) return 'outgoing';
  const state = call.ownParticipation?.state;
  return state === 'missed' || state === 'busy' ? 'missed' : 'incoming';
}

/** The user's ended calls, from the cache. */
export class CallHistory {
  constructor(private readonly context: SessionContext) {}

  /** Returns the newest call first. */
  async listEntries(): Promise<CallHistoryEntry[]> {
    const { cache, userId } = this.context;
    const calls = await listEndedCalls(cache.sql);
    const conversationIds = calls.flatMap((call) => call.conversationId ?? []);
    const conversations = await findConversations(cache.sql, conversationIds);
    const seenAt = await findValue(cache.sql, 'callHistorySeenAt');

    return calls.flatMap((call) => {
      const conversation = call.conversationId ? conversations.get(call.conversationId) : null;
      if (conversation === undefined) return [];
      const direction = getCallDirection(call, userId);
      const isUnseen = direction === 'missed' && seenAt !== null && (call.endedAt ?? '') > seenAt;
      return { call, conversation, direction, isUnseen };
    });
  }

  async markSeen(): Promise<void> {
    const { cache, events, serverClock } = this.context;
    await saveValue(cache.sql, 'callHistorySeenAt', serverClock.getTimestamp());
    events.emit('callsChanged');
  }

  /** Calls that were missed before the device signed in do not count as unseen. */
  async markSeenOnNewDevice(): Promise<void> {
    if (!(await findValue(this.context.cache.sql, 'callHistorySeenAt'))) await this.markSeen();
  }
}
