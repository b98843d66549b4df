import { expect, test } from 'vitest'
import { DAY_MS } from '../common'
import { describeSign, signsOf } from './signs'

const NOW = 1000 * DAY_MS
const ago = (days: number) => NOW - days * DAY_MS
const signs = (evidence) =>
  signsOf(
    {
      results: [],
      dueWork: [],
      practice: [],
      lastHeardAt: NOW,
      enrolledAt: 0,
      waiting: 0,
      ...evidence,
    },
    NOW,
  )
const said = (evidence) => signs(evidence).map(describeSign)

/** A test a week, the last today. `rest` is its questions, unconfirmed points and waiting essays. */
const marks = (percents: number[], rest = [5], subject = 'Maths') =>
  percents.map((percent, at) => [
    ago(7 * (percents.length - 1 - at)),
    subject,
    60,
    [['t', percent, 100, ...rest]],
  ])
const practice = (right: number, wrong: number, days = 1) =>
  Array.from({ length: right + wrong }, (_, at) => ({
    topic: 'Ratio',
    right: at < right,
    givenAt: ago(days),
  }))
const closed = (...missed: boolean[]) =>
  missed.map((each, at) => ({ closedAt: ago(20 - at), missed: each }))

test('marks fall when two running are 15 points under those before', () => {
  expect(said({ results: marks([80, 90, 70, 60]) })).toEqual([
    'Marks in Maths fell from 85.0% to 65.0% over the last two tests.',
  ])
  expect(said({ results: marks([80, 90, 50, 60, 82]) })).toEqual([
    'Marks in Maths are back up, from 55.0% to 82.0%.',
  ])
})

test.each([
  ['one bad day', marks([80, 90, 85, 10])],
  ['just under 15 points', marks([80, 90, 70.1, 60])],
  ['three tests', marks([90, 40, 40])],
  ['tests of two questions', marks([100, 100, 0, 0], [2])],
  ['essays that only keywords have scored', marks([80, 80, 50, 50], [5, 20])],
  ['essays that wait', marks([80, 80, 50, 50], [5, 0, 1])],
  ['two subjects', [...marks([90, 90]), ...marks([40, 40], [5], 'Art')]],
  ['a fall long ago', marks([80, 90, 50, 50]).map(([at, ...rest]) => [at - 31 * DAY_MS, ...rest])],
])('%s is no fall', (_, results) => expect(signs({ results })).toEqual([]))

test('two missed tests are a sign, until two running are handed in', () => {
  expect(signs({ dueWork: closed(false, true) })).toEqual([])
  expect(said({ dueWork: closed(true, true, false) })).toEqual([
    'Did not hand in 2 of 3 pieces of work in the last 30 days.',
  ])
  expect(said({ dueWork: closed(true, true, false, false) })).toEqual([
    'Handed in the last two pieces of work, after missing 2.',
  ])
})

test('practice goes badly under half right of four or more, and can recover', () => {
  expect(signs({ practice: practice(0, 3) })).toEqual([])
  expect(signs({ practice: practice(2, 2) })).toEqual([])
  expect(signs({ practice: practice(0, 9, 15) })).toEqual([])
  expect(signs({ practice: practice(1, 3) })).toEqual([
    { rule: 'practiceBad', topic: 'Ratio', right: 1, answered: 4 },
  ])
  expect(said({ practice: [...practice(1, 3, 20), ...practice(3, 1)] })).toEqual([
    'Practice on Ratio now goes well: 3 of 4 right.',
  ])
})

test('nobody is called recovered while another sign stands', () => {
  const evidence = { results: marks([80, 90, 50, 60, 82]), practice: practice(0, 4) }
  expect(signs(evidence).map(({ rule }) => rule)).toEqual(['practiceBad'])
})

test('of a student who has not synced, only that is said', () => {
  const weak = {
    results: marks([80, 90, 20, 20]),
    dueWork: closed(true, true),
    practice: practice(0, 9),
  }
  expect(signs({ ...weak, lastHeardAt: ago(6.9) })).toHaveLength(3)
  expect(said({ ...weak, lastHeardAt: ago(9.5), waiting: 2 })).toEqual([
    'Has not synced for 9 days. 2 pieces of work may be waiting on the phone.',
  ])
  expect(signs({ ...weak, lastHeardAt: null, waiting: 1 })).toEqual([
    { rule: 'notSynced', days: null, waiting: 1 },
  ])
  expect(signs({ ...weak, lastHeardAt: ago(9) })).toEqual([])
  expect(signs({ lastHeardAt: null, waiting: 1, enrolledAt: ago(2) })).toEqual([])
})
