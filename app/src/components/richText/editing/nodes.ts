import { countVisibleCharacters, formulaOf, isAllowedLink, t } from '@hybrid-school/core'
import { Extension, getHTMLFromFragment, Node as NodeType, type Editor } from '@tiptap/core'
import { Subscript } from '@tiptap/extension-subscript'
import { Superscript } from '@tiptap/extension-superscript'
import { Table, TableCell, TableHeader, TableRow } from '@tiptap/extension-table'
import type { Node } from '@tiptap/pm/model'
import { Plugin } from '@tiptap/pm/state'
import { Decoration, DecorationSet } from '@tiptap/pm/view'
import { StarterKit } from '@tiptap/starter-kit'
import type { HeavyParts } from './parts'
import type { EditorProps } from './types'

const ATOM = { group: 'inline', inline: true, atom: true }

const formula = (parts: HeavyParts) =>
  NodeType.create({
    ...ATOM,
    name: 'formula',
    addAttributes: () => ({
      latex: { default: '', parseHTML: (element) => element.dataset.latex },
      display: {
        default: false,
        parseHTML: ({ dataset }) =>
          formulaOf('span', { 'data-latex': '', 'data-display': dataset.display })?.display,
      },
    }),
    parseHTML: () => [{ tag: 'span[data-latex]' }],
    renderHTML: ({ node: { attrs } }) => [
      'span',
      { 'data-latex': attrs.latex, 'data-display': attrs.display ? 'block' : null },
    ],
    renderText: ({ node }) => `\\(${node.attrs.latex}\\)`,
    addNodeView:
      () =>
      ({ node: { attrs } }) => {
        const dom = document.createElement('span')
        dom.classList.add('formula', attrs.display ? 'display' : 'inline')
        // Its LaTeX stands in until the formula is drawn, or if that part of the editor cannot load.
        dom.textContent = attrs.latex
        parts.maths().then(
          ({ drawFormula }) => drawFormula(dom, attrs.latex, attrs.display),
          () => {},
        )
        return { dom }
      },
  })

const MEDIA = {
  picture: { tag: 'img', words: 'alt', attributes: { width: {}, height: {} } },
  sound: { tag: 'audio', words: 'title', attributes: {} },
}

export const describedBy = (node: Node) => MEDIA[node.type.name as keyof typeof MEDIA]?.words

function media(name: keyof typeof MEDIA, locate: EditorProps['locateMedia']) {
  const { tag, words, attributes } = MEDIA[name]
  return NodeType.create({
    ...ATOM,
    name,
    draggable: true,
    addAttributes: () => ({
      src: {},
      [words]: { default: '', parseHTML: (element) => element.getAttribute(words) },
      ...attributes,
    }),
    parseHTML: () => [{ tag: `${tag}[src]` }],
    renderHTML: ({ HTMLAttributes }) => [tag, HTMLAttributes],
    addNodeView:
      () =>
      ({ node }) => {
        const { src } = node.attrs
        const dom = document.createElement('span')
        const shown = dom.appendChild(document.createElement(tag))
        const caption = dom.appendChild(document.createElement('small'))
        dom.className = 'media'
        shown.toggleAttribute('controls', name === 'sound')
        locate?.(src).then(
          (address) => shown.setAttribute('src', address),
          () => {},
        )
        function update({ attrs }: Node) {
          shown.setAttribute(words, attrs[words])
          caption.textContent = attrs[words] || t('Tap to describe it')
          return attrs.src === src
        }
        update(node)
        return { dom, update }
      },
  })
}

const plugged = (name: string, plugin: Plugin) =>
  Extension.create({ name, addProseMirrorPlugins: () => [plugin] })

/** Only on screen: whatever draws the text works its direction out again. */
const ownDirection = () =>
  plugged(
    'ownDirection',
    new Plugin({
      props: {
        decorations({ doc }) {
          const all: Decoration[] = []
          doc.forEach((node, at) =>
            all.push(Decoration.node(at, at + node.nodeSize, { dir: 'auto' })),
          )
          return DecorationSet.create(doc, all)
        },
      },
    }),
  )

/** Turns down, whole, an edit that would take the text over the limit, so that none is cut. */
function lengthLimit(maxCharacters: number, onRefused: () => void) {
  const lengthOf = (text: Node) =>
    countVisibleCharacters(getHTMLFromFragment(text.content, text.type.schema))
  return plugged(
    'lengthLimit',
    new Plugin({
      filterTransaction({ docChanged, doc }, before) {
        if (!docChanged) return true
        const length = lengthOf(doc)
        const fits = length <= maxCharacters || length <= lengthOf(before.doc)
        if (!fits) onRefused()
        return fits
      },
    }),
  )
}

const PlainTable = Table.extend({
  renderHTML: () => ['table', ['tbody', 0]],
  addKeyboardShortcuts() {
    // Otherwise Tab in the last cell adds a row, and the keyboard can never leave.
    return { ...this.parent?.(), Tab: () => this.editor.commands.goToNextCell() }
  },
})

/** The editor's side of the vocabulary in core. */
export const extensionsFor = (
  { use, maxCharacters, onTooLong, locateMedia }: EditorProps,
  parts: HeavyParts,
) => [
  StarterKit.configure({
    heading: { levels: [1, 2, 3, 4] },
    link: use !== 'essay' && {
      autolink: false,
      openOnClick: false,
      isAllowedUri: isAllowedLink,
      HTMLAttributes: { target: null, rel: null },
    },
    trailingNode: false,
  }),
  Superscript.extend({ excludes: 'subscript' }),
  Subscript.extend({ excludes: 'superscript' }),
  ...[PlainTable, TableRow, TableHeader, TableCell],
  formula(parts),
  ownDirection(),
  ...(use === 'essay' ? [] : [media('picture', locateMedia), media('sound', locateMedia)]),
  ...(maxCharacters ? [lengthLimit(maxCharacters, onTooLong)] : []),
]

/** Without a formula that is still to be written, or what a cell has by default. */
export function htmlOf(editor: Editor) {
  if (editor.isEmpty) return ''
  return editor
    .getHTML()
    .replace(/<span data-latex="\s*"[^>]*><\/span>/g, '')
    .replace(/(<t[dh]) colspan="1" rowspan="1"/g, '$1')
    .replace(/^<p><\/p>$/, '')
}
