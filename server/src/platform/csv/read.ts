import { isUtf8 } from 'node:buffer'
import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js'
import { phrase } from '@hybrid-school/core'
import { CsvError, parse, type Info } from 'csv-parse/sync'
import { ApiError } from '../http/apiError'

/**
 * Excel saves UTF-16 with a byte-order mark, UTF-8, or a code page that only its sender can name.
 * Many clients say UTF-8 or Latin-1 of any text, so between those two the bytes decide.
 */
export function decodeSheet(bytes: Uint8Array, charset = 'utf-8') {
  const named = normalizeEncoding(charset)
  if (!named || named === 'replacement') {
    throw new ApiError(
      'unsupported_type',
      phrase('This charset is unknown. Save the file as "CSV UTF-8".'),
    )
  }
  if (named !== 'utf-8' && named !== 'windows-1252') return legacyHookDecode(bytes, named)
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252')
}

/** Separators, spaces and empty quotation marks, as a spreadsheet saves a row that was once used. */
const BLANK_LINE = /^(?:[^\S\r\n]|[,;|]|""){1,2000}$/
/** It can hold lines that look blank, and are not. */
const QUOTED_CELL = /(?=")(?<=(?:^|[,;|\t]) *)(?:"[^"]*"){1,2000}/
const BLANK_OR_QUOTED = new RegExp(`${BLANK_LINE.source}|(${QUOTED_CELL.source})`, 'gm')

/** The parser passes over an empty line many times faster than over a row of empty cells. */
const withBlanksEmptied = (text: string) =>
  text.replace(BLANK_OR_QUOTED, (_line, quoted?: string) => quoted ?? ' ')

export interface ParsedRow {
  /** As a spreadsheet numbers it. */
  number: number
  cells: string[]
}

const rowsPassed = (info: Partial<Info>) => (info.records ?? 0) + (info.empty_lines ?? 0)

/** The first `most` rows that are not blank. */
export function parseRows(text: string, delimiter: string | string[], most?: number) {
  const rows: ParsedRow[] = []
  try {
    parse(withBlanksEmptied(text), {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      skip_empty_lines: true,
      to: most,
      on_record: (cells: string[], info) => void rows.push({ number: rowsPassed(info), cells }),
    })
    return rows
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    const row = rowsPassed(error as Partial<Info>) + 1
    throw new ApiError(
      'invalid_request',
      phrase('Row {row} has a quotation mark (") that is not closed properly.', { row }),
    )
  }
}

/** Most cells, which have nothing to tidy. */
const PLAIN_WORDS = /^(\w[!-~]*( [!-~]+){0,9})?$/

/** A cell as its writer meant it: without stray spaces, or the apostrophe that guards a formula. */
export const tidyCell = (cell: string) =>
  PLAIN_WORDS.test(cell)
    ? cell
    : cell
        .normalize()
        .replace(/[\u200b\ufeff]/g, '')
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/^'+(?=[=+\-@＝＋－＠])/, '')
