import type {
  AttachmentKind,
  Conversation,
  Member,
  Message,
  Reaction,
  SystemEvent,
} from '@all-one/protocol';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface ConversationTables {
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
}
