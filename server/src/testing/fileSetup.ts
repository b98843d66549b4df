import { afterAll, beforeEach, vi } from 'vitest'
import { shareThreads } from './sharedThreads'

beforeEach(() => void shareThreads())

// The server's test files share a process, so none may leave the next one a changed world.
afterAll(() => {
  vi.useRealTimers()
  vi.restoreAllMocks()
  vi.unstubAllEnvs()
  vi.unstubAllGlobals()
})
