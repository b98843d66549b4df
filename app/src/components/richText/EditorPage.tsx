'use dom'

import {
  countVisibleCharacters,
  inLocale,
  isRichText,
  phrase,
  t,
  type Locale,
  type Phrase,
} from '@hybrid-school/core'
import { Extension, getHTMLFromFragment } from '@tiptap/core'
import type { Node } from '@tiptap/pm/model'
import { Plugin } from '@tiptap/pm/state'
import { EditorContent, useEditor, useEditorState, type Editor } from '@tiptap/react'
import { StarterKit } from '@tiptap/starter-kit'
import type { DOMProps } from 'expo/dom'
import { useEffect, useRef, useState } from 'react'
import { EDITOR_CSS, scaledText } from './editorStyles'

interface Tool {
  label: Phrase
  /** The mark or node that it switches, which also styles its sign. */
  name: string
  sign: string
  toggle: (chain: ReturnType<Editor['chain']>) => { run(): boolean }
}

const TOOLS: Tool[] = [
  { label: phrase('Bold'), name: 'bold', sign: 'B', toggle: (chain) => chain.toggleBold() },
  { label: phrase('Italic'), name: 'italic', sign: 'I', toggle: (chain) => chain.toggleItalic() },
  {
    label: phrase('Underline'),
    name: 'underline',
    sign: 'U',
    toggle: (chain) => chain.toggleUnderline(),
  },
  {
    label: phrase(/* translators: a style of text */ 'Heading'),
    name: 'heading',
    sign: 'H',
    toggle: (chain) => chain.toggleHeading({ level: 2 }),
  },
  {
    label: phrase('Bullets'),
    name: 'bulletList',
    sign: '•',
    toggle: (chain) => chain.toggleBulletList(),
  },
  {
    label: phrase('Numbered list'),
    name: 'orderedList',
    sign: '1.',
    toggle: (chain) => chain.toggleOrderedList(),
  },
]

const FORMATS = StarterKit.configure({
  heading: { levels: [2, 3] },
  link: { autolink: false, openOnClick: false },
  horizontalRule: false,
  trailingNode: false,
})
const KEEP_SPACES = { preserveWhitespace: true }

/** Turns down, whole, an edit that would take the text over the limit, so that none is cut. */
function lengthLimit(maxCharacters: number, onRefused: () => void) {
  const lengthOf = (text: Node) =>
    countVisibleCharacters(getHTMLFromFragment(text.content, text.type.schema))
  const plugin = new Plugin({
    filterTransaction({ docChanged, doc }, before) {
      if (!docChanged) return true
      const length = lengthOf(doc)
      const fits = length <= maxCharacters || length <= lengthOf(before.doc)
      if (!fits) onRefused()
      return fits
    },
  })
  return Extension.create({ name: 'lengthLimit', addProseMirrorPlugins: () => [plugin] })
}

interface EditorPageProps {
  /** On a phone this page runs in a web view, whose copy of the catalogue knows no reader. */
  locale: Locale
  label: string
  value: string
  invalid: boolean
  maxCharacters?: number
  onChange: (html: string) => void
  onTooLong: () => void
  onFocus: () => void
  /** How much larger than usual the text is drawn. */
  textScale: number
  dom?: DOMProps
}

/** An essay written through the API may be plain text, in which "a<b" is no tag. */
function contentOf(value: string) {
  if (isRichText(value)) return value
  const paragraphs = value
    .split('\n')
    .map((text) => ({ type: 'paragraph', content: text ? [{ type: 'text', text }] : [] }))
  return { type: 'doc', content: paragraphs }
}

const htmlOf = (editor: Editor) => (editor.isEmpty ? '' : editor.getHTML())

/** On a phone this runs in a web view: props arrive late, as JSON. Expo needs a default export. */
export default function EditorPage({
  locale,
  label,
  value,
  invalid,
  onChange,
  onFocus,
  textScale,
  ...limit
}: EditorPageProps) {
  const [extensions] = useState(() =>
    limit.maxCharacters ? [FORMATS, lengthLimit(limit.maxCharacters, limit.onTooLong)] : [FORMATS],
  )
  const shown = useRef(value)
  const editor = useEditor({
    extensions,
    content: contentOf(value),
    parseOptions: KEEP_SPACES,
    // Shortcuts would turn "2 *3* 4" into italics and "- 5" into a list.
    enableInputRules: false,
    enablePasteRules: false,
    editorProps: {
      attributes: {
        role: 'textbox',
        'aria-label': label,
        'aria-multiline': 'true',
        'aria-invalid': String(invalid),
      },
    },
    onFocus: () => onFocus(),
    onUpdate({ editor }) {
      shown.current = htmlOf(editor)
      onChange(shown.current)
    },
  })
  const active = useEditorState({
    editor,
    selector: ({ editor }) => TOOLS.map(({ name }) => editor.isActive(name)),
  })

  // While someone types, a different value is only the echo of an earlier letter.
  useEffect(() => {
    if (editor.isFocused || value === shown.current) return
    shown.current = value
    editor.commands.setContent(contentOf(value), { emitUpdate: false, parseOptions: KEEP_SPACES })
  }, [editor, value])

  return (
    <div className="rich-text">
      <style>{EDITOR_CSS}</style>
      <div
        role="toolbar"
        aria-label={inLocale(locale, () => t('Formatting for {label}', { label }))}
      >
        {TOOLS.map((tool, index) => (
          <button
            key={tool.name}
            type="button"
            className={tool.name}
            aria-label={inLocale(locale, () => t(tool.label))}
            aria-pressed={active[index]}
            // Taking the focus would close the phone's keyboard.
            onMouseDown={(event) => event.preventDefault()}
            onClick={() => tool.toggle(editor.chain().focus()).run()}
          >
            {tool.sign}
          </button>
        ))}
      </div>
      <EditorContent editor={editor} className="sheet" style={scaledText(textScale)} />
    </div>
  )
}
