import { defineConfig } from 'vitest/config'

const api = { include: ['server/src/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 }

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['{core/src,scripts}/**/*.test.ts'], testTimeout: 60_000 } },
      { test: { ...api, name: 'sqlite' } },
      { test: { ...api, name: 'postgres', globalSetup: 'server/src/testing/postgresSetup.ts' } },
    ],
  },
})
