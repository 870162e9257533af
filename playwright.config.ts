import { defineConfig } from '@playwright/test';
import { CHROMIUM_WEB_RTC_FLAGS } from './scripts/chromium-flags';
import { findChromium } from './scripts/find-chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: ['./test/support/global-setup.ts', './test/e2e/support/serve-preview.ts'],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_WEB_RTC_FLAGS },
    viewport: { width: 900, height: 920 },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
  },
});
