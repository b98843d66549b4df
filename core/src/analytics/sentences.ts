import { joinFacts, roundHalfUp } from '../common'
import { formatNumber, phrase, t, type Phrase } from '../messages'
import { optionLetter, rulesOf } from '../questions'
import { readableText } from '../rich'
import type { ClassStatus, QuestionAnalysis } from './itemSchemas'
import type { Analytics, FollowUp, Unassessed, TopicStanding, Whereabouts } from './schemas'
import { isRealTopic, NO_TOPIC } from './standing'

// The words that the screens, the PDF and the CSV share, so that they cannot disagree.

const NOT_AVAILABLE = phrase('Not available')

export const formatPercent = (percent: number | null) =>
  percent === null ? t(NOT_AVAILABLE) : `${formatNumber(roundHalfUp(percent, 1), 1)}%`

/** A fraction as a whole percentage. */
export const formatShare = (share: number | null) =>
  share === null ? t(NOT_AVAILABLE) : `${roundHalfUp(share * 100, 0)}%`

export const formatCoefficient = (value: number | null) =>
  value === null ? t(NOT_AVAILABLE) : formatNumber(roundHalfUp(value, 2), 2)

/** A topic as a list or a table names it. */
export const topicLabel = (topic: string) => (topic === NO_TOPIC ? t('No topic') : topic)

/** A topic as a sentence or a heading names it. */
export const topicInWords = (topic: string) =>
  isRealTopic(topic) ? topic : t('Questions with no topic')

/** The average that a view leads with. Half-marked attempts would give a test a second one. */
export const leadingAverage = ({ averagePercent, graded }: Analytics) =>
  graded
    ? {
        percent: graded.averagePercent,
        label: t('Average of {count} marked', { count: graded.attempts }),
      }
    : { percent: averagePercent, label: t('Average') }

const essaysWaiting = (count: number) =>
  t('{count, plural, one {# essay} other {# essays}} awaiting review', { count })

export interface Finding {
  tone: 'attention' | 'good' | 'empty'
  eyebrow: string
  headline: string
  detail: string
  /** The topic to send remedial work on, if there is one. */
  topic: string | null
}

/** The one thing to know about a view. */
export function leadingFinding(view: Omit<Analytics, 'comparison' | 'trend'>): Finding {
  const { scope, students, assessed, topics } = view
  const waiting = view.waitingEssays > 0 && essaysWaiting(view.waitingEssays)
  const [first] = topics
  if (!first) {
    return {
      tone: 'empty',
      eyebrow: t('Nothing to show yet'),
      headline: students === 0 ? t('No students yet') : t('No results yet'),
      detail:
        students === 0
          ? t('An administrator enrols students in the Console.')
          : waiting || t('Figures appear as soon as a test is marked.'),
      topic: null,
    }
  }
  const alone = scope === 'student'
  if (first.inDifficulty === 0) {
    const lowest = topics.find(({ topic }) => isRealTopic(topic))
    return {
      tone: 'good',
      eyebrow: t('On track'),
      headline: alone
        ? t('No topic is below the threshold')
        : t('No assessed student is in difficulty'),
      detail: joinFacts(
        lowest &&
          t('Lowest topic: {topic}, {percent}', {
            topic: lowest.topic,
            percent: formatPercent(lowest.averagePercent),
          }),
        !alone && t('{assessed} of {students} assessed', { assessed, students }),
        waiting,
      ),
      topic: null,
    }
  }
  const attention = { tone: 'attention', eyebrow: t('Needs attention first') } as const
  if (alone) {
    const others = topics
      .slice(1)
      .filter((each) => each.inDifficulty && isRealTopic(each.topic)).length
    return {
      ...attention,
      headline: `${topicInWords(first.topic)}: ${formatPercent(first.averagePercent)}`,
      detail: joinFacts(
        t('Below the threshold of {percent}', { percent: formatPercent(first.threshold) }),
        first.thinEvidence > 0 && t('based on few questions'),
        first.unconfirmed > 0 && t('rests on unconfirmed essay scores'),
        others > 0 &&
          t('{count, plural, one {# more topic} other {# more topics}} below', { count: others }),
        waiting,
      ),
      topic: first.topic,
    }
  }

  return {
    ...attention,
    headline: t('{topic}: {count} of {students} in difficulty', {
      topic: topicInWords(first.topic),
      count: first.inDifficulty,
      students,
    }),
    detail: joinFacts(
      t(
        '{scope, select, test {{percent} of those given the test} group {{percent} of the group} school {{percent} of the school} other {{percent} of the network}}',
        { scope, percent: formatPercent(first.difficultyPercent) },
      ),
      first.notAssessed > 0 && t('{count} not assessed', { count: first.notAssessed }),
      first.unconfirmed > 0 &&
        t('{count} flagged on unconfirmed essay scores', { count: first.unconfirmed }),
      waiting,
    ),
    topic: first.topic,
  }
}

