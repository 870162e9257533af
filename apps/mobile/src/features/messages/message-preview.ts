import type { LocalMessage } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import { getVoiceLabel } from '../voice-messages/voice-labels';
import { getSystemEventText } from './system-event-text';

export const DELETED_MESSAGE_TEXT = 'Message deleted';

/**
 * Returns `message` as one line, without the sender's name unless it is a system message. The
 * result is empty for a deleted system message, which is not shown anywhere.
 */
export function getMessagePreview(
  message: LocalMessage,
  conversation: Conversation,
  currentUserId: string,
): string {
  const { kind, body, systemEvent, senderId, deletedAt } = message;
  if (deletedAt !== null) return kind === 'system' ? '' : DELETED_MESSAGE_TEXT;
  if (systemEvent) return getSystemEventText(systemEvent, senderId, conversation, currentUserId);
  if (message.voice && body === null) return getVoiceLabel(message.voice);
  return body?.replace(/\s+/g, ' ') ?? 'Photo';
}
