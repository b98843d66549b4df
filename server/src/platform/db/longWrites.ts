import { setTimeout } from 'node:timers/promises'
import { phrase } from '@hybrid-school/core'
import { ApiError } from '../http/apiError'
import { REST_MS, SLICE_MS } from '../pace'
import { takingTurns } from '../turns'
import type { Database, Queries, WriteLock } from './database'

const BROKEN_CONSTRAINT = /^(SQLITE_CONSTRAINT_(FOREIGNKEY|UNIQUE|PRIMARYKEY)|2350[35])$/

/** A write that stays open until it is told to end. */
interface Slice {
  queries: Queries
  dueAt: number
  commit(): Promise<unknown>
  undo(): Promise<unknown>
}

const beginSlice = (database: Database, lock: WriteLock) =>
  new Promise<Slice>((begun, failed) => {
    const ended: Promise<void> = database.write(
      lock,
      (queries) =>
        new Promise((keep, drop) =>
          begun({
            queries,
            dueAt: performance.now() + SLICE_MS,
            commit() {
              keep()
              return ended
            },
            undo() {
              drop(new Error('The write was undone.'))
              return ended.catch(() => {})
            },
          }),
        ),
    )
    ended.catch(failed)
  })

/** A realm's long writes take turns, so that a request that is sent twice finds the first whole. */
const inTurn = takingTurns()

/** Once a slice has passed, commits and lets others through. Gives the queries to go on with. */
export type GiveWay = () => Promise<Queries>

export function writeGivingWay<Result>(
  database: Database,
  lock: WriteLock,
  work: (queries: Queries, giveWay: GiveWay) => Promise<Result>,
  afterEachCommit: () => void,
) {
  return inTurn(lock.realm, async () => {
    const first = await beginSlice(database, lock)
    let slice = first
    const commit = () => slice.commit().then(afterEachCommit)
    try {
      const result = await work(slice.queries, async () => {
        if (performance.now() < slice.dueAt) return slice.queries
        await commit()
        await setTimeout(REST_MS)
        slice = await beginSlice(database, lock)
        return slice.queries
      })
      await commit()
      return result
    } catch (error) {
      await slice.undo()
      const { code = '' } = error as NodeJS.ErrnoException
      if (slice === first || !BROKEN_CONSTRAINT.test(code)) throw error
      throw new ApiError(
        'conflict',
        phrase(
          'Someone else changed this while it was being saved, so only part of it was. Try again.',
        ),
      )
    }
  })
}
