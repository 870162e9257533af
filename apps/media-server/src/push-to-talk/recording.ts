import { createWriteStream, type WriteStream } from 'node:fs';
import { finished } from 'node:stream/promises';
import type { AudioPacket } from '@all-one/node-media';
import type { RecordedPacket, RecordingHeader } from '@all-one/protocol';

/** The file of one transmission, which is written as the packets arrive. */
export class Recording {
  private readonly stream: WriteStream;

  constructor(
    readonly path: string,
    header: RecordingHeader,
  ) {
    this.stream = createWriteStream(path, { mode: 0o600, flush: true });
    // A full disk must not interrupt live audio. `close` reports the error.
    this.stream.on('error', () => undefined);
    this.writeLine(header);
  }

  appendPacket({ timestamp, payload }: AudioPacket): void {
    this.writeLine({ timestamp, payload: payload.toString('base64') });
  }

  close(): Promise<void> {
    return finished(this.stream.end());
  }

  private writeLine(value: RecordingHeader | RecordedPacket): void {
    this.stream.write(`${JSON.stringify(value)}\n`);
  }
}
