import { CALL_RING_TIMEOUT_MS } from '@all-one/protocol';
import {
  AndroidCategory,
  AndroidStyle,
  AndroidVisibility,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import type { LocalNotification } from '../../notifications';

/** The library parses every title and text as HTML, except a person's name. */
export function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

/** Each action's id is the type of the event that it raises. */
export function getAndroidContent(notification: LocalNotification): NotificationAndroid {
  switch (notification.kind) {
    case 'messages':
      return {
        category: AndroidCategory.MESSAGE,
        showTimestamp: true,
        style: {
          type: AndroidStyle.MESSAGING,
          person: { name: 'You' },
          group: notification.isGroup,
          ...(notification.isGroup && { title: escapeHtml(notification.title) }),
          messages: notification.lines.map(({ senderName, text, timeMs }) => ({
            person: { name: senderName },
            text: escapeHtml(text),
            timestamp: timeMs,
          })),
        },
        actions: [
          { title: 'Reply', pressAction: { id: 'reply' }, input: true },
          { title: 'Mark as read', pressAction: { id: 'markRead' } },
        ],
      };
    case 'incomingCall':
      return {
        category: AndroidCategory.CALL,
        visibility: AndroidVisibility.PUBLIC,
        ongoing: true,
        autoCancel: false,
        loopSound: true,
        lightUpScreen: true,
        // Ends the ringing even if the process is killed.
        timeoutAfter: CALL_RING_TIMEOUT_MS,
        actions: [
          { title: 'Decline', pressAction: { id: 'decline' } },
          { title: 'Accept', pressAction: { id: 'accept', launchActivity: 'default' } },
        ],
      };
    case 'sos':
      return {
        // Do Not Disturb lets alarms through by default.
        category: AndroidCategory.ALARM,
        visibility: AndroidVisibility.PUBLIC,
        ongoing: true,
        autoCancel: false,
        lightUpScreen: true,
        showTimestamp: true,
        timestamp: notification.timeMs,
      };
    case 'missedCall':
    case 'circleEvent':
      return { showTimestamp: true, timestamp: notification.timeMs };
  }
}
