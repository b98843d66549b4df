import fc from 'fast-check'
import { expect, test } from 'vitest'
import { countVisibleCharacters, essayPlainText } from './essayText'

test.each(['a < b & c', 'if a<b and c>d then', 'x &lt; y', '<script>alert(1)</script>', 'a\n\nb'])(
  'plain text %j stays as typed',
  (text) => expect(essayPlainText(text)).toBe(text),
)

test('rich text gives a line for each paragraph, item and break', () => {
  const html =
    '<p>One <em>two</em><br>three</p>\n<ul><li><p>a &lt; b &amp; c</p></li><li>d</li></ul>'
  expect(essayPlainText(html)).toBe('One two\nthree\na < b & c\nd')
})

test('whatever is typed into the rich-text box comes back, and counts as it does unformatted', () => {
  const typed = fc.string({ unit: 'grapheme' }).filter((text) => text.trim() !== '')
  fc.assert(
    fc.property(typed, (text) => {
      const html = `<p><strong>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</strong></p>`
      expect(essayPlainText(html)).toBe(text)
      expect(countVisibleCharacters(html)).toBe(countVisibleCharacters(text))
    }),
    { seed: 1, numRuns: 300 },
  )
})

test.each([
  ['<p></p>', 0],
  ['<p>a b</p><p>&amp;</p>', 4],
  ['e\u0301', 1],
  ['🙂👍🏽👨‍👩‍👧🇧🇷❤️', 5],
])('%j has %d visible characters', (essay, count) => {
  expect(countVisibleCharacters(essay)).toBe(count)
})

test('markup that is deeply nested, in capitals or cut short still gives its text', () => {
  expect(essayPlainText(`${'<b>'.repeat(30_000)}deep${'</i>'.repeat(25_000)}`)).toBe('deep')
  expect(essayPlainText('<P>caf&eacute; &#x1F642;</P><!-- note --><p>end')).toBe('café 🙂\nend')
  expect(essayPlainText('<p>cut</p><b class="sho')).toBe('cut')
})
