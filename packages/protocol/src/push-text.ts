import { type CircleEvent, getCircleEventText } from './circle-events';
import type { Message } from './messages';
import type { CirclePushData } from './push';

/** In UTF-16 code units. Keeps a payload below the 4,096 bytes that APNs accepts. */
const MAX_PREVIEW_LENGTH = 300;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

export type PreviewedMessage = Pick<Message, 'kind' | 'body' | 'ttlSeconds' | 'deletedAt'>;

/** The text of a message in a notification, whether the server or the phone builds it. */
export function getNotificationText(
  { kind, body, ttlSeconds, deletedAt }: PreviewedMessage,
  hasMessagePreviews: boolean,
): string {
  if (deletedAt !== null) return 'Message deleted';
  // The operating system can keep a notification after its message has expired.
  if (ttlSeconds !== null || !hasMessagePreviews) return 'New message';
  if (body === null) return kind === 'image' ? 'Photo' : 'Voice message';
  if (body.length <= MAX_PREVIEW_LENGTH) return body;
  return `${body.slice(0, MAX_PREVIEW_LENGTH).replace(TRAILING_HIGH_SURROGATE_PATTERN, '')}…`;
}

export interface CircleNotification {
  title: string;
  body: string;
  data: CirclePushData;
}

/** It holds no coordinates: the app fetches them when the notification is opened. */
export function createCircleNotification(
  circle: { id: string; name: string },
  event: CircleEvent,
): CircleNotification {
  const { id: eventId, type: eventType, userId } = event;
  return {
    title: circle.name,
    body: getCircleEventText(event),
    data: { type: 'circle', id: circle.id, eventId, eventType, userId },
  };
}
