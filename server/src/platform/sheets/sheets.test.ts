import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { expect, test } from 'vitest'
import writeXlsxFile from 'write-excel-file/node'
import { readTable } from './read'
import { toXlsx } from './write'

const SHAPE = {
  countHeadings: (cells) => cells.filter((cell) => ['Name', 'Mark'].includes(cell)).length,
  mostRows: 10,
}
const read = (bytes) => readTable({ bytes }, SHAPE)
const SHEET = 'xl/worksheets/sheet1.xml'
const TEXTS = 'xl/sharedStrings.xml'

test('a workbook keeps numbers as numbers, and text as text', async () => {
  const file = await toXlsx([
    ['Name', 'Mark'],
    ['=1+1', 62.5],
    ['0042', null],
    ['<João> & "李"', 0],
  ])
  expect((await read(file)).rows.map(({ cells }) => cells)).toEqual([
    ['=1+1', '62.5'],
    ['0042', ''],
    ['<João> & "李"', '0'],
  ])
  const xml = strFromU8(unzipSync(file)[SHEET])
  expect(xml).toContain('<v>62.5</v>')
  expect(xml).not.toContain('<f>')
})

test('the table is found under a title and behind a cover sheet, and rows keep their numbers', async () => {
  const file = await writeXlsxFile([
    { sheet: 'Cover', data: [['Autumn term']] },
    { sheet: '6A', data: [['Marks'], [], ['Name', 'Mark'], [], ['Ana', 7]] },
    { sheet: 'Blank', data: [[]] },
  ]).toBuffer()
  expect(await read(file)).toEqual({
    headings: ['Name', 'Mark'],
    rows: [{ number: 5, cells: ['Ana', '7'] }],
    unreadSheets: ['Cover'],
  })
})

test('a quoted cell keeps a line that looks like a blank row, and blank rows do not count', async () => {
  const blankRows = ',\n"",""\n'.repeat(10)
  const file = `Name,Mark\n5" nail,1\n${blankRows}"H\n|\nH-C-H", "say\n""\n;\nend"\n${blankRows}Ana,7`
  expect((await read(strToU8(file))).rows).toEqual([
    { number: 2, cells: ['5" nail', '1'] },
    { number: 23, cells: ['H\n|\nH-C-H', 'say\n"\n;\nend'] },
    { number: 44, cells: ['Ana', '7'] },
  ])
})

test('a workbook that is too large, damaged or of another kind is refused with the cause', async () => {
  const file = await toXlsx([['Name'], ['Ana']])
  const parts = unzipSync(file)
  const farCell = strFromU8(parts[SHEET]).replace('r="A2"', 'r="XFD900000"')
  const huge = Buffer.from(zipSync(parts))
  const wide = unzipSync(await toXlsx([Array(101).fill('Name')]))
  const longText = strFromU8(wide[TEXTS]).replace('Name', 'a'.repeat(2 ** 20))
  const sheetTwice = strFromU8(parts['xl/workbook.xml']).replace(/<sheet [^>]*>/, '$&$&')
  // The sheet's entry in the archive's directory now says that it unpacks to 1 GB.
  huge.writeUInt32LE(2 ** 30, huge.lastIndexOf(SHEET) - 22)
  for (const [bytes, cause] of [
    [zipSync({ ...parts, [SHEET]: strToU8(farCell) }), '5,000,000 cells'],
    [huge, '100 MB'],
    [zipSync({ ...wide, [TEXTS]: strToU8(longText) }), '100 MB'],
    [zipSync({ ...parts, 'xl/workbook.xml': strToU8(sheetTwice) }), 'damaged'],
    [await toXlsx(Array(11).fill(['Name'])), '10 rows'],
    [file.subarray(0, 500), 'damaged'],
    [zipSync({ 'content.xml': strToU8('<a/>') }), 'not a CSV or .xlsx'],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'no password'],
  ]) {
    await expect(read(bytes).then(() => 'read')).rejects.toThrow(cause)
  }
})
