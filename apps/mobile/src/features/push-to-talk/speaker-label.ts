import { findConversationProfile } from '@all-one/client';
import type { ActiveSpeaker, Conversation, Profile } from '@all-one/protocol';
import { getFirstName } from '../users/first-name';

/** For a SIP endpoint, the profile is its owner's. */
export interface SpeakerProfile extends Profile {
  sipEndpointLabel?: string;
}

/** `speakers` may include other conversations'. */
export function findSpeakerProfile(
  conversation: Conversation,
  speakers: ActiveSpeaker[],
): SpeakerProfile | null {
  const speaker = speakers.find(({ conversationId }) => conversationId === conversation.id);
  if (!speaker) return null;
  const { userId, sipEndpointLabel } = speaker;
  const profile = findConversationProfile(conversation, userId);
  return profile && { ...profile, sipEndpointLabel };
}

export function getSpeakerLabel(speaker: SpeakerProfile): string {
  return `${speaker.sipEndpointLabel ?? getFirstName(speaker)} is talking`;
}
