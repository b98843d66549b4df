import fc from 'fast-check'
import { expect, test } from 'vitest'
import { toJson } from '../../platform/db/columns'
import { publishClass, questionBlock, singleChoice, textBlock } from '../../testing/content'
import { startSitting, sync, type Entry } from '../attempts/testing/sitting'

async function setUp(students = 1) {
  const room = await startSitting({ students })
  const lesson = await publishClass(room.teacher, [room.group])
  const completing = (place: number): Entry => [
    'progress',
    { classId: lesson.id, completedBlockIds: [lesson.blocks[place].id] },
  ]
  const percent = async (student = room.student) =>
    (await student.get('/progress')).items[0].percent
  return { ...room, lesson, completing, percent }
}

test('video, text, file and question blocks finished offline all arrive', async () => {
  const { teacher, group, student, network } = await startSitting()
  const question = singleChoice('Half of 6?', ['2', '3'], 1)
  const { id: classId, blocks } = await publishClass(teacher, [group], {
    questions: [question],
    blocks: [textBlock('a'), textBlock('b'), textBlock('c'), questionBlock(question)],
  })
  // Progress never looks at the media itself, so none is uploaded.
  blocks[0].type = 'video'
  blocks[2].type = 'file'
  await network.scope
    .update('items')
    .set({ blocks: toJson(blocks) })
    .where('id', '=', classId)
    .execute()

  const answers = [{ questionId: question.id, choice: [1] }]
  const results = await sync(
    student,
    blocks.map(({ id, questionId }) => [
      'progress',
      { classId, completedBlockIds: [id], answers: questionId ? answers : undefined },
    ]),
  )
  expect(results.map(({ progress }) => progress.percent)).toEqual([25, 50, 75, 100])
  expect((await teacher.get('/progress')).items).toMatchObject([{ percent: 100, answers }])
})

test('a bad entry is answered by itself, leaves no trace, and spoils no other', async () => {
  const { student, completing, percent, testId, answers } = await setUp()
  const results = await sync(student, [
    completing(0),
    ['homework', {}],
    ['progress', { classId: 7 }],
    ['progress', { classId: 'unknown', completedBlockIds: [] }],
    ['attempt.submit', { testId, answers: answers([9]) }],
    completing(1),
  ])
  expect(results.map(({ status }) => status)).toEqual([200, 400, 400, 404, 400, 200])
  expect(results[2].error.message).toContain('classId')
  expect(await percent()).toBe(100)
  expect((await student.get('/attempts')).items).toEqual([])
})

test('when the server fails on an entry, those before are kept and those behind wait', async () => {
  const { student, completing, percent, finishOffline, answers, services, app } = await setUp()
  const { schema } = services.database.queries
  const queue = [completing(0), finishOffline(answers([1])), completing(1)]
  app.log.level = 'silent'

  // The attempt is stored before its result is, so this fails half way through the entry.
  await schema.alterTable('results').renameTo('away').execute()
  expect((await sync(student, queue)).map(({ status }) => status)).toEqual([200, 500, 503])
  expect(await percent()).toBe(50)
  expect((await student.get('/attempts')).items).toEqual([])

  await schema.alterTable('away').renameTo('results').execute()
  expect((await sync(student, queue)).map(({ status }) => status)).toEqual([200, 200, 200])
  expect(await percent()).toBe(100)
})

test('a batch of many classes, opened or not, stores each and refuses those not assigned', async () => {
  const { student, teacher, group, network } = await startSitting()
  const lessons = []
  for (let made = 0; made < 7; made++) {
    lessons.push(await publishClass(teacher, made === 2 ? [] : [group]))
  }
  await student.get(`/classes/${lessons[0].id}`)
  const results = await sync(student, [
    ['download', { itemId: lessons[1].id, downloaded: true }],
    ...lessons.map(({ id, blocks }, place) => [
      'progress',
      { classId: id, completedBlockIds: blocks.slice(place % 2).map((block) => block.id) },
    ]),
  ])
  expect(results.map(({ status }) => status)).toEqual([200, 200, 200, 403, 200, 200, 200, 200])
  const { items } = await student.get('/progress')
  const storedOn = ({ id }) => items.find(({ classId }) => classId === id)
  expect(lessons.map(storedOn)).toEqual(results.slice(1).map(({ progress }) => progress))
  expect(lessons.map((lesson) => storedOn(lesson)?.percent)).toEqual([
    100,
    50,
    undefined,
    50,
    100,
    50,
    100,
  ])
  expect(storedOn(lessons[1]).downloaded).toBe(true)
  expect(await network.scope.from('receipts').select('itemId').execute()).toHaveLength(6)
})

test("each device's last sync and the first time of a download are recorded", async () => {
  const { student, clock, network, testId } = await setUp()
  const first = clock.now()
  const download: Entry = ['download', { itemId: testId, downloaded: true }]
  await sync(student, [download], 'phone')
  await sync(student, [], 'tablet')
  clock.advance(5000)
  await sync(student, [download], 'phone')
  const devices = network.scope.from('devices').select(['deviceId', 'lastSyncAt'])
  expect(await devices.orderBy('deviceId').execute()).toEqual([
    { deviceId: 'phone', lastSyncAt: first + 5000 },
    { deviceId: 'tablet', lastSyncAt: first },
  ])
  expect(await network.scope.from('receipts').select('downloadedAt').execute()).toEqual([
    { downloadedAt: first },
  ])
})

test('however a queue is cut into batches and repeated, the outcome is the same', async () => {
  const runs = 15
  const room = await setUp(runs)
  const { testId, answers, completing } = room
  const queue: Entry[] = [
    completing(0),
    ['attempt.start', { testId }],
    ['attempt.save', { testId, answers: answers([0]) }],
    ['attempt.save', { testId, answers: answers([1], [0]) }],
    completing(1),
    ['attempt.submit', { testId, answers: answers([1], [0], 'water') }],
  ]
  const exchange = fc.record({ size: fc.integer({ min: 1, max: 6 }), replyLost: fc.boolean() })
  const cases = fc.sample(fc.array(exchange, { maxLength: 6 }), { seed: 1, numRuns: runs })
  for (const [run, exchanges] of cases.entries()) {
    const student = room.students[run]
    let sent = 0
    for (const { size, replyLost } of [...exchanges, { size: queue.length, replyLost: false }]) {
      const results = await sync(student, queue.slice(sent, sent + size))
      expect(results.filter(({ status }) => status !== 200 && status !== 409)).toEqual([])
      if (!replyLost) sent += size
    }
    expect(await room.percent(student)).toBe(100)
    expect((await student.get('/attempts')).items).toMatchObject([{ totalPercent: 52.5 }])
  }
  expect((await room.teacher.get('/needs-review?kind=decided')).total).toBe(0)
})
