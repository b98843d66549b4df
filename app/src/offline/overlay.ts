import {
  compareTurns,
  mergeAnswers,
  stillDone,
  toEpochOrNull,
  turnOf,
  type Answer,
  type Attempt,
  type ErrorReply,
  type Renewals,
} from '@hybrid-school/core'
import { isAttemptEntry, queuedFor } from './queue'
import type { WorkRecords } from './records'

/** The student's unsent writes on a class, oldest first. Each is of one revision. */
export const unsentProgress = (records: WorkRecords, classId: string) =>
  queuedFor(records, classId).flatMap(({ entry }) => (entry.kind === 'progress' ? entry.body : []))

/** What the server last said of a class, with everything done here since, less what the teacher has made new. */
export function classWork(records: WorkRecords, classId: string, renewals?: Renewals) {
  const said = records.acknowledged[classId]?.progress
  return { completedBlockIds: stillDone(renewals, said, ...unsentProgress(records, classId)) }
}

/** What the server submits at the deadline has no finishing time, and yields to the student's own. */
export const isHandedIn = (attempt: Attempt | undefined) => !!attempt?.finishedAt

/** The attempt and reopening that the student is on or may start, given the last that was heard of. */
export const turnAfter = (attempt: Attempt | undefined) =>
  attempt?.retakeAllowedAt
    ? turnOf({ attemptNumber: turnOf(attempt).attemptNumber + 1 })
    : turnOf(attempt ?? {})

export type TestWork = { answers: Answer[] } & (
  | { stage: 'notStarted' }
  | { stage: 'startedElsewhere'; attempt: Attempt }
  | { stage: 'sitting'; deadlineAt: number | null; stopped: boolean }
  | { stage: 'unsent'; finishedAt: number; refusal: ErrorReply | undefined }
  | { stage: 'received'; attempt: Attempt }
)

/** Where the student stands with a test, counting what has not left this device. */
export function testWork(records: WorkRecords, testId: string): TestWork {
  const sitting = records.sitting[testId]
  const heard = records.acknowledged[testId]?.attempt
  const turn = sitting ?? turnAfter(heard)
  // Once a retake is allowed, the attempt before it is no part of this one.
  const attempt = heard && compareTurns(heard, turn) >= 0 ? heard : undefined
  if (attempt && isHandedIn(attempt))
    return { stage: 'received', attempt, answers: attempt.answers }

  let answers = attempt?.answers ?? []
  for (const { entry, queuedAt, refusal } of queuedFor(records, testId)) {
    if (!isAttemptEntry(entry) || compareTurns(entry.body, turn) < 0) continue
    if (entry.kind === 'attempt.save') answers = mergeAnswers(answers, entry.body.answers)
    if (entry.kind === 'attempt.submit') {
      const finishedAt = toEpochOrNull(entry.body.finishedAt) ?? queuedAt
      return { stage: 'unsent', finishedAt, refusal, answers: entry.body.answers }
    }
  }

  if (sitting) {
    // The server's deadline is the newer one: the teacher may have moved the due date.
    const deadlineAt = attempt ? toEpochOrNull(attempt.deadlineAt) : sitting.deadlineAt
    answers = mergeAnswers(answers, records.place[testId]?.drafts ?? [])
    return { stage: 'sitting', deadlineAt, stopped: !!sitting.stopped, answers }
  }
  if (!attempt) return { stage: 'notStarted', answers }
  return {
    stage: attempt.state === 'inProgress' ? 'startedElsewhere' : 'received',
    attempt,
    answers,
  }
}
