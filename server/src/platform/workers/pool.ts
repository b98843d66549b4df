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

const loading = (file: URL) => ({
  filename: file.href,
  execArgv: file.pathname.endsWith('.ts')
    ? ['--import', new URL('./registerTsx.js', import.meta.url).href]
    : [],
})

/** Runs a module's default export on a thread of its own, which ends with it or with `signal`. */
export async function runOnce<Task, Result>(file: URL, task: Task, signal: AbortSignal) {
  const pool = new Piscina<Task, Result>({ ...loading(file), minThreads: 0, maxThreads: 1 })
  pool.on('error', () => {})
  return pool.run(task, { signal }).finally(() => pool.destroy())
}

export function openPool({ dataDir, databaseUrl }: DatabaseLocation, file: URL) {
  const pool = new Piscina<TaskRequest, TaskOutcome>({
    ...loading(file),
    name: 'read',
    workerData: { dataDir, databaseUrl },
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: IDLE_MS,
    // A thread that sleeps between tasks would not notice its database connections closing.
    atomics: 'disabled',
  })
  // A thread that dies fails its own task and is replaced; unheard, it would end the process.
  return pool.on('error', () => {})
}
