import { describe, expect, test } from 'vitest'
import { sweepAttempts } from './provisional'
import { FULL_MARKS, HOUR, MINUTE, startSitting, sync } from './testing/sitting'

const NO_MARKS = { state: 'submitted', totalPercent: null, scorePerQuestion: [null, null, null] }

test('what arrives within a minute of the deadline is on time', async () => {
  const { start, student, answers, wait } = await startSitting({ timeLimitMin: 20 })
  const { id } = await start()
  await wait(21 * MINUTE)
  expect(await student.post(`/attempts/${id}/submit`, { answers: answers([1]) })).toMatchObject({
    state: 'graded',
    syncedLate: false,
  })
})

test('finished offline in time and synced that evening, it counts and both sides agree', async () => {
  const room = await startSitting({ dueIn: HOUR })
  await room.download()
  await room.wait(55 * MINUTE)
  const finishedAt = room.clock.in(0)
  const queued = room.finishOffline(room.answers(...FULL_MARKS))
  await room.wait(6 * HOUR)
  const [{ attempt }] = await sync(room.student, [queued])
  expect(attempt).toMatchObject({
    state: 'graded',
    totalPercent: 100,
    syncedLate: true,
    finishedAt,
    submittedAt: room.clock.in(0),
    deadlineAt: room.test.dueAt,
  })
  expect(await room.teacher.get(`/attempts/${attempt.id}`)).toEqual(attempt)
  expect((await room.teacher.get('/needs-review')).total).toBe(0)
  expect(await room.figures()).toMatchObject([{ averagePercent: 100 }])

  await room.teacher.post(`/attempts/${attempt.id}/set-aside`)
  expect(await room.student.get(`/attempts/${attempt.id}`)).toMatchObject(NO_MARKS)
  expect(await room.figures()).toEqual([])
  expect((await room.teacher.post(`/attempts/${attempt.id}/accept`)).totalPercent).toBe(100)
})

test('a test that reached the student only after its deadline is closed, whatever is claimed', async () => {
  const room = await startSitting({ dueIn: HOUR, students: 2 })
  const queued = room.finishOffline(room.answers([1]))
  await room.wait(2 * HOUR)
  await sync(room.students[1], [['download', { itemId: room.testId, downloaded: true }]])
  for (const student of room.students) {
    expect(await sync(student, [queued])).toMatchObject([{ status: 410 }])
  }
  expect((await room.teacher.get('/attempts')).items).toEqual([])
})

describe('late work waits for the teacher, outside all figures', () => {
  test.each([
    ['finishedLate', 'when finished after the deadline', { finishedIn: 2 * HOUR }],
    ['finishedLate', 'when a clock ahead claims a finish to come', { finishedIn: 48 * HOUR }],
    ['timeUnverified', 'when the phone saw its clock go back', { timeUnverified: true }],
    ['timeUnverified', 'when it claims to predate the download', { finishedIn: -24 * HOUR }],
    ['answersReleased', 'when the answers are out', { release: true }],
  ])('as %s %s', async (holdReason, _when, { finishedIn = 0, timeUnverified, release }) => {
    const room = await startSitting({ dueIn: HOUR })
    const downloadedAt = room.clock.now()
    await room.download()
    const claims = { finishedAt: room.clock.in(finishedIn), timeUnverified }
    const queued = room.finishOffline(room.answers([1]), claims)
    await room.wait(3 * HOUR)
    if (release) await room.teacher.post(`/tests/${room.testId}/release-answers`)
    const [{ attempt }] = await sync(room.student, [queued])
    expect(attempt).toMatchObject({ ...NO_MARKS, holdReason, syncedLate: true })
    expect(Date.parse(attempt.finishedAt)).toBeGreaterThanOrEqual(downloadedAt)
    expect(Date.parse(attempt.finishedAt)).toBeLessThanOrEqual(room.clock.now())
    expect(await room.figures()).toEqual([])
    expect((await room.teacher.get('/needs-review')).items).toMatchObject([
      { id: attempt.id, holdReason, studentName: 'Student 1', testTitle: 'Fractions check' },
    ])
  })

  test('as timedAndLate when a timed test is over ten minutes late', async () => {
    const room = await startSitting({ timeLimitMin: 20, students: 2 })
    await Promise.all(room.students.map((student) => room.start(student)))
    const queued = room.finishOffline(room.answers([1]))
    await room.wait(30 * MINUTE)
    const [first] = await sync(room.students[0], [queued])
    expect(first.attempt).toMatchObject({ state: 'graded', syncedLate: true })
    await room.wait(1)
    const [second] = await sync(room.students[1], [queued])
    expect(second.attempt).toMatchObject({ ...NO_MARKS, holdReason: 'timedAndLate' })
  })
})

