import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/scripts/find-chromium.ts';

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    reducedMotion: 'reduce',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: './e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: './e2e/screenshots', testMatch: '*.screens.ts', use: { deviceScaleFactor: 2 } },
  ],
});
