import { existsSync } from 'node:fs'
import type { FastifyInstance } from 'fastify'
import { sqliteFile } from '../db/open'
import type { Caller, Scope } from '../db/scope'
import { ApiError } from '../http/apiError'
import type { Settings } from '../settings'
import type { openPool } from './pool'
import { runTask, type TaskArguments, type TaskName, type TaskResult } from './tasks'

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

  constructor(private readonly settings: Settings) {}

  /** `students` is how many students' results the task may read; Infinity for one that is always long. */
  async run<Name extends TaskName>(
    scope: Scope,
    students: number,
    name: Name,
    ...rest: TaskArguments<Name>
  ): Promise<TaskResult<Name>> {
    if (students <= MAX_STUDENTS_IN_PLACE || this.isInMemory()) return runTask(scope, name, rest)
    const pool = await (this.pool ??= import('./pool').then((m) => m.openPool(this.settings)))
    if (pool.queueSize >= MAX_WAITING_TASKS) {
      throw new ApiError('unavailable', 'The server is busy with reports. Try again in a moment.')
    }
    const caller = { ...scope.user }
    if ([...this.inHand].filter(({ id }) => id === caller.id).length >= MAX_TASKS_PER_USER) {
      throw new ApiError(
        'rate_limited',
        `${MAX_TASKS_PER_USER} of your views and reports are still being made. Wait a moment.`,
      )
    }
    this.inHand.add(caller)
    const { result, refusal } = await pool
      .run({ name, rest, caller, now: scope.now() })
      .finally(() => this.inHand.delete(caller))
    if (refusal) throw new ApiError(refusal.code, refusal.message)
    return result as TaskResult<Name>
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

export function addReaders(app: FastifyInstance) {
  const readers = new Readers(app.services.settings)
  app.decorate('readers', readers)
  app.addHook('onClose', () => readers.close())
}
