import {
  describeChoices,
  describeDiscrimination,
  describeFacility,
  formatCoefficient,
  formatShare,
  joinFacts,
  optionLetter,
  reliabilityInSentence,
  t,
  topicLabel,
  type QuestionAnalysis,
} from '@hybrid-school/core'
import type { Artwork } from '../artwork'
import type { Contents } from '../contents'
import { INK, TYPE } from './look'
import { shortPercent } from './overviewSections'
import { COLUMNS_HEIGHT, FIGURES_HEIGHT } from './panels'
import { columns, figures, gap, section, table } from './parts'
import { richText } from './richText'
import type { Cell } from './table'
import type { TextStyle } from './typesetter'

const note = (text: string) => ({ text, style: TYPE.note })

function questionRow(question: QuestionAnalysis, artwork: Artwork): Cell[] {
  const { options, correct, facility, discrimination } = question
  const written = (text: string, style: TextStyle, lead = '') =>
    question.format === 'html' ? richText(text, style, artwork, lead) : { text: lead + text, style }
  const choices = question.optionShares.map((share, option) => {
    const isKey = correct.includes(option)
    const facts = joinFacts(
      optionLetter(option),
      formatShare(share),
      isKey && t(/* translators: the correct option */ 'Key'),
    )
    const style = isKey ? { ...TYPE.strong, size: TYPE.note.size } : TYPE.note
    return written(options[option] ?? '', style, `${facts} · `)
  })
  const warning = {
    text: t('Check the key. {reason}', { reason: describeChoices(question) ?? '' }),
    style: TYPE.alarm,
  }
  return [
    { text: String(question.number), style: TYPE.strong },
    [written(question.prompt, TYPE.body), ...choices, ...(question.suspectKey ? [warning] : [])],
    note(topicLabel(question.topic)),
    facility === null
      ? '–'
      : [{ text: formatShare(facility), style: TYPE.strong }, note(describeFacility(facility))],
    discrimination === null
      ? '–'
      : [
          { text: formatCoefficient(discrimination), style: TYPE.strong },
          note(describeDiscrimination(discrimination)),
        ],
  ]
}

export function* scoresParts({ analysis, participation }: Contents) {
  if (!analysis || !participation || analysis.attempts === 0) return
  const { distribution, alpha, passThreshold } = analysis
  yield section(
    t('Scores on the test'),
    t(
      '{below} of {attempts} marked attempts are below the threshold of {passThreshold}%. Reliability: {reliability}.',
      {
        below: analysis.belowThreshold,
        attempts: analysis.attempts,
        passThreshold,
        reliability: reliabilityInSentence(alpha),
      },
    ),
    FIGURES_HEIGHT + COLUMNS_HEIGHT + 10,
  )
  yield figures([
    [
      t('{count} of {total}', { count: participation.submitted, total: participation.students }),
      t('Submitted'),
    ],
    [shortPercent(analysis.averagePercent), t('Average of the marked')],
    [shortPercent(analysis.medianPercent), t('Median')],
    [alpha === null ? '–' : formatCoefficient(alpha), t('Reliability')],
  ])
  yield gap(10)
  yield columns(
    distribution.map((count, band) => ({
      share: count / Math.max(...distribution),
      value: String(count),
      label: `${band * 10}–${band === 9 ? 100 : band * 10 + 9}%`,
      color: band * 10 + 10 <= passThreshold ? INK.accent : INK.navy,
    })),
  )
}

export function* questionsParts({ analysis }: Contents, artwork: Artwork) {
  if (!analysis || analysis.attempts === 0) return
  const suspects = analysis.questions.filter(({ suspectKey }) => suspectKey)
  const numbers = suspects.map(({ number }) => number).join(', ')
  const warnings =
    suspects.length > 0 ? [t('Check the key of question {numbers}.', { numbers })] : []
  yield section(
    t('Questions'),
    [...warnings, t('Each option shows the share of marked attempts that chose it.')].join(' '),
  )
  yield table(
    [
      { heading: t('No.'), width: 30 },
      { heading: t('Question') },
      { heading: t('Topic'), width: 84 },
      { heading: t('Facility'), width: 54 },
      { heading: t('Discrimination'), width: 112 },
    ],
    analysis.questions.map((question) => questionRow(question, artwork)),
  )
}
