import fc from 'fast-check'
import { expect, test } from 'vitest'
import { matchKeywords } from './keywords'

function found(term: string, text: string) {
  const [match] = matchKeywords(text, [{ term, weight: 1 }])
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
])('%s is found in %j', (term, text, expected) => {
  expect(found(term, text)).toEqual(expected)
})

test.each([
  ['3', '3/4 1/3 0.3 0,3 -3 −3 .3 3.5 13 3rd 3:4'],
  ['32', '3²'],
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
