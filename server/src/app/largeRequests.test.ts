import { randomUUID } from 'node:crypto'
import { expect, test, vi } from 'vitest'
import { newUserRow } from '../features/roster/users'
import { startClassroom } from '../testing/classroom'
import { essay, publishClass, publishTest, questionBlock, textBlock } from '../testing/content'

const CROWD = 2400

async function setUp() {
  const classroom = await startClassroom()
  const { scope, school, admin } = classroom.network
  const crowd = Array.from({ length: CROWD }, (_, n) => {
    const fields = { email: `${n}@example.org`, displayName: `Pupil ${n}`, schoolId: school.id }
    return newUserRow({ ...fields, role: 'student' }, 0)
  })
  await scope.insertAll('users', crowd)

  /** The sizes that other writes find a table at during `request`, if every slice ends at once. */
  async function sizesSeen(table, request, narrow = (rows) => rows) {
    let time = performance.now()
    const clock = vi.spyOn(performance, 'now').mockImplementation(() => (time += 1000))
    const sizes = new Set()
    let busy = true
    const done = request().finally(() => (busy = false))
    const count = (scope) => narrow(scope.from(table).select('networkId')).execute()
    while (busy) sizes.add((await scope.write(count)).length)
    clock.mockRestore()
    return { sizes: [...sizes], reply: await done }
  }
  return { ...classroom, admin, school, ids: crowd.map(({ id }) => id).sort(), sizesSeen }
}

const someBetween = (sizes, least, most) => sizes.some((size) => size > least && size < most)

test('work is given to thousands, and taken back, with other writes in between', async () => {
  const { admin, ids, sizesSeen } = await setUp()
  const work = { itemType: 'test', itemId: (await publishTest(admin, [])).id }
  const send = (studentIds) => admin.send('POST', '/assignments/remedial', { ...work, studentIds })
  const list = async () => (await admin.get(`/assignments?itemId=${work.itemId}`)).items
  expect((await send([...ids, randomUUID()])).status).toBe(404)
  expect(await list()).toEqual([])

  const sent = await sizesSeen('assignmentStudents', () => send(ids))
  expect(someBetween(sent.sizes, 0, CROWD)).toBe(true)
  expect(sent.reply.body).toEqual({ assigned: ids, skipped: [] })
  expect((await send(ids)).body).toEqual({ assigned: [], skipped: ids })
  const [{ id, studentIds }] = await list()
  expect(studentIds).toEqual(ids)

  const staying = ids.slice(1200)
  const cut = await sizesSeen('assignmentStudents', () =>
    admin.patch(`/assignments/${id}`, { studentIds: staying }),
  )
  expect(someBetween(cut.sizes, staying.length, CROWD)).toBe(true)
  expect(Math.min(...cut.sizes)).toBeGreaterThanOrEqual(staying.length)
  expect(cut.reply.studentIds).toEqual(staying)
  await admin.send('DELETE', `/assignments/${id}`)
  expect(await list()).toEqual([])
})

test('a group of thousands is saved with other writes in between, or refused whole', async () => {
  const { admin, teacher, school, ids, sizesSeen } = await setUp()
  const [first, second] = [ids.slice(0, 1800), ids.slice(600)]
  const fields = { schoolId: school.id, name: 'Everyone' }
  const misfit = await admin.send('POST', '/groups', {
    ...fields,
    studentIds: [...ids, teacher.id],
  })
  expect(misfit.status).toBe(400)
  expect((await admin.get('/groups?q=Everyone')).items).toEqual([])

  const made = await sizesSeen('groupMembers', () =>
    admin.post('/groups', { ...fields, studentIds: first }),
  )
  expect(someBetween(made.sizes, 2, first.length)).toBe(true)
  expect(made.reply.studentIds).toEqual(first)
  const path = `/groups/${made.reply.id}`
  const changed = await sizesSeen('groupMembers', () => admin.patch(path, { studentIds: second }))
  expect(Math.min(...changed.sizes)).toBeGreaterThanOrEqual(1200)
  expect(changed.reply.studentIds).toEqual(second)
  const enrolled = await admin.post(`${path}/members`, { add: first, remove: second })
  expect(enrolled.studentIds).toEqual(first)
  expect((await admin.send('DELETE', path)).status).toBe(204)
})

test('a new block reopens a class for thousands, with other writes in between', async () => {
  const { network, teacher, group, ids, sizesSeen } = await setUp()
  const { id: classId, blocks } = await publishClass(teacher, [group])
  const completedBlockIds = JSON.stringify(blocks.map(({ id }) => id))
  const finished = { classId, completedBlockIds, answers: '[]', updatedAt: 1, finishedAt: 1 }
  const rows = ids.map((studentId) => ({ id: randomUUID(), studentId, ...finished }))
  await network.scope.insertAll('progress', rows)

  const unfinished = (rows) => rows.where('finishedAt', 'is', null)
  const longer = { blocks: [...blocks, textBlock('<p>More.</p>')] }
  const addBlock = () => teacher.patch(`/classes/${classId}`, longer)
  expect(someBetween((await sizesSeen('progress', addBlock, unfinished)).sizes, 0, CROWD)).toBe(
    true,
  )
  expect(await unfinished(network.scope.from('progress').select('id')).execute()).toHaveLength(
    CROWD,
  )
})

test('a page of heavy attempts or progress ends early, and the next goes on from there', async () => {
  const { teacher, students, group } = await startClassroom(3)
  const questions = Array.from({ length: 150 }, () => essay('Explain.'))
  const answers = questions.map(({ id }) => ({ questionId: id, text: 'x'.repeat(5000) }))
  const blocks = questions.map(questionBlock)
  const testId = (await publishTest(teacher, [group], { questions })).id
  const classId = (await publishClass(teacher, [group], { questions, blocks })).id
  for (const student of students) {
    const { id } = await student.post('/attempts', { testId })
    await student.patch(`/attempts/${id}`, { answers })
    await student.post('/progress', { classId, completedBlockIds: [], answers })
  }
  for (const list of ['/attempts', '/progress']) {
    const first = await teacher.get(list)
    const next = await teacher.get(`${list}?cursor=${first.nextCursor}`)
    expect([first.items.length, next.items.length, next.nextCursor]).toEqual([2, 1, null])
    const listed = [...first.items, ...next.items].map(({ studentId }) => studentId)
    expect(listed.sort()).toEqual(students.map(({ id }) => id).sort())
  }
})
