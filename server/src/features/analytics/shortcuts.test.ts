import { marksByTopic } from '@hybrid-school/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { fromJson, toJson } from '../../platform/db/columns'
import { Leaders } from './leaders'
import { packResults, unpackResults } from './packedResults'

const seeded = { seed: 5, numRuns: 200 }

const moment = fc.integer({ min: 0, max: 2e10 })
const topic = fc.constantFrom('a', 'b', 'c')
const subject = fc.constantFrom('maths', 'art')
const question = fc.record({
  topic,
  points: fc.constantFrom(0, 3, 4.5),
  score: fc.option(fc.integer({ min: 0, max: 900 }).map((part) => part / 300)),
  unconfirmed: fc.boolean(),
})
const result = fc.tuple(moment, subject, fc.nat(100), fc.array(question).map(marksByTopic))

test('packed results unpack as they were, with the parts that were left out as zeros', () => {
  fc.assert(
    fc.property(fc.array(result, { maxLength: 80, size: 'max' }), (results) => {
      const inFull = results.map(([at, subject, threshold, topics]) => {
        return [at, subject, threshold, topics.map((marks) => [...marks, 0, 0].slice(0, 6))]
      })
      expect(unpackResults(fromJson(toJson(packResults(results))))).toEqual(inFull)
    }),
    seeded,
  )
})

test('the leaders of a list are the start of the sorted list', () => {
  const rising = (a: number, b: number) => a - b
  const count = fc.oneof(fc.integer({ min: 1, max: 9 }), fc.constant(Infinity))
  fc.assert(
    fc.property(fc.array(fc.nat(50), { maxLength: 99, size: 'max' }), count, (items, count) => {
      const leaders = new Leaders(count, rising)
      for (const item of items) leaders.add(item)
      expect(leaders.inOrder()).toEqual(items.toSorted(rising).slice(0, count))
    }),
    seeded,
  )
})
