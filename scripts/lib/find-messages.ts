import type { ExtractedMessage } from '@lingui/conf'
import ts from 'typescript'
import { placeholdersOf } from './message-shape'

const MARKERS = ['t', 'phrase']
const NOTE = /^\/\* translators: (.+) \*\//s

/** Types cannot see inside a message, and Lingui leaves a blank where a value is missing. */
function checkValues(text: string, values?: ts.Expression) {
  const needed = placeholdersOf(text)
  if (values && !ts.isObjectLiteralExpression(values)) throw new Error('Write its values out.')
  const given = values?.properties.map(({ name }) => name?.getText()) ?? []
  const missing = needed.find((name) => !given.includes(name))
  if (missing) throw new Error(`It is given no {${missing}}.`)
}

const isPiecedTogether = (node: ts.Expression): boolean =>
  ts.isConditionalExpression(node)
    ? [node.whenTrue, node.whenFalse].some(
        (way) => ts.isStringLiteralLike(way) || isPiecedTogether(way),
      )
    : ts.isTemplateExpression(node)

/** The messages that a source file gives to `t` and `phrase`. Throws on one that could not be shown. */
export function findMessages(filename: string, code: string) {
  const source = ts.createSourceFile(filename, code, ts.ScriptTarget.Latest, true)
  const messages: ExtractedMessage[] = []
  function visit(node: ts.Node) {
    ts.forEachChild(node, visit)
    if (!ts.isCallExpression(node) || !MARKERS.includes(node.expression.getText())) return
    const [first, values] = node.arguments
    if (!first || ts.isIdentifier(first)) return
    const line = source.getLineAndCharacterOfPosition(first.getStart()).line + 1
    try {
      if (isPiecedTogether(first)) throw new Error('Give each whole message a call of its own.')
      if (!ts.isStringLiteralLike(first)) return
      checkValues(first.text, values)
    } catch (error) {
      throw new Error(`${filename}:${line}: ${(error as Error).message}`)
    }
    const comment = NOTE.exec(first.getFullText().trim())?.[1]
    messages.push({ id: first.text, message: first.text, comment, origin: [filename, line] })
  }
  visit(source)
  return messages
}
