import { isIPv6 } from 'node:net';
import { parse, write } from 'sdp-transform';

/** Replaces the answer's local candidates with the public address of a server behind 1:1 NAT. */
export function announceAddress(answerSdp: string, ip: string): string {
  const description = parse(answerSdp);
  for (const section of description.media) {
    section.connection = { version: isIPv6(ip) ? 6 : 4, ip };
    section.candidates = section.candidates?.slice(0, 1).map((candidate) => ({ ...candidate, ip }));
  }
  return write(description);
}
