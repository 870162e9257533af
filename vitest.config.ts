import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** More workers would exceed PostgreSQL's default of 100 connections. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    include: [
      '{apps/media-server,apps/server,apps/sip-gateway,packages/*}/src/**/*.test.ts',
      '{scripts,test/integration}/**/*.test.ts',
    ],
    globalSetup: 'test/support/global-setup.ts',
    // Each file has its own servers and database. Loading the modules again would double the time.
    isolate: false,
    // The extra worker uses the time in which the others wait for sockets and audio.
    maxWorkers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
    testTimeout: 30_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
  },
});
