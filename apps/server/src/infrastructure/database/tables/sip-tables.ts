import type { RoomMode, SipAttemptOutcome, SipEndpointState } from '@all-one/protocol';
import type { Generated, GeneratedAlways } from 'kysely';

export interface SipTables {
  phoneNumbers: { phoneNumber: string };
  sipEndpoints: {
    id: Generated<string>;
    ownerId: string;
    label: string;
    sipUsername: string;
    secretHash: string;
    allowedIps: string[];
    state: Generated<SipEndpointState>;
    failureTimes: Generated<Date[]>;
    lastSeenAt: Date | null;
    creationOrder: GeneratedAlways<string>;
  };
  sipAttempts: {
    id: Generated<string>;
    endpointId: string;
    sourceAddress: string;
    dialledNumber: string;
    outcome: SipAttemptOutcome;
    requestCount: Generated<number>;
    lastOccurredAt: Date;
    occurrenceOrder: Generated<string>;
  };
  groupNumbers: { conversationId: string; phoneNumber: string };
  groupSipPermissions: { conversationId: string; endpointId: string; memberId: string };
  sipSessions: {
    id: string;
    endpointId: string;
    roomId: string;
    roomMode: RoomMode;
    sourceAddress: string;
    dialledNumber: string;
    deadlineAt: Date | null;
  };
}
