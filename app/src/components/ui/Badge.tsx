import { StyleSheet, View } from 'react-native'
import { radius, sheetOf, space, tones, type Tone } from '../../theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface BadgeProps {
  label: string
  tone?: Tone
  icon?: IconName
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  return (
    <View style={[styles.badge, grounds[tone]]}>
      {icon && <Icon name={icon} size={13} color={tones[tone].text} />}
      <Text variant="label" style={inks[tone]}>
        {label}
      </Text>
    </View>
  )
}

const grounds = sheetOf(tones, ({ fill, border }) => ({
  backgroundColor: fill,
  borderColor: border,
}))
const inks = sheetOf(tones, ({ text }) => ({ color: text }))
const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.md,
    borderWidth: 1,
  },
})
