import { expect, test } from 'vitest'
import { FULL_MARKS, HOUR, startSitting, sync } from '../attempts/testing/sitting'

async function startMarking(options?: Parameters<typeof startSitting>[0]) {
  const room = await startSitting(options)
  const { teacher, student, group, testId } = room
  const path = `/tests/${testId}/paper-marks`
  return {
    ...room,
    path,
    /** Half marks, unless `mark` says otherwise. */
    enter: async (mark?: object, rest?: object) =>
      (
        await teacher.post(path, {
          marks: [{ studentId: student.id, scorePerQuestion: [3, 2, 5], ...mark }],
          ...rest,
        })
      ).items[0],
    cell: async () => (await teacher.get(`/groups/${group.id}/gradebook`)).rows[0].cells[0],
    average: async () => (await teacher.get(`/analytics/group/${group.id}`)).averagePercent,
  }
}

test('marks are dated by the sitting, corrected in place, never regraded, and in no option’s share', async () => {
  const room = await startMarking({ students: 2 })
  const { teacher, student, testId, clock } = room
  const satAt = clock.in(-48 * HOUR)
  const { attemptId } = await room.enter({ scorePerQuestion: [0, 0, 0] }, { satAt })
  expect(await room.enter()).toMatchObject({ attemptId, totalPercent: 50 })
  await room.enter()
  expect(await room.notices()).toEqual(['work_entered', 'work_entered'])
  const { items: history } = await teacher.get(`/attempts/${attemptId}/history`)
  expect(history.map(({ action, after }) => `${action} ${after.totalPercent}`).sort()).toEqual([
    'paperMarked 0',
    'paperMarked 50',
  ])
  await room.take(room.answers(...FULL_MARKS), room.students[1])

  const [first, ...rest] = room.test.questions
  await teacher.patch(`/tests/${testId}`, { questions: [{ ...first, correct: [0] }, ...rest] })
  expect(await student.get(`/attempts/${attemptId}`)).toMatchObject({
    onPaper: true,
    scorePerQuestion: [3, 2, 5],
    finishedAt: satAt,
  })
  expect((await teacher.get(`/tests/${testId}/analysis`)).questions[0]).toMatchObject({
    facility: 0.25,
    optionShares: [0, 1],
    blankShare: 0,
  })
  await expect(teacher.post(`/attempts/${attemptId}/reopen`)).rejects.toThrow(': 409 ')
})

test('one bad mark is named, and saves nobody’s', async () => {
  const room = await startMarking({ students: 2 })
  const { teacher, student, students, path, clock } = room
  const good = { studentId: student.id, scorePerQuestion: [1, 1, 1] }
  const send = (other: object) => teacher.post(path, { marks: [good, { ...good, ...other }] })
  const studentId = students[1].id
  await expect(send({ studentId, scorePerQuestion: [1, 4.5, 1] })).rejects.toThrow(
    'Student 2, question 2: Give a score from 0 to 4.',
  )
  await expect(send({ studentId, scorePerQuestion: [1] })).rejects.toThrow('each of the 3')
  await expect(send({})).rejects.toThrow('Student 1 is listed twice.')
  await expect(send({ studentId: teacher.id })).rejects.toThrow(': 404 ')
  await expect(room.enter({}, { satAt: clock.in(HOUR) })).rejects.toThrow('in the future')
  await expect(room.colleague.post(path, { marks: [good] })).rejects.toThrow(': 403 ')
  expect(await room.average()).toBeNull()
})

test('marks replace only those that the teacher saw, and are safe to send again', async () => {
  const room = await startMarking({ students: 2 })
  const { attemptId } = await room.enter({ seen: [] })
  await room.enter({ seen: [] })
  const marks = room.students
    .map(({ id }) => ({ studentId: id, scorePerQuestion: [0, 0, 0], seen: [] }))
    .reverse()
  await expect(room.teacher.post(room.path, { marks })).rejects.toThrow(/: 409 .*Student 1/)
  expect(await room.average()).toBe(50)

  await room.enter({ scorePerQuestion: [0, 0, 0], seen: [3, 2, 5] })
  expect(await room.average()).toBe(0)
  await room.teacher.delete(`/attempts/${attemptId}`)
  await expect(room.enter({ seen: [0, 0, 0] })).rejects.toThrow(': 409 ')
})

