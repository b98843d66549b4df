import { workerData } from 'piscina'
import { openDatabase } from '../db/open'
import { Scope } from '../db/scope'
import { inSnapshot } from '../db/snapshot'
import { ApiError } from '../http/apiError'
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
    // An error's class does not cross to the other thread.
    if (error instanceof ApiError) return { refusal: error.toReply() }
    throw error
  }
}
