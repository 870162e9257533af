import type { Logger } from '@all-one/node-service';
import { ApiError, SECOND_MS } from '@all-one/protocol';
import runWithTimeout from 'p-timeout';

/** Shorter than the app's own request timeout, so that the app learns the cause. */
export const STORAGE_TIMEOUT_MS = 10 * SECOND_MS;

/** Stores attachment files. The server generates every key. */
export interface FileStorage {
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Returns null if there is no such file. */
  readFile(key: string): Promise<Buffer | null>;
  /** Does nothing if there is no such file. */
  deleteFile(key: string): Promise<void>;
}

/** Wraps `storage`, so that an operation that fails or stalls throws `storage_unavailable`. */
export function convertStorageFailures(storage: FileStorage, logger: Logger): FileStorage {
  async function awaitOperation<Result>(key: string, operation: Promise<Result>): Promise<Result> {
    try {
      return await runWithTimeout(operation, { milliseconds: STORAGE_TIMEOUT_MS });
    } catch (error) {
      logger.error({ err: error, key }, 'File storage failed');
      throw new ApiError('storage_unavailable', `File storage failed for key=${key}`);
    }
  }

  return {
    writeFile: (key, content) => awaitOperation(key, storage.writeFile(key, content)),
    readFile: (key) => awaitOperation(key, storage.readFile(key)),
    deleteFile: (key) => awaitOperation(key, storage.deleteFile(key)),
  };
}
