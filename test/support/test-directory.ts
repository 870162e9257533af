import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Creates a temporary directory that is removed when the test ends. */
export async function createTestDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'all-one-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}
