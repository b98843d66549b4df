import type { TextStyle } from 'react-native'
import { TEXT_SCALE } from './textScale'

export const fonts = {
  heading: 'SpaceGrotesk_700Bold',
  body: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
} as const

export const textSize = (fontSize: number, lineHeight: number) => ({
  fontSize: fontSize * TEXT_SCALE,
  lineHeight: lineHeight * TEXT_SCALE,
})

export const typeScale = {
  title: { fontFamily: fonts.heading, ...textSize(28, 34) },
  heading: { fontFamily: fonts.heading, ...textSize(20, 26) },
  section: { fontFamily: fonts.heading, ...textSize(18, 24) },
  /** Lesson text, options and what people type: at 16, iOS Safari does not zoom in on a field. */
  reading: { fontFamily: fonts.body, ...textSize(16, 24) },
  button: { fontFamily: fonts.bold, ...textSize(15, 21) },
  body: { fontFamily: fonts.body, ...textSize(14, 21) },
  strong: { fontFamily: fonts.bold, ...textSize(14, 21) },
  caption: { fontFamily: fonts.body, ...textSize(12, 17) },
  label: { fontFamily: fonts.bold, ...textSize(12, 16) },
  eyebrow: {
    fontFamily: fonts.bold,
    ...textSize(11, 16),
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typeScale
