import { defineConfig } from 'vitest/config'

const BUILD = 'server/src/testing/buildSetup.ts'
const api = { include: ['server/src/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 }

export default defineConfig({
  test: {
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
