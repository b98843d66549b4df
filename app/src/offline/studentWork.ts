import {
  attemptDeadline,
  compareTurns,
  DAY_MS,
  windowOf,
  wordingOf,
  type Answer,
  type Test,
  type Viewing,
} from '@hybrid-school/core'
import { withOwnAnswers, withRoomFor } from './acknowledgements'
import { planBlock, planViewing, type SeenClass } from './classPlans'
import type { Clock } from './clock'
import { KeptWork } from './keptWork'
import { testWork } from './overlay'
import type { KeyValueStorage, RecoveryServer, WorkServer } from './ports'
import { enqueue, queuedFor, removing, unsentItemIds, type Stamps } from './queue'
import {
  testRef,
  type Acknowledgement,
  type ItemRef,
  type Place,
  type Plan,
  type WorkRecords,
} from './records'
import { RecordStore } from './recordStore'
import { RestoreWatch } from './restoreWatch'
import { GATHER_MS, Sender, type SenderParts } from './sender'
import { beginning, sittingAfter, sittingOf } from './sittings'
import {
  planDraft,
  planOfflineStart,
  planSave,
  planSaveOfDrafts,
  planSubmission,
} from './testPlans'

export interface StudentWorkParts extends SenderParts, Stamps {
  server: WorkServer & RecoveryServer
  /** The server had gone back, and now has this student's work again. */
  onReturned?(): void
  storage: KeyValueStorage
}

/**
 * Everything that one student does on this device. Each write resolves once it is stored, rejects
 * if it could not be, and is then sent in the background, the same way online and offline.
 */
export class StudentWork {
  readonly records: RecordStore
  readonly sender: Sender
  readonly clock: Clock
  private readonly kept: KeptWork
  readonly watch: RestoreWatch
  readonly server: WorkServer
  private readonly triedClosedAt = new Map<string, number>()
  private draftsPlanned = false

  constructor(private readonly parts: StudentWorkParts) {
    this.clock = parts.clock
    this.records = new RecordStore(parts.storage, parts.accountId)
    const now = () => parts.clock.now()
    this.kept = new KeptWork(parts.storage, parts.accountId, now)
    const { getState } = this.records.state
    this.watch = new RestoreWatch(parts.server, this.kept, getState, parts.onReturned)
    this.server = this.watch.server
    this.sender = new Sender(this.records, now, { ...parts, server: this.server })
  }

  async load(): Promise<void> {
    await Promise.all([this.clock.load(), this.records.reload()])
  }

  /** For each time that the app starts, comes to the front or regains its connection. */
  async catchUp({ onlySending = false } = {}): Promise<void> {
    await this.records.reload()
    try {
      await this.queueDrafts()
      await this.submitOverdueTests()
    } finally {
      await this.sender.sendNow()
      if (!onlySending) await this.lookForReopenedTests()
    }
  }

  /** Hands in each test whose time ran out while it was not on the screen. */
  async submitOverdueTests(): Promise<void> {
    for (const { test } of Object.values(this.records.state.getState().sitting)) {
      if (!this.isOutOfTime(test.id)) continue
      // The due date may have been moved. Asking first costs nothing: the finishing time is fixed.
      await this.learnDeadline(test).catch(() => undefined)
      if (this.isOutOfTime(test.id)) await this.submitTest(test.id)
    }
  }

  /** Whether a timed test is under way, or any that would be over by `until`. */
  isRacing(until: number): boolean {
    return Object.values(this.records.state.getState().sitting).some(
      ({ test, deadlineAt }) =>
        deadlineAt !== null && (test.timeLimitMin !== null || deadlineAt <= until),
    )
  }

  async completeBlock(lesson: SeenClass, blockId: string, answer?: Answer) {
    await this.write(planBlock(this.parts, lesson, blockId, answer))
    const question = lesson.questions?.find(({ id }) => id === answer?.questionId)
    if (question) await this.kept.keepWordings(lesson.id, [wordingOf(question, lesson.revision)])
  }

