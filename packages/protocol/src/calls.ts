import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';
import { roomAccessSchema } from './rooms';
import { profileSchema } from './users';

export const callEndReasonSchema = z.enum([
  'completed',
  'cancelled',
  'missed',
  'declined',
  'busy',
  'failed',
]);
export type CallEndReason = z.infer<typeof callEndReasonSchema>;

const callParticipantSchema = z.object({
  userId: idSchema,
  state: z.enum(['ringing', 'joined', 'left', 'declined', 'missed', 'busy']),
});
export type CallParticipant = z.infer<typeof callParticipantSchema>;

/** What only the participant may know about their part in a call. */
const ownParticipationSchema = callParticipantSchema.pick({ state: true }).extend({
  /** The user who rang this participant. */
  inviterId: idSchema,
  /** The call does not ring, but can be joined and counts as missed. */
  isSilenced: z.boolean(),
  /** Whether the device that asks is the one that joined. */
  isOnThisDevice: z.boolean(),
  /** While `state` is `ringing`, the time at which it becomes `missed`. */
  deadlineAt: timestampSchema.nullable(),
});

/** Only `owner` is verified: the owner chooses the label, and the phone chooses the caller name. */
const sipCallerSchema = z.object({
  endpointLabel: z.string(),
  callerName: z.string().nullable(),
  owner: profileSchema,
});
export type SipCaller = z.infer<typeof sipCallerSchema>;

/** A call as one user sees it. The defaults complete the calls that older versions cached. */
export const callSchema = z.object({
  id: idSchema,
  source: z.enum(['app', 'sip']).default('app'),
  /** Null for a SIP call. */
  conversationId: idSchema.nullable(),
  /** Null for an app call. */
  sipCaller: sipCallerSchema.nullable().default(null),
  /** For a SIP call, the endpoint's owner, who is not in `participants` as its caller. */
  initiatorId: idSchema,
  state: z.enum(['ringing', 'live', 'ended']),
  endReason: callEndReasonSchema.nullable(),
  createdAt: timestampSchema,
  answeredAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  participants: z.array(callParticipantSchema),
  /** Null for a member who was never rung and has not joined. */
  ownParticipation: ownParticipationSchema.nullable(),
});
export type Call = z.infer<typeof callSchema>;

/** The calls in progress in the user's conversations, and the user's history. Newest first. */
export const callListSchema = z.object({ calls: z.array(callSchema) });

export const callParamsSchema = z.object({ callId: idSchema });

export const joinCallResponseSchema = callParamsSchema.extend({ room: roomAccessSchema });
export type JoinCallResponse = z.infer<typeof joinCallResponseSchema>;

export const leaveCallRequestSchema = z.object({
  /** The participant's audio never connected. */
  hasFailed: z.boolean().default(false),
});

export const callInvitationRequestSchema = z.object({ userId: idSchema });
