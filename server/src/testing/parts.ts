import { randomUUID } from 'node:crypto'
import type { Keyword } from '@hybrid-school/core'

type Fields = Record<string, unknown>

const question = (fields: Fields) => ({
  id: randomUUID(),
  points: 1,
  topic: 'fractions',
  ...fields,
})

/** Each is worth 1 point on "fractions", unless `fields` says otherwise. */
export const singleChoice = (prompt: string, options: string[], correct: number, fields?: Fields) =>
  question({ kind: 'single', prompt, options, correct: [correct], ...fields })

export const multiChoice = (
  prompt: string,
  options: string[],
  correct: number[],
  fields?: Fields,
) => question({ kind: 'multi', prompt, options, correct, ...fields })

export const essay = (prompt: string, keywords: Keyword[] = [], fields?: Fields) =>
  question({ kind: 'essay', prompt, keywords, ...fields })

export const textBlock = (html: string) => ({ type: 'text', html })

export const questionBlock = ({ id }: { id: string }) => ({ type: 'question', questionId: id })

/** A number, a short answer, gaps, pairs and an ordering, of 2 points each. */
export const oneOfEachKind = () =>
  [
    {
      kind: 'numeric',
      prompt: 'How many grams are in 1.2 kg?',
      accepted: [{ value: 1200 }, { value: 1000, tolerance: 100, credit: 0.5 }],
      unit: 'g',
      explanation: 'A kilogram is a thousand grams.',
    },
    { kind: 'short', prompt: 'A part of a cake?', accepted: [{ text: 'bit' }, { text: 'slice' }] },
    {
      kind: 'cloze',
      prompt: 'Water boils at [[1]] degrees and becomes a [[2]].',
      gaps: [
        { kind: 'numeric', accepted: [{ value: 100 }] },
        { kind: 'single', options: ['solid', 'gas'], correct: [1] },
      ],
    },
    {
      kind: 'match',
      prompt: 'Match each metal with its symbol.',
      stems: ['Iron', 'Tin'],
      options: ['Sn', 'Ti', 'Fe'],
      correct: [2, 0],
    },
    {
      kind: 'order',
      prompt: 'Put the smallest first.',
      options: ['Cell', 'Organ', 'Atom'],
      correct: [2, 0, 1],
    },
  ].map((question) => ({ id: randomUUID(), points: 2, topic: 'Matter', ...question }))
