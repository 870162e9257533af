import type { MessageImage, TimelineMessage } from '@all-one/client';
import type { Conversation, Profile } from '@all-one/protocol';
import { STORY_TIME_MS } from '../../ui/story';
import {
  ALEX,
  createDirectConversation,
  createLocalMessage,
  getPastTimestamp,
  MAYA,
} from '../conversations/conversation.fixtures';
import {
  buildTimelineItems,
  type MessageItem,
  type TimelineItem,
  type TimelineSource,
} from './timeline/timeline-items';

export const MAYA_CONVERSATION = createDirectConversation(MAYA);

export const EXAMPLE_IMAGE: MessageImage = {
  attachmentId: null,
  width: 1200,
  height: 800,
  thumbhash: 'oBYOLYZ2iZiPd4eBeGeHeXaHcKgI',
};

export type MessageEntry = [
  sender: Profile,
  body: string | null,
  overrides?: Partial<TimelineMessage>,
];

/** Returns consecutive messages, a minute apart, of which the last is one minute old. */
export function createTimelineMessages(
  conversation: Conversation,
  entries: MessageEntry[],
): TimelineMessage[] {
  return entries.map(([sender, body, overrides], index) => ({
    ...createLocalMessage(conversation, sender, body, { sequence: index + 1 }),
    kind: overrides?.image ? 'image' : 'text',
    status: sender === ALEX ? 'read' : 'sent',
    createdAt: getPastTimestamp(entries.length - index),
    replyToId: overrides?.quotedMessage?.id ?? null,
    quotedMessage: null,
    isUnplayed: false,
    ...overrides,
  }));
}

export function createTimelineItems(source: Partial<TimelineSource>): TimelineItem[] {
  return buildTimelineItems({
    conversation: MAYA_CONVERSATION,
    messages: [],
    currentUserId: ALEX.id,
    hasOlder: false,
    initialUnreadRange: null,
    todayMs: STORY_TIME_MS,
    ...source,
  });
}

export function createMessageItem(conversation: Conversation, ...entry: MessageEntry): MessageItem {
  const messages = createTimelineMessages(conversation, [entry]);
  const item = createTimelineItems({ conversation, messages }).at(-1);
  if (item?.type !== 'message') throw new Error('entry must not be a system message');
  return item;
}
