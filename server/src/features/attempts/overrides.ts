import { sameAnswers, type AttemptChange } from '@hybrid-school/core'
import { fromJson, toJson } from '../../platform/db/columns'
import { ApiError } from '../../platform/http/apiError'
import { counts } from '../analytics/record'
import type { Decision } from './decisions'
import { marked, toAttempt } from './store'

const invalid = (message: string) => new ApiError('invalid_request', message)

/** A teacher's essay scores, by question id. Every essay that waits must have one. */
export const scoreEssays =
  (scores: Record<string, number>): Decision =>
  (attempt, test, language) => {
    if (!counts(attempt)) {
      throw new ApiError('conflict', 'Work can be marked only once it is submitted and accepted.')
    }
    const questions = fromJson(test.questions)
    for (const [id, score] of Object.entries(scores)) {
      const place = questions.findIndex((question) => question.id === id)
      const question = questions[place]
      if (!question) throw invalid(`There is no question ${id} in this test.`)
      if (question.kind !== 'essay') {
        throw invalid(
          `Question ${place + 1} is marked by its key. Fix the key to change its score.`,
        )
      }
      if (score < 0 || score > question.points) {
        throw invalid(`Question ${place + 1}: Give a score from 0 to ${question.points}.`)
      }
    }
    const overrides = toJson({ ...fromJson(attempt.overrides), ...scores })
    const reviewed = marked({ ...attempt, overrides }, test, language, [])
    const waiting = toAttempt({ attempt: reviewed, test }).scorePerQuestion.indexOf(null)
    if (waiting >= 0) throw invalid(`Question ${waiting + 1}: This essay needs a score too.`)
    return reviewed
  }

/** A PATCH from staff, which may hold all that GET returned: only what differs is an override. */
export const changeScores =
  ({ answers, scorePerQuestion }: AttemptChange): Decision =>
  (attempt, test, language) => {
    const current = toAttempt({ attempt, test })
    if (answers && !sameAnswers(answers, current.answers)) {
      throw new ApiError('forbidden', 'Only the student can change their answers.')
    }
    if (!scorePerQuestion) return attempt
    const questions = fromJson(test.questions)
    if (scorePerQuestion.length !== questions.length) {
      throw invalid(`scorePerQuestion: Give a score for each of the ${questions.length} questions.`)
    }
    const changes = questions.flatMap(({ id }, place) => {
      const score = scorePerQuestion[place] ?? null
      return score === null || score === current.scorePerQuestion[place] ? [] : [[id, score]]
    })
    return changes.length > 0
      ? scoreEssays(Object.fromEntries(changes))(attempt, test, language)
      : attempt
  }
