import Ionicons from '@expo/vector-icons/Ionicons'
import { colors } from '../../theme'

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: string
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = colors.text }: IconProps) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />
}
