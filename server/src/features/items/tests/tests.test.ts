import { describe, expect, test } from 'vitest'
import { DAY, startClassroom } from '../../../testing/classroom'
import { essay, publishTest, singleChoice } from '../../../testing/content'

async function submit(student, quiz, choice) {
  const { id } = await student.post('/attempts', { testId: quiz.id })
  return student.post(`/attempts/${id}/submit`, {
    answers: [{ questionId: quiz.questions[0].id, choice }],
  })
}

describe('a published test', () => {
  test('keeps its questions, options and points', async () => {
    const { teacher, group } = await startClassroom()
    const quiz = await publishTest(teacher, [group])
    const [question] = quiz.questions
    const edit = (...questions) => teacher.send('PATCH', `/tests/${quiz.id}`, { questions })

    for (const refused of [
      await edit(question, essay('Why?')),
      await edit({ ...question, id: undefined }),
      await edit({ ...question, points: 2 }),
      await edit({ ...question, kind: 'multi' }),
      await edit({ ...question, options: [...question.options, '1'] }),
      await edit({ ...question, options: question.options.toReversed() }),
    ]) {
      expect(refused.body.code).toBe('conflict')
    }
    expect((await edit({ ...question, prompt: 'Reworded', options: ['3/8', '¾'] })).status).toBe(
      200,
    )
  })

  test('is regraded when its key is fixed, even for a question with no topic', async () => {
    const { teacher, student, group } = await startClassroom()
    const quiz = await publishTest(teacher, [group], {
      questions: [singleChoice('1 + 1?', ['2', '3'], 1, { topic: undefined })],
    })
    const attempt = await submit(student, quiz, [0])
    expect(attempt.totalPercent).toBe(0)

    await teacher.patch(`/tests/${quiz.id}`, {
      questions: [{ ...quiz.questions[0], correct: [0] }],
    })

    expect((await student.get(`/attempts/${attempt.id}`)).totalPercent).toBe(100)
  })

  test('with a time limit shows its questions only once started, and then keeps the limit', async () => {
    const { teacher, student, group } = await startClassroom()
    const { id } = await publishTest(teacher, [group], { timeLimitMin: 20 })

    expect(await student.get(`/tests/${id}`)).toMatchObject({
      questions: [],
      questionCount: 1,
      timeLimitMin: 20,
    })
    await student.post('/attempts', { testId: id })
    expect((await student.get(`/tests/${id}`)).questions).toHaveLength(1)
    expect((await teacher.send('PATCH', `/tests/${id}`, { timeLimitMin: null })).status).toBe(409)
  })
})

describe('a closed test', () => {
  test('answers 410 unless the student has an attempt, and is not noted as received', async () => {
    const {
      clock,
      teacher,
      students: [early, late],
      group,
    } = await startClassroom(2)
    const quiz = await publishTest(teacher, [group], { dueAt: clock.in(DAY) })
    await submit(early, quiz, [1])
    clock.advance(DAY + 1)

    expect((await early.get(`/tests/${quiz.id}`)).status).toBe('closed')
    expect((await late.send('GET', `/tests/${quiz.id}`)).status).toBe(410)
    expect((await teacher.get(`/tests/${quiz.id}/unsynced`)).total).toBe(0)
    expect((await teacher.get('/tests?status=closed')).items).toHaveLength(1)
  })

  test('reopens with a later due date, or by its status if the teacher closed it', async () => {
    const { clock, teacher, student, group } = await startClassroom()
    const overdue = await publishTest(teacher, [group], { dueAt: clock.in(-DAY) })
    const path = `/tests/${overdue.id}`

    expect((await teacher.patch(path, { ...overdue, dueAt: clock.in(DAY) })).status).toBe(
      'published',
    )
    await teacher.patch(path, { status: 'closed' })
    expect((await student.send('POST', '/attempts', { testId: overdue.id })).status).toBe(410)
    expect((await teacher.patch(path, { status: 'published' })).closedAt).toBeNull()
    expect((await student.send('GET', path)).status).toBe(200)
  })
})

test('releasing the answers closes a test for good, and shows the key only to those who submitted', async () => {
  const { teacher, students, group } = await startClassroom(4)
  const [finished, started, opened, absent] = students
  const quiz = await publishTest(teacher, [group])
  const path = `/tests/${quiz.id}`
  await submit(finished, quiz, [0])
  await started.post('/attempts', { testId: quiz.id })
  await opened.get(path)

  expect(await teacher.get(`${path}/unsynced`)).toMatchObject({
    total: 2,
    students: [
      { id: started.id, started: true },
      { id: opened.id, started: false, lastSyncAt: null },
    ],
  })
  expect((await teacher.post(`${path}/release-answers`)).status).toBe('closed')

  expect((await finished.get(path)).questions[0].correct).toEqual([1])
  expect((await started.get(path)).questions[0]).not.toHaveProperty('correct')
  for (const student of [opened, absent]) expect((await student.send('GET', path)).status).toBe(410)
  expect((await teacher.send('PATCH', path, { status: 'published' })).status).toBe(409)
})
