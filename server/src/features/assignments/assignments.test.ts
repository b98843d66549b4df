import { describe, expect, test } from 'vitest'
import { DAY, startClassroom } from '../../testing/classroom'
import { publishClass, publishTest } from '../../testing/content'

const titles = (items) => items.map(({ title }) => title)
const remedial = (teacher, itemType, item, students, fields = {}) =>
  teacher.send('POST', '/assignments/remedial', {
    itemType,
    itemId: item.id,
    studentIds: students.map(({ id }) => id),
    ...fields,
  })

describe('remedial work', () => {
  test('is recommended to the chosen students, beside their regular work', async () => {
    const {
      teacher,
      students: [ana, ben],
      group,
    } = await startClassroom(2)
    await publishClass(teacher, [group], { title: 'Regular' })
    const extra = await publishClass(teacher, [], { title: 'Extra' })

    const { body } = await remedial(teacher, 'class', extra, [ana], { topic: ' FRACTIONS ' })

    expect(body).toEqual({ assigned: [ana.id], skipped: [] })
    const home = await ana.get('/home')
    expect(titles(home.todo)).toEqual(['Regular'])
    expect(home.recommended).toMatchObject([{ itemId: extra.id, remedialTopic: 'fractions' }])
    expect((await ben.get('/home')).recommended).toEqual([])
    expect((await ben.send('GET', `/classes/${extra.id}`)).status).toBe(403)
  })

  test('skips students who have the item by name or through a group, even when sent twice at once', async () => {
    const {
      network,
      teacher,
      students: [ana, ben],
    } = await startClassroom(2)
    const item = await publishClass(teacher, [await network.addGroup('Club', [teacher, ana])])

    const replies = await Promise.all(
      [1, 2].map(() => remedial(teacher, 'class', item, [ana, ben, ben])),
    )

    expect(replies.map(({ body }) => body)).toEqual(
      expect.arrayContaining([
        { assigned: [ben.id], skipped: [ana.id] },
        { assigned: [], skipped: [ana.id, ben.id] },
      ]),
    )
    expect((await teacher.get('/assignments?reason=remedial')).items).toHaveLength(1)
  })

  test('is not given twice through /assignments either, nor is a group listed twice', async () => {
    const { teacher, students, group } = await startClassroom(3)
    const [ana, ben, cy] = students.map(({ id }) => id)
    const { id: itemId } = await publishClass(teacher, [])
    const item = { itemType: 'class', itemId }
    const give = (...studentIds) =>
      teacher.send('POST', '/assignments', { ...item, reason: 'remedial', studentIds })

    await give(ana)
    expect((await give(ana)).status).toBe(409)
    const { body: second } = await give(ana, ben)
    expect(second.studentIds).toEqual([ben])
    const changed = await teacher.patch(`/assignments/${second.id}`, { studentIds: [ana, ben, cy] })
    expect(changed.studentIds.sort()).toEqual([ben, cy].sort())

    await teacher.post('/assignments', { ...item, groupId: group.id })
    await teacher.post('/assignments', { ...item, groupId: group.id })
    expect((await teacher.get(`/classes/${itemId}`)).groupIds).toEqual([group.id])
  })

  test("copies a colleague's test to the assigner once, undated", async () => {
    const {
      clock,
      colleague,
      teacher,
      students: [ana, ben],
    } = await startClassroom(2)
    const shared = await publishTest(colleague, [], { visibility: 'shared', dueAt: clock.in(DAY) })

    await remedial(teacher, 'test', shared, [ana])
    const { body } = await remedial(teacher, 'test', shared, [ana, ben])

    expect(body).toEqual({ assigned: [ben.id], skipped: [ana.id] })
    const { items: copies } = await teacher.get('/tests')
    expect(copies).toMatchObject([{ dueAt: null, status: 'published', visibility: 'private' }])
    expect((await ben.get('/home')).recommended).toMatchObject([{ itemId: copies[0].id }])
  })

  test("offers a colleague's test once, however many copies sending it has made", async () => {
    const { clock, colleague, teacher, students } = await startClassroom(2)
    const shared = await publishTest(colleague, [], { visibility: 'shared' })
    const offered = async () =>
      (await teacher.get('/assignments/remedial/choices')).items.map(({ itemId }) => itemId)

    await remedial(teacher, 'test', shared, [students[0]])
    expect(await offered()).toEqual([shared.id])
    clock.advance(1000)
    await colleague.patch(`/tests/${shared.id}`, { title: 'Reworded' })
    await remedial(teacher, 'test', shared, students)
    const { items: copies } = await teacher.get('/tests')
    expect(titles(copies)).toEqual(['Reworded', 'Fractions check'])
    expect(await offered()).toEqual([shared.id])

    await colleague.patch(`/tests/${shared.id}`, { visibility: 'private' })
    expect(await offered()).toEqual([copies[0].id])
    await teacher.patch(`/tests/${copies[1].id}`, { title: 'My own version' })
    expect((await offered()).sort()).toEqual(copies.map(({ id }) => id).sort())
  })

  test('sent as a copy skips students who have the original, or another copy of it', async () => {
    const { network, colleague, teacher, students } = await startClassroom(4)
    const [ana, ben, cy, dee] = students
    const third = await network.addUser('teacher', 'Thea Third')
    await network.addGroup('Choir', [third, ben])
    const club = await network.addGroup('Club', [colleague, ana])
    const shared = await publishTest(colleague, [club], { visibility: 'shared' })
    await remedial(third, 'test', shared, [ben])
    await remedial(teacher, 'test', shared, [cy])
    const [copy] = (await teacher.get('/tests')).items.filter(
      ({ ownerId }) => ownerId === teacher.id,
    )

    const { body } = await remedial(teacher, 'test', copy, students)

    expect(body).toEqual({ assigned: [dee.id], skipped: [ana.id, ben.id, cy.id] })
  })

  test('skips students who have a copy whose key was fixed', async () => {
    const { colleague, teacher, student } = await startClassroom()
    const shared = await publishTest(colleague, [], { visibility: 'shared' })
    await remedial(teacher, 'test', shared, [student])
    const path = `/tests/${(await teacher.get('/tests')).items[0].id}`
    const [question] = (await teacher.get(path)).questions
    await teacher.patch(path, { questions: [{ ...question, correct: [0] }] })

    const { body } = await remedial(teacher, 'test', shared, [student])

    expect(body).toEqual({ assigned: [], skipped: [student.id] })
  })

  test('follows a chain of copies to a group, also when a link of it is deleted', async () => {
    const { network, teacher, students } = await startClassroom(2)
    const [ana, ben] = students
    const club = await network.addGroup('Club', [teacher, ana])
    const original = await publishClass(teacher, [])
    const link = await teacher.post(`/classes/${original.id}/copy`)
    const last = await teacher.post(`/classes/${link.id}/copy`)
    await teacher.patch(`/classes/${last.id}`, { status: 'published', groupIds: [club.id] })
    await teacher.delete(`/classes/${link.id}`)
    const draft = await teacher.post(`/classes/${original.id}/copy`)
    const choir = await network.addGroup('Choir', [teacher, ben])
    await teacher.patch(`/classes/${draft.id}`, { groupIds: [choir.id] })

    const { body } = await remedial(teacher, 'class', original, students)

    expect(body).toEqual({ assigned: [ben.id], skipped: [ana.id] })
  })

  test('is not chosen from what all the students have or took, nor from copies of that', async () => {
    const { teacher, students, group } = await startClassroom(2)
    const failed = await publishTest(teacher, [group], { title: 'Failed' })
    const copy = await teacher.post(`/tests/${failed.id}/copy`)
    await teacher.patch(`/tests/${copy.id}`, { title: 'Copy', status: 'published' })
    await remedial(teacher, 'class', await publishClass(teacher, [], { title: 'One has' }), [
      students[0],
    ])
    const studentIds = students.map(({ id }) => id)
    const offered = async () =>
      titles((await teacher.post('/assignments/remedial/choices', { studentIds })).items)
    expect(await offered()).toEqual(['One has'])

    for (const student of students) {
      const { id } = await student.post('/attempts', { testId: failed.id })
      await student.post(`/attempts/${id}/submit`, { answers: [] })
    }
    await teacher.patch(`/tests/${failed.id}`, { groupIds: [] })
    expect(await offered()).toEqual(['One has'])
  })

  test('is withdrawn from one student, who keeps what they did', async () => {
    const { colleague, teacher, students, group } = await startClassroom(2)
    const [ana, ben] = students
    const exercise = await publishTest(teacher, [])
    await remedial(teacher, 'test', exercise, students)
    const attempt = await ana.post('/attempts', { testId: exercise.id })
    const answers = [{ questionId: exercise.questions[0].id, choice: [1] }]
    await ana.post(`/attempts/${attempt.id}/submit`, { answers })
    const followUps = async () => (await teacher.get(`/analytics/group/${group.id}/remedial`)).items
    const [{ assignmentId }] = await followUps()
    const withdraw = async (user, { id }) =>
      (await user.send('DELETE', `/assignments/${assignmentId}/students/${id}`)).status

    expect([await withdraw(colleague, ana), await withdraw(ana, ana)]).toEqual([403, 403])
    expect([await withdraw(teacher, ana), await withdraw(teacher, ana)]).toEqual([204, 204])
    expect(await followUps()).toMatchObject([
      { students: [{ studentId: ben.id, canWithdraw: true }] },
    ])
    expect((await ana.get(`/attempts/${attempt.id}`)).totalPercent).toBe(100)
    expect((await ana.send('GET', `/tests/${exercise.id}`)).status).toBe(200)
    expect((await ben.get('/home')).recommended).toHaveLength(1)

    await withdraw(teacher, ben)
    expect((await ben.get('/home')).recommended).toEqual([])
    expect((await teacher.get('/assignments')).items).toEqual([])
    expect((await remedial(teacher, 'test', exercise, [ben])).body.assigned).toEqual([ben.id])
  })

  test('that was given to a group is not withdrawn from one of its students', async () => {
    const { teacher, student, group } = await startClassroom()
    const { id: itemId } = await publishClass(teacher, [])
    const work = { itemType: 'class', itemId, groupId: group.id, reason: 'remedial' }
    const { id } = await teacher.post('/assignments', work)

    const { status } = await teacher.send('DELETE', `/assignments/${id}/students/${student.id}`)

    expect(status).toBe(409)
    expect((await teacher.get(`/analytics/group/${group.id}/remedial`)).items).toMatchObject([
      { students: [{ canWithdraw: false }] },
    ])
  })

  test('for questions with no topic is not "more practice on No topic"', async () => {
    const { teacher, student } = await startClassroom()
    const lesson = await publishClass(teacher, [])
    await remedial(teacher, 'class', lesson, [student], { topic: 'No topic' })
    expect((await student.get('/home')).recommended).toMatchObject([{ remedialTopic: null }])
  })

  test("refuses drafts, closed tests, a colleague's private item and others' students", async () => {
    const { clock, network, colleague, teacher, student } = await startClassroom()
    const stranger = await network.addUser('student', 'Stranger')
    const draft = await teacher.post('/classes', { title: 'Draft' })
    const closed = await publishTest(teacher, [], { dueAt: clock.in(-DAY) })

    expect((await remedial(teacher, 'class', draft, [student])).status).toBe(409)
    expect((await remedial(teacher, 'test', closed, [student])).status).toBe(410)
    expect(
      (await remedial(teacher, 'class', await publishClass(colleague, []), [student])).status,
    ).toBe(403)
    expect(
      (await remedial(teacher, 'class', await publishClass(teacher, []), [stranger])).status,
    ).toBe(403)
    expect((await teacher.get('/assignments')).items).toEqual([])
  })

  test('is chosen from own and shared items on the topic that are published and open', async () => {
    const { clock, colleague, teacher } = await startClassroom()
    await publishClass(teacher, [], { title: 'Mine', dueAt: clock.in(-DAY) })
    await publishTest(colleague, [], { title: 'Shared', visibility: 'shared' })
    await publishClass(colleague, [], { title: 'Private' })
    await publishClass(teacher, [], { title: 'Other topic', topics: ['angles'] })
    await publishTest(teacher, [], { title: 'Closed', dueAt: clock.in(-DAY) })
    await teacher.post('/classes', { title: 'Draft', topics: ['fractions'] })

    const { items } = await teacher.get('/assignments/remedial/choices?topic=Fractións')

    expect(titles(items).sort()).toEqual(['Mine', 'Shared'])
  })
})

