import type { TextStyle } from 'react-native'

export const fonts = {
  heading: 'SpaceGrotesk_700Bold',
  body: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
} as const

export const typeScale = {
  title: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 26 },
  section: { fontFamily: fonts.heading, fontSize: 18, lineHeight: 24 },
  /** Lesson text, options and what people type: at 16, iOS Safari does not zoom in on a field. */
  reading: { fontFamily: fonts.body, fontSize: 16, lineHeight: 24 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.body, fontSize: 14, lineHeight: 21 },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fonts.body, fontSize: 12, lineHeight: 17 },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typeScale
