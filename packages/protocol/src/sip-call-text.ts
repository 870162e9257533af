import type { SipCaller } from './calls';
import type { PushPayload } from './push';

/**
 * The notification of a SIP call, whether the server or the phone builds it. The owner precedes the
 * caller name, so that a long caller name cannot get the owner truncated.
 */
export function formatSipCallNotification(
  { endpointLabel, callerName, owner }: SipCaller,
  stateText: string,
): Pick<PushPayload, 'title' | 'body'> {
  const ownerText = `Desk phone added by ${owner.displayName ?? 'a user with no name'}`;
  return {
    title: endpointLabel,
    body: [stateText, ownerText, callerName].filter(Boolean).join(' · '),
  };
}
