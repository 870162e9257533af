import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Stores attachment files. The server generates every key. */
export interface FileStorage {
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Returns null if there is no such file. */
  readFile(key: string): Promise<Buffer | null>;
  /** Does nothing if there is no such file. */
  deleteFile(key: string): Promise<void>;
}

export function createDiskStorage(directory: string): FileStorage {
  // Keys start with a UUID, so their first two characters spread files over 256 directories.
  const getPath = (key: string): string => join(directory, key.slice(0, 2), key);

  return {
    async writeFile(key, content) {
      await mkdir(dirname(getPath(key)), { recursive: true, mode: 0o700 });
      await writeFile(getPath(key), content, { flush: true });
    },
    readFile: (key) =>
      readFile(getPath(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    deleteFile: (key) => rm(getPath(key), { force: true }),
  };
}
