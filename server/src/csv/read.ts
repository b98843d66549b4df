import { isUtf8 } from 'node:buffer'
import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js'
import { CsvError, parse } from 'csv-parse/sync'
import { ApiError } from '../http/apiError'

/**
 * Excel saves UTF-16 with a byte-order mark, UTF-8, or a code page that only its sender can name.
 * Many clients say UTF-8 or Latin-1 of any text, so between those two the bytes decide.
 */
export function decodeSheet(bytes: Buffer, charset = 'utf-8') {
  const named = normalizeEncoding(charset)
  if (!named || named === 'replacement') {
    throw new ApiError('unsupported_type', 'This charset is unknown. Save the file as "CSV UTF-8".')
  }
  if (named !== 'utf-8' && named !== 'windows-1252') return legacyHookDecode(bytes, named)
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252')
}

/** The first `most` rows, empty ones included, so that a row's index gives its number in a spreadsheet. */
export function parseRows(text: string, delimiter: string | string[], most?: number): string[][] {
  try {
    return parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      to: most,
    })
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    const row = Number(error.records) + 1
    throw new ApiError(
      'invalid_request',
      `Row ${row} has a quotation mark (") that is not closed properly.`,
    )
  }
}

/** A cell as its writer meant it: without stray spaces, or the apostrophe that guards a formula. */
export const tidyCell = (cell: string) =>
  cell
    .normalize()
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^'+(?=[=+\-@＝＋－＠])/, '')
