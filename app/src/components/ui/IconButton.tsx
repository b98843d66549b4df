import { t } from '@hybrid-school/core'
import { StyleSheet, View } from 'react-native'
import { colors, radius, sizes, space, type ColorName } from '../../theme'
import { controlName } from './controlName'
import { Icon, type IconName } from './Icon'
import { Tappable } from './Tappable'
import { Text } from './Text'

interface IconButtonProps {
  icon: IconName
  label: string
  onPress: () => void
  /** No white disc: for use inside a row. */
  plain?: boolean
  color?: ColorName
  count?: number
  disabled?: boolean
  /** Every tap counts, however quick. */
  repeatable?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  plain,
  color = 'text',
  count,
  disabled,
  repeatable,
}: IconButtonProps) {
  const badge = count && (count > 99 ? '99+' : String(count))
  const counted = () => t('{label}, {count, plural, other {# new}}', { label, count: count! })
  return (
    <Tappable
      aria-label={badge ? controlName(badge, counted()) : label}
      disabled={disabled}
      repeatable={repeatable}
      onPress={onPress}
      style={[styles.target, !plain && styles.disc, disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={colors[color]} />
      {!!badge && (
        <View style={styles.count}>
          <Text variant="label" color="navy" maxFontSizeMultiplier={1.3}>
            {badge}
          </Text>
        </View>
      )}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  disabled: { opacity: 0.35 },
  count: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 18,
    padding: 1,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
})
