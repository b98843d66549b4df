import {
  compareTurns,
  GRACE_MS,
  mergeAnswers,
  phrase,
  sameAnswers,
  toEpochOrNull,
  type Answer,
  type AttemptStart,
  type Submission,
  type Turn,
} from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { questionsOf } from '../items/parsedQuestions'
import { unassignedAt } from '../items/unassigning'
import { assertPhotosArrived } from '../media/photos'
import { attemptNumberAfter } from '../policy/work'
import {
  admitAttempt,
  clamp,
  mayStartOffline,
  wasDownloadedInTime,
  type Beginning,
} from './admission'
import { behindPaper, canMakeWay, clashWithPaper, makeWay } from './besidePaper'
import { checkAnswers } from './checkAnswers'
import { judge, type Times } from './judging'
import { keepOtherAnswers, handedInBy, withAnswers } from './otherAnswers'
import { readOwnTest, type OwnTest } from './ownTest'
import { asOf } from './provisional'
import {
  assertSeesWorkOf,
  attemptsOfStudent,
  findAttempt,
  isUnfinished,
  storeAttempt,
  type AttemptOnTest,
} from './store'
import type { AttemptRow } from './tables'

// A student's writes, the same whether they come alone or from a device's queue. Each runs inside
// a write, and throws any refusal before it changes a row, so that a batch can go on after it.

/** A route names an attempt by its id; a queue, which may never have learnt that, by its test. */
export type Target = { id: string } | { testId: string; deviceId: string; turn: Turn }

export interface Outcome extends AttemptOnTest {
  /** Returned, not thrown, because the answers that came with it are kept. */
  refusal?: ApiError
}

interface Opened extends OwnTest {
  attempt: AttemptRow
  stored: AttemptRow | undefined
  /** The write was made for another attempt or reopening than this, and must not change it. */
  outOfTurn?: boolean
  /** Paper marks that were entered while this attempt was on its way. */
  paper?: AttemptRow
}

const deviceOf = (target: Target) => ('deviceId' in target ? target.deviceId : null)

/** Without a `turn`, it is the attempt that the student is on, or may start. */
async function open(
  scope: Scope,
  target: { id: string } | { testId: string; turn?: Turn },
  how: Beginning,
): Promise<Opened> {
  if ('id' in target) {
    const stored = await findAttempt(scope, target.id)
    await assertSeesWorkOf(scope, stored.studentId)
    const own = await readOwnTest(scope, stored.testId)
    return { ...own, stored, attempt: asOf(scope.now(), stored, own.test) }
  }
  const own = await readOwnTest(scope, target.testId)
  const { test } = own
  const attempts = own.hasAttempts ? await attemptsOfStudent(scope, scope.user.id, test.id) : []
  const latest = attempts.at(-1)
  const { attemptNumber } = target.turn ?? { attemptNumber: attemptNumberAfter(latest) }
  const stored = attempts.find((attempt) => attempt.attemptNumber === attemptNumber) ?? latest
  const mayStart = !latest || (latest.retakeAllowedAt && attemptNumber > latest.attemptNumber)
  if (!stored || mayStart) {
    return {
      ...own,
      stored: undefined,
      attempt: await admitAttempt(scope, own, attemptNumber, how),
    }
  }
  if (target.turn && attemptNumber === stored.attemptNumber && canMakeWay(stored)) {
    const admitted = await admitAttempt(scope, own, attemptNumber, how)
    return {
      ...own,
      stored: undefined,
      attempt: behindPaper(admitted, stored, test),
      paper: stored,
    }
  }
  const outOfTurn = target.turn && compareTurns(target.turn, stored) !== 0
  return { ...own, stored, attempt: asOf(scope.now(), stored, test), outOfTurn }
}

async function store(
  scope: Scope,
  { test, stored, paper, isAssigned }: Opened,
  attempt: AttemptRow,
) {
  if (paper) await makeWay(scope, paper)
  return { ...(await storeAttempt(scope, test, stored, attempt)), isAssigned }
}

function withAnswersSetAside(
  scope: Scope,
  { attempt, test }: AttemptOnTest,
  target: Target,
  answers: Answer[],
) {
  const from = { source: 'secondDevice', deviceId: deviceOf(target) } as const
  return keepOtherAnswers(questionsOf(test), attempt, { ...from, receivedAt: scope.now(), answers })
}

export const alreadySubmitted = () =>
  new ApiError('already_submitted', phrase('This test has already been submitted.'))

async function refuseKeeping(scope: Scope, opened: Opened, target: Target, answers: Answer[]) {
  const kept = withAnswersSetAside(scope, opened, target, answers)
  return { ...(await store(scope, opened, kept)), refusal: alreadySubmitted() }
}

