import {
  describeCell,
  describeProgress,
  formatPercent,
  joinFacts,
  t,
  type Gradebook,
  type GradebookCell,
  type GradebookColumn,
  type GradebookRow,
} from '@hybrid-school/core'
import { memo, type ReactNode } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { Icon, Tappable, Text, type TextProps } from '../../components/ui'
import { colors, space, TEXT_SCALE, textSize, tones } from '../../theme'
import { CELL_LOOKS, isBelowPass } from './cellLooks'
import { HEADING, type Place } from './gridModel'

/** Cells have a fixed size, which grows with the user's text size up to this. */
export const MOST_GROWTH = 1.4
const HELD_BACK = Math.min(1, MOST_GROWTH / TEXT_SCALE)

export interface Metrics {
  nameWidth: number
  cellWidth: number
  headingHeight: number
  rowHeight: number
}

/** All plain values or long-lived objects, so that a scroll draws only the cells that are new. */
interface Placed extends Place {
  metrics: Metrics
  /** The one place that Tab stops at. */
  active: boolean
  onOpen: (place: Place) => void
}

const Line = (props: TextProps) => (
  <Text numberOfLines={1} maxFontSizeMultiplier={MOST_GROWTH} {...props} />
)

interface BoxProps extends Placed {
  label: string
  style: StyleProp<ViewStyle>
  children: ReactNode
}

function Box({ row, column, metrics, active, onOpen, label, style, children }: BoxProps) {
  const frame = {
    top: Math.max(row, 0) * metrics.rowHeight,
    left: Math.max(column, 0) * metrics.cellWidth,
    width: column === HEADING ? metrics.nameWidth : metrics.cellWidth,
    height: row === HEADING ? metrics.headingHeight : metrics.rowHeight,
  }
  return (
    <Tappable
      aria-label={label}
      tabIndex={active ? 0 : -1}
      onPress={() => onOpen({ row, column })}
      style={[styles.box, style, frame]}
    >
      {children}
    </Tappable>
  )
}

export function Corner({ gradebook, ...placed }: Placed & { gradebook: Gradebook }) {
  const { name, averagePercent } = gradebook
  const shown = averagePercent === null ? '–' : formatPercent(averagePercent)
  const figure = joinFacts(t('Group average'), averagePercent === null ? t('No marks') : shown)
  return (
    <Box {...placed} label={t('{name}: {figure}', { name, figure })} style={styles.corner}>
      <Line variant="label" color="onNavyAccent">
        {t('Group average')}
      </Line>
      <Line variant="heading" color="onNavy">
        {shown}
      </Line>
    </Box>
  )
}

export const ColumnHeading = memo(function ColumnHeading({
  item,
  ...placed
}: Placed & { item: GradebookColumn }) {
  const { title, itemType, averagePercent, finished } = item
  const done = t('{count} done', { count: finished })
  const shown = averagePercent === null ? '–' : formatPercent(averagePercent)
  const average =
    averagePercent === null ? t('No marks') : t('{percent} on average', { percent: shown })
  const spoken = itemType === 'class' ? done : average
  return (
    <Box
      {...placed}
      label={t('{name}: {figure}', { name: title, figure: spoken })}
      style={styles.heading}
    >
      <Line variant="caption" color="onNavy" numberOfLines={3} centered style={styles.small}>
        {title}
      </Line>
      <Line variant="label" color={itemType === 'class' ? 'onNavyMuted' : 'onNavyAccent'}>
        {itemType === 'class' ? done : shown}
      </Line>
    </Box>
  )
})

export const StudentHeading = memo(function StudentHeading({
  student,
  ...placed
}: Placed & { student: GradebookRow }) {
  const { displayName: name, averagePercent } = student
  const figure =
    averagePercent === null
      ? t('No marks')
      : t('Average {percent}', { percent: formatPercent(averagePercent) })
  return (
    <Box {...placed} label={t('{name}: {figure}', { name, figure })} style={styles.name}>
      <Line variant="label" numberOfLines={2}>
        {name}
      </Line>
      <Line variant="caption">{figure}</Line>
    </Box>
  )
})

interface CellProps extends Placed {
  cell: GradebookCell
  item: GradebookColumn
  name: string
}

function lookOf(cell: GradebookCell, item: GradebookColumn) {
  const { word, icon, tone } = CELL_LOOKS[cell.status]
  const below = isBelowPass(cell, item)
  if (cell.clash) return { word: t('Clash'), tone: 'accent' as const, below }
  const plain = cell.onPaper ? t('Paper') : below ? t('Below') : undefined
  return { word: word ? t(word) : plain, icon, tone, below }
}

export const Cell = memo(function Cell({ cell, item, name, ...placed }: CellProps) {
  const { word, icon, tone, below } = lookOf(cell, item)
  const { percent, status } = cell
  const ink = tone ? tones[tone].text : colors.muted
  const describe = item.itemType === 'test' ? formatPercent : describeProgress
  const figure = percent !== null && status !== 'done' && describe(percent)
  // What the cell shows, and then what it leaves to a colour or to its sheet.
  const state = joinFacts(
    joinFacts(figure, word) || describeCell(cell, item.itemType),
    below && word !== t('Below') && t('below the pass mark'),
    cell.clash && t('own answers arrived later'),
  )
  const label = t('{name}, {title}: {state}', { name, title: item.title, state })
  return (
    <Box {...placed} label={label} style={[styles.cell, tone && fills[tone]]}>
      {figure ? (
        <Line
          variant={item.itemType === 'test' ? 'strong' : 'label'}
          color={below ? 'bad' : 'text'}
        >
          {figure}
        </Line>
      ) : (
        icon && <Icon name={icon} size={16} color={ink} />
      )}
      {(!!word || percent === null) && (
        <Line variant="caption" style={[styles.small, inks[tone ?? 'neutral']]}>
          {word ?? '–'}
        </Line>
      )}
    </Box>
  )
})

const toneSheet = <Style extends object>(
  styleOf: (tone: (typeof tones)[keyof typeof tones]) => Style,
) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(tones).map(([name, tone]) => [name, styleOf(tone)])),
  )

const fills = toneSheet(({ fill }) => ({ backgroundColor: fill }))
const inks = toneSheet(({ text }) => ({ color: text }))

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    outlineColor: colors.accent,
    outlineOffset: -2,
  },
  corner: {
    paddingHorizontal: space.md,
    backgroundColor: colors.navy,
    borderColor: colors.navyRaised,
  },
  heading: {
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 2,
    paddingVertical: space.sm,
    backgroundColor: colors.navy,
    borderColor: colors.navyRaised,
  },
  name: {
    paddingLeft: space.md,
    backgroundColor: colors.surface,
    borderRightColor: colors.border,
  },
  cell: { alignItems: 'center' },
  small: textSize(11 * HELD_BACK, 14 * HELD_BACK),
})