test('a wrong clock costs nothing when the work arrives in time, and the order of writes holds', async () => {
  const { download, clock, student, testId, answers } = await startSitting({ dueIn: HOUR })
  await download()
  const [, , { attempt }] = await sync(student, [
    ['attempt.save', { testId, startedAt: clock.in(24 * HOUR), answers: answers([0]) }],
    ['attempt.save', { testId, startedAt: clock.in(-24 * HOUR), answers: answers([1]) }],
    ['attempt.submit', { testId, finishedAt: clock.in(25 * HOUR), answers: [] }],
  ])
  expect(attempt).toMatchObject({
    totalPercent: 30,
    syncedLate: false,
    startedAt: clock.in(0),
    finishedAt: clock.in(0),
  })
})

describe('an attempt left unfinished', () => {
  async function abandon() {
    const room = await startSitting({ dueIn: HOUR })
    const path = `/attempts/${(await room.start()).id}`
    await room.student.patch(path, { answers: room.answers([1]) })
    const inTime = room.finishOffline(room.answers(...FULL_MARKS))
    await room.wait(HOUR + MINUTE)
    expect((await room.student.get(path)).state).toBe('inProgress')
    await room.wait(MINUTE)
    return { ...room, path, inTime }
  }

  test('is submitted provisionally, until the real submission replaces it', async () => {
    const { student, path, inTime, figures, teacher } = await abandon()
    expect(await student.get(path)).toMatchObject({ ...NO_MARKS, holdReason: 'provisional' })
    expect(await figures()).toEqual([])
    expect((await teacher.get('/needs-review?kind=held')).total).toBe(1)
    await sync(student, [inTime])
    expect(await student.get(path)).toMatchObject({ totalPercent: 100, holdReason: null })
    expect((await teacher.get('/needs-review')).total).toBe(0)
  })

  test('counts once accepted, and the real submission still replaces it', async () => {
    const { student, teacher, path, inTime, figures, testId, answers } = await abandon()
    await teacher.post(`${path}/accept`)
    expect(await figures()).toMatchObject([{ averagePercent: 30 }])
    const draft = ['attempt.save', { testId, answers: answers([1], [0]) }] as const
    expect(await sync(student, [draft, inTime])).toMatchObject([{ status: 200 }, { status: 200 }])
    expect(await figures()).toMatchObject([{ averagePercent: 100 }])
    expect((await teacher.get(`${path}/review`)).otherAnswers).toEqual([])
  })

  test('is in progress again when the teacher moves the due time on', async () => {
    const { student, teacher, path, testId, clock, wait } = await abandon()
    const dueAt = clock.in(HOUR)
    await teacher.patch(`/tests/${testId}`, { dueAt })
    await wait(MINUTE)
    expect(await student.get(path)).toMatchObject({ state: 'inProgress', deadlineAt: dueAt })
  })
})

test('sweeps that overlap each other and a submission lose nothing', async () => {
  const room = await startSitting({ timeLimitMin: 5, students: 6 })
  await Promise.all(room.students.map((student) => room.start(student)))
  const queued = room.finishOffline(room.answers([1]))
  room.clock.advance(7 * MINUTE)
  const sweep = () => sweepAttempts(room.services, new AbortController().signal)
  await Promise.all([sweep(), sync(room.student, [queued]), sweep()])
  const { items } = await room.teacher.get('/attempts')
  const standings = items.map(({ holdReason, state }) => holdReason ?? state).sort()
  expect(standings).toEqual(['graded', ...Array(5).fill('provisional')])
})

