import { execFileSync } from 'node:child_process'
import { chunks } from '@hybrid-school/core'
import { expect, test } from 'vitest'
import { TYPE } from './look'
import { Sheets } from './sheets'

const charactersFrom = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, at) => String.fromCodePoint(first + at)).filter(
    (each) => /\P{Cn}/u.test(each),
  )

async function printed(characters: string[], face = 'body') {
  const sheets = new Sheets('')
  for (const line of chunks(characters, 64)) {
    await sheets.write(line.join(''), { ...TYPE.note, face })
  }
  const input = await sheets.finish('')
  return String(execFileSync('pdftotext', ['-raw', '-', '-'], { input }))
}

test.each([
  ['Superscripts and Subscripts', 0x2070, 0x208e],
  ['Number Forms', 0x2150, 0x217f],
  ['Arrows', 0x2190, 0x21ff],
  ['Mathematical Operators', 0x2200, 0x22ff],
  ['Enclosed Alphanumerics', 0x2460, 0x24ff],
  ['Geometric Shapes', 0x25a0, 0x25ff],
  ['Miscellaneous Symbols and Dingbats', 0x2600, 0x27bf],
  ['Supplemental Mathematical Operators', 0x2a00, 0x2aff],
  ['Mathematical Alphanumeric Symbols', 0x1d400, 0x1d7ff],
  ['Emoticons', 0x1f600, 0x1f64f],
])('every character of %s is printed', async (_, first, last) => {
  const characters = charactersFrom(first, last)
  // Letters that share a glyph read back as one, and a mark on a line of its own.
  const plain = (text: string) => text.normalize('NFKD').replace(/\s/g, '')
  const text = plain(await printed(characters.map((each) => `${each} `)))
  expect(text).not.toContain('?')
  expect(characters.filter((each) => !text.includes(plain(each)))).toEqual([])
})

test.each([
  ['body', 0, 0xfff],
  ['body', 0x1000, 0x1fff],
  ['body', 0x2000, 0x30ff],
  ['body', 0xa000, 0xabff],
  ['body', 0xfb00, 0xffff],
  ['body', 0x1f000, 0x1fbff],
  ['bold', 0x2000, 0x2bff],
  ['title', 0x2000, 0x2bff],
])('no character fails a report in the %s face, from %i to %i', async (face, first, last) => {
  expect(await printed([...charactersFrom(first, last), ' The end'], face)).toMatch(/The\s*end/)
})

test('what no font holds is printed as a question mark', async () => {
  expect(await printed(['aᏣ\ue000\u{10ffff}b'])).toContain('a???b')
})
