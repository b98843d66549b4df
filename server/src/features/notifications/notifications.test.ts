import { expect, test } from 'vitest'
import { DAY, startClassroom } from '../../testing/classroom'
import { essay, publishClass, publishTest, textBlock } from '../../testing/content'
import { MINUTE, startLiveClass } from '../live/testing/liveClass'

const inboxOf = async (user) =>
  (await user.get('/notifications')).items.map(({ kind, title }) => `${kind}: ${title}`)

test('students are told when a class is scheduled, moved and cancelled, newest first', async () => {
  const { network, teacher, student, session, path, clock } = await startLiveClass()
  clock.advance(MINUTE)
  const moved = await teacher.patch(path, { startAt: clock.in(DAY) })
  clock.advance(MINUTE)
  await teacher.delete(path)
  await teacher.delete(path)

  expect(await student.get('/notifications')).toMatchObject({
    unread: 3,
    items: [
      { kind: 'live_cancelled', sessionId: session.id, read: false },
      { kind: 'live_moved', at: moved.startAt },
      { kind: 'live_scheduled', at: session.startAt, title: '7A' },
    ],
  })
  expect(await inboxOf(teacher)).toEqual([])
  expect(await inboxOf(await network.addUser('student', 'Otto Outsider'))).toEqual([])
})

test('work is announced once, when it is published, and later only to added groups', async () => {
  const { network, teacher, student, group } = await startClassroom()
  const newcomer = await network.addUser('student', 'Nina Newcomer')
  const club = await network.addGroup('Club', [teacher, student])
  const later = await network.addGroup('7B', [teacher, newcomer])
  const groupIds = [group.id, club.id]
  const fields = { title: 'Angles', blocks: [textBlock('<p>Read.</p>')], groupIds }
  const path = `/classes/${(await teacher.post('/classes', fields)).id}`
  expect(await inboxOf(student)).toEqual([])

  await teacher.patch(path, { status: 'published' })
  await teacher.patch(path, { subject: 'Geometry' })
  await teacher.patch(path, { groupIds: [...groupIds, later.id] })
  for (const user of [student, newcomer]) {
    expect(await inboxOf(user)).toEqual(['new_work: Angles'])
    expect((await user.get('/notifications')).unread).toBe(1)
  }
})

test('remedial work and a marked essay are told to that student alone', async () => {
  const { teacher, students, student, group, clock } = await startClassroom(2)
  const question = essay('Explain.')
  const quiz = await publishTest(teacher, [group], { title: 'Quiz', questions: [question] })
  const attempt = await student.post('/attempts', { testId: quiz.id })
  const answers = [{ questionId: question.id, text: '<p>Because.</p>' }]
  await student.post(`/attempts/${attempt.id}/submit`, { answers })
  const lesson = await publishClass(teacher, [], { title: 'Practice' })
  const remedial = { itemType: 'class', itemId: lesson.id, studentIds: [student.id] }

  for (let repeat = 0; repeat < 2; repeat++) {
    clock.advance(MINUTE)
    await teacher.post(`/attempts/${attempt.id}/review`, { scores: { [question.id]: 1 } })
    clock.advance(MINUTE)
    await teacher.post('/assignments/remedial', remedial)
  }
  const expected = ['remedial_work: Practice', 'essay_marked: Quiz', 'new_work: Quiz']
  expect(await inboxOf(student)).toEqual(expected)
  expect(await inboxOf(students[1])).toEqual(['new_work: Quiz'])
})

test('reading is one student’s own, and shows on their other devices and in sync', async () => {
  const { students, student, schedule, connect } = await startLiveClass()
  await schedule(60)
  const tablet = await connect(student)
  expect((await tablet.next('inbox')).unread).toBe(2)
  const [first] = (await student.get('/notifications')).items

  const ids = [first.id, first.id, 'unknown']
  expect(await student.post('/notifications/read', { ids })).toEqual({ unread: 1 })
  expect((await tablet.next('inbox')).unread).toBe(1)
  expect((await student.get('/notifications')).items.map(({ read }) => read)).toEqual([true, false])
  expect((await student.post('/sync', { deviceId: 'phone', entries: [] })).unread).toBe(1)
  expect(await student.post('/notifications/read', {})).toEqual({ unread: 0 })
  expect((await students[1].get('/notifications')).unread).toBe(2)
})

