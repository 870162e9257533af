import { findPeerProfile } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import { getDisplayName } from '../users/display-name';

export function getConversationTitle(conversation: Conversation, currentUserId: string): string {
  if (conversation.type === 'assistant') return 'Assistant';
  const peer = findPeerProfile(conversation, currentUserId);
  return peer ? getDisplayName(peer) : (conversation.title ?? '');
}
