import fc from 'fast-check'
import { expect, test } from 'vitest'
import { chooseLocale, inLocale, phrase, t } from '.'

test('a phrase is worded when it is read, with its plural and the phrases inside it', () => {
  const sent = (count) =>
    phrase('Sent {what} to {count, plural, one {# student} other {# students}}', {
      count,
      what: phrase('a test'),
    })
  expect(t(sent(1))).toBe('Sent a test to 1 student')
  expect(inLocale('en-XA', () => t(sent(4)))).toBe('Šéñţ à ţéšţ ţö 4 šţüďéñţš')
  expect(t(sent(1200))).toBe('Sent a test to 1,200 students')
})

test("users' text stays as it was typed, in any locale", () => {
  const piece = fc.constantFrom('\\x41', '\\u0041', '\\', '{name}', "'", '#', '$&', 'Ann', '<b>')
  const typed = fc.array(piece).map((pieces) => pieces.join(''))
  fc.assert(
    fc.property(typed, (name) => {
      const greeting = phrase('Hi {name}!', { name })
      expect(t('({greeting})', { greeting })).toBe(`(Hi ${name}!)`)
      expect(inLocale('en-XA', () => t(greeting))).toBe(`Ĥî ${name}!`)
    }),
    { seed: 1 },
  )
})

test.each([
  [['en-xa'], 'en-XA'],
  [['fr-FR', 'en-XA'], 'en-XA'],
  [['en-GB', 'en-XA'], 'en'],
  [['tlh'], 'en'],
  [[], 'en'],
])('a reader of %j gets %s', (tags, locale) => {
  expect(chooseLocale(tags)).toBe(locale)
})
