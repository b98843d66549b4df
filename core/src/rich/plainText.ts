import { formulaOf } from './formulae'
import { latexToText } from './latexText'
import { scanHtml } from './scan'
import { isOrdinal, scriptAsText, type Script } from './scripts'
import { isBlockTag, type TextFormat } from './vocabulary'

/** What a reader sees of HTML, with a line for each paragraph and each cell. A picture gives its description. */
export function htmlToPlainText(html: string): string {
  const lines: string[] = []
  let line = ''
  let script: { name: Script; text: string } | undefined
  let inFormula = false

  const add = (text: string) => (script ? (script.text += text) : (line += text))
  function endScript() {
    if (!script) return
    const { name, text } = script
    line += name === 'sup' && isOrdinal(line, text) ? text : scriptAsText(name, text)
    script = undefined
  }
  function endLine() {
    endScript()
    if (line.trim()) lines.push(line)
    line = ''
  }

  scanHtml(html, {
    open(tag, attributes) {
      const formula = formulaOf(tag, attributes)
      const label = tag === 'img' ? attributes.alt : tag === 'audio' && attributes.title
      const ownLine = isBlockTag(tag) || !!formula?.display || !!label
      inFormula = !!formula
      if (ownLine) endLine()
      if (formula) add(latexToText(formula.latex))
      if (label) add(label)
      if (ownLine) endLine()
      if (tag === 'sup' || tag === 'sub') {
        endScript()
        script = { name: tag, text: '' }
      }
    },
    close(tag) {
      inFormula = false
      if (isBlockTag(tag)) endLine()
      else if (tag === 'sup' || tag === 'sub') endScript()
    },
    text: (text) => inFormula || add(text),
  })
  endLine()
  return lines.join('\n')
}

/** A text in either format as plain words, for search, lists and labels. */
export const readableText = (text: string, format: TextFormat | null = 'text') =>
  format === 'html' ? htmlToPlainText(text) : text
