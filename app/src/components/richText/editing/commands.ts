import { htmlOfPlainText, isRichText, t } from '@hybrid-school/core'
import { createNodeFromContent, type Editor } from '@tiptap/core'
import { Slice, type Node } from '@tiptap/pm/model'
import { NodeSelection } from '@tiptap/pm/state'
import type { Pasted } from './clipboard'
import { htmlOf } from './nodes'
import type { HeavyParts } from './parts'
import type { EditorProps } from './types'

export const KEEP_SPACES = { preserveWhitespace: true }

export function contentOf(value: string, use: EditorProps['use']) {
  // An essay written through the API may be plain text, in which "a<b" is no tag.
  if (use !== 'compact' && !isRichText(value)) return htmlOfPlainText(value)
  // The editor's tables have no caption, and would make a cell of one.
  return value.replace(/<table>\s*<caption>(.*?)<\/caption>/gs, '<p>$1</p><table>')
}

export function selectedNode({ state: { selection } }: Editor) {
  return selection instanceof NodeSelection ? selection.node : undefined
}

/** Puts a formula, picture or sound in place of the selection, and selects it. */
export const insertSelected = (editor: Editor, type: string, attrs: object) =>
  editor.commands.command(({ tr }) => {
    tr.replaceSelectionWith(editor.schema.nodes[type]!.create(attrs), false)
    const { nodeBefore } = tr.selection.$from
    if (nodeBefore?.type.name !== type) return true
    return !!tr.setSelection(NodeSelection.create(tr.doc, tr.selection.from - 1))
  })

export const changeSelected = (editor: Editor, attrs: object) =>
  editor.commands.command(({ tr }) => {
    for (const [name, value] of Object.entries(attrs)) {
      tr.setNodeAttribute(tr.selection.from, name, value)
    }
    return true
  })

/** The place in the document of a character of its plain text, which has a paragraph to a line. */
export function positionOf({ state: { doc } }: Editor, offset: number) {
  const text = doc.textBetween(0, doc.content.size, '\n')
  return offset + text.slice(0, offset).split('\n').length
}

export async function insertPasted(
  editor: Editor,
  pasted: Pasted,
  field: EditorProps,
  parts: HeavyParts,
) {
  try {
    const { convertPasted, splitIntoSections } = await parts.pasting()
    const { html, notices } = await convertPasted(pasted, field.use === 'essay', field)
    if (editor.isDestroyed) return
    const { content } = createNodeFromContent(html, editor.schema, { slice: false }) as Node
    const slice = Slice.maxOpen(content, false)
    if (html) editor.view.dispatch(editor.state.tr.replaceSelection(slice).scrollIntoView())

    const [first = '', ...rest] = field.onOverflow ? splitIntoSections(htmlOf(editor)) : []
    if (rest.length > 0) {
      // Undoing the cut alone would leave the rest both here and in the new blocks.
      editor.chain().setMeta('addToHistory', false).setContent(first).focus('start').run()
      field.onOverflow?.(rest)
      notices.unshift(
        t('This long text is now {count, plural, other {# parts}}, so that each opens quickly.', {
          count: rest.length + 1,
        }),
      )
    }
    if (notices.length > 0) field.onNotice(notices.join(' '))
  } catch {
    field.onNotice(t('That could not be pasted. Check your connection, and paste it again.'))
  }
}
