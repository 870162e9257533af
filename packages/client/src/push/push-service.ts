import {
  CALL_HISTORY_LENGTH,
  type CallPushData,
  type DeviceToken,
  type MessagePushData,
  type PushData,
  type PushStatus,
  pushStatusSchema,
} from '@all-one/protocol';
import { findCachedConversation } from '../cache/conversation-store';
import { findValue, getCurrentUser, saveValue } from '../cache/value-store';
import type { CallHistory, CallHistoryEntry } from '../calls/call-history';
import { ConversationMemo } from '../conversations/conversation-memo';
import type { SessionContext } from '../session-context';
import {
  type CircleAlert,
  dismissCircleAlert,
  isCircleAlertObsolete,
  listCircleAlerts,
} from './circle-alerts';
import {
  advanceDismissedSequence,
  hasMessageContent,
  readUnreadConversations,
  type UnreadConversation,
} from './notification-store';

/** Decides from the cache what this device notifies its user of. */
export class PushService {
  private readonly unreadMemo: ConversationMemo<UnreadConversation>;

  constructor(
    private readonly context: SessionContext,
    private readonly callHistory: CallHistory,
  ) {
    this.unreadMemo = new ConversationMemo(context, (sql, conversationIds, now) =>
      readUnreadConversations(sql, conversationIds, context.userId, now),
    );
    context.events.on('contactsChanged', () => this.unreadMemo.invalidateAllValues());
  }

  async registerDeviceToken(body: DeviceToken): Promise<void> {
    await this.context.api.sendRequest({ method: 'PUT', path: '/v1/push/token', body });
  }

  fetchStatus(): Promise<PushStatus> {
    return this.context.api.getResource(pushStatusSchema, '/v1/push/status');
  }

  async listUnreadConversations(): Promise<UnreadConversation[]> {
    const { hasMessageNotifications } = await getCurrentUser(this.context.cache.sql);
    return hasMessageNotifications ? this.unreadMemo.listValues() : [];
  }

  /** Omits calls that were silenced, dismissed or seen in the call history. */
  async listMissedCalls(): Promise<CallHistoryEntry[]> {
    const entries = await this.callHistory.listEntries();
    const dismissedIds = await findValue(this.context.cache.sql, 'dismissedCallIds');
    return entries.filter(
      ({ call, isUnseen }) =>
        isUnseen && !call.ownParticipation?.isSilenced && !dismissedIds?.includes(call.id),
    );
  }

  listCircleAlerts(): Promise<CircleAlert[]> {
    return listCircleAlerts(this.context.cache.sql, this.context.userId);
  }

  /** Stops notifying of a call or circle event, or of a message and earlier ones, which stay unread. */
  dismissNotification(data: PushData): Promise<void> {
    return this.context.cache.runTransaction(async (sql) => {
      if (data.type === 'message') {
        this.unreadMemo.invalidateValue(data.id);
        return advanceDismissedSequence(sql, data.id, data.sequence);
      }
      if (data.type === 'circle') return dismissCircleAlert(sql, data);
      const dismissedIds = (await findValue(sql, 'dismissedCallIds')) ?? [];
      await saveValue(
        sql,
        'dismissedCallIds',
        [data.id, ...dismissedIds].slice(0, CALL_HISTORY_LENGTH),
      );
    });
  }

  /** Whether the cache shows that a push needs no more attention. A push can be ahead of it. */
  isPushObsolete(data: PushData): Promise<boolean> {
    const { cache, userId } = this.context;
    if (data.type === 'circle') return isCircleAlertObsolete(cache.sql, userId, data);
    return data.type === 'message' ? this.isMessageObsolete(data) : this.isCallObsolete(data);
  }

  async isPermissionPromptDismissed(): Promise<boolean> {
    return (await findValue(this.context.cache.sql, 'isPermissionPromptDismissed')) ?? false;
  }

  dismissPermissionPrompt(): Promise<void> {
    return saveValue(this.context.cache.sql, 'isPermissionPromptDismissed', true);
  }

  private async isMessageObsolete({ id, sequence }: MessagePushData): Promise<boolean> {
    const { cache, connection, serverClock } = this.context;
    const cached = await findCachedConversation(cache.sql, id);
    if (!cached) return connection.getState() === 'online';
    if (sequence <= cached.readSequence) return true;
    if (sequence > (cached.revisionCursor ?? 0)) return false;
    return !(await hasMessageContent(cache.sql, id, sequence, serverClock.getTimestamp()));
  }

  private async isCallObsolete({ id }: CallPushData): Promise<boolean> {
    const entries = await this.callHistory.listEntries();
    return entries.some(({ call, isUnseen }) => call.id === id && !isUnseen);
  }
}
