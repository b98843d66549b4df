import type { ReactNode, Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { colors, sizes, space, typeScale } from '../../theme'
import { Field, fieldStyles, type FieldProps } from './Field'

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    ref?: Ref<TextInput>
    /** A button inside the box, at its end. */
    accessory?: ReactNode
  }

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  onNavy,
  style,
  accessory,
  ...input
}: TextFieldProps) {
  return (
    <Field {...{ label, hideLabel, hint, error, onNavy, style }}>
      <View>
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
            !!accessory && styles.besideAccessory,
          ]}
        />
        {!!accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </Field>
  )
}

const { fontFamily, fontSize } = typeScale.reading

const styles = StyleSheet.create({
  input: { fontFamily, fontSize, color: colors.text, outlineColor: colors.accent },
  multiline: { minHeight: 110, paddingVertical: space.md, textAlignVertical: 'top' },
  besideAccessory: { paddingRight: sizes.touch },
  accessory: { position: 'absolute', top: 0, right: 0 },
  locked: { backgroundColor: colors.canvas, borderColor: colors.border, color: colors.muted },
})
