import {
  readableText,
  shuffledOptions,
  shuffledQuestions,
  type ShownQuestion,
  type Test,
} from '@hybrid-school/core'
import { useMemo } from 'react'
import { useAccount } from '../stores/session'

/** With `optionSeed`, a question's options are drawn in a student's own order. */
export interface Optioned extends Pick<ShownQuestion, 'options' | 'format'> {
  optionSeed?: string
}

/** A test's questions as this student is given them, which is the same on each of their devices. */
export function useOwnQuestions({ id, questions, shuffleQuestions, shuffleOptions }: Test) {
  const seed = `${useAccount().user.id} ${id}`
  return useMemo((): ShownQuestion[] => {
    const ordered = shuffleQuestions ? shuffledQuestions(questions, seed) : questions
    if (!shuffleOptions) return ordered
    return ordered.map((question) => ({ ...question, optionSeed: `${seed} ${question.id}` }))
  }, [questions, seed, shuffleQuestions, shuffleOptions])
}

/** The options' stored places and plain words, in the order in which they are drawn. */
export function useOptions({ options, format, optionSeed }: Optioned) {
  return useMemo(() => {
    const words = options.map((option) => readableText(option, format))
    const order = optionSeed ? shuffledOptions(words, optionSeed) : [...options.keys()]
    return order.map((option) => ({ option, words: words[option]! }))
  }, [options, format, optionSeed])
}
