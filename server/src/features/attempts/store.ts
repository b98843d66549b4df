import {
  attemptDeadline,
  markAttempt,
  phrase,
  toInstant,
  toInstantOrNull,
  type Attempt,
  type TestWindow,
} from '@hybrid-school/core'
import { fromJson, toJson } from '../../platform/db/columns'
import { prepared, preparedWrite } from '../../platform/db/prepared'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import { recordAttempts } from '../analytics/record'
import { counts } from '../analytics/retakes'
import { recordMarkChange } from '../audit/marks'
import { findItem } from '../items/access'
import { questionsOf } from '../items/parsedQuestions'
import type { ItemRow } from '../items/tables'
import { maySeeAttempt } from '../policy/attempts'
import { isAssigned } from '../policy/assigned'
import { isStaff } from '../policy/people'
import { maySeeWorkOf } from '../policy/work'
import { assertSeesStudents } from '../roster/access'
import { longScores } from './longMarking'
import { declinedOf } from './otherAnswers'
import { testFor } from './studentTest'
import type { AttemptRow } from './tables'

export interface AttemptOnTest {
  attempt: AttemptRow
  /** As it stands for the attempt's student: see `testFor`. */
  test: ItemRow
  /** Whether the test is still the student's, where that has been read already. */
  isAssigned?: boolean
}

/** Whether the student can still change an attempt's answers by saving. */
export const isUnfinished = ({ state, holdReason }: AttemptRow) =>
  state === 'inProgress' || holdReason === 'provisional'

/** Answers 403 unless the caller is the student, or staff who may see them. */
export async function assertSeesWorkOf(scope: Scope, studentId: string) {
  if (await maySeeWorkOf(scope, studentId)) return
  // Staff are told why: the student is not theirs, or is no longer a student.
  if (isStaff(scope.user)) return assertSeesStudents(scope, [studentId])
  throw new ApiError('forbidden', phrase('This work is not yours.'))
}

export const attemptWithId = prepared((scope, id: string) =>
  scope.from('attempts').selectAll().where('id', '=', id),
)

/** Oldest first. */
export const attemptsOfStudent = prepared((scope, studentId: string, testId: string) =>
  scope
    .from('attempts')
    .selectAll()
    .where('studentId', '=', studentId)
    .where('testId', '=', testId)
    .orderBy('attemptNumber'),
)

type Timed = Pick<AttemptRow, 'startedAt' | 'reopenedAt' | 'retakeAllowedAt' | 'deadlineAt'>

/** An earlier attempt keeps its deadline: time that is given after it is for the retake. */
export const deadlineOf = (attempt: Timed, test: TestWindow) =>
  attempt.retakeAllowedAt === null
    ? attemptDeadline(test, attempt.reopenedAt ?? attempt.startedAt)
    : attempt.deadlineAt

export const testOfAttempt = async (scope: NetworkScope, { testId, studentId }: AttemptRow) =>
  testFor(scope, await findItem(scope, testId), studentId)

export const privateTest = () =>
  new ApiError('forbidden', phrase('This work is on a test that a colleague has not shared.'))

/** The network's attempt with this id, whoever may see it. */
export const findAttempt = async (scope: Scope, id: string) =>
  found((await attemptWithId(scope, id))[0], phrase('There is no such attempt.'))

export async function loadAttempt(scope: Scope, id: string): Promise<AttemptOnTest> {
  const attempt = await findAttempt(scope, id)
  const test = await testOfAttempt(scope, attempt)
  if (await maySeeAttempt(scope, attempt, test)) return { attempt, test }
  await assertSeesWorkOf(scope, attempt.studentId)
  throw privateTest()
}

/**
 * The attempt as it stands once it counts. The test's present key marks the questions in `only`,
 * or all of them, and the others keep their stored scores.
 */
export function marked(
  attempt: AttemptRow,
  test: ItemRow,
  language: string,
  only?: string[],
): AttemptRow {
  const standing = Object.entries(fromJson(attempt.scores)).flatMap(([id, score]) =>
    only && !only.includes(id) && score !== null ? [[id, score] as const] : [],
  )
  const settled = { ...Object.fromEntries(standing), ...fromJson(attempt.overrides) }
  const questions = questionsOf(test)
  const toMark = questions.filter(({ id }) => !Object.hasOwn(settled, id))
  const { scores, totalPercent, state } = markAttempt(
    questions,
    fromJson(attempt.answers),
    { ...longScores(attempt, test, language, toMark, questions.length), ...settled },
    language,
  )
  return { ...attempt, state, holdReason: null, totalPercent, scores: toJson(scores) }
}

