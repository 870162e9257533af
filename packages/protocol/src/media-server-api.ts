import { z } from 'zod';
import { SECOND_MS } from './limits';
import { idSchema, ttlSecondsSchema } from './primitives';
import { audioSourceSchema, roomModeSchema } from './rooms';

// The API under /internal, which media servers call.

export const MEDIA_SERVER_HEARTBEAT_INTERVAL_MS = SECOND_MS;

/** The claims of the bearer token of every internal request. */
export interface MediaServerClaims {
  /** New at each start of the process. */
  mediaServerId: string;
  /** The WebSocket URL at which clients reach the media server. */
  url: string;
}

/** The response to a heartbeat. The id changes if the media server timed out and lost its rooms. */
export const mediaServerRegistrationSchema = z.object({ registrationId: idSchema });
export type MediaServerRegistration = z.infer<typeof mediaServerRegistrationSchema>;

const roomDescriptorSchema = z.object({
  id: idSchema,
  mode: roomModeSchema,
  /** Null for a SIP call. */
  conversationId: idSchema.nullable(),
});
export type RoomDescriptor = z.infer<typeof roomDescriptorSchema>;

/** `participantId` is the id of a device or SIP session. A second join with it replaces the first. */
const participantIdentitySchema = audioSourceSchema.extend({ participantId: idSchema });
export type ParticipantIdentity = z.infer<typeof participantIdentitySchema>;

export interface RoomTokenClaims extends ParticipantIdentity {
  room: RoomDescriptor;
}

/** A room's whole state. A media server sends it after every change, so a lost one does no harm. */
export const roomReportSchema = z.object({
  room: roomDescriptorSchema,
  /** Includes those who are waiting to be admitted. */
  participants: z.array(participantIdentitySchema),
  /** The holder of the speaker lock. */
  activeSpeaker: audioSourceSchema.nullable(),
});
export type RoomReport = z.infer<typeof roomReportSchema>;

const roomGrantSchema = z.object({
  participantId: idSchema,
  /** The participant neither hears nor sees these users. */
  blockedUserIds: z.array(idSchema),
  /** Others see the participant only while it speaks. */
  isHidden: z.boolean(),
});
export type RoomGrant = z.infer<typeof roomGrantSchema>;

/** The response to a report. The media server removes every reported participant without a grant. */
export const roomGrantListSchema = z.object({
  /** Null if the room belongs to another media server. */
  grants: z.array(roomGrantSchema).nullable(),
});

/** Sent on the control socket. The media server reports each room that has one of these users. */
export const accessChangeSchema = z.object({ userIds: z.array(idSchema) });
export type AccessChange = z.infer<typeof accessChangeSchema>;

/** A recorded transmission is JSON lines: this header, then one `RecordedPacket` per line. */
export const recordingHeaderSchema = z.object({
  conversationId: idSchema,
  senderId: idSchema,
  sipEndpointLabel: z.string().optional(),
  messageId: idSchema,
  ttlSeconds: ttlSecondsSchema,
  replyToId: idSchema.nullish(),
});
export type RecordingHeader = z.infer<typeof recordingHeaderSchema>;

export const recordedPacketSchema = z.object({
  /** The RTP timestamp, in samples at 48 kHz. */
  timestamp: z.uint32(),
  /** One Opus packet. */
  payload: z.base64(),
});
export type RecordedPacket = z.infer<typeof recordedPacketSchema>;
