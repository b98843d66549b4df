import { describe, expect, test } from 'vitest'
import { HOUR, startSitting, sync } from './testing/sitting'

type Room = Awaited<ReturnType<typeof startSitting>>

async function expectHeld(room: Room, attempt, holdReason: string) {
  expect(attempt).toMatchObject({ state: 'submitted', holdReason, answers: room.answers([1]) })
  expect(await room.figures()).toEqual([])
  expect((await room.network.admin.post(`/attempts/${attempt.id}/accept`)).totalPercent).toBe(30)
}

describe('a test that was only opened before it closed, and is claimed to be in time', () => {
  test.each([
    ['alone', () => []],
    ['behind its start', (testId, startedAt) => [['attempt.start', { testId, startedAt }]]],
    ['behind a late download', (itemId) => [['download', { itemId, downloaded: true }]]],
  ])('waits for the teacher when it is sent %s', async (_how, entriesBefore) => {
    const room = await startSitting({ dueIn: HOUR })
    await room.student.get(`/tests/${room.testId}`)
    const queued = room.finishOffline(room.answers([1]))
    const before = entriesBefore(room.testId, room.clock.in(0))
    await room.wait(2 * HOUR)

    const results = await sync(room.student, [...before, queued])

    expect((await room.teacher.get('/needs-review')).total).toBe(1)
    await expectHeld(room, results.at(-1).attempt, 'timeUnverified')
  })
})

test('a download in time vouches for late work, even after it is removed', async () => {
  const room = await startSitting({ dueIn: HOUR })
  await room.download()
  const queued = room.finishOffline(room.answers([1]))
  await room.wait(2 * HOUR)
  const removal = ['download', { itemId: room.testId, downloaded: false }]
  const [, { attempt }] = await sync(room.student, [removal, queued])
  expect(attempt).toMatchObject({ totalPercent: 30, syncedLate: true })
})

const assignmentPath = async ({ teacher }: Room) =>
  `/assignments/${(await teacher.get('/assignments')).items[0].id}`

const WAYS_TO_UNASSIGN: Record<string, (room: Room) => Promise<unknown>> = {
  'dropping its group': ({ teacher, testId }) =>
    teacher.patch(`/tests/${testId}`, { groupIds: [] }),
  'deleting its assignment': async (room) => room.teacher.delete(await assignmentPath(room)),
  'giving its assignment to another student': async (room) =>
    room.teacher.patch(await assignmentPath(room), {
      groupId: null,
      studentIds: [room.students[2].id],
    }),
  "replacing the group's students": ({ network, group, students }) =>
    network.admin.patch(`/groups/${group.id}`, { studentIds: [students[2].id] }),
  'taking students out of the group': ({ network, group, students }) =>
    network.admin.post(`/groups/${group.id}/members`, { remove: [students[0].id, students[1].id] }),
  'moving its students to another school': async ({ network, students }) => {
    const schoolId = (await network.addSchool('Lakeside')).id
    for (const { id } of students.slice(0, 2))
      await network.admin.patch(`/users/${id}`, { schoolId })
  },
  'deleting the group': ({ network, group }) =>
    network.admin.delete(`/groups/${group.id}?unassign=true`),
}

test.each(Object.keys(WAYS_TO_UNASSIGN))(
  'after %s, a test finished before counts and one finished since waits',
  async (way) => {
    const room = await startSitting({ students: 3 })
    const [early, late] = room.students
    await Promise.all([room.download(early), room.download(late)])
    await room.wait(HOUR)
    const before = room.finishOffline(room.answers([1]))
    await WAYS_TO_UNASSIGN[way](room)
    await room.wait(HOUR)
    const since = room.finishOffline(room.answers([1]))
    await room.wait(HOUR)

    expect(await sync(early, [before])).toMatchObject([{ attempt: { totalPercent: 30 } }])
    const [{ attempt }] = await sync(late, [since])
    expect(attempt).toMatchObject({ holdReason: 'unassigned', answers: room.answers([1]) })
    expect((await room.network.admin.post(`/attempts/${attempt.id}/accept`)).totalPercent).toBe(30)
  },
)

test('work counts if the test is still assigned another way, or was assigned again', async () => {
  const room = await startSitting({ students: 2 })
  const { teacher, network, students, testId, group } = room
  const club = await network.addGroup('Club', [teacher, students[0]])
  await Promise.all(students.map((student) => room.download(student)))
  await teacher.patch(`/tests/${testId}`, { groupIds: [club.id] })
  await room.wait(HOUR)
  const queued = room.finishOffline(room.answers([1]))

  expect(await sync(students[0], [queued])).toMatchObject([{ attempt: { totalPercent: 30 } }])
  await teacher.patch(`/tests/${testId}`, { groupIds: [group.id] })
  expect(await sync(students[1], [queued])).toMatchObject([{ attempt: { totalPercent: 30 } }])
})

test('a clock that went back cannot put work before its unassignment', async () => {
  const room = await startSitting()
  await room.download()
  const queued = room.finishOffline(room.answers([1]), { timeUnverified: true })
  await room.teacher.patch(`/tests/${room.testId}`, { groupIds: [] })
  await room.wait(HOUR)
  const [{ attempt }] = await sync(room.student, [queued])
  await expectHeld(room, attempt, 'timeUnverified')
})