/** The attempt as it stands while it waits for a teacher: without marks, outside all figures. */
export const held = (attempt: AttemptRow, holdReason: AttemptRow['holdReason']): AttemptRow => ({
  ...attempt,
  state: 'submitted',
  holdReason,
  totalPercent: null,
  scores: toJson({}),
})

const insertAttempt = preparedWrite((scope, attempt: AttemptRow) =>
  scope.insert('attempts', attempt),
)

const updateAttempt = preparedWrite(
  (scope, { id, ...changes }: Partial<AttemptRow> & { id: string }) =>
    scope.update('attempts').set(changes).where('id', '=', id),
)

/** Writes the columns that differ, and tells whether any did. */
export async function writeChanges(scope: NetworkScope, before: AttemptRow, after: AttemptRow) {
  const changes = Object.entries(after).filter(
    ([column, value]) => value !== before[column as keyof AttemptRow],
  )
  if (changes.length === 0) return false
  await updateAttempt(scope, { ...Object.fromEntries(changes), id: before.id })
  return true
}

/** Stores a new or changed attempt, and keeps the analytics in step with it. */
export async function storeAttempt(
  scope: NetworkScope,
  test: ItemRow,
  before: AttemptRow | undefined,
  after: AttemptRow,
): Promise<AttemptOnTest> {
  if (!before) await insertAttempt(scope, after)
  const changed = !before || (await writeChanges(scope, before, after))
  // A first submission changes no mark, so it costs students no entry in the record.
  if (before?.reopenedAt && before.finishedAt === null && after.finishedAt !== null) {
    await recordMarkChange(scope, 'resubmitted', test, before, after)
  }
  const inFigures = counts(after) || (before && counts(before))
  if (changed && inFigures) await recordAttempts(scope, test, [after])
  return { attempt: after, test }
}

type Summarised = Omit<
  AttemptRow,
  | 'scores'
  | 'overrides'
  | 'answers'
  | 'answersAtDeadline'
  | 'otherAnswers'
  | 'deviceId'
  | 'timeUnverified'
  | 'firstFinishedAt'
  | 'networkId'
  | 'paper'
>

/** The fields of an attempt that need neither its answers nor its test's questions. */
export function summarise(attempt: Summarised, test: TestWindow & { title: string }) {
  const { id, testId, studentId, state, holdReason, totalPercent, startedAt } = attempt
  return {
    id,
    testId,
    testTitle: test.title,
    studentId,
    state,
    holdReason,
    totalPercent,
    startedAt: toInstant(startedAt),
    deadlineAt: toInstantOrNull(
      state === 'inProgress' ? deadlineOf(attempt, test) : attempt.deadlineAt,
    ),
    finishedAt: toInstantOrNull(attempt.finishedAt),
    submittedAt: toInstantOrNull(attempt.submittedAt),
    syncedLate: attempt.syncedLate === 1,
    decision: attempt.decision,
    regradedAt: toInstantOrNull(attempt.regradedAt),
    attemptNumber: attempt.attemptNumber,
    reopenings: attempt.reopenings,
    reopenedAt: toInstantOrNull(attempt.reopenedAt),
    retakeAllowedAt: toInstantOrNull(attempt.retakeAllowedAt),
  }
}

export function toAttempt({ attempt, test }: AttemptOnTest): Attempt {
  const questions = questionsOf(test)
  const scores = new Map(Object.entries(fromJson(attempt.scores)))
  return {
    ...summarise(attempt, test),
    ...(attempt.paper && { onPaper: true as const }),
    answers: fromJson(attempt.answers),
    declinedAnswers: declinedOf(attempt)?.answers ?? [],
    questionIds: questions.map(({ id }) => id),
    scorePerQuestion: questions.map(({ id }) => scores.get(id) ?? null),
    pointsPerQuestion: questions.map(({ points }) => points),
  }
}

/** As `toAttempt`, and tells a student in mid-test if the test is no longer theirs. */
export async function presentAttempt(scope: Scope, work: AttemptOnTest): Promise<Attempt> {
  const isSitting = !isStaff(scope.user) && isUnfinished(work.attempt)
  const unassigned =
    isSitting && !(work.isAssigned ?? (await isAssigned(scope, work.test.id, scope.user.id)))
  return { ...toAttempt(work), ...(unassigned && { unassigned }) }
}
