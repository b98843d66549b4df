import { ERROR_STATUS, MAX_SYNC_ENTRIES, MINUTE_MS, type SyncResult } from '@hybrid-school/core'
import { createNanoEvents } from 'nanoevents'
import pLimit from 'p-limit'
import { createStore } from 'zustand/vanilla'
import type { Exclusive, Schedule, WorkServer } from './ports'
import { inOrder, takeBatch } from './queue'
import { isAccepted, isTemporary, settle, type Reply } from './acknowledgements'
import type { Queued } from './records'
import type { RecordStore } from './recordStore'

/** Writes made within this time, such as the letters of a sentence, go in one request. */
export const GATHER_MS = 2_000
const FIRST_RETRY_MS = 2_000
const LONGEST_RETRY_MS = 5 * MINUTE_MS

/** Why the last try left work waiting. */
export type SendProblem = 'unreachable' | 'signInNeeded' | 'serverBusy'

export interface SenderStatus {
  sending: boolean
  problem: SendProblem | null
}

export interface SenderParts {
  accountId: string
  server: WorkServer
  schedule: Schedule
  exclusive: Exclusive
  random(): number
}

/** Doubles with each failure. The jitter keeps a school's phones from all returning at once. */
export function retryDelay(failures: number, random: number): number {
  const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1))
  return Math.round(longest * (0.5 + random / 2))
}

const problemOf = (status: number): SendProblem =>
  status === 401 || status === 403 ? 'signInNeeded' : 'serverBusy'

/** Sends one account's queue, in order, until the server has confirmed or refused every entry. */
export class Sender {
  readonly status = createStore<SenderStatus>(() => ({ sending: false, problem: null }))
  private readonly events = createNanoEvents<{ replies(replies: Reply[]): void }>()
  private readonly inTurn = pLimit(1)
  private failures = 0
  private cancelTimer: (() => void) | undefined
  private nextRun: Promise<void> | undefined
  private stopped = false

  constructor(
    private readonly records: RecordStore,
    private readonly now: () => number,
    private readonly parts: SenderParts,
  ) {}

  /** Resolves, and never rejects, once all that was queued before the call has been tried. */
  sendNow(): Promise<void> {
    this.nextRun ??= this.inTurn(() => {
      this.nextRun = undefined
      return this.run()
    })
    return this.nextRun
  }

  /** Leaves a retry that is already planned where it is. */
  sendSoon(delayMs = GATHER_MS): void {
    if (!this.stopped) this.cancelTimer ??= this.parts.schedule(() => this.sendNow(), delayMs)
  }

  /** Tells `listener`, after each batch, what the server said of its entries. */
  onReplies(listener: (replies: Reply[]) => void): () => void {
    return this.events.on('replies', listener)
  }

  start(): void {
    this.stopped = false
  }

  stop(): void {
    this.stopped = true
    this.clearTimer()
  }

  private clearTimer(): void {
    this.cancelTimer?.()
    this.cancelTimer = undefined
  }

  private waiting(): Queued[] {
    return inOrder(this.records.state.getState()).filter((queued) => !queued.refusal)
  }

  private async run(): Promise<void> {
    let problem: SendProblem | null = null
    try {
      await this.parts.exclusive(`queue/${this.parts.accountId}`, async () => {
        await this.records.reload()
        problem = await this.drain()
      })
    } catch {
      problem = 'unreachable'
    }
    this.status.setState({ sending: false, problem })
    this.failures = problem ? this.failures + 1 : 0
    this.clearTimer()
    if (problem) this.sendSoon(retryDelay(this.failures, this.parts.random()))
    else if (this.waiting().length > 0) this.sendSoon()
  }

  private async drain(): Promise<SendProblem | null> {
    // What is typed during the run waits for the next, or an essay would go letter by letter.
    const untried = new Set(this.waiting().map(({ entry }) => entry.id))
    const heldItems = new Set<string>()
    let problem: SendProblem | null = null
    let maxEntries = MAX_SYNC_ENTRIES

    while (!this.stopped) {
      const ready = this.waiting().filter(
        ({ entry, item }) => untried.has(entry.id) && !heldItems.has(item.itemId),
      )
      const batch = takeBatch(ready, maxEntries)
      if (batch.length === 0) break
      this.status.setState({ sending: true })
      const reply = await this.parts.server.sync(batch.map(({ entry }) => entry))

      let results: SyncResult[]
      if ('results' in reply) {
        results = reply.results
      } else {
        const status = ERROR_STATUS[reply.code]
        if (status !== 400 && status !== 413) return problemOf(status)
        // The request as a whole was at fault: one entry at a time shows which is to blame.
        maxEntries = 1
        if (batch.length > 1) continue
        results = batch.map(({ entry }) => ({ id: entry.id, status, error: reply }))
      }

      const replies = await this.pair(batch, results)
      await this.records.change((records) => settle(records, replies, this.now()))
      for (const { queued, result } of replies) {
        if (!isTemporary(result.status)) untried.delete(queued.entry.id)
      }
      // The server stops at an entry that it fails on. Only that item waits; the others go again.
      const failed = replies.find(({ result }) => isTemporary(result.status))
      if (failed) {
        heldItems.add(failed.queued.item.itemId)
        problem = problemOf(failed.result.status)
      }
      this.events.emit('replies', replies)
    }
    return problem
  }

  /** Finds each entry's result. An entry that the reply leaves out or unexplained is tried again. */
  private async pair(batch: Queued[], results: SyncResult[]): Promise<Reply[]> {
    const byId = new Map(results.map((result) => [result.id, result]))
    // Of an item's results, only the last is sure to carry its work.
    const attempts = new Map(
      results.flatMap(({ attempt }) => (attempt ? [[attempt.testId, attempt]] : [])),
    )
    const replies: Reply[] = []
    for (const queued of batch) {
      const { id, kind } = queued.entry
      let result = byId.get(id)
      if (!result || !(isAccepted(result) || result.error)) result = { id, status: 503 }
      if (isAccepted(result) && kind.startsWith('attempt.') && !result.attempt) {
        const { itemId } = queued.item
        const attempt = attempts.get(itemId) ?? (await this.parts.server.fetchAttempt(itemId))
        result = { ...result, attempt: attempt ?? undefined }
      }
      replies.push({ queued, result })
    }
    return replies
  }
}
