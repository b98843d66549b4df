import { CONTENT_LIMITS, isRichText, phrase } from '@hybrid-school/core'
import sanitizeHtml from 'sanitize-html'
import type { Scope } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'

const RULES: sanitizeHtml.IOptions = {
  allowedTags: [
    ...['p', 'br', 'hr', 'h1', 'h2', 'h3', 'h4', 'blockquote', 'pre', 'code', 'ul', 'ol', 'li'],
    ...['strong', 'b', 'em', 'i', 'u', 's', 'sub', 'sup', 'a'],
    ...['table', 'thead', 'tbody', 'tr', 'th', 'td'],
  ],
  allowedAttributes: { a: ['href'], ol: ['start'] },
  allowedSchemes: ['https', 'http', 'mailto'],
  allowProtocolRelative: false,
  // Otherwise the lines of pasted text would run together.
  transformTags: { div: 'p', h5: 'h4', h6: 'h4' },
}

/** Keeps text and its formatting; drops whatever could run, or fetch from another server. */
function cleanHtml(html: string) {
  const clean = sanitizeHtml(html, RULES)
  // Text with no tags is shown as typed, so its escapes would show too.
  return /[&<]/.test(clean) && !isRichText(clean) ? `<p>${clean}</p>` : clean
}

/** In clean HTML, each `<` starts a tag and each `&` an escape. */
const textLength = (clean: string) => clean.replace(/<[^>]*>/g, '').replace(/&\w+;/g, '&').length

/** The HTML to store for a class's texts, by the place of their blocks. It can run on a worker thread. */
export async function cleanTexts(_scope: Scope, texts: Map<number, string>) {
  const limit = CONTENT_LIMITS.textCharacters
  const cleaned = new Map<number, string>()
  for (const [index, html] of texts) {
    const clean = cleanHtml(html)
    if (textLength(clean) > limit) {
      throw new ApiError(
        'invalid_request',
        phrase('Use at most {most} characters.', { most: limit }),
        { field: `blocks.${index}.html` },
      )
    }
    cleaned.set(index, clean)
  }
  return cleaned
}
