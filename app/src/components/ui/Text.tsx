import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { colors, typeScale, type ColorName, type TextVariant } from '../../theme'

const DEFAULT_COLOR: Partial<Record<TextVariant, ColorName>> = {
  caption: 'muted',
  eyebrow: 'accentText',
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  centered?: boolean
  /** Makes this a heading for screen readers. */
  level?: 1 | 2 | 3
}

export function Text({ variant = 'body', color, centered, level, style, ...rest }: TextProps) {
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        typeScale[variant],
        { color: colors[color ?? DEFAULT_COLOR[variant] ?? 'text'], flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  )
}
