import * as z from 'zod'
import { listOf, typedText } from '../common'
import { phrase } from '../messages'
import type { Attributes } from './scan'

export const FORMULA_LIMITS = { characters: 4000, perItem: 2000, perRequest: 100 }

export const Formula = z.object({
  latex: typedText(FORMULA_LIMITS.characters),
  /** On a line of its own, with full-size fractions. */
  display: z.boolean().default(false),
})
export type Formula = z.infer<typeof Formula>

/** The formula that a tag stands for, if it stands for one. */
export function formulaOf(tag: string, attributes: Attributes): Formula | undefined {
  const { 'data-latex': latex, 'data-display': display = 'inline' } = attributes
  if (tag !== 'span' || latex === undefined) return undefined
  return { latex, display: display !== 'inline' && display !== 'false' }
}

/** The formula between LaTeX's own delimiters. */
export const formulaKey = ({ latex, display }: Formula) =>
  display ? `\\[${latex}\\]` : `\\(${latex}\\)`

/** A formula as SVG paths. Lengths are thousandths of the text's size, and y runs down from the baseline. */
export const Drawing = z.object({
  width: z.number(),
  ascent: z.number(),
  depth: z.number(),
  spoken: z.string(),
  /** One for each colour; one without takes the text's. A mark is a shape's id, its x and its y. */
  layers: z.array(
    z.object({
      color: z.string().optional(),
      /** The width of its lines, if it is not filled. */
      stroke: z.number().optional(),
      marks: z.array(z.tuple([z.string(), z.number(), z.number()])),
    }),
  ),
  /** Words in a script that the maths font lacks. */
  words: z.array(z.object({ text: z.string(), x: z.number(), y: z.number(), size: z.number() })),
})
export type Drawing = z.infer<typeof Drawing>

/** Drawings by `formulaKey`, and the shapes that they share: SVG paths in relative commands. */
export const Formulae = z.object({
  drawings: z.record(z.string(), Drawing),
  shapes: z.record(z.string(), z.string()),
})
export type Formulae = z.infer<typeof Formulae>

export const pathOf = ({ marks }: Drawing['layers'][number], shapes: Formulae['shapes']) =>
  marks.map(([shape, x, y]) => `M${x} ${y}${shapes[shape]}`).join('')

/** POST /formulae */
export const FormulaeRequest = z.object({
  formulae: listOf(Formula, FORMULA_LIMITS.perRequest, (most) =>
    phrase('Send at most {most} formulae.', { most }),
  ),
})

export const FormulaeReply = Formulae.extend({
  /** Why a formula could not be drawn, by its key. */
  problems: z.record(z.string(), z.string()),
})
export type FormulaeReply = z.infer<typeof FormulaeReply>
