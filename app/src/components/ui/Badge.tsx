import { StyleSheet, View } from 'react-native'
import { radius, space, tones, type Tone } from '../../theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface BadgeProps {
  label: string
  tone?: Tone
  icon?: IconName
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { text, fill, border } = tones[tone]
  return (
    <View style={[styles.badge, { backgroundColor: fill, borderColor: border }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="label" style={{ color: text }}>
        {label}
      </Text>
    </View>
  )
}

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
