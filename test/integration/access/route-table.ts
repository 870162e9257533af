import { createPing } from '@all-one/test-support/test-circles';
import { drawImage } from '@all-one/test-support/test-images';
import type { PrivateResources } from './private-resources';

export interface RouteEntry {
  /** The status for a signed-in user who has no access to the resources that the request names. */
  outsiderStatus: number;
  /**
   * Returns a valid body, with the optional fields too: the invalid-input tests replace each field.
   * It names a private resource wherever the route accepts one.
   */
  createBody?(resources: PrivateResources): unknown;
  queryParameterNames?: string[];
}

/** Returns the method of `route`, and its path with the value of each parameter. */
export function resolveRoute(route: string, parameters: object) {
  const [method, pattern] = route.split(' ');
  return { method, path: pattern.replace(/:(\w+)/g, (_match, name) => parameters[name]) };
}

/** The routes that take no access token. */
export const PUBLIC_ROUTES: Record<string, Omit<RouteEntry, 'outsiderStatus'>> = {
  'GET /health': {},
  'GET /v1/openapi.json': {},
  'GET /v1/socket': {},
  'GET /v1/assistant/callback': { queryParameterNames: ['state', 'code', 'error'] },
  'POST /v1/auth/codes': { createBody: ({ owner }) => ({ email: owner.email }) },
  'POST /v1/auth/sessions': {
    createBody: async ({ owner: { server, email } }) => ({
      email,
      code: await server.issueSignInCode(email),
      deviceName: 'Phone',
    }),
  },
  'POST /v1/auth/tokens': { createBody: ({ owner }) => ({ refreshToken: owner.refreshToken }) },
  'POST /v1/auth/revocations': {
    createBody: ({ owner }) => ({ refreshToken: owner.refreshToken }),
  },
};

/** The routes that take a media server's or a SIP gateway's token. */
export const INTERNAL_ROUTES = [
  'PUT /internal/media-server',
  'DELETE /internal/media-server',
  'GET /internal/control-socket',
  'POST /internal/room-reports',
  'POST /internal/recordings',
  'POST /internal/sip/authentications',
  'POST /internal/sip/rejections',
  'POST /internal/sip/sessions',
  'GET /internal/sip/sessions/:sessionId',
  'POST /internal/sip/sessions/:sessionId/room',
  'POST /internal/sip/sessions/:sessionId/end',
];

