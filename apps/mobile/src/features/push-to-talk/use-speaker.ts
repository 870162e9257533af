import type { Conversation, Profile } from '@all-one/protocol';
import { useSessionValue } from '../../session/use-session-value';
import { findSpeakerProfile } from './speaker-label';

/** Returns the other member who is talking in `conversation`. */
export function useSpeaker(conversation: Conversation): Profile | null {
  return useSessionValue('speakersChanged', ({ pushToTalk }) =>
    findSpeakerProfile(conversation, pushToTalk.speakers.getSpeakers()),
  );
}
