import type { TestResult, TopicMarks } from '@hybrid-school/core'

/**
 * A student's results as one flat list of numbers, which parses much faster than nested lists.
 * For each result: its time, subject, threshold and count of topics; then for each topic, its
 * count of marks, the topic and those marks. Subjects and topics are places in `keys`.
 */
export type PackedResults = [keys: string[], numbers: number[]]

export function packResults(results: TestResult[]): PackedResults {
  const keys: string[] = []
  const placeOf = (key: string) => (keys.includes(key) ? keys.indexOf(key) : keys.push(key) - 1)
  const numbers = results.flatMap(([finishedAt, subject, threshold, topics]) => [
    ...[finishedAt, placeOf(subject), threshold, topics.length],
    ...topics.flatMap(([topic, ...marks]) => [
      marks.length,
      placeOf(topic),
      ...(marks as number[]),
    ]),
  ])
  return [keys, numbers]
}

/** With `onlyTopic`, the marks on other topics are passed over. */
export function unpackResults([keys, numbers]: PackedResults, onlyTopic?: string) {
  const results: TestResult[] = []
  let at = 0
  const next = () => numbers[at++]!
  while (at < numbers.length) {
    const topics: TopicMarks[] = []
    results.push([next(), keys[next()]!, next(), topics])
    for (let left = next(); left > 0; left--) {
      const count = next()
      const topic = keys[next()]!
      if (onlyTopic && topic !== onlyTopic) {
        at += count
        continue
      }
      const marks: TopicMarks = [topic, next(), next(), next()]
      while (marks.length <= count) marks.push(next())
      topics.push(marks)
    }
  }
  return results
}
