import { type FailureCode, getFailureCode } from '@all-one/client';
import {
  ApiError,
  MAX_CALL_PARTICIPANTS,
  MAX_CIRCLE_MEMBERS,
  MAX_GEOFENCES_PER_CIRCLE,
  MAX_GROUP_MEMBERS,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_PIXELS,
  MAX_SIP_ENDPOINTS,
} from '@all-one/protocol';
import { getRateLimitMessage } from './rate-limit-message';

const IMAGE_LIMITS = `${MAX_IMAGE_BYTES / 2 ** 20} MB and ${MAX_IMAGE_PIXELS / 1e6} megapixels`;

const FAILURE_MESSAGES: Record<FailureCode, string> = {
  account_suspended: 'This account is suspended. Contact the person who runs your server.',
  already_in_call: "You're already in a call.",
  app_outdated: 'This version of All One is too old for your server. Update the app.',
  assistant_link_expired: 'Your Amazon sign-in has expired. Reconnect to go on.',
  assistant_not_configured: "This server isn't set up for Alexa.",
  assistant_send_timeout: "Couldn't send this within a minute.",
  attachment_not_found: 'This photo is no longer available.',
  cache_full: "Your phone's storage is full. Free some space and try again.",
  cache_unreadable: "The data on this phone couldn't be read.",
  call_ended: 'This call has ended.',
  call_full: `Call is full. A call can have up to ${MAX_CALL_PARTICIPANTS} people.`,
  circle_full: `This circle is full. A circle can have up to ${MAX_CIRCLE_MEMBERS} members.`,
  code_expired: 'That code no longer works. Request a new one.',
  forbidden: "You don't have permission to do that.",
  group_full: `A group can have up to ${MAX_GROUP_MEMBERS} members.`,
  image_too_large: `This photo is too large. The limit is ${IMAGE_LIMITS}.`,
  internal_error: 'The server ran into a problem. Try again.',
  invalid_audio: "Your voice message couldn't be saved.",
  invalid_code: "That code isn't right. Check it and try again.",
  invalid_image: "This file is damaged or isn't a photo.",
  invalid_request: "That didn't work. Check what you entered and try again.",
  mail_unavailable: "The server can't send email right now. Try again later.",
  media_not_configured: "This server isn't set up for calls or walkie-talkie.",
  media_unavailable: "Calls and walkie-talkie aren't available right now. Try again later.",
  message_deleted: 'This message was deleted.',
  message_expired: 'This message has disappeared.',
  message_has_ttl: "Disappearing messages can't be quoted or forwarded.",
  microphone_denied: "Allow All One to use the microphone in your phone's settings.",
  network_error: "Can't reach the server. Check your connection and try again.",
  not_found: 'This is no longer available.',
  own_phone_number: "That's your own number.",
  payload_too_large: 'This is too large to send.',
  rate_limited: 'Too many attempts. Try again later.',
  send_timeout: "Couldn't send this for 24 hours.",
  storage_unavailable: "The server can't handle photos and voice messages right now.",
  sip_endpoint_limit: `You can have up to ${MAX_SIP_ENDPOINTS} endpoints. Delete one to add another.`,
  sip_not_configured: "This server isn't set up for SIP.",
  too_many_geofences: `A circle can have up to ${MAX_GEOFENCES_PER_CIRCLE} places.`,
  unauthorized: "You've been signed out. Sign in again.",
  unexpected_error: 'Something went wrong. Try again.',
};

/** A screen's own words for the codes whose meaning depends on the action, such as `not_found`. */
export type MessageOverrides = Partial<Record<FailureCode, string>>;

export function getFailureMessage(code: FailureCode, overrides: MessageOverrides = {}): string {
  return overrides[code] ?? FAILURE_MESSAGES[code];
}

/** Returns the text that users see for `error`. `error.message` is only for developers. */
export function getErrorMessage(error: unknown, overrides?: MessageOverrides): string {
  if (error instanceof ApiError && error.retryAfterMs !== undefined) {
    const message = getRateLimitMessage(error.retryAfterMs, error.limit);
    return getFailureMessage(error.code, { rate_limited: message, ...overrides });
  }
  return getFailureMessage(getFailureCode(error), overrides);
}
