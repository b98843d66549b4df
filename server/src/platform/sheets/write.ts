import writeXlsxFile from 'write-excel-file/node'
import type { CsvRow } from '../csv/write'

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'

const WIDTH = { least: 10, most: 40 }
/** Excel refuses a whole file for one longer cell. */
const MAX_CELL_LENGTH = 32_767

function widthOf(rows: CsvRow[], column: number) {
  const longest = rows.reduce((most, row) => Math.max(most, String(row[column] ?? '').length), 0)
  return Math.min(Math.max(longest + 2, WIDTH.least), WIDTH.most)
}

/**
 * The same rows as `toCsv` takes, the first being the headings. Numbers are numbers, and text stays
 * text, also when it looks like a formula or a number, or is edited later.
 */
export function toXlsx(rows: CsvRow[]) {
  const cells = rows.map((row, at) =>
    row.map((value) =>
      typeof value === 'string'
        ? {
            value: value.slice(0, MAX_CELL_LENGTH),
            type: String,
            format: '@',
            fontWeight: at === 0 ? ('bold' as const) : undefined,
          }
        : value,
    ),
  )
  const columns = rows[0]?.map((_, column) => ({ width: widthOf(rows, column) }))
  return writeXlsxFile(cells, { columns, stickyRowsCount: 1 }).toBuffer()
}
