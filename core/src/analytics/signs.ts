import { DAY_MS, sum } from '../common'
import { t } from '../messages'
import { formatPercent, topicInWords } from './sentences'
import type { Sign } from './signSchemas'
import { exactAverage, MIN_SOLID_QUESTIONS, type TestResult } from './standing'
import { meanPercent } from './tally'

// The rules of "Worth a look". Each needs more than one slip, and reads only what is recent.

export const SIGN_RULES = {
  silentDays: 7,
  /** For missed work, and for the last mark of a fall or a recovery. */
  recentDays: 30,
  /** Older marks are no measure of today's. */
  markDays: 120,
  fallPoints: 15,
  recoveredWithinPoints: 5,
  missedWork: 2,
  practiceDays: 14,
  earlierPracticeDays: 42,
  practiceAnswers: 4,
  practiceRecoveredShare: 0.75,
}

export interface PracticeAnswer {
  topic: string
  right: boolean
  givenAt: number
}

export interface PracticeCounts {
  right: number
  answered: number
}

/** All that the rules know of one student. */
export interface Evidence {
  /** With their subjects by name. */
  results: TestResult[]
  /** Tests that have closed and classes that were due, of which it is known whether they were handed in. */
  dueWork: { closedAt: number; missed: boolean }[]
  practice: PracticeAnswer[]
  /** When anything last came from any of their devices. */
  lastHeardAt: number | null
  enrolledAt: number
  /** Recent classes and tests of which the server holds no finished work. */
  waiting: number
}

export const isEnoughPractice = ({ answered }: PracticeCounts) =>
  answered >= SIGN_RULES.practiceAnswers

export const isStruggling = (counts: PracticeCounts) =>
  isEnoughPractice(counts) && counts.right * 2 < counts.answered

export function practiceByTopic(answers: PracticeAnswer[]) {
  const topics = new Map<string, PracticeCounts>()
  for (const { topic, right } of answers) {
    const counts = topics.get(topic) ?? { right: 0, answered: 0 }
    topics.set(topic, { right: counts.right + Number(right), answered: counts.answered + 1 })
  }
  return topics
}

interface Mark {
  at: number
  percent: number
  /** With full marks on the essays that only keywords have scored. */
  atBest: number
}

/** Oldest first. A test of a question or two, or one that is half marked, says too little. */
function marksBySubject(results: TestResult[]) {
  const subjects = new Map<string, Mark[]>()
  for (const [at, subject, , topics] of [...results].sort((a, b) => a[0] - b[0])) {
    const total = (field: 1 | 2 | 3 | 4 | 5) => sum(topics.map((marks) => marks[field] ?? 0))
    if (total(3) < MIN_SOLID_QUESTIONS || total(5) > 0) continue
    const percentOf = (earned: number) => exactAverage({ earned, possible: total(2) })
    const mark = { at, percent: percentOf(total(1)), atBest: percentOf(total(1) + total(4)) }
    subjects.set(subject, [...(subjects.get(subject) ?? []), mark])
  }
  return subjects
}

const meanOf = (marks: Mark[]) => meanPercent(marks.map(({ percent }) => percent))!

/** Each of the last two marks is well under the mean of the two or three before them. */
function fallIn(marks: Mark[]) {
  const [before, last] = [marks.slice(-5, -2), marks.slice(-2)]
  if (before.length < 2) return undefined
  const from = meanOf(before)
  const fell = last.every(({ atBest }) => meanPercent([from - atBest])! >= SIGN_RULES.fallPoints)
  return fell ? { from, to: meanOf(last) } : undefined
}

type Since = (days: number) => number

function markSigns(results: TestResult[], since: Since) {
  const bySubject = marksBySubject(results.filter(([at]) => at >= since(SIGN_RULES.markDays)))
  return [...bySubject].flatMap(([subject, marks]): Sign[] => {
    if (marks.at(-1)!.at < since(SIGN_RULES.recentDays)) return []
    const fall = fallIn(marks)
    if (fall) return [{ rule: 'marksFalling', subject, ...fall }]
    const [earlier, to] = [fallIn(marks.slice(0, -1)), meanOf(marks.slice(-1))]
    return earlier && to >= earlier.from - SIGN_RULES.recoveredWithinPoints
      ? [{ rule: 'marksRecovered', subject, from: earlier.to, to }]
      : []
  })
}

