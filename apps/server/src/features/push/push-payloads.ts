import {
  getNotificationText,
  type Message,
  type PreviewedMessage,
  type PushPayload,
} from '@all-one/protocol';
import type { Database } from '../../infrastructure/database/database';
import { publishEvents } from '../../infrastructure/events/publish-event';
import type { ConnectionRegistry } from '../../infrastructure/socket/connection-registry';
import type { MessageAudience } from './message-audience';

type PushedMessage = PreviewedMessage & Pick<Message, 'conversationId' | 'sequence'>;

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

export function createMessagePayloads(
  message: PushedMessage,
  audience: MessageAudience,
): PushPayload[] {
  const data = { type: 'message', id: message.conversationId, sequence: message.sequence } as const;
  const previewText = formatTitleAndBody(audience, getNotificationText(message, true));
  const genericText = formatTitleAndBody(audience, getNotificationText(message, false));
  return audience.recipients.map(({ userId, hasMessagePreviews }) => {
    const { title, body } = hasMessagePreviews ? previewText : genericText;
    return { to: userId, title, body, data };
  });
}

/** Sends the `push` frames of a new message to the sockets on this process. */
export function sendMessagePushFrames(
  connections: ConnectionRegistry,
  message: PushedMessage,
  audience: MessageAudience,
): void {
  for (const payload of createMessagePayloads(message, audience)) {
    connections.sendFrame([payload.to], { type: 'push', payload });
  }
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
