import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from './support/chromium';

export default defineConfig({
  testDir: 'journeys',
  testMatch: '*.journey.ts',
  outputDir: 'output/results',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: PHONE_VIEWPORT,
    permissions: ['camera'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
