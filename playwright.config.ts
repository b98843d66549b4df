import { defineConfig } from '@playwright/test'
import { LIGHT_CHROMIUM_LAUNCH, PHONE } from './scripts/lib/chromium'

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build.ts',
  // Each test has a server of its own, so any two can run side by side.
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: LIGHT_CHROMIUM_LAUNCH,
    viewport: PHONE,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
})
