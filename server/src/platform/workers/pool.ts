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

export function openPool({ dataDir, databaseUrl }: DatabaseLocation, file: URL) {
  const isSource = file.pathname.endsWith('.ts')
  const pool = new Piscina<TaskRequest, TaskOutcome>({
    filename: file.href,
    name: 'read',
    execArgv: isSource ? ['--import', new URL('./registerTsx.js', import.meta.url).href] : [],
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
