import type { Conversation, Profile } from '@all-one/protocol';

/** Finds a current or former member, such as a message's sender. */
export function findConversationProfile(
  conversation: Conversation,
  userId: string,
): Profile | null {
  const { members, formerMembers } = conversation;
  return [...members, ...formerMembers].find((profile) => profile.id === userId) ?? null;
}

/** Returns the other user of a direct conversation, or null for a group. */
export function findPeerProfile(conversation: Conversation, currentUserId: string): Profile | null {
  const { type, members, formerMembers } = conversation;
  if (type !== 'direct') return null;
  return [...members, ...formerMembers].find((profile) => profile.id !== currentUserId) ?? null;
}
