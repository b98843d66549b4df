import {
  creditOf,
  formulaeIn,
  htmlOfPlainText,
  isChoice,
  isSingleChoice,
  keyInWords,
  mapQuestionTexts,
  replaceGapMarks,
  withoutKey,
  type Gap,
  type Passage,
  type Question,
  type QuestionKind,
} from '@hybrid-school/core'
import { escaped, tag } from '@hybrid-school/core/foreign'
import { OWN_ELEMENT } from './formats/moodleXml'
import { plainOf } from './writing'

export interface ExportedTest {
  title: string
  questions: Question[]
  passages: Passage[]
  shuffleOptions: boolean
  shuffleQuestions: boolean
  /** Its pictures and sounds, by their address here. */
  files: Map<string, { name: string; bytes: Uint8Array }>
}

const TYPES: Partial<Record<QuestionKind, string>> = {
  numeric: 'numerical',
  short: 'shortanswer',
  cloze: 'cloze',
  match: 'matching',
  order: 'ordering',
  essay: 'essay',
}

/** Undefined for a kind that Moodle cannot mark, which goes as an essay with the kind in its name. */
const typeOf = (question: Question) => (isChoice(question) ? 'multichoice' : TYPES[question.kind])

const text = (words: string) => tag('text', escaped(words))
const value = (name: string, content: string | number) => tag(name, escaped(String(content)))
const flag = (isSet?: boolean) => (isSet ? '1' : '0')
const percent = (share: number) => String(Number((share * 100).toFixed(5)))
const inline = (html: string) => html.replace(/^<p>((?:(?!<\/?p>).)*)<\/p>$/s, '$1')
const starless = (answer: string) => answer.replaceAll('*', '\\*')

const withDelimitedLatex = (html: string) =>
  html.replace(/<span data-latex[^>]*><\/span>/g, (span) => {
    const [{ latex, display } = { latex: '', display: false }] = formulaeIn([span])
    return escaped(display ? `\\[${latex}\\]` : `\\(${latex}\\)`)
  })

