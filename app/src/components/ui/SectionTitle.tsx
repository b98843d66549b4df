import { StyleSheet, View } from 'react-native'
import { space } from '../../theme'
import { Button, type ButtonProps } from './Button'
import { Text } from './Text'

interface SectionTitleProps {
  title: string
  note?: string
  action?: ButtonProps
}

export function SectionTitle({ title, note, action }: SectionTitleProps) {
  return (
    <View style={styles.line}>
      <Text variant="section" level={2}>
        {title}
      </Text>
      {!!note && <Text variant="caption">{note}</Text>}
      {action && <Button variant="link" style={styles.action} {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    marginTop: space.sm,
  },
  // Keeps a full touch target without making the line taller than a plain title.
  action: { marginVertical: -10 },
})
