import { randomUUID } from 'node:crypto'
import { missingPictureFlag } from '@hybrid-school/core'
import { expect, test } from 'vitest'
import { startClassroom } from '../../testing/classroom'
import {
  essay,
  oneOfEachKind,
  publishClass,
  publishTest,
  questionBlock,
  singleChoice,
} from '../../testing/content'
import { uploadPicture } from '../../testing/media'

const ask = (prompt, fields?) => singleChoice(prompt, ['Yes', 'No'], 0, fields)
const prompts = (questions) => questions.map(({ prompt }) => prompt)

async function start(studentCount = 2) {
  const school = await startClassroom(studentCount)
  const { teacher, students } = school
  const to = { topic: 'Fractions', studentIds: students.map(({ id }) => id) }
  return {
    ...school,
    to,
    bank: (questions, fields?) =>
      teacher.post('/tests', { title: 'Bank', freeForPractice: true, questions, ...fields }),
    preview: () => teacher.post('/practice/preview', to),
    search: async (query, as = teacher) => (await as.get(`/questions?${query}`)).items,
  }
}

/** Each student gives the options in their row. */
async function sit(students, { id: testId, questions }, rows) {
  for (const [at, student] of students.entries()) {
    const { id } = await student.post('/attempts', { testId })
    const answers = questions.map(({ id }, n) => ({ questionId: id, choice: [rows[at][n]] }))
    await student.post(`/attempts/${id}/submit`, { answers })
  }
}

test('a search finds by words, topic and kind, follows edits, and pages in order', async () => {
  const { teacher, bank, search } = await start()
  const rich = ask('<p>Frações: <span data-latex="\\frac{1}{2}"></span></p>', { format: 'html' })
  const { id } = await bank([rich, ...oneOfEachKind()])
  expect(await search('q=FRACOES+1/2')).toMatchObject([{ id: rich.id, itemId: id, correct: [0] }])
  expect(await search('q=span')).toEqual([])
  expect(await search('q=%25')).toEqual([])
  expect(await search('q=iron&topic=&kind=')).toMatchObject([{ kind: 'match' }])
  expect(await search('topic=matter')).toHaveLength(5)
  expect(await search('topic=nothing')).toEqual([])
  expect(await search('kind=numeric')).toMatchObject([{ unit: 'g', facility: null, attempts: 0 }])

  const first = await teacher.get('/questions?limit=4')
  const all = [...first.items, ...(await search(`cursor=${first.nextCursor}`))]
  expect(all.map(({ kind }) => kind).join()).toBe('single,numeric,short,cloze,match,order')

  await teacher.patch(`/tests/${id}`, { questions: [ask('Rewritten')] })
  expect(prompts(await search(''))).toEqual(['Rewritten'])
  expect(prompts(await search('q=written'))).toEqual(['Rewritten'])
  await teacher.delete(`/tests/${id}`)
  expect(await search('')).toEqual([])
})

test('a search by words pages through many tests in the order of the whole list', async () => {
  const { teacher, bank, search } = await start()
  for (let n = 0; n < 9; n++) {
    // Some hold both words, but in different questions.
    const asked = [`Red ${n}`, `Blueberry ${n}`, `Blue and red ${n}`, `Reddish blue ${n}`]
    await bank(asked.slice(0, 2 + (n % 3)).map((prompt) => ask(prompt)))
  }
  const wanted = prompts(await search('')).filter((text) => /red/i.test(text) && /lue/.test(text))
  expect(wanted).toHaveLength(9)
  for (const limit of [1, 3, 100]) {
    const pages = [await teacher.get(`/questions?q=lue+red&limit=${limit}`)]
    for (let cursor; (cursor = pages.at(-1).nextCursor);)
      pages.push(await teacher.get(`/questions?q=lue+red&limit=${limit}&cursor=${cursor}`))
    expect(prompts(pages.flatMap(({ items }) => items))).toEqual(wanted)
    expect(pages).toHaveLength(Math.ceil(wanted.length / limit))
  }
})

test('searches that meet while a long test is indexed each find all of it, once', async () => {
  const { bank, search } = await start()
  await bank(Array.from({ length: 300 }, (_, n) => ask(n % 100 === 99 ? `Rare ${n}` : `Q ${n}`)))
  for (const found of await Promise.all([search('q=rare'), search('q=rare')]))
    expect(prompts(found)).toEqual(['Rare 99', 'Rare 199', 'Rare 299'])
})

