import { formatOf, readableText, type TextFormat } from '@hybrid-school/core'
import { onDemandModule } from './onDemandModule'
import { PlainText, type RichTextLook } from './PlainText'

const viewer = onDemandModule(() => import('./drawing/HtmlView'))

export const preloadRichText = viewer.preload

/** A question's text says its format. That of an essay or a text block, given as `html`, is seen from it. */
type Source = { text: string; format?: TextFormat | null } | { html: string; isEssay?: boolean }

function Formatted({ html, ...look }: RichTextLook & { html: string; isEssay?: boolean }) {
  const { module } = viewer.useModule()
  if (module) return <module.HtmlView key={html} html={html} {...look} />
  return <PlainText {...look} text={readableText(html, 'html')} />
}

/** Formatted text, or plain text as it was typed. Until the renderer loads, the words show plain. */
export function RichText(props: Source & RichTextLook) {
  const [text, format] =
    'html' in props ? [props.html, formatOf(props.html)] : [props.text, props.format]
  return format === 'html' ? (
    <Formatted {...props} html={text} />
  ) : (
    <PlainText {...props} text={text} />
  )
}
