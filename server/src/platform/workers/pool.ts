import { MINUTE_MS } from '@hybrid-school/core'
import { Piscina } from 'piscina'
import type { DatabaseLocation } from '../db/open'
import type { Caller } from '../db/scope'
import type { Refusal } from '../http/apiError'

export interface TaskRequest {
  name: string
  rest: unknown[]
  caller: Caller
  acceptLanguage?: string
  now: number
}

export interface TaskOutcome {
  result?: unknown
  refusal?: Refusal
}

/** Two, so that one long report does not hold up every teacher's view. */
const THREADS = 2
const IDLE_MS = 10 * MINUTE_MS

type PoolOptions = ConstructorParameters<typeof Piscina>[0]

/** Hears why a thread died with no task in hand, as one does that cannot start. */
type OnFault = (error: Error) => void

/** Threads start when a task needs one. One that dies fails its own task. */
function threadsFor<Task, Result>(file: URL, onFault: OnFault, options: PoolOptions) {
  const pool = new Piscina<Task, Result>({
    filename: file.href,
    execArgv: file.pathname.endsWith('.ts')
      ? ['--import', new URL('./registerTsx.js', import.meta.url).href]
      : [],
    minThreads: 0,
    // Otherwise, whenever a task starts, the next in line goes to the back.
    stricterFIFO: true,
    ...options,
  })
  // Piscina replaces no thread above its minimum, so those who wait for the last would wait for
  // ever. Destroying the pool fails them, and leaves it fit for use.
  function failStranded() {
    if (pool.threads.length === 0 && pool.queueSize > 0) void pool.destroy()
  }
  return pool.on('error', onFault).on('workerDestroy', () => queueMicrotask(failStranded))
}

/** Runs a module's default export on a thread of its own, which ends with it or with `signal`. */
export async function runOnce<Task, Result>(file: URL, task: Task, signal: AbortSignal) {
  let fault: Error | undefined
  const pool = threadsFor<Task, Result>(file, (error) => (fault = error), { maxThreads: 1 })
  return pool
    .run(task, { signal })
    .catch((error: unknown) => Promise.reject(fault ?? error))
    .finally(() => pool.destroy())
}

export function openPool({ dataDir, databaseUrl }: DatabaseLocation, file: URL, onFault: OnFault) {
  return threadsFor<TaskRequest, TaskOutcome>(file, onFault, {
    name: 'read',
    workerData: { dataDir, databaseUrl },
    maxThreads: THREADS,
    idleTimeout: IDLE_MS,
    // A thread that sleeps between tasks would not notice its database connections closing.
    atomics: 'disabled',
  })
}
