import type { IncomingHttpHeaders } from 'node:http2';

export const FAKE_BUNDLE_ID = 'org.example.messenger';
const MAX_PAYLOAD_BYTES = 4096;
const MAX_COLLAPSE_ID_BYTES = 64;
const PRIORITIES_BY_PUSH_TYPE: Record<string, string[]> = {
  alert: ['1', '5', '10'],
  background: ['5'],
};

export interface ApnsRequest {
  pushToken: string;
  headers: IncomingHttpHeaders;
  payload: { aps?: object };
}

/** Returns the `reason` with which APNs refuses a malformed request, or null. */
export function findRequestError({ pushToken, headers, payload }: ApnsRequest): string | null {
  const getHeader = (name: string): string => String(headers[name] ?? '');
  const priorities = PRIORITIES_BY_PUSH_TYPE[getHeader('apns-push-type')];

  if (getHeader(':method') !== 'POST') return 'MethodNotAllowed';
  if (!/^([\da-f]{2})+$/i.test(pushToken)) return 'BadDeviceToken';
  if (getHeader('apns-topic') !== FAKE_BUNDLE_ID) return 'DeviceTokenNotForTopic';
  if (!priorities) return 'InvalidPushType';
  if (!priorities.includes(getHeader('apns-priority'))) return 'BadPriority';
  if (!/^\d*$/.test(getHeader('apns-expiration'))) return 'BadExpirationDate';
  if (getHeader('apns-collapse-id').length > MAX_COLLAPSE_ID_BYTES) return 'BadCollapseId';
  if (!payload.aps) return 'PayloadEmpty';
  return Buffer.byteLength(JSON.stringify(payload)) > MAX_PAYLOAD_BYTES ? 'PayloadTooLarge' : null;
}
