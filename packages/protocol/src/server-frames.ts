import { z } from 'zod';
import { requestIdSchema } from './client-frames';
import { errorBodySchema } from './errors';
import { messageSchema } from './messages';
import { conversationParamsSchema, counterSchema, idSchema, timestampSchema } from './primitives';
import { pushPayloadSchema } from './push';

/** The socket's access token was refused, or its device was revoked. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;
/** The socket's `protocolVersion` is older than the server's. */
export const APP_OUTDATED_CLOSE_CODE = 4426;

const eventFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message.changed'), message: messageSchema }),
  z.object({ type: z.literal('push'), payload: pushPayloadSchema }),
  // From here to `conversation.changed`, an event names a resource to fetch again.
  z.object({ type: z.literal('me.changed') }),
  z.object({ type: z.literal('assistant.changed') }),
  z.object({ type: z.literal('contacts.changed') }),
  z.object({ type: z.literal('circles.changed') }),
  z.object({ type: z.literal('locations.changed'), circleId: idSchema }),
  z.object({ type: z.literal('call.changed'), callId: idSchema }),
  conversationParamsSchema.extend({ type: z.literal('conversation.changed') }),
  conversationParamsSchema.extend({
    type: z.literal('conversation.read'),
    userId: idSchema,
    sequence: counterSchema,
  }),
  conversationParamsSchema.extend({ type: z.literal('conversation.typing'), userId: idSchema }),
  conversationParamsSchema.extend({
    type: z.literal('presence.changed'),
    onlineUserIds: z.array(idSchema),
  }),
  conversationParamsSchema.extend({
    type: z.literal('speaker.changed'),
    userId: idSchema.nullable(),
    sipEndpointLabel: z.string().optional(),
  }),
]);
export type EventFrame = z.infer<typeof eventFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready'), serverTime: timestampSchema }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({
    type: z.literal('ack'),
    requestId: requestIdSchema,
    message: messageSchema.optional(),
  }),
  errorBodySchema.extend({ type: z.literal('error'), requestId: requestIdSchema.optional() }),
  eventFrameSchema,
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;
