import { phrase, sum } from '@hybrid-school/core'
import { zipSync } from 'fflate'
import readXlsxFile from 'read-excel-file/universal'
import type { ParsedRow } from '../csv/read'
import { ApiError } from '../http/apiError'
import { damagedFile, MAX_UNPACKED_BYTES, unpackedTooLarge, Unpacker } from '../zip'

const MAX_CELLS = 5_000_000
const LAST_ROW_IN_EXCEL = 2 ** 20
/** A row's or a cell's place, and whether its tag is empty. */
const PLACE = /\sr\s?=\s?["']([A-Z]*)(\d+)["'][^<>]{0,300}?(\/?)>/g

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0)

/** The reader fills every gap up to the farthest cell, so one stray cell could take all the memory. */
function cellsSpanned(xml: Uint8Array) {
  let [rows, columns] = [0, 0]
  for (const [, letters, row, empty] of new TextDecoder().decode(xml).matchAll(PLACE)) {
    if (Number(row) > LAST_ROW_IN_EXCEL) return Infinity
    if (!letters || empty) continue
    rows = Math.max(rows, Number(row))
    columns = Math.max(columns, columnNumber(letters))
  }
  return rows * columns
}

const textOf = (cell: unknown) =>
  cell instanceof Date ? cell.toJSON()?.replace('T00:00:00.000Z', '') : String(cell ?? '')

/** The sheets of an .xlsx file, each with its rows that are not blank. Every cell is given as text. */
export async function readWorkbook(bytes: Uint8Array) {
  const parts = await new Unpacker().unpack(bytes, (path) => /^xl\/.*\.(xml|rels)$/.test(path))
  if (!parts['xl/workbook.xml']) return undefined
  if (Object.values(parts).reduce((cells, xml) => cells + cellsSpanned(xml), 0) > MAX_CELLS) {
    throw new ApiError(
      'too_large',
      phrase('This file spans more than {most, number} cells. Copy its table into a new one.', {
        most: MAX_CELLS,
      }),
    )
  }
  // Packed again, so that the reader sees nothing but what was measured.
  const measured = zipSync(parts, { level: 0 })
  const sheets = await readXlsxFile(measured.buffer as ArrayBuffer, { trim: false }).catch(() => {
    throw damagedFile()
  })
  // Sheets that share one part would have it counted once, and read many times.
  if (new Set(sheets.map(({ data }) => data)).size < sheets.length) throw damagedFile()
  // A text is stored once, however many cells show it.
  const lengthOf = (cells: unknown[]) =>
    sum(cells.map((c) => (typeof c === 'string' ? c.length : 0)))
  if (sum(sheets.flatMap(({ data }) => data.map(lengthOf))) > MAX_UNPACKED_BYTES)
    throw unpackedTooLarge()
  return sheets.map(({ sheet: name, data }) => ({
    name,
    rows: data
      .map((cells, at): ParsedRow => ({ number: at + 1, cells: cells.map((c) => textOf(c) ?? '') }))
      .filter(({ cells }) => cells.some((cell) => cell.trim())),
  }))
}
