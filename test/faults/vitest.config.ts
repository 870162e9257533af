import { defineConfig } from 'vitest/config';
import baseConfig from '../../vitest.config.ts';

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/faults/**/*.test.ts'],
    // These tests wait for the production timeouts, in real time.
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 60_000, interval: 100 } },
    maxWorkers: 3,
  },
});
