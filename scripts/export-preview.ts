import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { copySqliteAssets } from './copy-sqlite-assets';
import { PREVIEW_DIRECTORY, runExpo } from './run-expo';

export interface PreviewServer {
  url: string;
  /** Stops the server and deletes the export. */
  close(): Promise<void>;
}

/** Writes a static build of the preview to `outputDirectory`. */
export async function exportPreview(outputDirectory: string): Promise<void> {
  await runExpo(PREVIEW_DIRECTORY, [
    'export',
    '--platform=web',
    '--no-minify',
    `--output-dir=${outputDirectory}`,
  ]);
  await copySqliteAssets(outputDirectory);
}

/** Exports the preview to a temporary directory and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'all-one-preview-'));
  const server = Fastify({ forceCloseConnections: true });

  async function closeServer(): Promise<void> {
    await server.close();
    await rm(outputDirectory, { recursive: true, force: true });
  }

  try {
    await exportPreview(outputDirectory);
    await server.register(fastifyStatic, { root: outputDirectory, maxAge: '1d' });
    return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: closeServer };
  } catch (error) {
    await closeServer();
    throw error;
  }
}