function handingInSigns(dueWork: Evidence['dueWork'], since: Since): Sign[] {
  const recent = dueWork
    .filter(({ closedAt }) => closedAt >= since(SIGN_RULES.recentDays))
    .sort((a, b) => a.closedAt - b.closedAt)
  const missed = recent.filter((work) => work.missed).length
  if (missed < SIGN_RULES.missedWork) return []
  return recent.slice(-2).some((work) => work.missed)
    ? [{ rule: 'notHandedIn', missed, of: recent.length }]
    : [{ rule: 'handingInAgain', missed }]
}

function practiceSigns(practice: PracticeAnswer[], since: Since) {
  const between = (from: number, to: number) =>
    practiceByTopic(practice.filter(({ givenAt }) => givenAt >= from && givenAt < to))
  const lately = since(SIGN_RULES.practiceDays)
  const earlier = between(since(SIGN_RULES.earlierPracticeDays), lately)
  return [...between(lately, Infinity)].flatMap(([topic, counts]): Sign[] => {
    if (isStruggling(counts)) return [{ rule: 'practiceBad', topic, ...counts }]
    const before = earlier.get(topic)
    const goesWell =
      isEnoughPractice(counts) &&
      counts.right >= counts.answered * SIGN_RULES.practiceRecoveredShare
    return before && isStruggling(before) && goesWell
      ? [{ rule: 'practiceRecovered', topic, ...counts }]
      : []
  })
}

export const isRecovery = ({ rule }: Sign) =>
  rule === 'marksRecovered' || rule === 'handingInAgain' || rule === 'practiceRecovered'

/** The reasons to look at a student or, if there are none, the ways in which they have recovered. */
export function signsOf(evidence: Evidence, now: number): Sign[] {
  const { lastHeardAt, enrolledAt, waiting } = evidence
  const since: Since = (days) => now - days * DAY_MS
  // Better work may be waiting on the phone, so nothing else is said of a silent student.
  if ((lastHeardAt ?? -Infinity) <= since(SIGN_RULES.silentDays)) {
    if (waiting === 0 || enrolledAt > since(SIGN_RULES.silentDays)) return []
    const days = lastHeardAt === null ? null : Math.floor((now - lastHeardAt) / DAY_MS)
    return [{ rule: 'notSynced', days, waiting }]
  }
  const signs = [
    ...markSigns(evidence.results, since),
    ...handingInSigns(evidence.dueWork, since),
    ...practiceSigns(evidence.practice, since),
  ]
  return signs.every(isRecovery) ? signs : signs.filter((sign) => !isRecovery(sign))
}

export function describeSign(sign: Sign): string {
  switch (sign.rule) {
    case 'marksFalling':
    case 'marksRecovered': {
      const [from, to] = [formatPercent(sign.from), formatPercent(sign.to)]
      const subject = sign.subject || t('tests with no subject')
      return sign.rule === 'marksFalling'
        ? t('Marks in {subject} fell from {from} to {to} over the last two tests.', {
            subject,
            from,
            to,
          })
        : t('Marks in {subject} are back up, from {from} to {to}.', { subject, from, to })
    }
    case 'notHandedIn':
      return t('Did not hand in {missed} of {count} pieces of work in the last {days} days.', {
        missed: sign.missed,
        count: sign.of,
        days: SIGN_RULES.recentDays,
      })
    case 'handingInAgain':
      return t('Handed in the last two pieces of work, after missing {missed}.', {
        missed: sign.missed,
      })
    case 'practiceBad':
    case 'practiceRecovered': {
      const { right, answered } = sign
      const [topic, days] = [topicInWords(sign.topic), SIGN_RULES.practiceDays]
      return sign.rule === 'practiceBad'
        ? t(
            'Got {right} of {answered} practice questions on {topic} right in the last {days} days.',
            { right, answered, topic, days },
          )
        : t('Practice on {topic} now goes well: {right} of {answered} right.', {
            topic,
            right,
            answered,
          })
    }
    case 'notSynced':
      return sign.days === null
        ? t(
            'Has never synced, and has {waiting, plural, one {# piece} other {# pieces}} of work.',
            { waiting: sign.waiting },
          )
        : t(
            'Has not synced for {days} days. {waiting, plural, one {# piece} other {# pieces}} of work may be waiting on the phone.',
            { days: sign.days, waiting: sign.waiting },
          )
  }
}
