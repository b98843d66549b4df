import { pathOf } from '@hybrid-school/core'
import { Text, View } from 'react-native'
import Svg, { Path, Text as SvgText } from 'react-native-svg'
import {
  boxOf,
  paintOf,
  SCRIPT_SCALE,
  type FormulaPictureProps,
  type LinesGrow,
  type OffTheLineProps,
} from './typeset.types'

export const LINES_GROW: LinesGrow = false

/** As a share of the text's size: how far below the baseline the foot of a power or an index is. */
const DROP = { sup: -0.18, sub: 0.42 }

export function FormulaPicture({ drawing, shapes, size, color, inline }: FormulaPictureProps) {
  const { width, height, depth, viewBox } = boxOf(drawing, size)
  // A view in a text stands on the baseline, so what is below that hangs out of the view.
  return (
    <View
      accessible
      role="img"
      aria-label={drawing.spoken}
      style={{ width, height: inline ? height - depth : height }}
    >
      <Svg width={width} height={height} viewBox={viewBox}>
        {drawing.layers.map((layer, at) => (
          <Path key={at} d={pathOf(layer, shapes)} {...paintOf(layer, color)} />
        ))}
        {drawing.words.map(({ text, x, y, size: fontSize }, at) => (
          <SvgText key={at} {...{ x, y, fontSize }} fill={color}>
            {text}
          </SvgText>
        ))}
      </Svg>
    </View>
  )
}

/** A text cannot raise part of itself, but it can hold a view that is moved. */
export function OffTheLine({ script, style, children }: OffTheLineProps) {
  const { fontSize } = style
  return (
    <View style={{ transform: [{ translateY: DROP[script] * fontSize }] }}>
      <Text style={[style, { fontSize: fontSize * SCRIPT_SCALE, lineHeight: fontSize }]}>
        {children}
      </Text>
    </View>
  )
}
