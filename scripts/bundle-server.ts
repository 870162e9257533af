import { join } from 'node:path';
import { build } from 'esbuild';
import serverPackage from '../apps/server/package.json' with { type: 'json' };

const SOURCE_DIRECTORY = join(import.meta.dirname, '../apps/server/src');

/**
 * Compiles the server's entry points and the workspace packages that they import. Other packages
 * load at run time, so `outputDirectory` must be inside the workspace.
 */
export async function bundleServer(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: ['main.ts', 'moderate.ts'].map((name) => join(SOURCE_DIRECTORY, name)),
    outdir: outputDirectory,
    external: Object.keys(serverPackage.dependencies).filter(
      (name) => !name.startsWith('@all-one/'),
    ),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
  });
}
