import { findParameter } from './header-values';
import { HEAD_TERMINATOR, type SipMessage } from './message';

export const SDP_CONTENT_TYPE = 'application/sdp';

/** Returns the body if it is SDP, or the SDP part of a multipart body (RFC 5621). */
export function findSdp({ headers, body }: SipMessage): string | null {
  const contentType = headers['content-type'] ?? '';
  if (contentType.toLowerCase().startsWith(SDP_CONTENT_TYPE)) return body || null;

  const boundary = /^multipart\//i.test(contentType) && findParameter(contentType, 'boundary');
  if (!boundary) return null;
  for (const part of body.split(`--${boundary}`)) {
    const [partHead = '', partBody] = part.split(HEAD_TERMINATOR);
    if (partBody && /^content-type: *application\/sdp/im.test(partHead)) return partBody;
  }
  return null;
}
