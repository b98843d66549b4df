import { expect, test } from 'vitest'
import { faultOfTranslation } from './message-shape'

const SENT = '{kind, select, test {A test} other {A class}} for {count} of {name}'

test.each([
  [undefined, 'not translated'],
  [' ', 'not translated'],
  ['{kind, select, test {Uma prova} other {Uma aula} para {count} de {name}', 'malformed'],
  ['{kind, select, test {Uma prova} other {Uma aula}} para {count} de {nome}', 'placeholders'],
  ['{kind, select, test {Uma prova} other {Uma aula}} para {count}', 'placeholders'],
  ['{kind, select, prova {Uma prova} other {Uma aula}} para {count} de {name}', 'select branches'],
  ['{kind} para {count} de {name}', 'select branches'],
  ['{kind, select, test {A} other {B}} {count, plural, one {#}} {name}', 'no "other"'],
])('the translation %j is refused: %s', (translation, fault) => {
  expect(faultOfTranslation(SENT, translation)).toContain(fault)
})

test('a translation may reorder its parts, and count where English does not', () => {
  const translation =
    '{name}: {count, plural, one {# aluno} other {# alunos}} {kind, select, other {na aula} test {na prova}}'
  expect(faultOfTranslation(SENT, translation)).toBeUndefined()
})
