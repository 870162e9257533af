/** About five minutes of Alexa's speech. */
export const MAX_MULTIPART_SIZE_BYTES = 2 * 1024 * 1024;

const HEADER_END = '\r\n\r\n';

export interface MimePart {
  contentType: string | undefined;
  /** Without its angle brackets. */
  contentId: string | undefined;
  content: Buffer;
}

/** Returns null for what lies before the first boundary, or between duplicate ones. */
function parsePart(bytes: Buffer): MimePart | null {
  const headerEndIndex = bytes.indexOf(HEADER_END);
  if (headerEndIndex === -1) return null;
  const headers = bytes.toString('latin1', 0, headerEndIndex);
  return {
    contentType: /^content-type: *([^;\s]+)/im.exec(headers)?.[1]?.toLowerCase(),
    contentId: /^content-id: *<?([^>\r]+)/im.exec(headers)?.[1],
    content: bytes.subarray(headerEndIndex + HEADER_END.length),
  };
}

/**
 * Parses a `multipart/related` body as it arrives. It accepts Alexa's departures from RFC 2046:
 * duplicate boundaries, and an unquoted `type=application/json` parameter.
 */
export class MultipartParser {
  private readonly delimiter: string;
  /** Starts with CRLF, so that a boundary at the start of the body matches `delimiter`. */
  private pendingBytes = Buffer.from('\r\n');
  private sizeBytes = 0;

  constructor(contentType = '') {
    const boundary = /^multipart\/.*\bboundary="?([^";]+)/i.exec(contentType)?.[1];
    if (!boundary) throw new Error(`contentType=${contentType} has no multipart boundary`);
    this.delimiter = `\r\n--${boundary}`;
  }

  /** Returns the parts that `chunk` completes. */
  parseChunk(chunk: Buffer): MimePart[] {
    this.sizeBytes += chunk.length;
    if (this.sizeBytes > MAX_MULTIPART_SIZE_BYTES) {
      throw new Error(`The multipart body exceeds ${MAX_MULTIPART_SIZE_BYTES} bytes`);
    }
    this.pendingBytes = Buffer.concat([this.pendingBytes, chunk]);

    const parts = [];
    let delimiterIndex = this.pendingBytes.indexOf(this.delimiter);
    while (delimiterIndex !== -1) {
      parts.push(parsePart(this.pendingBytes.subarray(0, delimiterIndex)));
      this.pendingBytes = this.pendingBytes.subarray(delimiterIndex + this.delimiter.length);
      delimiterIndex = this.pendingBytes.indexOf(this.delimiter);
    }
    return parts.filter((part) => part !== null);
  }
}