test('a notification reaches the open sockets of those whom it is for, and no others', async () => {
  const { teacher, students, schedule, connect } = await startLiveClass()
  const [host, first, second] = await Promise.all([teacher, ...students].map(connect))
  const lesson = await publishClass(teacher, [])
  const remedial = { itemType: 'class', itemId: lesson.id, studentIds: [students[0].id] }
  await teacher.post('/assignments/remedial', remedial)
  await schedule(60)

  const { notification } = await first.next('notification')
  expect(notification).toMatchObject({ kind: 'remedial_work', itemId: lesson.id })
  expect((await students[0].get('/notifications')).items).toContainEqual(notification)
  expect((await second.next('notification')).notification.kind).toBe('live_scheduled')
  host.raw.send('?')
  await host.next('error')
  expect(host.all('notification')).toEqual([])
})

test('notifications are deleted after 30 days', async () => {
  const { app, teacher, student, group, clock } = await startClassroom()
  for (let count = 0; count < 12; count++) await publishClass(teacher, [group], { title: 'Old' })
  await student.post('/notifications/read', {})
  clock.advance(1)
  await publishClass(teacher, [group], { title: 'Recent' })
  clock.advance(30 * DAY - 1)
  await app.jobs.runDue()
  expect(await inboxOf(student)).toEqual(['new_work: Recent'])
})

test('a notice of work gives its due date and title as they are now', async () => {
  const { teacher, student, group, clock } = await startClassroom()
  const quiz = await publishTest(teacher, [group], { title: 'Quizz', dueAt: clock.in(DAY) })
  const notices = async () => (await student.get('/notifications')).items
  const dueAt = clock.in(3 * DAY)
  await teacher.patch(`/tests/${quiz.id}`, { title: 'Quiz', dueAt })
  expect(await notices()).toMatchObject([{ title: 'Quiz', at: dueAt }])
  await teacher.patch(`/tests/${quiz.id}`, { dueAt: null })
  expect(await notices()).toMatchObject([{ at: null }])
})

test('withdrawn work leaves the inbox and its count, and is told once if given again', async () => {
  const { teacher, student, group } = await startClassroom()
  const [, taken, archived] = [
    await publishClass(teacher, [group], { title: 'Kept' }),
    await publishClass(teacher, [group], { title: 'Taken back' }),
    await publishClass(teacher, [group], { title: 'Archived' }),
  ]
  const help = await publishClass(teacher, [], { title: 'Help' })
  const remedial = { itemType: 'class', itemId: help.id, studentIds: [student.id] }
  const assignment = await teacher.post('/assignments', { ...remedial, reason: 'remedial' })

  await teacher.patch(`/classes/${taken.id}`, { groupIds: [] })
  await teacher.patch(`/classes/${archived.id}`, { status: 'archived' })
  await teacher.delete(`/assignments/${assignment.id}`)
  expect(await student.get('/notifications')).toMatchObject({
    unread: 2,
  })
  const standing = ['new_work: Kept', 'work_withdrawn: Help']
  expect((await inboxOf(student)).sort()).toEqual(standing)
  expect((await student.post('/sync', { deviceId: 'phone', entries: [] })).unread).toBe(2)

  await teacher.patch(`/classes/${taken.id}`, { groupIds: [group.id] })
  expect((await inboxOf(student)).sort()).toEqual([...standing, 'new_work: Taken back'].sort())
})

test('a new member is not given the group’s earlier notices, and the others keep them', async () => {
  const { app, network, teacher, student, group, clock } = await startClassroom()
  const imported = await network.addUser('student', 'Imre Imported')
  const enrolled = await network.addUser('student', 'Enid Enrolled')
  const listed = await network.addUser('student', 'Liam Listed')
  await publishClass(teacher, [group], { title: 'Before' })
  clock.advance(MINUTE)
  await network.admin.post(`/groups/${group.id}/members`, { add: [student.id, enrolled.id] })
  const studentIds = [student.id, enrolled.id, listed.id]
  await network.admin.patch(`/groups/${group.id}`, { studentIds })
  await app.inject({
    method: 'POST',
    url: '/roster/import',
    query: { schoolId: group.schoolId },
    headers: { ...network.admin.headers, 'content-type': 'text/csv' },
    payload: `email,name,role,groups\n${imported.email},Imre Imported,student,${group.name}`,
  })
  await publishClass(teacher, [group], { title: 'After' })

  expect(await inboxOf(student)).toEqual(['new_work: After', 'new_work: Before'])
  for (const newcomer of [enrolled, listed, imported]) {
    expect(await inboxOf(newcomer)).toEqual(['new_work: After'])
    expect((await newcomer.get('/notifications')).unread).toBe(1)
  }
})
