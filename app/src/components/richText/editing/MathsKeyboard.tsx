import { phrase, t } from '@hybrid-school/core'
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type Ref } from 'react'
import { controlName } from '../../ui/controlName'
import { MathfieldElement } from './mathLive'
import { KEY_PAGES } from './mathsKeys'

const MOVES = [
  { sign: '←', name: phrase('Move left'), command: 'moveToPreviousChar' },
  { sign: '→', name: phrase('Move right'), command: 'moveToNextChar' },
  { sign: '⌫', name: phrase('Delete backwards'), command: 'deleteBackward' },
] as const

interface MathsKeyboardProps {
  /** Read once. */
  latex: string
  onChange: (latex: string) => void
  /** MathLive tells of a key a moment late. This reports it now. */
  ref: Ref<{ report(): void }>
}

/** A formula that is written as it looks, on these keys or on a real keyboard. */
export function MathsKeyboard({ latex, onChange, ref }: MathsKeyboardProps) {
  const place = useRef<HTMLDivElement>(null)
  const [page, setPage] = useState(KEY_PAGES[0]!)
  const [field] = useState(() => {
    const made = new MathfieldElement({ mathVirtualKeyboardPolicy: 'manual' })
    made.value = latex
    made.setAttribute('aria-label', t('Formula'))
    return made
  })
  const reported = useRef<string>(undefined)
  function report() {
    if (field.value === reported.current) return
    reported.current = field.value
    // Expanded, since MathLive has commands of its own that nothing else can draw.
    onChange(field.getValue('latex-expanded').replace(/\\placeholder\{\}/g, '\\square '))
  }
  useImperativeHandle(ref, () => ({ report }))
  const takeInput = useEffectEvent(report)
  useEffect(() => {
    const onInput = () => takeInput()
    place.current?.append(field)
    reported.current = field.value
    field.menuItems = []
    field.addEventListener('input', onInput)
    field.focus()
    return () => {
      field.removeEventListener('input', onInput)
      field.remove()
    }
  }, [field])

  const key = (sign: string, name: string | undefined, press: () => void, pressed?: boolean) => (
    <button
      key={sign}
      type="button"
      // A real keyboard types in the field itself.
      tabIndex={-1}
      aria-label={controlName(sign, name)}
      aria-pressed={pressed}
      onClick={press}
    >
      {sign}
    </button>
  )
  return (
    <>
      <div ref={place} />
      <div className="keyboard" dir="ltr" onMouseDown={(event) => event.preventDefault()}>
        <div className="pages">
          {KEY_PAGES.map((each) =>
            key(each.sign, t(each.name), () => setPage(each), each === page),
          )}
        </div>
        <div className="keys">
          {page.keys.map(({ sign, name, latex }) =>
            key(sign, name && t(name), () => field.insert(latex, { focus: true, format: 'latex' })),
          )}
        </div>
        <div className="keys moves">
          {MOVES.map(({ sign, name, command }) =>
            key(sign, t(name), () => field.executeCommand(command)),
          )}
        </div>
      </div>
    </>
  )
}
