import { DAY_MS } from '@hybrid-school/core'
import { expect, test } from 'vitest'
import { essay, publishClass, publishTest, questionBlock } from '../../testing/content'
import { sync } from '../attempts/testing/sitting'
import { startSchoolYear } from './testing/schoolYear'

/** 7A has a private test, on which the first student's essay waits, and a live class tomorrow. */
async function startWithEssay() {
  const year = await startSchoolYear()
  const { teacher, group, clock } = year
  const question = essay('Why?', [])
  const { id: testId } = await publishTest(teacher, [group], { questions: [question] })
  const answers = [{ questionId: question.id, text: 'Because.' }]
  const { id } = await year.student.post('/attempts', { testId })
  const attempt = await year.student.post(`/attempts/${id}/submit`, { answers })
  const live = { groupId: group.id, startAt: clock.in(DAY_MS), durationMin: 30 }
  await teacher.post('/live-sessions', live)
  const mark = (marker) =>
    marker.post(`/attempts/${attempt.id}/review`, { scores: { [question.id]: 1 } })
  return { ...year, testId, path: `/tests/${testId}`, answers, attempt, mark }
}

const waitingFor = (...staff) =>
  Promise.all(staff.map(async (user) => (await user.get('/needs-review')).total))

test('a student who moves keeps their results, and what they had begun is taken', async () => {
  const year = await startWithEssay()
  const { teacher, colleague, student, testId, answers } = year
  const sitter = year.students[1]
  await sitter.get(year.path)
  const begun = await sitter.post('/attempts', { testId })
  const lesson = await publishClass(teacher, [year.group])
  const completedBlockIds = lesson.blocks.map(({ id }) => id)
  await student.post('/progress', { classId: lesson.id, completedBlockIds })
  await year.move(student)
  await year.move(sitter)

  await year.mark(teacher)
  expect(await sitter.post(`/attempts/${begun.id}/submit`, { answers })).toMatchObject({
    state: 'awaitingReview',
  })
  expect(await waitingFor(teacher, colleague)).toEqual([1, 0])
  await teacher.delete(year.path)
  const { done, todo } = await student.get('/home')
  expect([todo, done.map(({ itemId }) => itemId).sort()]).toEqual([[], [testId, lesson.id].sort()])
  expect((await student.get(year.path)).questions).toHaveLength(1)
  expect((await student.get(`/classes/${lesson.id}`)).blocks).toHaveLength(2)
  expect(await student.get(`/attempts/${year.attempt.id}`)).toMatchObject({
    answers,
    scorePerQuestion: [1],
  })
})

test("class answers that sync after a change of school reach the old group's teacher", async () => {
  const { teacher, admin, network, student, group } = await startSchoolYear()
  const question = essay('Why?', [])
  const fields = { questions: [question], blocks: [questionBlock(question)] }
  const { id: classId } = await publishClass(teacher, [group], fields)
  await student.get(`/classes/${classId}`)
  await admin.patch(`/users/${student.id}`, { schoolId: (await network.addSchool('Valley')).id })
  const answers = [{ questionId: question.id, text: 'Because.' }]
  await sync(student, [['progress', { classId, completedBlockIds: [], answers }]])

  const { questions } = await teacher.get(`/classes/${classId}/analysis`)
  expect(questions[0].answers).toMatchObject([{ displayName: 'Student 1', text: 'Because.' }])
  const [progress] = (await teacher.get(`/progress?classId=${classId}`)).items
  expect(await teacher.get(`/progress/${progress.id}`)).toMatchObject({ answers })
})

