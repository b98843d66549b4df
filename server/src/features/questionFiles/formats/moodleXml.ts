import { hash } from 'node:crypto'
import { posix } from 'node:path'
import { phrase } from '@hybrid-school/core'
import {
  FEEDBACK_LOST,
  BY_NEIGHBOURS,
  NO_KEY,
  skip,
  unknownKind,
  type Bank,
  type Entry,
  type GapKey,
  type Key,
  type Note,
  type ReadQuestion,
} from '../shape'
import {
  htmlOf,
  isBlank,
  numberOf,
  plainOf,
  topicOfCategory,
  trueOrFalse,
  truthOf,
} from '../writing'
import { allIn, assertWhole, childOf, childrenOf, innerHtml, textOf, type Element } from '../xml'
import { readEmbedded, withoutAnyOther, withoutWildcards } from './embedded'

/** Moodle passes over this element, in which our export keeps what Moodle has no place for. */
export const OWN_ELEMENT = 'hybridschool'

/** What Moodle fills in by itself, in English, Spanish, Portuguese and French. */
const STOCK_FEEDBACK =
  /^(your answer is|(su |a túa |a sua |sua )?resp(ue|o)sta (é |es |está )?(parcial|in|corre)|votre réponse est).{0,30}$/i

const valueOf = (parent: Element | undefined, name: string) => textOf(childOf(parent, name))

function sourceOf(holder: Element | undefined) {
  const text = childOf(holder, 'text')
  return childrenOf(text).length > 0 ? innerHtml(text) : textOf(text)
}

const OWN_FILES = '@@PLUGINFILE@@/'

/** Each text has its own files, and pictures that were pasted all have one name. This tells them apart. */
const folderOf = (holder: Element | undefined) =>
  `@@${hash('sha256', childrenOf(holder, 'file').map(textOf).join())}@@/`

function richOf(holder: Element | undefined, format?: string) {
  const source = sourceOf(holder)
  const placed = source.includes(OWN_FILES)
    ? source.replaceAll(OWN_FILES, folderOf(holder))
    : source
  return htmlOf(placed, holder?.attribs.format ?? format)
}

function flagOf(parent: Element, name: string) {
  const value = valueOf(parent, name)
  return value ? !/^(0|false)$/i.test(value) : undefined
}

const answersOf = (question: Element, format?: string) =>
  childrenOf(question, 'answer').map((answer) => ({
    answer,
    text: sourceOf(answer),
    credit: numberOf(answer.attribs.fraction ?? (valueOf(answer, 'fraction') || '0')) / 100,
    feedback: richOf(childOf(answer, 'feedback'), format),
  }))

function ownFeedback(question: Element, name: string) {
  const html = richOf(childOf(question, name))
  return isBlank(html) || STOCK_FEEDBACK.test(plainOf(html)) ? '' : html
}

function readNumerical(question: Element, note: Note): Key {
  const units = allIn(question, 'unit')
  if (units.length > 1 || Number(valueOf(question, 'unitgradingtype')) > 0)
    note(phrase('Only its first unit is kept, and the unit earns no points.'))
  const accepted = withoutAnyOther(answersOf(question), note).map(
    ({ answer, text, credit, feedback }) => {
      const tolerance = Math.abs(numberOf(valueOf(answer, 'tolerance') || '0'))
      return { value: numberOf(text), tolerance, credit, feedback }
    },
  )
  return { kind: 'numeric', accepted, unit: valueOf(units[0], 'unit_name') }
}

/** `[[3]]` is a gap whose answer is the third choice, offered with the rest of that one's group. */
function readMissingWords(question: Element, text: string) {
  const choices = [...childrenOf(question, 'selectoption'), ...childrenOf(question, 'dragbox')]
  const gaps: GapKey[] = []
  const prompt = text.replace(/\[\[(\d+)\]\]/g, (_, number: string) => {
    const right = choices[Number(number) - 1] ?? skip(NO_KEY)
    const options = choices
      .filter((choice) => valueOf(choice, 'group') === valueOf(right, 'group'))
      .map((choice) => ({ html: richOf(choice), credit: Number(choice === right) }))
    return `[[${gaps.push({ kind: 'choice', options })}]]`
  })
  return { prompt, key: { kind: 'cloze', gaps } } satisfies ReadQuestion
}

