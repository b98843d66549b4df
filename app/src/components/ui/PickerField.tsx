import { Picker } from '@react-native-picker/picker'
import { useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { colors, radius, sizes, space, typeScale } from '../../theme'
import type { Choice } from './choice'
import { Field, fieldStyles, type FieldProps } from './Field'
import { Icon } from './Icon'
import { Tappable } from './Tappable'
import { Text } from './Text'

interface PickerFieldProps<Value extends string> extends FieldProps {
  options: readonly Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
  disabled?: boolean
}

/** The platform's own picker. For "any" or "none", give an option whose value is ''. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: PickerFieldProps<Value>) {
  const [wheelOpen, setWheelOpen] = useState(false)
  const frame = [fieldStyles.box, styles.frame, !!field.error && fieldStyles.invalid]
  const picker = (
    <Picker
      aria-label={field.label}
      prompt={field.label}
      enabled={!disabled}
      selectedValue={value}
      onValueChange={(picked) => onChange(picked)}
      style={Platform.select({ web: styles.select, android: styles.spinner })}
      itemStyle={styles.wheelItem}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  )
  if (Platform.OS !== 'ios') {
    return (
      <Field {...field}>
        <View style={frame}>{picker}</View>
      </Field>
    )
  }

  // iOS draws a tall wheel, so it stays folded until asked for.
  const chosen = options.find((option) => option.value === value)?.label
  return (
    <Field {...field}>
      <Tappable
        aria-label={field.label}
        aria-valuetext={chosen}
        aria-expanded={wheelOpen}
        disabled={disabled}
        onPress={() => setWheelOpen(!wheelOpen)}
        style={[frame, styles.opener]}
      >
        <Text variant="reading">{chosen}</Text>
        <Icon name={wheelOpen ? 'chevron-up' : 'chevron-down'} color={colors.muted} />
      </Tappable>
      {wheelOpen && picker}
    </Field>
  )
}

const styles = StyleSheet.create({
  frame: { paddingLeft: 0, paddingRight: space.md, justifyContent: 'center' },
  select: {
    ...typeScale.reading,
    height: sizes.control - 2,
    paddingLeft: space.md,
    borderWidth: 0,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    color: colors.text,
    outlineColor: colors.accent,
    ...Platform.select({ web: { textOverflow: 'ellipsis' } }),
  },
  spinner: { color: colors.text },
  wheelItem: { color: colors.text },
  opener: {
    paddingLeft: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
})