test('a search holds only what the caller may copy, with how hard each proved', async () => {
  const { teacher, colleague, students, group, search } = await start()
  await colleague.post('/tests', { title: 'Private', questions: [ask('Private')] })
  await colleague.post('/tests', { title: 'S', visibility: 'shared', questions: [ask('Shared')] })
  const questions = [ask('Easy', { points: 3 }), ask('Hard')]
  const sat = await publishTest(teacher, [group], { questions })
  await sit(students, sat, [
    [0, 0],
    [0, 1],
  ])

  expect(prompts(await search('')).sort()).toEqual(['Easy', 'Hard', 'Shared'])
  expect(prompts(await search('', colleague)).sort()).toEqual(['Private', 'Shared'])
  expect(await search('q=easy')).toMatchObject([{ facility: 1, attempts: 2, secret: true }])
  expect(await search('q=hard')).toMatchObject([{ facility: 0.5, attempts: 2 }])
})

test('practice draws on a draft only once it is free, and never on an essay or an unfinished question', async () => {
  const { teacher, bank, preview } = await start()
  const others = [essay('Why?'), ask('No key', { correct: [] }), ask('Off', { topic: 'Angles' })]
  const { id } = await bank([ask('Free'), ...others], { freeForPractice: false })
  expect((await preview()).questions).toEqual([])
  await teacher.patch(`/tests/${id}`, { freeForPractice: true })
  expect(prompts((await preview()).questions)).toEqual(['Free'])
  expect((await teacher.post(`/tests/${id}/copy`)).freeForPractice).toBe(false)
})

test('practice never holds a secret test’s question, its reworded copy or its imported twin', async () => {
  const { teacher, colleague, bank, preview } = await start()
  const source = await bank([ask('Copied')])
  await bank([ask('Is 1/2 more than a third?'), ask('Safe')])

  const copy = await teacher.post(`/tests/${source.id}/copy`)
  const { origin: _, ...copied } = copy.questions[0]
  const reworded = [{ ...copied, prompt: 'Quite other words' }]
  await teacher.patch(`/tests/${copy.id}`, { questions: reworded, status: 'published' })
  const html = '<p>is <span data-latex="\\frac{1}{2}"></span>  more than a <b>third</b></p>'
  const twin = singleChoice(html, ['Never', 'Always'], 1, { format: 'html', topic: 'Other' })
  const exam = await publishTest(colleague, [], { questions: [twin] })
  expect(await preview()).toMatchObject({ questions: [{ prompt: 'Safe' }], withheld: 3 })

  await colleague.patch(`/tests/${exam.id}`, { status: 'archived' })
  expect(prompts((await preview()).questions)).toEqual(['Safe'])
  await colleague.post(`/tests/${exam.id}/release-answers`)
  expect(prompts((await preview()).questions)).toEqual(['Is 1/2 more than a third?', 'Safe'])
})

test('practice never holds a rewording of a secret question, its passage, or a missing picture', async () => {
  const { teacher, colleague, bank, preview, to } = await start()
  const typed = (prompt, text) => ({
    kind: 'short',
    prompt,
    topic: 'Fractions',
    accepted: [{ text }],
  })
  const story = (id, html) => ({ passages: [{ id, html }] })
  const revealing = await bank(
    [
      singleChoice('What do we call the number under the line?', ['Top', 'Denominator'], 1),
      singleChoice('What is 1/4 + 1/4?', ['1/2', '2/8'], 0),
      ask('Did Ana eat most?', { passageId: 'p' }),
    ],
    story('p', '<p>Ana cuts a <b>cake</b>.</p>'),
  )
  await bank([singleChoice('What is 1/3 + 1/6?', ['1/2', '2/9'], 0)])
  const flag = missingPictureFlag('cake.png')
  await bank(
    [ask(`Shaded? ${flag}`), ask('Whole?', { passageId: 'p' })],
    story('p', `<p>${flag}</p>`),
  )
  expect((await preview()).questions).toHaveLength(4)

  await publishTest(colleague, [], {
    questions: [
      typed('What is the number under the line called?', 'denominator'),
      singleChoice('7. Work out: what is 1/4 + 1/4? (2 marks)', ['1/8', '1/16', '1/2'], 2),
      { ...typed('Who cuts it?', 'Ana'), passageId: 'q' },
    ],
    ...story('q', '<p>Ana cuts a cake.</p>'),
  })
  const { questions, withheld } = await preview()
  expect([prompts(questions), withheld]).toEqual([['What is 1/3 + 1/6?'], 3])
  for (const { id } of revealing.questions) {
    await expect(
      teacher.post('/practice', { ...to, title: 'P', questions: [{ itemId: revealing.id, id }] }),
    ).rejects.toThrow(/not free for practice/)
  }
})

