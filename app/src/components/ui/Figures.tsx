import { t } from '@hybrid-school/core'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { colors, space, TEXT_SCALE, type ColorName } from '../../theme'
import { Card } from './Card'
import { Icon } from './Icon'
import { Tappable } from './Tappable'
import { Text } from './Text'

/** Four fit a small phone. With larger text they go on to a second line. */
const LEAST_WIDTH = 64
/** A caption's letter, with its share of the padding. */
const LETTER_WIDTH = 8

/** So that no word of the label is broken. */
const widthFor = (label: string) =>
  Math.max(LEAST_WIDTH, ...label.split(' ').map((word) => word.length * LETTER_WIDTH))

interface Figure {
  label: string
  value: string
  color?: ColorName
  /** Opens what is behind it. */
  onPress?: () => void
}

/** Two to four headline numbers, side by side. */
export function Figures({ items }: { items: readonly Figure[] }) {
  const scale = useWindowDimensions().fontScale * TEXT_SCALE
  return (
    <Card style={styles.card}>
      {items.map(({ label, value, color, onPress }, index) => {
        const style = [
          styles.figure,
          { minWidth: widthFor(label) * scale },
          index > 0 && styles.divided,
        ]
        const words = (
          <>
            <View style={styles.value}>
              <Text variant="heading" color={color} centered>
                {value}
              </Text>
              {onPress && <Icon name="chevron-forward" size={14} color={colors.muted} />}
            </View>
            <Text variant="caption" centered>
              {label}
            </Text>
          </>
        )
        return onPress ? (
          <Tappable
            key={label}
            aria-label={t(/* translators: a figure and its caption */ '{value} {label}', {
              value,
              label,
            })}
            style={style}
            onPress={onPress}
          >
            {words}
          </Tappable>
        ) : (
          <View key={label} accessible style={style}>
            {words}
          </View>
        )
      })}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: space.xs },
  figure: { flex: 1, minHeight: 44, paddingHorizontal: space.xs },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
})
