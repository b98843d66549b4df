import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { markAttempt, scoreAnswer } from './scoring'

const seeded = { seed: 1, numRuns: 300 }
const question = (fields: object) =>
  ({ id: 'q', kind: 'multi', points: 4, correct: [], keywords: [], ...fields }) as never
const weighted = (weights: Record<string, number>) =>
  Object.entries(weights).map(([term, weight]) => ({ term, weight }))

describe('choice questions', () => {
  test.each([
    ['single', [1], [1], 4],
    ['single', [1], [1, 1], 4],
    ['single', [1], [0], 0],
    ['single', [1], [0, 1], 0],
    ['single', [1], [], 0],
    ['multi', [0, 2], [0, 1], 0],
    ['multi', [0, 2], [0], 2],
    ['multi', [0, 2], [0, 0], 2],
    ['multi', [0, 2], [2, 0], 4],
    ['multi', [0, 2], [0, 1, 2], 2],
    ['multi', [0, 2], [1, 3], 0],
  ])('%s with key %j and picks %j scores %d of 4', (kind, correct, choice, score) => {
    expect(scoreAnswer(question({ kind, correct }), { choice })).toBe(score)
  })

  const option = fc.nat(5)
  const key = fc.uniqueArray(option, { minLength: 1 })

  test('a score lies within the points, and is full only for exactly the key', () => {
    fc.assert(
      fc.property(key, fc.array(option), (correct, choice) => {
        const score = scoreAnswer(question({ correct }), { choice })!
        const exact = [...new Set(choice)].sort().join() === [...correct].sort().join()
        expect(score).toBeGreaterThanOrEqual(0)
        expect(score).toBeLessThanOrEqual(4)
        expect(score === 4).toBe(exact)
      }),
      seeded,
    )
  })

  test('one more right pick never costs, and one more wrong pick never pays', () => {
    fc.assert(
      fc.property(key, fc.array(option), option, (correct, choice, pick) => {
        const score = (picks: number[]) => scoreAnswer(question({ correct }), { choice: picks })!
        const change = score([...choice, pick]) - score(choice)
        expect(correct.includes(pick) ? change : -change).toBeGreaterThanOrEqual(0)
      }),
      seeded,
    )
  })
})

describe('essays', () => {
  const essay = (weights: Record<string, number>) =>
    question({ kind: 'essay', points: 10, keywords: weighted(weights) })

  test('earn the share of keyword weight that they match, each keyword once', () => {
    const photosynthesis = essay({ sunlight: 2, water: 1, glucose: 1 })
    expect(scoreAnswer(photosynthesis, { text: 'Sunlight, water and more water.' })).toBe(7.5)
    expect(scoreAnswer(photosynthesis, undefined)).toBe(0)
  })

  test('match what a reader sees, not the markup', () => {
    const text = '<p class="strong">sun<b>light</b></p><p>wa</p><p>ter</p><script>salt</script>'
    expect(scoreAnswer(essay({ sunlight: 1, strong: 2, water: 3, salt: 4 }), { text })).toBe(1)
  })

  test('wait for a teacher with no keywords, or none that weigh', () => {
    expect(scoreAnswer(essay({}), { text: 'water' })).toBeNull()
    expect(scoreAnswer(essay({ water: 0 }), { text: 'water' })).toBeNull()
  })

  test('fractional weights leave no binary noise', () => {
    expect(scoreAnswer(essay({ a: 0.1, b: 0.2, c: 0.3 }), { text: 'a b' })).toBe(5)
  })
})

describe('totals', () => {
  test('agree with whole-number arithmetic, rounding half up', () => {
    const part = fc.record({ halves: fc.integer({ min: 1, max: 40 }), right: fc.nat(3) })
    fc.assert(
      fc.property(fc.array(part, { minLength: 1, maxLength: 30 }), (parts) => {
        const questions = parts.map(({ halves }, at) =>
          question({ id: `q${at}`, points: halves / 2, correct: [0, 1, 2] }),
        )
        const answers = parts.map(({ right }, at) => ({
          questionId: `q${at}`,
          choice: [0, 1, 2].slice(0, right),
        }))
        const earned = parts.reduce((sum, { halves, right }) => sum + halves * right, 0)
        const possible = parts.reduce((sum, { halves }) => sum + halves * 3, 0)
        const tenths = Math.floor((2000 * earned + possible) / (2 * possible))
        expect(markAttempt(questions, answers.reverse()).totalPercent).toBe(tenths / 10)
      }),
      seeded,
    )
  })

  test('are null until every essay has a score, and 1.45 becomes 1.5', () => {
    const questions = [
      question({ id: 'choice', points: 50, correct: [0] }),
      question({ id: 'constructor', kind: 'essay', points: 50 }),
    ]
    expect(markAttempt(questions, [])).toEqual({
      scores: { choice: 0, constructor: null },
      totalPercent: null,
      state: 'awaitingReview',
    })
    expect(markAttempt(questions, [], { constructor: 1.45 })).toMatchObject({
      totalPercent: 1.5,
      state: 'graded',
    })
    expect(markAttempt(questions, [], { constructor: 0 }).totalPercent).toBe(0)
  })
})
