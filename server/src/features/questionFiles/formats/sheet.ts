import { fold, IMPORT_LIMITS, optionLetter, phrase } from '@hybrid-school/core'
import { tidyCell } from '../../../platform/csv/read'
import { ApiError } from '../../../platform/http/apiError'
import { readTable } from '../../../platform/sheets/read'
import {
  NO_KEY,
  NO_OPTIONS,
  TAKEN_AS_ESSAY,
  skip,
  unknownKind,
  type Bank,
  type Key,
  type Note,
  type ReadQuestion,
} from '../shape'
import { fromPlain, htmlOf, numberOf, trueOrFalse } from '../writing'
import { isLetters, keyOfAnswer, namesByPlace, placesNamed } from './keyCells'

/** By folded heading, with only its letters and digits. The first that fits names the column. */
const COLUMNS = {
  prompt:
    /^(questions?(text|title|stem)?|prompt|stem|pregunta|pergunta|questao|enunciado|enonce)(max.*|required)?$/,
  option:
    /^(?:opt|options?|choices?|answers?(?:option|choice)?|opcion|opcao|alternativa|respuesta|resposta|reponse)([a-j]|\d\d?)(?:max.*|required|optional)?$|^([a-j])$/,
  /** All in one cell. */
  options: /^(options|choices|opciones|opcoes|alternativas)$/,
  /** In percent, after its option, as in Moodle. */
  credit: /^fraction\d*$/,
  wrong: /^(wrong|incorrect|distractor|incorrec?ta|errada)(answer|option)?\d*$/,
  /** All in one cell. */
  wrongs: /^((wrong|incorrect)(answers|options)|distractors|incorrec?tas|erradas)$/,
  answer:
    /^((correct|right)(answers?|options?|choice)?(choose.*|required)?|answers?(key)?|(cor)?ans|key|respuesta(correcta)?|correc?ta|resposta(correta)?|gabarito|(bonne)?reponse)$/,
  kind: /^((question)?(type|kind)|tipo)$/,
  points: /^(points?|marks?|score|puntos|puntaje|pontos|pontuacao)$/,
  topic: /^(topic|category|tema|topico|assunto|categoria|theme|chapter)(name)?$/,
  explanation: /^((answer)?explanation|feedback|rationale|explicacion|explicacao|explication)$/,
  tolerance: /^toleranc(e|ia)$/,
  unit: /^(units?|unidade?)$/,
  passage: /^(passage|textodeapoio|textobase|lectura)$/,
  picture: /^(picture|photo|image[mn]?)(link|url|file|path)?$/,
  number: /^(id|no|n|nr|numero|sno|(question)?(number|no|id)|)$/,
}
type Column = keyof typeof COLUMNS

/** The kinds whose answer is words, even if it looks like a number or a letter. */
const IN_WORDS = /^(short|fill|(resposta)?curta|(respuesta)?corta)/

/** These may head several columns. Of any other, the first is read. */
const REPEATED: Column[] = ['option', 'options', 'credit', 'wrong', 'wrongs', 'number']

