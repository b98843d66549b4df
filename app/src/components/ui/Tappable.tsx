import type { KeyboardEvent } from 'react'
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { motion } from '../../theme'
import { oncePerTap } from './doubleTap'
import { useReducedMotion } from './reducedMotion'

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void
  /** Every tap counts, however quick, as on Next. Otherwise a double tap is one tap. */
  repeatable?: boolean
  style?: StyleProp<ViewStyle>
}

/** react-native-web gives the space bar to buttons only; radios, checkboxes and tabs need it too. */
function pressOnSpace(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== ' ' || event.target !== event.currentTarget) return
  event.preventDefault()
  if (!event.repeat) event.currentTarget.click()
}

/** The base of every control: a button by default, and it shows that it was pressed. */
export function Tappable({
  style,
  role = 'button',
  repeatable = role === 'checkbox',
  onPress,
  ...rest
}: TappableProps) {
  const still = useReducedMotion()
  return (
    <Pressable
      role={role}
      {...(role !== 'button' && Platform.OS === 'web' && { onKeyDown: pressOnSpace })}
      {...rest}
      onPress={oncePerTap(onPress, repeatable)}
      style={({ pressed }) => [style, pressed && styles.dimmed, pressed && !still && styles.shrunk]}
    />
  )
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: motion.pressedScale }] },
})
