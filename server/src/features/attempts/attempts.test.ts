import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { addClassroom } from '../../testing/people'
import { FULL_MARKS, HOUR, MINUTE, startSitting, sync } from './testing/sitting'

test('a submission is marked at once, and listed with its title and points', async () => {
  const { take, answers, student } = await startSitting()
  const attempt = await take(answers([1], [0, 1], '<p>SUNLIGHT and wáter</p>'))
  expect(attempt).toMatchObject({
    state: 'graded',
    testTitle: 'Fractions check',
    scorePerQuestion: [6, 0, 7.5],
    pointsPerQuestion: [6, 4, 10],
    totalPercent: 67.5,
    syncedLate: false,
  })
  expect(await student.get('/attempts')).toEqual({ items: [attempt], nextCursor: null })
})

test('a student has one attempt, however many requests race to start and submit it', async () => {
  const { start, student, answers } = await startSitting()
  const started = await Promise.all([start(), start(), start()])
  expect(new Set(started.map(({ id }) => id)).size).toBe(1)
  const submit = () =>
    student.send('POST', `/attempts/${started[0].id}/submit`, { answers: answers([1]) })
  const replies = await Promise.all([submit(), submit(), submit()])
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409])
  expect(replies.find(({ status }) => status === 409)?.body.code).toBe('already_submitted')
  expect(await start()).toMatchObject({ id: started[0].id, state: 'graded' })
})

test("an attempt takes the id that the client chose, unless it is another's", async () => {
  const { testId, students } = await startSitting({ students: 2 })
  const id = randomUUID()
  expect((await students[0].post('/attempts', { testId, id })).id).toBe(id)
  expect((await students[1].send('POST', '/attempts', { testId, id })).status).toBe(400)
})

test('saved answers count when a submission leaves them out, and a blank clears one', async () => {
  const { start, student, answers } = await startSitting()
  const { id } = await start()
  const saved = await student.patch(`/attempts/${id}`, { answers: answers([1], [0, 2]) })
  expect(saved).toMatchObject({ state: 'inProgress', scorePerQuestion: [null, null, null] })
  const submitted = await student.post(`/attempts/${id}/submit`, { answers: answers([]) })
  expect(submitted.scorePerQuestion).toEqual([0, 4, 0])
})

test('an optional field can be sent as null', async () => {
  const { student, teacher, group, testId, answers } = await startSitting()
  const { id } = await student.post('/attempts', { testId, id: null, startedAt: null })
  const given = answers([1], [], 'water')
  const attempt = await student.post(`/attempts/${id}/submit`, {
    answers: given.map((answer) => ({ choice: null, text: null, ...answer })),
    finishedAt: null,
  })
  expect(attempt.answers).toEqual(given)
  expect(attempt.scorePerQuestion).toEqual([6, 0, 2.5])
  const report = { scope: 'group', scopeId: group.id, testId: null }
  expect(await teacher.post('/reports', report)).toMatchObject(report)
})

test('a student can write no score, and can neither reopen nor delete an attempt', async () => {
  const { start, student, answers } = await startSitting()
  const attempt = await start()
  const path = `/attempts/${attempt.id}`
  const forged = { scorePerQuestion: [6, 4, 10], totalPercent: 100, state: 'graded' }
  expect(await student.patch(path, { ...attempt, ...forged })).toEqual(attempt)
  const result = await student.post(`${path}/submit`, { ...forged, answers: answers([0]) })
  expect(result.totalPercent).toBe(0)

  const reopening = { state: 'inProgress', answers: answers([1]) }
  expect((await student.send('PATCH', path, reopening)).status).toBe(409)
  expect((await student.send('DELETE', path)).status).toBe(403)
  expect((await student.send('POST', `${path}/review`, { scores: {} })).status).toBe(403)
  expect(await student.get(path)).toEqual(result)
})

test('an attempt is seen by its student, their teachers and administrators alone', async () => {
  const room = await startSitting({ students: 2 })
  const { id } = await room.take([])
  const abroad = await addClassroom(await room.addNetwork('Elsewhere'))
  for (const [caller, status] of [
    [room.student, 200],
    [room.teacher, 200],
    [room.network.admin, 200],
    [room.students[1], 403],
    [room.colleague, 403],
    [abroad.teacher, 404],
  ] as const) {
    expect((await caller.send('GET', `/attempts/${id}`)).status).toBe(status)
    expect((await caller.get('/attempts')).items).toHaveLength(status === 200 ? 1 : 0)
  }
  const theirs = await room.students[1].send('POST', `/attempts/${id}/submit`, { answers: [] })
  expect(theirs.status).toBe(403)
})

