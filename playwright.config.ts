import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_FLAGS } from './scripts/chromium-flags';
import { findChromium } from './scripts/find-chromium';

/** More workers would exceed PostgreSQL's default of 100 connections. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: ['./test/support/global-setup.ts', './test/e2e/support/serve-preview.ts'],
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS },
    viewport: { width: 900, height: 920 },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
  },
});
