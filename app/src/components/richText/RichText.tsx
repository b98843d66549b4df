import { formatOf, readableText, type TextFormat } from '@hybrid-school/core'
import type { ReactNode } from 'react'
import type { ColorName, TextVariant } from '../../theme'
import { Text } from '../ui'
import { onDemandModule } from './onDemandModule'

const viewer = onDemandModule(() => import('./HtmlView'))

export const preloadRichText = viewer.preload

export interface RichTextLook {
  variant?: TextVariant
  color?: ColorName
  /** Makes the first paragraph a heading for screen readers. */
  level?: 1 | 2 | 3
  /** Inside a control, such as an option, which takes the taps: pictures and links do not. */
  inControl?: boolean
  /** What stands in the line in place of `[[1]]`, `[[2]]` and so on. */
  renderGap?(number: number): ReactNode
}

/** A question's text says its format. That of an essay or a text block, given as `html`, is seen from it. */
type Source = { text: string; format?: TextFormat | null } | { html: string }

/** Formatted text, or plain text as it was typed. Until the renderer loads, the words show plain. */
export function RichText(props: Source & RichTextLook) {
  const { module } = viewer.useModule()
  const { text, format } =
    'html' in props ? { text: props.html, format: formatOf(props.html) } : props
  if (module && format === 'html') return <module.HtmlView html={text} />
  const { variant = 'reading', color, level } = props
  return <Text {...{ variant, color, level }}>{readableText(text, format)}</Text>
}
