import { expect, test } from 'vitest'
import { startClassroom } from '../../testing/classroom'
import { publishClass, publishTest } from '../../testing/content'

const NOBODY = { working: 0, opened: 0, finished: 0, names: [] }

test('a test tells who is sitting it, has opened it and has handed it in', async () => {
  const { teacher, colleague, students, group } = await startClassroom(5)
  const [first, second, opened, finished] = students
  const { id } = await publishTest(teacher, [group], { visibility: 'shared' })
  const path = `/tests/${id}/affected`
  expect(await teacher.post(path, {})).toEqual(NOBODY)

  for (const student of [first, second]) await student.post('/attempts', { testId: id })
  await opened.get(`/tests/${id}`)
  const attempt = await finished.post('/attempts', { testId: id })
  await finished.post(`/attempts/${attempt.id}/submit`, { answers: [] })

  expect(await teacher.post(path, {})).toEqual({
    working: 2,
    opened: 1,
    finished: 1,
    names: [first.displayName, second.displayName],
  })
  expect((await colleague.send('POST', path, {})).status).toBe(403)
})

test('a class tells who is part-way through, and names five of them', async () => {
  const { teacher, students, group } = await startClassroom(7)
  const { id, blocks } = await publishClass(teacher, [group])
  const [finished, ...partWay] = students
  const complete = (student, done) =>
    student.post('/progress', { classId: id, completedBlockIds: done.map(({ id }) => id) })
  await complete(finished, blocks)
  for (const student of partWay) await complete(student, blocks.slice(1))

  expect(await teacher.post(`/classes/${id}/affected`, {})).toEqual({
    working: 6,
    opened: 0,
    finished: 1,
    names: partWay.slice(0, 5).map(({ displayName }) => displayName),
  })
})

test('a change of groups affects only those who would no longer have the item', async () => {
  const { network, teacher, students, group } = await startClassroom(3)
  const [loses, inClub, byName] = students
  const club = await network.addGroup('Club', [teacher, inClub])
  const { id } = await publishTest(teacher, [group])
  await teacher.post('/assignments', { itemType: 'test', itemId: id, studentIds: [byName.id] })
  for (const student of students) await student.post('/attempts', { testId: id })
  const affectedIfLeftWith = (groupIds) => teacher.post(`/tests/${id}/affected`, { groupIds })

  expect(await affectedIfLeftWith([group.id])).toEqual(NOBODY)
  expect(await affectedIfLeftWith([club.id])).toEqual({
    ...NOBODY,
    working: 1,
    names: [loses.displayName],
  })
  expect((await affectedIfLeftWith([])).working).toBe(2)
  expect((await teacher.get(`/tests/${id}`)).groupIds).toEqual([group.id])
})

test("students of a colleague's group are counted, and not named", async () => {
  const { network, teacher, colleague } = await startClassroom()
  const theirs = await network.addUser('student', 'Tia Theirs')
  const group = await network.addGroup('8B', [colleague, theirs])
  const { id } = await publishTest(teacher, [])
  await network.admin.patch(`/tests/${id}`, { groupIds: [group.id] })
  await theirs.post('/attempts', { testId: id })

  expect(await teacher.post(`/tests/${id}/affected`, {})).toEqual({ ...NOBODY, working: 1 })
  expect(await teacher.post(`/tests/${id}/affected`, { groupIds: [] })).toEqual({
    ...NOBODY,
    otherGroups: 1,
  })
})
