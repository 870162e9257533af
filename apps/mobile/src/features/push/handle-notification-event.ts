import type { Session } from '@all-one/client';
import type { PushData } from '@all-one/protocol';
import { isForeground } from '../../platform/foreground';
import type { NotificationEvent } from '../../platform/notifications';
import type { NotificationTarget } from './notification-target';
import { waitUntilOnline } from './wait-until-online';

function isRinging(session: Session, data: PushData): boolean {
  return session.calls.getIncomingCall()?.id === data.id;
}

function getTarget(data: PushData): NotificationTarget {
  if (data.type === 'circle') return { screen: 'Circle', circleId: data.id, userId: data.userId };
  const conversationId = data.type === 'message' ? data.id : data.conversationId;
  return conversationId ? { screen: 'Conversation', conversationId } : { screen: 'CallHistory' };
}

/** Runs with or without a mounted app. */
export async function handleNotificationEvent(
  session: Session,
  event: NotificationEvent,
  openTarget: (target: NotificationTarget) => void,
): Promise<void> {
  switch (event.type) {
    case 'open':
      if (isRinging(session, event.data)) return openTarget({ screen: 'Call' });
      openTarget(getTarget(event.data));
      return session.push.dismissNotification(event.data);
    case 'dismiss':
      // A dismissed ring still leaves a missed call.
      if (isRinging(session, event.data)) return;
      return session.push.dismissNotification(event.data);
    case 'markRead':
      return session.readState.markRead(event.data.id, event.data.sequence);
    case 'reply':
      await session.readState.markRead(event.data.id, event.data.sequence);
      await session.messages.sendMessage({ conversationId: event.data.id, body: event.text });
      return;
    case 'accept':
      // A new process learns of the call from the server.
      if (!isRinging(session, event.data)) await waitUntilOnline(session);
      return openTarget({ screen: 'Call', acceptedCallId: event.data.id });
    case 'decline':
      return session.calls.declineCall(event.data.id);
    case 'openCurrentCall':
      return openTarget({ screen: 'Call' });
    case 'hangUp':
      return session.calls.hangUp();
    case 'backgroundPushReceived':
      // iOS ends a suspended app's socket without a close event.
      if (!isForeground()) session.connection.reconnect();
      return waitUntilOnline(session);
    case 'serviceStarted':
      // The open session is all that the service needs.
      return;
  }
}
