import fc from 'fast-check'
import { expect, test } from 'vitest'
import { chooseLocale, formatNumber, inLocale, phrase, readCataloguesWith, t } from '.'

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

test('a translation has its own decimal mark, thousands and plurals, and English fills its gaps', () => {
  const english = '{score} of {points, plural, one {# point} other {# points}}'
  readCataloguesWith(() => ({
    [english]: '{score} de {points, plural, one {# ponto} other {# pontos}}',
    Empty: '',
  }))
  const said = inLocale('pt-BR', () => [
    ...[0, 1, 2.5, 1200].map((points) => t(english, { score: 0.25, points })),
    t('Empty'),
    t('In {year}', { year: 2027 }),
    formatNumber(75, 1),
  ])
  expect(said).toEqual([
    '0,25 de 0 pontos',
    '0,25 de 1 ponto',
    '0,25 de 2,5 pontos',
    '0,25 de 1.200 pontos',
    'Empty',
    'In 2027',
    '75,0',
  ])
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
  [['pt'], 'pt-BR'],
  [['pt-PT', 'en'], 'pt-BR'],
  [['fr', 'es-419', 'pt-BR'], 'es'],
  [['est'], 'en'],
  [['tlh'], 'en'],
  [[], 'en'],
])('a reader of %j gets %s', (tags, locale) => {
  expect(chooseLocale(tags)).toBe(locale)
})
