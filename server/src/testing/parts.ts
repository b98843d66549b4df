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
