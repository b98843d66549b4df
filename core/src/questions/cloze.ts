import * as z from 'zod'
import { CONTENT_LIMITS, listOf, sum } from '../common'
import { phrase, t } from '../messages'
import { choiceRules } from './choice'
import { schemasOf } from './fields'
import { originsOf } from './following'
import {
  followGap,
  Gap,
  GapInput,
  gapNumbers,
  gapShare,
  gapWithCredit,
  gapWithoutKey,
  givenInGap,
  isGapFilled,
  rightInGap,
  saidInGap,
  ShownGap,
  tidyGap,
  unfinishedGap,
} from './gaps'
import { defineKind, markedByKey, type FieldProblem } from './kind'
import { oneOfOptions } from './single'
import { typedExcess } from './typedKeys'

const { Whole, Shown, Input } = schemasOf('cloze')

const inGaps = (gaps: Gap[], find: (gap: Gap, index: number) => FieldProblem[]) =>
  gaps.flatMap((gap, index) =>
    find(gap, index).map(({ path, message }) => ({ path: ['gaps', index, ...path], message })),
  )

/** Each gap is marked once in the text, and each mark has a gap. */
function markProblem(numbers: number[], gapCount: number) {
  if (numbers.length === 0) return phrase('Type [[1]] where the first gap goes.')
  for (let number = 1; number <= Math.max(gapCount, ...numbers); number++) {
    const mark = `[[${number}]]`
    const times = numbers.filter((each) => each === number).length
    if (times === 0) return phrase('The text has no {mark}.', { mark })
    if (times > 1) return phrase('The text has {mark} more than once.', { mark })
    if (number > gapCount) return phrase('Give the answer for {mark}.', { mark })
  }
  return undefined
}

const KEEPS_GAPS = phrase('A published question keeps its gaps. Copy the test to change that.')

/** A text with gaps, which share its points equally. */
export const cloze = defineKind(
  {
    Whole: Whole.extend({ gaps: z.array(Gap) }),
    Shown: Shown.extend({ gaps: z.array(ShownGap) }),
    Input: Input.extend({
      gaps: listOf(GapInput, CONTENT_LIMITS.gaps, (most) =>
        phrase('Use at most {most} gaps.', { most }),
      ).default([]),
    }),
  },
  {
    ...markedByKey,
    tidy: ({ gaps }) => ({ gaps: gaps.map(tidyGap) }),
    draftProblems: ({ gaps }) =>
      inGaps(gaps, (gap) => (gap.kind === 'single' ? oneOfOptions.draftProblems(gap) : [])),
    unfinished(question) {
      const message = markProblem(gapNumbers(question), question.gaps.length)
      return message ? [{ path: ['prompt'], message }] : inGaps(question.gaps, unfinishedGap)
    },

    shown: ({ gaps }) => ({ gaps: gaps.map(gapWithoutKey) }),
    forbiddenEdit({ gaps: before }, { gaps: after }) {
      if (after.length !== before.length) return { path: ['gaps'], message: KEEPS_GAPS }
      return inGaps(after, (gap, index) => {
        const old = before[index]!
        if (gap.kind !== old.kind) return [{ path: ['kind'], message: KEEPS_GAPS }]
        const areChoices = gap.kind === 'single' && old.kind === 'single'
        const problem = areChoices && choiceRules.forbiddenEdit(old, gap)
        return problem ? [problem] : []
      })[0]
    },
    key: ({ gaps }) => gaps.map((gap) => (gap.kind === 'single' ? gap.correct : gap)),

    misfit({ gaps }, { gaps: given = [] }) {
      if (given.length > gaps.length)
        return phrase('It has only {count, plural, one {# gap} other {# gaps}}.', {
          count: gaps.length,
        })
      return gaps
        .map((gap, at) => (gap.kind === 'single' ? choiceRules.misfit(gap, given[at] ?? {}) : null))
        .find((problem) => !!problem)
    },
    excess: ({ gaps = [] }) => gaps.map(typedExcess).find(Boolean),
    isAnswered: ({ gaps }, given) => gaps.some((gap, at) => isGapFilled(gap, given.gaps?.[at])),
    essence: ({ gaps = [] }) =>
      gaps.flatMap(({ text = '', choice = [] }, at) =>
        text.trim() || choice.length > 0 ? [[at, text.trim(), choice]] : [],
      ),
    follow(seen, edited, { gaps: given = [] }) {
      // An edited text may number its gaps anew, so then each is known by its right answer.
      const names = ({ gaps }: { gaps: Gap[] }) =>
        gaps.map((gap, at) => (seen.prompt === edited.prompt ? `${at}` : rightInGap(gap).join()))
      const gaps = originsOf(names(seen), names(edited))?.map((origin, at) =>
        followGap(seen.gaps[origin]!, edited.gaps[at]!, given[origin]),
      )
      return gaps?.every((gap) => gap !== undefined) ? { gaps } : undefined
    },

    share: ({ gaps }, given, language) =>
      sum(gaps.map((gap, at) => gapShare(gap, given.gaps?.[at], language))) / (gaps.length || 1),

    plainText: (given, { gaps }) =>
      gaps.map((gap, at) => `(${at + 1}) ${givenInGap(gap, given.gaps?.[at]) || '–'}`).join('  '),
    tally: 'parts',
    listed: ({ gaps }) => ({
      options: gaps.map((gap, at) =>
        t('Filled gap {number} with {answer}', {
          number: at + 1,
          answer: rightInGap(gap).join(' / '),
        }),
      ),
      correct: [],
    }),
    chosen: ({ gaps }, given, language) =>
      gaps.flatMap((gap, at) => (gapShare(gap, given.gaps?.[at], language) === 1 ? at : [])),
    said: ({ gaps, format }, given, language) =>
      gaps.flatMap((gap, at) =>
        saidInGap(gap, given.gaps?.[at], language, format).map((said) => ({ ...said, gap: at })),
      ),
    rightAnswers: ({ gaps }) => gaps.map((gap) => rightInGap(gap)[0] ?? ''),
    withCredit({ gaps }, given, language) {
      const before = gaps[given.gap ?? -1]
      const after = before && gapWithCredit(before, given, language)
      return after && { gaps: gaps.map((gap, at) => (at === given.gap ? after : gap)) }
    },
  },
)