/** What a student's topic average rests on, and any reason to doubt it. */
export const describeEvidence = (standing: TopicStanding) =>
  joinFacts(
    t('{count, plural, one {# test} other {# tests}}', { count: standing.tests }),
    t('{count, plural, one {# question} other {# questions}}', { count: standing.questions }),
    standing.thinEvidence && t('thin evidence'),
    standing.unconfirmed && t('rests on unconfirmed essay scores'),
    standing.waitingEssays > 0 && essaysWaiting(standing.waitingEssays),
  )

export const describeWhereabouts = ({ school, groups }: Whereabouts) =>
  joinFacts(school, groups?.join(', '))

const STATUS_LABELS: Record<Unassessed['status'] | ClassStatus, Phrase> = {
  graded: phrase('Marked'),
  finished: phrase('Finished'),
  awaitingReview: phrase('Awaiting review'),
  held: phrase('Waiting for a teacher to accept it'),
  setAside: phrase('Set aside by a teacher'),
  inProgress: phrase('In progress'),
  downloaded: phrase('Downloaded'),
  notStarted: phrase('Not started'),
  missed: phrase('Missed'),
  excused: phrase('Excused'),
  notAssigned: phrase('No test given'),
}

/** `lastSync` is the day of the student's last sync, already in words. */
export const describeStatus = (status: keyof typeof STATUS_LABELS, lastSync?: string | null) =>
  status === 'downloaded' && lastSync
    ? t('Downloaded, not synced since {day}', { day: lastSync })
    : t(STATUS_LABELS[status])

type Band = [atLeast: number, words: string]

/** Bands are chosen by the figure as it is shown, so that words and number agree. */
const bandOf = (value: number | null, bands: Band[]) =>
  value === null
    ? t(NOT_AVAILABLE)
    : (bands.find(([atLeast]) => roundHalfUp(value, 2) >= atLeast)?.[1] ?? t(NOT_AVAILABLE))

export const describeFacility = (facility: number | null) =>
  bandOf(facility, [
    [0.9, t('Very easy')],
    [0.7, t('Easy')],
    [0.4, t('Moderate')],
    [0.2, t('Hard')],
    [-Infinity, t('Very hard')],
  ])

export const describeDiscrimination = (discrimination: number | null) =>
  bandOf(discrimination, [
    [0.3, t('Tells stronger and weaker students apart well')],
    [0.1, t('Tells stronger and weaker students apart a little')],
    [-0.09, t('Does not tell stronger and weaker students apart')],
    [-Infinity, t('Weaker students did better than stronger ones')],
  ])

const RELIABILITY: [atLeast: number, alone: Phrase, inSentence: Phrase][] = [
  [0.8, phrase('High: the totals are dependable'), phrase('high: the totals are dependable')],
  [0.7, phrase('Good enough for a classroom test'), phrase('good enough for a classroom test')],
  [0.5, phrase('Modest: read close totals as equal'), phrase('modest: read close totals as equal')],
  [
    0,
    phrase('Low: do not judge by the total alone'),
    phrase('low: do not judge by the total alone'),
  ],
  [
    -Infinity,
    phrase('Negative: the questions disagree, so check the keys'),
    phrase('negative: the questions disagree, so check the keys'),
  ],
]

export const describeReliability = (alpha: number | null) =>
  bandOf(
    alpha,
    RELIABILITY.map(([atLeast, alone]) => [atLeast, t(alone)]),
  )

export const reliabilityInSentence = (alpha: number | null) =>
  alpha === null
    ? t('not available')
    : bandOf(
        alpha,
        RELIABILITY.map(([atLeast, , inSentence]) => [atLeast, t(inSentence)]),
      )

/** Why the key is in doubt, or else what most often went wrong. Null if there is neither. */
export function describeChoices(
  question: Pick<QuestionAnalysis, 'kind' | 'format' | 'options' | 'correct' | 'optionShares'> & {
    likelyKey?: number | null
  },
) {
  const { correct, optionShares, likelyKey = null } = question
  const options = question.options.map((option) => readableText(option, question.format))
  const { tally } = rulesOf(question)
  if (tally === 'accepted') {
    const other = optionShares.at(-1)
    return other
      ? t('{share} gave an answer that is not listed', { share: formatShare(other) })
      : null
  }
  if (tally === 'parts') {
    const least = Math.min(...optionShares)
    return least < Math.max(...optionShares)
      ? t('Hardest part: “{part}”', { part: options[optionShares.indexOf(least)]! })
      : null
  }
  if (likelyKey !== null) {
    return t('The stronger students chose {letter}, not the key.', {
      letter: optionLetter(likelyKey),
    })
  }
  const wrongShares = optionShares.map((share, option) => (correct.includes(option) ? 0 : share))
  const most = Math.max(0, ...wrongShares)
  return most > 0
    ? t('Most common wrong answer: {answer}', { answer: options[wrongShares.indexOf(most)]! })
    : null
}

export const describeChange = (work: Pick<FollowUp, 'beforePercent' | 'afterPercent'>) =>
  work.afterPercent === null
    ? t('Not assessed since')
    : work.beforePercent === null
      ? t('{after} since', { after: formatPercent(work.afterPercent) })
      : t('{before} before, {after} since', {
          before: formatPercent(work.beforePercent),
          after: formatPercent(work.afterPercent),
        })
