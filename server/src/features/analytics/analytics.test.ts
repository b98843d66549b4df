import { expect, test } from 'vitest'
import {
  essay,
  publishClass,
  publishTest,
  questionBlock,
  singleChoice,
  textBlock,
} from '../../testing/content'
import { FULL_MARKS, HOUR, startSitting, sync } from '../attempts/testing/sitting'

const choice = (topic: string) => singleChoice('Which?', ['no', 'yes'], 1, { topic })
const statuses = ({ items }: { items: { status: string }[] }) => items.map(({ status }) => status)

test('work in progress or awaiting review is never a zero, and silence is explained', async () => {
  const questions = [choice('Ratios'), essay('Why?', [], { topic: 'Proof' })]
  const room = await startSitting({ students: 5, questions, dueIn: HOUR })
  const { teacher, students, take, answers, testId } = room
  const graded = await take(answers([0], 'Because'))
  await teacher.post(`/attempts/${graded.id}/review`, { scores: { [questions[1]!.id]: 1 } })
  await take(answers([1], 'Because'), students[1])
  await room.start(students[2])
  await room.download(students[3])

  const view = `/analytics/group/${room.group.id}`
  expect(await teacher.get(view)).toMatchObject({
    students: 5,
    waitingEssays: 1,
    topics: [
      { topic: 'Ratios', averagePercent: 50, assessed: 2, inDifficulty: 1, difficultyPercent: 20 },
      { topic: 'Proof', averagePercent: 100, assessed: 1, notAssessed: 4 },
    ],
  })
  expect(await teacher.get(`${view}/difficulty?topic=RÁTIOS`)).toMatchObject({
    total: 1,
    items: [{ displayName: 'Student 1', averagePercent: 0, threshold: 60, thinEvidence: true }],
  })
  const silent = ['awaitingReview', 'inProgress', 'downloaded', 'notStarted']
  expect(statuses(await teacher.get(`${view}/silence?topic=proof`))).toEqual(silent)
  expect((await teacher.get(`${view}/heat-map`)).rows[1].cells).toMatchObject([
    { averagePercent: 100 },
    null,
  ])
  await room.wait(2 * HOUR)
  expect(statuses(await teacher.get(`/tests/${testId}/participation`))).toEqual([
    'graded',
    'awaitingReview',
    'held',
    'downloaded',
    'missed',
  ])
  expect((await teacher.get(view)).assessed).toBe(2)
})

test('a test that nobody has taken flags no question and no student', async () => {
  const { teacher, testId, group } = await startSitting()
  const { questions, ...analysis } = await teacher.get(`/tests/${testId}/analysis`)
  expect(analysis).toMatchObject({ attempts: 0, alpha: null, averagePercent: null })
  const unknown = { facility: null, discrimination: null, suspectKey: false }
  expect(questions).toMatchObject([unknown, unknown, unknown])
  expect(await teacher.get(`/analytics/group/${group.id}`)).toMatchObject({
    averagePercent: null,
    inDifficulty: 0,
    topics: [],
  })
})

test('a key fixed with five students still offline scores all 25 alike', async () => {
  const room = await startSitting({ students: 25, questions: [choice('a'), choice('b')] })
  const { teacher, students, answers, testId } = room
  for (const student of students.slice(20)) await room.download(student)
  const given = answers([0], [1])
  const queued = room.finishOffline(given)
  for (const student of students.slice(0, 20)) await room.take(given, student)
  const [first, second] = room.test.questions
  await teacher.patch(`/tests/${testId}`, { questions: [{ ...first, correct: [0] }, second] })
  for (const student of students.slice(20)) await sync(student, [queued])
  expect(await teacher.get(`/tests/${testId}/analysis`)).toMatchObject({
    attempts: 25,
    averagePercent: 100,
    questions: [
      { questionId: first!.id, facility: 1, optionShares: [1, 0] },
      { questionId: second!.id, facility: 1, optionShares: [0, 1] },
    ],
  })
})

test('a teacher sees the school in totals, and names only in their own groups', async () => {
  const room = await startSitting({ students: 2 })
  const { teacher, colleague, network, students, student, group } = room
  for (const each of students) await room.take(room.answers([0], [], ''), each)
  await network.addGroup('7B', [colleague, student])
  const school = `/analytics/school/${network.school.id}`
  expect(await colleague.get(school)).toMatchObject({
    students: 2,
    inDifficulty: 2,
    comparison: [
      { name: '7A', students: 2, canOpen: false },
      { name: '7B', students: 1, canOpen: true },
    ],
  })
  expect(await colleague.get(`${school}/difficulty`)).toMatchObject({
    items: [{ studentId: student.id }],
    unnamed: 1,
  })
  expect(await colleague.get(`${school}/students?topic=Fractions`)).toMatchObject({
    items: [{ studentId: student.id, averagePercent: 0, topicsBelow: 1 }],
    unnamed: 1,
  })
  const participation = `/tests/${room.testId}/participation`
  expect((await colleague.send('GET', participation)).status).toBe(403)
  await teacher.patch(`/tests/${room.testId}`, { visibility: 'shared' })
  expect(await colleague.get(participation)).toMatchObject({
    students: 2,
    items: [{ studentId: student.id }],
  })
  expect((await colleague.get('/analytics/weakest-topics')).topics).toMatchObject([
    { topic: 'fractions', inDifficulty: 1, groups: [{ name: '7B' }] },
  ])

  const outsider = (await room.addNetwork('Elsewhere')).admin
  for (const [user, path, status] of [
    [colleague, `group/${group.id}`, 403],
    [colleague, `student/${students[1]!.id}/tests`, 403],
    [teacher, `school/${(await network.addSchool('Other')).id}`, 403],
    [teacher, `network/${network.id}`, 403],
    [student, `student/${students[1]!.id}`, 403],
    [student, `test/${room.testId}/csv`, 403],
    [student, `student/${student.id}/tests`, 200],
    [outsider, `network/${network.id}`, 404],
    [teacher, `group/${group.id}?from=2027-02-01&to=2027-01-01`, 400],
  ] as const) {
    expect([path, (await user.send('GET', `/analytics/${path}`)).status]).toEqual([path, status])
  }
})

