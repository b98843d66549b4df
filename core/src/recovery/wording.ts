import * as z from 'zod'
import { Id, typedText } from '../common'
import type { Answer, ShownQuestion } from '../questions'
import { readableText } from '../rich'
import { essayPlainText } from '../text'

const Words = typedText(200_000)
const Listed = z.array(Words).max(100)

/** A question in plain words, with no key: enough to read an answer by, once the question is lost. */
export const Wording = z.object({
  id: Id,
  /** Of a class. A test's questions keep their options, so they need none. */
  revision: z.int().optional(),
  prompt: Words,
  options: Listed,
  stems: Listed.optional(),
  gapOptions: z.array(Listed).max(100).optional(),
})
export type Wording = z.infer<typeof Wording>

type Worded = Pick<ShownQuestion, 'id' | 'prompt' | 'options' | 'format'> & {
  stems?: string[]
  gaps?: { kind: string; options?: string[] }[]
}

export function wordingOf(question: Worded, revision?: number): Wording {
  const { id, prompt, options, stems, gaps, format } = question
  const plain = (text: string) => readableText(text, format).trim()
  return {
    id,
    ...(revision !== undefined && { revision }),
    prompt: plain(prompt),
    options: options.map(plain),
    ...(stems && { stems: stems.map(plain) }),
    ...(gaps && { gapOptions: gaps.map((gap) => gap.options?.map(plain) ?? []) }),
  }
}

export const wordingFor = (answer: Answer & { revision?: number }, wordings: Wording[]) =>
  wordings.find(({ id, revision }) => id === answer.questionId && revision === answer.revision)

/** With no wording to go by, an option is known only by its number. */
const optionAt = (options: string[] | undefined, index: number) =>
  index < 0 ? '—' : (options?.[index] ?? `#${index + 1}`)

/** An answer as staff read it, a line for each option, pair or gap. */
export function answerInWords({ choice = [], text, gaps = [] }: Answer, wording?: Wording) {
  const chosen = choice.map((index, place) => {
    const [stem, option] = [wording?.stems?.[place], optionAt(wording?.options, index)]
    return stem ? `${stem} → ${option}` : option
  })
  const filled = gaps.map((gap, place) => {
    const picked = gap.choice?.map((index) => optionAt(wording?.gapOptions?.[place], index))
    return `[[${place + 1}]] ${gap.text ?? picked?.join(', ') ?? ''}`
  })
  return [...chosen, ...filled, ...(text ? [essayPlainText(text)] : [])].join('\n')
}
