import type { Ref } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { colors, space, typeScale } from '../../theme'
import { Field, fieldStyles, type FieldProps } from './Field'

export type TextFieldProps = FieldProps & Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> }

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  onNavy,
  style,
  ...input
}: TextFieldProps) {
  return (
    <Field {...{ label, hideLabel, hint, error, onNavy, style }}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colors.muted}
        {...input}
        style={[
          fieldStyles.box,
          styles.input,
          input.multiline && styles.multiline,
          input.editable === false && styles.locked,
          !!error && fieldStyles.invalid,
        ]}
      />
    </Field>
  )
}

const { fontFamily, fontSize } = typeScale.reading

const styles = StyleSheet.create({
  input: { fontFamily, fontSize, color: colors.text, outlineColor: colors.accent },
  multiline: { minHeight: 110, paddingVertical: space.md, textAlignVertical: 'top' },
  locked: { backgroundColor: colors.canvas, borderColor: colors.border, color: colors.muted },
})
