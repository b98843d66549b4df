import { ALL_NEEDS, SHOWS_HEADER } from '@hybrid-school/core'
import { expect, test } from 'vitest'
import { oneOfEachKind, publishClass, publishTest } from '../../testing/content'
import { csvRows, pdfText } from '../reports/testing/read'
import { startSitting, sync } from './testing/sitting'

const RIGHT = [
  { text: '1,200 g' },
  { text: ' Slice.' },
  { gaps: [{ text: '100' }, { choice: [1] }] },
  { choice: [2, 0] },
  { choice: [2, 0, 1] },
]
const PARTLY = [
  { text: '950' },
  { text: 'piece' },
  { gaps: [{ text: null }, { choice: [1] }] },
  { choice: [-1, 0] },
  { choice: [0, 1, 2] },
]
const answering = (questions, given) =>
  given.map((answer, at) => ({ questionId: questions[at].id, ...answer }))

test('each kind is marked at once, counted, reported, and regraded when its key is fixed', async () => {
  const questions = oneOfEachKind()
  const room = await startSitting({ students: 2, questions })
  const { teacher, students, testId } = room
  const first = await room.take(answering(questions, RIGHT), students[0])
  const [{ attempt: second }] = await sync(students[1], [
    room.finishOffline(answering(questions, PARTLY)),
  ])
  expect(first).toMatchObject({ state: 'graded', totalPercent: 100 })
  expect(second.scorePerQuestion).toEqual([1, 0, 1, 1, 1])
  expect(await room.figures()).toMatchObject([{ topic: 'Matter', averagePercent: 70 }])

  const shares = async () =>
    (await teacher.get(`/tests/${testId}/analysis`)).questions.map((each) => each.optionShares)
  expect(await shares()).toEqual([
    [0.5, 0.5, 0],
    [0, 0.5, 0.5],
    [0.5, 1],
    [0.5, 1],
    [0.5, 1],
  ])
  expect((await teacher.get(`/attempts/${second.id}/review`)).answers.slice(2)).toMatchObject([
    { text: '(1) –  (2) gas', gaps: [{}, { choice: [1] }] },
    { text: 'Iron → –; Tin → Sn' },
    { text: 'Cell → Organ → Atom' },
  ])
  const report = { scope: 'group', scopeId: room.group.id, testId }
  expect(await pdfText(room.app, teacher, report)).toContain('Matched Iron with Fe')
  expect(
    await csvRows(teacher, `/analytics/group/${room.group.id}`, `?testId=${testId}`),
  ).toContainEqual(expect.objectContaining({ Name: 'Question 1, B: 1000 ± 100 g' }))

  // What was read is accepted back, and changes nothing.
  const stored = await teacher.get(`/tests/${testId}`)
  expect((await teacher.patch(`/tests/${testId}`, stored)).revision).toBe(stored.revision)

  delete stored.revision
  stored.questions[1].accepted.unshift({ text: 'piece' })
  stored.questions[2].gaps[1].correct = [0]
  stored.questions[3].correct = [2, 1]
  stored.questions[4].correct = [0, 1, 2]
  await teacher.patch(`/tests/${testId}`, stored)
  expect((await teacher.get(`/attempts/${second.id}`)).scorePerQuestion).toEqual([1, 2, 0, 0, 2])

  // No score changes, and yet each answer is now counted in another place.
  stored.questions[1].accepted.reverse()
  await teacher.patch(`/tests/${testId}`, stored)
  expect((await shares())[1]).toEqual([0.5, 0, 0.5, 0])
})

test("practice of each kind reaches the class's results, with numbers read as the network does", async () => {
  const { teacher, student, group, network } = await startSitting()
  await network.admin.patch('/network', { language: 'pt-BR' })
  const questions = oneOfEachKind()
  const blocks = questions.map(({ id }) => ({ type: 'question', questionId: id }))
  const lesson = await publishClass(teacher, [group], { questions, blocks })
  const answers = answering(questions, [{ text: '1.200' }, RIGHT[1], RIGHT[2], PARTLY[3], RIGHT[4]])
  await student.post('/progress', { classId: lesson.id, completedBlockIds: [], answers })

  const analysis = await teacher.get(`/classes/${lesson.id}/analysis`)
  expect(analysis.questions.map(({ correctShare }) => correctShare)).toEqual([1, 1, 1, 0, 1])
  expect((await student.get('/auth/me')).networkLanguage).toBe('pt-BR')
})

