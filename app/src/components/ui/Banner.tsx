import { StyleSheet, View } from 'react-native'
import { radius, sizes, space, textSize, tones, type Tone } from '../../theme'
import { Button, type ButtonProps } from './Button'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'bulb-outline',
  good: 'checkmark-circle-outline',
  waiting: 'time-outline',
  bad: 'alert-circle-outline',
}

interface BannerProps {
  message: string
  tone?: Tone
  icon?: IconName
  action?: ButtonProps
}

export function Banner({ message, tone = 'waiting', icon = ICONS[tone], action }: BannerProps) {
  const { text, fill, border } = tones[tone]
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon name={icon} size={18} color={text} />
      <Text variant="strong" style={[styles.message, { color: text }]}>
        {message}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  // The action goes under the message, rather than leave it a word to a line.
  message: { flex: 1, minWidth: '55%', paddingVertical: space.sm, ...textSize(13, 19) },
})
