import { StyleSheet, View } from 'react-native'
import { BarChart } from 'react-native-chart-kit/v2'
import { G, Line, Rect } from 'react-native-svg'
import { colors, sizes, space, textSize } from '../../theme'
import { Text } from '../ui'
import { BarTarget } from './BarTarget'
import { chartTheme, fillOf, PLOT_INSET, thresholdStroke, type Bar } from './chartStyle'

const LANE = 16
const THICKNESS = 8

interface RowChartProps {
  bars: readonly Bar[]
  width: number
  /** Counts are drawn up to this. Without it, the bars are percentages. */
  most?: number
}

/** Level bars, each under its label, which can then be of any length. */
export function RowChart({ bars, width, most = 100 }: RowChartProps) {
  return (
    <View>
      {bars.map((bar) => (
        <BarTarget key={bar.key} bar={bar} style={styles.row}>
          <View style={styles.words}>
            <Text variant="strong" style={styles.label}>
              {bar.label}
            </Text>
            <Text variant="strong" color={bar.low ? 'bad' : 'text'} style={styles.value}>
              {bar.shown}
            </Text>
          </View>
          <View aria-hidden style={styles.lane}>
            {width > 0 && <Lane bar={bar} width={width} most={Math.max(1, most)} />}
          </View>
          {!!bar.detail && <Text variant="caption">{bar.detail}</Text>}
        </BarTarget>
      ))}
    </View>
  )
}

function Lane({ bar, width, most }: { bar: Bar; width: number; most: number }) {
  const { top, left, right, bottom } = PLOT_INSET
  const pill = { x: left, y: top + (LANE - THICKNESS) / 2, height: THICKNESS, rx: THICKNESS / 2 }
  const mark = left + (width * (bar.threshold ?? 0)) / most
  const tick = { x1: mark, x2: mark, y1: top, y2: top + LANE }
  return (
    <View style={styles.drawing}>
      <BarChart
        orientation="horizontal"
        data={[{ key: bar.key, value: bar.value }]}
        xKey="key"
        yKey="value"
        width={width + left + right}
        height={LANE + top + bottom}
        theme={chartTheme}
        yDomain={[0, most]}
        showXAxisLabels={false}
        showYAxisLabels={false}
        showHorizontalGridLines={false}
        formatXLabel={() => ''}
        renderBar={(drawn) => (
          <G>
            <Rect {...pill} width={width} fill={colors.track} />
            <Rect {...pill} width={drawn.bar.width} fill={fillOf(bar)} />
            {bar.threshold !== undefined && (
              <>
                <Line {...tick} stroke={colors.surface} strokeWidth={5} />
                <Line {...tick} {...thresholdStroke} />
              </>
            )}
          </G>
        )}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, justifyContent: 'center', paddingVertical: space.xs },
  words: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  label: { flex: 1, minWidth: 0, ...textSize(13, 18) },
  value: { flexShrink: 0, ...textSize(13, 18) },
  lane: { height: LANE, overflow: 'hidden', pointerEvents: 'none' },
  drawing: { position: 'absolute', top: -PLOT_INSET.top, left: -PLOT_INSET.left },
})
