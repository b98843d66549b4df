import { defineConfig } from '@playwright/test'
import { LIGHT_CHROMIUM_LAUNCH, PHONE } from './scripts/lib/chromium'

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build.ts',
  // Each worker has a server of its own, so any two tests can run side by side.
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'tour', testMatch: 'tour.spec.ts' },
    { name: 'flows', testIgnore: 'tour.spec.ts' },
  ],
  use: {
    launchOptions: LIGHT_CHROMIUM_LAUNCH,
    viewport: PHONE,
    locale: 'en-GB',
    // See STORING_APP.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
})
