import createEmojiPattern from 'emoji-regex';
import { z } from 'zod';
import { assistantFailureReasonSchema } from './assistant';
import { attachmentSchema } from './attachments';
import { callEndReasonSchema } from './calls';
import { MAX_MESSAGE_LENGTH } from './limits';
import {
  conversationParamsSchema,
  counterSchema,
  idSchema,
  timestampSchema,
  ttlSecondsSchema,
} from './primitives';
import { createTextSchema } from './text';

const SINGLE_EMOJI_PATTERN = new RegExp(`^(?:${createEmojiPattern().source})$`);

export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH);
export const emojiSchema = z.string().regex(SINGLE_EMOJI_PATTERN, 'Expected one emoji');

/** What a system message reports. The message's sender is the user who did it. */
const systemEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('assistant_failed'),
    reason: assistantFailureReasonSchema,
    /** The id of the message that got no reply. */
    requestId: idSchema,
  }),
  z.object({ type: z.literal('group_created') }),
  z.object({ type: z.literal('title_changed'), title: z.string() }),
  z.object({ type: z.literal('photo_changed') }),
  z.object({ type: z.literal('members_added'), userIds: z.array(idSchema) }),
  z.object({ type: z.literal('member_removed'), userId: idSchema }),
  z.object({ type: z.literal('member_left') }),
  z.object({ type: z.literal('owner_changed'), userId: idSchema }),
  z.object({ type: z.literal('ttl_changed'), ttlSeconds: ttlSecondsSchema }),
  z.object({
    type: z.literal('call_ended'),
    endReason: callEndReasonSchema,
    /** Null if nobody answered. */
    durationSeconds: z.int().nullable(),
  }),
]);
export type SystemEvent = z.infer<typeof systemEventSchema>;

const reactionSchema = z.object({ userId: idSchema, emoji: z.string() });
export type Reaction = z.infer<typeof reactionSchema>;

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  senderId: idSchema,
  /** The conversation's counter when the message was created: the display order. */
  sequence: counterSchema,
  /** The conversation's counter when the message last changed. */
  revision: counterSchema,
  kind: z.enum(['text', 'image', 'voice', 'system']),
  /** The text, an image's caption, or the transcript of the assistant's reply. */
  body: z.string().nullable(),
  attachment: attachmentSchema.nullable(),
  systemEvent: systemEventSchema.nullable(),
  replyToId: idSchema.nullable(),
  isForwarded: z.boolean(),
  reactions: z.array(reactionSchema),
  ttlSeconds: ttlSecondsSchema,
  createdAt: timestampSchema,
  expiresAt: timestampSchema.nullable(),
  editedAt: timestampSchema.nullable(),
  deletedAt: timestampSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const messageParamsSchema = conversationParamsSchema.extend({ messageId: idSchema });

/**
 * `afterRevision` selects the messages changed since then, oldest change first. Without it, the
 * page holds the newest messages, or the newest before `beforeSequence`, in display order.
 */
export const messagePageQuerySchema = z
  .object({
    afterRevision: z.coerce.number().pipe(counterSchema).optional(),
    beforeSequence: z.coerce.number().pipe(counterSchema).optional(),
  })
  .refine(
    (query) => query.afterRevision === undefined || query.beforeSequence === undefined,
    'afterRevision and beforeSequence are mutually exclusive',
  );
export type MessagePageQuery = z.infer<typeof messagePageQuerySchema>;

export const messagePageSchema = z.object({
  messages: z.array(messageSchema),
  /** The `afterRevision` of the next catch-up request. */
  revision: counterSchema,
  hasMore: z.boolean(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

/** Sets the one reaction of `userId`. A null `emoji` removes it. */
export function replaceReaction(
  reactions: Reaction[],
  userId: string,
  emoji: string | null,
): Reaction[] {
  const otherReactions = reactions.filter((reaction) => reaction.userId !== userId);
  return emoji === null ? otherReactions : [...otherReactions, { userId, emoji }];
}
