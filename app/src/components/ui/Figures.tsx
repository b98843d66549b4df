import { StyleSheet, View } from 'react-native'
import { colors, space, type ColorName } from '../../theme'
import { Card } from './Card'
import { Icon } from './Icon'
import { Tappable } from './Tappable'
import { Text } from './Text'

interface Figure {
  label: string
  value: string
  color?: ColorName
  /** Opens what is behind it. */
  onPress?: () => void
}

/** Two to four headline numbers, side by side. */
export function Figures({ items }: { items: readonly Figure[] }) {
  return (
    <Card style={styles.card}>
      {items.map(({ label, value, color, onPress }, index) => {
        const style = [styles.figure, index > 0 && styles.divided]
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
          <Tappable key={label} aria-label={`${value} ${label}`} style={style} onPress={onPress}>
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
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: space.xs },
  figure: { flex: 1, minHeight: 44, paddingHorizontal: space.xs },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
})
