import { StyleSheet, View } from 'react-native'
import { colors, radius, type ColorName } from '../../theme'

interface ProgressBarProps {
  percent: number
  label: string
  color?: ColorName
}

export function ProgressBar({ percent, label, color = 'accent' }: ProgressBarProps) {
  const shown = Math.min(100, Math.max(0, percent))
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(shown)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${shown}%`, backgroundColor: colors[color] }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radius.pill },
})