/** The last to arrive counts, but it may be another device's old draft, so what it replaces is kept. */
function withAnswersMerged(
  scope: Scope,
  { attempt, test }: AttemptOnTest,
  target: Target,
  answers: Answer[],
) {
  const before = fromJson(attempt.answers)
  const deviceId = deviceOf(target)
  const merged = { ...withAnswers(attempt, mergeAnswers(before, answers)), deviceId }
  if (attempt.deviceId === deviceId) return merged
  // Kept under no device, so that nothing its own device sends later can stand in for it.
  const from = { source: 'secondDevice', deviceId: null } as const
  return keepOtherAnswers(questionsOf(test), merged, {
    ...from,
    receivedAt: scope.now(),
    answers: before,
  })
}

/** Gives the student's attempt, starting it if there is none. */
export async function startAttempt(
  scope: Scope,
  { testId, id, startedAt, startCode }: AttemptStart,
  turn?: Turn,
) {
  const earlier = startedAt ? { startedAt: Date.parse(startedAt) } : undefined
  const opened = await open(scope, { testId, turn }, { id, earlier, startCode })
  return store(scope, opened, opened.attempt)
}

export async function saveAnswers(
  scope: Scope,
  target: Target,
  { answers, startedAt, startCode }: Pick<Submission, 'answers' | 'startedAt' | 'startCode'>,
): Promise<Outcome> {
  const opened = await open(scope, target, {
    earlier: { startedAt: toEpochOrNull(startedAt) },
    startCode,
  })
  const { attempt, test } = opened
  checkAnswers(questionsOf(test), answers)
  if (opened.outOfTurn) return refuseKeeping(scope, opened, target, answers)
  if (!isUnfinished(attempt)) {
    // A queue that lost its reply sends its drafts again, and they are no second device's.
    const sameDevice = attempt.deviceId !== null && attempt.deviceId === deviceOf(target)
    const replayed = sameDevice && attempt.finishedAt !== null
    const kept = replayed ? attempt : withAnswersSetAside(scope, opened, target, answers)
    const outcome = await store(scope, opened, kept)
    // If a teacher ruled on a provisional attempt, the student's own submission is still welcome.
    return attempt.finishedAt === null ? outcome : { ...outcome, refusal: alreadySubmitted() }
  }
  const saved = withAnswersMerged(scope, opened, target, answers)
  const addsLateWork =
    attempt.state === 'submitted' &&
    !sameAnswers(questionsOf(test), fromJson(attempt.answers), fromJson(saved.answers))
  return store(scope, opened, addsLateWork ? { ...saved, syncedLate: 1 } : saved)
}

/** A submission's times, as far as the server can believe them. */
async function timesOf(scope: Scope, opened: Opened, submission: Submission): Promise<Times> {
  const { attempt, test, handout } = opened
  const receivedAt = scope.now()
  // A finish cannot be in the future, nor before the questions reached the student.
  const claimed = toEpochOrNull(submission.finishedAt) ?? receivedAt
  const fetchedAt = mayStartOffline(test) ? handout?.firstFetchedAt : undefined
  const earliest =
    claimed < attempt.startedAt ? (fetchedAt ?? attempt.startedAt) : attempt.startedAt
  // With neither a start nor a download on record by the deadline, there is only the phone's word.
  const startedInTime = attempt.state === 'inProgress' || attempt.answersAtDeadline !== null
  const unwitnessed = !startedInTime && !wasDownloadedInTime(opened)
  return {
    receivedAt,
    finishedAt: clamp(claimed, earliest, receivedAt),
    timeUnverified: unwitnessed || claimed < earliest - GRACE_MS || !!submission.timeUnverified,
    unassignedAt: handout ? await unassignedAt(scope, handout) : null,
  }
}

/** The student's own submission. It replaces a provisional one, even if the teacher accepted that. */
export async function submitAttempt(
  scope: Scope,
  target: Target,
  submission: Submission,
): Promise<Outcome> {
  const startedAt = toEpochOrNull(submission.startedAt ?? submission.finishedAt)
  const opened = await open(scope, target, {
    earlier: { startedAt },
    startCode: submission.startCode,
  })
  const { attempt, test } = opened
  checkAnswers(questionsOf(test), submission.answers)
  if (attempt.finishedAt !== null || opened.outOfTurn) {
    return refuseKeeping(scope, opened, target, submission.answers)
  }

  await assertPhotosArrived(scope, test.id, submission.answers)
  const times = await timesOf(scope, opened, submission)
  const handedIn = handedInBy(
    deviceOf(target),
    withAnswersMerged(scope, opened, target, submission.answers),
  )
  const judged = judge(test, handedIn, times, opened.language)
  await clashWithPaper(scope, attempt)
  return store(scope, opened, judged)
}
