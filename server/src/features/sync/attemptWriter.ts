import {
  compareTurns,
  mergeAnswers,
  turnOf,
  type Answer,
  type AttemptEntry,
  type Turn,
} from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { checkAnswers } from '../attempts/checkAnswers'
import {
  alreadySubmitted,
  saveAnswers,
  startAttempt,
  submitAttempt,
  type Outcome,
} from '../attempts/studentWrites'
import { questionsOf } from '../items/parsedQuestions'

interface OpenTest {
  outcome: Outcome
  turn: Turn
  /** Checked and answered, and yet to be stored. */
  saved?: Answer[]
  resubmitted?: Answer[]
}

/**
 * Applies a batch's entries for attempts. Those after a test's first are gathered, so that hundreds
 * read and store its attempt no more often than a few. Use it inside a write, and end with `flush`.
 */
export class AttemptWriter {
  private readonly tests = new Map<string, OpenTest>()

  constructor(
    private readonly scope: Scope,
    private readonly deviceId: string,
  ) {}

  /** The attempt that it gives may lack gathered answers: `flush` gives it whole. */
  async add(entry: AttemptEntry): Promise<Outcome> {
    const open = this.tests.get(entry.body.testId)
    if (!open) return this.apply(entry)
    const { attempt, test } = open.outcome
    if (compareTurns(entry.body, open.turn) !== 0) {
      await this.store(open)
      return this.apply(entry)
    }
    if (entry.kind === 'attempt.start') return { attempt, test }

    const { answers } = entry.body
    checkAnswers(questionsOf(test), answers)
    const takesWork = attempt.finishedAt === null && compareTurns(attempt, open.turn) === 0
    const refusal = takesWork ? undefined : alreadySubmitted()
    if (entry.kind === 'attempt.save') open.saved = mergeAnswers(open.saved ?? [], answers)
    else if (refusal) open.resubmitted = mergeAnswers(open.resubmitted ?? [], answers)
    else {
      await this.store(open)
      return this.apply(entry)
    }
    return { attempt, test, refusal }
  }

  /** Stores all that is gathered, and gives each attempt as it then stands, by its test's id. */
  async flush() {
    const outcomes = new Map<string, Outcome>()
    for (const [testId, open] of this.tests) outcomes.set(testId, await this.store(open))
    return outcomes
  }

  private async apply({ kind, body }: AttemptEntry) {
    const { scope, deviceId } = this
    const turn = turnOf(body)
    const target = { testId: body.testId, deviceId, turn }
    const outcome =
      kind === 'attempt.start'
        ? await startAttempt(scope, body, turn)
        : await (kind === 'attempt.save' ? saveAnswers : submitAttempt)(scope, target, body)
    this.tests.set(body.testId, { outcome, turn })
    return outcome
  }

  private async store({ outcome, turn, saved, resubmitted }: OpenTest) {
    const target = { testId: outcome.test.id, deviceId: this.deviceId, turn }
    if (saved) outcome = await saveAnswers(this.scope, target, { answers: saved })
    if (resubmitted) outcome = await submitAttempt(this.scope, target, { answers: resubmitted })
    return outcome
  }
}
