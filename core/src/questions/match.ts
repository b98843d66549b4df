import * as z from 'zod'
import { phrase, t } from '../messages'
import {
  choiceRules,
  firstAlike,
  inOneLine,
  keyOutsideOptions,
  needOptions,
  rightOptions,
} from './choice'
import { OptionsInput, schemasOf } from './fields'
import { followPicks, originsOf } from './following'
import { defineKind, markedByKey, needText, type Given, type ListedAnswers } from './kind'

const { Whole, Shown, Input } = schemasOf('match')
const stems = z.array(z.string())

/** The stems that were given their own option, or one that reads the same. */
export function rightStems({ options, correct }: ListedAnswers, { choice = [] }: Given) {
  const alike = firstAlike(options)
  return correct.flatMap((key, stem) => (alike[choice[stem] ?? -1] === alike[key] ? stem : []))
}

/** An option for each stem. The pairs share the points equally, and an option may be used again or never. */
export const match = defineKind(
  {
    Whole: Whole.extend({ stems }),
    Shown: Shown.extend({ stems }),
    Input: Input.extend({ stems: OptionsInput }),
  },
  {
    ...markedByKey,
    tidy: ({ stems, options, correct }) => ({ stems, options, correct }),
    draftProblems: keyOutsideOptions,
    unfinished({ stems, options, correct }) {
      const missing = stems.flatMap((stem, index) => needText(stem, 'stems', index))
      if (stems.length === 0)
        missing.push({ path: ['stems'], message: phrase('Give something to match.') })
      else if (correct.length !== stems.length)
        missing.push({ path: ['correct'], message: phrase('Give one option for each stem.') })
      return [...missing, ...needOptions(options)]
    },

    shown: ({ stems, options }) => ({ stems, options }),
    forbiddenEdit(before, after) {
      if (!choiceRules.forbiddenEdit({ options: before.stems }, { options: after.stems }))
        return choiceRules.forbiddenEdit(before, after)
      const message = phrase('A published question keeps its pairs. Copy the test to change that.')
      return { path: ['stems'], message }
    },
    key: ({ options, correct }) => [correct, firstAlike(options)],

    misfit(question, { choice = [] }) {
      const count = question.stems.length
      if (choice.length > count)
        return phrase('It has only {count, plural, one {# stem} other {# stems}}.', { count })
      return choiceRules.misfit(question, { choice: choice.filter((option) => option >= 0) })
    },
    isAnswered: choiceRules.isAnswered,
    essence: ({ choice = [] }) =>
      choice.flatMap((option, stem) => (option < 0 ? [] : [[stem, option]])),
    follow(seen, edited, { choice = [] }) {
      const picks = originsOf(seen.stems, edited.stems)?.map((stem) => choice[stem] ?? -1)
      const followed = picks && followPicks(seen.options, edited.options, picks)
      return followed && { choice: followed }
    },

    share: (question, given) => rightStems(question, given).length / (question.stems.length || 1),

    plainText: ({ choice = [] }, { stems, options }) =>
      stems.map((stem, at) => `${stem} → ${options[choice[at] ?? -1] ?? '–'}`).join('; '),
    tally: 'parts',
    listed: ({ stems, options, correct }) => ({
      options: stems.map((stem, at) =>
        t('Matched {stem} with {option}', { stem, option: options[correct[at] ?? -1] ?? '' }),
      ),
      correct: [],
    }),
    chosen: rightStems,
    rightAnswers: (input) => input.stems.map((stem, at) => stem + rightOptions(input)[at]),
    said(question, given) {
      const { stems, options, format } = question
      const [right, alike] = [rightStems(question, given), firstAlike(options)]
      return stems.flatMap((stem, at) => {
        const option = alike[given.choice?.[at] ?? -1]
        if (option === undefined) return []
        const text = `${inOneLine(stem, format)} → ${inOneLine(options[option], format)}`
        return { likeness: `${at} ${option}`, text, credit: Number(right.includes(at)) }
      })
    },
  },
)
