import type {
  AttachmentKind,
  Call,
  CallEndReason,
  CallParticipant,
  Conversation,
  Member,
  Message,
  Reaction,
  ReportReason,
  SystemEvent,
} from '@all-one/protocol';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';
import type { AssistantTables } from './assistant-tables';
import type { CircleTables } from './circle-tables';
import type { SipTables } from './sip-tables';

/** The schema that `migrations/` creates. Kysely converts these names to snake case. */
export interface Tables extends AssistantTables, CircleTables, SipTables {
  rateLimits: { key: string; points: number; expire: number | null };
  serverProcesses: { id: string; heartbeatAt: Generated<Date> };
  users: {
    id: Generated<string>;
    email: string | null;
    phoneNumber: string;
    displayName: string | null;
    bio: Generated<string>;
    avatarId: string | null;
    discoverable: Generated<boolean>;
    nearbyRadiusKm: Generated<number>;
    defaultTtlSeconds: number | null;
    hasMessageNotifications: Generated<boolean>;
    hasMessagePreviews: Generated<boolean>;
    hasCallNotifications: Generated<boolean>;
    isSilencingUnknownCallers: Generated<boolean>;
    isSuspended: Generated<boolean>;
    isDeleted: Generated<boolean>;
    createdAt: Date;
  };
  attachments: {
    id: Generated<string>;
    ownerId: string;
    kind: AttachmentKind;
    width: number | null;
    height: number | null;
    thumbhash: string | null;
    durationMs: number | null;
    waveform: number[] | null;
    sipEndpointLabel: string | null;
    format: 'mp3' | null;
  };
  signInCodes: { email: string; codeHash: string; attemptCount: number; expiresAt: Date };
  devices: {
    id: Generated<string>;
    userId: string;
    name: string;
    tokenGeneration: Generated<number>;
    createdAt: Date;
    lastActiveAt: Date;
  };
  deviceTokens: {
    pushToken: string;
    isSandbox: boolean;
    deviceId: string;
    userId: string;
    updatedAt: Date;
  };
  contacts: { ownerId: string; contactId: string; isAddedByNumber: boolean };
  blocks: { blockerId: string; blockedId: string };
  reports: {
    id: Generated<string>;
    reporterId: string;
    reportedId: string;
    reason: ReportReason;
    details: string;
    createdAt: Date;
  };
  nearbyCells: { lat: number; lng: number; unitVector: string; lastPingAt: Date };
  nearbyPings: { userId: string; lat: number; lng: number; recordedAt: Date };
  presences: { userId: string; processId: string };
  conversations: {
    id: Generated<string>;
    type: Conversation['type'];
    directKey: string | null;
    title: string | null;
    photoId: string | null;
    defaultTtlSeconds: number | null;
    revision: Generated<number>;
    assistantReadSequence: number | null;
    createdAt: Date;
  };
  memberships: {
    conversationId: string;
    userId: string;
    inviterId: string;
    role: Member['role'];
    joinOrder: GeneratedAlways<string>;
    joinedSequence: number;
    historyStartSequence: number;
    lastReadSequence: Generated<number>;
    sharedReadSequence: Generated<number>;
    isAccepted: boolean;
    isMuted: Generated<boolean>;
    isPinned: Generated<boolean>;
  };
  formerMembers: { conversationId: string; userId: string; leftSequence: number };
  messages: {
    id: string;
    conversationId: string;
    senderId: string;
    sequence: number;
    revision: number;
    kind: Message['kind'];
    body: string | null;
    attachmentId: string | null;
    systemEvent: JSONColumnType<SystemEvent | null, string | null, string | null>;
    replyToId: string | null;
    isForwarded: boolean;
    reactions: JSONColumnType<Reaction[]>;
    isSenderOnly: boolean;
    ttlSeconds: number | null;
    createdAt: Date;
    expiresAt: Date | null;
    editedAt: Date | null;
    deletedAt: Date | null;
  };
  retiredMessageIds: { id: string };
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
