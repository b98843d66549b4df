import { randomUUID } from 'node:crypto'
import { expect, test, vi } from 'vitest'
import { startClassroom } from '../../testing/classroom'
import { publishTest } from '../../testing/content'
import { essay } from '../../testing/parts'

const ESSAYS = 60
const keyed = (term) => [
  { term, weight: 1 },
  { term: 'absent', weight: 1 },
]

async function setUp() {
  const classroom = await startClassroom(3)
  const questions = Array.from({ length: ESSAYS }, (_, n) => essay(`Explain ${n}.`, keyed('light')))
  const exam = await publishTest(classroom.teacher, [classroom.group], { questions })
  const text = 'Plants use light. '.repeat(250)
  const answers = exam.questions.map(({ id }) => ({ questionId: id, text }))
  return { ...classroom, exam, answers }
}

test('an attempt too long to mark in one write is marked outside it, alone or from a queue', async () => {
  const { students, exam, answers, services } = await setUp()
  const { id } = await students[0].post('/attempts', { testId: exam.id })
  const write = vi.spyOn(services.database, 'write')
  expect((await students[0].post(`/attempts/${id}/submit`, { answers })).totalPercent).toBe(50)
  expect(write.mock.settledResults.map(({ type }) => type)).toEqual(['rejected', 'fulfilled'])

  const body = { testId: exam.id, answers: answers.slice(0, ESSAYS / 2) }
  const { results } = await students[1].post('/sync', {
    deviceId: 'phone',
    entries: [
      { id: randomUUID(), kind: 'attempt.start', body: { testId: exam.id } },
      { id: randomUUID(), kind: 'attempt.submit', body },
    ],
  })
  expect(results.map(({ status }) => status)).toEqual([200, 200])
  expect((await students[1].get(`/attempts?testId=${exam.id}`)).items[0].totalPercent).toBe(25)
})

test('long attempts are all accepted, and all regraded, each once', async () => {
  const { students, teacher, exam, answers, clock } = await setUp()
  await teacher.patch(`/tests/${exam.id}`, { dueAt: clock.in(60_000) })
  const started = await Promise.all(
    students.map((one) => one.post('/attempts', { testId: exam.id })),
  )
  clock.advance(3_600_000)
  for (const [place, student] of students.entries()) {
    const own = answers.map((answer) => ({ ...answer, text: `${place} ${answer.text}` }))
    await student.post(`/attempts/${started[place].id}/submit`, { answers: own })
  }
  const totals = async () =>
    (await teacher.get(`/attempts?testId=${exam.id}`)).items.map(({ totalPercent }) => totalPercent)

  const ids = started.map(({ id }) => id)
  const { accepted } = await teacher.post('/attempts/accept', { attemptIds: ids })
  expect(accepted.sort()).toEqual(ids.sort())
  expect(await totals()).toEqual([50, 50, 50])

  const questions = exam.questions.map((question) => ({ ...question, keywords: keyed('dark') }))
  await teacher.patch(`/tests/${exam.id}`, { questions })
  expect(await totals()).toEqual([0, 0, 0])
})
