import { readFile, rm } from 'node:fs/promises';
import { getBackoffDelayMs } from '@all-one/common';
import type { Logger } from '@all-one/node-service';
import { DAY_MS } from '@all-one/protocol';
import type { ServerApi } from '../server-link/server-api';

/** A recording that a healthy server has rejected for this long is deleted. */
export const MAX_RETRY_DURATION_MS = DAY_MS;

interface RetryState {
  failureCount: number;
  firstFailureTimeMs: number;
  nextAttemptTimeMs: number;
}

/** Moves recordings to the server. Each has its own backoff, so a failing one delays no other. */
export class RecordingUploader {
  private readonly retryStateByPath = new Map<string, RetryState>();

  constructor(
    private readonly serverApi: ServerApi,
    private readonly logger: Logger,
  ) {}

  /** Uploads and deletes the files in order. Rejects if the server is down. */
  async uploadFiles(paths: string[]): Promise<void> {
    for (const path of paths.filter((item) => this.isDue(item))) {
      // An outage must not count as the file's failure, or the backoff would reorder the files.
      await this.serverApi.checkHealth();
      try {
        await this.serverApi.uploadRecording(await readFile(path));
        await this.deleteFile(path);
      } catch (error) {
        await this.handleFailure(path, error);
      }
    }
  }

  private isDue(path: string): boolean {
    return (this.retryStateByPath.get(path)?.nextAttemptTimeMs ?? 0) <= performance.now();
  }

  private async handleFailure(path: string, error: unknown): Promise<void> {
    const timeMs = performance.now();
    const { failureCount = 0, firstFailureTimeMs = timeMs } = this.retryStateByPath.get(path) ?? {};
    const willRetry = timeMs - firstFailureTimeMs < MAX_RETRY_DURATION_MS;
    this.logger.error({ err: error, path, willRetry }, 'Uploading a recording failed');
    if (!willRetry) return this.deleteFile(path);

    this.retryStateByPath.set(path, {
      failureCount: failureCount + 1,
      firstFailureTimeMs,
      nextAttemptTimeMs: timeMs + getBackoffDelayMs(failureCount),
    });
  }

  private async deleteFile(path: string): Promise<void> {
    await rm(path, { force: true });
    this.retryStateByPath.delete(path);
  }
}