describe('assignments', () => {
  test('can be made, changed and withdrawn', async () => {
    const {
      teacher,
      students: [ana, ben],
      group,
    } = await startClassroom(2)
    const item = await publishClass(teacher, [])
    const todoCounts = () =>
      Promise.all([ana, ben].map(async (who) => (await who.get('/home')).todo.length))

    const made = await teacher.post('/assignments', {
      itemType: 'class',
      itemId: item.id,
      studentIds: [ana.id],
    })
    expect(await todoCounts()).toEqual([1, 0])
    expect(await teacher.patch(`/assignments/${made.id}`, made)).toEqual(made)

    await teacher.patch(`/assignments/${made.id}`, { studentIds: [ben.id] })
    expect(await todoCounts()).toEqual([0, 1])
    await teacher.patch(`/assignments/${made.id}`, { groupId: group.id })
    expect(await todoCounts()).toEqual([1, 1])
    await teacher.delete(`/assignments/${made.id}`)
    expect(await todoCounts()).toEqual([0, 0])
  })

  test('never tell a student who else was given remedial work', async () => {
    const { colleague, teacher, students } = await startClassroom(3)
    const [ana, ben, cy] = students
    await remedial(teacher, 'class', await publishClass(teacher, []), [ana, ben])

    const { items } = await ana.get('/assignments')

    expect(items).toMatchObject([{ studentIds: [ana.id] }])
    for (const outsider of [cy, colleague]) {
      expect((await outsider.send('GET', `/assignments/${items[0].id}`)).status).toBe(403)
      expect((await outsider.send('DELETE', `/assignments/${items[0].id}`)).status).toBe(403)
    }
  })

  test("to a colleague's group outlive the owner's next save", async () => {
    const { network, colleague, teacher, student, group } = await startClassroom()
    const shared = await publishClass(colleague, [await network.addGroup('8B', [colleague])], {
      visibility: 'shared',
    })
    await teacher.post('/assignments', { itemType: 'class', itemId: shared.id, groupId: group.id })

    await colleague.patch(`/classes/${shared.id}`, { ...shared, title: 'Renamed' })

    expect(titles((await student.get('/home')).todo)).toEqual(['Renamed'])
  })
})
