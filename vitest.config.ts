import { defineConfig } from 'vitest/config'

const BUILD = 'server/src/testing/buildSetup.ts'

/** They open no database of the run's engine, so a second run would check nothing more. */
const SAME_ON_BOTH = [
  'features/analytics/shortcuts',
  'features/live/stream/timeline',
  'features/personalData/holdings',
  'features/reports/pdf/{sheets,typesetter}',
  'platform/{mail/mailer,sharp,sheets/sheets,storage/diskStorage,workers/pool}',
].map((name) => `server/src/${name}.test.ts`)

const api = (name: string, globalSetup: string[], exclude: string[] = []) => ({
  test: {
    name,
    globalSetup,
    include: ['server/src/**/*.test.ts'],
    exclude,
    // Most of what a request makes is soon thrown away, and costs less with more room to die in.
    execArgv: ['--max-semi-space-size=32'],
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
      {
        test: {
          name: 'core',
          include: ['{core/src,scripts}/**/*.test.ts'],
          isolate: false,
          testTimeout: 60_000,
        },
      },
      api('sqlite', [BUILD]),
      api('postgres', [BUILD, 'server/src/testing/postgresSetup.ts'], SAME_ON_BOTH),
    ],
  },
})
