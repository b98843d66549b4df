import { workerData } from 'piscina'
import { openDatabase } from '../db/open'
import { Scope } from '../db/scope'
import { ApiError } from '../http/apiError'
import type { Services } from '../services'
import type { TaskOutcome, TaskRequest } from './pool'
import { runTask } from './tasks'

const database = await openDatabase(workerData)

export async function read({ name, rest, caller, now }: TaskRequest): Promise<TaskOutcome> {
  // Tasks only read the database and the clock.
  const services = { database, now: () => now } as Services
  try {
    return { result: await runTask(new Scope(services, caller), name, rest) }
  } catch (error) {
    // An error's class does not cross to the other thread.
    if (error instanceof ApiError) return { refusal: error.toReply() }
    throw error
  }
}
