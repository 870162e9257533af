import { rm } from 'node:fs/promises';
import { type Config, environmentSchema } from '@all-one/media-server/config';
import { startMediaServer } from '@all-one/media-server/start-media-server';
import { createLogger } from '@all-one/node-service';
import { findFreePort } from '../../dev/find-free-port';
import { createTemporaryDirectory } from './temporary-directory';
import type { TestServer } from './test-server';

export async function createTestMediaConfig(server: TestServer, overrides: Partial<Config> = {}) {
  const port = await findFreePort();
  return environmentSchema.parse({
    MEDIA_SECRET: server.config.MEDIA_SECRET,
    SERVER_URL: server.url,
    MEDIA_PUBLIC_URL: `ws://127.0.0.1:${port}`,
    MEDIA_PORT: port,
    MEDIA_UDP_HOST: '127.0.0.1',
    MEDIA_UDP_PORT: await findFreePort(),
    ...overrides,
  });
}

/** Starts the real media server on loopback, registered with `server`. Stop it before `server`. */
export async function startTestMediaServer(server: TestServer, overrides: Partial<Config> = {}) {
  const config = await createTestMediaConfig(server, {
    SPOOL_DIRECTORY: await createTemporaryDirectory('spool'),
    ...overrides,
  });
  const logger = createLogger('debug', { write: (line) => server.logLines.push(line) });
  const startProcess = () => startMediaServer({ config, logger, clock: server.clock });
  let mediaServer = await startProcess();

  return {
    config,
    async restart(whileStopped?: () => unknown) {
      await mediaServer.stop();
      await whileStopped?.();
      mediaServer = await startProcess();
    },
    async stop() {
      await mediaServer.stop();
      await rm(config.SPOOL_DIRECTORY, { recursive: true });
    },
  };
}
