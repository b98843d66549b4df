import { phrase, sum } from '@hybrid-school/core'
import {
  FEEDBACK_LOST,
  inNoQuestion,
  OWN_RULES,
  skip,
  type Entry,
  type Note,
  type ReadQuestion,
} from '../../shape'
import { fromPlain, isBlank, plainOf } from '../../writing'
import {
  allIn,
  assertWhole,
  attribute,
  childOf,
  childrenOf,
  innerHtml,
  nameOf,
  textOf,
  type Element,
} from '../../xml'
import { KeyReader } from './keys'
import { idOf, responseOf } from './response'
import { FEEDBACK, FOR_TEACHERS, isForStudents, TextReader, type ReadBeside } from './text'

// QTI 2 and 3, which differ only in how they spell their names.

const COMPARISON = /^([gl]te?|equalrounded|patternmatch|substring|stringmatch)$/
/** Such as the one with which OPAL forgives misspellings. */
const OWN_OPERATOR = /^(customoperator|maptolresponse)$/
const IN_TEXT = /^(textentry|inlinechoice|gapmatch)interaction$/

/** Whether its answers are judged by more than the key that it states. */
function hasOwnRules(item: Element, interactions: Element[]) {
  const processing = childOf(item, 'responseprocessing')
  const ids = interactions.map((each) => attribute(each, 'responseidentifier'))
  const compared = allIn(processing, COMPARISON).flatMap((each) => childrenOf(each, 'variable'))
  return (
    compared.some((each) => ids.includes(idOf(each))) ||
    allIn(processing, OWN_OPERATOR).length > 0 ||
    allIn(processing, /^response(else)?if$/).length > interactions.length + 1
  )
}

function pointsOf(item: Element, interactions: Element[]) {
  const outcome = (id: string) =>
    childrenOf(item, 'outcomedeclaration').find((each) => idOf(each) === id)
  const stated =
    Number(textOf(outcome('MAXSCORE'))) || Number(attribute(outcome('SCORE'), 'normalmaximum'))
  return stated || sum(interactions.map((each) => responseOf(item, each).most)) || undefined
}

function readItem(item: Element, beside: ReadBeside, note: Note): ReadQuestion[] {
  const texts = new TextReader(beside)
  const keyReader = new KeyReader(item, texts, note)
  const body = childOf(item, 'itembody')
  const interactions = allIn(body, /interaction$/).filter(
    (each) => nameOf(each) !== 'endattemptinteraction',
  )
  const apart = interactions.filter((each) => !IN_TEXT.test(nameOf(each)))
  const keys = apart.map((each) => keyReader.keyOf(each))
  const hasGaps = apart.length < interactions.length
  const isOne = apart.length + Number(hasGaps) <= 1
  const text = texts.html(body, (each) => {
    if (!nameOf(each).endsWith('interaction')) return undefined
    if (IN_TEXT.test(nameOf(each))) return keyReader.gapsOf(each)
    return isOne ? texts.promptOf(each) : ''
  })
  const asides = new Set<unknown>(allIn(body, FOR_TEACHERS))
  for (const aside of allIn(body, FOR_TEACHERS))
    if (textOf(aside) && !asides.has(aside.parent))
      note(inNoQuestion(plainOf(innerHtml(aside)).replace(/\s+/g, ' ')))
  if (interactions.length === 0) return [{ prompt: text, key: { kind: 'passage' } }]

  const shared = isOne || isBlank(text) ? undefined : text.replace(/\[\[\d+\]\]/g, '_____')
  const questions = apart.map((each, at): ReadQuestion => {
    const prompt = isOne ? text : texts.promptOf(each)
    const guide = allIn(body, 'rubricblock').filter((rubric) => !isForStudents(rubric))
    const stated = keys[at]!.kind === 'essay' ? responseOf(item, each).right : []
    return {
      key: keys[at]!,
      ...(isBlank(prompt)
        ? { prompt: shared ?? fromPlain(attribute(item, 'title') ?? '') }
        : { prompt, passage: shared }),
      shuffle: attribute(each, 'shuffle') === 'true',
      modelAnswer: [...stated, ...guide.map((rubric) => plainOf(innerHtml(rubric)))].join('\n'),
    }
  })
  if (hasGaps) questions.push({ prompt: text, key: { kind: 'cloze', gaps: keyReader.gaps } })
  if (!isOne)
    note(
      phrase('It had several parts, so it became {count} questions.', {
        count: questions.length,
      }),
    )

  const general = allIn(item, FEEDBACK).filter(
    (each) => !keyReader.usedFeedback.has(each) && textOf(each),
  )
  const solution = general.filter((each) => /solution|general|explanation/i.test(idOf(each)))
  if (solution.length < general.length) note(FEEDBACK_LOST)
  if (hasOwnRules(item, interactions)) note(OWN_RULES)
  const stimuli = texts.stimuli(item)
  const points = pointsOf(item, interactions)
  return questions.map((question) => ({
    ...question,
    passage: stimuli + (question.passage ?? '') || undefined,
    points: points && points / questions.length,
    explanation: solution.map((each) => `<div>${texts.html(each)}</div>`).join(''),
  }))
}

export const readQtiItem = (item: Element, beside: ReadBeside): Entry => ({
  name: attribute(item, 'title') ?? idOf(item),
  read(note) {
    assertWhole(item)
    if (attribute(item, 'adaptive') === 'true')
      skip(phrase('It is adaptive: it changes as the student answers.'))
    if (childrenOf(childOf(item, 'templateprocessing')).length > 0)
      skip(phrase('It is a template, whose values are drawn anew for each student.'))
    return readItem(item, beside, note)
  },
})
