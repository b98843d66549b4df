import { expect, test } from 'vitest'
import { findMessages } from './find-messages'

test('messages are found, with their notes for translators', () => {
  const code = `const A = phrase(/* translators: a verb */ 'Open')
    const b = () => <Text>{t('{n, plural, one {# by {who}} other {#}}', { n, who: t(A) })}</Text>`
  expect(findMessages('x.tsx', code).map(({ id, comment }) => [id, comment])).toEqual([
    ['Open', 'a verb'],
    ['{n, plural, one {# by {who}} other {#}}', undefined],
  ])
})

test.each([
  ["t('Hello {name}')", /x.ts:1: .*no \{name\}/],
  ["t('{n, plural, one {{who}} other {#}}', { n })", /no \{who\}/],
  ["t('Hello {name')", /x.ts:1/],
  ['t(`Hello ${name}`)', /whole message/],
  ["t(on ? 'On' : 'Off')", /whole message/],
])('%s is refused', (code, error) => {
  expect(() => findMessages('x.ts', code)).toThrow(error)
})
