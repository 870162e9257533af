import {
  getNotificationText,
  type Message,
  type PreviewedMessage,
  type PushPayload,
} from '@all-one/protocol';
import type { Database } from '../../infrastructure/database/database';
import { publishEvents } from '../../infrastructure/events/publish-event';
import type { MessageAudience } from './message-audience';

type PushedMessage = PreviewedMessage & Pick<Message, 'conversationId' | 'senderId' | 'sequence'>;

/** A group's notification has the group as its title, and names the sender in its body. */
export function formatTitleAndBody(
  { senderName, groupTitle }: Pick<MessageAudience, 'senderName' | 'groupTitle'>,
  text: string,
): Pick<PushPayload, 'title' | 'body'> {
  const name = senderName ?? 'New user';
  return groupTitle === null
    ? { title: name, body: text }
    : { title: groupTitle, body: `${name}: ${text}` };
}

/** Returns a payload for each of `viewerIds`, who can see the message, that is to be notified. */
export function createMessagePayloads(
  message: PushedMessage,
  viewerIds: string[],
  audience: MessageAudience,
): PushPayload[] {
  const data = { type: 'message', id: message.conversationId, sequence: message.sequence } as const;
  const previewText = formatTitleAndBody(audience, getNotificationText(message, true));
  const genericText = formatTitleAndBody(audience, getNotificationText(message, false));
  return viewerIds
    .filter((userId) => userId !== message.senderId && !audience.silencedUserIds.includes(userId))
    .map((userId) => {
      const isPreviewHidden = audience.hiddenPreviewUserIds.includes(userId);
      const { title, body } = isPreviewHidden ? genericText : previewText;
      return { to: userId, title, body, data };
    });
}

/** Sends each payload to its recipient's sockets, on every server process. */
export function publishPushFrames(database: Database, payloads: PushPayload[]): Promise<void> {
  return publishEvents(
    database,
    payloads.map((payload) => ({
      type: 'frame',
      userIds: [payload.to],
      frame: { type: 'push', payload },
    })),
  );
}
