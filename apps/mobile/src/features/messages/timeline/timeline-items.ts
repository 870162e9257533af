import {
  findConversationProfile,
  type LocalMessage,
  type TimelineMessage,
  type TimelineState,
} from '@all-one/client';
import { MINUTE_MS, type Conversation, type SystemEvent } from '@all-one/protocol';
import { isSameDay } from 'date-fns/isSameDay';
import { formatDay } from '../../../ui/time-format';
import { getMemberName } from '../../conversations/member-name';
import { createQuote, type Quote } from '../quote';
import { getSystemEventText } from '../system-event-text';

const GROUPING_WINDOW_MS = 5 * MINUTE_MS;
export const UNREAD_DIVIDER_KEY = 'unread';

export interface MessageItem {
  type: 'message';
  key: string;
  message: Omit<TimelineMessage, 'quotedMessage'>;
  senderName: string;
  senderAvatarId: string | null;
  /** Whether the sender's name and avatar are shown, as for others' messages in a group. */
  isSenderShown: boolean;
  quote: Quote | null;
  isGroupedWithPrevious: boolean;
  isGroupedWithNext: boolean;
}

/** One row. It holds all that the row shows, so an equal item needs no render. */
export type TimelineItem =
  | MessageItem
  | {
      type: 'system';
      key: string;
      message: LocalMessage;
      event: SystemEvent;
      text: string;
      isGroup: boolean;
    }
  | { type: 'waiting'; key: string }
  | { type: 'date'; key: string; text: string }
  | { type: 'unread'; key: string; messageCount: number };

export interface TimelineSource extends Pick<
  TimelineState,
  'messages' | 'hasOlder' | 'initialUnreadRange'
> {
  conversation: Conversation;
  currentUserId: string;
  /** Any time of the current day. */
  todayMs: number;
}

export function buildTimelineItems(source: TimelineSource): TimelineItem[] {
  const items = listUngroupedItems(source);
  return items.map((item, index) =>
    item.type === 'message'
      ? {
          ...item,
          isGroupedWithPrevious: areGrouped(items[index - 1], item),
          isGroupedWithNext: areGrouped(item, items[index + 1]),
        }
      : item,
  );
}

function listUngroupedItems(source: TimelineSource): TimelineItem[] {
  const { hasOlder, initialUnreadRange: unreadRange, todayMs } = source;
  const messages = source.messages.filter(({ kind, deletedAt }) => kind !== 'system' || !deletedAt);
  const firstUnreadMessage = messages.find(
    ({ sequence, isOwn }) => unreadRange && !isOwn && (sequence ?? 0) >= unreadRange.firstSequence,
  );

  return messages.flatMap((message, index) => {
    const items: TimelineItem[] = [];
    const previous = messages[index - 1];
    // The oldest loaded message may not be the first of its day. A row above it would be removed
    // by the next page, and the list cannot hold its position on a removed row.
    if (previous ? !isSameDay(previous.createdAt, message.createdAt) : !hasOlder) {
      const text = formatDay(message.createdAt, todayMs);
      items.push({ type: 'date', key: `date:${message.id}`, text });
    }
    if (unreadRange && message === firstUnreadMessage) {
      const { messageCount } = unreadRange;
      items.push({ type: 'unread', key: UNREAD_DIVIDER_KEY, messageCount });
    }
    return [...items, createItem(message, source)];
  });
}

function createItem(
  { quotedMessage, ...message }: TimelineMessage,
  { conversation, currentUserId }: TimelineSource,
): TimelineItem {
  const { id, senderId, systemEvent } = message;
  if (systemEvent) {
    const text = getSystemEventText(systemEvent, senderId, conversation, currentUserId);
    const isGroup = conversation.type === 'group';
    return { type: 'system', key: id, message, event: systemEvent, text, isGroup };
  }
  return {
    type: 'message',
    key: id,
    message,
    senderName: getMemberName(conversation, senderId, currentUserId),
    senderAvatarId: findConversationProfile(conversation, senderId)?.avatarId ?? null,
    isSenderShown: conversation.type === 'group' && !message.isOwn,
    quote: message.replyToId ? createQuote(quotedMessage, conversation, currentUserId) : null,
    isGroupedWithPrevious: false,
    isGroupedWithNext: false,
  };
}

function areGrouped(first: TimelineItem | undefined, second: TimelineItem | undefined): boolean {
  if (first?.type !== 'message' || second?.type !== 'message') return false;
  const gapMs = Date.parse(second.message.createdAt) - Date.parse(first.message.createdAt);
  return first.message.senderId === second.message.senderId && gapMs <= GROUPING_WINDOW_MS;
}
