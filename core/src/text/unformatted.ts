const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\u00a0': '&nbsp;' }
const CHARACTERS = Object.fromEntries(Object.entries(ENTITIES).map(([each, name]) => [name, each]))

const PARAGRAPH = /<p(?: dir="auto")?>([^<]*)<\/p>/g
const ONE_PLAIN_LINE = /^<p>[^<&]*<\/p>$/

/** Plain text as HTML, a paragraph for each line. */
export function htmlOfPlainText(text: string) {
  if (text === '') return ''
  const escaped = text.replace(/[&<>\u00a0]/g, (each) => ENTITIES[each as keyof typeof ENTITIES])
  return `<p>${escaped.replace(/\r?\n/g, '</p><p>')}</p>`
}

/** The reverse of `htmlOfPlainText`. Undefined if plain text would lose anything. */
export function plainTextIfUnformatted(html: string) {
  if (!/[<&]/.test(html)) return html
  if (ONE_PLAIN_LINE.test(html)) return html.slice('<p>'.length, -'</p>'.length)
  const text = html.includes('<') ? html.replace(PARAGRAPH, '\n$1').replace(/^\n/, '') : html
  if (/<|&(?!(?:amp|lt|gt|nbsp);)/.test(text)) return undefined
  return text.replace(/&\w+;/g, (name) => CHARACTERS[name] ?? name)
}
