import type { AssistantFailureReason, Conversation, SystemEvent } from '@all-one/protocol';
import { formatOutcome, getEventOutcome } from '../calls/call-outcome';
import { getMemberName } from '../conversations/member-name';
import { formatTtl } from './ttl-labels';

const MAX_LISTED_NAMES = 3;
const ASSISTANT_FAILURE_TEXTS: Record<AssistantFailureReason, string> = {
  unavailable: 'Assistant unavailable, try again',
  no_answer: 'Alexa had no spoken answer',
  link_expired: "Not answered: Amazon's sign-in expired",
};

function joinNames(names: string[]): string {
  const shownCount = MAX_LISTED_NAMES - 1;
  const parts =
    names.length > MAX_LISTED_NAMES
      ? [...names.slice(0, shownCount), `${names.length - shownCount} others`]
      : names;
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

export function getSystemEventText(
  event: SystemEvent,
  senderId: string,
  conversation: Conversation,
  currentUserId: string,
): string {
  const sender = getMemberName(conversation, senderId, currentUserId);
  const getTargetName = (userId: string): string =>
    userId === currentUserId ? 'you' : getMemberName(conversation, userId, currentUserId);

  switch (event.type) {
    case 'assistant_failed':
      return ASSISTANT_FAILURE_TEXTS[event.reason];
    case 'group_created':
      return `${sender} created the group`;
    case 'title_changed':
      return `${sender} renamed the group to "${event.title}"`;
    case 'photo_changed':
      return `${sender} changed the group photo`;
    case 'members_added':
      return `${sender} added ${joinNames(event.userIds.map(getTargetName))}`;
    case 'member_removed':
      return `${sender} removed ${getTargetName(event.userId)}`;
    case 'member_left':
      return `${sender} left`;
    case 'owner_changed':
      return event.userId === currentUserId
        ? 'You are now the owner'
        : `${getTargetName(event.userId)} is now the owner`;
    case 'call_ended':
      return formatOutcome(
        getEventOutcome(event, {
          isOutgoing: senderId === currentUserId,
          isGroup: conversation.type === 'group',
        }),
      );
    case 'ttl_changed':
      return event.ttlSeconds === null
        ? `${sender} turned off disappearing messages`
        : `${sender} set messages to disappear after ${formatTtl(event.ttlSeconds)}`;
  }
}