function readKey(question: Element, type: string, format: string | undefined, note: Note): Key {
  switch (type) {
    case 'multichoice':
    case 'multichoiceset':
    case 'oumultiresponse': {
      const several = type !== 'multichoice' || flagOf(question, 'single') === false
      if (type === 'multichoiceset')
        note(phrase('It gave all the points or none. Here a partly right answer earns some.'))
      const [onRight, onWrong] = ['correctfeedback', 'incorrectfeedback'].map((name) =>
        several ? '' : ownFeedback(question, name),
      )
      const options = answersOf(question, format).map(({ answer, credit, feedback }) => ({
        html: richOf(answer, format),
        credit,
        feedback: [feedback, credit > 0 ? onRight : onWrong].filter(Boolean).join('<p></p>'),
      }))
      return { kind: 'choice', several, options }
    }
    case 'truefalse': {
      const answers = answersOf(question, format)
      const [yes, no] = [true, false].map(
        (truth, place) => answers.find(({ text }) => truthOf(text) === truth) ?? answers[place],
      )
      const isTrue = (yes?.credit ?? 0) > 0
      if (isTrue === (no?.credit ?? 0) > 0 && yes !== no) skip(NO_KEY)
      if (yes === no) return trueOrFalse((truthOf(yes?.text ?? '') ?? skip(NO_KEY)) === isTrue)
      return trueOrFalse(isTrue, yes?.feedback, no?.feedback)
    }
    case 'shortanswer': {
      const typed = answersOf(question).map(({ text, credit, feedback }) => ({
        text,
        credit,
        feedback,
      }))
      return {
        kind: 'short',
        accepted: withoutWildcards(typed, note),
        matchCase: flagOf(question, 'usecase'),
      }
    }
    case 'numerical':
      return readNumerical(question, note)
    case 'matching':
    case 'match':
    case 'ddmatch': {
      const pairs = childrenOf(question, 'subquestion').map((pair) => ({
        stem: richOf(pair, format),
        option: richOf(childOf(pair, 'answer')),
      }))
      return { kind: 'match', pairs }
    }
    case 'ordering':
      if (valueOf(question, 'gradingtype') !== 'RELATIVE_NEXT_EXCLUDE_LAST') note(BY_NEIGHBOURS)
      return {
        kind: 'order',
        items: childrenOf(question, 'answer').map((item) => richOf(item, format)),
      }
    case 'essay':
      if (Number(valueOf(question, 'attachments')) !== 0)
        note(phrase('Students cannot attach files to their answer here.'))
      if (!isBlank(richOf(childOf(question, 'responsetemplate'))))
        note(phrase('The text that its answer began with was left out.'))
      return { kind: 'essay' }
    case 'description':
      return { kind: 'passage' }
    default:
      return unknownKind(type)
  }
}

function withOwnFields(read: ReadQuestion, own: Element): ReadQuestion {
  const { key } = read
  const keys = key.kind === 'cloze' ? key.gaps : [key]
  childrenOf(own, 'key').forEach(({ attribs }, at) => {
    const each = keys[at]
    if (each?.kind === 'short') each.matchAccents = attribs.accents === '1'
    if (each?.kind === 'numeric') each.unit = attribs.unit
  })
  if (key.kind === 'essay') {
    key.acceptsPhotos = own.attribs.photos === '1'
    key.keywords = childrenOf(own, 'keyword').map((keyword) => {
      const [term = '', ...alternatives] = childrenOf(keyword, 'term').map(textOf)
      return { term, alternatives, weight: numberOf(keyword.attribs.weight ?? '1') }
    })
  }
  // For Moodle's sake, the passage stands before the question's own text.
  const [, passage, prompt = read.prompt] =
    /^<section>(.*?)<\/section>(.*)$/s.exec(read.prompt) ?? []
  return {
    ...read,
    prompt,
    passage,
    points: numberOf(own.attribs.points ?? '1'),
    modelAnswer: valueOf(own, 'modelanswer') || read.modelAnswer,
    exported: own.attribs.format === 'text' ? 'text' : 'html',
  }
}

function fileIn(question: Element, path: string) {
  const named = allIn(question, 'file').filter(
    ({ attribs }) => attribs.name === posix.basename(path),
  )
  const file =
    named.length > 1
      ? named.findLast(({ parent }) => path.includes(folderOf(parent as Element)))
      : named[0]
  return file && Buffer.from(textOf(file), 'base64')
}

function readQuestion(question: Element, note: Note): ReadQuestion {
  assertWhole(question)
  const { type = '' } = question.attribs
  const holder = childOf(question, 'questiontext')
  const format = holder?.attribs.format ?? 'html'
  let text = richOf(holder, format)
  // Moodle 1.9 kept one picture beside the text.
  const oldPicture = valueOf(question, 'image_base64')
  if (oldPicture || valueOf(question, 'image'))
    text += `<img src="data:;base64,${encodeURI(oldPicture.replace(/\s/g, ''))}">`

  const asked = /^(cloze|multianswer)$/.test(type)
    ? readEmbedded(text, note)
    : /^(gapselect|ddwtos)$/.test(type)
      ? readMissingWords(question, text)
      : { prompt: text, key: readKey(question, type, format, note) }
  const isSingle = asked.key.kind === 'choice' && !asked.key.several
  const overall = isSingle
    ? []
    : ['correctfeedback', 'partiallycorrectfeedback', 'incorrectfeedback']
  if (['hint', ...overall].some((name) => ownFeedback(question, name))) note(FEEDBACK_LOST)

  const grade = valueOf(question, 'defaultgrade')
  const read: ReadQuestion = {
    points: grade ? numberOf(grade) : undefined,
    ...asked,
    explanation: richOf(childOf(question, 'generalfeedback'), format),
    modelAnswer: plainOf(richOf(childOf(question, 'graderinfo'))),
    shuffle: type === 'multichoice' ? (flagOf(question, 'shuffleanswers') ?? true) : undefined,
    findFile: (path) => fileIn(question, path),
  }
  const own = childOf(question, OWN_ELEMENT)
  return own ? withOwnFields(read, own) : read
}

export function readMoodleXml(quiz: Element): Bank {
  const entries: Entry[] = []
  let topic = ''
  for (const question of allIn(quiz, 'question')) {
    if (question.attribs.type === 'category') topic = topicOfCategory(valueOf(question, 'category'))
    else
      entries.push({
        topic,
        name: valueOf(question, 'name'),
        read: (note) => readQuestion(question, note),
      })
  }
  const own = childOf(quiz, OWN_ELEMENT)?.attribs
  return {
    entries,
    title: own?.title,
    shuffleOptions: own && own.shuffleoptions === '1',
    shuffleQuestions: own?.shufflequestions === '1',
  }
}
