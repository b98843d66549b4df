import { existsSync } from 'node:fs'
import { phrase } from '@hybrid-school/core'
import type { FastifyBaseLogger, FastifyInstance } from 'fastify'
import { sqliteFile } from '../db/open'
import type { Caller, Scope } from '../db/scope'
import { ApiError } from '../http/apiError'
import type { Settings } from '../settings'
import type { openPool } from './pool'

/** A read that can be long. It takes a scope and plain data, gives plain data, and writes nothing. */
export type ReadTask = (scope: Scope, ...rest: never[]) => unknown
type ArgumentsOf<Task> = Task extends (scope: Scope, ...rest: infer Rest) => unknown ? Rest : never
type ResultOf<Task extends ReadTask> = Awaited<ReturnType<Task>>

/** The file that the threads run, and the tasks that it knows. */
export interface ReaderWorker {
  file: URL
  tasks: Record<string, ReadTask>
}

/** The results of this many students are read in a few milliseconds, which is not worth a thread. */
export const MAX_STUDENTS_IN_PLACE = 60

const MAX_WAITING_TASKS = 200
/** Several screens' worth, so that one account cannot keep everyone else from their figures. */
const MAX_TASKS_PER_USER = 30

declare module 'fastify' {
  interface FastifyInstance {
    readers: Readers
  }
}

/** Keeps long reads off the thread that takes students' submissions. Threads start when first needed. */
export class Readers {
  private pool?: Promise<ReturnType<typeof openPool>>
  /** The caller of each task that is waiting or running. */
  private readonly inHand = new Set<Caller>()

  private readonly taskNames: Map<ReadTask, string>

  constructor(
    private readonly settings: Settings,
    private readonly worker: ReaderWorker,
    private readonly log: FastifyBaseLogger,
  ) {
    this.taskNames = new Map(Object.entries(worker.tasks).map(([name, task]) => [task, name]))
  }

  /** `students` is how many students' results the task may read; Infinity for one that is always long. */
  async run<Task extends ReadTask>(
    scope: Scope,
    students: number,
    task: Task,
    ...rest: ArgumentsOf<Task>
  ): Promise<ResultOf<Task>> {
    const name = this.taskNames.get(task)
    if (!name) throw new Error(`${task.name} is not among the worker's tasks.`)
    if (students <= MAX_STUDENTS_IN_PLACE || this.isInMemory())
      return (await task(scope, ...(rest as never[]))) as ResultOf<Task>
    const pool = await (this.pool ??= import('./pool').then((m) =>
      m.openPool(this.settings, this.worker.file, (err) =>
        this.log.error({ err }, 'a thread for long reads failed'),
      ),
    ))
    if (pool.queueSize >= MAX_WAITING_TASKS) {
      throw new ApiError(
        'unavailable',
        phrase('The server is busy with reports. Try again in a moment.'),
      )
    }
    const caller = { ...scope.user }
    if ([...this.inHand].filter(({ id }) => id === caller.id).length >= MAX_TASKS_PER_USER) {
      throw new ApiError(
        'rate_limited',
        phrase('{count} of your views and reports are still being made. Wait a moment.', {
          count: MAX_TASKS_PER_USER,
        }),
      )
    }
    this.inHand.add(caller)
    const { result, refusal } = await pool
      .run({ name, rest, caller, acceptLanguage: scope.acceptLanguage, now: scope.now() })
      .finally(() => this.inHand.delete(caller))
    if (refusal) throw new ApiError(refusal.code, refusal.words, refusal.details)
    return result as ResultOf<Task>
  }

  async close() {
    await (await this.pool)?.destroy()
  }

  /** No other thread can open a database that has no file. */
  private isInMemory() {
    const { databaseUrl, dataDir } = this.settings
    return !databaseUrl && !existsSync(sqliteFile(dataDir))
  }
}

export function addReaders(app: FastifyInstance, worker: ReaderWorker) {
  const readers = new Readers(app.services.settings, worker, app.log)
  app.decorate('readers', readers)
  app.addHook('onClose', () => readers.close())
}
