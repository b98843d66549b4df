import { afterAll, beforeEach, vi } from 'vitest'
// Before any test file can load sharp by itself.
import '../platform/sharp'
import { shareThreads } from './sharedThreads'

beforeEach(() => void shareThreads())

// The server's test files share a process, so none may leave the next one a changed world.
afterAll(() => {
  vi.useRealTimers()
  vi.restoreAllMocks()
  vi.unstubAllEnvs()
  vi.unstubAllGlobals()
})
