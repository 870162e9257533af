import { createHash, randomUUID } from 'node:crypto';
import { SIP_REALM } from '@all-one/protocol';
import { findDigestParameters } from '@all-one/sip-gateway/access/digest';
import type { SipRequest, SipResponse } from '@all-one/sip-gateway/sip/message';

const NONCE_COUNT = '00000001';

export interface SipCredentials {
  sipUsername: string;
  password: string;
}

function hashFields(...fields: string[]): string {
  return createHash('md5').update(fields.join(':')).digest('hex');
}

/** Returns the Authorization header for a 401 response (RFC 2617 section 3.2.2). */
export function answerChallenge(
  { sipUsername, password }: SipCredentials,
  { method, uri }: SipRequest,
  challenge: SipResponse,
): string {
  const nonce = findDigestParameters(challenge.headers['www-authenticate'])?.get('nonce') ?? '';
  const clientNonce = randomUUID();
  const secretHash = hashFields(sipUsername, SIP_REALM, password);
  const response = hashFields(
    secretHash,
    nonce,
    NONCE_COUNT,
    clientNonce,
    'auth',
    hashFields(method, uri),
  );
  return (
    `Digest username=${JSON.stringify(sipUsername)}, realm="${SIP_REALM}", nonce="${nonce}", ` +
    `uri="${uri}", qop=auth, nc=${NONCE_COUNT}, cnonce="${clientNonce}", response="${response}"`
  );
}
