import type { ReactElement } from 'react';
import { useSessionValue } from '../../../session/use-session-value';
import { ConnectedPhonesView } from './ConnectedPhonesView';

function formatConnectedPhones(endpointLabels: string[]): string | null {
  if (endpointLabels.length > 1) return `${endpointLabels.length} desk phones are listening`;
  return endpointLabels[0] ? `${endpointLabels[0]} is listening` : null;
}

/** Tells members that a SIP endpoint is in the conversation's room. */
export function ConnectedPhones({
  conversationId,
}: {
  conversationId: string;
}): ReactElement | null {
  const label = useSessionValue('roomParticipantsChanged', ({ pushToTalk }) => {
    const room = pushToTalk.liveAudio.rooms.findRoom(conversationId);
    return formatConnectedPhones(room?.listSipEndpointLabels() ?? []);
  });
  return label === null ? null : <ConnectedPhonesView label={label} />;
}