test('practice prefers what is unseen and explained, has no doubles, and starts with the easiest', async () => {
  const { teacher, students, group, bank, preview, to } = await start(3)
  const explained = (prompt) => ask(prompt, { explanation: 'Because.' })
  const sat = await publishTest(teacher, [group], { questions: ['Hard', 'Easy'].map(explained) })
  await sit(students.slice(0, 2), sat, [
    [1, 0],
    [1, 0],
  ])
  await teacher.post(`/tests/${sat.id}/release-answers`)
  const plain = [1, 2, 3, 4, 5, 6, 7].map((n) => ask(`Plain ${n}`))
  await bank([...plain, ask('Plain 1'), ask('Plain 8'), explained('Explained')])

  expect(prompts((await preview()).questions)).toEqual(['Explained', ...prompts(plain)])
  const absent = await teacher.post('/practice/preview', { ...to, studentIds: [students[2].id] })
  expect(prompts(absent.questions)).toEqual([
    'Easy',
    'Explained',
    ...prompts(plain.slice(0, 5)),
    'Hard',
  ])
})

test('practice arrives once, as a class with its keys, passage and picture', async () => {
  const { app, teacher, students, bank, preview, to } = await start()
  const picture = await uploadPicture(app, teacher)
  for (const name of ['One', 'Two']) {
    const passages = [{ id: 'same', html: `<p>${name}</p><img src="${picture}" alt="A bar" />` }]
    await bank([ask(name, { passageId: 'same' })], { passages })
  }
  const { questions } = await preview()
  const request = { ...to, id: randomUUID(), title: 'Practice', questions }
  expect((await teacher.post('/practice', request)).assigned).toEqual(to.studentIds)
  expect((await teacher.post('/practice', request)).skipped).toEqual(to.studentIds)

  const [student] = students
  expect((await student.get('/home')).recommended).toMatchObject([
    { itemId: request.id, remedialTopic: 'fractions' },
  ])
  const lesson = await student.get(`/classes/${request.id}`)
  expect(lesson.blocks).toHaveLength(2)
  for (const { prompt, passageId, correct } of lesson.questions) {
    expect(correct).toEqual([0])
    expect(lesson.passages.find(({ id }) => id === passageId).html).toContain(prompt)
  }
  expect(JSON.stringify(await student.get(`/classes/${request.id}/manifest`))).toContain(picture)
})

test('nothing is sent if a test took the question after the preview, or it was never on offer', async () => {
  const { teacher, colleague, students, bank, preview, to } = await start()
  await bank([ask('Taken')])
  const { questions } = await preview()
  await publishTest(colleague, [], { questions: [ask('Taken')] })
  const hidden = await bank([ask('Next week')], { freeForPractice: false })

  for (const chosen of [questions, [{ itemId: hidden.id, id: hidden.questions[0].id }]]) {
    await expect(
      teacher.post('/practice', { ...to, title: 'Practice', questions: chosen }),
    ).rejects.toThrow(/Question 1 is not free for practice/)
  }
  expect((await students[0].get('/home')).recommended).toEqual([])
  expect((await teacher.get('/classes')).items).toEqual([])
})

test('a teacher can learn which of a test’s questions students have as practice', async () => {
  const { teacher, colleague, search } = await start()
  const practised = ask('Practised')
  await publishClass(colleague, [], { questions: [practised], blocks: [questionBlock(practised)] })
  const questions = [
    ask('Fresh'),
    singleChoice('practised.', ['No', 'Yes'], 1),
    ask('Is it practised?'),
  ]
  expect(await teacher.post('/questions/practised', { questions })).toEqual({ places: [1, 2] })
  expect(await search('', colleague)).toMatchObject([{ practised: true, secret: false }])
})

test('a sealed exam is not offered as remedial work', async () => {
  const { teacher } = await start()
  await publishTest(teacher, [], { title: 'Exam', sealed: true })
  await publishTest(teacher, [], { title: 'Exercise' })
  const { items } = await teacher.get('/assignments/remedial/choices')
  expect(items).toMatchObject([{ title: 'Exercise' }])
})