test('an answer that does not fit its question is refused, with the reason', async () => {
  const questions = oneOfEachKind()
  const { student, start } = await startSitting({ questions })
  const { id } = await start()
  const refusalOf = async (at, given) => {
    const answers = [{ questionId: questions[at].id, ...given }]
    return (await student.send('PATCH', `/attempts/${id}`, { answers })).body.message
  }
  expect(await refusalOf(1, { text: 'a'.repeat(1001) })).toMatch(/Question 2: .* 1,?001 characters/)
  expect(await refusalOf(2, { gaps: [{}, {}, {}] })).toBe('Question 3: It has only 2 gaps.')
  expect(await refusalOf(3, { choice: [3] })).toMatch('There is no option 3.')
  expect(await refusalOf(4, { choice: [-1] })).toMatch('There is no option -1.')
})

test("a timed test's passages are as secret as its questions, and a copy has them", async () => {
  const passages = [{ id: 'water', html: '<p>Water boils.</p>' }]
  const questions = [{ ...oneOfEachKind()[0], passageId: 'water' }]
  const fields = { questions, passages, timeLimitMin: 10, shuffleOptions: true }
  const { teacher, student, start, testId } = await startSitting(fields)
  const path = `/tests/${testId}`
  expect((await student.get(path)).passages).toEqual([])
  await start()
  const kept = { passages, questions: [{ passageId: 'water' }], shuffleOptions: true }
  expect(await student.get(path)).toMatchObject(kept)
  expect(await teacher.post(`${path}/copy`)).toMatchObject(kept)
  expect((await teacher.send('PATCH', path, { passages: [] })).body.field).toBe(
    'questions.0.passageId',
  )
})

test('an app too old for a question is told to update, and its work is still taken', async () => {
  const questions = oneOfEachKind()
  const room = await startSitting({ questions })
  const plain = await publishTest(room.teacher, [room.group])
  const call = (request, headers) =>
    room.app.inject({ ...request, headers: { ...room.student.headers, ...headers } })
  const open = (id, headers) => call({ url: `/tests/${id}` }, headers)
  const axios = (agent) => ({ accept: 'application/json, text/plain, */*', 'user-agent': agent })
  const firstApps = ['okhttp/4.9.2', 'App/1 CFNetwork/1498 Darwin/23', 'Mozilla/5.0'].map(axios)

  for (const app of [...firstApps, { [SHOWS_HEADER]: 'single, numeric' }]) {
    expect((await open(room.testId, app)).json()).toMatchObject({
      code: 'conflict',
      message: expect.stringContaining('Update the app'),
    })
    expect((await open(plain.id, app)).statusCode).toBe(200)
  }
  expect((await open(`${room.testId}/manifest`, firstApps[0])).statusCode).toBe(409)
  const explained = [{ ...plain.questions[0], explanation: 'Add the tops.' }]
  await room.teacher.patch(`/tests/${plain.id}`, { questions: explained })
  expect((await open(plain.id, firstApps[0])).statusCode).toBe(200)
  expect((await open(plain.id, { ...firstApps[0], ...room.teacher.headers })).statusCode).toBe(409)

  const today = { ...firstApps[0], [SHOWS_HEADER]: ALL_NEEDS.join() }
  for (const caller of [today, axios('axios/1.7.0'), { 'user-agent': 'okhttp/4.9.2' }, {}])
    expect((await open(room.testId, caller)).statusCode).toBe(200)

  const [kind, body] = room.finishOffline(answering(questions, RIGHT))
  const payload = { deviceId: 'phone', entries: [{ id: 'entry', kind, body }] }
  const reply = await call({ method: 'POST', url: '/sync', payload }, firstApps[0])
  expect(reply.json().results).toMatchObject([{ attempt: { totalPercent: 100 } }])
})
