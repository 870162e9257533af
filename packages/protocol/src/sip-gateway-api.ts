import { z } from 'zod';
import { callEndReasonSchema } from './calls';
import { SECOND_MS } from './limits';
import { idSchema } from './primitives';
import { roomAccessSchema } from './rooms';

// The API under /internal/sip, which SIP gateways call.

/** The purpose of the key, derived from `SIP_SECRET`, that signs each request's bearer token. */
export const SIP_GATEWAY_KEY_PURPOSE = 'sipGatewayToken';
/** Stored credentials depend on the realm, so it does not follow `SIP_DOMAIN`. */
export const SIP_REALM = 'all-one-messenger';
/** The server answers a status request after this long, even if the state has not changed. */
export const SIP_STATUS_TIMEOUT_MS = 5 * SECOND_MS;
/** A session ends after this long outside its room without a request for room access. */
export const SIP_SESSION_TIMEOUT_MS = 12 * SECOND_MS;

/** The address that a SIP request came from. */
const sourceAddressSchema = z.union([z.ipv4(), z.ipv6()]);

/** An MD5 digest for `SIP_REALM` (RFC 2617), unquoted. The gateway has checked its nonce. */
export const sipDigestSchema = z.object({
  username: z.string(),
  method: z.enum(['REGISTER', 'INVITE']),
  uri: z.string(),
  nonce: z.string(),
  /** The parameters of `qop=auth`. Null for a client that sends no `qop`. */
  qop: z.object({ nonceCount: z.string(), clientNonce: z.string() }).nullable(),
  response: z.string(),
});
export type SipDigest = z.infer<typeof sipDigestSchema>;

/** The body of `POST /internal/sip/authentications`. */
export const sipAuthenticationRequestSchema = z.object({
  sourceAddress: sourceAddressSchema,
  digest: sipDigestSchema,
});
export type SipAuthenticationRequest = z.infer<typeof sipAuthenticationRequestSchema>;

/** `allowedIps` holds addresses and CIDR ranges. The gateway exchanges RTP only with those. */
const authenticatedSipEndpointSchema = z.object({
  id: idSchema,
  allowedIps: z.array(z.string()),
});
export type AuthenticatedSipEndpoint = z.infer<typeof authenticatedSipEndpointSchema>;

export const sipAuthenticationResponseSchema = z.object({
  /** Null for every kind of refusal. Only the endpoint's owner learns the reason. */
  endpoint: authenticatedSipEndpointSchema.nullable(),
});

/** An authenticated INVITE. */
const sipInviteSchema = z.object({
  endpointId: idSchema,
  sourceAddress: sourceAddressSchema,
  /** The user part of the Request-URI, percent-decoded. The server normalizes it. */
  dialledNumber: z.string(),
});
export type SipInvite = z.infer<typeof sipInviteSchema>;

export const sipRejectionReasonSchema = z.enum([
  'no_common_codec',
  'unsupported_encryption',
  'gateway_full',
]);

/** The body of `POST /internal/sip/rejections`: an INVITE that the gateway refused itself. */
export const sipRejectionReportSchema = sipInviteSchema.extend({
  reason: sipRejectionReasonSchema,
});
export type SipRejectionReport = z.infer<typeof sipRejectionReportSchema>;

/** The body of `POST /internal/sip/sessions`. */
export const sipDialRequestSchema = sipInviteSchema.extend({
  /** The display name of the From header, or else its user part. The server sanitizes it. */
  callerName: z.string(),
});
export type SipDialRequest = z.infer<typeof sipDialRequestSchema>;

export const sipDialRefusalSchema = z.enum([
  'unknown_number',
  'not_permitted',
  'busy',
  'rate_limited',
  'media_unavailable',
]);
export type SipDialRefusal = z.infer<typeof sipDialRefusalSchema>;

/** A call to a user starts as `ringing`. A group's push-to-talk room is `live` at once. */
export const sipDialResponseSchema = z.discriminatedUnion('state', [
  z.object({ state: z.enum(['ringing', 'live']), sessionId: idSchema, room: roomAccessSchema }),
  z.object({ state: z.literal('refused'), reason: sipDialRefusalSchema }),
]);
export type SipDialResponse = z.infer<typeof sipDialResponseSchema>;

export const sipSessionParamsSchema = z.object({ sessionId: idSchema });

/** `GET /internal/sip/sessions/:sessionId` answers once the state differs from `knownState`. */
export const sipStatusQuerySchema = z.object({
  knownState: z.enum(['ringing', 'live']).optional(),
});

export const sipSessionStatusSchema = z.object({
  state: z.enum(['ringing', 'live', 'ended']),
  /** Null unless `state` is `ended`. */
  endReason: callEndReasonSchema.nullable(),
});
export type SipSessionStatus = z.infer<typeof sipSessionStatusSchema>;

export const sipSessionFailureSchema = z.enum(['no_audio', 'no_ack', 'media_unavailable']);

/** The body of `POST /internal/sip/sessions/:sessionId/end`. */
export const endSipSessionRequestSchema = z.object({
  /** Null for an ordinary BYE or CANCEL. */
  failure: sipSessionFailureSchema.nullable(),
});
export type SipSessionFailure = z.infer<typeof endSipSessionRequestSchema>['failure'];
