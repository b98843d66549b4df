import { essayPlainText } from '@hybrid-school/core'
import { describe, expect, test } from 'vitest'
import { startClassroom } from '../../../testing/classroom'
import { essay, publishTest, textBlock } from '../../../testing/content'

const lesson = (...texts) => ({ title: 'Long', blocks: texts.map(textBlock) })
const nested = (depth) => `${'<b>'.repeat(depth)}deep${'</b>'.repeat(depth)}`

describe('nested formatting', () => {
  test('is kept whole up to 100 levels, and refused by name past that', async () => {
    const { teacher } = await startClassroom()
    const { id, blocks } = await teacher.post('/classes', lesson(nested(100)))
    expect(blocks[0].html).toBe(nested(100))

    for (const html of [nested(101), '<b>'.repeat(66_000), '<script></script><x>'.repeat(101)]) {
      const refusal = {
        status: 400,
        body: {
          code: 'invalid_request',
          message: 'blocks.1.html: Formatting can be nested at most 100 levels deep.',
          field: 'blocks.1.html',
          params: { most: 100 },
          problems: [expect.objectContaining({ field: 'blocks.1.html' })],
        },
      }
      expect(await teacher.send('POST', '/classes', lesson('Fine', html))).toEqual(refusal)
      expect(await teacher.send('PATCH', `/classes/${id}`, lesson('Fine', html))).toEqual(refusal)
    }
  })

  test("is no reason to refuse a student's essay, which is marked on its words", async () => {
    const { teacher, student, group } = await startClassroom()
    const question = essay('Why?', [{ term: 'deep', weight: 1 }])
    const quiz = await publishTest(teacher, [group], { questions: [question] })
    const answers = [{ questionId: question.id, text: `${'<b>'.repeat(66_000)}deep</b>` }]
    const { id } = await student.post('/attempts', { testId: quiz.id })

    expect(await student.post(`/attempts/${id}/submit`, { answers })).toMatchObject({
      answers,
      totalPercent: 100,
    })
  })
})

describe('a text that cleaning makes longer', () => {
  test.each([
    ['ampersands', '&'.repeat(160_000)],
    ['signs, up to the limit', '< > '.repeat(50_000)],
    ['line breaks', 'a<br>'.repeat(40_000)],
    ['unclosed paragraphs', '<p>a'.repeat(50_000)],
  ])('can be sent back, edited and copied: %s', async (_name, html) => {
    const { teacher } = await startClassroom()
    const { id } = await teacher.post('/classes', lesson(html))
    const read = await teacher.get(`/classes/${id}`)
    const [block] = read.blocks
    const edited = `${block.html}<hr />`

    expect(await teacher.patch(`/classes/${id}`, read)).toEqual(read)
    await teacher.patch(`/classes/${id}`, { blocks: [{ ...block, html: edited }] })
    const copy = await teacher.post(`/classes/${id}/copy`)
    expect(copy.blocks[0].html === edited).toBe(true)
    expect(essayPlainText(edited) === essayPlainText(`<p>${html}</p>`)).toBe(true)
  })

  test('is refused if the class could then not be sent back in one request', async () => {
    const { teacher } = await startClassroom()
    const ampersands = '&'.repeat(160_000)

    expect(
      await teacher.send('POST', '/classes', lesson(ampersands, ampersands, ampersands)),
    ).toEqual({
      status: 413,
      body: {
        code: 'too_large',
        message: 'This class is over the limit of 1.9 MB of text. Split it in two.',
        params: { itemType: 'class', limit: '1.9 MB' },
      },
    })
  })
})

test('a text block holds 200,000 characters, whatever its markup', async () => {
  const { teacher } = await startClassroom()
  const save = (length) => teacher.send('POST', '/classes', lesson(`<p>${'a'.repeat(length)}</p>`))

  expect((await save(200_000)).status).toBe(201)
  expect((await save(200_001)).body.message).toBe('blocks.0.html: Use at most 200000 characters.')
})

test('a long text loses its script like a short one', async () => {
  const { teacher } = await startClassroom()
  const html = '<p onclick="x()">a<script>x()</script></p>'.repeat(4000)

  const { blocks } = await teacher.post('/classes', lesson(html))

  expect(blocks[0].html === '<p>a</p>'.repeat(4000)).toBe(true)
})
