import { rm } from 'node:fs/promises';
import { createTemporaryDirectory } from '@all-one/test-support/temporary-directory';
import { createTestMediaConfig } from '@all-one/test-support/test-media-server';
import { AppProcess } from './app-process';
import type { ProductionServer } from './production-server';

/** Starts the media server's production build. It stops with `server`. */
export async function startProductionMediaServer(server: ProductionServer) {
  const config = await createTestMediaConfig(server, {
    SPOOL_DIRECTORY: await createTemporaryDirectory('spool'),
  });
  const app = new AppProcess('media-server', config);
  server.registerCleanup(async () => {
    await app.stop('SIGKILL');
    await rm(config.SPOOL_DIRECTORY, { recursive: true });
  });
  await app.start();
  return app;
}
