import * as z from 'zod'

/** How a text is written: as typed, or in the HTML of this vocabulary. */
export const TextFormat = z.enum(['text', 'html'])
export type TextFormat = z.infer<typeof TextFormat>

interface TagRule {
  /** It starts a line of its own. */
  block?: true
  attributes?: string[]
  /** Students cannot upload, and a link of theirs would lead a teacher anywhere. */
  staffOnly?: true
}

const BLOCK: TagRule = { block: true }
const CELL: TagRule = { block: true, attributes: ['colspan', 'rowspan'] }

/** All that rich text may hold, in blocks, questions, passages and essays. */
export const RICH_TAGS: Record<string, TagRule> = {
  ...{ p: BLOCK, br: BLOCK, hr: BLOCK, h1: BLOCK, h2: BLOCK, h3: BLOCK, h4: BLOCK },
  ...{ blockquote: BLOCK, pre: BLOCK, ul: BLOCK, li: BLOCK },
  ol: { block: true, attributes: ['start'] },
  ...{ table: BLOCK, caption: BLOCK, thead: BLOCK, tbody: BLOCK, tr: BLOCK, th: CELL, td: CELL },
  ...{ strong: {}, b: {}, em: {}, i: {}, u: {}, s: {}, sub: {}, sup: {}, code: {} },
  // A formula. With data-display="block" it stands on a line of its own.
  span: { attributes: ['data-latex', 'data-display'] },
  a: { attributes: ['href'], staffOnly: true },
  img: { attributes: ['src', 'alt', 'width', 'height'], staffOnly: true },
  audio: { attributes: ['src', 'title'], staffOnly: true },
}

/** Tags from elsewhere, and ours that they become. Otherwise their lines would run together. */
export const TAG_SYNONYMS: Record<string, string> = {
  ...{ div: 'p', figcaption: 'p', dt: 'p', dd: 'p', h5: 'h4', h6: 'h4', tfoot: 'tbody' },
  ...{ del: 's', strike: 's', ins: 'u', kbd: 'code', tt: 'code', var: 'em' },
}

/** What is inside these is no part of the text. */
export const HIDDEN_TAGS = ['script', 'style']

export const LINK_SCHEMES = ['https', 'http', 'mailto']

export const isAllowedLink = (href: string) =>
  LINK_SCHEMES.some((scheme) => href.toLowerCase().startsWith(`${scheme}:`))

const RULES = new Map([
  ...Object.entries(RICH_TAGS),
  ...Object.entries(TAG_SYNONYMS).map(([name, ours]) => [name, RICH_TAGS[ours]!] as const),
])

export const isBlockTag = (name: string) => RULES.get(name)?.block === true

// An opening tag proves nothing: "a<b and c>d" is ordinary mathematics.
const RICH_TEXT = new RegExp(
  `</(?:${Object.keys(RICH_TAGS).join('|')}|div|h5|h6|mark)>|<br ?/?>|<img [^<>]*src="/media/`,
  'i',
)

/** For essays and text blocks, which name no format. Any that is not HTML is shown as typed. */
export const isRichText = (text: string) => RICH_TEXT.test(text)

export const formatOf = (text: string): TextFormat => (isRichText(text) ? 'html' : 'text')