function embedded(gap: Gap, weight: number) {
  const safe = (html: string) => html.replace(/[#\\}~]/g, (sign) => `&#${sign.charCodeAt(0)};`)
  const written = (type: string, answers: [credit: number, html: string][]) =>
    `{${weight}:${type}:${answers.map(([credit, html]) => `${credit === 1 ? '=' : `%${percent(credit)}%`}${safe(html)}`).join('~')}}`
  if (gap.kind === 'single')
    return written(
      'MULTICHOICE',
      gap.options.map((option, at) => [
        Number(gap.correct.includes(at)),
        withDelimitedLatex(inline(option)),
      ]),
    )
  if (gap.kind === 'numeric')
    return written(
      'NUMERICAL',
      gap.accepted.map((each) => [creditOf(each), `${each.value}:${each.tolerance ?? 0}`]),
    )
  return written(
    gap.matchCase ? 'SHORTANSWER_C' : 'SHORTANSWER',
    gap.accepted.map((each) => [creditOf(each), escaped(starless(each.text))]),
  )
}

/** What Moodle has no place for. It passes over this, and our own import reads it. */
function ownFields(question: Question) {
  const keys = (question.kind === 'cloze' ? question.gaps : [question]).map((key) =>
    tag('key', '', {
      unit: 'unit' in key ? key.unit : undefined,
      accents: flag('matchAccents' in key && key.matchAccents),
    }),
  )
  const keywords = question.keywords.map(({ term, weight, alternatives = [] }) =>
    tag('keyword', [term, ...alternatives].map((each) => value('term', each)).join(''), {
      weight: String(weight),
    }),
  )
  const inner = [...keys, ...keywords, value('modelanswer', question.modelAnswer ?? '')].join('')
  return tag(OWN_ELEMENT, inner, {
    points: String(question.points),
    format: question.format ?? 'text',
    photos: question.kind === 'essay' ? flag(question.acceptsPhotos) : undefined,
  })
}

function questionXml(stored: Question, { passages, files, shuffleOptions }: ExportedTest) {
  const question = stored.format === 'html' ? stored : mapQuestionTexts(stored, htmlOfPlainText)

  function rich(name: string, html = '', more = '', attributes = {}) {
    const attached = new Set<string>()
    const linked = withDelimitedLatex(html).replace(/(?<= src=")[^"]*/g, (address) => {
      const file = files.get(address)
      if (!file) return address
      attached.add(
        tag('file', Buffer.from(file.bytes).toString('base64'), {
          name: file.name,
          path: '/',
          encoding: 'base64',
        }),
      )
      return `@@PLUGINFILE@@/${file.name}`
    })
    return tag(name, text(linked) + [...attached].join('') + more, {
      format: 'html',
      ...attributes,
    })
  }
  const typed = (answer: string, credit: number, more = '') =>
    tag('answer', text(answer) + more, { fraction: percent(credit) })

  function keyXml(): string[] {
    const { options, correct } = question
    if (isChoice(question)) {
      const isSingle = isSingleChoice(question)
      const share = 1 / (correct.length || 1)
      const wrong = isSingle ? 0 : -share
      return [
        value('single', String(isSingle)),
        value('shuffleanswers', flag(shuffleOptions)),
        ...options.map((option, at) =>
          rich('answer', option, rich('feedback', question.optionFeedback?.[at]), {
            fraction: percent(correct.includes(at) ? share : wrong),
          }),
        ),
      ]
    }
    switch (question.kind) {
      case 'numeric':
        return [
          ...question.accepted.map((each) =>
            typed(String(each.value), creditOf(each), value('tolerance', each.tolerance ?? 0)),
          ),
          question.unit
            ? tag('units', tag('unit', value('multiplier', 1) + value('unit_name', question.unit)))
            : '',
        ]
      case 'short':
        return [
          value('usecase', flag(question.matchCase)),
          ...question.accepted.map((each) => typed(starless(each.text), creditOf(each))),
        ]
      case 'match': {
        const pair = (stem: string, option = '') =>
          rich('subquestion', stem, rich('answer', inline(option)))
        const spare = options.filter((_, at) => !correct.includes(at))
        return [
          value('shuffleanswers', 'true'),
          ...question.stems.map((stem, at) => pair(stem, options[correct[at] ?? -1])),
          ...spare.map((option) => pair('', option)),
        ]
      }
      case 'order':
        return [
          value('layouttype', 'VERTICAL') +
            value('selecttype', 'ALL') +
            value('gradingtype', 'RELATIVE_NEXT_EXCLUDE_LAST'),
          ...correct.map((option, at) =>
            rich('answer', options[option], '', { fraction: String(at + 1) }),
          ),
        ]
      case 'cloze':
        return []
      default:
        return [
          value('responseformat', 'editor'),
          rich('graderinfo', htmlOfPlainText(keyInWords(question).join('\n'))),
        ]
    }
  }

  const gaps = question.kind === 'cloze' ? question.gaps : []
  const weight = Math.max(1, Math.round(question.points / gaps.length))
  const prompt = replaceGapMarks({ prompt: question.prompt, format: 'html' }, (number) =>
    gaps[number - 1] ? embedded(gaps[number - 1]!, weight) : `[[${number}]]`,
  )
  const passage = passages.find(({ id }) => id === question.passageId)
  const type = typeOf(question)
  const name = [...plainOf(question.prompt).replace(/\s+/g, ' ')].slice(0, 60).join('')
  const offered = type ? '' : withoutKey(question).options.join('')
  const lines = [
    tag('name', text(type ? name : `[${question.kind}] ${name}`)),
    rich('questiontext', (passage ? tag('section', passage.html) : '') + prompt + offered),
    rich('generalfeedback', question.explanation),
    value('defaultgrade', question.points),
    ...keyXml(),
    ownFields(stored),
  ]
  return tag('question', `\n${lines.join('\n')}\n`, { type: type ?? 'essay' })
}

function categoryXml(topic: string) {
  const name = topic.replaceAll('/', '//').replace(/^\//, ' /')
  return tag('question', tag('category', text(name ? `$course$/top/${name}` : '$course$/top')), {
    type: 'category',
  })
}

export function moodleXmlOf(test: ExportedTest) {
  const { title, questions, shuffleOptions, shuffleQuestions } = test
  const parts = [
    tag(OWN_ELEMENT, '', {
      title,
      shuffleoptions: flag(shuffleOptions),
      shufflequestions: flag(shuffleQuestions),
    }),
    ...questions.flatMap((question, at) => [
      ...(question.topic === (questions[at - 1]?.topic ?? '') ? [] : [categoryXml(question.topic)]),
      questionXml(question, test),
    ]),
  ]
  const xml = `<?xml version="1.0" encoding="UTF-8"?>\n${tag('quiz', `\n${parts.join('\n')}\n`)}\n`
  // XML has no way to write these.
  return xml.replace(/[^\P{Cc}\t\n\r\x7f-\x9f]/gu, '')
}