  recordViewing(lesson: SeenClass, viewing: Viewing): Promise<void> {
    return this.write(planViewing(this.parts, lesson, viewing))
  }

  recordDownload(item: ItemRef, downloaded: boolean, { gather = false } = {}): Promise<void> {
    const { itemType, itemId, title } = item
    const write = { kind: 'download', body: { itemId, downloaded } } as const
    const plan: Plan = (records) => ({
      queue: enqueue(this.parts, records, { itemType, itemId, title }, write),
    })
    return gather ? this.write(plan) : this.writeAndSend(plan)
  }

  /** `move` gives the fields of the place that change. */
  keepPlace(itemId: string, move: (place: Place) => Place): Promise<void> {
    return this.records.change((records) => {
      const place = records.place[itemId] ?? {}
      return { place: { [itemId]: { ...place, ...move(place) } } }
    })
  }

  /** Starts the test on the server, or takes over the attempt that it has. Needs a connection. */
  async startTest(testId: string, startCode?: string): Promise<Test> {
    const attempt = await this.server.startAttempt(testId, startCode)
    // A timed test's questions are withheld until its timer runs.
    const test = await this.server.fetchTest(testId)
    const sitting = { ...sittingOf(test, attempt, this.clock.now()), startCode }
    await this.records.change((records) => ({
      acknowledged: this.heard(records, testRef(test), { attempt }),
      ...(attempt.state === 'inProgress' && beginning(records, sitting)),
    }))
    return test
  }

  /** Starts a downloaded test that is untimed or unsealed, or goes on with a reopened one. Needs no connection. */
  startDownloadedTest(test: Test, startCode?: string): Promise<void> {
    return this.write(planOfflineStart(this.parts, test, startCode))
  }

  saveAnswers(testId: string, changed: Answer[]): Promise<void> {
    return this.write(planSave(this.parts, testId, changed))
  }

  /**
   * For each key typed. A save carries every answer, so this stores the one that changed alone, and
   * leaves the save for a moment later.
   */
  async draftAnswer(testId: string, answer: Answer): Promise<void> {
    await this.records.change(planDraft(this.parts, testId, answer))
    if (this.draftsPlanned) return
    this.draftsPlanned = true
    this.parts.schedule(async () => {
      this.draftsPlanned = false
      // The account may have been closed since. What fails stays a draft, for the next occasion.
      await this.records
        .reload()
        .then(() => this.queueDrafts())
        .catch(console.warn)
      this.sender.sendSoon(0)
    }, GATHER_MS)
  }

  /** `unsaved` are answers on the screen whose own store failed. */
  submitTest(testId: string, unsaved: Answer[] = []): Promise<void> {
    return this.writeAndSend(planSubmission(this.parts, testId, unsaved))
  }

  /** Asks the server for the student's work on an item, which another device may have added to. */
  async refresh(item: ItemRef): Promise<void> {
    const { server } = this
    const before = this.records.state.getState().acknowledged[item.itemId]
    const said: Pick<Acknowledgement, 'progress' | 'attempt'> =
      item.itemType === 'class'
        ? { progress: (await server.fetchProgress(item.itemId)) ?? undefined }
        : { attempt: (await server.fetchAttempt(item.itemId)) ?? undefined }
    if (!said.progress && !said.attempt && !before?.attempt && !before?.progress) return
    await this.records.change((records) => {
      // A send that was confirmed in the meantime may be newer than this reply.
      if (records.acknowledged[item.itemId] !== before) return {}
      if (!said.progress && !said.attempt) {
        // A teacher removed the attempt or progress. A test that is still going on here needs the
        // attempt's answers, and will make it anew. Unsent progress needs nothing but its entries.
        const inUse = records.sitting[item.itemId] || unsentItemIds(records).has(item.itemId)
        return inUse && before?.attempt ? {} : { acknowledged: { [item.itemId]: null } }
      }
      const sitting = sittingAfter(records, said.attempt, this.clock.now())
      return { acknowledged: this.heard(records, item, said), sitting }
    })
  }

