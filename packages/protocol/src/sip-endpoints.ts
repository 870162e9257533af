import { z } from 'zod';
import { allowedIpsSchema } from './allowed-ips';
import { DAY_MS, MINUTE_MS } from './limits';
import { conversationParamsSchema, idSchema, timestampSchema } from './primitives';
import {
  sipDialRefusalSchema,
  sipRejectionReasonSchema,
  sipSessionFailureSchema,
} from './sip-gateway-api';
import { titleSchema } from './text';

export const MAX_SIP_ENDPOINTS = 5;
/** This many wrong digests within the window make an endpoint `failing`. */
export const SIP_FAILURE_THRESHOLD = 5;
export const SIP_FAILURE_WINDOW_MS = 10 * MINUTE_MS;
export const MAX_SIP_ATTEMPTS = 20;
export const SIP_ATTEMPT_TTL_MS = 7 * DAY_MS;
export const MAX_SIP_SESSIONS_PER_GROUP = 8;

const sipEndpointStateSchema = z.enum(['pending', 'active', 'failing', 'disabled']);
export type SipEndpointState = z.infer<typeof sipEndpointStateSchema>;

const sipEndpointSchema = z.object({
  id: idSchema,
  label: z.string(),
  sipUsername: z.string(),
  allowedIps: z.array(z.string()),
  state: sipEndpointStateSchema,
  /** The time of the latest authenticated request. */
  lastSeenAt: timestampSchema.nullable(),
});
export type SipEndpoint = z.infer<typeof sipEndpointSchema>;

/** The response to a creation or a password reset. The server cannot return the password again. */
export const sipEndpointWithPasswordSchema = sipEndpointSchema.extend({ password: z.string() });
export type SipEndpointWithPassword = z.infer<typeof sipEndpointWithPasswordSchema>;

/** The address at which phones reach the SIP gateway. Null if the server has none configured. */
const sipDomainSchema = z.string().nullable();

export const sipEndpointListSchema = z.object({
  sipDomain: sipDomainSchema,
  /** Oldest first. */
  endpoints: z.array(sipEndpointSchema),
});
export type SipEndpointList = z.infer<typeof sipEndpointListSchema>;

const sipAttemptOutcomeSchema = z.enum([
  // Authentication. `unknown_source` is a wrong digest from an address that is not allowed.
  'registered',
  'wrong_password',
  'address_not_allowed',
  'unknown_source',
  'endpoint_disabled',
  ...sipRejectionReasonSchema.options,
  ...sipDialRefusalSchema.options,
  // The end of a session.
  'answered',
  'unanswered',
  'declined',
  'cancelled',
  'callee_connection_failed',
  'joined_group',
  ...sipSessionFailureSchema.options,
]);
export type SipAttemptOutcome = z.infer<typeof sipAttemptOutcomeSchema>;

/** One or more requests that had the same source, number and outcome. */
const sipAttemptSchema = z.object({
  id: idSchema,
  sourceAddress: z.string(),
  /** Empty unless the request was an authenticated INVITE. */
  dialledNumber: z.string(),
  outcome: sipAttemptOutcomeSchema,
  requestCount: z.int(),
  lastOccurredAt: timestampSchema,
  /** Whether the endpoint's `allowedIps` cover `sourceAddress` now. */
  isAddressAllowed: z.boolean(),
});
export type SipAttempt = z.infer<typeof sipAttemptSchema>;

export const sipEndpointDetailSchema = sipEndpointSchema.extend({
  sipDomain: sipDomainSchema,
  /** Newest first. */
  attempts: z.array(sipAttemptSchema),
});
export type SipEndpointDetail = z.infer<typeof sipEndpointDetailSchema>;

export const sipEndpointParamsSchema = z.object({ endpointId: idSchema });

export const createSipEndpointRequestSchema = z.object({
  label: titleSchema,
  allowedIps: allowedIpsSchema,
});
export type CreateSipEndpointRequest = z.infer<typeof createSipEndpointRequestSchema>;

export const updateSipEndpointRequestSchema = createSipEndpointRequestSchema
  .extend({ isDisabled: z.boolean() })
  .partial();
export type UpdateSipEndpointRequest = z.infer<typeof updateSipEndpointRequestSchema>;

/** What the members of a group see of one member's endpoint. */
const groupSipEndpointSchema = z.object({
  id: idSchema,
  label: z.string(),
  ownerId: idSchema,
  isPermitted: z.boolean(),
  isConnected: z.boolean(),
});
export type GroupSipEndpoint = z.infer<typeof groupSipEndpointSchema>;

export const groupSipSettingsSchema = z.object({
  sipDomain: sipDomainSchema,
  phoneNumber: z.string().nullable(),
  /** The permitted endpoints. The group's owner also gets those that could be permitted. */
  endpoints: z.array(groupSipEndpointSchema),
});
export type GroupSipSettings = z.infer<typeof groupSipSettingsSchema>;

export const groupSipEndpointParamsSchema = conversationParamsSchema.extend(
  sipEndpointParamsSchema.shape,
);
