import { randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { coalesceRuns } from '@all-one/common';
import type { Logger } from '@all-one/node-service';
import type { RecordingHeader } from '@all-one/protocol';
import { Recording } from './recording';
import type { RecordingUploader } from './recording-uploader';

const FILE_EXTENSION = '.jsonl';

/**
 * Keeps each transmission on disk until the server has it. The files of an earlier process are
 * uploaded too, including one that it was still writing when it crashed.
 */
export class RecordingSpool {
  private readonly openPaths = new Set<string>();
  private readonly pendingTasks = new Set<Promise<unknown>>();

  constructor(
    private readonly directory: string,
    private readonly uploader: RecordingUploader,
    private readonly logger: Logger,
  ) {}

  startRecording(header: RecordingHeader): Recording {
    // File names sort by start time, so a conversation's voice messages keep their order.
    const path = join(this.directory, `${Date.now()}-${randomUUID()}${FILE_EXTENSION}`);
    this.openPaths.add(path);
    return new Recording(path, header);
  }

  /** Closes the recording in the background, and then uploads or deletes it. */
  finishRecording(recording: Recording, shouldUpload: boolean): void {
    const task = this.closeRecording(recording, shouldUpload)
      .then(() => this.uploadRecordings())
      .catch((error: unknown) => this.logFailure(error))
      .finally(() => this.pendingTasks.delete(task));
    this.pendingTasks.add(task);
  }

  /** Waits until each finished recording is on disk and has had its first upload attempt. */
  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.pendingTasks);
  }

  /** Uploads the finished recordings, oldest first. */
  readonly uploadRecordings = coalesceRuns(async () => {
    // A file that is open now can be discarded while the directory is being read.
    const initialOpenPaths = new Set(this.openPaths);
    const paths = (await readdir(this.directory))
      .filter((fileName) => fileName.endsWith(FILE_EXTENSION))
      .map((fileName) => join(this.directory, fileName))
      .filter((path) => !initialOpenPaths.has(path) && !this.openPaths.has(path));
    await this.uploader.uploadFiles(paths.sort());
  });

  private async closeRecording(recording: Recording, shouldUpload: boolean): Promise<void> {
    await recording.close().catch((error: unknown) => this.logFailure(error));
    if (!shouldUpload) await rm(recording.path, { force: true });
    this.openPaths.delete(recording.path);
  }

  private logFailure(error: unknown): void {
    this.logger.error({ err: error }, 'Storing or uploading a recording failed');
  }
}
