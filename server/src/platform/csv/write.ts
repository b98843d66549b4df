import { decimalMarkOf, writeNumber, type Locale } from '@hybrid-school/core'
import { stringify } from 'csv-stringify/sync'

export type CsvRow = (string | number | null)[]

/**
 * CSV as Excel opens it: marked as UTF-8, so that accents survive, and with an apostrophe before any
 * text that it would run as a formula. Where a comma is the decimal mark, Excel splits cells on
 * semicolons, so these are quoted for every reader.
 */
export const toCsv = (rows: CsvRow[], locale: Locale = 'en') =>
  stringify(rows, {
    delimiter: decimalMarkOf(locale) === ',' ? ';' : ',',
    cast: { number: (value) => writeNumber(value, locale) },
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[;\t\r\n]/,
  })
