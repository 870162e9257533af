const FIXED_HEADER_BYTES = 12;
const WORD_BYTES = 4;
const EXTENSION_FLAG = 0x10;
const CSRC_COUNT_MASK = 0x0f;
/** Several times what the extensions of an audio packet take. */
const MAX_HEADER_BYTES = 256;

/**
 * Checks the size that an RTP header claims (RFC 3550 section 5.1). Call it before werift-rtp,
 * which takes quadratic time in that size even past the end of the packet: minutes, at worst.
 */
export function hasValidRtpHeaderSize(data: Buffer): boolean {
  const flags = data[0] ?? 0;
  let sizeBytes = FIXED_HEADER_BYTES + WORD_BYTES * (flags & CSRC_COUNT_MASK);
  if (flags & EXTENSION_FLAG) {
    if (data.length < sizeBytes + WORD_BYTES) return false;
    const extensionWordCount = data.readUInt16BE(sizeBytes + 2);
    sizeBytes += WORD_BYTES * (1 + extensionWordCount);
  }
  return sizeBytes <= Math.min(data.length, MAX_HEADER_BYTES);
}
