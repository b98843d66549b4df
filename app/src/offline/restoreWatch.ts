import { compareTurns, DAY_MS, t, wordingOf } from '@hybrid-school/core'
import type { ErrorCode, HomeItem, RestoreNews, SyncEntry, SyncResult } from '@hybrid-school/core'
import pLimit from 'p-limit'
import type { KeptWork } from './keptWork'
import { turnAfter } from './overlay'
import type { RecoveryServer, WorkServer } from './ports'
import type { WorkRecords } from './records'
import { returnReceipts } from './returnReceipts'

/** What a restored server may say of work on an item that it no longer has as the student saw it. */
const PERHAPS_ORPHANED: ErrorCode[] = ['not_found', 'forbidden', 'closed', 'invalid_request']

/** After a restore, a student may go on with a copy of a class that is newer than the server's. */
const DOUBT_COPIES_MS = 7 * DAY_MS

/**
 * Stands between one account and the server, so that a restore from a backup loses nothing. It keeps
 * the receipts that come with each reply. When the server has gone back, it returns them before
 * anything newer is sent, and before anything older is believed.
 */
export class RestoreWatch {
  /** The server, to be used in place of the one that was given. */
  readonly server: WorkServer
  private readonly inTurn = pLimit(1)
  private readonly worded = new WeakSet<object>()
  /** By test, the extended dates that a receipt has been fetched for. */
  private readonly vouched = new Map<string, string>()

  constructor(
    private readonly direct: WorkServer & RecoveryServer,
    private readonly kept: KeptWork,
    private readonly records: () => WorkRecords,
    private readonly onReturned?: () => void,
  ) {
    this.server = {
      ...direct,
      sync: (entries) => this.sync(entries),
      startAttempt: async (testId, ...rest) => {
        if (await kept.receiptFor(testId)) await this.returnWork()
        const { receipt, ...attempt } = await direct.startAttempt(testId, ...rest)
        if (receipt) await kept.keepReceipts({ [testId]: receipt })
        return attempt
      },
      fetchAttempt: (testId) => this.fetchAttempt(testId),
      fetchProgress: (classId) => this.fetchWork(classId, 'progress', direct.fetchProgress),
    }
  }

  /** Takes what the device has heard for all its accounts. */
  async heed({ restoreId }: RestoreNews): Promise<void> {
    if (restoreId !== (await this.kept.lastRestore()).id) await this.returnWork()
  }

  /** A test may be sat offline in extra time, and then only a receipt shows that it was given. */
  async keepExtension({ itemId, extended, dueAt, timeLimitMin }: HomeItem): Promise<void> {
    const dates = `${dueAt} ${timeLimitMin}`
    if (!extended || this.vouched.get(itemId) === dates) return
    if (await this.kept.receiptFor(itemId)) await this.returnWork()
    await this.renewReceipt(itemId)
    this.vouched.set(itemId, dates)
  }

  /** Does nothing unless the server has gone back. */
  private returnWork(): Promise<void> {
    return this.inTurn(async () => {
      const news = await this.direct.fetchRestores()
      if (await returnReceipts(this.direct, this.kept, news)) this.onReturned?.()
    })
  }

  /** A retake or a reopening may be sat offline, and then only a receipt shows that it was given. */
  private async fetchAttempt(testId: string) {
    const attempt = await this.fetchWork(testId, 'attempt', this.direct.fetchAttempt)
    const known = this.records().acknowledged[testId]?.attempt
    if (attempt && compareTurns(turnAfter(attempt), turnAfter(known)) > 0)
      await this.renewReceipt(testId)
    return attempt
  }

  private async renewReceipt(testId: string) {
    const held = async () => (await this.kept.receiptFor(testId))?.receipt
    const before = await held()
    const receipt = await this.direct.fetchReceipt(testId)
    // One that a sync has brought in the meantime may cover more.
    if (receipt && before === (await held())) await this.kept.keepReceipts({ [testId]: receipt })
  }

  /** What differs from the acknowledged work may be the backup's older copy of it. */
  private async fetchWork<Work>(
    itemId: string,
    field: 'attempt' | 'progress',
    fetch: (itemId: string) => Promise<Work>,
  ): Promise<Work> {
    const before = await this.kept.lastRestore()
    const work = await fetch(itemId)
    const known = this.records().acknowledged[itemId]?.[field]
    if (JSON.stringify(work) === JSON.stringify(known ?? null)) return work
    if (await this.kept.receiptFor(itemId)) await this.returnWork()
    return before === (await this.kept.lastRestore()) ? work : fetch(itemId)
  }

  private async sync(entries: SyncEntry[]): ReturnType<WorkServer['sync']> {
    await this.keepTestWordings()
    let reply = await this.send(entries)
    if ('results' in reply && reply.restoreId !== undefined) {
      await this.returnWork()
      reply = await this.send(entries)
    }
    if (!('results' in reply)) return reply
    // Before the sender hears, so that work leaves the queue only once its receipt is stored.
    await this.kept.keepReceipts(reply.receipts ?? {})
    if (!(await this.kept.lastRestore()).id) return reply
    const results: SyncResult[] = []
    for (const result of reply.results) results.push(await this.ifOrphaned(result))
    return { ...reply, results }
  }

  private async send(entries: SyncEntry[]) {
    const { id, noticedAt } = await this.kept.lastRestore()
    const checked: SyncEntry[] = []
    for (const entry of entries) checked.push(await this.withoutLostWordings(entry, noticedAt))
    return this.direct.sync(checked, id)
  }

  /** An answer to a wording that the restore lost would be read against another, so it is kept aside. */
  private async withoutLostWordings(entry: SyncEntry, noticedAt: number): Promise<SyncEntry> {
    if (entry.kind !== 'progress') return entry
    const { answers = [] } = entry.body
    const inDoubt = ({ answeredAt = '' }) => Date.parse(answeredAt) < noticedAt + DOUBT_COPIES_MS
    const kept = answers.some(inDoubt) && (await this.offer(entry.id, false))
    if (!kept) return entry
    const placed = answers.filter(({ questionId }) => !kept.includes(questionId))
    return { ...entry, body: { ...entry.body, answers: placed } }
  }

  /** The entry stays under "Not sent" all the same, so that it can count if its item comes back. */
  private async ifOrphaned(result: SyncResult): Promise<SyncResult> {
    const { id, error } = result
    if (!error || !PERHAPS_ORPHANED.includes(error.code)) return result
    if (!(await this.offer(id, true))) return result
    const message = t(
      'The school’s server lost this when it was restored from a backup. Your answers are safe: your teacher can read them.',
    )
    return { ...result, error: { ...error, message } }
  }

  private async offer(entryId: string, refused: boolean) {
    const { item, entry } = this.records().queue[entryId] ?? {}
    if (!item || !entry || !('answers' in entry.body)) return null
    const answers = entry.body.answers ?? []
    const wordings = await this.kept.wordingsOf(item.itemId)
    return this.direct.offerWork({ ...entry.body, ...item, answers, wordings, refused })
  }

  /** A sitting holds its test until the server has acknowledged the submission. */
  private async keepTestWordings() {
    for (const { test } of Object.values(this.records().sitting)) {
      if (this.worded.has(test)) continue
      await this.kept.keepWordings(
        test.id,
        test.questions.map((question) => wordingOf(question)),
      )
      this.worded.add(test)
    }
  }
}
