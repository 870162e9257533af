import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** In a test run, the directory is deleted with the run's own at the latest. */
export function createTemporaryDirectory(purpose: string) {
  return mkdtemp(join(process.env.TEST_RUN_DIRECTORY ?? tmpdir(), `all-one-${purpose}-`));
}
