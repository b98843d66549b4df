import { pathToFileURL } from 'node:url'
import { afterAll, vi } from 'vitest'
import { READER_WORKER } from '../app/workers/tasks'
import { packagePath } from '../platform/paths'

// Threads run the built worker, as they do in a school. From source, each takes seconds to start.
READER_WORKER.file = pathToFileURL(packagePath('dist/server/reader.worker.js'))

// The server's test files share a process, so none may leave the next one a changed world.
afterAll(() => {
  vi.useRealTimers()
  vi.restoreAllMocks()
  vi.unstubAllEnvs()
  vi.unstubAllGlobals()
})
