import { z } from 'zod';
import { MAX_GROUP_MEMBERS } from './limits';
import {
  conversationParamsSchema,
  counterSchema,
  idSchema,
  timestampSchema,
  ttlSecondsSchema,
} from './primitives';
import { titleSchema } from './text';
import { profileSchema } from './users';

const otherMemberIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_GROUP_MEMBERS - 1, `A group has at most ${MAX_GROUP_MEMBERS} members, with the caller`);

const memberSchema = profileSchema.extend({
  role: z.enum(['owner', 'member']),
  /** The member sees only messages with a higher sequence. */
  joinedSequence: counterSchema,
  lastReadSequence: counterSchema,
});
export type Member = z.infer<typeof memberSchema>;

/** A conversation as one of its members, the caller, sees it. */
export const conversationSchema = z.object({
  id: idSchema,
  type: z.enum(['direct', 'group', 'assistant']),
  title: z.string().nullable(),
  photoId: idSchema.nullable(),
  defaultTtlSeconds: ttlSecondsSchema,
  revision: counterSchema,
  createdAt: timestampSchema,
  /** Longest-standing first. Includes the caller. */
  members: z.array(memberSchema),
  /** Users who left after the caller joined. Messages can still name them. */
  formerMembers: z.array(profileSchema),
  /** The user who added the caller to the conversation. */
  inviterId: idSchema,
  /** False while the conversation is a request from a non-contact. */
  isAccepted: z.boolean(),
  isMuted: z.boolean(),
  isPinned: z.boolean(),
  /** The caller sees only later messages. Joining sets it, and clearing the history raises it. */
  historyStartSequence: counterSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationListSchema = z.object({
  /** Changes when the database is restored from a backup. Clients then rebuild their cache. */
  syncEpoch: z.string(),
  conversations: z.array(conversationSchema),
});

export const CONVERSATION_HASH_LENGTH = 16;
/** Keeps a sync request under `MAX_JSON_BYTES`. Further conversations count as changed. */
export const MAX_CONVERSATION_HASH_COUNT = 5000;

const conversationHashSchema = z.string().max(CONVERSATION_HASH_LENGTH);

export const syncConversationsRequestSchema = z.object({
  /** The hashes, from earlier snapshots, of the conversations that the device holds unchanged. */
  cachedHashes: z.array(conversationHashSchema).max(MAX_CONVERSATION_HASH_COUNT),
});

/** Each of the caller's conversations is in exactly one of the two lists. */
export const conversationSnapshotSchema = conversationListSchema.pick({ syncEpoch: true }).extend({
  changed: z.array(z.object({ conversation: conversationSchema, hash: conversationHashSchema })),
  unchangedIds: z.array(idSchema),
});
export type ConversationSnapshot = z.infer<typeof conversationSnapshotSchema>;

const createGroupRequestSchema = z.object({
  type: z.literal('group'),
  memberIds: otherMemberIdsSchema,
  title: titleSchema,
  photoId: idSchema.nullish(),
});
export type CreateGroupRequest = z.infer<typeof createGroupRequestSchema>;

export const createConversationRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('direct'), memberIds: z.tuple([idSchema]) }),
  createGroupRequestSchema,
]);
export type CreateConversationRequest = z.infer<typeof createConversationRequestSchema>;

export const updateConversationRequestSchema = z
  .object({ title: titleSchema, photoId: idSchema.nullable(), defaultTtlSeconds: ttlSecondsSchema })
  .partial();
export type UpdateConversationRequest = z.infer<typeof updateConversationRequestSchema>;

export const updateMembershipRequestSchema = z
  .object({ isAccepted: z.literal(true), isMuted: z.boolean(), isPinned: z.boolean() })
  .partial();
export type UpdateMembershipRequest = z.infer<typeof updateMembershipRequestSchema>;

export const addMembersRequestSchema = z.object({ memberIds: otherMemberIdsSchema });
export const memberParamsSchema = conversationParamsSchema.extend({ userId: idSchema });
