import { findConversationProfile } from '@all-one/client';
import type { ActiveSpeaker, Conversation, Profile } from '@all-one/protocol';
import { getFirstName } from '../users/first-name';

/** `speakers` may include other conversations'. */
export function findSpeakerProfile(
  conversation: Conversation,
  speakers: ActiveSpeaker[],
): Profile | null {
  const speaker = speakers.find(({ conversationId }) => conversationId === conversation.id);
  return speaker ? findConversationProfile(conversation, speaker.userId) : null;
}

export function getSpeakerLabel(speaker: Profile): string {
  return `${getFirstName(speaker)} is talking`;
}
