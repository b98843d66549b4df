import { workerData } from 'piscina'
import { openDatabase } from '../db/open'
import { Scope } from '../db/scope'
import { inSnapshot } from '../db/snapshot'
import { ApiError } from '../http/apiError'
import { asOutage } from '../http/outages'
import type { Services } from '../services'
import type { TaskOutcome, TaskRequest } from './pool'
import { runTask } from './tasks'

const ownDatabase = await openDatabase(workerData)

export async function read({ name, rest, caller, now }: TaskRequest): Promise<TaskOutcome> {
  try {
    const result = await inSnapshot(ownDatabase, (database) => {
      // Tasks read nothing but the database and the clock.
      const services = { database, now: () => now } as Services
      return runTask(new Scope(services, caller), name, rest)
    })
    return { result }
  } catch (error) {
    // An error's class and code do not cross to the other thread.
    const { code = '', message } = error as NodeJS.ErrnoException
    const refusal = error instanceof ApiError ? error : asOutage(code, message)
    if (refusal) return { refusal: refusal.toReply() }
    throw error
  }
}
