import {
  CONTENT_LIMITS,
  formulaOf,
  isRichText,
  LINK_SCHEMES,
  mediaIdOf,
  phrase,
  RICH_TAGS,
  scanHtml,
  TAG_SYNONYMS,
  type Attributes,
  type RichField,
} from '@hybrid-school/core'
import type sanitizeHtml from 'sanitize-html'
import type { Scope } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'

/** Tags that show something which rich text cannot hold. To drop one would lose it unseen. */
const UNKEPT_TAGS = ['iframe', 'video', 'object', 'embed', 'svg', 'canvas']
const QUOTED_CHARACTERS = 80

const RULES: sanitizeHtml.IOptions = {
  allowedTags: Object.keys(RICH_TAGS),
  allowedAttributes: Object.fromEntries(
    Object.entries(RICH_TAGS).map(([tag, { attributes = [] }]) => [tag, attributes]),
  ),
  allowedSchemes: LINK_SCHEMES,
  allowProtocolRelative: false,
  transformTags: {
    ...TAG_SYNONYMS,
    span(tagName, attributes) {
      const formula = formulaOf(tagName, attributes)
      // A tag that is not allowed leaves its content behind.
      if (!formula) return { tagName: 'font', attribs: {} }
      const display = formula.display && { 'data-display': 'block' }
      return { tagName, attribs: { 'data-latex': formula.latex, ...display } }
    },
  },
}

function problemWith(tag: string, { src = '' }: Attributes) {
  if (tag === 'math') {
    return phrase('MathML cannot be kept. Give each formula as LaTeX, in a span with data-latex.')
  }
  if (UNKEPT_TAGS.includes(tag)) {
    return phrase('A text cannot hold “{tag}”. Remove it, or upload it as a picture or a video.', {
      tag,
    })
  }
  if ((tag !== 'img' && tag !== 'audio') || mediaIdOf(src)) return undefined
  return phrase(
    '{tag, select, img {The picture at “{address}” is not on this server} other {The sound at “{address}” is not on this server}}, and nothing is loaded from another host. Save it, then upload it here.',
    { tag, address: src.slice(0, QUOTED_CHARACTERS) },
  )
}

/** Keeps text and its formatting, drops whatever could run, and refuses what would be lost. */
function cleanHtml({ html, field }: RichField, sanitize: typeof sanitizeHtml) {
  scanHtml(html, {
    open(tag, attributes) {
      const problem = problemWith(tag, attributes)
      if (problem) throw new ApiError('invalid_request', problem, { field })
    },
  })
  const clean = sanitize(html, RULES)
  // A block with no tags is shown as typed, so its escapes would show too.
  const needsTags = field.startsWith('blocks.') && /[&<]/.test(clean) && !isRichText(clean)
  return needsTags ? `<p>${clean}</p>` : clean
}

/** In clean HTML, each `<` starts a tag and each `&` an escape. */
const textLength = (clean: string) => clean.replace(/<[^>]*>/g, '').replace(/&\w+;/g, '&').length

/** These texts as they are to be stored. It can run on a worker thread. */
export async function cleanTexts(_scope: Scope, texts: RichField[]) {
  // It would be a sixth of each thread's start, and few tasks need it.
  const { default: sanitize } = await import('sanitize-html')
  const most = CONTENT_LIMITS.textCharacters
  return texts.map((text): RichField => {
    const html = cleanHtml(text, sanitize)
    if (textLength(html) <= most) return { ...text, html }
    throw new ApiError('invalid_request', phrase('Use at most {most} characters.', { most }), {
      field: text.field,
    })
  })
}
