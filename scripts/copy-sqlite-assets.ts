import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { PREVIEW_DIRECTORY } from './run-expo';

const FILE_NAMES = ['sqlite3.mjs', 'sqlite3.wasm'];

/** Copies sqlite-wasm to where the preview loads it from: `sqlite/` under the served directory. */
export async function copySqliteAssets(
  servedDirectory = path.join(PREVIEW_DIRECTORY, 'public'),
): Promise<void> {
  const wasmPath = createRequire(import.meta.url).resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
  const outputDirectory = path.join(servedDirectory, 'sqlite');
  await mkdir(outputDirectory, { recursive: true });
  for (const fileName of FILE_NAMES) {
    await copyFile(
      path.join(path.dirname(wasmPath), fileName),
      path.join(outputDirectory, fileName),
    );
  }
}
