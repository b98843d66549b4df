import { phrase, type Phrase } from '@hybrid-school/core'
import { decodeSheet, parseRows, type ParsedRow } from '../csv/read'
import { ApiError } from '../http/apiError'
import { isZip } from '../zip'

const MAX_ROWS_ABOVE_HEADINGS = 30
const DELIMITERS = [',', ';', '\t', '|']
/** A CSV file's separator is looked for in this much of it, whatever its size. */
const HEAD_CHARACTERS = 32_000
/** How an .xls file begins, and so does an .xlsx file that has a password. */
const OLD_OFFICE = 'd0cf11e0'

export interface SheetFile {
  bytes: Uint8Array
  /** Of a CSV file, as the request's Content-Type names it. */
  charset?: string
}

interface TableShape {
  /** How many of these cells are headings that the caller knows; 0 if they cannot be the headings. */
  countHeadings: (cells: string[]) => number
  mostRows: number
}

const refusal = (message: Phrase) => new ApiError('invalid_request', message)

const notASheet = () =>
  refusal(
    phrase(
      'This is not a CSV or .xlsx file. In your spreadsheet choose Save As, then "Excel Workbook", with no password.',
    ),
  )

/** The first of those that score highest. */
const best = <Choice>(choices: Choice[], score: (choice: Choice) => number) => {
  const scores = choices.map(score)
  return choices[scores.indexOf(Math.max(...scores))]
}

function readCsv({ bytes, charset }: SheetFile, { countHeadings, mostRows }: TableShape) {
  // Excel does not show a first line that names the separator, so it is not counted as a row.
  const text = decodeSheet(bytes, charset).replace(/^"?sep=."?\r?\n/i, '')
  if (text.includes('\0') || text.startsWith('%PDF')) throw notASheet()
  const lines = text
    .slice(0, HEAD_CHARACTERS)
    .replaceAll('"', '')
    .split(/[\r\n]/)
    .filter((line) => /\p{L}/u.test(line))
    .slice(0, MAX_ROWS_ABOVE_HEADINGS)
  const delimiter = best(DELIMITERS, (delimiter) =>
    Math.max(0, ...lines.map((line) => countHeadings(line.split(delimiter)))),
  )
  return parseRows(text, delimiter!, mostRows + 1)
}

async function readSheets(file: SheetFile, shape: TableShape) {
  if (Buffer.from(file.bytes.subarray(0, 4)).toString('hex') === OLD_OFFICE) throw notASheet()
  if (!isZip(file.bytes)) return [{ name: '', rows: readCsv(file, shape) }]
  const sheets = await (await import('./workbook')).readWorkbook(file.bytes)
  if (!sheets) throw notASheet()
  return sheets
}

/**
 * Finds the table in a CSV or .xlsx file: the separator or the sheet, and the row, that give the
 * most known headings. With none, `headings` is undefined and `rows` are all of the first sheet's.
 * A small .xlsx file can hold a great deal, so read every one on a worker thread.
 */
export async function readTable(file: SheetFile, shape: TableShape) {
  const score = (row?: ParsedRow) => (row ? shape.countHeadings(row.cells) : 0)
  const sheets = (await readSheets(file, shape))
    .filter(({ rows }) => rows.length > 0)
    .map((sheet) => ({ ...sheet, top: best(sheet.rows.slice(0, MAX_ROWS_ABOVE_HEADINGS), score)! }))
  const sheet = best(sheets, ({ top }) => score(top))
  if (!sheet) throw refusal(phrase('This file is empty.'))
  if (sheet.rows.length > shape.mostRows) {
    throw new ApiError(
      'too_large',
      phrase('A file can have {most, number} rows. Split this one.', { most: shape.mostRows }),
    )
  }
  const unreadSheets = sheets.filter((other) => other !== sheet).map(({ name }) => name)
  if (score(sheet.top) === 0) return { headings: undefined, rows: sheet.rows, unreadSheets }

  const headings = sheet.top.cells
  const headingLine = headings.join()
  const rows = sheet.rows.filter(
    ({ number, cells }) =>
      number > sheet.top.number &&
      cells.some((cell) => cell.trim()) &&
      cells.join() !== headingLine,
  )
  return { headings, rows, unreadSheets }
}
