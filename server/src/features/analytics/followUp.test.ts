import { expect, test } from 'vitest'
import { startClassroom } from '../../testing/classroom'
import { publishClass, publishTest, singleChoice } from '../../testing/content'
import { HOUR } from '../attempts/testing/sitting'
import { csvRows, pdfText } from '../reports/testing/read'

async function startHelping(studentCount: number) {
  const room = await startClassroom(studentCount)
  const { teacher, group, clock } = room
  const path = `/analytics/group/${group.id}`
  const newTest = (fields = {}, groups = [group]) =>
    publishTest(teacher, groups, {
      questions: [1, 2, 3, 4].map(() => singleChoice('?', ['no', 'yes'], 1, { topic: 'Geometry' })),
      ...fields,
    })
  return {
    ...room,
    path,
    newTest,
    /** An hour later, gets `right` of the four questions right. */
    async take(student, { id: testId, questions }, right: number) {
      clock.advance(HOUR)
      const { id } = await student.post('/attempts', { testId })
      const answers = questions.map(({ id }, at) => ({ questionId: id, choice: [+(at < right)] }))
      await student.post(`/attempts/${id}/submit`, { answers })
    },
    async send(itemType: string, { id: itemId }, topic = 'Geometry') {
      clock.advance(HOUR)
      const studentIds = room.students.map(({ id }) => id)
      await teacher.post('/assignments/remedial', { itemType, itemId, studentIds, topic })
    },
    followUps: async (query = '') => (await teacher.get(`${path}/remedial${query}`)).items,
  }
}

test('of two exercises, the one that nobody did gets no credit', async () => {
  const { students, newTest, take, send, followUps } = await startHelping(2)
  const check = await newTest()
  for (const student of students) await take(student, check, 1)
  const first = await newTest({ title: 'First' }, [])
  await send('test', first)
  await send('test', await newTest({ title: 'Second' }, []))
  for (const student of students) await take(student, first, 3)

  expect(await followUps()).toMatchObject([
    {
      ...{ title: 'Second', finished: 0, reassessed: 0, beforePercent: null, afterPercent: null },
      unfinished: { reassessed: 2, beforePercent: 25, afterPercent: 75 },
    },
    { title: 'First', finished: 2, beforePercent: 25, afterPercent: 75, unfinished: null },
  ])
})

test('a class is credited from when each student finished it, beside those who did not', async () => {
  const room = await startHelping(2)
  const { app, teacher, clock, newTest, take, send } = room
  const [ana, ben] = room.students
  const [before, between, after] = [await newTest(), await newTest(), await newTest()]
  await take(ana, before, 1)
  await take(ben, before, 0)
  const lesson = await publishClass(teacher, [], { title: 'Shapes' })
  await send('class', lesson)
  await take(ana, between, 0)
  clock.advance(HOUR)
  const completedBlockIds = lesson.blocks.map(({ id }) => id)
  await ana.post('/progress', { classId: lesson.id, completedBlockIds })
  await take(ana, after, 4)
  await take(ben, after, 2)

  expect(await room.followUps()).toMatchObject([
    {
      ...{ sent: 2, finished: 1, reassessed: 1, beforePercent: 25, afterPercent: 100 },
      unfinished: { reassessed: 1, beforePercent: 0, afterPercent: 50 },
      students: [
        { finished: true, beforePercent: 25, afterPercent: 100 },
        { finished: false, beforePercent: 0, afterPercent: 50 },
      ],
    },
  ])
  const pdf = await pdfText(app, teacher, { scope: 'group', scopeId: room.group.id })
  expect(pdf).toMatch(/Finished 1 of 2 1 25\.0% 100\.0% Not finished 1 of 2 1 0\.0% 50\.0%/)
  const rows = (await csvRows(teacher, room.path)).filter(({ Name }) => Name === 'Shapes')
  expect(rows).toMatchObject([
    { Section: 'Remedial work', Finished: '1', 'Before %': '25', 'Since %': '100' },
    { Section: 'Remedial work not finished', Students: '1', 'Before %': '0', 'Since %': '50' },
  ])
})

test('a subject shows the help on its topics, and counts only its own marks', async () => {
  const { teacher, student, newTest, take, send, followUps } = await startHelping(1)
  await take(student, await newTest(), 1)
  await take(student, await newTest({ subject: 'Art' }), 4)
  const lesson = await publishClass(teacher, [], { title: 'No subject', subject: '' })
  await send('class', lesson)
  await send('class', await publishClass(teacher, [], { subject: '', topics: ['Verbs'] }), 'Verbs')
  const completedBlockIds = lesson.blocks.map(({ id }) => id)
  await student.post('/progress', { classId: lesson.id, completedBlockIds })
  await take(student, await newTest(), 2)
  await take(student, await newTest({ subject: 'Art' }), 0)

  expect(await followUps('?subject=maths')).toMatchObject([
    { title: 'No subject', beforePercent: 25, afterPercent: 50 },
  ])
  expect(await followUps('?subject=History')).toEqual([])
})
