import {
  MARKING_LIMITS,
  type EssayMark,
  type EssayToMark,
  type MarkEntry,
  type MarkingSheet,
  type MarkOutcome,
} from '@hybrid-school/core'
import pLimit from 'p-limit'
import * as z from 'zod'
import { createStore } from 'zustand/vanilla'
import { isRefusal } from '../api/failure'
import { sendMarks, sheetsKey } from '../api/marking'
import { keyValues } from '../platform/keyValues'
import type { AccountSession } from '../stores/accountSession'
import { retryDelay } from './sender'
import { readStored, toStored } from './storedFormat'

export interface QueuedMark {
  itemId: string
  title: string
  entry: MarkEntry
  /** Why it was not saved. It then waits for the teacher, and is not sent again. */
  problem?: Exclude<MarkOutcome, { outcome: 'saved' }>
}

type Queued = Record<string, QueuedMark>

export const essayKey = ({ workId, questionId }: Pick<MarkEntry, 'workId' | 'questionId'>) =>
  `${workId}.${questionId}`

/** A teacher's marks, stored on the device and then sent, the same way online and offline. */
export class MarkQueue {
  /** By `essayKey`. */
  readonly state = createStore<Queued>(() => ({}))
  private readonly storing = pLimit(1)
  private readonly sending = pLimit(1)
  private readonly prefix: string
  private failures = 0
  private retry: ReturnType<typeof setTimeout> | undefined
  private stopped = false

  constructor(private readonly session: AccountSession) {
    this.prefix = `mark/${session.key}/`
    this.storing(() => this.load()).catch(console.warn)
  }

  /** `essay` is as the server last gave it. Rejects if the mark could not be stored. */
  async give(item: Pick<QueuedMark, 'itemId' | 'title'>, marks: [EssayToMark, EssayMark][]) {
    await this.change((queued) =>
      marks.map(([{ workId, questionId, version, mark: seen }, mark]) => {
        const key = essayKey({ workId, questionId })
        const earlier = queued[key]?.problem ? undefined : queued[key]?.entry
        // An earlier one may have been saved, and only its reply lost.
        const [first = seen, ...since] = earlier ? [...earlier.replaces, earlier.mark] : []
        const replaces = [first, ...since.slice(1 - MARKING_LIMITS.earlierMarks)]
        return [key, { ...item, entry: { workId, questionId, version, replaces, mark } }]
      }),
    )
    void this.send()
  }

  drop(keys: string[]) {
    return this.change(() => keys.map((key) => [key, null]))
  }

  /** Never rejects. What could not be sent is tried again by itself. */
  send() {
    return this.sending(async () => {
      clearTimeout(this.retry)
      try {
        await this.drain()
        this.failures = 0
      } catch {
        const delay = retryDelay(++this.failures, Math.random())
        if (!this.stopped) this.retry = setTimeout(() => void this.send(), delay)
      }
    })
  }

  stop() {
    this.stopped = true
    clearTimeout(this.retry)
  }

  private async drain() {
    const { api, queries } = this.session
    while (!this.stopped) {
      const waiting = await this.storing(() =>
        Object.values(this.state.getState()).filter(({ problem }) => !problem),
      )
      const itemId = waiting[0]?.itemId
      if (!itemId) return
      const batch = waiting
        .filter((queued) => queued.itemId === itemId)
        .slice(0, MARKING_LIMITS.marksInRequest)
      const entries = batch.map(({ entry }) => entry)
      const { results } = await sendMarks(api, itemId, entries).catch((error: unknown) => {
        if (!isRefusal(error, 'forbidden', 'not_found', 'invalid_request')) throw error
        return {
          results: batch.map(() => ({ outcome: 'refused', message: error.message }) as const),
        }
      })
      await this.show(itemId, new Map(entries.map((entry, at) => [essayKey(entry), results[at]!])))
      await this.change((queued) =>
        batch.flatMap((sent, at) => {
          const [key, result] = [essayKey(sent.entry), results[at]!]
          // A newer mark has taken its place meanwhile, and goes next.
          if (queued[key] !== sent) return []
          return [[key, result.outcome === 'saved' ? null : { ...sent, problem: result }]]
        }),
      )
      // A mark can move any list and any figure. The sheet has just been told.
      const allSaved = results.every(({ outcome }) => outcome === 'saved')
      void queries.invalidateQueries({
        predicate: ({ queryKey }) => !allSaved || queryKey[0] !== sheetsKey(itemId)[0],
      })
    }
  }

  /** Puts the marks that now stand into the saved sheets. A sheet that is on its way may be older. */
  private async show(itemId: string, results: Map<string, MarkOutcome>) {
    const { queries } = this.session
    const sheets = {
      queryKey: sheetsKey(itemId),
      predicate: ({ state }: { state: { data?: unknown } }) => !!state.data,
    }
    const wasFetching = queries.isFetching(sheets) > 0
    await queries.cancelQueries(sheets)
    queries.setQueriesData<MarkingSheet>(
      sheets,
      (sheet) =>
        sheet && {
          ...sheet,
          essays: sheet.essays.map((essay) => {
            const result = results.get(essayKey(essay))
            return result && 'mark' in result ? { ...essay, mark: result.mark } : essay
          }),
        },
    )
    if (wasFetching) void queries.invalidateQueries(sheets)
  }

  private async load() {
    const keys = (await keyValues.getAllKeys()).filter((key) => key.startsWith(this.prefix))
    for (const [key, text] of keys.length > 0 ? await keyValues.multiGet(keys) : []) {
      const queued = readStored(z.custom<QueuedMark>(), text)
      if (queued) this.state.setState({ [key.slice(this.prefix.length)]: queued })
    }
  }

  private change(plan: (queued: Queued) => [string, QueuedMark | null][]) {
    return this.storing(async () => {
      const next = { ...this.state.getState() }
      for (const [key, queued] of plan(next)) {
        if (queued) {
          await keyValues.multiSet([[this.prefix + key, toStored(queued)]])
          next[key] = queued
        } else {
          await keyValues.multiRemove([this.prefix + key])
          delete next[key]
        }
      }
      this.state.setState(next, true)
    })
  }
}
