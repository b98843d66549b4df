import { hasDelimitedLatex, t, type Formula } from '@hybrid-school/core'
import type { EditorView } from '@tiptap/pm/view'
import { EditorContent, useEditor, useEditorState } from '@tiptap/react'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { readClipboard } from './clipboard'
import {
  changeSelected,
  contentOf,
  insertPasted,
  insertSelected,
  KEEP_SPACES,
  positionOf,
  selectedNode,
} from './commands'
import { EDITOR_CSS, scaledText } from './editorStyles'
import { describedBy, extensionsFor, htmlOf } from './nodes'
import { DescriptionPanel, LinkPanel, PicturePanel, TablePanel } from './panels'
import { Toolbar, type Asking } from './Toolbar'
import type { HeavyParts } from './parts'
import type { EditorProps, MediaSource } from './types'

/** `node` is the panel of whichever formula, picture or sound is selected. */
type Panel = 'node' | 'picture' | 'link'

export function Editor({ parts, ...field }: EditorProps & { parts: HeavyParts }) {
  const { label, value, invalid, use, opening } = field
  const root = useRef<HTMLDivElement>(null)
  const shown = useRef(value)
  /** Since the caret last came here from another control. */
  const hasTyped = useRef(false)
  const [extensions] = useState(() => extensionsFor(field, parts))
  const [panel, setPanel] = useState<Panel>()
  const [maths, setMaths] = useState<Awaited<ReturnType<HeavyParts['maths']>>>()

  const editor = useEditor({
    extensions,
    content: contentOf(value, use),
    parseOptions: KEEP_SPACES,
    editable: use !== 'reading',
    // Shortcuts would turn "2 *3* 4" into italics and "- 5" into a list.
    enableInputRules: false,
    enablePasteRules: false,
    editorProps: {
      attributes: {
        role: 'textbox',
        'aria-label': label,
        'aria-multiline': 'true',
        'aria-invalid': String(invalid),
        'aria-readonly': String(use === 'reading'),
      },
      handleKeyDown: (_view, event): boolean => takeKey(event),
      handlePaste: (view, { clipboardData }): boolean => take(view, clipboardData),
      handleDrop(view, { dataTransfer, clientX: left, clientY: top }): boolean {
        if (view.dragging) return false
        const place = view.posAtCoords({ left, top })
        if (place) editor.commands.setTextSelection(place.pos)
        return take(view, dataTransfer)
      },
      handleClickOn(view, _position, node, position, _event, direct): boolean {
        if (!direct || !node.isAtom || !view.editable) return false
        editor.commands.setNodeSelection(position)
        openSelected()
        return true
      },
    },
    onUpdate({ editor }) {
      hasTyped.current = true
      shown.current = htmlOf(editor)
      field.onChange(shown.current)
    },
    onSelectionUpdate({ editor }) {
      if (!selectedNode(editor)) setPanel(undefined)
    },
  })
  const { node, position, inTable } = useEditorState({
    editor,
    selector({ editor }) {
      const node = selectedNode(editor)
      return {
        node: node && { type: node.type.name, attrs: node.attrs, words: describedBy(node) },
        position: node && editor.state.selection.from,
        inTable: editor.isActive('table'),
      }
    },
  })

  function openSelected() {
    setPanel('node')
    if (selectedNode(editor)?.type.name !== 'formula') return
    parts.maths().then(setMaths, () => {
      field.onNotice(t('The maths keyboard did not load. Try again when you are online.'))
    })
  }

  function closeSelected() {
    const isBlank = selectedNode(editor)?.attrs.latex?.trim() === ''
    if (isBlank) editor.commands.deleteSelection()
    else editor.commands.setTextSelection(editor.state.selection.to)
    // At once, so that the next key is not lost.
    editor.view.focus()
  }

  async function pick(source: MediaSource) {
    setPanel(undefined)
    const src = await field.pickMedia?.(source)
    if (!src || editor.isDestroyed) return
    insertSelected(editor, source === 'sound' ? 'sound' : 'picture', { src })
    openSelected()
  }

  function ask(tool: Asking) {
    if (tool === 'sound') return void pick(tool)
    if (tool !== 'formula') return setPanel(panel === tool ? undefined : tool)
    const { doc, selection } = editor.state
    // A selected picture is not to be replaced.
    if (node && node.type !== 'formula') editor.commands.setTextSelection(selection.to)
    if (node?.type !== 'formula') {
      insertSelected(editor, 'formula', { latex: doc.textBetween(selection.from, selection.to) })
    }
    openSelected()
  }

  function takeKey({ key, ctrlKey, shiftKey }: KeyboardEvent) {
    if (key === 'm' && ctrlKey) ask('formula')
    else if (key !== 'Enter' || shiftKey) return false
    else if (node) openSelected()
    else if (field.onSubmit && !inTable) field.onSubmit()
    else return false
    return true
  }

  function take({ state }: EditorView, data: DataTransfer | null) {
    if (!data || state.selection.$from.parent.type.spec.code) return false
    const pasted = readClipboard(data)
    // What was copied in an editor like this one needs no converting, unless it may not go here.
    const isForeign = pasted.html
      ? !pasted.html.includes('data-pm-slice') || /<(img|audio|a|math)\b/.test(pasted.html)
      : pasted.files.length > 0 || hasDelimitedLatex(pasted.text)
    if (isForeign) void insertPasted(editor, pasted, field, parts)
    return isForeign
  }

  const open = useEffectEvent(() => {
    if (!opening) return
    const { start, end } = opening.selection ?? {}
    const at = (offset?: number) =>
      offset === undefined ? editor.state.doc.content.size : positionOf(editor, offset)
    editor.commands.setTextSelection({ from: at(start), to: at(end) })
    editor.view.focus()
    if (opening.formula) ask('formula')
    if (opening.pasted) void insertPasted(editor, opening.pasted, field, parts)
  })
  useEffect(() => open(), [opening?.id])

  // While someone writes here, a different value is only the echo of an earlier letter.
  // But a resting caret must not hide an edit made elsewhere, or the next letter would undo it.
  useEffect(() => {
    const hasCaret = document.hasFocus() && root.current?.contains(document.activeElement)
    if ((hasCaret && hasTyped.current) || value === shown.current) return
    shown.current = value
    editor.commands.setContent(contentOf(value, use), {
      emitUpdate: false,
      parseOptions: KEEP_SPACES,
    })
  }, [editor, value, use])

  const reportHeight = useEffectEvent(() => field.onHeight(root.current?.offsetHeight ?? 0))
  useEffect(() => {
    const observer = new ResizeObserver(() => reportHeight())
    observer.observe(root.current!)
    return () => observer.disconnect()
  }, [])

  const hasTools = use !== 'reading' && !field.hideTools
  const toolbar = hasTools && <Toolbar editor={editor} field={field} onAsk={ask} />
  const opened = panel === 'node' ? node : undefined
  return (
    <div
      ref={root}
      className={`rich-text ${use}`}
      onFocus={() => field.onFocus()}
      onBlur={({ currentTarget, relatedTarget }) => {
        if (relatedTarget && !currentTarget.contains(relatedTarget)) hasTyped.current = false
      }}
    >
      <style href="rich-text" precedence="default">
        {EDITOR_CSS}
      </style>
      {use !== 'compact' && toolbar}
      <EditorContent editor={editor} style={scaledText(field.textScale)} />
      {use === 'compact' && toolbar}
      {opened?.type === 'formula' && maths && (
        <maths.FormulaPanel
          key={position}
          formula={opened.attrs as Formula}
          onChange={(change) => changeSelected(editor, change)}
          onDone={closeSelected}
        />
      )}
      {opened?.words && (
        <DescriptionPanel
          key={position}
          isSound={opened.type === 'sound'}
          words={opened.attrs[opened.words]}
          onChange={(words) => changeSelected(editor, { [opened.words]: words })}
          onRemove={() => editor.chain().focus().deleteSelection().run()}
          onDone={closeSelected}
        />
      )}
      {panel === 'picture' && <PicturePanel onPick={(source) => void pick(source)} />}
      {panel === 'link' && <LinkPanel editor={editor} onDone={() => setPanel(undefined)} />}
      {hasTools && inTable && !panel && <TablePanel editor={editor} />}
    </div>
  )
}
