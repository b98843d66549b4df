import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { colors, radius, sheetOf, sizes, space, tones } from '../../theme'
import { controlName } from './controlName'
import { Icon, type IconName } from './Icon'
import { Tappable } from './Tappable'
import { Text } from './Text'

const VARIANTS = {
  primary: { fill: colors.navy, border: colors.navy, text: 'onNavy' },
  accent: { fill: colors.accent, border: colors.accent, text: 'navy' },
  secondary: { fill: colors.surface, border: colors.border, text: 'text' },
  danger: { fill: tones.bad.fill, border: tones.bad.border, text: 'bad' },
  link: { fill: 'transparent', border: 'transparent', text: 'accentText' },
  linkOnNavy: { fill: 'transparent', border: 'transparent', text: 'onNavy' },
} as const

/** Faded, a strong fill turns muddy on navy and hides its label. */
const GREYED = { fill: colors.onNavyMuted, border: colors.onNavyMuted, text: 'navy' } as const

const LOOKS = { ...VARIANTS, greyed: GREYED }

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  icon?: IconName
  iconAfter?: IconName
  busy?: boolean
  disabled?: boolean
  /** Every tap counts, however quick, as on Next. Never for an action that writes. */
  repeatable?: boolean
  compact?: boolean
  /** Takes the spare width of its row. */
  grow?: boolean
  /** For screen readers, where the label alone would be ambiguous. */
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  variant = 'primary',
  busy = false,
  disabled,
  ...props
}: ButtonProps) {
  const greyed = disabled && (variant === 'primary' || variant === 'accent')
  const name = greyed ? 'greyed' : variant
  const look = LOOKS[name]
  const isLink = look.fill === 'transparent'
  const small = props.compact || isLink
  const glyph = { size: small ? 16 : 18, color: colors[look.text] }
  return (
    <Tappable
      aria-label={controlName(label, props.accessibilityLabel)}
      aria-busy={busy}
      disabled={disabled || busy}
      repeatable={props.repeatable}
      onPress={props.onPress}
      style={[
        styles.button,
        grounds[name],
        small && styles.compact,
        isLink && styles.link,
        props.grow && styles.grow,
        disabled && !greyed && styles.disabled,
        props.style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={glyph.color} />}
      {!busy && props.icon && <Icon name={props.icon} {...glyph} />}
      <Text variant={small ? 'strong' : 'button'} color={look.text} centered>
        {label}
      </Text>
      {!busy && props.iconAfter && <Icon name={props.iconAfter} {...glyph} />}
    </Tappable>
  )
}

const grounds = sheetOf(LOOKS, ({ fill, border }) => ({
  backgroundColor: fill,
  borderColor: border,
}))
const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.lg, borderRadius: radius.md },
  link: { paddingHorizontal: space.xs, gap: space.xs },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
})
