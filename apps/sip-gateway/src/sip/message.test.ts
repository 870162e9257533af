import { expect, it } from 'vitest';
import { getCallerName } from './header-values';
import { MAX_HEAD_BYTES, parseMessage, serializeMessage } from './message';

const INVITE = [
  'INVITE sip:12345678@sip.example.org SIP/2.0',
  'Via: SIP/2.0/UDP 192.0.2.1;branch=z9hG4bK1',
  'From: "Reception" <sip:desk@sip.example.org>;tag=1',
  'To: <sip:12345678@sip.example.org>',
  'Call-ID: call-1',
  'CSeq: 1 INVITE',
  'Content-Length: 4',
  '',
  'body',
].join('\r\n');

function parseText(text: string) {
  return parseMessage(Buffer.from(text));
}

function addHeader(line: string) {
  return INVITE.replace('Call-ID', `${line}\r\nCall-ID`);
}

it('parses a request', () => {
  expect(parseText(INVITE)).toMatchObject({
    method: 'INVITE',
    uri: 'sip:12345678@sip.example.org',
    headers: { 'call-id': 'call-1', cseq: { seq: 1 }, from: { params: { tag: '1' } } },
    body: 'body',
  });
});

it.each([
  ['compact header names', INVITE.replace('Via', 'v').replace('From', 'f').replace('Call-ID', 'i')],
  ['header names in another case', INVITE.replace('CSeq', 'CSEQ')],
  ['white space around a colon', INVITE.replace('To:', 'To \t:   ')],
  ['a folded header', INVITE.replace(' <sip:desk', '\r\n\t<sip:desk')],
  ['leading line breaks', `\r\n${INVITE}`],
  ['bytes after the body', `${INVITE}\0\0`],
  ['a long unknown header', addHeader(`Identity: ${'a'.repeat(4000)}`)],
  ['a header named like an object property', addHeader('__proto__: a\r\nconstructor: b')],
])('parses a request with %s as the plain one', (_description, text) => {
  expect(parseText(text)).toEqual(parseText(INVITE));
});

it.each([
  ['no Call-ID', INVITE.replace('Call-ID', 'Subject')],
  ['a CSeq of another method', INVITE.replace('1 INVITE', '1 BYE')],
  ['a truncated body', INVITE.slice(0, -1)],
  ['a negative Content-Length', INVITE.replace('Length: 4', 'Length: -4')],
  ['a line that is no header', addHeader('no colon')],
  ['a 2 KiB From header', INVITE.replace('Reception', 'a'.repeat(2048))],
  ['an oversized head', addHeader(`Subject: ${'a'.repeat(MAX_HEAD_BYTES)}`)],
])('refuses a request with %s', (_description, text) => {
  expect(parseText(text)).toBeNull();
});

it.each([
  ['"Zoë à l\'accueil"', "Zoë à l'accueil"],
  ['José García', 'José García'],
  ['"Bob \\"B\\" <1>, Sales"', 'Bob "B" <1>, Sales'],
  ['""', 'desk'],
  ['', 'desk'],
])('reads the display name %s as %s', (writtenName, expected) => {
  const request = parseText(INVITE.replace('"Reception"', writtenName));

  expect(getCallerName(request.headers.from)).toBe(expected);
});

it('does not let a bare line feed in a value start a new header', () => {
  const request = parseText(INVITE.replace('call-1', 'call-1\nContact: <sip:other>'));

  expect(serializeMessage(request).toString()).not.toMatch(/\nContact/);
});

it('preserves a Via with an IPv6 address', () => {
  const via = 'SIP/2.0/UDP [2001:db8::1]:5060;received=2001:db8::2;branch=z9hG4bK2';

  expect(serializeMessage(parseText(addHeader(`Via: ${via}`))).toString()).toContain(via);
});
