import { StyleSheet, View } from 'react-native'
import { colors, space, type ColorName } from '../../theme'
import { Card } from './Card'
import { Text } from './Text'

interface Figure {
  label: string
  value: string
  color?: ColorName
}

/** Two to four headline numbers, side by side. */
export function Figures({ items }: { items: readonly Figure[] }) {
  return (
    <Card style={styles.card}>
      {items.map(({ label, value, color }, index) => (
        <View key={label} accessible style={[styles.figure, index > 0 && styles.divided]}>
          <Text variant="heading" color={color} centered>
            {value}
          </Text>
          <Text variant="caption" centered>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: space.xs },
  figure: { flex: 1, paddingHorizontal: space.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
})
