import type { LocalMessage } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import { getMemberName } from '../conversations/member-name';
import { getMessagePreview } from './message-preview';

export interface Quote {
  /** Null if this device does not have the original. */
  message: LocalMessage | null;
  title: string;
  text: string;
}

export function createQuote(
  message: LocalMessage | null,
  conversation: Conversation,
  currentUserId: string,
): Quote {
  if (!message) return { message, title: 'Earlier message', text: 'Not available' };
  return {
    message,
    title: getMemberName(conversation, message.senderId, currentUserId),
    text: getMessagePreview(message, conversation, currentUserId),
  };
}

/** Whether the timeline can jump to the original, and has something to show there. */
export function hasOriginalMessage(quote: Quote | null): boolean {
  return quote?.message?.deletedAt === null;
}
