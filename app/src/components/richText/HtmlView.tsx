import { essayPlainText, nestsTooDeeply } from '@hybrid-school/core'
import RenderHtml, { type MixedStyleRecord } from '@native-html/render'
import { memo } from 'react'
import { useWindowDimensions } from 'react-native'
import { colors, fonts, space, typeScale } from '../../theme'
import { Text } from '../ui'

// Each weight is a font of its own, so a weight on top of it would be faked.
const BOLD = { fontFamily: fonts.bold, fontWeight: 'normal' } as const
const SPACED = { marginTop: 0, marginBottom: space.md }
const HEADING = { ...SPACED, marginTop: space.xs, fontWeight: 'normal' } as const

const TAG_STYLES: MixedStyleRecord = {
  p: SPACED,
  ul: SPACED,
  ol: SPACED,
  li: { marginBottom: -space.xs, paddingLeft: space.xs },
  b: BOLD,
  strong: BOLD,
  h1: { ...HEADING, ...typeScale.heading },
  h2: { ...HEADING, ...typeScale.heading },
  h3: { ...HEADING, ...typeScale.section },
  a: { color: colors.accentText, textDecorationColor: colors.accentText },
  blockquote: {
    ...SPACED,
    marginLeft: 0,
    marginRight: 0,
    paddingLeft: space.md,
    paddingTop: space.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
}
const BASE_STYLE = { ...typeScale.reading, color: colors.text, marginBottom: -space.md }
const FONTS = Object.values(fonts)
/** Showing a text must never reach another host. */
const IGNORED_TAGS = ['img', 'picture']

export const HtmlView = memo(function HtmlView({ html }: { html: string }) {
  const { width } = useWindowDimensions()
  // An essay is never refused for its markup, so it can be deeper than the renderer can draw.
  if (nestsTooDeeply(html)) return <Text variant="reading">{essayPlainText(html)}</Text>
  return (
    <RenderHtml
      source={{ html }}
      contentWidth={width}
      baseStyle={BASE_STYLE}
      tagsStyles={TAG_STYLES}
      systemFonts={FONTS}
      ignoredDomTags={IGNORED_TAGS}
      enableCSSInlineProcessing={false}
    />
  )
})
