import {
  mediaIn,
  richTextsOf,
  withoutKey,
  type MediaKind,
  type RichContent,
} from '@hybrid-school/core'
import { contentOf } from '../items/content'
import type { ItemRow } from '../items/tables'
import type { ShownIn } from './tables'

/** One place where an item names an upload. */
export interface MediaUse {
  kind: MediaKind
  mediaUrl: string
  field: string
  shownIn: ShownIn
}

const inTexts = (content: RichContent) =>
  richTextsOf(content).flatMap(({ html, field }) => mediaIn(html).map((it) => ({ ...it, field })))

/** Those of its blocks first, in their order. */
export function mediaUsesOf(item: ItemRow): MediaUse[] {
  const content = contentOf(item)
  const inBlocks = content.blocks.flatMap(({ type, mediaUrl }, index) =>
    mediaUrl ? { kind: type as MediaKind, mediaUrl, field: `blocks.${index}.mediaUrl` } : [],
  )
  const all = [...inBlocks, ...inTexts(content)]
  const open =
    item.itemType === 'test' && all.length > 0
      ? inTexts({ ...content, questions: content.questions.map(withoutKey) })
      : all
  const openUrls = new Set(open.map(({ mediaUrl }) => mediaUrl))
  return all.map((use) => ({ ...use, shownIn: openUrls.has(use.mediaUrl) ? 'content' : 'key' }))
}
