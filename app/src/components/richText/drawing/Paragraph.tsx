import {
  latexToText,
  scriptAsText,
  typedWordsOf,
  type Formula,
  type TextMarks,
  type RichInline,
  type RichParagraph,
} from '@hybrid-school/core'
import { Linking, Platform, StyleSheet, Text as Span, View } from 'react-native'
import { heldFormula } from '../../../api/formulae'
import { FormulaPicture, LINES_GROW, OffTheLine } from '../../../platform/typeset'
import { colors, fonts, space, typeScale, type TextVariant } from '../../../theme'
import { Text } from '../../ui'
import { directionOf, type RichTextLook } from '../PlainText'
import { FORMULA_SCALE, lineHeightFor, sidesOf } from './measure'
import { CODE_FONT, useSetting, type Setting } from './setting'
import { Sideways } from './Sideways'

/** Where all the lines of a paragraph are one height, a formula that needs more of it stands alone. */
const TALLEST_LINE = 2.4
const VARIANT_OF_RANK: TextVariant[] = ['heading', 'heading', 'section', 'button']
const LEADING_PUNCTUATION = /^[.,;:?!)،؟]* ?/

function drawFormula(formula: Formula, { size, color }: Setting, inline: boolean, key?: number) {
  const held = heldFormula(formula)
  if (!held) return undefined
  return (
    <FormulaPicture
      key={key}
      {...held}
      size={size * FORMULA_SCALE}
      color={colors[color]}
      inline={inline}
    />
  )
}

/** A formula on a line of its own. With no drawing, it shows as it would be typed. */
export function FormulaLine({ formula, after }: { formula: Formula; after?: string }) {
  const setting = useSetting()
  const { variant, color, size, room } = setting
  const line = (
    <View style={[styles.formulaLine, formula.display && styles.centred]}>
      {drawFormula(formula, setting, false) ?? (
        <Text {...{ variant, color }} style={styles.italic}>
          {latexToText(formula.latex)}
        </Text>
      )}
      {!!after && <Text {...{ variant, color }}>{after}</Text>}
    </View>
  )
  return sidesOf(formula, size).width > room ? <Sideways>{line}</Sideways> : line
}

const linkTo = (href: string) =>
  Platform.OS === 'web'
    ? { href, hrefAttrs: { target: '_blank', rel: 'noreferrer' } }
    : { onPress: () => void Linking.openURL(href).catch(() => undefined) }

const styleOf = (marks: TextMarks) => [
  marks.bold && styles.bold,
  marks.italic && styles.italic,
  marks.underline && styles.underline,
  marks.strike && styles.strike,
  marks.code && styles.code,
  !!marks.href && styles.link,
]

function drawInline(inline: RichInline, key: number, setting: Setting) {
  if ('formula' in inline) {
    const { formula } = inline
    return (
      drawFormula(formula, setting, true, key) ?? (
        <Span key={key} style={styles.italic}>
          {latexToText(formula.latex)}
        </Span>
      )
    )
  }
  const { marks, text } = inline
  if (Object.keys(marks).length === 0) return text
  const link = !!marks.href &&
    !setting.inControl && { role: 'link' as const, ...linkTo(marks.href) }
  const span = (
    <Span key={key} style={styleOf(marks)} {...link}>
      {text}
    </Span>
  )
  if (!marks.script) return span
  const around = { ...typeScale[setting.variant], color: colors[setting.color] }
  return (
    <OffTheLine key={key} script={marks.script} style={around}>
      {span}
    </OffTheLine>
  )
}

type Part = { inlines: RichInline[] } | { formula: Formula; after?: string }

/** Takes out the formulae that do not fit in a line, each with the full stop that follows it. */
function partsOf(inlines: RichInline[], { size, room }: Setting) {
  const standsAlone = (formula: Formula) =>
    sidesOf(formula, size).width > room ||
    (!LINES_GROW && lineHeightFor(formula, size) > TALLEST_LINE * size)
  const parts: Part[] = []
  for (const inline of inlines) {
    const last = parts[parts.length - 1]
    if ('formula' in inline && standsAlone(inline.formula)) parts.push(inline)
    else if (last && 'inlines' in last) last.inlines.push(inline)
    else if (last && 'text' in inline) {
      const [after] = LEADING_PUNCTUATION.exec(inline.text)!
      const text = inline.text.slice(after.length).replace(/^\n/, '')
      if (after.trim()) parts[parts.length - 1] = { ...last, after: after.trim() }
      if (text) parts.push({ inlines: [{ ...inline, text }] })
    } else parts.push({ inlines: [inline] })
  }
  return parts
}

/** What a phone's text must be told when it holds views: the room that they need, and what they say. */
function forViewsIn(inlines: RichInline[], { variant, size }: Setting) {
  const holdsViews = inlines.some((inline) => 'formula' in inline || inline.marks.script)
  if (LINES_GROW || !holdsViews) return {}
  const { fontSize, lineHeight } = typeScale[variant]
  const needed = inlines.map((inline) =>
    'formula' in inline ? (lineHeightFor(inline.formula, size) * fontSize) / size : 0,
  )
  const spoken = inlines.map((inline) => {
    if ('formula' in inline)
      return heldFormula(inline.formula)?.drawing.spoken ?? latexToText(inline.formula.latex)
    return inline.marks.script ? scriptAsText(inline.marks.script, inline.text) : inline.text
  })
  return {
    height: { lineHeight: Math.ceil(Math.max(lineHeight, ...needed)) },
    label: spoken.join(''),
  }
}

export function Paragraph({
  paragraph,
  level,
}: Pick<RichTextLook, 'level'> & { paragraph: RichParagraph }) {
  const outer = useSetting()
  const { rank } = paragraph
  const variant = (rank && VARIANT_OF_RANK[rank - 1]) || outer.variant
  const size = (outer.size * typeScale[variant].fontSize) / typeScale[outer.variant].fontSize
  const setting = { ...outer, variant, size }
  const direction = directionOf(typedWordsOf(paragraph))
  // The screen's own title is its only heading of level 1.
  const headingLevel = rank ? (rank > 2 ? 3 : 2) : level

  const parts = partsOf(paragraph.inlines, setting).map((part, at) => {
    if ('formula' in part) return <FormulaLine key={at} {...part} />
    const { height, label } = forViewsIn(part.inlines, setting)
    return (
      <Text
        key={at}
        {...{ variant, color: setting.color }}
        level={at ? undefined : headingLevel}
        aria-label={label}
        style={[direction, height]}
      >
        {part.inlines.map((inline, key) => drawInline(inline, key, setting))}
      </Text>
    )
  })
  return parts.length > 1 ? <View>{parts}</View> : parts[0]
}

const styles = StyleSheet.create({
  formulaLine: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
  },
  centred: { justifyContent: 'center' },
  // Each weight is a font of its own.
  bold: { fontFamily: fonts.bold },
  italic: { fontStyle: 'italic' },
  underline: { textDecorationLine: 'underline' },
  strike: { textDecorationLine: 'line-through' },
  code: { fontFamily: CODE_FONT, backgroundColor: colors.divider },
  link: { color: colors.accentText, textDecorationLine: 'underline' },
})
