import { phrase, t, type Phrase } from '@hybrid-school/core'
import { useEditorState, type ChainedCommands, type Editor } from '@tiptap/react'
import { useState, type KeyboardEvent, type ReactNode } from 'react'
import type { EditorProps } from './types'

/** Tools that ask for something more. */
export type Asking = 'formula' | 'picture' | 'sound' | 'link'

interface Tool {
  label: Phrase
  sign: ReactNode
  /** What it does at once. One without this asks first. */
  apply?: (chain: ChainedCommands) => ChainedCommands
}

// A phone's web view does not have the app's icon font.
const Sign = ({ d }: { d: string }) => (
  <svg viewBox="0 0 24 24" aria-hidden>
    <path d={d} />
  </svg>
)

/** By the mark or node that each makes, which also styles its sign. */
const TOOLS = {
  formula: {
    label: phrase('Formula'),
    sign: <Sign d="M2 13l2.5-1.5L8 19l4-14h10M14 11l6 7M20 11l-6 7" />,
  },
  superscript: {
    label: phrase('Power'),
    sign: <Sign d="M4 9l9 11M13 9l-9 11M16 6a2 2 0 114 0c0 1.5-4 2.5-4 5h4" />,
    apply: (chain) => chain.toggleSuperscript(),
  },
  subscript: {
    label: phrase(/* translators: low text, as in H₂O */ 'Index'),
    sign: <Sign d="M4 6l9 11M13 6l-9 11M16 16a2 2 0 114 0c0 1.5-4 2.5-4 5h4" />,
    apply: (chain) => chain.toggleSubscript(),
  },
  picture: {
    label: phrase('Picture'),
    sign: <Sign d="M3 4h18v16H3zM3 17l6-6 5 5 3-3 4 4M16 8h.1" />,
  },
  table: {
    label: phrase('Table'),
    sign: <Sign d="M3 4h18v16H3zM3 9.5h18M3 15h18M10 4v16" />,
    apply: (chain) =>
      chain.command(
        ({ editor, commands }) => !editor.isActive('table') && commands.insertTable({ cols: 2 }),
      ),
  },
  bold: { label: phrase('Bold'), sign: 'B', apply: (chain) => chain.toggleBold() },
  italic: { label: phrase('Italic'), sign: 'I', apply: (chain) => chain.toggleItalic() },
  underline: { label: phrase('Underline'), sign: 'U', apply: (chain) => chain.toggleUnderline() },
  heading: {
    label: phrase(/* translators: a style of text */ 'Heading'),
    sign: 'H',
    apply: (chain) => chain.toggleHeading({ level: 2 }),
  },
  bulletList: { label: phrase('Bullets'), sign: '•', apply: (chain) => chain.toggleBulletList() },
  orderedList: {
    label: phrase('Numbered list'),
    sign: <Sign d="M4 5.5L6 4v6M4 15a1.7 1.7 0 113.4 0c0 1.5-3.4 2.5-3.4 5h3.6M11 7h9M11 17h9" />,
    apply: (chain) => chain.toggleOrderedList(),
  },
  link: {
    label: phrase('Link'),
    sign: <Sign d="M10 7H7a5 5 0 000 10h3M14 7h3a5 5 0 010 10h-3M8 12h8" />,
  },
  code: {
    label: phrase(/* translators: of a program */ 'Program code'),
    sign: <Sign d="M8 7l-5 5 5 5M16 7l5 5-5 5" />,
    // A few words are marked in their line; an empty line becomes a block.
    apply: (chain) =>
      chain.command(({ state: { selection }, commands }) => {
        const { parent } = selection.$from
        const whole = parent.type.spec.code || parent.content.size === 0
        return whole ? commands.toggleCodeBlock() : commands.toggleCode()
      }),
  },
  sound: { label: phrase('Sound clip'), sign: <Sign d="M4 9v6h4l5 4V5L8 9zM17 8a6 6 0 010 8" /> },
} satisfies Record<string, Tool>

type ToolName = keyof typeof TOOLS

function toolsFor({ use, pickMedia }: EditorProps) {
  const leftOut: ToolName[] = []
  if (use === 'essay') leftOut.push('link', 'code')
  if (use === 'compact') leftOut.push('heading')
  if (!pickMedia) leftOut.push('picture', 'sound')
  return (Object.keys(TOOLS) as ToolName[]).filter((name) => !leftOut.includes(name))
}

/** Taking the focus would close the phone's keyboard. */
export const keepFocus = (event: { preventDefault(): void }) => event.preventDefault()

interface ToolbarProps {
  editor: Editor
  field: EditorProps
  onAsk: (tool: Asking) => void
}

/** One stop for Tab; the arrows move along it. */
export function Toolbar({ editor, field, onAsk }: ToolbarProps) {
  const names = toolsFor(field)
  const [stop, setStop] = useState(0)
  const active = useEditorState({
    editor,
    selector: ({ editor }) => names.map((name) => editor.isActive(name)),
  })

  function move({ key, currentTarget }: KeyboardEvent<HTMLElement>) {
    const by = { ArrowLeft: -1, ArrowRight: 1 }[key]
    if (!by) return
    const next = (stop + by + names.length) % names.length
    setStop(next)
    currentTarget.querySelectorAll('button')[next]?.focus()
  }

  const { label } = field
  return (
    <div role="toolbar" aria-label={t('Formatting for {label}', { label })} onKeyDown={move}>
      {names.map((name, index) => {
        const { label, sign, apply }: Tool = TOOLS[name]
        return (
          <button
            key={name}
            type="button"
            className={`tool-${name}`}
            tabIndex={index === stop ? 0 : -1}
            title={t(label)}
            aria-label={t(label)}
            aria-pressed={active[index]}
            onMouseDown={keepFocus}
            onClick={() => (apply ? apply(editor.chain().focus()).run() : onAsk(name as Asking))}
          >
            {sign}
          </button>
        )
      })}
    </div>
  )
}
