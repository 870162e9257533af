import { findConversationProfile } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import { getDisplayName } from '../users/display-name';

/** Returns the name of a current or former member, or "You". */
export function getMemberName(
  conversation: Conversation,
  userId: string,
  currentUserId: string,
): string {
  if (userId === currentUserId) return 'You';
  const profile = findConversationProfile(conversation, userId);
  return profile ? getDisplayName(profile) : 'Someone';
}
