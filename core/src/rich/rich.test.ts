import fc from 'fast-check'
import { expect, test } from 'vitest'
import { countVisibleCharacters } from '../text'
import {
  formulaeIn,
  htmlToPlainText,
  latexToText,
  leavesOf,
  parseRichText,
  runsRightToLeft,
  typedWordsOf,
} from '.'

test.each([
  ['3 × 10<sup>8</sup>, 10<sup>−3</sup>, H<sub>2</sub>O', '3 × 10⁸, 10⁻³, H₂O'],
  ['x<sup>n</sup>, 2<sup>n+1</sup>, v<sub>max</sub>, 1<sup>st</sup>', 'x^n, 2^(n+1), v_max, 1st'],
  ['<table><tr><td>1</td><td>2</td></tr></table>', '1\n2'],
  ['If <span data-latex="a&lt;b^2">ignored</span> then', 'If a<b² then'],
  ['See<img src="/media/a" alt="A cell">here', 'See\nA cell\nhere'],
])('%s reads as %j', (html, text) => expect(htmlToPlainText(html)).toBe(text))

test.each([
  ['x=\\frac{-b\\pm\\sqrt{b^2-4ac}}{2a}', 'x=(-b±√(b²-4ac))/(2a)'],
  ['1\\frac12', '1 1/2'],
  ['\\frac{1}{2}x^{10}', '1/2 x¹⁰'],
  ['\\left(\\sqrt[3]{8}\\right)\\times 90^\\circ', '(³√8)×90°'],
  ['5\\text{ m per s}', '5 m per s'],
  ['\\ce{2H2 + O2 -> 2H2O}', '2H2 + O2 → 2H2O'],
])('the formula %s reads as %s', (latex, text) => expect(latexToText(latex)).toBe(text))

test("a formula counts towards an essay's length by what it shows", () => {
  expect(countVisibleCharacters('<p><span data-latex="\\frac{1}{2}"></span></p>')).toBe(3)
})

test('a formula is found once, and apart from its displayed form', () => {
  const inline = '<span data-latex="x"></span>'
  expect(
    formulaeIn([inline, `${inline}<span data-latex="x" data-display="block"></span>`]),
  ).toEqual([
    { latex: 'x', display: false },
    { latex: 'x', display: true },
  ])
})

test('a cell that takes two rows keeps the cells beside it in their columns', () => {
  const [{ rows }] = parseRichText(
    '<table><tr><th rowspan="2">a</th><td colspan="2">b</td></tr><tr><td>c</td><td>d</td></tr></table>',
  )
  const shown = ({ continues, span, blocks }) => (continues ? '↑' : typedWordsOf(blocks[0]) + span)
  expect(rows.map((cells) => cells.map(shown))).toEqual([
    ['a1', 'b2'],
    ['↑', 'c1', 'd1'],
  ])
})

test('an essay has no links or pictures, and no text has a link that runs', () => {
  const html = '<a href="https://a.example">a</a><a href="javascript:x()">b</a><img src="/media/a">'
  const [{ inlines }, picture] = parseRichText(html)

  expect(inlines.map(({ marks }) => marks.href)).toEqual(['https://a.example', undefined])
  expect(picture).toMatchObject({ type: 'picture', mediaUrl: '/media/a' })
  expect(JSON.stringify(parseRichText(html, { isEssay: true }))).not.toMatch(/example|media/)
})

test('no word is lost in layout or in plain text, however the tags are jumbled', () => {
  const names = 'p ul li table tr td tbody caption b pre blockquote h2 div x'.split(' ')
  const piece = fc.constantFrom('w', 'w ', ...names.flatMap((name) => [`<${name}>`, `</${name}>`]))
  const words = (text) => text.split('w').length - 1
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), (pieces) => {
      const html = pieces.join('')
      const leaves = leavesOf(parseRichText(html))
      const laid = leaves.map((leaf) => (leaf.inlines ? typedWordsOf(leaf) : (leaf.text ?? '')))
      expect([words(laid.join('')), words(htmlToPlainText(html))]).toEqual([
        words(html),
        words(html),
      ])
    }),
    { seed: 1, numRuns: 500 },
  )
})

test('any LaTeX, however broken or deep, gives some text', () => {
  expect(latexToText(`${'{'.repeat(50_000)}x`)).toContain('x')
  expect(latexToText('\\sqrt[\\frac{x')).toContain('x')
})

test.each([
  ['1. الماء H2O', true],
  ['“שלום”', true],
  ['Water is الماء', false],
  ['42', false],
])('%s runs right to left: %s', (text, way) => expect(runsRightToLeft(text)).toBe(way))
