import fc from 'fast-check'
import { expect, test } from 'vitest'
import { roundHalfUp } from '../common'
import { analyseQuestions, describeTotals, type Responses } from './questionStatistics'
import { leadingFinding } from './sentences'
import { describeTopic, isBelow, marksByTopic, standingOf, type TestResult } from './standing'
import { countStudent, mergeTallies, summarize, tallyOf } from './tally'

const seeded = { seed: 7, numRuns: 200 }

const result = (earned: number, possible: number, threshold = 60): TestResult => [
  0,
  'maths',
  threshold,
  [['fractions', earned, possible, 3]],
]
const onFractions = (...results: TestResult[]) => describeTopic(standingOf(results).topics[0]!)

const question = fc.record({
  topic: fc.constantFrom('a', 'b', 'c'),
  points: fc.integer({ min: 3, max: 9 }),
  score: fc.constantFrom(null, 0, 1 / 3, 2.5, 3),
  unconfirmed: fc.boolean(),
})
const standing = fc
  .array(
    fc.tuple(
      fc.integer({ min: 0, max: 2e10 }),
      fc.constant('maths'),
      fc.integer({ min: 0, max: 100 }),
      fc.array(question).map(marksByTopic),
    ),
    { maxLength: 4 },
  )
  .map(standingOf)

test('averages and thresholds are weighted by points', () => {
  expect(onFractions(result(4, 10, 50), result(21, 30, 70))).toMatchObject({
    averagePercent: 62.5,
    threshold: 65,
    inDifficulty: true,
  })
})

test('figures are compared as shown, and equal passes', () => {
  expect(onFractions(result(59.95, 100)).inDifficulty).toBe(false)
  expect(onFractions(result(59.94, 100)).inDifficulty).toBe(true)
  const near = fc.integer({ min: 59_600, max: 60_400 }).map((value) => value / 1000)
  fc.assert(
    fc.property(near, near, (a, b) => isBelow(a, b) === roundHalfUp(a, 1) < roundHalfUp(b, 1)),
    seeded,
  )
})

test('a flag rests on unconfirmed essays only if full marks on them would lift it', () => {
  const withEssay = (points: number) =>
    onFractions([
      0,
      'maths',
      60,
      marksByTopic([
        { topic: 'fractions', points: 4, score: 0, unconfirmed: false },
        { topic: 'fractions', points, score: 0, unconfirmed: true },
      ]),
    ])
  expect([withEssay(6).unconfirmed, withEssay(5).unconfirmed]).toEqual([true, false])
})

test('a group is the mean of its assessed students, and difficulty is of them all', () => {
  const tally = tallyOf([standingOf([result(2, 3)]), standingOf([result(0, 50)])])
  const summary = summarize(tally, 8)
  expect(summary.topics).toMatchObject([{ averagePercent: 33.3, difficultyPercent: 12.5 }])
  expect(leadingFinding({ ...summary, scope: 'group', scopeId: 'g', name: '7A' })).toMatchObject({
    headline: 'fractions: 1 of 8 in difficulty',
    detail: '12.5% of the group · 6 not assessed',
  })
})

test('tallies merge exactly, and students taken out leave no trace', () => {
  fc.assert(
    fc.property(fc.array(standing), fc.array(standing), (stay, leave) => {
      const tally = tallyOf([...leave, ...stay])
      expect(mergeTallies([tallyOf(stay), tallyOf(leave)])).toEqual(tally)
      for (const student of leave) countStudent(tally, student, -1)
      expect(tally).toEqual(tallyOf(stay))
    }),
    seeded,
  )
})

const single = {
  ...{ id: 'q', prompt: 'Which?', topic: '', keywords: [], modelAnswer: null },
  kind: 'single' as const,
  options: ['a', 'b', 'c'],
  correct: [0],
  points: 0.1,
}
const responses = (picks: (number | null)[]): Responses => [
  picks.map((pick) => (pick === 0 ? 0.1 : 0)),
  picks,
]

test('a statistic is in its range or not available, never NaN', () => {
  const picks = fc.array(fc.constantFrom(null, 0, 1, 2), { minLength: 3, maxLength: 3 })
  fc.assert(
    fc.property(fc.array(picks.map(responses)), (attempts) => {
      const { statistics, alpha } = analyseQuestions([single, single, single], attempts)
      expect(alpha ?? 0).toBeLessThanOrEqual(1 + 1e-9)
      for (const { discrimination, optionShares, blankShare, suspectKey } of statistics) {
        expect(Math.abs(discrimination ?? 0)).toBeLessThanOrEqual(1)
        expect(optionShares.reduce((a, b) => a + b, blankShare ?? 1)).toBeCloseTo(1)
        expect(suspectKey).toBe(false)
      }
    }),
    seeded,
  )
})

test('a key that nobody chose is doubted from the twentieth attempt', () => {
  const attempts = Array.from({ length: 20 }, (_, at) => responses(at % 2 ? [1, 0] : [2, 1]))
  const first = (count: number) =>
    analyseQuestions([single, single], attempts.slice(0, count)).statistics[0]
  expect(first(20)).toMatchObject({ discrimination: null, suspectKey: true, likelyKey: 1 })
  expect(first(19)?.suspectKey).toBe(false)
})

test('totals fall in bands as they are shown', () => {
  expect(describeTotals([0, 59.96, 70, 100], 60)).toEqual({
    averagePercent: 57.5,
    medianPercent: 65,
    belowThreshold: 1,
    distribution: [1, 0, 0, 0, 0, 0, 1, 1, 0, 1],
  })
})
