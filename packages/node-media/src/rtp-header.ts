// The variable part of an RTP header: RFC 3550 section 5.1, and the extensions of RFC 8285.

export const FIXED_RTP_HEADER_BYTES = 12;
/** Several times what the header of an audio packet takes with its extensions. */
const MAX_HEADER_BYTES = 256;
const WORD_BYTES = 4;
const EXTENSION_FLAG = 0x10;
const CSRC_COUNT_MASK = 0x0f;
const ONE_BYTE_EXTENSION_PROFILE = 0xbede;

function hasExtension(data: Buffer): boolean {
  return ((data[0] ?? 0) & EXTENSION_FLAG) !== 0;
}

function getExtensionOffset(data: Buffer): number {
  return FIXED_RTP_HEADER_BYTES + WORD_BYTES * ((data[0] ?? 0) & CSRC_COUNT_MASK);
}

/** Returns the size that the header claims, which can exceed that of `data`. */
export function getRtpHeaderSizeBytes(data: Buffer): number {
  const offset = getExtensionOffset(data);
  if (!hasExtension(data)) return offset;
  if (data.length < offset + WORD_BYTES) return Infinity;
  return offset + WORD_BYTES * (1 + data.readUInt16BE(offset + 2));
}

export function hasValidRtpHeaderSize(data: Buffer): boolean {
  return getRtpHeaderSizeBytes(data) <= Math.min(data.length, MAX_HEADER_BYTES);
}

/**
 * Returns the first byte of an extension's value. The header's size must be valid. Only the one-byte
 * form is read: a sender needs the other only for an id above 14 or a value above 16 bytes.
 */
export function findRtpExtensionByte(data: Buffer, extensionId: number): number | undefined {
  const profileOffset = getExtensionOffset(data);
  if (!hasExtension(data) || data.readUInt16BE(profileOffset) !== ONE_BYTE_EXTENSION_PROFILE) {
    return undefined;
  }
  const endOffset = getRtpHeaderSizeBytes(data);
  let offset = profileOffset + WORD_BYTES;
  while (offset + 1 < endOffset) {
    const idAndLength = data.readUInt8(offset);
    if (idAndLength >> 4 === extensionId) return data.readUInt8(offset + 1);
    const isPadding = idAndLength === 0;
    offset += isPadding ? 1 : 2 + (idAndLength & 0x0f);
  }
  return undefined;
}
