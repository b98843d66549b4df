import type { MarkSheet, TestResult } from '@hybrid-school/core'
import type { ResultFilter } from './view'

/**
 * A student's results, in a form that is many times quicker to read than nested lists: each
 * distinct value once, and a text in which each character is the place of one of them.
 * For each result it gives the time, subject, threshold and count of topics; then for each topic,
 * the six parts of its `TopicMarks`. There is room for 65,000 values, and a test adds a few.
 */
export type PackedResults = [values: (string | number)[], places: string]

/** The first character after the last that JSON escapes, but for the backslash. */
const FIRST_PLACE = '#'.charCodeAt(0)
const PARTS_OF_MARKS = 6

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

/** Wipes the sheet and fills it with the marks that pass the filter. */
export function unpackOnto(
  sheet: MarkSheet,
  [values, places]: PackedResults,
  { from, to, subjectKey, topicKey }: Omit<ResultFilter, 'testId' | 'timeZone'>,
) {
  const keyAt = (at: number) => values[places.charCodeAt(at) - FIRST_PLACE] as string
  const numberAt = (at: number) => values[places.charCodeAt(at) - FIRST_PLACE] as number
  sheet.wipe()
  for (let start = 0, end; start < places.length; start = end) {
    const finishedAt = numberAt(start)
    end = start + 4 + numberAt(start + 3) * PARTS_OF_MARKS
    if (finishedAt < from || finishedAt > to) continue
    if (subjectKey && keyAt(start + 1) !== subjectKey) continue
    sheet.beginTest(finishedAt, numberAt(start + 2))
    for (let at = start + 4; at < end; at += PARTS_OF_MARKS) {
      if (topicKey && keyAt(at) !== topicKey) continue
      sheet.addMarks(
        keyAt(at),
        numberAt(at + 1),
        numberAt(at + 2),
        numberAt(at + 3),
        numberAt(at + 4),
        numberAt(at + 5),
      )
    }
  }
  return sheet
}
