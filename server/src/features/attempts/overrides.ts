import { phrase, rulesOf, sameAnswers, type AttemptChange, type Phrase } from '@hybrid-school/core'
import { fromJson, toJson } from '../../platform/db/columns'
import { ApiError } from '../../platform/http/apiError'
import { counts } from '../analytics/retakes'
import type { Decision } from './decisions'
import { marked, toAttempt } from './store'

const invalid = (words: Phrase, details?: { field: string }) =>
  new ApiError('invalid_request', words, details)

/** A teacher's essay scores, by question id. Every essay that waits must have one. */
export const scoreEssays =
  (scores: Record<string, number>): Decision =>
  (attempt, test, language) => {
    if (!counts(attempt)) {
      throw new ApiError(
        'conflict',
        phrase('Work can be marked only once it is submitted and accepted.'),
      )
    }
    const questions = fromJson(test.questions)
    for (const [id, score] of Object.entries(scores)) {
      const place = questions.findIndex((question) => question.id === id)
      const question = questions[place]
      if (!question)
        throw invalid(phrase('There is no question {questionId} in this test.', { questionId: id }))
      if (!rulesOf(question).teacherMarks) {
        throw invalid(
          phrase('Question {number} is marked by its key. Fix the key to change its score.', {
            number: place + 1,
          }),
        )
      }
      if (score < 0 || score > question.points) {
        throw invalid(
          phrase('Question {number}: Give a score from 0 to {points}.', {
            number: place + 1,
            points: question.points,
          }),
        )
      }
    }
    const overrides = toJson({ ...fromJson(attempt.overrides), ...scores })
    const reviewed = marked({ ...attempt, overrides }, test, language, [])
    const waiting = toAttempt({ attempt: reviewed, test }).scorePerQuestion.indexOf(null)
    if (waiting >= 0)
      throw invalid(
        phrase('Question {number}: This essay needs a score too.', { number: waiting + 1 }),
      )
    return reviewed
  }

/** One essay's score, while others may still wait. Null hands it back to its keywords. */
export const scoreEssay =
  (questionId: string, score: number | null): Decision =>
  (attempt, test, language) => {
    const overrides = { ...fromJson(attempt.overrides) }
    if (score === null) delete overrides[questionId]
    else overrides[questionId] = score
    return marked({ ...attempt, overrides: toJson(overrides) }, test, language, [questionId])
  }

/** A PATCH from staff, which may hold all that GET returned: only what differs is an override. */
export const changeScores =
  ({ answers, scorePerQuestion }: AttemptChange): Decision =>
  (attempt, test, language) => {
    const current = toAttempt({ attempt, test })
    const questions = fromJson(test.questions)
    if (answers && !sameAnswers(questions, answers, current.answers)) {
      throw new ApiError('forbidden', phrase('Only the student can change their answers.'))
    }
    if (!scorePerQuestion) return attempt
    if (scorePerQuestion.length !== questions.length) {
      throw invalid(
        phrase('Give a score for each of the {count} questions.', { count: questions.length }),
        { field: 'scorePerQuestion' },
      )
    }
    const changes = questions.flatMap(({ id }, place) => {
      const score = scorePerQuestion[place] ?? null
      return score === null || score === current.scorePerQuestion[place] ? [] : [[id, score]]
    })
    return changes.length > 0
      ? scoreEssays(Object.fromEntries(changes))(attempt, test, language)
      : attempt
  }
