import { stringify } from 'csv-stringify/sync'

export type CsvRow = (string | number | null)[]

/**
 * CSV as Excel opens it: marked as UTF-8, so that accents survive, and with an apostrophe before any
 * text that it would run as a formula. Semicolons are quoted, since some locales split cells on them.
 */
export const toCsv = (rows: CsvRow[]) =>
  stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[;\t\r\n]/,
  })
