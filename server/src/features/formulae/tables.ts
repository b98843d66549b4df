import type { Drawing, Formulae } from '@hybrid-school/core'
import type { Json } from '../../platform/db/columns'

/** One formula, with the shapes that it uses. */
export interface DrawnFormula {
  drawing: Drawing
  shapes: Formulae['shapes']
}

declare module '../../platform/db/tables' {
  interface Tables {
    /** `id` is a hash of the formula's key, so every item that has the formula shares the row. */
    formulae: { id: string; networkId: string; drawn: Json<DrawnFormula>; usedAt: number }
  }
}
