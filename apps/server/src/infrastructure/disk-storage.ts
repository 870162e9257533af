import { mkdir, readFile, unlink, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import createLimit from 'p-limit';
import type { FileStorage } from './file-storage';

/** Node has four threads for files, DNS and images. A stalled disk must not hold them all. */
const MAX_CONCURRENT_OPERATIONS = 2;
/** Bounds the memory that uploads hold while the disk is stalled. */
const MAX_WAITING_OPERATIONS = 256;

/** Keys start with a UUID, so their first two characters spread files over 256 directories. */
export function getFilePath(directory: string, key: string): string {
  return join(directory, key.slice(0, 2), key);
}

export function createDiskStorage(directory: string): FileStorage {
  const limitConcurrency = createLimit(MAX_CONCURRENT_OPERATIONS);

  async function runOperation<Result>(
    key: string,
    operation: (path: string) => Promise<Result>,
  ): Promise<Result> {
    if (limitConcurrency.pendingCount >= MAX_WAITING_OPERATIONS) {
      throw new Error(`${MAX_WAITING_OPERATIONS} operations wait for directory=${directory}`);
    }
    return limitConcurrency(operation, getFilePath(directory, key));
  }

  return {
    writeFile: (key, content) =>
      runOperation(key, async (path) => {
        await mkdir(dirname(path), { recursive: true, mode: 0o700 });
        await writeFile(path, content, { flush: true });
      }),
    readFile: (key) => runOperation(key, (path) => readFile(path).catch(ignoreMissingFile)),
    async deleteFile(key) {
      await runOperation(key, (path) => unlink(path).catch(ignoreMissingFile));
    },
  };
}

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}
