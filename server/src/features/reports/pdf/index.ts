import { inLocale } from '@hybrid-school/core'
import type { Neediest } from '../../analytics/difficulty'
import type { Artwork } from '../artwork'
import type { Contents } from '../contents'
import { definitionsParts } from './definitions'
import {
  comparisonParts,
  earlierParts,
  openingParts,
  topicComparisonParts,
  topicsParts,
  trendParts,
} from './overviewSections'
import { Sheets } from './sheets'
import { difficultyParts, followUpsParts, unassessedParts, testsParts } from './studentSections'
import { questionsParts, scoresParts } from './testSections'

export async function drawReport(contents: Contents, neediest: Neediest, artwork: Artwork) {
  const parts = inLocale(contents.locale, () => [
    ...openingParts(contents),
    ...scoresParts(contents),
    ...topicsParts(contents.overview),
    ...earlierParts(contents.overview),
    ...trendParts(contents.overview),
    ...comparisonParts(contents.overview),
    ...topicComparisonParts(contents),
    ...questionsParts(contents, artwork),
    ...testsParts(contents),
    ...followUpsParts(contents),
    ...difficultyParts(contents, neediest),
    ...unassessedParts(contents),
    ...definitionsParts(contents),
  ])
  const sheets = new Sheets(contents.title, contents.locale)
  for (const draw of parts) await draw(sheets)
  return sheets.finish(contents.covers)
}
