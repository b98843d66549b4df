import { StyleSheet, View } from 'react-native'
import { colors, radius, sizes, space, textSize } from '../../theme'
import type { Choice } from './choice'
import { Tappable } from './Tappable'
import { Text } from './Text'

interface SegmentsProps<Value extends string> {
  label: string
  options: readonly Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** Tabs within a screen. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>) {
  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      {options.map((option) => {
        const on = option.value === value
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={on}
            onPress={() => onChange(option.value)}
            style={[styles.segment, on && styles.on]}
          >
            <Text variant="strong" color={on ? 'onNavy' : 'muted'} style={styles.label}>
              {option.label}
            </Text>
          </Tappable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.card + 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
  },
  on: { backgroundColor: colors.navy },
  label: textSize(13, 21),
})
