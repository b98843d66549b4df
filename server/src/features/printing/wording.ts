import {
  creditOf,
  describeKeyword,
  formatShare,
  htmlOfPlainText,
  inPlainWords,
  isChoice,
  isSingleChoice,
  joinFacts,
  keyInWords,
  listedAnswers,
  mapQuestionTexts,
  optionLetter,
  replaceGapMarks,
  rightInGap,
  rulesOf,
  scrambled,
  shuffledOptions,
  t,
  withoutKey,
  type Question,
} from '@hybrid-school/core'

/** A piece of a printed question: some HTML after a marker, or lines to write on. */
export type Line =
  | { html: string; marker?: string; /** An empty box to tick or write in. */ box?: boolean }
  | { note: string }
  | { ruled: number }

interface Printed {
  asked: Line[]
  key: Line[]
}

const BLANK = '_'.repeat(14)
const ESSAY_LINES = 8

const plain = (text: string, marker?: string): Line => ({ html: htmlOfPlainText(text), marker })

const lettered = (options: string[], box = false) =>
  options.map((html, at): Line => ({ html, marker: optionLetter(at), box }))

const keyed = (options: string[], correct: number[]) =>
  correct.map((at): Line => ({ html: options[at] ?? '', marker: optionLetter(at) }))

/** One order serves the whole room, and the key's letters follow it. */
function inPrintedOrder(question: Question, shuffles: boolean) {
  if (!shuffles) return question
  const order = shuffledOptions(inPlainWords(question).options, question.id)
  return {
    options: order.map((at) => question.options[at]!),
    correct: order.flatMap((at, place) => (question.correct.includes(at) ? place : [])),
  }
}

function toTick(question: Question, shuffles: boolean): Printed {
  const { options, correct } = inPrintedOrder(question, shuffles)
  const note = isSingleChoice(question) ? t('Tick one.') : t('Tick all that apply.')
  return {
    asked: [{ html: question.prompt }, { note }, ...lettered(options, true)],
    key: keyed(options, correct),
  }
}

function toWriteOut(question: Question): Printed {
  const { prompt, options } = withoutKey(question)
  const { teacherMarks } = rulesOf(question)
  const terms = question.keywords.map(describeKeyword)
  const note =
    terms.length > 0
      ? t('Keywords and weights: {terms}', { terms: joinFacts(...terms) })
      : t('Mark it by your own judgement.')
  return {
    asked: [{ html: prompt }, ...lettered(options), { ruled: teacherMarks ? ESSAY_LINES : 1 }],
    key: [...keyInWords(question).map((text) => plain(text)), ...(teacherMarks ? [{ note }] : [])],
  }
}

/**
 * What a question asks on paper, and what its key says. A kind with no layout of its own here is
 * laid out from its rules. Call it inside `inLocale`.
 */
export function wordForPaper(stored: Question, shuffles: boolean): Printed {
  const inHtml = stored.format === 'html' ? stored : mapQuestionTexts(stored, htmlOfPlainText)
  const question = { ...inHtml, format: 'html' as const }
  const prompt = { html: question.prompt }
  switch (question.kind) {
    case 'numeric':
    case 'short': {
      const unit = (question.kind === 'numeric' && question.unit) || ''
      const { options } = listedAnswers(question)
      return {
        asked: [prompt, plain(t('Answer: {blank} {unit}', { blank: BLANK + BLANK, unit }))],
        key: question.accepted.map(creditOf).map((credit, at) => ({
          html: options[at]!,
          marker: credit < 1 ? formatShare(credit) : undefined,
        })),
      }
    }
    case 'cloze': {
      const { gaps } = question
      const choices = gaps.flatMap((gap, at) =>
        gap.kind === 'single'
          ? [
              { note: t('For gap {number}, choose from:', { number: at + 1 }) },
              ...lettered(gap.options),
            ]
          : [],
      )
      function blank(number: number) {
        const gap = gaps[number - 1]
        const unit =
          gap?.kind === 'numeric' && gap.unit
            ? ` ${htmlOfPlainText(gap.unit).replace(/<\/?p>/g, '')}`
            : ''
        return `(${number})${BLANK}${unit}`
      }
      return {
        asked: [{ html: replaceGapMarks(question, blank) }, ...choices],
        key: gaps.map((gap, at) =>
          gap.kind === 'single'
            ? { html: rightInGap(gap).join(''), marker: `(${at + 1})` }
            : plain(rightInGap(gap).join(' / '), `(${at + 1})`),
        ),
      }
    }
    case 'match': {
      const { options, correct } = scrambled(question, question.id)
      const stems = question.stems.map((html, at): Line => ({
        html,
        marker: `${at + 1}`,
        box: true,
      }))
      return {
        asked: [
          prompt,
          ...stems,
          { note: t('Write one of these letters in each box.') },
          ...lettered(options),
        ],
        key: correct.map((option, at) => ({
          html: options[option] ?? '',
          marker: `${at + 1} ${optionLetter(option)}`,
        })),
      }
    }
    case 'order': {
      const { options, correct } = scrambled(question, question.id)
      const note = t('Number the boxes in the right order, from 1.')
      return { asked: [prompt, { note }, ...lettered(options, true)], key: keyed(options, correct) }
    }
    default:
      return isChoice(question) ? toTick(question, shuffles) : toWriteOut(question)
  }
}
