import { workerData } from 'piscina'
import { openDatabase } from '../../platform/db/open'
import { Scope } from '../../platform/db/scope'
import { inSnapshot } from '../../platform/db/snapshot'
import { ApiError } from '../../platform/http/apiError'
import { asOutage } from '../../platform/http/outages'
import { setUpMessages } from '../../platform/messages'
import type { Services } from '../../platform/services'
import type { TaskOutcome, TaskRequest } from '../../platform/workers/pool'
import { TASKS } from './tasks'

setUpMessages()
const ownDatabase = await openDatabase(workerData)

export async function read({
  name,
  rest,
  caller,
  acceptLanguage,
  now,
}: TaskRequest): Promise<TaskOutcome> {
  try {
    const result = await inSnapshot(ownDatabase, async (database) => {
      // Tasks read nothing but the database and the clock.
      const services = { database, now: () => now } as Services
      return TASKS[name]!(new Scope(services, caller, acceptLanguage), ...(rest as never[]))
    })
    return { result }
  } catch (error) {
    // An error's class and code do not cross to the other thread.
    const { code = '', message } = error as NodeJS.ErrnoException
    const refusal = error instanceof ApiError ? error : asOutage(code, message)
    if (!refusal) throw error
    return { refusal: { code: refusal.code, words: refusal.words, details: refusal.details } }
  }
}
