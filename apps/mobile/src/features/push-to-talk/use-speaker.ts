import type { Conversation } from '@all-one/protocol';
import { useSessionValue } from '../../session/use-session-value';
import { findSpeakerProfile, type SpeakerProfile } from './speaker-label';

/** Returns the other member or the SIP endpoint that is talking in `conversation`. */
export function useSpeaker(conversation: Conversation): SpeakerProfile | null {
  const speaker = useSessionValue('speakersChanged', ({ pushToTalk }) =>
    pushToTalk.speakers.getSpeakers().find((item) => item.conversationId === conversation.id),
  );
  return speaker ? findSpeakerProfile(conversation, [speaker]) : null;
}
