import { essayPlainText, isRichText } from '@hybrid-school/core'
import { Text } from '../ui'
import { onDemandModule } from './onDemandModule'

const viewer = onDemandModule(() => import('./HtmlView'))

export const preloadRichText = viewer.preload

/** Formatted text, or plain text as it was typed. Until the renderer loads, the words show plain. */
export function RichText({ html }: { html: string }) {
  const { module } = viewer.useModule()
  if (module && isRichText(html)) return <module.HtmlView html={html} />
  return <Text variant="reading">{essayPlainText(html)}</Text>
}
