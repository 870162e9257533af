import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { finished } from 'node:stream/promises';
import { coalesceRuns } from '@all-one/common';
import type { Logger } from '@all-one/node-service';
import type { RecordedPacket, RecordingHeader } from '@all-one/protocol';
import type { ServerApi } from '../server-link/server-api';
import type { AudioPacket } from '../webrtc/audio-packet';

const FILE_EXTENSION = '.jsonl';

export interface Recording {
  appendPacket(packet: AudioPacket): void;
  /** Queues the recording for upload, or deletes it. */
  close(shouldUpload: boolean): void;
}

/**
 * Writes each transmission to disk as it arrives, and keeps it there until the server has it.
 * A file that an earlier process left behind is uploaded like any other.
 */
export class RecordingSpool {
  private readonly openFileNames = new Set<string>();

  constructor(
    private readonly directory: string,
    private readonly serverApi: ServerApi,
    private readonly logger: Logger,
  ) {}

  startRecording(header: RecordingHeader): Recording {
    // File names sort by start time, so a conversation's voice messages keep their order.
    const fileName = `${Date.now()}-${randomUUID()}${FILE_EXTENSION}`;
    const path = join(this.directory, fileName);
    this.openFileNames.add(fileName);
    const stream = createWriteStream(path, { mode: 0o600, flush: true });
    const writeResult = finished(stream).catch((error: unknown) => this.logFailure(error));
    const writeLine = (value: RecordingHeader | RecordedPacket): void =>
      void stream.write(`${JSON.stringify(value)}\n`);

    const finishRecording = async (shouldUpload: boolean): Promise<void> => {
      stream.end();
      await writeResult;
      if (!shouldUpload) await rm(path, { force: true });
      this.openFileNames.delete(fileName);
      await this.uploadRecordings();
    };

    writeLine(header);
    return {
      appendPacket: ({ timestamp, payload }) =>
        writeLine({ timestamp, payload: payload.toString('base64') }),
      close: (shouldUpload) =>
        void finishRecording(shouldUpload).catch((error: unknown) => this.logFailure(error)),
    };
  }

  /** Uploads the finished recordings, oldest first. Rejects at the first failure. */
  readonly uploadRecordings = coalesceRuns(async () => {
    const openFileNames = new Set(this.openFileNames);
    const fileNames = (await readdir(this.directory)).filter(
      (name) =>
        name.endsWith(FILE_EXTENSION) && !openFileNames.has(name) && !this.openFileNames.has(name),
    );
    for (const fileName of fileNames.sort()) {
      const path = join(this.directory, fileName);
      await this.serverApi.uploadRecording(await readFile(path));
      await rm(path);
    }
  });

  private logFailure(error: unknown): void {
    this.logger.error({ err: error }, 'Storing or uploading a recording failed');
  }
}
