import { z } from 'zod';
import { conversationParamsSchema, idSchema } from './primitives';

/** Another member who holds a conversation's speaker lock. */
export const activeSpeakerSchema = conversationParamsSchema.extend({ userId: idSchema });
export type ActiveSpeaker = z.infer<typeof activeSpeakerSchema>;

export const activeSpeakerListSchema = z.object({ speakers: z.array(activeSpeakerSchema) });
