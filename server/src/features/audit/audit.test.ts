import { expect, test } from 'vitest'
import { FULL_MARKS, HOUR, startSitting } from '../attempts/testing/sitting'
import { startSchoolYear } from '../roster/testing/schoolYear'

const HALF_RIGHT = [[0], [0, 2], 'water']

const historyOf = async (reader, { id }) => (await reader.get(`/attempts/${id}/history`)).items
const recordOf = async (admin, query = '') => (await admin.get(`/history?${query}`)).items
const brief = ({ action, actorId, before, after }) => [action, actorId, before, after]

test("a mark's history has who changed it, when, and the marks before and after", async () => {
  const { teacher, student, network, test, take, answers, clock } = await startSitting()
  const attempt = await take(answers(...HALF_RIGHT))
  expect(await historyOf(teacher, attempt)).toEqual([])

  const scores = { [test.questions[2].id]: 10 }
  await teacher.post(`/attempts/${attempt.id}/review`, { scores })
  await teacher.post(`/attempts/${attempt.id}/review`, { scores })
  clock.advance(HOUR)
  const questions = test.questions.with(0, { ...test.questions[0], correct: [0] })
  await network.admin.patch(`/tests/${test.id}`, { questions })
  await teacher.post(`/attempts/${attempt.id}/reopen`)
  await student.post(`/attempts/${attempt.id}/submit`, { answers: answers([1], [0, 2], 'water') })
  await teacher.post(`/attempts/${attempt.id}/retake`)

  const marks = (totalPercent, ...scorePerQuestion) => ({ totalPercent, scorePerQuestion })
  const none = marks(null, null, null, null)
  const history = await historyOf(teacher, attempt)
  expect(history.map(brief)).toEqual([
    ['marked', teacher.id, marks(32.5, 0, 4, 2.5), marks(70, 0, 4, 10)],
    ['regraded', network.admin.id, marks(70, 0, 4, 10), marks(100, 6, 4, 10)],
    ['reopened', teacher.id, marks(100, 6, 4, 10), none],
    ['resubmitted', student.id, none, marks(70, 0, 4, 10)],
    ['retakeAllowed', teacher.id, marks(70, 0, 4, 10), marks(70, 0, 4, 10)],
  ])
  expect(history[1]).toMatchObject({ at: clock.in(0), names: { [network.admin.id]: 'Ada Admin' } })
  expect(await historyOf(student, attempt)).toEqual(history)
  expect(await recordOf(network.admin, 'kind=keys')).toMatchObject([
    { before: { questionNumber: 1, keyInWords: ['3/4'] }, after: { keyInWords: ['3/8'] } },
  ])

  await teacher.delete(`/attempts/${attempt.id}`)
  expect((await recordOf(network.admin))[0]).toMatchObject({
    action: 'attemptRemoved',
    userId: student.id,
    before: { totalPercent: 70 },
  })
})

test('only those who may see an attempt read its history', async () => {
  const { students, colleague, take, answers } = await startSitting({ students: 2 })
  const attempt = await take(answers(...FULL_MARKS))
  for (const reader of [students[1], colleague]) {
    await expect(historyOf(reader, attempt)).rejects.toThrow(': 403')
  }
})

test('decisions on late work, dates, extra time and hand-overs are on record', async () => {
  const room = await startSitting({ dueIn: HOUR })
  const { teacher, student, colleague, testId, clock, network } = room
  const [due, later, latest] = [1, 5, 9].map((hours) => clock.in(hours * HOUR))
  const attempt = await room.start()
  clock.advance(2 * HOUR)
  await student.post(`/attempts/${attempt.id}/submit`, { answers: room.answers(...FULL_MARKS) })
  for (const path of ['decline', 'undo-decline', 'accept', 'accept', 'set-aside']) {
    await teacher.post(`/attempts/${attempt.id}/${path}`)
  }
  expect((await historyOf(teacher, attempt)).map((e) => [e.action, e.after.totalPercent])).toEqual([
    ['declined', null],
    ['decisionUndone', null],
    ['accepted', 100],
    ['setAside', null],
  ])

  await teacher.patch(`/tests/${testId}`, { dueAt: later })
  await teacher.post(`/tests/${testId}/extensions`, { studentId: student.id, dueAt: latest })
  await teacher.post('/allowances', { studentId: student.id, extraTimePercent: 25 })
  await teacher.patch(`/tests/${testId}`, { ownerId: colleague.id })
  await colleague.post(`/tests/${testId}/release-answers`)
  expect((await recordOf(network.admin, 'limit=5')).map(brief).reverse()).toEqual([
    ['dueDateChanged', teacher.id, { dueAt: due }, { dueAt: later }],
    ['extended', teacher.id, { dueAt: null }, { dueAt: latest }],
    ['allowanceChanged', teacher.id, { extraTimePercent: 0 }, { extraTimePercent: 25 }],
    ['handedOver', teacher.id, { ownerId: teacher.id }, { ownerId: colleague.id }],
    ['answersReleased', colleague.id, {}, {}],
  ])
})

test("roles, imports and a year's end that runs by itself are on record, filtered and paged", async () => {
  const { admin, colleague, group, second, network, app, goTo, students } = await startSchoolYear()
  await admin.patch(`/users/${colleague.id}`, { role: 'admin' })
  expect(brief((await recordOf(admin, 'q=colin'))[0])).toEqual([
    'roleChanged',
    admin.id,
    { role: 'teacher' },
    { role: 'admin' },
  ])

  await app.inject({
    method: 'POST',
    url: `/roster/import?schoolId=${network.school.id}&role=student`,
    headers: { ...admin.headers, 'content-type': 'text/csv' },
    payload: 'email,name,groups\nzoe@example.org,Zoë Novak,7A\n',
  })
  expect((await recordOf(admin, 'limit=3')).map((e) => [e.action, e.actorId])).toEqual(
    ['enrolled', 'personAdded', 'rosterImported'].map((action) => [action, admin.id]),
  )

  await colleague.post(`/terms/${second.id}/year-end`, {
    groups: [{ groupId: group.id, action: 'up', name: '8A', gradeLevel: '8' }],
  })
  goTo('13T00:01')
  await app.jobs.runDue()
  expect((await recordOf(admin))[0]).toMatchObject({ action: 'yearEnded', actorId: colleague.id })
  const moves = await recordOf(admin, `kind=enrolments&userId=${students[0].id}`)
  expect(moves.map((e) => [e.action, e.names[e.groupId], e.actorId])).toEqual([
    ['unenrolled', '7A', colleague.id],
    ['enrolled', '8A', colleague.id],
    ['enrolled', '7A', null],
  ])

  const first = await admin.get('/history?limit=4')
  const rest = await recordOf(admin, `cursor=${first.nextCursor}`)
  expect([...first.items, ...rest]).toEqual(await recordOf(admin))
})

test('a change that is undone leaves no entry', async () => {
  const { network } = await startSitting()
  const { admin } = network
  const before = await recordOf(admin)
  // The last administrator is refused only after the change has been written.
  await expect(admin.patch(`/users/${admin.id}`, { role: 'teacher' })).rejects.toThrow(': 409')
  expect(await recordOf(admin)).toEqual(before)
})
