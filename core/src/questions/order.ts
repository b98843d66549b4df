import * as z from 'zod'
import { phrase, t } from '../messages'
import {
  choiceRules,
  firstAlike,
  inOneLine,
  keyOutsideOptions,
  needOptions,
  picksOf,
} from './choice'
import { schemasOf } from './fields'
import { originsOf } from './following'
import { defineKind, markedByKey, type Given, type ListedAnswers } from './kind'
import { shuffled } from './shuffling'

const { Whole, Shown, Input } = schemasOf('order')

/** Which of the key's neighbours, by the place of the first, were also put one straight after the other. */
function rightNeighbours({ options, correct }: ListedAnswers, given: Given) {
  const alike = firstAlike(options)
  const neighbours = (order: number[]) =>
    order.slice(1).map((next, at) => `${alike[order[at]!]} ${alike[next]}`)
  const unused = neighbours(picksOf(given))
  return neighbours(correct).flatMap((pair, at) => {
    const found = unused.indexOf(pair)
    if (found < 0) return []
    unused.splice(found, 1)
    return at
  })
}

export const orderShare = (key: ListedAnswers, given: Given) =>
  rightNeighbours(key, given).length / Math.max(1, key.correct.length - 1)

/**
 * The order in which the options are offered: as they are stored, unless that is right. A device has
 * no key, so a shuffle of its own could come out right.
 */
export function offeredOrder(question: ListedAnswers & { id: string }) {
  const stored = [...question.options.keys()]
  const tries = [stored, shuffled(stored, question.id), [...stored.slice(1), 0]]
  return tries.find((choice) => orderShare(question, { choice }) < 1) ?? stored
}

/** Options to put in order. */
export const order = defineKind(
  { Whole, Shown: Shown.extend({ offered: z.array(z.int()).optional() }), Input },
  {
    ...markedByKey,
    tidy: ({ options, correct }) => ({ options, correct }),
    draftProblems: keyOutsideOptions,
    unfinished({ options, correct }) {
      const isWhole = correct.length === options.length && new Set(correct).size === options.length
      const message = phrase('List each option once, in the right order.')
      return [...needOptions(options), ...(isWhole ? [] : [{ path: ['correct'], message }])]
    },

    shown: (question) => ({ options: question.options, offered: offeredOrder(question) }),
    forbiddenEdit: choiceRules.forbiddenEdit,
    key: ({ options, correct }) => [correct, firstAlike(options)],

    misfit: choiceRules.misfit,
    isAnswered: choiceRules.isAnswered,
    essence: picksOf,
    follow(seen, edited, given) {
      // The rest keep their order when one is removed.
      const origins = originsOf(seen.options, edited.options)
      const places = origins && picksOf(given).map((pick) => origins.indexOf(pick))
      return places && { choice: places.filter((place) => place >= 0) }
    },

    share: orderShare,

    plainText: (given, { options }) =>
      picksOf(given)
        .map((option) => options[option])
        .join(' → '),
    tally: 'parts',
    listed: ({ options, correct }) => ({
      options: correct.slice(1).map((next, at) =>
        t('Put {next} straight after {first}', {
          first: options[correct[at]!]!,
          next: options[next]!,
        }),
      ),
      correct: [],
    }),
    chosen: rightNeighbours,
    said(question, given) {
      const { options, format } = question
      const alike = firstAlike(options)
      const picks = picksOf(given).flatMap((option) => alike[option] ?? [])
      const text = picks.map((option) => inOneLine(options[option], format)).join(' → ')
      return [{ likeness: picks.join(), text, credit: orderShare(question, given) }]
    },
  },
)
