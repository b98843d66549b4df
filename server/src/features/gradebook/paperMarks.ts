import {
  GRACE_MS,
  phrase,
  sameScores,
  toEpochOrNull,
  toInstant,
  toInstantOrNull,
  type MarkSheet,
  type PaperMark,
  type PaperMarks,
  type Phrase,
  type Question,
  type SavedPaperMarks,
} from '@hybrid-school/core'
import { fromJson, toJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { writeInSlices } from '../../platform/db/slices'
import { ApiError } from '../../platform/http/apiError'
import { paced } from '../../platform/pace'
import { readNamesIn, studentIdsIn, type View } from '../analytics/view'
import { newAttempt } from '../attempts/admission'
import { behindPaper } from '../attempts/besidePaper'
import { attemptsOfStudent, marked, storeAttempt, writeChanges } from '../attempts/store'
import { testFor } from '../attempts/studentTest'
import type { AttemptRow } from '../attempts/tables'
import { recordMarkChange } from '../audit/marks'
import { findItem, loadReadableItem } from '../items/access'
import { questionsOf } from '../items/parsedQuestions'
import type { ItemRow } from '../items/tables'
import { notifyOfDecision } from '../notifications/notify'
import { isLatestAttempt } from '../policy/work'
import { languageOf } from '../roster/readNetwork'
import { assertRecords } from './access'

const MOST_NAMED = 5

const invalid = (field: string, words: Phrase) => new ApiError('invalid_request', words, { field })

function inOrderGiven(questions: Question[], ids: string[] | undefined) {
  if (!ids) return questions
  const named = [...new Set(ids)].flatMap((id) => questions.find((each) => each.id === id) ?? [])
  if (named.length === questions.length && ids.length === questions.length) return named
  throw invalid('questionIds', phrase('Name each question of the test once.'))
}

function checkScores(questions: Question[], scores: number[], name: string, field: string) {
  if (scores.length !== questions.length) {
    throw invalid(
      field,
      phrase('{name}: Give a score for each of the {count} questions.', {
        name,
        count: questions.length,
      }),
    )
  }
  questions.forEach(({ points }, at) => {
    if (scores[at]! >= 0 && scores[at]! <= points) return
    throw invalid(
      `${field}.${at}`,
      phrase('{name}, question {number}: Give a score from 0 to {points}.', {
        name,
        number: at + 1,
        points,
      }),
    )
  })
}

/** Own work that paper marks would displace. An attempt whose retake is open expects a successor. */
const isOwnWork = (latest?: Pick<AttemptRow, 'paper' | 'retakeAllowedAt'>) =>
  latest !== undefined && latest.paper === null && latest.retakeAllowedAt === null

/** Paper marks that can be corrected: after a retake is allowed, new ones are another attempt. */
const paperIn = <Row extends Pick<AttemptRow, 'paper' | 'retakeAllowedAt'>>(latest?: Row) =>
  latest?.paper && latest.retakeAllowedAt === null ? latest : undefined

function scoresOn(paper: Pick<AttemptRow, 'scores'>, questions: Question[]) {
  const scores = fromJson(paper.scores)
  return questions.map(({ id }) => scores[id] ?? 0)
}

function assertSeen(
  { seen, scorePerQuestion }: PaperMark,
  paper: AttemptRow | undefined,
  questions: Question[],
  name: string,
) {
  const stored = paper ? scoresOn(paper, questions) : []
  if (!seen || sameScores(stored, seen) || sameScores(stored, scorePerQuestion)) return
  throw new ApiError(
    'conflict',
    phrase('{name}: These marks have been changed meanwhile.', { name }),
  )
}

/** Refuses the whole request, before any of it is stored. Otherwise gives the students' names, by id. */
async function checkMarks(scope: Scope, test: ItemRow, questions: Question[], marks: PaperMark[]) {
  const names = new Map<string, string>()
  const displaced: string[] = []
  for await (const [at, mark] of paced(marks.entries())) {
    const { studentId, scorePerQuestion, replace } = mark
    const name = await assertRecords(scope, test, studentId)
    if (names.has(studentId)) {
      throw invalid(`marks.${at}.studentId`, phrase('{name} is listed twice.', { name }))
    }
    names.set(studentId, name)
    checkScores(questions, scorePerQuestion, name, `marks.${at}.scorePerQuestion`)
    const latest = (await attemptsOfStudent(scope, studentId, test.id)).at(-1)
    assertSeen(mark, paperIn(latest), questions, name)
    if (isOwnWork(latest) && !replace) displaced.push(name)
  }
  if (displaced.length === 0) return names
  throw new ApiError(
    'conflict',
    phrase(
      'Nothing was saved. {count, plural, one {# student has} other {# students have}} an attempt of their own: {names}. Leave them out, or confirm that the paper marks replace it.',
      {
        count: displaced.length,
        names: displaced.slice(0, MOST_NAMED).join(', ') + (displaced[MOST_NAMED] ? '…' : ''),
      },
    ),
  )
}

async function enter(
  scope: Scope,
  test: ItemRow,
  questions: Question[],
  mark: PaperMark & { name: string },
  satAt: number | null,
) {
  const { studentId, scorePerQuestion, replace } = mark
  const scores = Object.fromEntries(questions.map(({ id }, at) => [id, scorePerQuestion[at]!]))
  const now = scope.now()
  const latest = (await attemptsOfStudent(scope, studentId, test.id)).at(-1)
  const before = paperIn(latest)
  // Two sheets that are saved at once both pass the first check.
  assertSeen(mark, before, questions, mark.name)
  const finishedAt = satAt ?? before?.finishedAt ?? now
  const blank = before ?? {
    ...newAttempt(scope, test, studentId, (latest?.attemptNumber ?? 0) + 1),
    submittedAt: now,
  }
  // The student's own work may have arrived since the request was checked, or since the first marks.
  const unseen = (isOwnWork(latest) || before?.paper === 'clashes') && !replace
  const paper = marked(
    {
      ...blank,
      paper: unseen ? 'clashes' : 'stands',
      startedAt: finishedAt,
      finishedAt,
      // As a teacher's scores, they outlive any regrade.
      overrides: toJson(scores),
    },
    test,
    await languageOf(scope),
  )
  if (latest && !before) {
    const own = behindPaper(latest, paper, await testFor(scope, test, studentId))
    await writeChanges(scope, latest, own)
  }
  if (paper.scores !== before?.scores) {
    await notifyOfDecision(scope, test, 'work_entered', [studentId])
  }
  if (
    paper.scores !== before?.scores ||
    finishedAt !== before.finishedAt ||
    paper.paper !== before.paper
  ) {
    await recordMarkChange(scope, 'paperMarked', test, before, paper)
  }
  await storeAttempt(scope, test, before, paper)
  return { studentId, attemptId: paper.id, totalPercent: paper.totalPercent }
}

/** Enters marks, or corrects those that were entered. Safe to send again. */
export async function enterPaperMarks(scope: Scope, testId: string, request: PaperMarks) {
  const test = await loadReadableItem(scope, testId, 'test')
  const satAt = toEpochOrNull(request.satAt)
  if (satAt !== null && satAt > scope.now() + GRACE_MS) {
    throw invalid('satAt', phrase('The day of the sitting cannot be in the future.'))
  }
  const questions = inOrderGiven(questionsOf(test), request.questionIds)
  const names = await checkMarks(scope, test, questions, request.marks)

  const saved = new Map<string, SavedPaperMarks['items'][number]>()
  await writeInSlices(scope, request.marks, async (scope, mark) => {
    const named = { ...mark, name: names.get(mark.studentId)! }
    const today = await findItem(scope, testId)
    saved.set(mark.studentId, await enter(scope, today, questions, named, satAt))
  })
  return { items: [...saved.values()] }
}

export async function readMarkSheet(scope: Scope, view: View, testId: string): Promise<MarkSheet> {
  const test = await loadReadableItem(scope, testId, 'test')
  const questions = questionsOf(test)
  const attempts = await scope
    .from('attempts')
    .select(['studentId', 'paper', 'retakeAllowedAt', 'scores', 'startedAt'])
    .where('testId', '=', testId)
    .where('studentId', 'in', studentIdsIn(scope, view))
    .where(isLatestAttempt)
    .execute()
  const latestOf = new Map(attempts.map((attempt) => [attempt.studentId, attempt]))

  function paperOf(studentId: string) {
    const paper = paperIn(latestOf.get(studentId))
    if (!paper) return null
    return { scorePerQuestion: scoresOn(paper, questions), satAt: toInstant(paper.startedAt) }
  }
  return {
    title: test.title,
    dueAt: toInstantOrNull(test.dueAt),
    questions: questions.map(({ id, points, topic }) => ({ id, points, topic })),
    students: (await readNamesIn(scope, view)).map((student) => ({
      ...student,
      hasOwnAttempt: isOwnWork(latestOf.get(student.studentId)),
      paper: paperOf(student.studentId),
    })),
  }
}
