import fc from 'fast-check'
import { expect, test } from 'vitest'
import { forbiddenTestEdit } from './publishing'

const question = (options: string[], id = 'q') => ({
  id,
  kind: 'single' as const,
  prompt: 'Which?',
  points: 1,
  topic: '',
  options,
  correct: [0],
  keywords: [],
  modelAnswer: null,
})
const distinctOptions = fc.uniqueArray(fc.string({ minLength: 1 }), { minLength: 2, maxLength: 6 })

test('any new order of the options is refused', () => {
  const reordered = distinctOptions.chain((options) =>
    fc.tuple(fc.constant(options), fc.shuffledSubarray(options, { minLength: options.length })),
  )
  fc.assert(
    fc.property(reordered, ([before, after]) => {
      const unmoved = before.every((option, index) => option === after[index])
      expect(forbiddenTestEdit([question(before)], [question(after)]) === null).toBe(unmoved)
    }),
    { seed: 1 },
  )
})

test('options can be reworded, and questions put in another order', () => {
  const [first, second] = [question(['teh', 'an'], 'a'), question(['1', '2'], 'b')]
  expect(
    forbiddenTestEdit([first, second], [second, { ...first, options: ['the', 'an'] }]),
  ).toBeNull()
})
