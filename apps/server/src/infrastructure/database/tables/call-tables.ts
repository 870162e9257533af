import type { Call, CallEndReason, CallParticipant } from '@all-one/protocol';
import type { Generated } from 'kysely';

export interface CallTables {
  mediaServers: {
    id: string;
    url: string;
    registrationId: Generated<string>;
    heartbeatAt: Generated<Date>;
  };
  rooms: { id: string; conversationId: string | null; mediaServerId: string };
  activeSpeakers: {
    conversationId: string;
    userId: string;
    sipEndpointLabel: string | null;
    observerIds: string[];
    roomId: string | null;
  };
  calls: {
    id: Generated<string>;
    source: Generated<Call['source']>;
    conversationId: string | null;
    initiatorId: string;
    sipEndpointId: string | null;
    sipEndpointLabel: string | null;
    sipCallerName: string | null;
    state: Call['state'];
    endReason: CallEndReason | null;
    createdAt: Date;
    answeredAt: Date | null;
    endedAt: Date | null;
  };
  callParticipants: {
    callId: string;
    userId: string;
    inviterId: string;
    state: CallParticipant['state'];
    deviceId: string | null;
    deadlineAt: Date | null;
    hasEnteredRoom: boolean;
    isSilenced: boolean;
    isHidden: boolean;
    addedAt: Generated<Date>;
  };
}
