import { join } from 'node:path';
import { build, type Plugin } from 'esbuild';

const APPS_DIRECTORY = join(import.meta.dirname, '../apps');

/** Workspace packages are TypeScript source, so they are bundled. Others load at run time. */
const externalPackagesPlugin: Plugin = {
  name: 'external-packages',
  setup(builder) {
    builder.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
      kind === 'entry-point' || path.startsWith('@all-one/') ? null : { external: true },
    );
  },
};

/** `outputDirectory` must be inside the workspace, where the external packages resolve. */
async function bundleApp(
  appName: string,
  sourcePathsByName: Record<string, string>,
  outputDirectory: string,
): Promise<void> {
  await build({
    entryPoints: Object.entries(sourcePathsByName).map(([name, path]) => ({
      in: join(APPS_DIRECTORY, appName, 'src', path),
      out: name,
    })),
    outdir: outputDirectory,
    plugins: [externalPackagesPlugin],
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
  });
}

export function bundleServer(outputDirectory = join(APPS_DIRECTORY, 'server/dist')): Promise<void> {
  return bundleApp(
    'server',
    {
      main: 'main.ts',
      moderate: 'moderate.ts',
      'voice-worker': 'features/attachments/voice/encode-voice.ts',
      'speech-worker': 'features/assistant/speech/speech-tasks.ts',
    },
    outputDirectory,
  );
}

export function bundleMediaServer(
  outputDirectory = join(APPS_DIRECTORY, 'media-server/dist'),
): Promise<void> {
  return bundleApp('media-server', { main: 'main.ts' }, outputDirectory);
}

export function bundleSipGateway(
  outputDirectory = join(APPS_DIRECTORY, 'sip-gateway/dist'),
): Promise<void> {
  return bundleApp('sip-gateway', { main: 'main.ts' }, outputDirectory);
}
