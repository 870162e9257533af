import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{apps/media-server,apps/server,apps/sip-gateway,packages/*}/src/**/*.test.ts',
      '{scripts,test/integration}/**/*.test.ts',
    ],
    globalSetup: 'test/support/check-prerequisites.ts',
    // Each file has its own servers and database. Loading the modules again would double the time.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
  },
});
