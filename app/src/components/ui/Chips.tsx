import { StyleSheet, View } from 'react-native'
import { colors, radius, sizes, space } from '../../theme'
import type { Choice } from './choice'
import { controlName } from './controlName'
import { Field, type FieldProps } from './Field'
import { Icon } from './Icon'
import { Tappable } from './Tappable'
import { Text } from './Text'

type Selection<Value> =
  | { value: Value; onChange: (value: Value) => void }
  | { values: readonly Value[]; onChange: (values: Value[]) => void }

type ChipsProps<Value extends string> = FieldProps & {
  options: readonly Choice<Value>[]
} & Selection<Value>

/** Pick one (`value`) or several (`values`) from a few short options. */
export function Chips<Value extends string>(props: ChipsProps<Value>) {
  const several = 'values' in props
  const picked = several ? props.values : [props.value]
  const toggle = (value: Value) => {
    if (!several) props.onChange(value)
    else if (picked.includes(value)) props.onChange(picked.filter((other) => other !== value))
    else props.onChange([...picked, value])
  }
  return (
    <Field {...props}>
      <View role={several ? 'group' : 'radiogroup'} aria-label={props.label} style={styles.chips}>
        {props.options.map(({ value, label, spoken }) => {
          const on = picked.includes(value)
          return (
            <Tappable
              key={value}
              role={several ? 'checkbox' : 'radio'}
              aria-label={controlName(label, spoken)}
              aria-checked={on}
              onPress={() => toggle(value)}
              style={[styles.chip, on && styles.on]}
            >
              {on && several && <Icon name="checkmark" size={16} color={colors.onNavy} />}
              <Text variant="strong" color={on ? 'onNavy' : 'text'}>
                {label}
              </Text>
            </Tappable>
          )
        })}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  on: { backgroundColor: colors.navy, borderColor: colors.navy },
})
