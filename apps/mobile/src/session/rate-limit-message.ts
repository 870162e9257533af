import { DAY_MS, type ExceededLimit, HOUR_MS, MINUTE_MS } from '@all-one/protocol';

/** The users' words for what each of the server's rate limits counts. */
const ITEM_LABELS_BY_LIMIT_NAME: Partial<Record<string, string>> = {
  signInCodesPerEmailAndIp: 'sign-in codes',
  signInCodesPerEmail: 'sign-in codes',
  signInCodesPerIp: 'sign-in codes',
  unknownNumbers: 'wrong numbers',
  conversationRequests: 'chats with new people',
  reports: 'reports',
  unknownInviteCodes: 'wrong codes',
  newCircles: 'new circles',
  circleInvitations: 'invitations',
  callInvitations: 'calls',
  nearbySearches: 'searches',
  nearbyCells: 'search areas',
  sipEndpointCreations: 'new endpoints',
  groupNumbers: 'new numbers',
  uploads: 'uploads',
  writeRequests: 'changes',
};

function formatWindow(windowMs: number): string {
  if (windowMs >= DAY_MS) return 'a day';
  return windowMs >= HOUR_MS ? 'an hour' : 'a minute';
}

function formatLimit({ name, maxCount, windowMs }: ExceededLimit): string {
  const itemLabel = ITEM_LABELS_BY_LIMIT_NAME[name] ?? 'attempts';
  return `The limit is ${maxCount} ${itemLabel} ${formatWindow(windowMs)}.`;
}

function formatDelay(delayMs: number): string {
  if (delayMs <= MINUTE_MS) return 'a minute';
  if (delayMs <= HOUR_MS) return `${Math.ceil(delayMs / MINUTE_MS)} minutes`;
  return `${Math.ceil(delayMs / HOUR_MS)} hours`;
}

export function getRateLimitMessage(retryAfterMs: number, limit?: ExceededLimit): string {
  const reason = limit ? formatLimit(limit) : 'Too many attempts.';
  return `${reason} Try again in ${formatDelay(retryAfterMs)}.`;
}
