import {
  questionTexts,
  sum,
  type Progress,
  type SyncEntry,
  type SyncResult,
} from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import type { ApiError } from '../../platform/http/apiError'
import { presentAttempt, type AttemptOnTest } from '../attempts/store'
import { ProgressWriter } from '../progress/writer'
import { AttemptWriter } from './attemptWriter'

/** Of the student's work that one batch may touch. Far more than any real queue's. */
const MAX_CHARACTERS = 2_000_000
/** Of work shown in results that a later one for the same item makes needless. */
const MAX_REPEATED_CHARACTERS = 50_000
/** About what an id, a score and their punctuation take. */
const CHARACTERS_PER_PART = 50

/** An item's work after an entry. It is presented only if the reply has room for it. */
type Work = { itemId: string; size: number } & ({ progress: Progress } | { attempt: AttemptOnTest })

const attemptWork = ({ attempt, test }: AttemptOnTest): Work => ({
  itemId: test.id,
  size: attempt.answers.length + (attempt.otherAnswers?.length ?? 0) + test.partIds.length,
  attempt: { attempt, test },
})

const progressWork = (progress: Progress): Work => ({
  itemId: progress.classId,
  size:
    sum(progress.answers.map(({ text }) => text?.length ?? 0)) +
    sum(
      (progress.answersAsGiven ?? []).map(
        ({ question, passage, answer }) =>
          questionTexts(question).join('').length +
          (passage?.html.length ?? 0) +
          (answer.text?.length ?? 0),
      ),
    ) +
    (progress.answers.length + progress.completedBlockIds.length) * CHARACTERS_PER_PART,
  progress,
})

const itemIdOf = ({ body }: SyncEntry) =>
  'testId' in body ? body.testId : 'classId' in body ? body.classId : body.itemId

/** An entry's result, before any refusal is put into words. */
export type EntryOutcome = Omit<SyncResult, 'error'> & { error?: ApiError }

export const refused = (id: string, error: ApiError): EntryOutcome => ({
  id,
  status: error.status,
  error,
})

/** Applies one batch's entries, with work and a reply that repeats cannot multiply. */
export class BatchWriter {
  private readonly progress: ProgressWriter
  private readonly attempts: AttemptWriter
  private readonly answered: { result: EntryOutcome; work?: Work }[] = []
  /** The newest of each item's work. */
  private readonly latest = new Map<string, Work>()
  private sizeOfLatest = 0

  constructor(
    private readonly scope: Scope,
    deviceId: string,
  ) {
    this.progress = new ProgressWriter(scope, deviceId)
    this.attempts = new AttemptWriter(scope, deviceId)
  }

  /** Call first, with all the entries that will be added. */
  readAhead(entries: SyncEntry[]) {
    const reports = entries.filter(({ kind }) => kind === 'progress' || kind === 'download')
    return this.progress.readAhead([...new Set(reports.map(itemIdOf))])
  }

  /** Whether an entry would bring in one more item, when the batch has no room for it. */
  isTooFullFor(entry: SyncEntry) {
    return this.sizeOfLatest > MAX_CHARACTERS && !this.latest.has(itemIdOf(entry))
  }

  async add(entry: SyncEntry) {
    const accepted = { id: entry.id, status: 200 }
    if (entry.kind === 'download') {
      await this.progress.addDownload(entry.body.itemId, entry.body.downloaded)
      await this.scope.confirmWritten()
      this.answer(accepted)
    } else if (entry.kind === 'progress') {
      this.answer(accepted, progressWork(await this.progress.add(entry.body)))
    } else {
      const { refusal, ...outcome } = await this.attempts.add(entry)
      await this.scope.confirmWritten()
      this.answer(refusal ? refused(entry.id, refusal) : accepted, attemptWork(outcome))
    }
  }

  answer(result: EntryOutcome, work?: Work) {
    this.answered.push({ result, work })
    if (!work) return
    this.sizeOfLatest += work.size - (this.latest.get(work.itemId)?.size ?? 0)
    this.latest.set(work.itemId, work)
  }

  /** Stores what was gathered, and gives each entry's result. */
  async finish(): Promise<EntryOutcome[]> {
    await this.progress.flush()
    const stored = await this.attempts.flush()
    const results: EntryOutcome[] = []
    let room = MAX_REPEATED_CHARACTERS
    for (const { result, work } of this.answered) {
      const isLatest = work && this.latest.get(work.itemId) === work
      if (work && !isLatest) room -= work.size
      if (!work || (!isLatest && room < 0)) results.push(result)
      else if ('progress' in work) results.push({ ...result, progress: work.progress })
      else {
        const shown = isLatest ? stored.get(work.itemId)! : work.attempt
        results.push({ ...result, attempt: await presentAttempt(this.scope, shown) })
      }
    }
    return results
  }
}
