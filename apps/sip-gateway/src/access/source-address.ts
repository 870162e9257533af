import { isIP } from 'node:net';
import type { ServerTransaction } from '../sip/server-transaction';
import type { AddressList } from './address-list';

/**
 * Returns the address that a request came from. For a trusted proxy, that is the last entry of
 * X-Forwarded-For, which the proxy appended. Earlier entries are the sender's own claims.
 */
export function getSourceAddress(
  { request, flow }: ServerTransaction,
  trustedProxies: AddressList,
): string {
  if (!trustedProxies.hasAddress(flow.remoteAddress)) return flow.remoteAddress;
  const forwardedAddress = request.headers['x-forwarded-for']?.split(',').at(-1)?.trim() ?? '';
  return isIP(forwardedAddress) ? forwardedAddress : flow.remoteAddress;
}
