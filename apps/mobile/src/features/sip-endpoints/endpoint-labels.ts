import type { SipEndpoint, SipEndpointList, SipEndpointState } from '@all-one/protocol';
import { formatDayAndTime } from '../../ui/time-format';

/** The state that most needs the owner's attention comes first. */
const SUMMARY_STATES: SipEndpointState[] = ['failing', 'active', 'pending', 'disabled'];

export function formatEndpointStatus({ state, lastSeenAt }: SipEndpoint, nowMs: number): string {
  if (lastSeenAt) return `Last seen: ${formatDayAndTime(lastSeenAt, nowMs)}`;
  return state === 'pending' ? 'Waiting for its first connection' : 'Never connected';
}

/** Returns "1 active", for example. */
export function summarizeEndpoints({ sipDomain, endpoints }: SipEndpointList): string {
  if (sipDomain === null) return 'Not set up';
  for (const state of SUMMARY_STATES) {
    const endpointCount = endpoints.filter((endpoint) => endpoint.state === state).length;
    if (endpointCount > 0) return `${endpointCount} ${state}`;
  }
  return 'None';
}
