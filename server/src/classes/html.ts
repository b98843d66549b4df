import { isRichText } from '@hybrid-school/core'
import sanitizeHtml from 'sanitize-html'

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
  nestingLimit: 30,
}

/** Keeps text and its formatting; drops whatever could run, or fetch from another server. */
export function cleanHtml(html: string) {
  const clean = sanitizeHtml(html, RULES)
  // Text with no tags is shown as typed, so its escapes would show too.
  return /[&<]/.test(clean) && !isRichText(clean) ? `<p>${clean}</p>` : clean
}
