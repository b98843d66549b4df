import { phrase, sum } from '@hybrid-school/core'
import {
  areAlike,
  FEEDBACK_LOST,
  SHARED_EQUALLY,
  skip,
  type GapKey,
  type Note,
  type ReadQuestion,
  type ShortKey,
} from '../shape'
import { isBlank, numberOf, plainOf, rangeOf } from '../writing'

// Moodle's answers that are written inside a text, such as {1:SHORTANSWER:=Paris~%50%Lyon#Nearly}.

const TYPES =
  'NUMERICAL|NM|MULTICHOICE(?:_[VHS]{1,2})?|MC[VH]?S?|SHORTANSWER(?:_C)?|SAC?|MWC?|MULTIRESPONSE(?:_[HS]{1,2})?|MRH?S?'
const EMBEDDED = new RegExp(String.raw`\{(\d*):(${TYPES}):((?:\\.|[^\\}]){1,20000})\}`, 'gs')
const ANSWER = /(?:\\.|&#|[^\\~])+/gs
const PARTS = /^\s*(=|%-?[\d.,]+%)?((?:\\.|&#|[^\\#])*)(?:#(.*))?$/s

export const hasEmbeddedAnswers = (text: string) => text.search(EMBEDDED) >= 0

/** In Moodle a star stands for any text, unless it is escaped. */
export function withoutWildcards(accepted: ShortKey['accepted'], note: Note) {
  return accepted.flatMap((answer) => {
    if (answer.credit > 0 && /(?<!\\)\*/.test(answer.text))
      note(phrase('A star in its answers stood for any text. Here the whole answer must match.'))
    const text = answer.text
      .replace(/^\*|(?<!\\)\*$/g, '')
      .replaceAll('\\*', '*')
      .trim()
    if (!text && !isBlank(answer.feedback)) note(FEEDBACK_LOST)
    return text ? { ...answer, text } : []
  })
}

/** Among numbers, a star or nothing stands for any other. */
export const withoutAnyOther = <Answer extends ShortKey['accepted'][number]>(
  answers: Answer[],
  note: Note,
) =>
  answers.filter(({ text, credit, feedback }) => {
    if (!/^\*?$/.test(text.trim())) return true
    if (credit > 0) note(phrase('Any other number earned some points. Here it earns none.'))
    if (!isBlank(feedback)) note(FEEDBACK_LOST)
    return false
  })

function gapOf(type: string, source: string, note: Note): GapKey {
  const unescaped = (text = '') =>
    text
      .replace(
        /\\([}#~/"])|&#(35|92|125|126);/g,
        (_, sign?: string, code?: string) => sign ?? String.fromCharCode(Number(code)),
      )
      .trim()
  const answers = (source.match(ANSWER) ?? [])
    .filter((answer) => answer.trim())
    .map((answer) => {
      const [, weight = '', html, feedback] = PARTS.exec(answer) ?? []
      const credit = weight === '=' ? 1 : weight ? numberOf(weight.slice(1, -1)) / 100 : 0
      return { html: unescaped(html), credit, feedback: unescaped(feedback) }
    })
  if (/^(MULTIRESPONSE|MR)/.test(type))
    skip(phrase('A gap here takes one answer, and one of its gaps takes several.'))
  if (/^(MULTICHOICE|MC)/.test(type)) return { kind: 'choice', options: answers }
  const typed = answers.map(({ html, ...rest }) => ({ ...rest, text: plainOf(html) }))
  if (!type.startsWith('N'))
    return { kind: 'short', accepted: withoutWildcards(typed, note), matchCase: type.endsWith('C') }
  const numbers = withoutAnyOther(typed, note)
  return {
    kind: 'numeric',
    accepted: numbers.map(({ text, ...rest }) => ({ ...rest, ...rangeOf(text) })),
  }
}

export function readEmbedded(text: string, note: Note) {
  const gaps: GapKey[] = []
  const weights: number[] = []
  const prompt = text.replace(EMBEDDED, (_, weight: string, type: string, answers: string) => {
    weights.push(Number(weight || 1))
    return `[[${gaps.push(gapOf(type, answers, note))}]]`
  })
  if (gaps.length === 0) skip(phrase('No gap could be read in its text.'))
  if (!areAlike(weights)) note(SHARED_EQUALLY)
  return { prompt, key: { kind: 'cloze', gaps }, points: sum(weights) } satisfies ReadQuestion
}
