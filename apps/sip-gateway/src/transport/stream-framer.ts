import { HEAD_TERMINATOR, MAX_HEAD_BYTES } from '../sip/message';

/** The size of the largest UDP datagram, so that every transport refuses the same messages. */
const MAX_MESSAGE_BYTES = 65_535;
const CONTENT_LENGTH_PATTERN = /\r\n(?:content-length|l)[ \t]*:[ \t]*(\d+)/i;
const LINE_BREAK = Buffer.from('\r\n');

export interface FramerListeners {
  onMessage(data: Buffer): void;
  /** Two line breaks between messages: the keep-alive of RFC 5626 section 3.5.1. */
  onPing(): void;
}

/** Splits a TCP or TLS stream into SIP messages, by their Content-Length. */
export class StreamFramer {
  private pendingData = Buffer.alloc(0);

  constructor(private readonly listeners: FramerListeners) {}

  /** Returns false if a message is too large, after which the stream cannot be used. */
  addData(data: Buffer): boolean {
    this.pendingData = Buffer.concat([this.pendingData, data]);
    while (this.pendingData.length > 0) {
      this.skipLineBreaks();
      const headSizeBytes = this.pendingData.indexOf(HEAD_TERMINATOR);
      if (headSizeBytes < 0) return this.pendingData.length <= MAX_HEAD_BYTES;

      const head = this.pendingData.toString('latin1', 0, headSizeBytes);
      const bodySizeBytes = Number(CONTENT_LENGTH_PATTERN.exec(head)?.[1] ?? 0);
      const sizeBytes = headSizeBytes + HEAD_TERMINATOR.length + bodySizeBytes;
      if (headSizeBytes > MAX_HEAD_BYTES || sizeBytes > MAX_MESSAGE_BYTES) return false;
      if (this.pendingData.length < sizeBytes) break;
      this.listeners.onMessage(this.takeData(sizeBytes));
    }
    return true;
  }

  private skipLineBreaks(): void {
    let lineBreakCount = 0;
    while (LINE_BREAK.equals(this.pendingData.subarray(0, LINE_BREAK.length))) {
      this.takeData(LINE_BREAK.length);
      lineBreakCount += 1;
    }
    if (lineBreakCount >= 2) this.listeners.onPing();
  }

  private takeData(sizeBytes: number): Buffer {
    const data = this.pendingData.subarray(0, sizeBytes);
    this.pendingData = this.pendingData.subarray(sizeBytes);
    return data;
  }
}
