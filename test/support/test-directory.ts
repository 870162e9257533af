import { rm } from 'node:fs/promises';
import { onTestFinished } from 'vitest';
import { createTemporaryDirectory } from './temporary-directory';

/** Creates a temporary directory that is removed when the test ends. */
export async function createTestDirectory() {
  const directory = await createTemporaryDirectory('test');
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}
