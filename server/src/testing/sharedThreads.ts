import { setMaxListeners } from 'node:events'
import { pathToFileURL } from 'node:url'
import { vi } from 'vitest'
import type { DatabaseLocation } from '../platform/db/open'
import { packagePath } from '../platform/paths'
import * as pools from '../platform/workers/pool'

const BUILT_WORKER = pathToFileURL(packagePath('dist/server/reader.worker.js'))
const SHARED_READER = new URL('./sharedReader.js', import.meta.url)

const threads = pools.openPool({ dataDir: '' }, SHARED_READER, console.error)
let servers = 0

function borrowThreads({ dataDir, databaseUrl }: DatabaseLocation) {
  const own = { entry: `${BUILT_WORKER}?server=${++servers}`, location: { dataDir, databaseUrl } }
  const closing = new AbortController()
  setMaxListeners(0, closing.signal)
  return {
    get queueSize() {
      return threads.queueSize
    },
    run: (request: pools.TaskRequest) =>
      threads.run({ ...request, ...own }, { signal: closing.signal }),
    destroy: async () => closing.abort(),
  }
}

/**
 * Long reads run the built worker on real threads, as they do in a school. But a thread takes
 * seconds to load the fonts and MathJax, so the servers of one test process take turns on the same.
 */
export const shareThreads = () =>
  vi.spyOn(pools, 'openPool').mockImplementation(borrowThreads as never)
