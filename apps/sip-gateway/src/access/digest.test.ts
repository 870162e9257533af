import { SIP_REALM } from '@all-one/protocol';
import { expect, it } from 'vitest';
import { findDigest } from './digest';

const HEADER = `Digest username="desk",realm="${SIP_REALM}", nonce="n", uri="sip:a,b", response="r"`;
const EXPECTED = { username: 'desk', method: 'INVITE', uri: 'sip:a,b', nonce: 'n', response: 'r' };

function findInviteDigest(authorization: string) {
  return findDigest({ method: 'INVITE', headers: { authorization } });
}

it('reads a digest without qop', () => {
  expect(findInviteDigest(HEADER)).toEqual({ ...EXPECTED, qop: null });
});

it('reads a digest with qop', () => {
  expect(findInviteDigest(`${HEADER}, qop="auth", nc=0000000A, cnonce="c"`)).toEqual({
    ...EXPECTED,
    qop: { nonceCount: '0000000A', clientNonce: 'c' },
  });
});

it('skips the digest of another realm', () => {
  const otherHeader = 'Digest username="other", realm="pbx"';

  expect(findInviteDigest(`${otherHeader}, ${HEADER}, ${otherHeader}`)).toMatchObject(EXPECTED);
});

it.each([
  ['another scheme', 'Basic ZGVzazpzZWNyZXQ='],
  ['no response', HEADER.replace('response', 'other')],
  ['a nonce count that is not hexadecimal', `${HEADER}, qop=auth, nc=one, cnonce="c"`],
])('ignores a header with %s', (_description, header) => {
  expect(findInviteDigest(header)).toBeNull();
});