export const AUTHENTICATED_ROUTES: Record<string, RouteEntry> = {
  'POST /v1/attachments': {
    outsiderStatus: 200,
    createBody: () => drawImage().toBuffer(),
    queryParameterNames: ['purpose'],
  },
  'GET /v1/attachments/:attachmentId': { outsiderStatus: 404, queryParameterNames: ['variant'] },

  'GET /v1/me': { outsiderStatus: 200 },
  'PATCH /v1/me': {
    outsiderStatus: 404,
    createBody: ({ attachmentId }) => ({
      displayName: 'Alex',
      bio: 'Keeps bees',
      avatarId: attachmentId,
      discoverable: true,
      nearbyRadiusKm: 25,
      defaultTtlSeconds: 30,
      hasMessageNotifications: true,
      hasMessagePreviews: true,
      hasCallNotifications: true,
      isSilencingUnknownCallers: false,
    }),
  },
  'DELETE /v1/me': { outsiderStatus: 204 },
  'GET /v1/users/:userId': { outsiderStatus: 200 },
  'GET /v1/devices': { outsiderStatus: 200 },
  'DELETE /v1/devices/:deviceId': { outsiderStatus: 404 },

  'GET /v1/assistant': { outsiderStatus: 200 },
  // The server of these tests has no Alexa credentials.
  'POST /v1/assistant/authorizations': { outsiderStatus: 409 },
  'POST /v1/assistant/authorizations/:authorizationId/complete': {
    outsiderStatus: 204,
    createBody: () => ({ encryptedCode: 'code' }),
  },
  'DELETE /v1/assistant/authorizations/:authorizationId': { outsiderStatus: 204 },
  'DELETE /v1/assistant/link': { outsiderStatus: 204 },

  'GET /v1/push/status': { outsiderStatus: 200 },
  'PUT /v1/push/token': {
    outsiderStatus: 204,
    createBody: () => ({ pushToken: 'a1'.repeat(32), isSandbox: false }),
  },

  'GET /v1/contacts': { outsiderStatus: 200 },
  'POST /v1/contacts': {
    outsiderStatus: 200,
    createBody: ({ phoneNumber }) => ({ phoneNumber }),
  },
  'PUT /v1/contacts/:userId': { outsiderStatus: 204 },
  'DELETE /v1/contacts/:userId': { outsiderStatus: 204 },
  'PUT /v1/blocks/:userId': { outsiderStatus: 204 },
  'DELETE /v1/blocks/:userId': { outsiderStatus: 204 },
  'POST /v1/reports': {
    outsiderStatus: 204,
    createBody: ({ userId }) => ({ userId, reason: 'spam', details: 'Sends adverts' }),
  },

  'POST /v1/nearby/searches': {
    outsiderStatus: 403,
    createBody: () => ({ lat: 60, lng: 25, radiusKm: 25 }),
  },

  'GET /v1/conversations': { outsiderStatus: 200 },
  'POST /v1/conversations/syncs': { outsiderStatus: 200, createBody: () => ({ cachedHashes: [] }) },
  'POST /v1/conversations': {
    outsiderStatus: 404,
    createBody: ({ userId, attachmentId }) => ({
      type: 'group',
      title: 'Group',
      memberIds: [userId],
      photoId: attachmentId,
    }),
  },
  'GET /v1/conversations/:conversationId': { outsiderStatus: 404 },
  'PATCH /v1/conversations/:conversationId': {
    outsiderStatus: 404,
    createBody: () => ({ title: 'Group', photoId: null, defaultTtlSeconds: 30 }),
  },
  'PATCH /v1/conversations/:conversationId/membership': {
    outsiderStatus: 404,
    createBody: () => ({ isAccepted: true, isMuted: true, isPinned: true }),
  },
  'POST /v1/conversations/:conversationId/members': {
    outsiderStatus: 404,
    createBody: ({ outsider }) => ({ memberIds: [outsider.id] }),
  },
  'DELETE /v1/conversations/:conversationId/members/:userId': { outsiderStatus: 404 },
  'GET /v1/conversations/:conversationId/messages': {
    outsiderStatus: 404,
    queryParameterNames: ['afterRevision', 'beforeSequence'],
  },
  'DELETE /v1/conversations/:conversationId/messages': { outsiderStatus: 404 },
  'GET /v1/conversations/:conversationId/messages/:messageId': { outsiderStatus: 404 },

  'POST /v1/conversations/:conversationId/calls': { outsiderStatus: 404 },
  'GET /v1/calls': { outsiderStatus: 200 },
  'GET /v1/calls/:callId': { outsiderStatus: 404 },
  'POST /v1/calls/:callId/join': { outsiderStatus: 404 },
  'POST /v1/calls/:callId/leave': { outsiderStatus: 404, createBody: () => ({ hasFailed: false }) },
  'POST /v1/calls/:callId/invitations': {
    outsiderStatus: 404,
    createBody: ({ outsider }) => ({ userId: outsider.id }),
  },

  'GET /v1/sip-endpoints': { outsiderStatus: 200 },
  'POST /v1/sip-endpoints': {
    outsiderStatus: 200,
    createBody: () => ({ label: 'Front desk', allowedIps: ['127.0.0.1'] }),
  },
  'GET /v1/sip-endpoints/:endpointId': { outsiderStatus: 404 },
  'PATCH /v1/sip-endpoints/:endpointId': {
    outsiderStatus: 404,
    createBody: () => ({ label: 'Kitchen', allowedIps: ['127.0.0.1'], isDisabled: true }),
  },
  'POST /v1/sip-endpoints/:endpointId/password': { outsiderStatus: 404 },
  'DELETE /v1/sip-endpoints/:endpointId': { outsiderStatus: 404 },
  'GET /v1/conversations/:conversationId/sip': { outsiderStatus: 404 },
  'PUT /v1/conversations/:conversationId/sip/number': { outsiderStatus: 404 },
  'DELETE /v1/conversations/:conversationId/sip/number': { outsiderStatus: 404 },
  'PUT /v1/conversations/:conversationId/sip/endpoints/:endpointId': { outsiderStatus: 404 },
  'DELETE /v1/conversations/:conversationId/sip/endpoints/:endpointId': { outsiderStatus: 404 },

  'GET /v1/circles': { outsiderStatus: 200 },
  'POST /v1/circles': { outsiderStatus: 200, createBody: () => ({ name: 'Family' }) },
  'PATCH /v1/circles/:circleId': { outsiderStatus: 404, createBody: () => ({ name: 'Family' }) },
  'DELETE /v1/circles/:circleId': { outsiderStatus: 404 },
  'POST /v1/circles/:circleId/invitations': {
    outsiderStatus: 404,
    createBody: ({ outsider }) => ({ userId: outsider.id }),
  },
  'POST /v1/circles/:circleId/invite-code': { outsiderStatus: 404 },
  'POST /v1/circles/:circleId/join': { outsiderStatus: 404 },
  'DELETE /v1/circles/:circleId/members/:userId': { outsiderStatus: 404 },
  'PUT /v1/circles/:circleId/mute': { outsiderStatus: 404, createBody: () => ({ isMuted: true }) },
  'PUT /v1/circles/:circleId/pause': {
    outsiderStatus: 404,
    createBody: () => ({ isPaused: false }),
  },
  'GET /v1/circles/:circleId/locations': { outsiderStatus: 404 },
  'PUT /v1/circles/:circleId/sos': { outsiderStatus: 404 },
  'DELETE /v1/circles/:circleId/sos': { outsiderStatus: 404 },
  'PUT /v1/circles/:circleId/geofences/:geofenceId': {
    outsiderStatus: 404,
    createBody: () => ({ name: 'Home', lat: 60, lng: 25, radiusMeters: 100 }),
  },
  'DELETE /v1/circles/:circleId/geofences/:geofenceId': { outsiderStatus: 404 },
  'POST /v1/invite-codes/preview': {
    outsiderStatus: 404,
    createBody: ({ inviteCode = '00000000' }) => ({ inviteCode }),
  },
  'POST /v1/invite-codes/join': {
    outsiderStatus: 404,
    createBody: ({ inviteCode = '00000000' }) => ({ inviteCode }),
  },
  'POST /v1/location/reports': {
    outsiderStatus: 204,
    createBody: ({ owner }) => ({ isLocationOff: false, pings: [createPing(owner.server)] }),
  },
  'PUT /v1/location/reporter': { outsiderStatus: 204 },

  'POST /v1/conversations/:conversationId/room': { outsiderStatus: 404 },
  'GET /v1/speakers': { outsiderStatus: 200 },
};
