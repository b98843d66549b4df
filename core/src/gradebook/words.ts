import { formatPercent } from '../analytics'
import { joinFacts, roundHalfUp } from '../common'
import type { ItemType } from '../content'
import { phrase, t, type Phrase } from '../messages'
import type { CellStatus, GradebookCell } from './schemas'

// The words that the grid, the spreadsheet and the take-home page share.

export const CELL_WORDS: Record<CellStatus, Phrase> = {
  marked: phrase('Marked'),
  late: phrase('Late'),
  awaitingReview: phrase('Awaiting review'),
  held: phrase('Late, not yet accepted'),
  setAside: phrase('Set aside'),
  inProgress: phrase('In progress'),
  onPhone: phrase('Still on the phone'),
  missed: phrase('Missed'),
  excused: phrase('Excused'),
  notYetDue: phrase('Not yet due'),
  notGiven: phrase('Not given'),
  otherTerm: phrase('In another term'),
  done: phrase('Done'),
}

export const describeProgress = (percent: number) =>
  t('{percent}% done', { percent: roundHalfUp(percent, 0) })

/** A cell in one line, such as "75.0% · Late". */
export function describeCell({ status, percent }: GradebookCell, itemType: ItemType) {
  if (percent === null || status === 'done') return t(CELL_WORDS[status])
  const figure = itemType === 'test' ? formatPercent(percent) : describeProgress(percent)
  return joinFacts(figure, status !== 'marked' && status !== 'inProgress' && t(CELL_WORDS[status]))
}
