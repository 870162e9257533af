import { SIP_REALM, type SipDigest, sipDigestSchema } from '@all-one/protocol';
import { removeQuotes } from '../sip/header-values';
import type { SipRequest } from '../sip/message';

// Sticky, so that the time is linear in the length of a malformed header.
const PARAMETER_PATTERN = /(Digest )?([\w-]+) ?= ?("(?:[^"\\]|\\.)*"|[^ ,"]*)[ ,]*/giy;
const NONCE_COUNT_PATTERN = /^[\da-f]{1,8}$/i;

/** Returns the parameters for `SIP_REALM`. A header can also hold those of proxies' realms. */
export function findDigestParameters(header = ''): Map<string, string> | undefined {
  const digests: Map<string, string>[] = [];
  for (const [, scheme, name = '', value = ''] of header.matchAll(PARAMETER_PATTERN)) {
    if (scheme) digests.push(new Map());
    digests.at(-1)?.set(name.toLowerCase(), removeQuotes(value));
  }
  return digests.find((parameters) => parameters.get('realm') === SIP_REALM);
}

/** Returns null unless the request has a complete answer to one of this gateway's challenges. */
export function findDigest({ method, headers }: SipRequest): SipDigest | null {
  const parameters = findDigestParameters(headers.authorization);
  if (!parameters) return null;
  const qop = parameters.has('qop')
    ? { nonceCount: parameters.get('nc') ?? '', clientNonce: parameters.get('cnonce') }
    : null;
  if (qop && !NONCE_COUNT_PATTERN.test(qop.nonceCount)) return null;
  return sipDigestSchema.safeParse({ ...Object.fromEntries(parameters), method, qop }).data ?? null;
}

/** `isStale` makes a phone repeat its request with the new nonce, instead of giving up. */
export function formatChallenge(nonce: string, isStale: boolean): string {
  const challenge = `Digest realm="${SIP_REALM}", nonce="${nonce}", algorithm=MD5, qop="auth"`;
  return isStale ? `${challenge}, stale=true` : challenge;
}