test('declining falls back to what the server held at the deadline, and keeps the rest', async () => {
  const room = await startSitting({ dueIn: HOUR })
  const { student, teacher, answers } = room
  const path = `/attempts/${(await room.start()).id}`
  await student.patch(path, { answers: answers([1]) })
  room.clock.advance(2 * HOUR)
  await student.patch(path, { answers: answers([1], [0, 2]) })
  await student.post(`${path}/submit`, { answers: answers(...FULL_MARKS) })
  expect((await teacher.get(`${path}/review`)).answeredAtDeadline).toBe(1)
  expect(await teacher.post(`${path}/decline`)).toMatchObject({
    state: 'graded',
    totalPercent: 30,
    otherAnswers: [{ source: 'declined', answers: [{}, {}, { text: FULL_MARKS[2] }] }],
  })
  const repeat = await student.send('POST', `${path}/submit`, { answers: answers(...FULL_MARKS) })
  expect(repeat.status).toBe(409)
  expect((await teacher.get(`${path}/review`)).otherAnswers).toHaveLength(1)
})

test('one call accepts all that waits, and declining work never held invents no zero', async () => {
  const room = await startSitting({ dueIn: HOUR, students: 3 })
  const { students, teacher, colleague } = room
  await Promise.all(students.map((student) => room.download(student)))
  await room.wait(2 * HOUR)
  const late = room.finishOffline(room.answers(...FULL_MARKS))
  const attemptIds = []
  for (const student of students) attemptIds.push((await sync(student, [late]))[0].attempt.id)

  expect(await teacher.post(`/attempts/${attemptIds[0]}/decline`)).toMatchObject({
    holdReason: 'setAside',
    totalPercent: null,
  })
  expect((await colleague.send('POST', '/attempts/accept', { attemptIds })).status).toBe(403)
  const { accepted } = await teacher.post('/attempts/accept', { attemptIds })
  expect(accepted.sort()).toEqual(attemptIds.slice(1).sort())
  expect(await room.figures()).toMatchObject([{ averagePercent: 100, assessed: 2 }])
  expect((await teacher.get('/needs-review')).total).toBe(0)
})

test('declining a test that was started but never saved in time invents no zero', async () => {
  const room = await startSitting({ timeLimitMin: 20 })
  const path = `/attempts/${(await room.start()).id}`
  await room.wait(2 * HOUR)
  await room.student.post(`${path}/submit`, { answers: room.answers(...FULL_MARKS) })
  expect(await room.teacher.post(`${path}/decline`)).toMatchObject({
    holdReason: 'setAside',
    totalPercent: null,
  })
  expect(await room.figures()).toEqual([])
})

test('work that arrived on time cannot be set aside or declined', async () => {
  const { take, teacher } = await startSitting()
  const { id } = await take([])
  for (const decision of ['set-aside', 'decline']) {
    expect((await teacher.send('POST', `/attempts/${id}/${decision}`)).status).toBe(409)
  }
})

test.each([
  ['unassigned', 'PATCH', { groupIds: [] }],
  ['closed', 'PATCH', { status: 'closed' }],
  ['archived', 'DELETE', undefined],
] as const)('work done before a test was %s is still accepted', async (_how, method, change) => {
  const room = await startSitting({ students: 2 })
  await room.download()
  const queued = room.finishOffline(room.answers([1]))
  await room.wait(HOUR)
  await room.teacher.send(method, `/tests/${room.testId}`, change)
  await room.wait(HOUR)
  const anew = await room.student.send('POST', '/attempts', { testId: room.testId })
  expect([403, 410]).toContain(anew.status)
  expect(await sync(room.student, [queued])).toMatchObject([{ attempt: { totalPercent: 30 } }])
  expect((await sync(room.students[1], [queued]))[0].status).toBe(anew.status)
})
