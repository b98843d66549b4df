import { inLocale, t } from '@hybrid-school/core'
import { loadLanguage } from '../languages'

const ON_HERMES = ['Collator', 'NumberFormat', 'DateTimeFormat']
const whole = Intl

beforeAll(() => {
  globalThis.Intl = Object.fromEntries(ON_HERMES.map((name) => [name, whole[name]])) as never
})
afterAll(() => void (globalThis.Intl = whole))

test('with only the parts of Intl that Hermes has, a count is worded in each locale', async () => {
  const saved = (count) => t('{count, plural, one {# answer} other {# answers}}', { count })
  expect(() => saved(1)).toThrow('PluralRules')

  require('./locale')
  expect([0, 1, 1.5, 1200].map(saved)).toEqual([
    '0 answers',
    '1 answer',
    '1.5 answers',
    '1,200 answers',
  ])
  expect(inLocale('en-XA', () => [1, 2].map(saved))).toEqual(['1 àñšŵéŕ', '2 àñšŵéŕš'])

  const questions = (count) => t('{count, plural, one {# question} other {# questions}}', { count })
  await Promise.all([loadLanguage('es'), loadLanguage('pt-BR')])
  expect(inLocale('es', () => [1, 2].map(questions))).toEqual(['1 pregunta', '2 preguntas'])
  expect(inLocale('pt-BR', () => [0, 1].map(questions))).toEqual(['0 questões', '1 questão'])
})
