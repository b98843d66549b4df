import { joinFacts, roundHalfUp } from '../common'
import type { ClassStatus, QuestionAnalysis } from './itemSchemas'
import type { Analytics, FollowUp, Unassessed, TopicStanding, Whereabouts } from './schemas'
import { isRealTopic } from './standing'

// The words that the screens, the PDF and the CSV share, so that they cannot disagree.

const NOT_AVAILABLE = 'Not available'

export const formatPercent = (percent: number | null) =>
  percent === null ? NOT_AVAILABLE : `${roundHalfUp(percent, 1).toFixed(1)}%`

/** A fraction as a whole percentage. */
export const formatShare = (share: number | null) =>
  share === null ? NOT_AVAILABLE : `${roundHalfUp(share * 100, 0)}%`

export const formatCoefficient = (value: number | null) =>
  value === null ? NOT_AVAILABLE : roundHalfUp(value, 2).toFixed(2)

/** "1 test", "2 tests". */
export const counted = (count: number, noun: string, plural = `${noun}s`) =>
  `${count} ${count === 1 ? noun : plural}`

export const optionLetter = (option: number) =>
  option < 26 ? String.fromCharCode(65 + option) : String(option + 1)

/** A topic as a sentence or a heading names it. */
export const topicInWords = (topic: string) =>
  isRealTopic(topic) ? topic : 'Questions with no topic'

/** The average that a view leads with. Half-marked attempts would give a test a second one. */
export const leadingAverage = ({ averagePercent, graded }: Analytics) =>
  graded
    ? { percent: graded.averagePercent, label: `Average of ${graded.attempts} graded` }
    : { percent: averagePercent, label: 'Average' }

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
  const waiting =
    view.waitingEssays > 0 && `${counted(view.waitingEssays, 'essay')} awaiting review`
  const [first] = topics
  if (!first) {
    return {
      tone: 'empty',
      eyebrow: 'Nothing to show yet',
      headline: students === 0 ? 'No students yet' : 'No results yet',
      detail:
        students === 0
          ? 'An administrator enrols students in the Console.'
          : waiting || 'Figures appear as soon as a test is marked.',
      topic: null,
    }
  }
  const alone = scope === 'student'
  if (first.inDifficulty === 0) {
    const lowest = topics.find(({ topic }) => isRealTopic(topic))
    return {
      tone: 'good',
      eyebrow: 'On track',
      headline: alone ? 'No topic is below the threshold' : 'No assessed student is in difficulty',
      detail: joinFacts(
        lowest && `Lowest topic: ${lowest.topic}, ${formatPercent(lowest.averagePercent)}`,
        !alone && `${assessed} of ${students} assessed`,
        waiting,
      ),
      topic: null,
    }
  }
  const attention = { tone: 'attention', eyebrow: 'Needs attention first' } as const
  if (alone) {
    const others = topics
      .slice(1)
      .filter((each) => each.inDifficulty && isRealTopic(each.topic)).length
    return {
      ...attention,
      headline: `${topicInWords(first.topic)}: ${formatPercent(first.averagePercent)}`,
      detail: joinFacts(
        `Below the threshold of ${formatPercent(first.threshold)}`,
        first.thinEvidence > 0 && 'based on few questions',
        first.unconfirmed > 0 && 'rests on unconfirmed essay scores',
        others > 0 && `${counted(others, 'more topic')} below`,
        waiting,
      ),
      topic: first.topic,
    }
  }
  const whole = scope === 'test' ? 'those given the test' : `the ${scope}`
  return {
    ...attention,
    headline: `${topicInWords(first.topic)}: ${first.inDifficulty} of ${students} in difficulty`,
    detail: joinFacts(
      `${formatPercent(first.difficultyPercent)} of ${whole}`,
      first.notAssessed > 0 && `${first.notAssessed} not assessed`,
      first.unconfirmed > 0 && `${first.unconfirmed} flagged on unconfirmed essay scores`,
      waiting,
    ),
    topic: first.topic,
  }
}

