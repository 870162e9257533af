import { defineConfig } from 'vitest/config';
import baseConfig from '../../vitest.config.ts';

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/interop/**/*.test.ts'],
    testTimeout: 60_000,
    // Each file runs real-time audio or several programs, and needs the machine's cores.
    fileParallelism: false,
  },
});
