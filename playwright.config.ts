import { defineConfig } from '@playwright/test'

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './e2e/support/chromium'

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: 'e2e/output/results',
  globalSetup: './e2e/support/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: process.env.SCREEN_VARIANTS === '1' ? 600_000 : 300_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
})
