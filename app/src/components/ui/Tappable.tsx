import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { motion } from '../../theme'
import { useReducedMotion } from './reducedMotion'

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a button by default, and it shows that it was pressed. */
export function Tappable({ style, role = 'button', ...rest }: TappableProps) {
  const still = useReducedMotion()
  return (
    <Pressable
      role={role}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.dimmed, pressed && !still && styles.shrunk]}
    />
  )
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: motion.pressedScale }] },
})
