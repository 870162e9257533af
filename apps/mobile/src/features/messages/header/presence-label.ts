import type { Conversation } from '@all-one/protocol';
import { formatMemberCount } from '../../conversations/groups/member-count';

/** `onlineCount` counts other members. A group's label adds the user, who is also in its total. */
export function getPresenceLabel(
  { type, members }: Conversation,
  onlineCount: number,
): string | null {
  if (type === 'direct') return onlineCount > 0 ? 'online' : null;
  const memberLabel = formatMemberCount(members.length);
  return onlineCount > 0 ? `${memberLabel}, ${onlineCount + 1} online` : memberLabel;
}
