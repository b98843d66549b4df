import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import {
  colors,
  sheetOf,
  TEXT_SCALE,
  typeScale,
  type ColorName,
  type TextVariant,
} from '../../theme'

const DEFAULT_COLOR: Partial<Record<TextVariant, ColorName>> = {
  caption: 'muted',
  eyebrow: 'accentText',
}

/** Large type grows less than body text, or one word would be wider than a phone. */
const MOST_GROWTH: Partial<Record<TextVariant, number>> = { title: 1.3, heading: 1.6, section: 1.7 }

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  centered?: boolean
  /** Makes this a heading for screen readers. */
  level?: 1 | 2 | 3
}

/** Browsers ignore `maxFontSizeMultiplier`, so there the limit is applied here. */
function limited(variant: TextVariant, most?: number) {
  if (!most || most >= TEXT_SCALE) return null
  const { fontSize, lineHeight } = typeScale[variant]
  return { fontSize: (fontSize * most) / TEXT_SCALE, lineHeight: (lineHeight * most) / TEXT_SCALE }
}

export function Text({ variant = 'body', color, centered, level, style, ...rest }: TextProps) {
  const most = rest.maxFontSizeMultiplier ?? MOST_GROWTH[variant]
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      maxFontSizeMultiplier={most}
      style={[
        variants[variant],
        inks[color ?? DEFAULT_COLOR[variant] ?? 'text'],
        styles.text,
        centered && styles.centered,
        limited(variant, most),
        style,
      ]}
    />
  )
}

const variants = StyleSheet.create(typeScale)
const inks = sheetOf(colors, (color) => ({ color }))
const styles = StyleSheet.create({ text: { flexShrink: 1 }, centered: { textAlign: 'center' } })
