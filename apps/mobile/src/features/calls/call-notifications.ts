import type { CallHistoryEntry, Session } from '@all-one/client';
import { formatSipCallNotification, type CallPushData } from '@all-one/protocol';
import type { LocalNotification } from '../../platform/notifications';
import { getConversationTitle } from '../conversations/conversation-title';

interface CallNotificationContent extends Pick<LocalNotification, 'title' | 'body'> {
  data: CallPushData;
}

/** Returns null until the conversation of an app call is synced. */
function describeCall(
  { call, conversation }: Pick<CallHistoryEntry, 'call' | 'conversation'>,
  userId: string,
  stateText: string,
): CallNotificationContent | null {
  const data = { type: 'call', id: call.id } as const;
  if (call.sipCaller) return { ...formatSipCallNotification(call.sipCaller, stateText), data };
  if (!conversation) return null;
  return {
    title: getConversationTitle(conversation, userId),
    body: stateText,
    data: { ...data, conversationId: conversation.id },
  };
}

export function describeMissedCall(
  entry: CallHistoryEntry,
  userId: string,
): LocalNotification | null {
  const { id, createdAt } = entry.call;
  const content = describeCall(entry, userId, 'Missed call');
  const timeMs = Date.parse(createdAt);
  return content && { ...content, kind: 'missedCall', id: `missedCall:${id}`, timeMs };
}

export async function describeIncomingCall(session: Session): Promise<LocalNotification | null> {
  const call = session.calls.getIncomingCall();
  if (!call) return null;
  const conversation = call.conversationId
    ? await session.conversations.findConversation(call.conversationId)
    : null;
  const content = describeCall({ call, conversation }, session.userId, 'Incoming call');
  return content && { ...content, kind: 'incomingCall', id: `incomingCall:${call.id}` };
}
