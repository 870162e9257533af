import { findPeerProfile } from '@all-one/client';
import type { Conversation, Profile } from '@all-one/protocol';
import { useSession } from '../../session/use-session';
import { useContactList } from '../contacts/use-contact-list';

export interface SendRestriction {
  reason: 'blocked' | 'accountDeleted';
  peer: Profile;
}

/** Returns why the user cannot write in `conversation`, or null if they can. */
export function useSendRestriction(conversation: Conversation): SendRestriction | null {
  const { userId } = useSession();
  return findSendRestriction(conversation, userId, useContactList().data?.blockedUsers ?? []);
}

export function findSendRestriction(
  conversation: Conversation,
  currentUserId: string,
  blockedUsers: Profile[],
): SendRestriction | null {
  const peer = findPeerProfile(conversation, currentUserId);
  if (!peer) return null;
  if (peer.isDeleted) return { reason: 'accountDeleted', peer };
  return blockedUsers.some(({ id }) => id === peer.id) ? { reason: 'blocked', peer } : null;
}
