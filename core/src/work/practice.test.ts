import fc from 'fast-check'
import { expect, test } from 'vitest'
import { editedBlocks } from '../content'
import { plainTextOf, QuestionInput, tidyQuestion } from '../questions'
import { followEdit, PracticeReader } from './practice'
import { practiceShare } from './scoring'
import { formatMoment, parseMoment, playedStretches, stretchStoppedAt } from './watched'

const seeded = { seed: 1, numRuns: 200 }
const WORDS = ['Oak', 'Elm', 'Fir', 'Yew', 'Ash']
const anyOrder = fc.shuffledSubarray(WORDS, { minLength: WORDS.length })

const asked = (fields) =>
  tidyQuestion(QuestionInput.parse({ prompt: 'Which?', ...fields }), 'q', '')
const placesOf = (words, options) => words.map((word) => options.indexOf(word))
const follow = (seen, edited, given) => followEdit(asked(seen), asked(edited), given)

/** For each kind, the same question and the same answer, however its lists are laid out. */
const LAID_OUT = {
  multi: (options, _stems, picks) => [
    { options, correct: placesOf(WORDS.slice(0, 2), options) },
    { choice: placesOf(picks.slice(0, 3), options).sort() },
  ],
  order: (options, _stems, picks) => [
    { options, correct: placesOf(WORDS, options) },
    { choice: placesOf(picks, options) },
  ],
  match: (options, stems, picks) => [
    { options, stems, correct: placesOf(stems, options) },
    {
      choice: stems.map((stem) =>
        options.indexOf(stem === 'Oak' ? '' : picks[WORDS.indexOf(stem)]),
      ),
    },
  ],
  cloze: (options, _stems, [pick]) => [
    {
      prompt: '[[1]] [[2]]',
      gaps: [
        { kind: 'short', accepted: [{ text: 'tree' }] },
        { kind: 'single', options, correct: placesOf(['Oak'], options) },
      ],
    },
    { gaps: [{ text: pick }, { choice: placesOf([pick], options) }] },
  ],
}

test.each(Object.keys(LAID_OUT))('a %s answer follows its options through any moves', (kind) => {
  const layouts = fc.array(fc.tuple(anyOrder, anyOrder), { minLength: 2, maxLength: 4 })
  fc.assert(
    fc.property(layouts, anyOrder, (layouts, picks) => {
      const versions = layouts.map(([options, stems], untilRevision) => {
        const [fields, given] = LAID_OUT[kind](options, stems, picks)
        return { untilRevision, question: asked({ kind, ...fields }), given }
      })
      const [first, last] = [versions[0], versions.at(-1)]
      const history = { questions: [last.question], earlierQuestions: versions.slice(0, -1) }
      const [{ today }] = new PracticeReader(history).read([{ questionId: 'q', ...first.given }])
      expect(today).toEqual({ questionId: 'q', ...last.given })
      expect(practiceShare(last.question, today)).toBe(practiceShare(first.question, first.given))
      const blocks = [{ id: 'b', type: 'question', questionId: 'q' }]
      const parts = ({ question }) => ({ blocks, questions: [question] })
      expect(editedBlocks(parts(first), parts(last)).some(({ inDoubt }) => inDoubt)).toBe(false)
    }),
    seeded,
  )
})

test.each([
  ['Pariss', 'Paris', [0]],
  ['paris', 'Paris', [0]],
  ['Lyon', 'Rome', undefined],
  ['120 cm', '130 cm', undefined],
  ['a+b', 'a-b', undefined],
])('an option "%s" that becomes "%s" is followed to %s', (before, after, choice) => {
  const single = (option) => ({ kind: 'single', options: [option, 'None'], correct: [0] })
  expect(follow(single(before), single(after), { choice: [0] })?.choice).toEqual(choice)
})

test('an option is the same when another field makes its question HTML', () => {
  const seen = { kind: 'single', options: ['A & B', 'C'], correct: [0] }
  const edited = { ...seen, format: 'html', options: ['<p>C</p>', '<p>A &amp; B</p>'] }
  expect(follow(seen, edited, { choice: [0] })).toEqual({ choice: [1] })
})

test('an ordering loses a removed step, and cannot be said of an added one', () => {
  const order = (options) => ({ kind: 'order', options, correct: [...options.keys()] })
  const [seen, shorter] = [order(['Oak', 'Elm', 'Fir']), order(['Elm', 'Fir'])]
  const given = { choice: [2, 0, 1] }
  expect(plainTextOf(asked(shorter), follow(seen, shorter, given))).toBe('Fir → Elm')
  expect(follow(seen, order(WORDS), given)).toBeUndefined()
})

test('gaps that are numbered anew keep their own answers', () => {
  const cloze = (prompt, ...keys) => ({
    ...{ kind: 'cloze', prompt },
    gaps: keys.map((text) => ({ kind: 'short', accepted: [{ text }] })),
  })
  const seen = cloze('Cats [[1]]. Dogs [[2]].', 'purr', 'bark')
  const edited = cloze('Dogs [[1]]. Cats [[2]].', 'bark', 'purr')
  expect(follow(seen, edited, { gaps: [{ text: 'mew' }, { text: 'woof' }] })).toEqual({
    gaps: [{ text: 'woof' }, { text: 'mew' }],
  })
})

test('an answer of the first release goes with the oldest wording, and comes first', () => {
  const single = (options) => asked({ kind: 'single', options, correct: [0] })
  const reader = new PracticeReader({
    questions: [single(['Elm', 'Oak'])],
    earlierQuestions: [{ untilRevision: 7, question: single(['Oak', 'Elm']) }],
  })
  const later = { questionId: 'q', choice: [0], revision: 8, givenAt: 1 }
  expect(reader.read([later, { questionId: 'q', choice: [0] }])).toMatchObject([
    { fate: 'stands', today: { choice: [1] } },
    { fate: 'second', today: { choice: [0] } },
  ])
})

test('a viewer stops after the last tenth played, or at the first left out by a jump to the end', () => {
  const stop = (...ranges) => stretchStoppedAt(playedStretches(ranges, 200))
  expect([stop(), stop([0, 49]), stop([0, 50]), stop([0, 200])]).toEqual([0, 2, 3, undefined])
  expect(stop([0, 20], [185, 200])).toBe(1)
})

test('a moment reads back as it is written, and nothing else is one', () => {
  fc.assert(
    fc.property(fc.nat(86_400), (seconds) => parseMoment(formatMoment(seconds)) === seconds),
    seeded,
  )
  expect(
    ['', '1:5', '1:75', '-3', '1.30'].filter((text) => parseMoment(text) !== undefined),
  ).toEqual([])
})
