import { createHash } from 'node:crypto'
import { scoreAnswer, type Question } from '@hybrid-school/core'
import { LRUCache } from 'lru-cache'
import { fromJson } from '../../platform/db/columns'
import { NotReady } from '../../platform/db/notReady'
import { paced } from '../../platform/pace'
import type { ItemRow } from '../items/tables'
import type { AttemptRow } from './tables'

/** This much of keys and answers, some 20 full essays, is marked in about 20 ms. */
const MOST_CHARACTERS_IN_A_WRITE = 120_000

type Scores = Record<string, number>

/** By a digest of all that the scores depend on, so that an edit meanwhile is never marked by them. */
const markedAhead = new LRUCache<string, Scores>({ max: 500 })

/**
 * The scores of `toMark`, out of `questionCount`, where finding them inside the write would hold up
 * other students. Otherwise none.
 */
export function longScores(
  { answers }: AttemptRow,
  { questions }: ItemRow,
  language: string,
  toMark: Question[],
  questionCount: number,
): Scores {
  const characters = ((answers.length + questions.length) * toMark.length) / questionCount
  if (!(characters > MOST_CHARACTERS_IN_A_WRITE)) return {}

  const hash = createHash('sha256')
  for (const part of [language, questions, answers, ...toMark.map(({ id }) => id)])
    hash.update(part)
  const digest = hash.digest('base64')
  const ready = markedAhead.get(digest)
  if (ready) return ready

  throw new NotReady(async () => {
    const answerTo = new Map(fromJson(answers).map((answer) => [answer.questionId, answer]))
    const scores: Scores = {}
    for await (const question of paced(toMark)) {
      const score = scoreAnswer(question, answerTo.get(question.id), language)
      if (score !== null) scores[question.id] = score
    }
    markedAhead.set(digest, scores)
  })
}