test('a test that is closed, or not assigned, cannot be started', async () => {
  const { testId, student, network, download, clock } = await startSitting({ dueIn: HOUR })
  const stranger = await network.addUser('student', 'Sam Stranger')
  expect((await stranger.send('POST', '/attempts', { testId })).status).toBe(403)
  await download()
  clock.advance(HOUR + 1)
  expect(await student.send('POST', '/attempts', { testId })).toMatchObject({
    status: 410,
    body: { code: 'closed', message: expect.stringContaining('Closed') },
  })
})

test("a timed test runs on the server's clock, and ends no later than its due time", async () => {
  const room = await startSitting({ students: 2, timeLimitMin: 90, dueIn: 2 * HOUR })
  const { testId, students, clock } = room
  const first = await students[0].post('/attempts', { testId, startedAt: clock.in(HOUR) })
  expect(first).toMatchObject({ startedAt: clock.in(0), deadlineAt: clock.in(90 * MINUTE) })
  clock.advance(110 * MINUTE)
  expect((await room.start(students[1])).deadlineAt).toBe(clock.in(10 * MINUTE))
})

test('an essay full of symbols, quotes and emoji arrives as typed', async () => {
  const { testId, student, teacher, answers } = await startSitting()
  const text = `a < b & c = "d" 'e' &amp; 100% \\n <script>alert(1)</script> 👩🏽‍🔬 water`
  const [result] = await sync(student, [
    ['attempt.submit', { testId, answers: answers([], [], text) }],
  ])
  const { id } = result.attempt
  expect((await student.get(`/attempts/${id}`)).answers[2].text).toBe(text)
  const { answers: reviewed } = await teacher.get(`/attempts/${id}/review`)
  expect(reviewed[2]).toMatchObject({ text, automaticScore: 2.5 })
})

test('answers that do not fit are refused by name, and nothing is cut or lost', async () => {
  const { start, student, answers } = await startSitting()
  const path = `/attempts/${(await start()).id}`
  const longest = answers([1], [], `<p><b>${'🙂&amp;'.repeat(2500)}</b></p>`)
  await student.patch(path, { answers: longest })
  for (const [given, message] of [
    [answers([], [], 'x'.repeat(5001)), 'Question 3: The answer has 5001 characters'],
    [answers([2]), 'Question 1: There is no option 2'],
    [[{ questionId: 'unknown', choice: [0] }], 'There is no question unknown'],
  ]) {
    const { status, body } = await student.send('POST', `${path}/submit`, { answers: given })
    expect([status, body.message]).toEqual([400, expect.stringContaining(message)])
  }
  expect(await student.get(path)).toMatchObject({ state: 'inProgress', answers: longest })
})

test("a second device's differing answers are kept for the teacher, once", async () => {
  const { student, teacher, answers, finishOffline, download, testId } = await startSitting()
  await download()
  const draft = ['attempt.save', { testId, answers: answers([0]) }] as const
  const phone = [draft, finishOffline(answers([1]))]
  const [, first] = await sync(student, phone, 'phone')
  const review = () => teacher.get(`/attempts/${first.attempt.id}/review`)
  await sync(student, phone, 'phone')
  expect((await review()).otherAnswers).toEqual([])

  const tablet = [draft, finishOffline(answers(...FULL_MARKS))]
  await sync(student, tablet, 'tablet')
  const [, again] = await sync(student, tablet, 'tablet')
  expect(again).toMatchObject({ status: 409, attempt: first.attempt })
  expect((await review()).otherAnswers).toMatchObject([
    {
      source: 'secondDevice',
      answers: [{ choice: [1] }, { choice: [0, 2] }, { automaticScore: 10 }],
    },
  ])
  expect((await teacher.get('/needs-review?kind=decided')).items).toMatchObject([
    { hasOtherAnswers: true },
  ])
})

test("answers that another device's old draft replaces are kept for the teacher", async () => {
  const { student, teacher, answers, finishOffline, download, testId } = await startSitting()
  await download()
  const oneLine = answers([1], [0, 2], 'One line')
  await sync(student, [['attempt.save', { testId, answers: answers(...FULL_MARKS) }]], 'school')
  await sync(student, [['attempt.save', { testId, answers: oneLine }]], 'phone')
  const [{ attempt }] = await sync(student, [finishOffline(oneLine)], 'school')
  expect((await teacher.get(`/attempts/${attempt.id}/review`)).otherAnswers).toMatchObject([
    { source: 'secondDevice', answers: [{}, {}, { text: FULL_MARKS[2] }] },
  ])
})

test('a teacher who deletes an attempt takes it out of the figures, and allows another', async () => {
  const { take, answers, teacher, figures } = await startSitting()
  const { id } = await take(answers([0]))
  expect(await figures()).toMatchObject([{ averagePercent: 0 }])
  await teacher.delete(`/attempts/${id}`)
  expect(await figures()).toEqual([])
  expect((await take(answers(...FULL_MARKS))).totalPercent).toBe(100)
})
