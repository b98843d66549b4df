import { htmlOfPlainText, mediaIn } from '@hybrid-school/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { uploadPicture } from '../../testing/media'
import { keyOf, startImporting } from './testing/importing'

const SIGNS = [...'<>&"\'{}~#=%*/:', ']]>', '&amp;', '<b>', 'é', '水', 'x', '7']
const wordsOf = (signs) =>
  fc
    .array(fc.constantFrom(...signs), { minLength: 1, maxLength: 4 })
    .map((parts) => `a${parts.join('')} b`)
const plain = wordsOf([...SIGNS, '$y$', '\\(y\\)', '\\'])
const rich = fc
  .tuple(
    wordsOf(SIGNS),
    fc.constantFrom(
      '<strong>bold</strong>',
      '<span data-latex="\\frac{a}{b} &lt; 1"></span>',
      'x<sup>2</sup>',
    ),
  )
  .map(([words, more]) => htmlOfPlainText(words).replace('</p>', ` ${more}</p>`))

const credit = fc.constantFrom(0.25, 0.333, 0)
const accepted = (answer) =>
  fc.tuple(answer, answer, credit).map(([first, second, credit]) => [first, { ...second, credit }])
const number = fc.record({
  value: fc.constantFrom(0, -2.5, 1200, 3e-9, 6.02e23),
  tolerance: fc.constantFrom(undefined, 0.1),
})
const kind = (name, fields) => fc.record({ kind: fc.constant(name), ...fields })

function questionsIn(format, text) {
  const options = fc.uniqueArray(text, { minLength: 3, maxLength: 3 })
  const gaps = [
    kind('numeric', { accepted: accepted(number), unit: fc.constantFrom(undefined, 'm/s') }),
    kind('short', {
      accepted: accepted(fc.record({ text: plain })),
      matchCase: fc.boolean(),
      matchAccents: fc.boolean(),
    }),
    kind('single', { options, correct: fc.nat(2).map((option) => [option]) }),
  ]
  const keys = [
    ...gaps,
    kind('multi', {
      options,
      optionFeedback: options,
      correct: fc.subarray([0, 1, 2], { minLength: 1 }),
    }),
    kind('cloze', {
      gaps: fc.tuple(...gaps),
      prompt: text.map((words) => words.replace(' ', ' [[1]] [[2]], [[3]] ')),
    }),
    kind('match', {
      options,
      stems: fc.tuple(text, text),
      correct: fc.tuple(fc.nat(2), fc.nat(2)),
    }),
    kind('order', { options, correct: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }) }),
    kind('essay', {
      acceptsPhotos: fc.boolean(),
      keywords: fc.array(
        fc.record({
          term: plain,
          weight: fc.nat(3),
          alternatives: fc.array(plain, { maxLength: 2 }),
        }),
        { maxLength: 2 },
      ),
    }),
  ]
  const shared = fc.record({
    format: fc.constant(format),
    prompt: text,
    explanation: fc.option(text),
    modelAnswer: fc.option(plain),
    points: fc.constantFrom(1, 0.25, 7),
    topic: fc.constantFrom('', 'Input/output', 'top', 'Cells & <life>'),
    passageId: fc.constantFrom(undefined, 'story'),
  })
  return keys.map((key) => fc.tuple(shared, key).map(([fields, own]) => ({ ...fields, ...own })))
}

/** Less its ids, and the stored order of what is always scrambled. */
const essence = ({ questions, passages, title, shuffleOptions }) => ({
  title,
  shuffleOptions,
  questions: questions.map((question) => ({
    ...question,
    ...(/match|order/.test(question.kind) && {
      options: [...question.options].sort(),
      correct: keyOf(question),
    }),
    id: undefined,
    passageId: passages.find(({ id }) => id === question.passageId)?.html,
  })),
})

test('export, then import, gives the same questions, of every kind', async () => {
  const { teacher, bring } = await startImporting()
  const questions = fc.tuple(...questionsIn('text', plain), ...questionsIn('html', rich))
  const property = fc.asyncProperty(
    questions,
    rich,
    plain,
    fc.boolean(),
    async (questions, html, title, shuffleOptions) => {
      const made = await teacher.post('/tests', {
        title,
        questions,
        shuffleOptions,
        passages: [{ id: 'story', html }],
      })
      const { tests, problems } = await bring(
        await teacher.get(`/tests/${made.id}/export?format=moodle`),
        'dryRun=true',
      )
      expect(problems).toEqual([])
      expect(essence(tests[0])).toEqual(essence(made))
    },
  )
  await fc.assert(property, { seed: 17, numRuns: 25, endOnFailure: true })
})

test('an export carries its pictures, and is only for staff who may read the test', async () => {
  const { app, teacher, colleague, bring } = await startImporting()
  const prompt = `<p><img src="${await uploadPicture(app, teacher)}" alt="A box"></p>`
  const { id } = await teacher.post('/tests', {
    title: 'Boxes',
    questions: [{ kind: 'essay', format: 'html', prompt }],
  })
  expect((await colleague.send('GET', `/tests/${id}/export?format=moodle`)).status).toBe(403)

  const { questions, problems } = await bring(
    await teacher.get(`/tests/${id}/export?format=moodle`),
    '',
    colleague,
  )
  expect(problems).toEqual([])
  const picture = await app.inject({
    url: mediaIn(questions[0].prompt)[0].mediaUrl,
    headers: colleague.headers,
  })
  expect([picture.statusCode, picture.headers['content-type']]).toEqual([200, 'image/png'])
})
