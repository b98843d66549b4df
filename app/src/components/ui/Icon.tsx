import Ionicons from '@expo/vector-icons/Ionicons'
import { memo } from 'react'
import { StyleSheet, Text } from 'react-native'
import { colors } from '../../theme'

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: string
}

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color = colors.text }: IconProps) {
  // The library's own component is three deep, to wait for a font that the app loads at its start.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, { fontSize: size, color }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  )
})

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily() } })
