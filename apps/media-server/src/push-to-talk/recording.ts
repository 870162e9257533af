import { createWriteStream, type WriteStream } from 'node:fs';
import { finished } from 'node:stream/promises';
import type { AudioPacket } from '@all-one/node-media';
import type { RecordedPacket, RecordingHeader } from '@all-one/protocol';

/** Each write wakes a worker thread, so lines are batched. A crash loses at most 80 ms of audio. */
const LINES_PER_WRITE = 5;

/** The file of one transmission, which is written as the packets arrive. */
export class Recording {
  private readonly stream: WriteStream;
  private readonly pendingLines: string[] = [];

  constructor(
    readonly path: string,
    header: RecordingHeader,
  ) {
    this.stream = createWriteStream(path, { mode: 0o600, flush: true });
    // A full disk must not interrupt live audio. `close` reports the error.
    this.stream.on('error', () => undefined);
    this.appendLine(header);
  }

  appendPacket({ timestamp, payload }: AudioPacket): void {
    this.appendLine({ timestamp, payload: payload.toString('base64') });
  }

  close(): Promise<void> {
    this.writePendingLines();
    return finished(this.stream.end());
  }

  private appendLine(value: RecordingHeader | RecordedPacket): void {
    this.pendingLines.push(`${JSON.stringify(value)}\n`);
    if (this.pendingLines.length >= LINES_PER_WRITE) this.writePendingLines();
  }

  private writePendingLines(): void {
    this.stream.write(this.pendingLines.splice(0).join(''));
  }
}
