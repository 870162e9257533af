import {
  type CircleAlert,
  findConversationProfile,
  type Session,
  type UnreadConversation,
} from '@all-one/client';
import { getNotificationText, isSosPush, type CurrentUser } from '@all-one/protocol';
import type { LocalNotification } from '../../../platform/notifications';
import { describeIncomingCall, describeMissedCall } from '../../calls/call-notifications';
import { getConversationTitle } from '../../conversations/conversation-title';
import { getDisplayName } from '../../users/display-name';

function describeMessages(
  { conversation, messages, lastSequence }: UnreadConversation,
  user: CurrentUser,
): LocalNotification {
  const lines = messages.map((message) => {
    const sender = findConversationProfile(conversation, message.senderId);
    return {
      senderName: sender ? getDisplayName(sender) : 'Someone',
      text: getNotificationText(message, user.hasMessagePreviews),
      timeMs: Date.parse(message.createdAt),
    };
  });
  return {
    kind: 'messages',
    id: `messages:${conversation.id}`,
    title: getConversationTitle(conversation, user.id),
    body: lines.at(-1)?.text ?? '',
    data: { type: 'message', id: conversation.id, sequence: lastSequence },
    isGroup: conversation.type === 'group',
    lines,
  };
}

function describeCircleAlert(alert: CircleAlert): LocalNotification {
  const kind = isSosPush(alert.data) ? 'sos' : 'circleEvent';
  return { ...alert, kind, id: `${kind}:${alert.data.eventId}` };
}

/** Lists everything in the session's current state that the user may be notified of. */
export async function listLocalNotifications(session: Session): Promise<LocalNotification[]> {
  const user = await session.account.getCurrentUser();
  const unreadConversations = await session.push.listUnreadConversations();
  const missedCalls = await session.push.listMissedCalls();
  const circleAlerts = await session.push.listCircleAlerts();
  const incomingCall = await describeIncomingCall(session);
  return [
    ...unreadConversations.map((unread) => describeMessages(unread, user)),
    ...missedCalls.flatMap((entry) => describeMissedCall(entry, user.id) ?? []),
    ...circleAlerts.map(describeCircleAlert),
    ...(incomingCall ? [incomingCall] : []),
  ];
}
