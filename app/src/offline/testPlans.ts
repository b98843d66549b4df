import {
  attemptDeadline,
  compareTurns,
  mergeAnswers,
  toInstant,
  windowOf,
  type Answer,
  type Test,
} from '@hybrid-school/core'
import { testWork, turnAfter } from './overlay'
import { enqueue, type Stamps } from './queue'
import { testRef, type Changes, type Plan, type WorkRecords } from './records'
import { beginning, entryFields, sittingOf, turnFields } from './sittings'

// What each thing that a student does in a test changes in their records.

function withoutDrafts(records: WorkRecords, testId: string): Changes['place'] {
  const { drafts, ...place } = records.place[testId] ?? {}
  return drafts && { [testId]: place }
}

/** Notes that the answers to a test under way have just changed. */
function answered(
  { clock }: Stamps,
  records: WorkRecords,
  testId: string,
  drafts?: Answer[],
): Changes {
  const sitting = records.sitting[testId]
  if (!sitting || testWork(records, testId).stage !== 'sitting') return {}
  const newlyDoubtful = !sitting.timeUnverified && !clock.isVerified()
  return {
    place: { [testId]: { ...records.place[testId], drafts, answeredAt: clock.now() } },
    sitting: newlyDoubtful ? { [testId]: { ...sitting, timeUnverified: true } } : {},
  }
}

function queuedSave(stamps: Stamps, records: WorkRecords, testId: string, changed: Answer[]) {
  const work = testWork(records, testId)
  const sitting = records.sitting[testId]
  if (!sitting || work.stage !== 'sitting') return {}
  const body = { ...entryFields(sitting), answers: mergeAnswers(work.answers, changed) }
  return enqueue(stamps, records, testRef(sitting.test), { kind: 'attempt.save', body })
}

export function planOfflineStart(stamps: Stamps, test: Test, startCode?: string): Plan {
  const startedAt = stamps.clock.now()
  const timeUnverified = !stamps.clock.isVerified()
  return (records) => {
    const work = testWork(records, test.id)
    if (work.stage === 'startedElsewhere') {
      return beginning(records, { ...sittingOf(test, work.attempt, startedAt), startCode })
    }
    if (work.stage !== 'notStarted') return {}
    const next = turnAfter(records.acknowledged[test.id]?.attempt)
    const sitting = {
      test,
      startedAt,
      deadlineAt: attemptDeadline(windowOf(test), startedAt),
      timeUnverified,
      startCode,
      ...turnFields(compareTurns(test, next) > 0 ? test : next),
    }
    const body = entryFields(sitting)
    return {
      queue: enqueue(stamps, records, testRef(test), { kind: 'attempt.start', body }),
      ...beginning(records, sitting),
    }
  }
}

export function planSave(stamps: Stamps, testId: string, changed: Answer[]): Plan {
  return (records) => ({
    ...answered(stamps, records, testId),
    queue: queuedSave(stamps, records, testId, changed),
  })
}

export function planDraft(stamps: Stamps, testId: string, answer: Answer): Plan {
  return (records) =>
    answered(stamps, records, testId, mergeAnswers(records.place[testId]?.drafts ?? [], [answer]))
}

export function planSaveOfDrafts(stamps: Stamps, testId: string): Plan {
  return (records) =>
    records.place[testId]?.drafts
      ? { queue: queuedSave(stamps, records, testId, []), place: withoutDrafts(records, testId) }
      : {}
}

export function planSubmission(stamps: Stamps, testId: string, unsaved: Answer[]): Plan {
  return (records) => {
    const work = testWork(records, testId)
    const sitting = records.sitting[testId]
    if (!sitting || work.stage !== 'sitting') return {}
    // Work ends at the deadline, however much later the app is next opened. But the test may have
    // been closed early while the student went on offline, and then the last answer tells.
    const workEnded = Math.max(
      work.deadlineAt ?? Infinity,
      records.place[testId]?.answeredAt ?? sitting.startedAt,
    )
    const body = {
      ...entryFields(sitting),
      answers: mergeAnswers(work.answers, unsaved),
      finishedAt: toInstant(Math.min(stamps.clock.now(), workEnded)),
      timeUnverified: sitting.timeUnverified || !stamps.clock.isVerified(),
    }
    return {
      queue: enqueue(stamps, records, testRef(sitting.test), { kind: 'attempt.submit', body }),
      place: withoutDrafts(records, testId),
    }
  }
}
