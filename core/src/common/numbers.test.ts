import fc from 'fast-check'
import { expect, test } from 'vitest'
import { readNumber } from './numbers'

test.each([
  [' 2.5 ', 2.5],
  ['2,5', 2.5],
  ['.5', 0.5],
  ['2.', 2],
  ['+7', 7],
  ['−٢٫٥', -2.5],
  ['0,125', 0.125],
  ['1234.567', 1234.567],
  ['1,234.5', 1234.5],
  ['1.234,567', 1234.567],
  ['1,234,567', 1234567],
  ['12,34,567', 1234567],
  ['1\u00a0200,125', 1200.125],
  ['1’200', 1200],
  ['1/2', 0.5],
  ['¾', 0.75],
  ['1 1/2', 1.5],
  ['-1½', -1.5],
  ['3e8', 3e8],
  ['3×10^8', 3e8],
  ['1,1 x 10⁻³', 0.0011],
  ['10^3', 1000],
])('%j is %d in any language', (text, value) => {
  for (const language of ['en', 'de', 'fr', 'ar-EG']) expect(readNumber(text, language)).toBe(value)
})

test.each([
  ...['', '-', '.', 'two', '2 cats', '0x10', 'Infinity', '1e999', '1/0', '3:4', '--1', '3²'],
  ...['1 2', '10 20 30', '1, 2', '1,2,3', '1;2', '1.2.3', '1,200,30', '1/2/3', '1.5 2.5'],
])('%j is not a number', (text) => expect(readNumber(text, 'en')).toBeNull())

test('the language decides between a thousand and three decimals', () => {
  const read = (language) => ['1,200', '1.200'].map((text) => readNumber(text, language))
  expect(read('en-GB')).toEqual([1200, 1.2])
  expect(read('pt-BR')).toEqual([1.2, 1200])
})

test('a number is read back as each language writes it', () => {
  const languages = 'en en-IN de de-CH fr pt-BR es sv ru tr ar-EG fa bn mr my'.split(' ')
  fc.assert(
    fc.property(fc.constantFrom(...languages), fc.integer(), fc.nat(4), (language, n, places) => {
      const value = n / 10 ** places
      const written = value.toLocaleString(language, { maximumFractionDigits: places })
      expect(readNumber(written, language)).toBe(value)
    }),
    { seed: 1, numRuns: 1000 },
  )
})
