import type { Formula } from './formulae'

export interface TextMarks {
  bold?: true
  italic?: true
  underline?: true
  strike?: true
  code?: true
  script?: 'sup' | 'sub'
  href?: string
}

export type RichInline = { text: string; marks: TextMarks } | { formula: Formula }

export interface RichParagraph {
  type: 'paragraph'
  inlines: RichInline[]
  /** Of a heading, from 1 to 4. */
  rank?: number
}

export interface RichPicture {
  type: 'picture'
  mediaUrl: string
  alt: string
  width?: number
  height?: number
}

export interface RichCell {
  /** How many columns it takes. */
  span: number
  isHeader: boolean
  /** It only carries on the cell above, which takes several rows. */
  continues: boolean
  blocks: RichBlock[]
}

/** Rich text as it is laid out, by the app and in a PDF alike. */
export type RichBlock =
  | RichParagraph
  | RichPicture
  | { type: 'formula'; formula: Formula }
  | { type: 'sound'; mediaUrl: string; title: string }
  | { type: 'code'; text: string }
  | { type: 'rule' }
  | { type: 'quote'; blocks: RichBlock[] }
  /** With a `start`, it is numbered. */
  | { type: 'list'; start?: number; items: RichBlock[][] }
  | { type: 'table'; rows: RichCell[][] }

function blocksInside(block: RichBlock): RichBlock[] {
  if (block.type === 'quote') return block.blocks
  if (block.type === 'list') return block.items.flat()
  return block.type === 'table' ? block.rows.flat().flatMap(({ blocks }) => blocks) : []
}

/** The blocks that hold no others, in reading order. */
export const leavesOf = (blocks: RichBlock[]): RichBlock[] =>
  blocks.flatMap((block) => {
    const inside = blocksInside(block)
    return inside.length > 0 ? leavesOf(inside) : block
  })

export const typedWordsOf = ({ inlines }: Pick<RichParagraph, 'inlines'>) =>
  inlines.map((inline) => ('text' in inline ? inline.text : '')).join('')