test('whoever is enrolled after a teacher is deactivated carries on, but cannot edit', async () => {
  const year = await startWithEssay()
  const { admin, teacher, colleague, student, group, path } = year
  await admin.patch(`/users/${teacher.id}`, { active: false })
  expect((await admin.get(`/groups/${group.id}`)).inactiveIds).toEqual([teacher.id])
  expect((await student.get('/home')).live).toEqual([])
  expect((await admin.get('/unattended-work')).items).toEqual([
    { userId: teacher.id, displayName: 'Tess Teacher', waiting: 1, liveClasses: 1 },
  ])
  const dueAt = year.clock.in(DAY_MS)
  expect((await colleague.send('PATCH', path, { dueAt })).status).toBe(403)

  await admin.post(`/groups/${group.id}/members`, { add: [colleague.id] })

  expect((await admin.get('/unattended-work')).items).toEqual([])
  expect((await student.get('/home')).live).toMatchObject([{ teacherName: 'Colin Colleague' }])
  expect(await waitingFor(colleague)).toEqual([1])
  expect((await colleague.get(`/tests?groupId=${group.id}`)).items).toHaveLength(1)
  expect(await colleague.patch(path, { dueAt })).toMatchObject({ dueAt, ownerId: teacher.id })
  expect(await colleague.post(`${path}/copy`)).toMatchObject({ ownerId: colleague.id })
  for (const change of [
    { dueAt, title: 'Mine' },
    { ownerId: colleague.id },
    { status: 'closed' },
  ]) {
    expect((await colleague.send('PATCH', path, change)).status).toBe(403)
  }
  await year.move(student)
  await admin.post(`/groups/${year.otherGroup.id}/members`, { remove: [colleague.id] })
  expect(await year.mark(colleague)).toMatchObject({ state: 'graded' })
})

test('an item is handed over with its marking, to active staff only', async () => {
  const { admin, teacher, colleague, student, group, path } = await startWithEssay()
  const refused = await teacher.send('PATCH', path, { title: 'Changed', ownerId: student.id })
  expect(refused.status).toBe(400)
  expect(await teacher.patch(path, { ownerId: colleague.id })).toMatchObject({
    title: 'Fractions check',
    ownerId: colleague.id,
  })
  expect((await teacher.send('PATCH', path, { title: 'Mine' })).status).toBe(403)
  expect(await waitingFor(teacher, colleague)).toEqual([1, 1])
  await admin.post(`/groups/${group.id}/members`, { remove: [teacher.id] })
  expect(await waitingFor(teacher, colleague)).toEqual([0, 1])
})

test("a teacher's items, marking, live classes and groups go to one successor", async () => {
  const { admin, teacher, colleague, student, path } = await startWithEssay()
  const duties = await admin.get(`/users/${teacher.id}/duties`)
  expect(duties).toEqual({ items: 1, waiting: 1, liveClasses: 1, groups: 1 })
  await admin.post(`/users/${teacher.id}/hand-over`, { toId: colleague.id })
  expect(await admin.get(`/users/${colleague.id}/duties`)).toEqual({ ...duties, groups: 2 })
  expect(await colleague.patch(path, { title: 'Mine' })).toMatchObject({ title: 'Mine' })
  expect((await student.get('/home')).live).toMatchObject([{ teacherName: 'Colin Colleague' }])
})

test('a class that a colleague gives from the Library shows its owner no stranger, and keeps its date', async () => {
  const { admin, network, teacher, colleague, group, otherGroup, clock } = await startSchoolYear()
  const { id: classId, blocks } = await publishClass(teacher, [group], { visibility: 'shared' })
  const stranger = await network.addUser('student', 'Stranger')
  await admin.post(`/groups/${otherGroup.id}/members`, { add: [stranger.id] })
  const given = await colleague.post('/assignments', {
    itemType: 'class',
    itemId: classId,
    groupId: otherGroup.id,
  })
  await stranger.post('/progress', { classId, completedBlockIds: [blocks[0].id] })

  expect((await colleague.get('/progress')).items).toHaveLength(1)
  expect((await teacher.get('/progress')).items).toEqual([])
  expect(JSON.stringify(await teacher.get(`/classes/${classId}/analysis`))).not.toContain(
    'Stranger',
  )
  const moving = await colleague.send('PATCH', `/classes/${classId}`, { dueAt: clock.in(DAY_MS) })
  expect(moving.status).toBe(403)

  await colleague.delete(`/assignments/${given.id}`)
  expect((await teacher.get('/progress')).items).toEqual([])
  expect(JSON.stringify(await teacher.get(`/classes/${classId}/analysis`))).not.toContain(
    'Stranger',
  )
})

test('the owner of a class that was taken back still reads the work of a student who has left', async () => {
  const { teacher, student, group, move } = await startSchoolYear()
  const { id: classId, blocks } = await publishClass(teacher, [group])
  await student.post('/progress', { classId, completedBlockIds: [blocks[0].id] })
  await teacher.patch(`/classes/${classId}`, { groupIds: [] })
  await move(student)
  expect((await teacher.get('/progress')).items).toMatchObject([{ studentId: student.id }])
})
