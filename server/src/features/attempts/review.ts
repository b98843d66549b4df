import {
  countAnswered,
  hasFormulaOrTable,
  plainTextOf,
  rulesOf,
  scoreAnswer,
  toInstant,
  type Answer,
  type AttemptReview,
  type Question,
  type ReviewedAnswer,
  type ReviewKind,
  type ReviewList,
  type ReviewQuery,
} from '@hybrid-school/core'
import type { ExpressionBuilder } from 'kysely'
import { fromJson } from '../../platform/db/columns'
import { countRows } from '../../platform/db/count'
import { readPage } from '../../platform/db/paging'
import type { Scope } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'
import { paced } from '../../platform/pace'
import { attemptsToReview } from '../policy/work'
import { languageOf } from '../roster/readNetwork'
import { keptAnswersOf } from './otherAnswers'
import { summarise, type AttemptOnTest } from './store'

function ofKind(eb: ExpressionBuilder<Tables, 'attempts'>, kind: ReviewKind | undefined) {
  const essays = eb('state', '=', 'awaitingReview')
  const held = eb('state', '=', 'submitted').and('holdReason', '!=', 'setAside')
  const noteworthy = eb('syncedLate', '=', 1).or('otherAnswers', 'is not', null)
  const decided = eb.or([
    eb('holdReason', '=', 'setAside'),
    eb('holdReason', 'is', null).and(noteworthy),
  ])
  return kind ? { essays, held, decided }[kind] : eb.or([essays, held])
}

export const isWaiting = (eb: ExpressionBuilder<Tables, 'attempts'>) => ofKind(eb, undefined)

/** What has waited longest comes first; of decided work, the newest. */
export async function listForReview(scope: Scope, query: ReviewQuery): Promise<ReviewList> {
  const attempts = attemptsToReview(scope).where((eb) => ofKind(eb, query.kind))
  const rows = attempts
    .innerJoin('items', 'items.id', 'attempts.testId')
    .innerJoin('users', 'users.id', 'attempts.studentId')
    .select(['attempts.id', 'testId', 'studentId', 'state', 'holdReason', 'totalPercent'])
    .select(['startedAt', 'deadlineAt', 'finishedAt', 'submittedAt', 'syncedLate'])
    .select([
      'decision',
      'regradedAt',
      'attemptNumber',
      'reopenings',
      'reopenedAt',
      'retakeAllowedAt',
    ])
    .select(['title', 'dueAt', 'displayName'])
    .select((eb) => eb('otherAnswers', 'is not', null).as('hasOtherAnswers'))
  const page = await readPage(rows, query, {
    by: 'attempts.submittedAt',
    holds: 'number',
    id: 'attempts.id',
    direction: query.kind === 'decided' ? 'desc' : 'asc',
  })
  const total = await countRows(attempts)
  const items = page.items.map((row) => ({
    ...summarise(row, row),
    studentName: row.displayName,
    hasOtherAnswers: Boolean(row.hasOtherAnswers),
  }))
  return { items, nextCursor: page.nextCursor, total }
}

export function reviewAnswer(
  question: Question,
  answer: Answer | undefined,
  language: string,
  teacherScore: number | null = null,
  stored: number | null = null,
): ReviewedAnswer {
  const text = plainTextOf(question, answer)
  const isLaidOut = rulesOf(question).teacherMarks && hasFormulaOrTable(answer?.text ?? '')
  // A stored score stands until its question is regraded, even if the rules have changed since.
  const standing = teacherScore === null ? stored : null
  return {
    questionId: question.id,
    choice: answer?.choice ?? [],
    gaps: answer?.gaps,
    photos: answer?.photos,
    text,
    html: isLaidOut ? answer?.text : undefined,
    keywords: rulesOf(question).matches?.(question, text, language) ?? [],
    automaticScore: standing ?? scoreAnswer(question, answer, language),
    teacherScore,
  }
}

async function reviewAnswers(
  questions: Question[],
  answers: Answer[],
  language: string,
  overrides = new Map<string, number>(),
  stored = new Map<string, number | null>(),
) {
  const answerTo = new Map(answers.map((answer) => [answer.questionId, answer]))
  const reviewed: ReviewedAnswer[] = []
  for await (const question of paced(questions)) {
    const { id } = question
    reviewed.push(
      reviewAnswer(question, answerTo.get(id), language, overrides.get(id), stored.get(id)),
    )
  }
  return reviewed
}

export async function toReview(
  scope: Scope,
  { attempt, test }: AttemptOnTest,
): Promise<AttemptReview> {
  const student = await scope
    .from('users')
    .select('displayName')
    .where('id', '=', attempt.studentId)
    .executeTakeFirstOrThrow()
  const questions = fromJson(test.questions)
  const overrides = new Map(Object.entries(fromJson(attempt.overrides)))
  const scores = new Map(Object.entries(fromJson(attempt.scores)))
  const language = await languageOf(scope)
  const { answersAtDeadline } = attempt
  const otherAnswers = []
  for (const { source, receivedAt, answers } of keptAnswersOf(attempt)) {
    const reviewed = await reviewAnswers(questions, answers, language)
    otherAnswers.push({ source, receivedAt: toInstant(receivedAt), answers: reviewed })
  }
  return {
    ...summarise(attempt, test),
    ...(attempt.paper && { onPaper: true as const }),
    studentName: student.displayName,
    questions,
    passages: fromJson(test.passages),
    answers: await reviewAnswers(questions, fromJson(attempt.answers), language, overrides, scores),
    answeredAtDeadline:
      answersAtDeadline === null ? null : countAnswered(questions, fromJson(answersAtDeadline)),
    hasOtherAnswers: attempt.otherAnswers !== null,
    otherAnswers,
  }
}
