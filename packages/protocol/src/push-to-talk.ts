import { z } from 'zod';
import { conversationParamsSchema } from './primitives';
import { audioSourceSchema } from './rooms';

/** Another member, or any member's SIP endpoint, that holds a conversation's speaker lock. */
const activeSpeakerSchema = conversationParamsSchema.extend(audioSourceSchema.shape);
export type ActiveSpeaker = z.infer<typeof activeSpeakerSchema>;

export const activeSpeakerListSchema = z.object({ speakers: z.array(activeSpeakerSchema) });
