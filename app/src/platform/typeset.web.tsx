import { pathOf } from '@hybrid-school/core'
import {
  boxOf,
  paintOf,
  SCRIPT_SCALE,
  type FormulaPictureProps,
  type LinesGrow,
  type OffTheLineProps,
} from './typeset.types'

export const LINES_GROW: LinesGrow = true

/** So that fractions on neighbouring lines do not touch. */
const AIR = 2

// The browser's own elements: react-native-svg, which the charts share, would join the first load.
export function FormulaPicture({ drawing, shapes, size, color, inline }: FormulaPictureProps) {
  const { width, height, depth, viewBox } = boxOf(drawing, size)
  const onBaseline = inline && { marginBlock: AIR, verticalAlign: -depth - AIR }
  return (
    <svg
      role="img"
      aria-label={drawing.spoken}
      {...{ width, height, viewBox }}
      style={{ flex: 'none', overflow: 'visible', direction: 'ltr', ...onBaseline }}
    >
      {drawing.layers.map((layer, at) => (
        <path key={at} d={pathOf(layer, shapes)} {...paintOf(layer, color)} />
      ))}
      {drawing.words.map(({ text, x, y, size: fontSize }, at) => (
        <text key={at} {...{ x, y, fontSize }} fill={color} fontFamily="serif">
          {text}
        </text>
      ))}
    </svg>
  )
}

export function OffTheLine({ script: Script, style, children }: OffTheLineProps) {
  return (
    <Script style={{ fontSize: style.fontSize * SCRIPT_SCALE, lineHeight: 0 }}>{children}</Script>
  )
}
