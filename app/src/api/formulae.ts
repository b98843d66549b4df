import {
  FORMULA_LIMITS,
  formulaKey,
  type Drawing,
  type Formula,
  type Formulae,
  type FormulaeReply,
} from '@hybrid-school/core'
import pLimit from 'p-limit'
import { useMemo } from 'react'
import type { ApiClient } from './client'

export interface HeldFormula {
  drawing: Drawing
  shapes: Formulae['shapes']
}

/** A drawing follows from its LaTeX alone, so all accounts can share these. Null if it cannot be drawn. */
const held = new Map<string, HeldFormula | null>()
const waiting = new Map<string, Formula>()
const inTurn = pLimit(1)

export const heldFormula = (formula: Formula) => held.get(formulaKey(formula))

function holdFormulae({ drawings, shapes }: Formulae) {
  for (const [key, drawing] of Object.entries(drawings)) held.set(key, { drawing, shapes })
}

/**
 * Makes the drawings that came with an item known to its texts, so that they show with no connection.
 * An effect would be too late: the texts would have asked the server by then.
 */
export function useFormulaeOf(item: { formulae?: Formulae } | undefined) {
  const formulae = item?.formulae
  useMemo(() => formulae && holdFormulae(formulae), [formulae])
}

export const isUnknownFormula = (formula: Formula) =>
  formula.latex.length <= FORMULA_LIMITS.characters && heldFormula(formula) === undefined

async function sendWaiting(api: ApiClient) {
  const unknown = [...waiting.values()].filter(isUnknownFormula)
  waiting.clear()
  while (unknown.length > 0) {
    const formulae = unknown.splice(0, FORMULA_LIMITS.perRequest)
    const reply = await api.post<FormulaeReply>('/formulae', { formulae })
    holdFormulae(reply)
    for (const key of Object.keys(reply.problems)) held.set(key, null)
  }
}

/** Has the server draw formulae that came with no item. The texts of one screen share a request. */
export function fetchFormulae(api: ApiClient, formulae: Formula[]) {
  for (const formula of formulae) waiting.set(formulaKey(formula), formula)
  // What could not be fetched shows as text, and is asked for again when the connection returns.
  return inTurn(() => sendWaiting(api)).catch(() => undefined)
}
