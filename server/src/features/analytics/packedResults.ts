import type { TestResult, TopicMarks } from '@hybrid-school/core'

/**
 * How the roll-up stores a student's results: each distinct value once, and a text in which each
 * character is the place of one of them. For each result it gives the time, subject, threshold and
 * count of topics; then for each topic, the six parts of its `TopicMarks`. There is room for 65,000
 * values, and a test adds a few.
 *
 * A filtered view of a network reads every student's results. As plain JSON they take five times as
 * long to parse, which nearly doubles the view's time: a slower server would miss the target of 1 s.
 */
export type PackedResults = [values: (string | number)[], places: string]

/** The first character after the last that JSON escapes, but for the backslash. */
const FIRST_PLACE = '#'.charCodeAt(0)

export function packResults(results: TestResult[]): PackedResults {
  const placeOf = new Map<string | number, number>()
  let places = ''
  function put(...values: (string | number)[]) {
    for (const value of values) {
      if (!placeOf.has(value)) placeOf.set(value, placeOf.size)
      places += String.fromCharCode(FIRST_PLACE + placeOf.get(value)!)
    }
  }
  for (const [finishedAt, subject, threshold, topics] of results) {
    put(finishedAt, subject, threshold, topics.length)
    for (const [topic, earned, possible, questions, unconfirmed = 0, waiting = 0] of topics) {
      put(topic, earned, possible, questions, unconfirmed, waiting)
    }
  }
  return [[...placeOf.keys()], places]
}

export function unpackResults([values, places]: PackedResults): TestResult[] {
  let at = 0
  const next = <Value = number>() => values[places.charCodeAt(at++) - FIRST_PLACE] as Value
  const results: TestResult[] = []
  while (at < places.length) {
    const topics: TopicMarks[] = []
    results.push([next(), next<string>(), next(), topics])
    for (let left = next(); left > 0; left--) {
      topics.push([next<string>(), next(), next(), next(), next<number>(), next<number>()])
    }
  }
  return results
}
