import { formatPercent, t } from '@hybrid-school/core'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { colors, sizes, space, TEXT_SCALE } from '../../theme'
import { Card, Inline, Text } from '../ui'
import type { Bar } from './chartStyle'
import { AXIS_WIDTH, ColumnChart } from './ColumnChart'
import { RowChart } from './RowChart'
import { useWidth } from './useWidth'

/** Room for "100.0%" inside a bar. */
const NARROWEST_COLUMN = 50
const CHARACTER_WIDTH = 6
/** A value inside an upright bar cannot grow, so from this text size the bars lie down. */
const LARGE_TEXT = 1.25

/** Whether every label fits under an upright bar, on two lines and with no word broken. */
function fitsUpright(labels: readonly string[], width: number, fontScale: number) {
  const step = (width - AXIS_WIDTH) / labels.length
  const perLine = step / (CHARACTER_WIDTH * fontScale)
  const fits = (label: string) =>
    label.length <= 2 * perLine && label.split(' ').every((word) => word.length <= perLine)
  return step >= NARROWEST_COLUMN && labels.every(fits)
}

function describeThresholds(bars: readonly Bar[]) {
  const [first, ...others] = new Set(bars.flatMap(({ threshold }) => threshold ?? []))
  if (first === undefined) return null
  return others.length > 0
    ? t('Threshold')
    : t('Threshold {threshold}', { threshold: formatPercent(first) })
}

interface ChartCardProps {
  title: string
  bars: readonly Bar[]
  /** Bars stand upright while their labels fit (`auto`), or a finger can tell them apart (`counts`). */
  layout?: 'auto' | 'rows' | 'counts'
  children?: ReactNode
}

export function ChartCard({ title, bars, layout = 'auto', children }: ChartCardProps) {
  const [width, onLayout] = useWidth()
  const fontScale = useWindowDimensions().fontScale * TEXT_SCALE
  const labels = bars.map((bar) => bar.tick ?? bar.label)
  const fits =
    layout === 'counts' ? width / bars.length >= sizes.touch : fitsUpright(labels, width, fontScale)
  const upright = layout !== 'rows' && fontScale < LARGE_TEXT && fits
  const most = layout === 'counts' ? Math.max(...bars.map(({ value }) => value)) : undefined
  const thresholds = describeThresholds(bars)

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Inline spread style={styles.heading}>
        <Text variant="button" level={2}>
          {title}
        </Text>
        {!!thresholds && (
          <Inline gap="xs">
            <View style={upright ? styles.levelMark : styles.uprightMark} />
            <Text variant="label" color="accentText">
              {thresholds}
            </Text>
          </Inline>
        )}
      </Inline>
      <View testID="plot" onLayout={onLayout}>
        {upright ? (
          <ColumnChart bars={bars} width={width} most={most} />
        ) : (
          <RowChart bars={bars} width={width} most={most} />
        )}
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.sm, overflow: 'hidden' },
  heading: { rowGap: 0 },
  levelMark: { width: 14, height: 2, backgroundColor: colors.accentText },
  uprightMark: { width: 2, height: 14, backgroundColor: colors.accentText },
})
