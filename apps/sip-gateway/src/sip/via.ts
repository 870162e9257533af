import { randomUUID } from 'node:crypto';
import type { Flow } from './flow';
import { findParameter } from './header-values';
import type { SipMessage } from './message';

/** RFC 3261 section 8.1.1.7. */
const BRANCH_PREFIX = 'z9hG4bK';

export function createVia({ transport, localHostPort }: Flow): string {
  return `SIP/2.0/${transport} ${localHostPort};branch=${BRANCH_PREFIX}${randomUUID()};rport`;
}

export function getBranch({ headers }: SipMessage): string {
  return findParameter(headers.via, 'branch') ?? '';
}

/** Writes the observed source into the topmost Via, for a sender behind NAT (RFC 3581). */
export function addSourceToVia(via: string, { remoteAddress, remotePort }: Flow): string {
  const [topVia = '', ...otherVias] = via.split(',');
  const updatedVia = topVia
    .replace(/; ?received ?=[^;]*/i, '')
    .replace(/; ?rport\b[^;]*/i, `;rport=${remotePort}`);
  return [`${updatedVia};received=${remoteAddress}`, ...otherVias].join(',');
}
