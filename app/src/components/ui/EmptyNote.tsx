import { StyleSheet, View } from 'react-native'
import { radius, space, tones, type Tone } from '../../theme'
import { Button, type ButtonProps } from './Button'
import { Card } from './Card'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface EmptyNoteProps {
  icon: IconName
  title: string
  detail?: string
  tone?: Tone
  action?: ButtonProps
}

/** Stands where content would be, and says what to do next. */
export function EmptyNote({ icon, title, detail, tone = 'accent', action }: EmptyNoteProps) {
  return (
    <Card style={styles.card}>
      <View style={[styles.disc, { backgroundColor: tones[tone].fill }]}>
        <Icon name={icon} size={24} color={tones[tone].text} />
      </View>
      <Text variant="section" centered>
        {title}
      </Text>
      {!!detail && (
        <Text color="muted" centered>
          {detail}
        </Text>
      )}
      {action && <Button compact style={styles.action} {...action} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm, padding: space.xl },
  disc: {
    width: 52,
    height: 52,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { marginTop: space.xs },
})
