import type { ReactElement } from 'react';
import { useSessionValue } from '../../../session/use-session-value';
import { SipEndpointBarView } from './SipEndpointBarView';

function formatEndpointStatus(
  endpointLabels: string[],
  isEndpointSpeaking: boolean,
): string | null {
  const activity = isEndpointSpeaking ? 'connected' : 'listening';
  if (endpointLabels.length > 1) return `${endpointLabels.length} desk phones are ${activity}`;
  return endpointLabels[0] ? `${endpointLabels[0]} is ${activity}` : null;
}

/** Tells members that a SIP endpoint is in the conversation's room. */
export function SipEndpointBar({
  conversationId,
}: {
  conversationId: string;
}): ReactElement | null {
  const label = useSessionValue('roomParticipantsChanged', ({ pushToTalk }) => {
    const room = pushToTalk.liveAudio.rooms.findRoom(conversationId);
    const isEndpointSpeaking = room?.findSpeaker()?.sipEndpointLabel !== undefined;
    return formatEndpointStatus(room?.listSipEndpointLabels() ?? [], isEndpointSpeaking);
  });
  return label === null ? null : <SipEndpointBarView label={label} />;
}
