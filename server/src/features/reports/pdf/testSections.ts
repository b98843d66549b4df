import {
  describeChoices,
  describeDiscrimination,
  describeFacility,
  describeReliability,
  formatCoefficient,
  formatShare,
  optionLetter,
  type QuestionAnalysis,
} from '@hybrid-school/core'
import type { Contents } from '../contents'
import { INK, TYPE } from './look'
import { shortPercent } from './overviewSections'
import { COLUMNS_HEIGHT, drawColumns, drawFigures, FIGURES_HEIGHT } from './panels'
import type { Sheets } from './sheets'
import { drawTable, type Cell } from './table'

const note = (text: string) => ({ text, style: TYPE.note })

function questionRow(question: QuestionAnalysis): Cell[] {
  const { options, correct, facility, discrimination } = question
  const choices = question.optionShares.map((share, option) => {
    const isKey = correct.includes(option)
    return {
      text: `${optionLetter(option)} · ${formatShare(share)}${isKey ? ' · Key' : ''} · ${options[option]}`,
      style: isKey ? { ...TYPE.strong, size: TYPE.note.size } : TYPE.note,
    }
  })
  const warning = { text: `Check the key. ${describeChoices(question)}`, style: TYPE.alarm }
  return [
    { text: String(question.number), style: TYPE.strong },
    [question.prompt, ...choices, ...(question.suspectKey ? [warning] : [])],
    note(question.topic),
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

export async function drawScores(sheets: Sheets, { analysis, participation }: Contents) {
  if (!analysis || !participation || analysis.attempts === 0) return
  const { distribution, alpha, passThreshold } = analysis
  await sheets.section(
    'Scores on the test',
    `${analysis.belowThreshold} of ${analysis.attempts} graded attempts are below the threshold of ${passThreshold}%. Reliability: ${describeReliability(alpha).toLowerCase()}.`,
    FIGURES_HEIGHT + COLUMNS_HEIGHT + 10,
  )
  await drawFigures(sheets, [
    [`${participation.submitted} of ${participation.students}`, 'Submitted'],
    [shortPercent(analysis.averagePercent), 'Average of the graded'],
    [shortPercent(analysis.medianPercent), 'Median'],
    [alpha === null ? '–' : formatCoefficient(alpha), 'Reliability'],
  ])
  sheets.y += 10
  await drawColumns(
    sheets,
    distribution.map((count, band) => ({
      share: count / Math.max(...distribution),
      value: String(count),
      label: `${band * 10}–${band === 9 ? 100 : band * 10 + 9}%`,
      color: band * 10 + 10 <= passThreshold ? INK.accent : INK.navy,
    })),
  )
}

export async function drawQuestions(sheets: Sheets, { analysis }: Contents) {
  if (!analysis || analysis.attempts === 0) return
  const suspects = analysis.questions.filter(({ suspectKey }) => suspectKey)
  const warning = `Check the key of question ${suspects.map(({ number }) => number).join(', ')}. `
  await sheets.section(
    'Questions',
    `${suspects.length > 0 ? warning : ''}Each option shows the share of graded attempts that chose it.`,
  )
  await drawTable(
    sheets,
    [
      { heading: 'No.', width: 30 },
      { heading: 'Question' },
      { heading: 'Topic', width: 84 },
      { heading: 'Facility', width: 54 },
      { heading: 'Discrimination', width: 112 },
    ],
    analysis.questions.map(questionRow),
  )
}
