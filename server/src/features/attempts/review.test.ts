import { expect, test } from 'vitest'
import { essay } from '../../testing/content'
import { FULL_MARKS, HOUR, mixedQuestions, startSitting, sync } from './testing/sitting'

const withOpenEssays = () => [
  mixedQuestions()[0],
  essay('Why?', [], { points: 10 }),
  essay('How?', [], { points: 4 }),
]

test('essays with no keywords wait on the list, and are saved together', async () => {
  const room = await startSitting({ questions: withOpenEssays() })
  const { teacher, student } = room
  const [, why, how] = room.test.questions.map(({ id }) => id)
  const attempt = await room.take(room.answers([1], 'Because.', 'Like so.'))
  expect(attempt).toMatchObject({
    state: 'awaitingReview',
    scorePerQuestion: [6, null, null],
    totalPercent: null,
  })
  expect(await teacher.get('/needs-review?kind=essays')).toMatchObject({
    total: 1,
    items: [{ id: attempt.id, studentName: 'Student 1', testTitle: 'Fractions check' }],
  })

  const path = `/attempts/${attempt.id}`
  const half = await teacher.send('POST', `${path}/review`, { scores: { [why]: 5 } })
  expect([half.status, half.body.message]).toEqual([400, expect.stringContaining('Question 3')])
  expect(await student.get(path)).toEqual(attempt)
  await teacher.post(`${path}/review`, { scores: { [why]: 7.5, [how]: 0 } })
  expect(await student.get(path)).toMatchObject({ state: 'graded', totalPercent: 67.5 })
  expect(await room.figures()).toMatchObject([{ averagePercent: 67.5 }])
  expect((await teacher.get('/needs-review')).items).toEqual([])
})

test("the list holds a teacher's own students on their own tests, oldest first, in pages", async () => {
  const room = await startSitting({ questions: withOpenEssays(), students: 3 })
  const { teacher, colleague, network, students } = room
  await network.addGroup('7A English', [colleague, ...students])
  for (const student of students) {
    room.clock.advance(1000)
    await room.take([], student)
  }
  const first = await teacher.get('/needs-review?limit=2')
  const second = await teacher.get(`/needs-review?limit=2&cursor=${first.nextCursor}`)
  expect([...first.items, ...second.items].map(({ studentId }) => studentId)).toEqual(
    students.map(({ id }) => id),
  )
  expect(first.total).toBe(3)
  expect((await colleague.get('/needs-review')).total).toBe(0)
  await network.admin.patch(`/groups/${room.group.id}`, { studentIds: [students[0].id] })
  // Their work stays with the teacher when students leave the group.
  expect((await teacher.get('/needs-review')).total).toBe(3)
  expect((await network.admin.get('/needs-review')).total).toBe(3)
})

test('staff see which keywords matched, and where', async () => {
  const { take, answers, teacher } = await startSitting()
  const { id } = await take(answers([], [], '<p>Needs <b>Water</b></p><p>and carbon dioxide</p>'))
  const { answers: reviewed, questions } = await teacher.get(`/attempts/${id}/review`)
  const { text, keywords } = reviewed[2]
  expect(
    keywords.map(({ spans }) => spans.map(({ start, end }) => text.slice(start, end))),
  ).toEqual([[], ['Water'], ['carbon dioxide']])
  expect(questions[2].modelAnswer).toBe('Sunlight, water and carbon dioxide.')
})

test('a PATCH from staff overrides the essay scores that differ, and nothing else', async () => {
  const { take, answers, teacher, colleague } = await startSitting()
  const attempt = await take(answers([1], [0], 'light from the sun'))
  const path = `/attempts/${attempt.id}`
  expect(await teacher.patch(path, attempt)).toEqual(attempt)
  expect((await teacher.get(`${path}/review`)).answers[2].teacherScore).toBeNull()

  for (const [caller, change, status] of [
    [teacher, { scorePerQuestion: [6, 4, 0] }, 400],
    [teacher, { scorePerQuestion: [6, 2, 10.5] }, 400],
    [teacher, { scorePerQuestion: [6, 2, -1] }, 400],
    [teacher, { scorePerQuestion: [6] }, 400],
    [teacher, { answers: answers(...FULL_MARKS) }, 403],
    [colleague, { scorePerQuestion: [6, 2, 5] }, 403],
  ] as const) {
    expect((await caller.send('PATCH', path, change)).status).toBe(status)
  }
  const changed = await teacher.patch(path, { ...attempt, scorePerQuestion: [6, 2, 5] })
  expect(changed).toMatchObject({ state: 'graded', totalPercent: 65 })
})

test('a key fixed after 20 submissions, with 5 still offline, scores all 25 alike', async () => {
  const room = await startSitting({ students: 25 })
  const { teacher, students, testId } = room
  const given = room.answers([0], [0, 2], 'water')
  const offline = students.slice(20)
  await Promise.all(offline.map((student) => room.download(student)))
  const queued = room.finishOffline(given)
  await Promise.all(students.slice(0, 20).map((student) => room.take(given, student)))

  const [single, ...rest] = room.test.questions
  await teacher.patch(`/tests/${testId}`, { questions: [{ ...single, correct: [0] }, ...rest] })
  await Promise.all(offline.map((student) => sync(student, [queued])))
  const { items } = await teacher.get(`/attempts?testId=${testId}`)
  expect(items.map(({ totalPercent }) => totalPercent)).toEqual(Array(25).fill(62.5))
  expect(await room.figures()).toMatchObject([{ averagePercent: 62.5, assessed: 25 }])
})

test("new keywords regrade essays, but a teacher's score stands", async () => {
  const { take, answers, teacher, students, test: quiz } = await startSitting({ students: 2 })
  const [first, second] = await Promise.all(
    students.map((student) => take(answers([], [], 'light'), student)),
  )
  const [single, multi, written] = quiz.questions
  await teacher.post(`/attempts/${first.id}/review`, { scores: { [written.id]: 4 } })
  const essayScoresWith = async (keywords: object[]) => {
    await teacher.patch(`/tests/${quiz.id}`, {
      questions: [single, multi, { ...written, keywords }],
    })
    const attempts = await Promise.all(
      [first, second].map(({ id }) => teacher.get(`/attempts/${id}`)),
    )
    return attempts.map(({ scorePerQuestion }) => scorePerQuestion[2])
  }
  expect(await essayScoresWith([{ term: 'light', weight: 1 }])).toEqual([4, 10])
  expect(await essayScoresWith([])).toEqual([4, null])
  expect((await teacher.get('/needs-review')).items).toMatchObject([{ id: second.id }])
})

test('the same work, online or offline, gives the same figures and the same review list', async () => {
  async function outcome(offline: boolean) {
    const room = await startSitting({ questions: withOpenEssays(), dueIn: 2 * HOUR })
    const given = room.answers([1], 'Because.', 'Like so.')
    if (offline) {
      await room.download()
      const queued = room.finishOffline(given)
      await room.wait(HOUR)
      await sync(room.student, [queued])
    } else await room.take(given)
    const { items } = await room.teacher.get('/needs-review')
    return {
      figures: (await room.figures()).map(({ topic, averagePercent }) => [topic, averagePercent]),
      waiting: items.map(({ studentName, state, syncedLate }) => [studentName, state, syncedLate]),
    }
  }
  const expected = {
    figures: [['fractions', 100]],
    waiting: [['Student 1', 'awaitingReview', false]],
  }
  expect(await outcome(false)).toEqual(expected)
  expect(await outcome(true)).toEqual(expected)
})
