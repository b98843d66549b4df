import { isSentence } from './keyCells'
import { letterOf, nextLetter, optionsOn, splitLine, type Line, type Option } from './lines'

// Which typed lines belong to which question, and as what.

export interface Typed {
  number?: number
  /** The last number of a list inside its own text. */
  listed?: number
  topic?: string
  stem: string[]
  words: string
  options: Option[]
  answer?: string
  /** Its answer has run on to a second line, so it need not be measured again. */
  runsOn?: boolean
  explanation?: string
  points?: string
  /** Paragraphs that might have been a passage joined its answer or explanation. */
  tookMore?: boolean
}

const NUMBER =
  /^(?:(?:q|question|pregunta|quest[aã]o|câu)\.? ?(\d{1,5})\b ?[.):–-]*|\(?(\d{1,5}) ?(?:\.-|[.:](?!\d)|\)|[–-] ))\s*/i
const DASHED = /^\d+ [–:-] /
/** As in "10 - 4 = ?". */
const SUM = /^\d+ [–:-] (?:[\d($\\\ufffc]|[a-z]\b)/
const FIELDS = {
  answer:
    /^(?:(?:correct|right) (?:answers?|option)|answers?|ans|key|correct|correc?ta|respuestas?(?: correctas?)?|respostas?(?: corretas?)?|gabarito|antwort|risposta|jawaban|đáp án|ответ|(?:bonne )?r[ée]ponses?) ?(?:[:=]|[.–-]+ )\s*/i,
  explanation:
    /^(?:explanation|feedback|rationale|solution|explicaci[oó]n|explica[cç][aã]o|explication) ?:\s*/i,
  points: /^(?:points?|marks?|puntos?|pontos?) ?:\s*(?=[\d.,]+$)/i,
  topic: /^(?:topic|category|tema|t[oó]pico|assunto|th[eè]me) ?:\s*/i,
}
/** As in "→ Answer: B". */
const POINTER = /^(?:[-=]>|[←-⇿✓\p{Extended_Pictographic}]\ufe0f?)\s*/u
/** Only after its options: in a question's own text, it begins an item of a list. */
const BULLET = /^[-•] /
const LETTERED_ANSWER =
  /(?<!\S)(?:(?:correct )?ans(?:wer)?|resp(?:ue|o)sta(?: correc?ta)?|gabarito) ?: ?\(?[a-e][.)]?$/i
const NEXT_QUESTION = /(?<=\s)(?:Question|Pregunta|Quest[aã]o) \d{1,5}:$/
/** It only says what comes next. */
const SIGNPOST =
  /^(?:(?:question|options|choices|pregunta|opciones|alternativas) ?:|(?:view|show) answer)$/i
const POINTS = /\s?[([](\d+(?:[.,]\d+)?) ?(?:points?|marks?|pts?|puntos?|pontos?)[)\]]$/i

/** The field that a line is labelled as, and where its value begins. */
function fieldOf({ text }: Line, owner?: Typed) {
  const bare = (owner?.options.length ? text.replace(BULLET, '') : text).replace(POINTER, '')
  const field = (Object.keys(FIELDS) as (keyof typeof FIELDS)[]).find((name) =>
    FIELDS[name].test(bare),
  )
  return { field, from: field ? text.length - bare.replace(FIELDS[field], '').length : 0 }
}

/** One line can hold what belongs on several, above all in text that was copied from a page or a PDF. */
function unfolded(line: Line, next?: Line) {
  const { text } = line
  const answer = text.search(LETTERED_ANSWER)
  const isAnswered = answer > 0 || next?.text.search(LETTERED_ANSWER) === 0
  // With no lettered answer, "a) … b) …" may be the parts of an essay.
  const hasOptions = letterOf(next) === 'b' || (isAnswered && /\s\(?b[.)]\s/i.test(text))
  const isOption = !!letterOf(line)
  const starts = [
    hasOptions && !isOption ? text.search(/(?<=\s)\*?\(?a[.)]\s/i) : 0,
    hasOptions || isOption ? answer : 0,
    isOption ? text.search(NEXT_QUESTION) : 0,
  ].filter((start) => start > 0)
  return starts.length > 0 && !fieldOf(line).field ? splitLine(line, starts) : line
}

export function gather(written: Line[]) {
  const lines = written.flatMap((line, at) => unfolded(line, written[at + 1]))
  const all: Typed[] = []
  let topic: string | undefined
  const dashesNumber = lines.some(({ text }) => DASHED.test(text) && !SUM.test(text))
  const begin = (number?: number) =>
    all[all.push({ number, topic, stem: [], words: '', options: [] }) - 1]!
  function addStem(typed: Typed, line: Line, from = 0) {
    const points = POINTS.exec(line.text)
    if (points) typed.points = points[1]
    typed.stem.push(line.html(from, points?.index ?? line.text.length))
    typed.words += `${line.text.slice(from)} `
  }

  lines.forEach((line, at) => {
    const { text } = line
    const current = all.at(-1)
    if (current?.number !== undefined && SIGNPOST.test(text)) return
    const isAsking = current && current.options.length === 0 && current.answer === undefined
    const { field, from } = fieldOf(line, current)
    if (field === 'topic') return void (topic = text.slice(from))
    if (field && current && current[field] === undefined)
      return void (current[field] =
        field === 'explanation' ? line.html(from, text.length) : line.words(from, text.length))

    const [label, named, bare] = NUMBER.exec(text) ?? []
    if (label && (dashesNumber || !SUM.test(text))) {
      const number = Number(named ?? bare)
      const isListed =
        isAsking && current.number !== undefined && !named && number === (current.listed ?? 0) + 1
      if (!isListed) return addStem(begin(number), line, label.length)
      current.listed = number
      return addStem(current, line)
    }

    const letter = letterOf(line)
    const following = letterOf(lines[at + 1])
    // "I." before the first option numbers a statement, and "A. Lincoln" before one begins the question.
    const isOption =
      letter && (isAsking ? !/[ivx]/.test(letter) && following !== 'a' : !!current?.options.length)
    if (current && isOption && (current.answer === undefined || isAsking)) {
      // In a column of options, "D. Robert E. Lee" is one.
      const endsColumn =
        nextLetter(letterOf(lines[at - 1]) ?? letter) === letter && !/\)|\t| {2}/.test(text)
      const isAlone = following === nextLetter(letter) || endsColumn
      return void current.options.push(...optionsOn(line, 0, isAlone))
    }
    if (current?.options.length === 0 && letter === 'a' && following === 'b')
      return void current.options.push(...optionsOn(line, 0, true))

    const isInStem = isAsking && current.explanation === undefined
    if (isInStem && (current.number !== undefined || !line.startsParagraph))
      return addStem(current, line)
    const last = current?.options.at(-1)
    const before = lines[at - 1]
    const followsLabel = !!before && fieldOf(before, current).from === before.text.length
    const goesOn =
      following !== 'a' &&
      (!line.startsParagraph || followsLabel || (!!last && following === nextLetter(last.label)))
    const modelAnswer = current?.number !== undefined && !last ? current.answer : undefined
    if (goesOn && current?.explanation !== undefined)
      current.explanation += line.html(0, text.length)
    else if (goesOn && last && current!.answer === undefined) last.html += line.html(0, text.length)
    else if (
      goesOn &&
      modelAnswer !== undefined &&
      (current!.runsOn ||= isSentence(modelAnswer || text))
    )
      current!.answer += (modelAnswer && ' ') + line.words(0, text.length)
    else addStem(begin(), line)
  })
  return all
}
