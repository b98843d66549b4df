import { defineConfig } from 'vitest/config'

const BUILD = 'server/src/testing/buildSetup.ts'

const api = (name: string, globalSetup: string[]) => ({
  test: {
    name,
    globalSetup,
    include: ['server/src/**/*.test.ts'],
    // Loading the server takes longer than most files' tests, so a process does it once. A module
    // that is already loaded cannot be replaced with vi.mock: use vi.spyOn.
    isolate: false,
    setupFiles: ['server/src/testing/fileSetup.ts'],
    // These only catch a hang. A busy machine can take ten times as long to start a worker thread.
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
})

export default defineConfig({
  test: {
    // Removing the PostgreSQL cluster counts toward this, and can be slow on a busy disk.
    teardownTimeout: 120_000,
    projects: [
      { test: { name: 'core', include: ['{core/src,scripts}/**/*.test.ts'], testTimeout: 60_000 } },
      api('sqlite', [BUILD]),
      api('postgres', [BUILD, 'server/src/testing/postgresSetup.ts']),
    ],
  },
})