  /** Puts an item's refused entries back in line. */
  retry(itemId: string): Promise<void> {
    return this.writeAndSend((records) => ({
      queue: Object.fromEntries(
        queuedFor(records, itemId).map(({ refusal, ...queued }) => [queued.entry.id, queued]),
      ),
    }))
  }

  /** Gives up on an item's refused work. Only the student may ask for this. */
  discard(itemId: string): Promise<void> {
    return this.records.change((records) => ({
      queue: removing(queuedFor(records, itemId).filter(({ refusal }) => refusal)),
      sitting: { [itemId]: null },
    }))
  }

  /** A test that stopped a sitting, or turned its work away as closed, may have been closed by mistake. */
  private async lookForReopenedTests(): Promise<void> {
    const { sitting, queue } = this.records.state.getState()
    const stopped = Object.values(sitting).filter(({ stopped }) => stopped)
    const turnedAway = Object.values(queue).filter(({ refusal }) => refusal?.code === 'closed')
    await Promise.allSettled([
      ...stopped.map(({ test }) => this.refresh(testRef(test))),
      ...[...new Set(turnedAway.map(({ item }) => item.itemId))].map(async (testId) => {
        // A test that opens would take the work. So may one that has since closed on its real date,
        // and only sending tells, so that is tried once a day.
        const { queuedAt } = turnedAway.find(({ item }) => item.itemId === testId)!
        await this.server.fetchTest(testId).catch((error: { code?: string }) => {
          const waited = this.clock.now() - (this.triedClosedAt.get(testId) ?? queuedAt)
          if (error.code !== 'closed' || waited < DAY_MS) throw error
          this.triedClosedAt.set(testId, this.clock.now())
        })
        await this.retry(testId)
      }),
    ])
  }

  private async queueDrafts(): Promise<void> {
    for (const testId of Object.keys(this.records.state.getState().sitting)) {
      await this.records.change(planSaveOfDrafts(this.parts, testId))
    }
  }

  private async learnDeadline(test: Test): Promise<void> {
    await this.refresh(testRef(test))
    const { sitting, acknowledged } = this.records.state.getState()
    const attempt = acknowledged[test.id]?.attempt
    if (attempt && compareTurns(attempt, sitting[test.id] ?? attempt) >= 0) return
    // It was begun offline, and the server has no attempt with a deadline yet.
    const dates = windowOf(await this.server.fetchTest(test.id))
    await this.records.change(({ sitting: { [test.id]: sitting } }) => {
      if (!sitting) return {}
      const deadlineAt = attemptDeadline(dates, sitting.startedAt)
      return { sitting: { [test.id]: { ...sitting, deadlineAt } } }
    })
  }

  private isOutOfTime(testId: string): boolean {
    const work = testWork(this.records.state.getState(), testId)
    if (work.stage !== 'sitting' || work.stopped) return false
    return this.clock.now() >= (work.deadlineAt ?? Infinity)
  }

  private heard(
    records: WorkRecords,
    item: ItemRef,
    said: Pick<Acknowledgement, 'progress' | 'attempt'>,
  ) {
    const attempt = withOwnAnswers(records, said.attempt)
    const acknowledgement = {
      ...records.acknowledged[item.itemId],
      ...said,
      attempt,
      item,
      heardAt: this.clock.now(),
    }
    return withRoomFor(records, { [item.itemId]: acknowledgement })
  }

  private async write(plan: Plan): Promise<void> {
    await this.records.change(plan)
    this.sender.sendSoon()
  }

  private async writeAndSend(plan: Plan): Promise<void> {
    await this.records.change(plan)
    void this.sender.sendNow()
  }
}
