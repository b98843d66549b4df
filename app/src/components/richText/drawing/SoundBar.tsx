import { t } from '@hybrid-school/core'
import { StyleSheet, View } from 'react-native'
import { colors, radius, space } from '../../../theme'
import { IconButton, ProgressBar, Text } from '../../ui'

interface SoundBarProps {
  title: string
  playing?: boolean
  percent?: number
  problem?: string
  onPress(): void
}

export function SoundBar({ playing, percent = 0, problem, onPress, ...props }: SoundBarProps) {
  const title = props.title || t('Sound clip')
  return (
    <View style={styles.bar}>
      <IconButton
        icon={playing ? 'pause' : 'play'}
        label={playing ? t('Pause {title}', { title }) : t('Play {title}', { title })}
        onPress={onPress}
      />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {problem ? (
          <Text role="alert" variant="caption" color="bad">
            {problem}
          </Text>
        ) : (
          <ProgressBar percent={percent} label={t('Played so far')} />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
  words: { flex: 1, gap: space.xs },
})
