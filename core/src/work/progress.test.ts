import fc from 'fast-check'
import { expect, test } from 'vitest'
import { sameAnswers } from './answers'
import { mergeProgress, progressPercent, type ProgressParts } from './progress'
import { addWatchedRange, isVideoWatched, watchedShare, type WatchedRange } from './watched'

const seeded = { seed: 1, numRuns: 300 }
const BLOCKS = ['a', 'b', 'c', 'd', 'e']

test('progress never falls, whatever the order or repeats of its writes', () => {
  const write = fc.record({ completedBlockIds: fc.subarray([...BLOCKS, 'removed']) })
  const percentAfter = (writes: ProgressParts[]) =>
    progressPercent(
      BLOCKS,
      writes.reduce(mergeProgress, { completedBlockIds: [] }).completedBlockIds,
    )
  fc.assert(
    fc.property(fc.array(write), write, (writes, another) => {
      expect(percentAfter([...writes, another])).toBeGreaterThanOrEqual(percentAfter(writes))
      expect(percentAfter([...writes, ...writes].reverse())).toBe(percentAfter(writes))
    }),
    seeded,
  )
})

test("the percentage is over the class's current blocks", () => {
  expect(progressPercent(['a', 'b', 'c'], ['a', 'a', 'removed'])).toBe(33.3)
  expect(progressPercent([], ['removed'])).toBe(0)
})

test('each practice question keeps its first answer', () => {
  const picked = (questionId: string, pick: number) => ({ questionId, choice: [pick] })
  const held = { completedBlockIds: [], answers: [picked('p', 0), picked('q', 0)] }
  const { answers } = mergeProgress(held, { completedBlockIds: [], answers: [picked('q', 1)] })
  expect(answers).toEqual([picked('p', 0), picked('q', 0)])
})

test('answers are the same whatever their order, repeats and blanks', () => {
  const shared = { prompt: 'Which?', points: 1, topic: '' }
  const questions = [
    { ...shared, id: 'p', kind: 'multi' as const, options: ['a', 'b', 'c'] },
    { ...shared, id: 'q', kind: 'essay' as const, options: [] },
  ]
  const given = [{ questionId: 'p', choice: [0, 2] }]
  const blank = { questionId: 'q', text: '' }
  expect(sameAnswers(questions, given, [blank, { questionId: 'p', choice: [2, 0, 0] }])).toBe(true)
  expect(sameAnswers(questions, given, [{ questionId: 'p', choice: [0] }])).toBe(false)
})

const watch = (...ranges: WatchedRange[]) => ranges.reduce(addWatchedRange, [])

test('a video is complete only when 90% of it has really played', () => {
  expect(isVideoWatched(watch([0, 50], [0, 50]), 100)).toBe(false)
  expect(isVideoWatched(watch([0, 2], [98, 100]), 100)).toBe(false)
  expect(isVideoWatched(watch([0, 89.9]), 100)).toBe(false)
  expect(isVideoWatched(watch([50, 100], [10, 50]), 100)).toBe(true)
  expect(isVideoWatched(watch([0, 1]), NaN)).toBe(false)
})

test('the watched share counts each second once', () => {
  const range = fc.tuple(fc.nat(110), fc.nat(110))
  fc.assert(
    fc.property(fc.array(range), (ranges) => {
      const seconds = Array.from({ length: 100 }, (_, second) => second)
      const played = seconds.filter((at) => ranges.some(([from, to]) => from <= at && at < to))
      expect(watchedShare(watch(...ranges), 100)).toBe(played.length / 100)
    }),
    seeded,
  )
})
