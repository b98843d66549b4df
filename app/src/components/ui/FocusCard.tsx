import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, space } from '../../theme'
import { Button, type ButtonProps } from './Button'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface FocusCardProps {
  eyebrow?: string
  title: string
  detail?: string
  icon?: IconName
  action?: ButtonProps
  children?: ReactNode
}

/** The one navy card of a screen: its most important fact, and its main action. */
export function FocusCard({ eyebrow, title, detail, icon, action, children }: FocusCardProps) {
  return (
    <View style={styles.card}>
      <View style={styles.glow} />
      <View style={styles.top}>
        <View style={styles.words}>
          {!!eyebrow && (
            <Text variant="eyebrow" color="onNavyAccent">
              {eyebrow}
            </Text>
          )}
          <Text variant="heading" color="onNavy">
            {title}
          </Text>
        </View>
        {icon && <Icon name={icon} color={colors.accent} />}
      </View>
      {!!detail && <Text color="onNavyMuted">{detail}</Text>}
      {children}
      {action && <Button variant="accent" style={styles.action} {...action} />}
    </View>
  )
}

const GLOW_RADIUS = 85

const styles = StyleSheet.create({
  card: {
    padding: space.xl,
    gap: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.navy,
    overflow: 'hidden',
  },
  // A quarter circle. A browser can scroll the card sideways to anything that reaches past its edge.
  glow: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: GLOW_RADIUS,
    height: GLOW_RADIUS,
    borderBottomLeftRadius: GLOW_RADIUS,
    backgroundColor: colors.glow,
  },
  top: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: space.sm },
  action: { marginTop: space.xs },
})
