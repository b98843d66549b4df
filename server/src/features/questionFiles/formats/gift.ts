import { phrase } from '@hybrid-school/core'
import {
  NO_KEY,
  skip,
  type Bank,
  type Entry,
  type Key,
  type Note,
  type ReadQuestion,
} from '../shape'
import { htmlOf, numberOf, rangeOf, topicOfCategory, trueOrFalse } from '../writing'
import { hasEmbeddedAnswers, readEmbedded, withoutAnyOther, withoutWildcards } from './embedded'

const FORMULA_OR_ESCAPE =
  /\$\$[^$]{1,4000}\$\$|\\\\?\(.{1,4000}?\\\)|\\\\?\[.{1,4000}?\\\]|(?<![\w$])\$(?![\s$~=#}])[^$\n]{1,1000}(?<![\s~=])\$(?![\w$])|\\[\\:#={}~n]|&#\w{1,7};/gs
const ESCAPE = /\\([\\:#={}~n])/g
const FORMAT = /^\s*\[(html|moodle|plain|markdown)\]/
const HELD = /\ue000(\d+)\ue001/g

/** The braces of LaTeX, as in \frac{F}{m}, are no sign of it. */
export const looksLikeGift = (text: string) =>
  /^\s?(?:\$CATEGORY:|::)|\{(?<!(?:[\\^}]|\\[a-z]{1,20})\{)\s{0,20}(?:[=~#]|(?:T|F|TRUE|FALSE)\s{0,9}[#}])|\s\{ ?\}$/m.test(
    text,
  )

const unescaped = (text: string) =>
  text.replace(ESCAPE, (_, sign: string) => (sign === 'n' ? '\n' : sign))

function isBalanced(text: string) {
  let depth = 0
  for (const [sign] of text.matchAll(/(?<!\\)[{}]/g))
    if ((depth += sign === '{' ? 1 : -1) < 0) return false
  return depth === 0
}

/** Moodle doubles a formula's backslashes, careful authors escape its signs, and the rest type it as it is. */
function formulaOf(source: string) {
  if (/^(?:\\\\|\$+[^\\]*\\\\[a-z]{2})/i.test(source) && !/(?<!\\)[{}]/.test(source))
    return unescaped(source)
  return source.replace(/(?<!\\)[{}]/.test(source) ? /\\([=#])/g : /\\([:#={}~])/g, '$1')
}

/** Puts aside what is escaped or in a formula, so that each sign which is left is GIFT's own. */
function holdLiterals(source: string) {
  const held: string[] = []
  const hold = (text: string) => `\ue000${held.push(text) - 1}\ue001`
  const text = source.replace(/[\ue000\ue001]/g, '').replace(FORMULA_OR_ESCAPE, (found) => {
    if (found.length === 2 || found.startsWith('&')) return hold(unescaped(found))
    const spansAnswers = !isBalanced(found) || /\n\s*~/.test(found)
    return spansAnswers
      ? found.replace(ESCAPE, (sign) => hold(unescaped(sign)))
      : hold(formulaOf(found))
  })
  return {
    text,
    restore: (part: string) => part.replace(HELD, (_, at: string) => held[Number(at)]!).trim(),
  }
}

interface Texts {
  plain(part: string): string
  rich(part?: string): string
}

function splitAt(text: string, sign: string): [string, string?] {
  const at = text.indexOf(sign)
  return at < 0 ? [text] : [text.slice(0, at), text.slice(at + sign.length)]
}

function answersIn(source: string, starts: RegExp, { rich }: Texts) {
  return source
    .split(starts)
    .filter((answer) => answer.trim())
    .map((answer) => {
      const [start, sign, percent] = /^\s*([=~]?)\s*(?:%(-?[\d.,]+)%)?/.exec(answer)!
      const [text, feedback] = splitAt(answer.slice(start.length), '#')
      const credit = percent ? numberOf(percent) / 100 : Number(sign !== '~')
      return { sign, text, credit, feedback: rich(feedback) }
    })
}

function readKey(source: string, texts: Texts, note: Note): Key {
  const { plain, rich } = texts
  if (!source) return { kind: 'essay' }
  if (source.startsWith('#')) {
    const accepted = withoutAnyOther(answersIn(source.slice(1), /(?=[=~])/, texts), note).map(
      ({ text, credit, feedback }) => ({ ...rangeOf(plain(text)), credit, feedback }),
    )
    return { kind: 'numeric', accepted }
  }
  if (source.includes('~')) {
    // With an answer on each line, a sign in the middle of one is part of its words.
    const lines = source.split(/\n(?=[ \t]*[=~])/)
    const isByLine = lines.length > 1 && lines.every((line) => !line.trim().includes('~', 1))
    const hasKeyAtStart = /^[ \t]*(?:=|~%\d)/m.test(source)
    const answers = answersIn(
      source,
      isByLine && hasKeyAtStart ? /\n(?=[ \t]*[=~])/ : /(?=[=~])/,
      texts,
    )
    if (answers.some(({ sign }) => !sign))
      skip(phrase('One of its options begins with neither = nor ~.'))
    const several =
      answers.every(({ sign }) => sign === '~') &&
      answers.filter(({ credit }) => credit > 0).length > 1
    const options = answers.map(({ text, credit, feedback }) => ({
      html: rich(text),
      credit,
      feedback,
    }))
    return { kind: 'choice', several, options }
  }
  if (source.startsWith('=') && source.includes('->')) {
    const pairs = source
      .split(
        source.includes('\n') && source.split('\n').every((line) => line.split('->').length < 3)
          ? /^[ \t]*=/m
          : '=',
      )
      .filter((pair) => pair.trim())
      .map((pair) => {
        const [stem, rest] = splitAt(pair, '->')
        const [option, feedback] = rest === undefined ? [] : rest.split(/#(?=\s*\S)/)
        if (feedback) note(phrase('The feedback on its pairs was left out.'))
        return {
          stem: rich(stem),
          option: rich(option ?? skip(phrase('One of its pairs has no arrow (->).'))),
        }
      })
    return { kind: 'match', pairs }
  }
  const [word = '', onWrong, onRight] = source.split('#')
  if (/^(?:T|F|TRUE|FALSE)$/i.test(word.trim())) {
    const isTrue = /^t/i.test(word)
    return trueOrFalse(isTrue, rich(isTrue ? onRight : onWrong), rich(isTrue ? onWrong : onRight))
  }
  // Lines with no sign are options that were never marked, not one answer.
  if (!source.startsWith('=') && word.trim().includes('\n')) skip(NO_KEY)
  const typed = answersIn(source, /(?==)/, texts)
  const accepted = typed.map(({ text, credit, feedback }) => ({
    text: plain(text),
    credit,
    feedback,
  }))
  return { kind: 'short', accepted: withoutWildcards(accepted, note) }
}

function readQuestion(source: string, note: Note): ReadQuestion {
  const format = FORMAT.exec(source)?.[1]
  const body = source.replace(FORMAT, '')
  if (hasEmbeddedAnswers(body)) return readEmbedded(htmlOf(body, format), note)
  const { text, restore } = holdLiterals(body)
  const texts: Texts = {
    plain: (part) => restore(part.replace(FORMAT, '')),
    rich: (part = '') => htmlOf(texts.plain(part), FORMAT.exec(part)?.[1] ?? format),
  }
  // Words and answers alternate.
  const parts = text.split(/\{([^{}]*)\}/)
  if (parts.some((part) => /[{}]/.test(part)))
    skip(phrase('Its braces do not pair up. Put a backslash before any that is part of its words.'))
  if (parts.length === 1) return { prompt: texts.rich(text), key: { kind: 'passage' } }

  const answers = parts.filter((_, at) => at % 2 === 1).map((part) => splitAt(part, '####'))
  const keys = answers.map(([key]) => readKey(key.trim(), texts, note))
  const explanation = answers.map(([, general]) => texts.rich(general)).join('')
  if (keys.length === 1) {
    const [before, , after = ''] = parts
    return {
      prompt: texts.rich(after.trim() ? `${before}_____${after}` : before),
      key: keys[0]!,
      explanation,
    }
  }
  if (!answers.every(([key]) => /^\s*[=~#]/.test(key)))
    skip(
      phrase(
        'It has several pairs of braces. Put a backslash before those that are part of its words.',
      ),
    )
  const gaps = keys.map((key) => ('options' in key || 'accepted' in key ? key : skip(NO_KEY)))
  const prompt = parts.map((part, at) => (at % 2 === 1 ? `[[${(at + 1) / 2}]]` : part)).join('')
  return { prompt: texts.rich(prompt), key: { kind: 'cloze', gaps }, explanation }
}

/** A blank line ends a question, unless its answers go on after it. A title begins one, even without. */
const BETWEEN_QUESTIONS =
  /\n[ \t]*\n(?!\s{0,99}[=~#{}])|(?<=\}[ \t]{0,9})\n(?=::)|^(?=\$CATEGORY:)/m

export function readGift(text: string): Bank {
  const entries: Entry[] = []
  let topic = ''
  const bare = text
    .replace(/^[ \t]*\/\/.*\n?/gm, '')
    .replace(/^[^\S\n]+$/gm, '')
    .replace(/\n{3,}/g, '\n\n')
  for (const block of bare.split(BETWEEN_QUESTIONS)) {
    const [heading = '', category] = /^\$CATEGORY:(.*)/.exec(block.trim()) ?? []
    if (category !== undefined) topic = topicOfCategory(category)
    const source = block.trim().slice(heading.length).trim()
    if (!source) continue
    const [title = '', name = ''] = /^::((?:\\.|[^\\]){0,1000}?)::/s.exec(source) ?? []
    // A title with only answers after it is the question too.
    const rest = source.slice(title.length).trim()
    const question = /^(?:\{[^{}]*\})?$/.test(rest) ? `${name} ${rest}` : rest
    entries.push({
      topic,
      name: unescaped(name).trim(),
      read: (note) => readQuestion(question, note),
    })
  }
  return { entries }
}
