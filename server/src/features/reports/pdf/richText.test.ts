import { expect, test, vi } from 'vitest'
import { TYPE } from './look'
import { richText } from './richText'
import { Sheets } from './sheets'

/** Draws some HTML, and gives its words where they were put. */
async function draw(html) {
  const sheets = new Sheets('Paper')
  const artwork = { pictures: new Map(), formulae: new Map() }
  const rows = await richText(html, TYPE.body, artwork)(sheets, sheets.width, Infinity)
  const drawn = vi.spyOn(sheets.typesetter, 'draw')
  const [lines, slants] = [vi.spyOn(sheets.pdf, 'lineTo'), vi.spyOn(sheets.pdf, 'transform')]
  sheets.stack(rows, 0, 0)
  const words = drawn.mock.calls.map(([text, , x, y]) => ({ text, x, y }))
  const slanted = slants.mock.calls.filter(([, , skew]) => skew !== 0).length
  return { rows, words, lines: lines.mock.calls.length, slanted }
}

test('a verse keeps its lines, and a program its indentation', async () => {
  const [roses, violets] = (await draw('<p>Roses<br>Violets</p>')).words
  expect(violets.x).toBe(roses.x)
  expect(violets.y).toBeGreaterThan(roses.y)
  const [loop, inside, after] = (await draw('<pre>loop:\n    inside\nafter</pre>')).words
  expect(inside.x).toBeGreaterThan(loop.x + 5)
  expect([after.x, after.y > inside.y]).toEqual([loop.x, true])
})

test('an underlined, struck or slanted word can be told from the rest', async () => {
  expect(await draw('<p>The fox ran</p>')).toMatchObject({ lines: 0, slanted: 0 })
  expect(await draw('<p><s>The</s> <u>fox</u> <em>ran</em></p>')).toMatchObject({
    lines: 2,
    slanted: 1,
  })
})

test('words of the other direction keep their own order', async () => {
  const leftToRight = async (html) =>
    (await draw(html)).words.sort((a, b) => a.x - b.x).map(({ text }) => text)
  expect(await leftToRight('<p>אל New York</p>')).toEqual(['New', 'York', 'אל'])
  expect(await leftToRight('<p>Say בוקר טוב now</p>')).toEqual(['Say', 'טוב', 'בוקר', 'now'])
  expect(await leftToRight('<p>אל 10<sup>3</sup></p>')).toEqual(['10', '3', 'אל'])
})

test('a table’s row that is taller than a page can be split between pages', async () => {
  const { rows, words } = await draw(
    `<table><tr><td>${'<p>line</p>'.repeat(100)}</td></tr></table>`,
  )
  expect(Math.max(...rows.map(({ height }) => height))).toBeLessThan(500)
  expect(words).toHaveLength(100)
})
