import { plainTextIfUnformatted } from '../text'
import type { FieldProblem } from './kind'

/** The fields, of every kind, that are written in a question's `format`. */
interface WithTexts {
  prompt: string
  options: string[]
  explanation?: string | null
  optionFeedback?: string[] | null
  stems?: string[]
  gaps?: { kind: string; options?: string[] }[]
}

type TextChange = (text: string, path: FieldProblem['path']) => string

/**
 * A question, sent, stored or shown, with `change` made to each text that follows its `format`.
 * Typed keys and keywords are always plain, and are left alone.
 */
export function mapQuestionTexts<Written extends WithTexts>(
  question: Written,
  change: TextChange,
): Written {
  const { prompt, options, explanation, optionFeedback, stems, gaps } = question
  const each = (texts: string[], ...path: FieldProblem['path']) =>
    texts.map((text, index) => change(text, [...path, index]))
  return {
    ...question,
    prompt: change(prompt, ['prompt']),
    ...(stems && { stems: each(stems, 'stems') }),
    options: each(options, 'options'),
    ...(gaps && {
      gaps: gaps.map((gap, index) =>
        gap.options ? { ...gap, options: each(gap.options, 'gaps', index, 'options') } : gap,
      ),
    }),
    ...(optionFeedback && { optionFeedback: each(optionFeedback, 'optionFeedback') }),
    ...(explanation && { explanation: change(explanation, ['explanation']) }),
  }
}

/** Every text that `mapQuestionTexts` visits. */
export function questionTexts(question: WithTexts) {
  const texts: string[] = []
  mapQuestionTexts(question, (text) => {
    texts.push(text)
    return text
  })
  return texts
}

/** One written in HTML with no formatting becomes text, which every program reads and is quicker to draw. */
export function inSimplestFormat<Written extends WithTexts>(question: Written): Written {
  let isPlain = true
  const plain = mapQuestionTexts(question, (html) => {
    const text = plainTextIfUnformatted(html)
    isPlain &&= text !== undefined
    return text ?? html
  })
  return isPlain ? plain : { ...question, format: 'html' }
}

/** For comparing two wordings: a text reads the same whether or not another field made the question HTML. */
export const asCompared = <Written extends WithTexts & { format?: string }>(question: Written) =>
  question.format === 'html'
    ? mapQuestionTexts(question, (html) => plainTextIfUnformatted(html) ?? html)
    : question
