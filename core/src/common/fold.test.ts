import fc from 'fast-check'
import { expect, test } from 'vitest'
import { compareText, fold } from './fold'

test.each([
  ['  João   CONCEIÇÃO ', 'joao conceicao'],
  ['O’Dwyer', "O'Dwyer"],
  ['O´Dwyer', "O'Dwyer"],
  ['Łucja Søren Đặng', 'lucja soren dang'],
  ['Işık İz', 'isik iz'],
  ['Straße STRAẞE Œuf', 'strasse strasse oeuf'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['تَبَخُّـــر', 'تبخر'],
  ['أحمد علی', 'احمد علي'],
  ['a\u00adb\u200bc\u200fd\ufeff', 'abcd'],
  ['x − 2', 'x - 2'],
  ['٤٢ ۴۲ ४२ ๔๒ 𝟜𝟚', '42 42 42 42 42'],
])('%j is the same as %j', (a, b) => expect(fold(a)).toBe(fold(b)))

test.each([
  ['पानी', 'पान'],
  ['ไม้', 'ไม่'],
  ['が', 'か'],
  ['3²', '32'],
  ['1½', '11/2'],
])('%j is not %j', (a, b) => expect(fold(a)).not.toBe(fold(b)))

test('the digits of every script fold to their values', () => {
  for (const numberingSystem of Intl.supportedValuesOf('numberingSystem')) {
    const written = (9876543210).toLocaleString('en', { numberingSystem, useGrouping: false })
    if (/^\p{Nd}+$/u.test(written)) expect(fold(written), numberingSystem).toBe('9876543210')
  }
})

test('folding again, changing case or decomposing first makes no difference', () => {
  const letter = fc.integer({ min: 0x20, max: 0x33ff }).map((code) => String.fromCodePoint(code))
  fc.assert(
    fc.property(fc.string({ unit: fc.noBias(letter) }), (text) => {
      const apart = text.normalize('NFD')
      const forms = [fold(text), apart, apart.toUpperCase(), text.toLowerCase()]
      for (const form of forms) expect(fold(form)).toBe(fold(text))
    }),
    { seed: 1, numRuns: 3000 },
  )
})

test('names sort by their letters, and numbers in them by value', () => {
  const sorted = ['6A', '10A', 'Ann', 'ann lee', 'Łucja', 'Year 2', 'Year ٣', 'Year 10', 'Zoe']
  expect([...sorted].reverse().sort(compareText)).toEqual(sorted)
  fc.assert(
    fc.property(fc.nat(), fc.nat(), (a, b) => {
      expect(compareText(`Year ${a} b`, `year 0${b} B`)).toBe(Math.sign(a - b))
    }),
    { seed: 1 },
  )
})
