import { hasRightToLeft, runsRightToLeft } from '@hybrid-school/core'
import { StyleSheet, View } from 'react-native'
import type { ColorName, TextVariant } from '../../theme'
import { Text } from '../ui'

export interface RichTextLook {
  variant?: TextVariant
  color?: ColorName
  /** Makes the first paragraph a heading for screen readers. */
  level?: 1 | 2 | 3
  /** Inside a control, such as an option, which takes the taps: pictures and links do not. */
  inControl?: boolean
}

export const directionOf = (paragraph: string) => runsRightToLeft(paragraph) && styles.rightToLeft

/** A text that runs one way throughout needs no cutting up. */
export const paragraphsOf = (text: string) => (hasRightToLeft(text) ? text.split('\n') : [text])

/** Text as it was typed. Each of its paragraphs runs in its own direction. */
export function PlainText({ text, ...look }: RichTextLook & { text: string }) {
  const { variant = 'reading', color, level } = look
  const paragraphs = paragraphsOf(text).map((paragraph, at) => (
    <Text
      key={at}
      {...{ variant, color }}
      level={at ? undefined : level}
      style={directionOf(paragraph)}
    >
      {paragraph || (at ? ' ' : '')}
    </Text>
  ))
  return paragraphs.length > 1 ? <View style={styles.lines}>{paragraphs}</View> : paragraphs[0]
}

const styles = StyleSheet.create({
  lines: { flexShrink: 1 },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
})
