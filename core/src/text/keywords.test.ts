import fc from 'fast-check'
import { expect, test } from 'vitest'
import { essayPlainText } from './essayText'
import { canMatch, matchKeywords } from './keywords'

function found(term: string, text: string, language = 'en') {
  const [match] = matchKeywords(text, [{ term, weight: 1 }], language)
  return match!.spans.map(({ start, end }) => text.slice(start, end))
}

test.each([
  ['fotossintese', 'A FOTOSSÍNTESE usa luz.', ['FOTOSSÍNTESE']],
  ['café', 'un cafe\u0301 noir', ['cafe\u0301']],
  ['água', "copo d'agua", ['agua']],
  ['cell', 'A cell, (cell) and cells.', ['cell', 'cell']],
  ['carbon dioxide', 'Carbon\n dioxide, carbon-dioxide', ['Carbon\n dioxide', 'carbon-dioxide']],
  ['3', 'It is 3. Or 5-3, or 2, 3, 4', ['3', '3', '3']],
  ['3/4', 'so 3/4, or ¾', ['3/4', '¾']],
  ['-3', 'x = −3 and 3', ['−3']],
  ['50%', '50 % or 50 cats', ['50 %']],
  ['C++', 'C and c++', ['c++']],
  ['H2O', 'H₂O', ['H₂O']],
  ['光合作用', '植物通过光合作用生长', ['光合作用']],
  ['вода', 'Вода и водами', ['Вода']],
  ['पानी', 'पानी और पान', ['पानी']],
  ['2.5', 'about 2,5 or 2.50', ['2,5', '2.50']],
  ['2.5kg', '2,5kg', ['2,5kg']],
  ['1200', '1,200 or 1\u00a0200 or 1 200', ['1,200', '1\u00a0200', '1 200']],
  ['1 200', '1200', ['1200']],
  ['200', '100 200 300', ['200']],
  ['2, 3, 5', 'the primes 2,3,5', ['2,3,5']],
  ['1 1/2', '1½ or 1 1/2', ['1½', '1 1/2']],
  ['3e8', '3×10^8, 3 x 10⁸ and 3E+8', ['3×10^8', '3 x 10⁸', '3E+8']],
  ['42', 'الجواب ٤٢ ४२ ４２', ['٤٢', '४२', '４２']],
  ['-3', 'هو \u200e-\u200e٣ 是-3', ['-\u200e٣', '-3']],
  ['x-2', 'x−2, x – 2, x -2', ['x−2', 'x – 2', 'x -2']],
  ['-x', 'y = −x', ['−x']],
  ['x^2', 'x² or x^2', ['x²', 'x^2']],
  ['3^2', '3²', ['3²']],
  ['x-ray', 'an X ray', ['X ray']],
  ['oxygen', '-oxygen\n-water', ['oxygen']],
  ["o'simlik", 'Bu oʻsimlik', ['oʻsimlik']],
  ['ışık', 'Işık ve IŞIK', ['Işık', 'IŞIK']],
  ['straße', 'STRASSE', ['STRASSE']],
  ['تبخر', 'هذا تَبَخُّر الماء', ['تَبَخُّر']],
  ['מים', 'מַיִם', ['מַיִם']],
  ['photosynthesis', 'By photo\u00adsynthesis.', ['photo\u00adsynthesis']],
  ['ออกซิเจน', 'พืชปล่อยออกซิเจนออกมา', ['ออกซิเจน']],
  ['น้ำ', 'พืชต้องการน้ำและแสง', ['น้ำ']],
])('%s is found in %j', (term, text, expected) => {
  expect(found(term, text)).toEqual(expected)
})

test.each([
  ['3', '3/4 1/3 0.3 0,3 -3 −3 .3 3.5 13 3rd 3:4'],
  ['32', '3²'],
  ['3', '3² 3^2 3e8 3×10^8'],
  ['200', '1\u00a0200 1\u202f200 1,200'],
  ['٣', '٣/٤ ٠٫٣'],
  ['-x', 'x'],
  ['-3', '5-3'],
  ['x-2', 'x, 2 and x+2'],
  ['1/2', '2/4 0.5 1 1/2 1½'],
  ['か', 'が'],
  ['art', 'Start, artistic, éart, artè'],
  ['carbon dioxide', 'carbon and dioxide'],
  ['.*', 'anything .* at all'],
])('%s is not found in %j', (term, text) => {
  expect(found(term, text)).toEqual([])
})

test('a word is found exactly when it was written, in any case and with any punctuation', () => {
  const word = fc.stringMatching(/^[a-cé]{1,3}$/)
  const gap = fc.constantFrom(' ', ', ', '. ', '\n', ' (', ' 🙂 ')
  fc.assert(
    fc.property(word, fc.array(fc.tuple(word, gap)), (term, written) => {
      const text = written.map(([each, after]) => each.toUpperCase() + after).join('')
      const expected = written.filter(([each]) => each === term).map(() => term.toUpperCase())
      expect(found(term.replaceAll('é', 'e'), text)).toEqual(expected)
    }),
    { seed: 1, numRuns: 300 },
  )
})

test('the language decides only what can be read two ways', () => {
  expect(found('1200', '1,200 1.200', 'en')).toEqual(['1,200'])
  expect(found('1200', '1,200 1.200', 'pt-BR')).toEqual(['1.200'])
  expect(found('1.2', '1,200 1.200', 'de')).toEqual(['1,200'])
})

test('a raised or lowered digit is not part of the number before it', () => {
  const text = essayPlainText('<p>3<sup>2</sup>, 3<sub>2</sub>, H<sub>2</sub>O, 1<sup>st</sup></p>')
  expect(found('32', text)).toEqual([])
  expect(['3^2', 'H2O', '1st'].flatMap((term) => found(term, text))).toEqual(['3²', 'H₂O', '1st'])
})

test('a keyword can match exactly when it is found in itself', () => {
  expect(['?', '...', '-', '\u00ad', '%', 'a', '水'].filter(canMatch)).toEqual(['%', 'a', '水'])
  const maths = fc.string({ unit: fc.constantFrom(...'0123 ,.-−/^×xe²½\u00a0\u00ad٣') })
  fc.assert(
    fc.property(fc.oneof(maths, fc.string({ unit: 'binary' })), (term) => {
      const spans = found(term, term)
      expect(spans.length > 0).toBe(canMatch(term))
      expect(spans).not.toContain('')
    }),
    { seed: 1, numRuns: 1000 },
  )
})