test('of two sheets that are saved at once, one is refused', async () => {
  const { teacher, student, path } = await startMarking()
  const replies = await Promise.all(
    [1, 2].map((score) =>
      teacher.send('POST', path, {
        marks: [{ studentId: student.id, scorePerQuestion: [score, 0, 0], seen: [] }],
      }),
    ),
  )
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409])
})

test('scores follow their questions, in the order that the teacher had', async () => {
  const room = await startMarking()
  const questionIds = room.test.questions.map(({ id }) => id).reverse()
  const { attemptId } = await room.enter({ scorePerQuestion: [10, 0, 1] }, { questionIds })
  expect((await room.teacher.get(`/attempts/${attemptId}`)).scorePerQuestion).toEqual([1, 0, 10])
})

test('marks replace an attempt only when told to, and removing them brings it back', async () => {
  const room = await startMarking()
  const own = await room.take(room.answers(...FULL_MARKS))
  await expect(room.enter()).rejects.toThrow(/: 409 .*Student 1/)
  expect(await room.average()).toBe(100)

  const { attemptId } = await room.enter({ replace: true })
  expect(await room.cell()).toEqual({
    itemId: room.testId,
    status: 'marked',
    percent: 50,
    onPaper: true,
  })
  expect((await room.student.get(`/attempts/${own.id}`)).answers).toEqual(own.answers)

  await room.teacher.delete(`/attempts/${attemptId}`)
  expect(await room.average()).toBe(100)
  expect(await room.student.get(`/attempts/${own.id}`)).toEqual(own)
})

test.each([
  ['the paper', 50],
  ['the phone', 100],
])(
  'work that arrives after the marks is kept and flagged, and the teacher chooses %s',
  async (chosen, percent) => {
    const room = await startMarking({ dueIn: HOUR })
    await room.download()
    const answers = room.answers(...FULL_MARKS)
    const queue = [
      ['attempt.save', { testId: room.testId, answers, startedAt: room.clock.in(0) }],
      room.finishOffline(answers),
    ]
    await room.wait(5 * HOUR)
    const { attemptId } = await room.enter()

    expect((await sync(room.student, queue)).at(-1)).toMatchObject({
      status: 200,
      attempt: { totalPercent: 100, syncedLate: true },
    })
    expect(await room.cell()).toMatchObject({ status: 'marked', percent: 50, clash: true })
    expect(await room.average()).toBe(50)

    // Neither a repeat nor a correction is a choice.
    await room.enter()
    await room.enter({ scorePerQuestion: [2, 3, 5] })
    expect(await room.cell()).toMatchObject({ clash: true })

    if (chosen === 'the paper') await room.enter({ replace: true })
    else await room.teacher.delete(`/attempts/${attemptId}`)
    await sync(room.student, queue)
    expect(await room.cell()).not.toHaveProperty('clash')
    expect(await room.average()).toBe(percent)
  },
)

test('work that was begun before the marks and handed in after them is flagged, until a retake is allowed', async () => {
  const room = await startMarking({ dueIn: HOUR })
  await room.start()
  const handIn = room.finishOffline(room.answers(...FULL_MARKS))
  await room.wait(5 * HOUR)
  const { attemptId } = await room.enter({ scorePerQuestion: [0, 0, 0], replace: true })
  expect(await room.cell()).not.toHaveProperty('clash')

  expect(await sync(room.student, [handIn])).toMatchObject([{ attempt: { totalPercent: 100 } }])
  expect(await room.cell()).toMatchObject({ percent: 0, clash: true })
  await room.teacher.post(`/attempts/${attemptId}/retake`)
  expect(await room.cell()).not.toHaveProperty('clash')
})

test('answers sent straight to the paper attempt are kept and flagged too', async () => {
  const room = await startMarking()
  const { attemptId } = await room.enter()
  await expect(room.take(room.answers(...FULL_MARKS))).rejects.toThrow(': 409 ')
  expect(await room.cell()).toMatchObject({ percent: 50, clash: true })
  expect((await room.teacher.get(`/attempts/${attemptId}/review`)).otherAnswers).toHaveLength(1)
})
