import { expect, test } from 'vitest'
import { HOUR, startSitting } from '../attempts/testing/sitting'
import { publishClass, publishTest } from '../../testing/content'

/** One student is in mid-test, one has only opened it, one has handed it in and one never looked. */
async function startWithWorkBegun() {
  const room = await startSitting({ students: 4, dueIn: HOUR })
  const [sitting, looking, done] = room.students
  await room.start(sitting)
  await looking.get(`/tests/${room.testId}`)
  await done.get(`/tests/${room.testId}`)
  await room.take(room.answers([1]), done)
  const [assignment] = (await room.teacher.get('/assignments')).items
  return {
    ...room,
    admin: room.network.admin,
    ids: room.students.map(({ id }) => id),
    assignmentPath: `/assignments/${assignment.id}`,
    told: () => Promise.all(room.students.map((student) => room.notices(student))),
  }
}

const LOSSES = {
  'its group is unticked': ({ teacher, testId }) =>
    teacher.patch(`/tests/${testId}`, { groupIds: [] }),
  'its assignment is deleted': ({ teacher, assignmentPath }) => teacher.delete(assignmentPath),
  async 'its assignment goes to another group'({ teacher, network, assignmentPath }) {
    await teacher.patch(assignmentPath, { groupId: (await network.addGroup('7B', [teacher])).id })
  },
  'they are taken out of the group': ({ admin, group, ids }) =>
    admin.post(`/groups/${group.id}/members`, { remove: ids }),
  'the group is deleted': ({ admin, group }) => admin.delete(`/groups/${group.id}?unassign=true`),
  async 'they change school'({ admin, ids }) {
    const school = await admin.post('/schools', { name: 'Lakeside' })
    for (const id of ids) await admin.patch(`/users/${id}`, { schoolId: school.id })
  },
}

test.each(Object.entries(LOSSES))('those who began work are told when %s', async (_how, lose) => {
  const room = await startWithWorkBegun()
  await lose(room)
  expect(await room.told()).toEqual([['test_withdrawn'], ['work_withdrawn'], [], []])
})

test('those who began work are told when it is archived', async () => {
  const { teacher, testId, told, clock } = await startWithWorkBegun()
  await teacher.delete(`/tests/${testId}`)
  clock.advance(1)
  await teacher.delete(`/tests/${testId}`)
  expect(await told()).toEqual([['test_stopped'], ['work_withdrawn'], [], []])
})

test('a student who is sitting a retake is told too', async () => {
  const { teacher, student, testId, take, answers, start, notices } = await startSitting()
  await teacher.post(`/attempts/${(await take(answers([1]))).id}/retake`)
  await start()
  await teacher.patch(`/tests/${testId}`, { groupIds: [] })
  expect(await notices(student)).toContain('test_withdrawn')
})

test('nobody is told who keeps the work by name, or whose test had closed', async () => {
  const { teacher, assignmentPath, ids, told, clock } = await startWithWorkBegun()
  await teacher.patch(assignmentPath, { groupId: null, studentIds: ids })
  clock.advance(2 * HOUR)
  await teacher.delete(assignmentPath)
  expect(await told()).toEqual([[], [], [], []])
})

test.each([
  ['unassigned', LOSSES['its group is unticked']],
  ['archived', ({ teacher, testId }) => teacher.delete(`/tests/${testId}`)],
])('only those whose extension still runs are told when an overdue test is %s', async (_, lose) => {
  const room = await startSitting({ students: 4, dueIn: HOUR })
  const { teacher, students, testId, clock } = room
  const [waiting, lapsed, done] = students
  const extend = ({ id }, ms) =>
    teacher.post(`/tests/${testId}/extensions`, { studentId: id, dueAt: clock.in(ms) })
  for (const student of [waiting, done]) await extend(student, 9 * HOUR)
  await extend(lapsed, 2 * HOUR)
  await room.take(room.answers([1]), done)
  clock.advance(3 * HOUR)
  await lose(room)
  const isTold = async (student) => (await room.notices(student)).includes('work_withdrawn')
  expect(await Promise.all(students.map(isTold))).toEqual([true, false, false, false])
})

test.each([
  ['class', publishClass],
  ['test', publishTest],
])(
  'a student is told once when a remedial %s is withdrawn, opened or not',
  async (itemType, publish) => {
    const { teacher, students, notices } = await startSitting({ students: 2 })
    const [wrong, right] = students
    const { id: itemId } = await publish(teacher, [])
    const work = { itemType, itemId, studentIds: [wrong.id, right.id], reason: 'remedial' }
    const path = `/assignments/${(await teacher.post('/assignments', work)).id}/students/${wrong.id}`
    await teacher.delete(path)
    await teacher.delete(path)
    expect([await notices(wrong), await notices(right)]).toEqual([
      ['work_withdrawn'],
      ['remedial_work'],
    ])
  },
)
