import { phrase, t, type Formula } from '@hybrid-school/core'
import { useMemo, useRef, useState, type KeyboardEvent } from 'react'
import { drawFormula, latexProblem } from './mathLive'
import { MathsKeyboard } from './MathsKeyboard'

export { drawFormula }

const WAYS = { keys: phrase('Keys'), latex: phrase('LaTeX'), chemistry: phrase('Chemistry') }
type Way = keyof typeof WAYS

/** What is inside \ce{…}, if that is the whole formula. */
const chemistryIn = (latex: string) => /^\\ce\{((?:(?!\\ce\b).)*)\}$/s.exec(latex)?.[1]

function wayFor(latex: string): Way {
  if (chemistryIn(latex) !== undefined) return 'chemistry'
  // The keys would rewrite what they cannot read.
  return latexProblem(latex) ? 'latex' : 'keys'
}

interface FormulaPanelProps {
  formula: Formula
  /** Called at every key, so that nothing waits on Done. */
  onChange: (change: Partial<Formula>) => void
  onDone: () => void
}

export function FormulaPanel({ formula: { latex, display }, onChange, onDone }: FormulaPanelProps) {
  const [way, setWay] = useState(() => wayFor(latex))
  const problem = useMemo(() => latexProblem(latex), [latex])
  const keyboard = useRef<{ report(): void }>(null)
  const isChemistry = way === 'chemistry'

  function finishOnKey(event: KeyboardEvent) {
    const inField = (event.target as Element).matches('textarea,math-field')
    if (event.key !== 'Escape' && !(event.key === 'Enter' && inField && !event.shiftKey)) return
    event.preventDefault()
    event.stopPropagation()
    keyboard.current?.report()
    onDone()
  }

  return (
    <div className="panel" role="group" aria-label={t('Formula')} onKeyDownCapture={finishOnKey}>
      <div className="ways">
        {(Object.keys(WAYS) as Way[]).map((each) => (
          <button key={each} type="button" aria-pressed={each === way} onClick={() => setWay(each)}>
            {t(WAYS[each])}
          </button>
        ))}
      </div>
      {way === 'keys' ? (
        <MathsKeyboard ref={keyboard} latex={latex} onChange={(latex) => onChange({ latex })} />
      ) : (
        <>
          <textarea
            key={way}
            autoFocus
            dir="ltr"
            rows={2}
            autoCapitalize="none"
            autoCorrect="off"
            spellCheck={false}
            aria-label={t(WAYS[way])}
            aria-invalid={!!problem}
            placeholder={isChemistry ? t('Such as 2H2 + O2 -> 2H2O') : '\\frac{1}{2}'}
            value={isChemistry ? (chemistryIn(latex) ?? latex) : latex}
            onChange={({ target: { value } }) =>
              onChange({ latex: isChemistry && value ? `\\ce{${value}}` : value })
            }
          />
          <div
            className="preview"
            hidden={!!problem}
            ref={(place) => void (place && drawFormula(place, latex, true))}
          />
        </>
      )}
      {problem && <p role="alert">{problem}</p>}
      <div className="row">
        <button type="button" className="main" onClick={onDone}>
          {t('Done')}
        </button>
        <label className="tick">
          <input
            type="checkbox"
            checked={display}
            onChange={({ target }) => onChange({ display: target.checked })}
          />
          {t('On its own line')}
        </label>
      </div>
    </div>
  )
}