test('remedial work is followed, and filters pick out what came before and after', async () => {
  const room = await startSitting({ students: 2 })
  const { teacher, student, students, clock } = room
  await room.take(room.answers([0], [0, 2], 'water'))
  await room.take(room.answers([0], [], ''), students[1])
  const exercise = await publishTest(teacher, [], { subject: 'Extra' })
  await teacher.post('/assignments/remedial', {
    ...{ itemType: 'test', itemId: exercise.id, topic: 'Fractions' },
    studentIds: students.map(({ id }) => id),
  })
  const view = `/analytics/group/${room.group.id}`
  const followUp = async () => (await teacher.get(`${view}/remedial`)).items
  expect(await followUp()).toMatchObject([
    { finished: 0, beforePercent: null, unfinished: { beforePercent: 16.3, afterPercent: null } },
  ])

  clock.advance(HOUR)
  const { id } = await student.post('/attempts', { testId: exercise.id })
  const answers = [{ questionId: exercise.questions[0]!.id, choice: [1] }]
  await student.post(`/attempts/${id}/submit`, { answers })
  expect(await followUp()).toMatchObject([
    { sent: 2, finished: 1, reassessed: 1, beforePercent: 32.5, afterPercent: 100 },
  ])

  for (const path of [view, `/analytics/network/${room.network.id}`]) {
    const average = async (query: string) =>
      (await room.network.admin.get(`${path}?${query}`)).averagePercent
    expect(await average('subject=extra')).toBe(100)
    expect(await average(`from=${clock.in(0)}`)).toBe(100)
    expect(await average(`to=${clock.in(-1)}`)).toBe(16.3)
    expect(await average(`testId=${room.testId}`)).toBe(16.3)
    expect((await room.network.admin.get(`${path}/filters`)).subjects).toEqual(['Extra', 'Maths'])
  }
  expect((await student.get(`/analytics/student/${student.id}/tests`)).items).toMatchObject([
    { testId: exercise.id, totalPercent: 100 },
    { testId: room.testId, topics: [{ earned: 6.5, possible: 20 }] },
  ])
})

test('a class shows who finished, where students stop and what they answered', async () => {
  const { teacher, students, group, take, answers, figures } = await startSitting({ students: 3 })
  await take(answers(...FULL_MARKS))
  const question = choice('fractions')
  const { id, blocks } = await publishClass(teacher, [group], {
    questions: [question],
    blocks: [questionBlock(question), textBlock('<h2>Well <b>done</b></h2><p>Rest.</p>')],
  })
  for (const [at, student] of students.slice(0, 2).entries()) {
    await student.post('/progress', {
      classId: id,
      completedBlockIds: blocks.slice(0, 2 - at).map((block) => block.id),
      answers: [{ questionId: question.id, choice: [at] }],
    })
  }
  expect(await teacher.get(`/classes/${id}/analysis`)).toMatchObject({
    counts: { finished: 1, inProgress: 1, notStarted: 1 },
    blocks: [{ completed: 2 }, { excerpt: 'Well done', completed: 1, stoppedHere: 1 }],
    questions: [{ correctShare: 0.5, answers: [{ correct: false }, { correct: true }] }],
  })
  expect(await figures()).toMatchObject([{ assessed: 1, averagePercent: 100 }])
})

test('a download is unsynced until the device that holds it is heard from', async () => {
  const room = await startSitting({ students: 1, dueIn: HOUR })
  const { teacher, student, testId, clock } = room
  const downloadedAt = clock.in(0)
  await room.download()
  const onTablet = (downloaded: boolean) =>
    sync(student, [['download', { itemId: testId, downloaded }]], 'tablet')
  await onTablet(true)
  await room.wait(2 * HOUR)
  await onTablet(false)

  const participation = async () => (await teacher.get(`/tests/${testId}/participation`)).items
  const waiting = [{ status: 'downloaded', lastSyncAt: downloadedAt }]
  expect(await participation()).toMatchObject(waiting)
  const silence = await teacher.get(`/analytics/group/${room.group.id}/silence`)
  expect(silence.items).toMatchObject(waiting)
  const unsynced = await teacher.get(`/tests/${testId}/unsynced`)
  expect(unsynced.students).toMatchObject([{ lastSyncAt: downloadedAt }])

  await sync(student, [])
  expect(await participation()).toMatchObject([{ status: 'missed', lastSyncAt: clock.in(0) }])
})

test('the tests behind a view are those with results in its period', async () => {
  const room = await startSitting({ students: 1 })
  const { teacher, student, network, clock } = room
  await room.take(room.answers(...FULL_MARKS))
  const between = clock.in(HOUR)
  clock.advance(2 * HOUR)
  const later = await publishTest(teacher, [room.group])
  const { id } = await student.post('/attempts', { testId: later.id })
  await student.post(`/attempts/${id}/submit`, { answers: [] })
  for (const view of [`group/${room.group.id}`, `network/${network.id}`]) {
    const tests = async (query: string) =>
      (await network.admin.get(`/analytics/${view}/filters?${query}`)).tests
    expect(await tests(`from=${between}`)).toMatchObject([{ testId: later.id }])
    expect(await tests(`to=${between}`)).toMatchObject([{ testId: room.testId }])
    expect(await tests('')).toHaveLength(2)
  }
})
