import { pushDataSchema } from '@all-one/protocol';
import { EventType, type Event } from 'react-native-notify-kit';
import type { NotificationEvent } from '../../notifications';

/** Returns null for an event that needs no response, such as a delivery report. */
export function convertAndroidEvent({ type, detail }: Event): NotificationEvent | null {
  const actionId = detail.pressAction?.id;
  if (actionId === 'openCurrentCall' || actionId === 'hangUp') return { type: actionId };

  const { data } = pushDataSchema.safeParse(detail.notification?.data);
  if (!data) return null;
  if (type === EventType.PRESS) return { type: 'open', data };
  if (type === EventType.DISMISSED) return { type: 'dismiss', data };

  if (data.type === 'circle') return null;
  if (data.type === 'call') {
    return actionId === 'accept' || actionId === 'decline' ? { type: actionId, data } : null;
  }
  if (actionId === 'reply') return { type: actionId, data, text: detail.input ?? '' };
  return actionId === 'markRead' ? { type: actionId, data } : null;
}
