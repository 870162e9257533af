import type { AuthorizationOutcome } from '@all-one/protocol';
import type { Generated, JSONColumnType } from 'kysely';

/** The result of a device's first connection to Alexa, which later connections reuse. */
export interface AlexaRegistration {
  /** Identifies the settings and capabilities that were registered. */
  fingerprint: string;
  gatewayUrl: string;
}

export interface AssistantTables {
  assistantAuthorizations: {
    userId: string;
    id: string;
    stateHash: string | null;
    outcome: AuthorizationOutcome;
    expiresAt: Date;
  };
  assistantLinks: {
    userId: string;
    conversationId: string;
    authorizationId: string;
    refreshTokenEncrypted: string | null;
    registration: JSONColumnType<AlexaRegistration | null, string | null, string | null>;
    processId: string | null;
    linkedAt: Date;
  };
  assistantRequests: {
    messageId: string;
    userId: string;
    conversationId: string;
    sequence: number;
    isStarted: Generated<boolean>;
    deadlineAt: Date;
  };
}
