import { defineConfig } from 'vitest/config'

const BUILD = 'server/src/testing/buildSetup.ts'
// These only catch a hang. A busy machine can take ten times as long to start a worker thread.
const api = { include: ['server/src/**/*.test.ts'], testTimeout: 180_000, hookTimeout: 180_000 }

export default defineConfig({
  test: {
    // Removing the PostgreSQL cluster counts toward this, and can be slow on a busy disk.
    teardownTimeout: 120_000,
    projects: [
      { test: { name: 'core', include: ['{core/src,scripts}/**/*.test.ts'], testTimeout: 60_000 } },
      { test: { ...api, name: 'sqlite', globalSetup: BUILD } },
      {
        test: {
          ...api,
          name: 'postgres',
          globalSetup: [BUILD, 'server/src/testing/postgresSetup.ts'],
        },
      },
    ],
  },
})
