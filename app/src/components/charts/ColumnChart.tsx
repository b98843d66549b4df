import { StyleSheet, View } from 'react-native'
import { BarChart } from 'react-native-chart-kit/v2'
import { G, Line, Rect } from 'react-native-svg'
import { colors, space } from '../../theme'
import { Text } from '../ui'
import { BarTarget } from './BarTarget'
import { chartTheme, fillOf, PLOT_INSET, thresholdStroke, type Bar } from './chartStyle'

const PLOT_HEIGHT = 132
const VALUE_HEIGHT = 20
const WIDEST_BAR = 56
/** The room that chart-kit gives a label of "100". */
export const AXIS_WIDTH = 26

interface ColumnChartProps {
  bars: readonly Bar[]
  width: number
  /** Counts are drawn up to this, with no axis. Without it, the bars are percentages. */
  most?: number
}

/** Upright bars. The labels are our own text, since chart-kit drops those that do not fit. */
export function ColumnChart({ bars, width, most }: ColumnChartProps) {
  const counting = most !== undefined
  const top = Math.max(1, most ?? 100)
  const axisWidth = counting ? 0 : AXIS_WIDTH
  const step = (width - axisWidth) / bars.length
  const barWidth = Math.min(WIDEST_BAR, step - space.xs - (counting ? 0 : space.xs))
  const heightOf = (value: number) => (PLOT_HEIGHT * value) / top

  return (
    <View>
      <View aria-hidden style={styles.drawing}>
        <BarChart
          data={bars.map(({ key, value }) => ({ key, value }))}
          xKey="key"
          yKey="value"
          width={width + PLOT_INSET.left + PLOT_INSET.right}
          height={PLOT_HEIGHT + PLOT_INSET.top + PLOT_INSET.bottom}
          theme={chartTheme}
          yDomain={[0, top]}
          yTickCount={3}
          showXAxisLabels={false}
          showHorizontalGridLines={!counting}
          formatYLabel={(value) => (counting ? '' : String(value))}
          renderBar={({ bar: { dataIndex, y, height, baselineY } }) => {
            const bar = bars[dataIndex]!
            const left = PLOT_INSET.left + axisWidth + dataIndex * step
            const mark = baselineY - heightOf(bar.threshold ?? 0)
            return (
              <G>
                <Rect
                  x={left + (step - barWidth) / 2}
                  y={Math.min(y, baselineY - 1)}
                  width={barWidth}
                  height={Math.max(height, 1)}
                  rx={Math.min(6, height / 2)}
                  fill={fillOf(bar)}
                />
                {bar.threshold !== undefined && (
                  <Line
                    x1={left}
                    x2={left + step}
                    y1={mark}
                    y2={mark}
                    strokeDasharray="4 3"
                    {...thresholdStroke}
                  />
                )}
              </G>
            )
          }}
        />
      </View>
      <View style={[styles.columns, { marginLeft: axisWidth }]}>
        {bars.map((bar) => {
          const inside = !counting && heightOf(bar.value) >= VALUE_HEIGHT
          return (
            <View key={bar.key} style={styles.column}>
              <BarTarget
                bar={bar}
                style={[styles.plot, !inside && { paddingBottom: heightOf(bar.value) }]}
              >
                <Text
                  variant="label"
                  centered
                  allowFontScaling={false}
                  style={[styles.value, inside && !bar.low && styles.onNavy]}
                >
                  {bar.shown}
                </Text>
              </BarTarget>
              {/* Part of the axis. The bar's own name has it in full. */}
              <View aria-hidden>
                <Text variant="caption" centered allowFontScaling={!counting} style={styles.label}>
                  {bar.tick ?? bar.label}
                </Text>
              </View>
            </View>
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', top: 0, left: -PLOT_INSET.left, pointerEvents: 'none' },
  columns: { flexDirection: 'row' },
  column: { flex: 1, gap: space.xs },
  plot: { height: PLOT_HEIGHT + PLOT_INSET.top, justifyContent: 'flex-end' },
  value: { fontSize: 11, lineHeight: VALUE_HEIGHT - 2, color: colors.navy },
  onNavy: { color: colors.onNavy },
  label: { fontSize: 11, lineHeight: 14 },
})
