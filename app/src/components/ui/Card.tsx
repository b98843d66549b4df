import { StyleSheet, View, type ViewProps } from 'react-native'
import { colors, radius, shadows, space, tones, type Tone } from '../../theme'

export function Card({ tone, style, ...rest }: ViewProps & { tone?: Tone }) {
  const tint = tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].border }
  return <View {...rest} style={[styles.card, tint, style]} />
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
})
