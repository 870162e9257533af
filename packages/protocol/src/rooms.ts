import { z } from 'zod';
import { errorBodySchema } from './errors';
import { MAX_CALL_PARTICIPANTS } from './limits';
import { idSchema, ttlSecondsSchema } from './primitives';

/** A call's room has the call's id. A conversation's push-to-talk room has the conversation's. */
export const roomModeSchema = z.enum(['call', 'push-to-talk']);
export type RoomMode = z.infer<typeof roomModeSchema>;

/** The audio sections of an offer. The first is `sendrecv`, and the others are `recvonly`. */
export const TRACK_COUNT_BY_ROOM_MODE: Record<RoomMode, number> = {
  call: MAX_CALL_PARTICIPANTS - 1,
  'push-to-talk': 1,
};

const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = z.infer<typeof iceServerSchema>;

/** What a client needs to join a room. */
export const roomAccessSchema = z.object({
  mode: roomModeSchema,
  /** The media server's WebSocket URL. */
  url: z.string(),
  token: z.string(),
  iceServers: z.array(iceServerSchema),
});
export type RoomAccess = z.infer<typeof roomAccessSchema>;

export const joinRoomFrameSchema = z.object({
  type: z.literal('join'),
  token: z.string(),
  offerSdp: z.string(),
});
export type JoinRoomFrame = z.infer<typeof joinRoomFrameSchema>;

/** The frames that a client can send after `join`. */
export const roomCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('mute'), isMuted: z.boolean() }),
  // Pauses push-to-talk audio to this client. Resuming replays a transmission, as joining does.
  z.object({ type: z.literal('listen'), isListening: z.boolean() }),
  // Requests the speaker lock. The transmission becomes the voice message `messageId`.
  z.object({
    type: z.literal('transmission.start'),
    messageId: idSchema,
    ttlSeconds: ttlSecondsSchema,
    replyToId: idSchema.nullish(),
  }),
  z.object({ type: z.literal('transmission.stop'), messageId: idSchema, isDiscarded: z.boolean() }),
]);
export type RoomCommand = z.infer<typeof roomCommandSchema>;

/** A user's app, or one of the user's SIP endpoints. */
export const audioSourceSchema = z.object({
  userId: idSchema,
  sipEndpointLabel: z.string().optional(),
});
export type AudioSource = z.infer<typeof audioSourceSchema>;

const roomParticipantSchema = audioSourceSchema.extend({
  isMuted: z.boolean(),
  /** In a call, whether the audio is loud. In push-to-talk, whether it holds the speaker lock. */
  isSpeaking: z.boolean(),
  /** In a call, true while no audio arrives from the participant. */
  isInterrupted: z.boolean(),
});
export type RoomParticipant = z.infer<typeof roomParticipantSchema>;

const transmissionEndReasonSchema = z.enum(['released', 'discarded', 'time_limit', 'speaker_lost']);
export type TransmissionEndReason = z.infer<typeof transmissionEndReasonSchema>;

const roomEventSchema = z.discriminatedUnion('type', [
  // Includes the receiver.
  z.object({ type: z.literal('participants'), participants: z.array(roomParticipantSchema) }),
  z.object({ type: z.literal('transmission.granted'), messageId: idSchema }),
  z.object({ type: z.literal('transmission.denied'), messageId: idSchema }),
  z.object({
    type: z.literal('transmission.ended'),
    messageId: idSchema,
    reason: transmissionEndReasonSchema,
  }),
]);
export type RoomEvent = z.infer<typeof roomEventSchema>;

export const roomServerFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('answer'), answerSdp: z.string() }),
  z.object({ type: z.literal('heartbeat') }),
  // The media server closes the socket after an error. `forbidden` means that access has ended.
  errorBodySchema.extend({ type: z.literal('error') }),
  roomEventSchema,
]);
export type RoomServerFrame = z.infer<typeof roomServerFrameSchema>;
