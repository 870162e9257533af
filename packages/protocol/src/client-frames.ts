import { z } from 'zod';
import { emojiSchema, messageBodySchema, messageParamsSchema } from './messages';
import { conversationParamsSchema, counterSchema, idSchema, ttlSecondsSchema } from './primitives';

const MAX_REQUEST_ID_LENGTH = 100;

/** The first frame on a socket. Every later frame is a command with an optional `requestId`. */
export const authenticateFrameSchema = z.object({
  type: z.literal('authenticate'),
  accessToken: z.string(),
  protocolVersion: z.int().optional(),
});
export type AuthenticateFrame = z.infer<typeof authenticateFrameSchema>;

export const requestIdSchema = z.union([z.string().max(MAX_REQUEST_ID_LENGTH), z.number()]);
export type RequestId = z.infer<typeof requestIdSchema>;

/** The server acknowledges a command only if its frame has a `requestId`. */
export const commandEnvelopeSchema = z.object({ requestId: requestIdSchema.optional() });

/** An omitted `ttlSeconds` selects the conversation's default. */
const newMessageSchema = messageParamsSchema.extend({ ttlSeconds: ttlSecondsSchema.optional() });

const sendCommandSchema = newMessageSchema
  .extend({
    type: z.literal('message.send'),
    kind: z.enum(['text', 'image', 'voice']),
    body: messageBodySchema.nullish(),
    attachmentId: idSchema.nullish(),
    replyToId: idSchema.nullish(),
  })
  .refine((command) => command.kind !== 'text' || Boolean(command.body?.trim()), {
    path: ['body'],
    message: 'kind=text requires a body that is not blank',
  })
  .refine((command) => command.kind !== 'voice' || !command.body, {
    path: ['body'],
    message: 'kind=voice allows no body',
  })
  .refine((command) => (command.kind !== 'text') === Boolean(command.attachmentId), {
    path: ['attachmentId'],
    message: 'kind=image and kind=voice require an attachmentId, and kind=text allows none',
  });
export type SendCommand = z.infer<typeof sendCommandSchema>;

const forwardCommandSchema = newMessageSchema.extend({
  type: z.literal('message.forward'),
  source: messageParamsSchema,
});
export type ForwardCommand = z.infer<typeof forwardCommandSchema>;

export const editCommandSchema = messageParamsSchema.extend({
  type: z.literal('message.edit'),
  body: messageBodySchema,
});
export type EditCommand = z.infer<typeof editCommandSchema>;

const deleteCommandSchema = messageParamsSchema.extend({
  type: z.literal('message.delete'),
});
export type DeleteCommand = z.infer<typeof deleteCommandSchema>;

export const reactCommandSchema = messageParamsSchema.extend({
  type: z.literal('message.react'),
  emoji: emojiSchema.nullable(),
});
export type ReactCommand = z.infer<typeof reactCommandSchema>;

const readCommandSchema = conversationParamsSchema.extend({
  type: z.literal('conversation.read'),
  sequence: counterSchema,
});
export type ReadCommand = z.infer<typeof readCommandSchema>;

const typingCommandSchema = conversationParamsSchema.extend({
  type: z.literal('conversation.typing'),
});

const presenceCommandSchema = z.object({
  type: z.literal('presence.update'),
  /** Whether the app is in the foreground. A socket starts as active. */
  isActive: z.boolean(),
  /** The conversation whose members' online state this socket receives. */
  conversationId: idSchema.nullable(),
});

export const commandSchema = z.discriminatedUnion('type', [
  sendCommandSchema,
  forwardCommandSchema,
  editCommandSchema,
  deleteCommandSchema,
  reactCommandSchema,
  readCommandSchema,
  typingCommandSchema,
  presenceCommandSchema,
]);
export type Command = z.infer<typeof commandSchema>;
