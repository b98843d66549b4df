import { MIN_SOLID_QUESTIONS } from '@hybrid-school/core'
import type { Neediest } from '../../analytics/difficulty'
import { titleOf, type Contents } from '../contents'
import { TYPE } from './look'
import { drawComparison, drawOpening, drawTopics, drawTrend } from './overviewSections'
import { Sheets } from './sheets'
import { drawDifficulty, drawFollowUps, drawUnassessed, drawTests } from './studentSections'
import { drawTable } from './table'
import { drawQuestions, drawScores } from './testSections'

const OF_A_STUDENT = {
  'Topic average':
    'Points earned over points possible, on a student’s scored questions. Essays awaiting review, attempts in progress and tests not taken are left out, never counted as 0.',
  Threshold: 'The pass threshold of those tests, weighted by their points on the topic.',
  'In difficulty': 'A topic average below its threshold, both to one decimal. Equal passes.',
  'Thin evidence': `An average of fewer than ${MIN_SOLID_QUESTIONS} questions.`,
  'Unconfirmed essay scores':
    'Only keywords have scored an essay, and full marks on it would end the difficulty.',
}

const OF_MANY = {
  Average: 'The mean of the assessed students’ own averages. Each current student counts once.',
  Difficulty: 'Students in difficulty as a share of all the students, assessed or not.',
}

const OF_A_TEST = {
  Facility: 'The mean score on a question over its points. Higher is easier.',
  Discrimination: 'The correlation, from −1 to 1, of a question’s score with the rest of the test.',
  Reliability: 'Cronbach’s alpha: how far the questions agree. 1 is the most.',
}

async function drawDefinitions(sheets: Sheets, { overview, analysis }: Contents) {
  const definitions = Object.entries({
    ...OF_A_STUDENT,
    ...(overview.scope !== 'student' && OF_MANY),
    ...(analysis && OF_A_TEST),
    'A dash (–)': 'Not available: there is nothing to compute it from.',
  })
  await sheets.section('How the figures are made', undefined, 24 * definitions.length + 30)
  await drawTable(
    sheets,
    [{ heading: 'Term', width: 130 }, { heading: 'Meaning' }],
    definitions.map(([term, meaning]) => [
      { text: term, style: { ...TYPE.strong, size: TYPE.note.size } },
      { text: meaning, style: TYPE.note },
    ]),
  )
}

export async function drawReport(contents: Contents, neediest: Neediest) {
  const sheets = new Sheets(titleOf(contents))
  await drawOpening(sheets, contents)
  await drawScores(sheets, contents)
  await drawTopics(sheets, contents.overview)
  await drawTrend(sheets, contents.overview)
  await drawComparison(sheets, contents.overview)
  await drawQuestions(sheets, contents)
  await drawTests(sheets, contents)
  await drawFollowUps(sheets, contents)
  await drawDifficulty(sheets, contents, neediest)
  await drawUnassessed(sheets, contents)
  await drawDefinitions(sheets, contents)
  return sheets.finish(contents.covers)
}
