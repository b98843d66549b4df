import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Icon, Tappable, Text, type IconName } from '../../components/ui'
import { colors, radius, space } from '../../theme'

interface PersonButtonProps {
  name: string
  detail: string
  /** Something that needs attention. */
  note?: string
  icon: IconName
  busy?: boolean
  onPress: () => void
}

export function PersonButton({ name, detail, note, icon, busy, onPress }: PersonButtonProps) {
  return (
    <Tappable onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} color={colors.onNavyAccent} />
      <View style={styles.words}>
        <Text variant="button" color="onNavy">
          {name}
        </Text>
        <Text variant="caption" color="onNavyMuted">
          {detail}
        </Text>
        {!!note && (
          <Text variant="label" color="onNavyAccent">
            {note}
          </Text>
        )}
      </View>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.onNavy} />
      ) : (
        <Icon name="chevron-forward" size={18} color={colors.onNavyMuted} />
      )}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.navyRaised,
  },
  words: { flex: 1 },
})
