import type { ReactElement } from 'react';
import { useSessionValue } from '../../../session/use-session-value';
import { ConnectedPhonesView } from './ConnectedPhonesView';

function formatConnectedPhones(endpointLabels: string[], isPhoneTalking: boolean): string | null {
  const activity = isPhoneTalking ? 'connected' : 'listening';
  if (endpointLabels.length > 1) return `${endpointLabels.length} desk phones are ${activity}`;
  return endpointLabels[0] ? `${endpointLabels[0]} is ${activity}` : null;
}

/** Tells members that a SIP endpoint is in the conversation's room. */
export function ConnectedPhones({
  conversationId,
}: {
  conversationId: string;
}): ReactElement | null {
  const label = useSessionValue('roomParticipantsChanged', ({ pushToTalk }) => {
    const room = pushToTalk.liveAudio.rooms.findRoom(conversationId);
    const isPhoneTalking = room?.findSpeaker()?.sipEndpointLabel !== undefined;
    return formatConnectedPhones(room?.listSipEndpointLabels() ?? [], isPhoneTalking);
  });
  return label === null ? null : <ConnectedPhonesView label={label} />;
}
