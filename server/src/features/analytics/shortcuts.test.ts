import {
  MarkSheet,
  marksByTopic,
  standingOf,
  type Standing,
  type TestResult,
} from '@hybrid-school/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { fromJson, toJson } from '../../platform/db/columns'
import { Leaders } from './leaders'
import { packResults, unpackOnto } from './packedResults'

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

const figures = ({ earned, possible, waiting, topics, months }: Standing) =>
  ({ earned, possible, waiting, topics, months }) satisfies Standing

test('packed results on a reused sheet add up as the filtered results themselves do', () => {
  const filter = fc.record(
    { from: moment, to: moment.map((to) => to + 1e10), subjectKey: subject, topicKey: topic },
    { requiredKeys: ['from', 'to'] },
  )
  const sheet = new MarkSheet()
  fc.assert(
    fc.property(fc.array(result, { maxLength: 80, size: 'max' }), filter, (results, filter) => {
      const { from, to, subjectKey, topicKey } = filter
      const passing = results
        .filter(([at, subject]) => at >= from && at <= to && subject === (subjectKey ?? subject))
        .map(([at, subject, threshold, marks]): TestResult => {
          return [at, subject, threshold, marks.filter(([key]) => key === (topicKey ?? key))]
        })
      const unpacked = unpackOnto(sheet, fromJson(toJson(packResults(results))), filter)
      expect(figures(unpacked)).toEqual(figures(standingOf(passing)))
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
      for (const item of items) if (leaders.admits(item)) leaders.add(item)
      expect(leaders.inOrder()).toEqual(items.toSorted(rising).slice(0, count))
    }),
    seeded,
  )
})
