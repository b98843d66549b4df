import { formatShare, optionLetter, t, type LikeAnswers } from '@hybrid-school/core'

/** "9 wrote “2/5”". */
export function describeAlike({ count, text, option, creditable }: LikeAnswers) {
  if (option !== undefined)
    return t('{count} chose {letter}: {text}', { count, letter: optionLetter(option), text })
  return creditable === undefined
    ? t(/* translators: students who gave an answer */ '{count} chose {text}', { count, text })
    : t(/* translators: students who typed an answer */ '{count} wrote “{text}”', { count, text })
}

export const gapName = (gap: number | undefined) =>
  gap === undefined ? undefined : t('Gap {number}', { number: gap + 1 })

export const describeCredit = (credit: number) =>
  credit === 1
    ? t('Right')
    : credit === 0
      ? t('Not right')
      : t('{share} credit', { share: formatShare(credit) })

export const describeAnswered = (count: number) =>
  t('{count, plural, one {# student} other {# students}} answered', { count })

/** The test's results are of graded attempts alone, so this is the difference between the two counts. */
export const describeWaiting = (count: number | undefined) =>
  count
    ? t('Includes {count} awaiting review, not yet in the test’s results', { count })
    : undefined

/** Each gap's answers in turn, or all of them for a question with no gaps. */
export const byGap = <Answers extends LikeAnswers>(items: Answers[]) =>
  [...new Set(items.map(({ gap }) => gap))]
    .sort((a = 0, b = 0) => a - b)
    .map((gap) => ({ gap, answers: items.filter((item) => item.gap === gap) }))