/** Not that of (2; 3), nor of an entity. */
const LISTING_SEMICOLON = /(?<!&#?\w{2,8});(?![^([]{0,99}[)\]])/

/** A tag by itself, as in "Is a<b or c>d?", is part of the words. */
const MARKUP = /<\/\w+>|<img\s|\S<br ?\/?>|<br ?\/?>[\p{L}\d]|&#?\w{2,8};/iu

const cellHtml = (text: string) => (MARKUP.test(text) ? htmlOf(text) : fromPlain(text))

const squashed = (heading: string) => fold(heading).replace(/[^\p{L}\d]/gu, '')

const columnOf = (heading: string) =>
  (Object.keys(COLUMNS) as Column[]).find((column) => COLUMNS[column].test(squashed(heading)))

function countHeadings(cells: string[]) {
  const columns = cells.filter((cell) => cell.trim()).flatMap((cell) => columnOf(cell) ?? [])
  return columns.includes('prompt') ? columns.length : 0
}

/** Cells that were pasted, or a CSV file under another name. */
export const looksLikeSheet = (text: string) =>
  countHeadings(text.split('\n', 1)[0]!.split(/[\t,;]/)) > 1

/** Between bars or on lines of their own; with neither, between semicolons. */
const listIn = (cell: string) =>
  cell.split(/[|\n]/.test(cell) ? /[|\n]/ : LISTING_SEMICOLON).map((text) => text.trim())

const lettered = (cell: string) =>
  listIn(cell).map((text, at) => ({ label: optionLetter(at).toLowerCase(), text }))

interface Row {
  cell(column: Column): string
  options: { label: string; text: string; credit?: string }[]
  wrong: string[]
}

/** What a sheet's answers show of how it counts options, if it does. */
interface Counting {
  byPlace: boolean
  fromZero: boolean
}

function keyOfCredits(options: Row['options']): Key {
  const credited = options.map(({ text, credit }) => ({
    html: cellHtml(text),
    credit: numberOf(credit || '0') / 100,
  }))
  const earning = credited.filter(({ credit }) => credit > 0)
  const several = earning.length > 1 && earning.every(({ credit }) => credit < 1)
  return { kind: 'choice', several, options: credited }
}

function readKey({ cell, options, wrong }: Row, language: string, counting: Counting): Key {
  const [answer, kind] = [cell('answer'), squashed(cell('kind'))]
  const choices = (texts: string[], right: number[]): Key => ({
    kind: 'choice',
    several: right.length > 1 || /^(multi|checkbox|multiple(answers?|response|select))$/.test(kind),
    options: texts.map((text, at) => ({
      html: cellHtml(text),
      credit: right.includes(at) ? 1 / right.length : 0,
    })),
  })
  if (
    /^(essay|open|dissert|discurs|redac|abi?erta|ensayo|desarrollo)/.test(kind) ||
    (!kind && !answer && options.length + wrong.length === 0)
  )
    return { kind: 'essay' }
  if (/^(match|order|poll|draw|asso?cia|empareja|relaciona|ordena)/.test(kind))
    unknownKind(cell('kind'))
  if (!answer && options.some(({ credit }) => credit)) {
    if (/^(short|numer|cloze)/.test(kind)) unknownKind(cell('kind'))
    return keyOfCredits(options)
  }
  if (!answer) skip(NO_KEY)
  if (wrong.length > 0) return choices([answer, ...wrong], [0])
  if (options.length > 0) {
    if (counting.fromZero && /^\d$/.test(answer))
      skip(
        phrase(
          'Some answers in this sheet are 0, so it is not clear how its options are counted. Use letters.',
        ),
      )
    return choices(
      options.map(({ text }) => text),
      placesNamed(answer, options, { byPlace: counting.byPlace, labelWins: false }),
    )
  }
  if (/^(tf|truefalse|vf|verdadei?ro(ou?)?falso)$/.test(kind) && /^[tvf]$/i.test(answer))
    return trueOrFalse(!/f/i.test(answer))
  if (isLetters(answer) && !IN_WORDS.test(kind)) skip(NO_OPTIONS)
  const key = keyOfAnswer(answer, language, IN_WORDS.test(kind))
  if (key.kind !== 'numeric') return key
  if (cell('tolerance')) key.accepted[0]!.tolerance = numberOf(cell('tolerance'))
  return { ...key, unit: cell('unit') }
}

export async function readSheet(bytes: Uint8Array, language: string): Promise<Bank> {
  const { headings, rows, unreadSheets } = await readTable(
    { bytes },
    { countHeadings, mostRows: IMPORT_LIMITS.questions + 1 },
  )
  if (!headings) {
    throw new ApiError(
      'invalid_request',
      phrase(
        /* translators: keep the English headings, which the import looks for */ 'No column is headed “Question”. Use the headings Question, A, B, C, D and Answer.',
      ),
    )
  }
  const named = headings.map(columnOf)
  // Beside a question's text, its title is only a name.
  const hasTwoPrompts = named.filter((column) => column === 'prompt').length > 1
  const columns = named.map((column, at) =>
    hasTwoPrompts && squashed(headings[at]!).endsWith('title') ? undefined : column,
  )
  const labels = headings.map(
    (heading) => COLUMNS.option.exec(squashed(heading))?.slice(1).find(Boolean) ?? '',
  )
  const read = rows.map(({ number, cells }) => {
    const texts = cells.map((cell) =>
      cell
        .split(/\r\n?|\n/)
        .map(tidyCell)
        .join('\n')
        .trim(),
    )
    const filled = (column: Column) =>
      texts.flatMap((text, at) =>
        text && columns[at] === column
          ? { label: labels[at]!, text, credit: columns[at + 1] === 'credit' ? texts[at + 1] : '' }
          : [],
      )
    const row: Row = {
      cell: (column) => texts[columns.indexOf(column)] ?? '',
      options: [...filled('option'), ...filled('options').flatMap(({ text }) => lettered(text))],
      wrong: [
        ...filled('wrong').map(({ text }) => text),
        ...filled('wrongs').flatMap(({ text }) => listIn(text)),
      ],
    }
    return { number, row, overflows: texts.slice(headings.length).some(Boolean) }
  })
  const fromZero = read.some(
    ({ row }) =>
      row.cell('answer') === '0' &&
      row.options.length > 0 &&
      !row.options.some(({ text }) => text === '0'),
  )
  const byPlace = read.some(({ row }) => namesByPlace(row.cell('answer'), row.options))
  const entries = read.map(({ number, row, overflows }) => ({
    position: number,
    name: row.cell('prompt'),
    topic: row.cell('topic'),
    read(note: Note): ReadQuestion {
      if (overflows) skip(phrase('Its row has more cells than there are headings.'))
      const key = readKey(row, language, { byPlace, fromZero })
      if (key.kind === 'essay' && !row.cell('kind')) note(TAKEN_AS_ESSAY)
      if (listIn(row.cell('wrongs')).length === 1 && row.cell('wrongs').includes(','))
        note(phrase('Its wrong answers were read as one. Put | between them, not commas.'))
      const picture = row.cell('picture') && `<img src="${encodeURI(row.cell('picture'))}">`
      return {
        key,
        prompt: cellHtml(row.cell('prompt')) + picture,
        points: row.cell('points') ? numberOf(row.cell('points')) : undefined,
        explanation: cellHtml(row.cell('explanation')),
        passage: cellHtml(row.cell('passage')),
        modelAnswer: key.kind === 'essay' ? row.cell('answer') : undefined,
        shuffle: row.wrong.length > 0 || undefined,
      }
    },
  }))
  const unknown = headings.filter((_, at) => {
    const column = columns[at]
    return !column || (!REPEATED.includes(column) && columns.indexOf(column) < at)
  })
  const notes = [
    ...(unknown.length > 0
      ? [phrase('These columns were not read: {names}.', { names: unknown.join(', ') })]
      : []),
    ...unreadSheets.map((name) =>
      phrase('The sheet “{name}” was not read. Import it as a file of its own.', { name }),
    ),
  ]
  return { entries, notes }
}
