import { expect, test } from 'vitest'
import { startClassroom } from '../../testing/classroom'
import { publishClass, questionBlock, singleChoice, textBlock } from '../../testing/content'
import { sync } from '../attempts/testing/sitting'

async function setUp() {
  const room = await startClassroom(2)
  const question = singleChoice('Half of 6?', ['2', '3'], 1)
  const lesson = await publishClass(room.teacher, [room.group], {
    questions: [question],
    blocks: [questionBlock(question), ...[1, 2, 3, 4].map((part) => textBlock(`<p>${part}</p>`))],
  })
  const ids = lesson.blocks.map(({ id }) => id)
  const complete = (completedBlockIds: string[], extra?: object) =>
    room.student.post('/progress', { classId: lesson.id, completedBlockIds, ...extra })
  return { ...room, lesson, question, ids, complete }
}

test('a fresh install reads 60%, and cannot write 0% over it', async () => {
  const { complete, ids, student, lesson } = await setUp()
  const progress = await complete(ids.slice(0, 3))
  expect(progress.percent).toBe(60)
  expect((await student.get(`/progress?classId=${lesson.id}`)).items).toEqual([progress])
  expect(await complete([], { percent: 0 })).toEqual(progress)
  const emptied = { ...progress, completedBlockIds: [], percent: 100 }
  expect(await student.patch(`/progress/${progress.id}`, emptied)).toEqual(progress)
})

test('writes that race from several devices all count', async () => {
  const { complete, ids, student } = await setUp()
  await Promise.all(ids.map((id) => complete([id])))
  expect((await student.get('/progress')).items).toMatchObject([{ percent: 100 }])
})

test('practice answers are recorded, for the student and their teachers alone', async () => {
  const { complete, ids, question, teacher, colleague, students } = await setUp()
  const answers = [{ questionId: question.id, choice: [1] }]
  const { id } = await complete([ids[0]], { answers })
  expect((await teacher.get(`/progress/${id}`)).answers).toEqual(answers)
  for (const outsider of [colleague, students[1]]) {
    expect((await outsider.send('GET', `/progress/${id}`)).status).toBe(403)
    expect((await outsider.send('PATCH', `/progress/${id}`, {})).status).toBe(403)
    expect((await outsider.send('DELETE', `/progress/${id}`)).status).toBe(403)
    expect((await outsider.get('/progress')).items).toEqual([])
  }
  expect((await students[0].send('DELETE', `/progress/${id}`)).status).toBe(403)
  await teacher.delete(`/progress/${id}`)
  expect((await teacher.get('/progress')).items).toEqual([])
})

test('a student is told when their progress is removed, and it is on record', async () => {
  const { complete, ids, lesson, teacher, student, network } = await setUp()
  await teacher.delete(`/progress/${(await complete(ids.slice(0, 3))).id}`)
  expect((await student.get('/notifications')).items).toContainEqual(
    expect.objectContaining({ kind: 'work_cleared', itemId: lesson.id }),
  )
  expect((await network.admin.get('/history?kind=marks')).items).toMatchObject([
    {
      action: 'progressRemoved',
      actorId: teacher.id,
      userId: student.id,
      itemId: lesson.id,
      before: { totalPercent: 60 },
    },
  ])
})

test('progress follows the blocks that an edited class has now', async () => {
  const { complete, ids, lesson, teacher, question } = await setUp()
  const { id } = await complete(ids.slice(0, 2))
  await teacher.patch(`/classes/${lesson.id}`, { blocks: lesson.blocks.slice(1), questions: [] })
  expect((await teacher.get(`/progress/${id}`)).percent).toBe(25)
  const queued = await complete(ids, { answers: [{ questionId: question.id, choice: [1] }] })
  expect(queued).toMatchObject({ percent: 100, completedBlockIds: ids.slice(1) })
})

test('after a class is withdrawn, only a student whom it reached can still report on it', async () => {
  const { complete, ids, lesson, teacher, students } = await setUp()
  await students[0].get(`/classes/${lesson.id}`)
  await teacher.patch(`/classes/${lesson.id}`, { groupIds: [] })
  await teacher.delete(`/classes/${lesson.id}`)
  expect((await complete(ids)).percent).toBe(100)
  const write = { classId: lesson.id, completedBlockIds: ids }
  expect((await students[1].send('POST', '/progress', write)).status).toBe(403)
})

test('a download, and its removal, show on the progress', async () => {
  const { complete, lesson, student } = await setUp()
  const write = ['progress', { classId: lesson.id, completedBlockIds: [] }] as const
  const download = (downloaded: boolean) => ['download', { itemId: lesson.id, downloaded }] as const
  const [before, , after] = await sync(student, [write, download(true), write])
  expect([before.progress.downloaded, after.progress.downloaded]).toEqual([false, true])
  expect((await student.get(`/progress/${after.progress.id}`)).downloaded).toBe(true)
  await sync(student, [download(false)])
  expect((await complete([])).downloaded).toBe(false)
})
