import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { colors, radius, sizes, space } from '../../theme'
import { Text } from './Text'

export interface FieldProps {
  label: string
  /** Leaves the label to screen readers, as for a search box. */
  hideLabel?: boolean
  hint?: string
  error?: string
  onNavy?: boolean
  style?: StyleProp<ViewStyle>
}

/** A control with its label above it and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  onNavy,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="label" color={onNavy ? 'onNavyMuted' : 'muted'}>
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="label" color={onNavy ? 'onNavyBad' : 'bad'}>
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color={onNavy ? 'onNavyMuted' : 'muted'}>
          {hint}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ field: { gap: 6 } })

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.bad },
})
