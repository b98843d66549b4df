import {
  describeCell,
  isBelow,
  joinFacts,
  phrase,
  t,
  type CellStatus,
  type GradebookCell,
  type GradebookColumn,
  type Phrase,
} from '@hybrid-school/core'
import type { IconName } from '../../components/ui'
import type { Tone } from '../../theme'

interface CellLook {
  /** Short enough for a cell, so that the grid needs no legend. */
  word?: Phrase
  icon?: IconName
  tone?: Tone
  /** What it means for the figures, or what to do about it. */
  why?: Phrase
}

export const CELL_LOOKS: Record<CellStatus, CellLook> = {
  marked: {},
  late: {
    word: phrase('Late'),
    tone: 'waiting',
    why: phrase('It arrived after the deadline, and counts.'),
  },
  awaitingReview: {
    word: phrase('To mark'),
    icon: 'create-outline',
    tone: 'accent',
    why: phrase('An essay waits for a score. The other questions already count in the average.'),
  },
  held: {
    word: phrase('To decide'),
    icon: 'time-outline',
    tone: 'accent',
    why: phrase('It counts in no figure until you accept it. Open the answers to decide.'),
  },
  setAside: {
    word: phrase('Set aside'),
    icon: 'remove-circle-outline',
    tone: 'neutral',
    why: phrase('This work is kept, but is outside all figures.'),
  },
  inProgress: { word: phrase('Started'), icon: 'hourglass-outline' },
  onPhone: {
    word: phrase('On phone'),
    icon: 'phone-portrait-outline',
    tone: 'waiting',
    why: phrase('It is on a phone that has not synced since it was due, so it may well be done.'),
  },
  missed: {
    word: phrase('Missed'),
    icon: 'close-circle-outline',
    tone: 'bad',
    why: phrase('It was not done in time. Missing work is never counted as a zero by itself.'),
  },
  excused: {
    word: phrase('Excused'),
    icon: 'shield-checkmark-outline',
    tone: 'neutral',
    why: phrase('It is not expected. Work that is handed in all the same still counts.'),
  },
  notYetDue: { word: phrase('Not due') },
  notGiven: {
    why: phrase('It was given to others, or closed before this student joined the group.'),
  },
  otherTerm: {
    word: phrase('Other term'),
    why: phrase('It was finished in another term, and counts there.'),
  },
  done: { word: phrase('Done'), icon: 'checkmark-outline', tone: 'good' },
}

export const isBelowPass = ({ percent }: GradebookCell, { passThreshold }: GradebookColumn) =>
  percent !== null && passThreshold !== null && isBelow(percent, passThreshold)

export const cellInWords = (cell: GradebookCell, column: GradebookColumn) =>
  joinFacts(
    describeCell(cell, column.itemType),
    isBelowPass(cell, column) && t('below the pass mark'),
    cell.onPaper && t('on paper'),
    cell.clash && t('own answers arrived later'),
  )
