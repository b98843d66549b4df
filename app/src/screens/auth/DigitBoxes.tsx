import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { Text } from '../../components/ui'
import { Field, type FieldProps } from '../../components/ui/Field'
import { colors, radius, space } from '../../theme'

interface DigitBoxesProps extends FieldProps {
  length: number
  value: string
  onChange: (digits: string) => void
  onSubmit?: () => void
  secret?: boolean
}

/** One real field under a box for each digit, so that pasting and autofill work. */
export function DigitBoxes({
  length,
  value,
  onChange,
  onSubmit,
  secret,
  ...field
}: DigitBoxesProps) {
  const [focused, setFocused] = useState(false)
  const current = focused ? Math.min(value.length, length - 1) : -1
  return (
    <Field hideLabel {...field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                !field.onNavy && styles.onCanvas,
                index === current && styles.current,
              ]}
            >
              <Text variant="heading">{secret && value[index] ? '•' : value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={field.label}
          aria-invalid={!!field.error}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete={secret ? 'off' : 'one-time-code'}
          secureTextEntry={secret}
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, length))}
          onSubmitEditing={onSubmit}
          submitBehavior="submit"
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.canvas,
    backgroundColor: colors.canvas,
  },
  onCanvas: { borderWidth: 1, borderColor: colors.fieldBorder, backgroundColor: colors.surface },
  current: { borderWidth: 3, borderColor: colors.accent },
  // iOS sends no touches to a view under 1% opacity.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
})