/** What a student's topic average rests on, and any reason to doubt it. */
export const describeEvidence = (standing: TopicStanding) =>
  joinFacts(
    counted(standing.tests, 'test'),
    counted(standing.questions, 'question'),
    standing.thinEvidence && 'thin evidence',
    standing.unconfirmed && 'rests on unconfirmed essay scores',
    standing.waitingEssays > 0 && `${counted(standing.waitingEssays, 'essay')} awaiting review`,
  )

export const describeWhereabouts = ({ school, groups }: Whereabouts) =>
  joinFacts(school, groups?.join(', '))

const STATUS_LABELS: Record<Unassessed['status'] | ClassStatus, string> = {
  graded: 'Graded',
  finished: 'Finished',
  awaitingReview: 'Awaiting review',
  held: 'Waiting for a teacher to accept it',
  setAside: 'Set aside by a teacher',
  inProgress: 'In progress',
  downloaded: 'Downloaded',
  notStarted: 'Not started',
  missed: 'Missed',
  notAssigned: 'No test given',
}

/** `lastSync` is the day of the student's last sync, already in words. */
export const describeStatus = (status: keyof typeof STATUS_LABELS, lastSync?: string | null) =>
  status === 'downloaded' && lastSync
    ? `Downloaded, not synced since ${lastSync}`
    : STATUS_LABELS[status]

type Band = [atLeast: number, words: string]

/** Bands are chosen by the figure as it is shown, so that words and number agree. */
const bandOf = (value: number | null, bands: Band[]) =>
  value === null
    ? NOT_AVAILABLE
    : (bands.find(([atLeast]) => roundHalfUp(value, 2) >= atLeast)?.[1] ?? NOT_AVAILABLE)

export const describeFacility = (facility: number | null) =>
  bandOf(facility, [
    [0.9, 'Very easy'],
    [0.7, 'Easy'],
    [0.4, 'Moderate'],
    [0.2, 'Hard'],
    [-Infinity, 'Very hard'],
  ])

export const describeDiscrimination = (discrimination: number | null) =>
  bandOf(discrimination, [
    [0.3, 'Tells stronger and weaker students apart well'],
    [0.1, 'Tells stronger and weaker students apart a little'],
    [-0.09, 'Does not tell stronger and weaker students apart'],
    [-Infinity, 'Weaker students did better than stronger ones'],
  ])

export const describeReliability = (alpha: number | null) =>
  bandOf(alpha, [
    [0.8, 'High: the totals are dependable'],
    [0.7, 'Good enough for a classroom test'],
    [0.5, 'Modest: read close totals as equal'],
    [0, 'Low: do not judge by the total alone'],
    [-Infinity, 'Negative: the questions disagree, so check the keys'],
  ])

/** Why the key is in doubt, or else the commonest wrong answer. Null if there is neither. */
export function describeChoices(
  question: Pick<QuestionAnalysis, 'options' | 'correct' | 'optionShares'> & {
    likelyKey?: number | null
  },
) {
  const { options, correct, optionShares, likelyKey = null } = question
  if (likelyKey !== null) {
    return `The stronger students chose ${optionLetter(likelyKey)}, not the key.`
  }
  const wrongShares = optionShares.map((share, option) => (correct.includes(option) ? 0 : share))
  const most = Math.max(0, ...wrongShares)
  return most > 0 ? `Most common wrong answer: ${options[wrongShares.indexOf(most)]}` : null
}

export const describeChange = (work: Pick<FollowUp, 'beforePercent' | 'afterPercent'>) =>
  work.afterPercent === null
    ? 'Not assessed since'
    : work.beforePercent === null
      ? `${formatPercent(work.afterPercent)} since`
      : `${formatPercent(work.beforePercent)} before, ${formatPercent(work.afterPercent)} since`
