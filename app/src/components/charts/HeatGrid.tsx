import {
  describeEvidence,
  formatNumber,
  formatPercent,
  t,
  topicLabel,
  type HeatMap,
  type TopicStanding,
} from '@hybrid-school/core'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { colors, radius, sizes, space, TEXT_SCALE, textSize, tones } from '../../theme'
import { Icon, Tappable, Text, useWideLayout } from '../ui'

const NAME_WIDTH = { phone: 104, laptop: 220 }
const CELL_WIDTH = 68
const HEAD_HEIGHT = 46
/** Points over the threshold from which a student is safely above it. */
const SAFE_MARGIN = 15

function shadeOf({ inDifficulty, averagePercent, threshold }: TopicStanding) {
  if (inDifficulty) return colors.accent
  return averagePercent - threshold < SAFE_MARGIN ? tones.waiting.border : tones.good.border
}

function describeCell(cell: TopicStanding | null) {
  if (!cell) return t('not assessed')
  const below = cell.inDifficulty && t('below the threshold')
  return [formatPercent(cell.averagePercent), below, describeEvidence(cell)]
    .filter(Boolean)
    .join(', ')
}

interface HeatGridProps extends HeatMap {
  onOpen: (studentId: string, topic?: string) => void
}

/** Students by topics. The names stay in view while the topics scroll sideways. */
export function HeatGrid({ topics, rows, onOpen }: HeatGridProps) {
  const { fontScale } = useWindowDimensions()
  const scale = Math.max(1, fontScale * TEXT_SCALE)
  const nameWidth = NAME_WIDTH[useWideLayout() ? 'laptop' : 'phone']
  const head = { height: HEAD_HEIGHT * scale }
  const line = { height: sizes.touch * scale }
  return (
    <>
      <View style={styles.grid}>
        <View style={{ width: nameWidth * Math.min(scale, 1.3) }}>
          <View style={head} />
          {rows.map(({ studentId, displayName }) => (
            <Tappable key={studentId} onPress={() => onOpen(studentId)} style={[styles.name, line]}>
              <Text variant="label" numberOfLines={2}>
                {displayName}
              </Text>
            </Tappable>
          ))}
        </View>
        <ScrollView horizontal contentContainerStyle={styles.topics}>
          {topics.map((topic, column) => (
            <View key={topic} style={[styles.topic, { width: CELL_WIDTH * scale }]}>
              <View style={[styles.head, head]}>
                <Text variant="caption" centered numberOfLines={3} style={styles.topicName}>
                  {topicLabel(topic)}
                </Text>
              </View>
              {rows.map(({ studentId, displayName, cells }) => {
                const cell = cells[column] ?? null
                return (
                  <Tappable
                    key={studentId}
                    aria-label={`${displayName}, ${topicLabel(topic)}: ${describeCell(cell)}`}
                    onPress={() => onOpen(studentId, topic)}
                    style={[styles.cell, line, cell && { backgroundColor: shadeOf(cell) }]}
                  >
                    {cell?.inDifficulty && <Icon name="arrow-down" size={11} color={colors.navy} />}
                    <Text variant="label" color={cell ? 'navy' : 'muted'}>
                      {cell ? formatNumber(cell.averagePercent, 1) : '–'}
                      {cell && (cell.thinEvidence || cell.unconfirmed) && '*'}
                    </Text>
                  </Tappable>
                )
              })}
            </View>
          ))}
        </ScrollView>
      </View>
      <Text variant="caption">
        {t(
          'Orange with an arrow is below the threshold, and yellow less than {margin} points over it. * Thin evidence or unconfirmed essay scores. – Not assessed.',
          { margin: SAFE_MARGIN },
        )}
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row' },
  name: { justifyContent: 'center', paddingRight: space.xs },
  topics: { flexGrow: 1 },
  topic: { flexGrow: 1 },
  head: { justifyContent: 'flex-end', paddingBottom: space.xs },
  topicName: textSize(11, 14),
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.sm,
    backgroundColor: colors.canvas,
  },
})
