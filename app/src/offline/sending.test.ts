import type { Class } from '@hybrid-school/core'
import { foreignPage, noConnection, startStandIn, type StandIn } from '../testing/standIn'
import { classWork, testWork } from './overlay'
import { MAX_BATCH_BYTES } from './queue'
import { classRef, testRef } from './records'
import { retryDelay } from './sender'
import { downloadTest } from './testing/downloadTest'
import { MINUTE, Phone } from './testing/phone'

async function setUp(blockCount = 5) {
  const server = await startStandIn({ students: 2 })
  const blocks = Array.from({ length: blockCount }, (_, n) => server.textBlock(`<p>Step ${n}</p>`))
  const lesson = await server.publishClass(server.teacher, [server.group], { blocks })
  const phone = await new Phone(server, server.student).launch()
  return { server, lesson, phone }
}

async function complete(phone: Phone, lesson: Class, from: number, to: number) {
  for (const { id } of lesson.blocks.slice(from, to)) await phone.work.completeBlock(lesson, id)
}

const percentOnServer = async (student: StandIn['student'], lesson: Class) =>
  (await student.get(`/progress?classId=${lesson.id}`)).items[0]?.percent

const syncsOf = (server: StandIn) => server.requests.filter(({ url }) => url === '/sync')

test('work is stored before it shows, and a failed store shows nothing and says so', async () => {
  const { phone, lesson } = await setUp()
  phone.storage.full = true
  await expect(complete(phone, lesson, 0, 1)).rejects.toThrow('disk is full')
  expect(classWork(phone.records, lesson.id).completedBlockIds).toEqual([])

  phone.storage.full = false
  await complete(phone, lesson, 0, 1)
  await phone.launch()
  expect(classWork(phone.records, lesson.id).completedBlockIds).toEqual([lesson.blocks[0]!.id])
})

test('a hundred blocks done offline are one entry and one request', async () => {
  const { server, phone, lesson } = await setUp(100)
  phone.goOffline()
  await complete(phone, lesson, 0, 100)
  expect(phone.queue).toHaveLength(1)

  await phone.goOnline()
  expect(syncsOf(server)).toHaveLength(1)
  expect(await percentOnServer(server.student, lesson)).toBe(100)
  expect(phone.queue).toEqual([])
  expect(classWork(phone.records, lesson.id).completedBlockIds).toHaveLength(100)
})

test('work done while a request is on its way is not removed by its reply', async () => {
  const { server, phone, lesson } = await setUp()
  await complete(phone, lesson, 0, 1)
  server.meddle(async (_request, forward) => {
    await complete(phone, lesson, 1, 2)
    return forward()
  })
  await phone.work.sender.sendNow()
  expect(phone.queue).toHaveLength(1)

  server.clock.advance(MINUTE)
  await phone.idle()
  expect(await percentOnServer(server.student, lesson)).toBe(40)
})

test('a fresh install shows the 60% on the server and only adds to it', async () => {
  const { server, phone, lesson } = await setUp()
  await complete(phone, lesson, 0, 3)
  await phone.goOnline()

  const fresh = await new Phone(server, server.student).launch()
  await fresh.work.recordDownload(classRef(lesson), true)
  await fresh.goOnline()
  await fresh.work.refresh(classRef(lesson))
  expect(classWork(fresh.records, lesson.id).completedBlockIds).toHaveLength(3)
  expect(await percentOnServer(server.student, lesson)).toBe(60)

  const unaware = await new Phone(server, server.student).launch()
  await complete(unaware, lesson, 4, 5)
  await unaware.goOnline()
  expect(await percentOnServer(server.student, lesson)).toBe(80)
})

test('a class whose progress the teacher removed can be started again', async () => {
  const { server, phone, lesson } = await setUp()
  await complete(phone, lesson, 0, 3)
  await phone.goOnline()
  await server.teacher.delete(`/progress/${(await server.student.get('/progress')).items[0].id}`)

  await phone.work.refresh(classRef(lesson))
  expect(classWork(phone.records, lesson.id).completedBlockIds).toEqual([])
  await complete(phone, lesson, 0, 1)
  await phone.goOnline()
  expect(await percentOnServer(server.student, lesson)).toBe(20)
})

test('work that is waiting when progress is removed is kept, and so is what is done again', async () => {
  const { server, phone, lesson } = await setUp()
  await complete(phone, lesson, 0, 3)
  await phone.goOnline()
  await complete(phone, lesson, 3, 4)
  await server.teacher.delete(`/progress/${(await server.student.get('/progress')).items[0].id}`)

  await phone.work.refresh(classRef(lesson))
  await complete(phone, lesson, 0, 1)
  await phone.goOnline()
  expect(await percentOnServer(server.student, lesson)).toBe(40)
})

test('a slow read cannot hide work that was confirmed after it was answered', async () => {
  const { server, phone, lesson } = await setUp()
  await complete(phone, lesson, 0, 1)
  await phone.goOnline()
  server.meddle(async ({ url }, forward) => {
    const reply = await forward()
    if (url === '/progress') await complete(phone, lesson, 1, 2).then(() => phone.goOnline())
    return reply
  })
  await phone.work.refresh(classRef(lesson))
  expect(classWork(phone.records, lesson.id).completedBlockIds).toHaveLength(2)
})

test('a 401 keeps the queue, which is sent after signing in again', async () => {
  const { server, phone, lesson } = await setUp()
  phone.user = { ...server.student, token: 'expired' }
  await complete(phone, lesson, 0, 5)
  await phone.goOnline()
  expect(phone.work.sender.status.getState().problem).toBe('signInNeeded')
  expect(phone.queue).toEqual([expect.not.objectContaining({ refusal: expect.anything() })])

  phone.user = server.student
  await phone.goOnline()
  expect(await percentOnServer(server.student, lesson)).toBe(100)
})

test("on a shared phone, a second student sees and sends nothing of the first's work", async () => {
  const { server, phone, lesson } = await setUp()
  const [first, second] = server.students as [StandIn['student'], StandIn['student']]
  phone.goOffline()
  await complete(phone, lesson, 0, 2)

  phone.user = second
  await phone.launch()
  await phone.goOnline()
  expect(classWork(phone.records, lesson.id).completedBlockIds).toEqual([])
  expect(syncsOf(server)).toEqual([])

  phone.user = first
  await phone.launch()
  await phone.goOnline()
  expect(await percentOnServer(first, lesson)).toBe(40)
  expect(await percentOnServer(second, lesson)).toBeUndefined()
})

test.each([200, 302, 403, 404, 409, 413, 502, 511])(
  'a foreign page with status %i drops nothing and refuses nothing',
  async (status) => {
    const { server, phone, lesson } = await setUp()
    server.meddle(foreignPage(status))
    await complete(phone, lesson, 0, 5)
    await phone.goOnline()
    expect(phone.queue.map(({ refusal }) => refusal)).toEqual([undefined])

    server.meddle()
    await phone.goOnline()
    expect(await percentOnServer(server.student, lesson)).toBe(100)
  },
)

test('it tries again for ever, less and less often', async () => {
  const { server, phone, lesson } = await setUp()
  server.meddle(noConnection)
  await complete(phone, lesson, 0, 1)
  const waits: number[] = []
  for (let tries = 0; tries < 60; tries++) {
    const [timer, ...others] = [...phone.timers]
    expect(others).toEqual([])
    waits.push(timer!.dueAt - server.clock.now())
    server.clock.set(timer!.dueAt)
    await phone.idle()
  }
  expect(waits[1]).toBeLessThanOrEqual(2000)
  for (const wait of waits.slice(10)) expect(Math.abs(wait - 225_000)).toBeLessThanOrEqual(75_000)
  expect([retryDelay(2000, 0), retryDelay(2000, 1)]).toEqual([2.5 * MINUTE, 5 * MINUTE])

  server.meddle()
  server.clock.advance(5 * MINUTE)
  await phone.idle()
  expect(await percentOnServer(server.student, lesson)).toBe(20)
  expect(phone.timers.size).toBe(0)
})

test('a refused entry is kept with its reason, blocks nothing, and can be tried again', async () => {
  const { server, phone, lesson } = await setUp()
  const notSet = await server.publishClass(server.teacher, [])
  await complete(phone, notSet, 0, 1)
  await complete(phone, lesson, 0, 5)
  await phone.goOnline()
  expect(phone.queue.map(({ refusal }) => refusal?.code)).toEqual(['forbidden'])
  expect(await percentOnServer(server.student, lesson)).toBe(100)

  await server.teacher.patch(`/classes/${notSet.id}`, { groupIds: [server.group.id] })
  await phone.work.retry(notSet.id)
  await phone.idle()
  expect(phone.queue).toEqual([])
  expect(await percentOnServer(server.student, notSet)).toBe(50)
})

test('an entry that the server keeps failing on waits, and holds up no other item', async () => {
  const { server, phone, lesson } = await setUp()
  const cursed = await server.publishClass(server.teacher, [server.group])
  server.meddle(async (request, forward) => {
    const { entries } = JSON.parse(request.data)
    if (entries[0].body.classId !== cursed.id) return forward()
    request.data = JSON.stringify({ deviceId: 'none', entries: [] })
    const error = { code: 'internal', message: 'Something went wrong.' }
    const results = entries.map(({ id }: { id: string }) => ({ id, status: 500, error }))
    return { ...(await forward()), data: { results } }
  })
  await complete(phone, cursed, 0, 1)
  await complete(phone, lesson, 0, 5)
  await phone.goOnline()
  expect(await percentOnServer(server.student, lesson)).toBe(100)
  expect(phone.queue.map(({ item, refusal }) => [item.itemId, refusal])).toEqual([
    [cursed.id, undefined],
  ])
  expect(phone.work.sender.status.getState().problem).toBe('serverBusy')
})

test('when a whole request is turned down, only the entry to blame is set aside', async () => {
  const { server, phone, lesson } = await setUp()
  const other = await server.publishClass(server.teacher, [server.group])
  const huge = { questionId: 'q', text: 'x'.repeat(20_000_000) }
  await phone.work.completeBlock(other, other.blocks[0]!.id, huge)
  await complete(phone, lesson, 0, 5)
  await phone.goOnline()
  expect(phone.queue.map(({ refusal }) => refusal?.code)).toEqual(['too_large'])
  expect(await percentOnServer(server.student, lesson)).toBe(100)
})

test('long essays go in order, in requests of bounded size', async () => {
  const { server, phone } = await setUp()
  const tests = []
  for (let count = 0; count < 6; count++) {
    const questions = Array.from({ length: 5 }, () => server.essay('Describe your street.'))
    const { id } = await server.publishTest(server.teacher, [server.group], { questions })
    tests.push(await downloadTest(phone, server.student, id))
  }
  phone.goOffline()
  for (const test of tests) {
    await phone.work.startDownloadedTest(test)
    const answers = test.questions.map(({ id }) => ({ questionId: id, text: '🙂'.repeat(4000) }))
    await phone.work.submitTest(test.id, answers)
  }
  await phone.idle()
  const order = phone.queue.map(({ entry }) => entry.id)
  server.requests.length = 0
  await phone.goOnline()

  const bodies = syncsOf(server).map(({ data }) => data as string)
  expect(bodies).toHaveLength(2)
  for (const body of bodies) expect(Buffer.byteLength(body)).toBeLessThan(MAX_BATCH_BYTES + 1000)
  expect(bodies.flatMap((body) => JSON.parse(body).entries).map(({ id }) => id)).toEqual(order)
  expect((await server.student.get('/home')).done).toHaveLength(6)
})

test('old results make room, and what is unsent never does', async () => {
  const { server, phone } = await setUp()
  const ids = []
  for (let count = 0; count < 8; count++) {
    const questions = Array.from({ length: 8 }, () => server.essay('Describe your street.'))
    const { id } = await server.publishTest(server.teacher, [server.group], { questions })
    await phone.work.startTest(id)
    const answers = questions.map(({ id }) => ({ questionId: id, text: 'a'.repeat(5000) }))
    await (count === 0 ? phone.work.saveAnswers(id, answers) : phone.work.submitTest(id, answers))
    await phone.goOnline()
    server.clock.advance(MINUTE)
    ids.push(id)
  }
  expect(Object.keys(phone.records.acknowledged).sort()).toEqual([ids[0], ...ids.slice(-4)].sort())
  expect(testWork(phone.records, ids[0]!).answers).toHaveLength(8)
})

test("two tabs keep each other's work, and either sends it", async () => {
  const { server, phone, lesson } = await setUp()
  const otherTab = await new Phone(server, server.student, phone.storage).launch()
  await complete(phone, lesson, 0, 2)
  await complete(otherTab, lesson, 2, 5)
  await phone.goOnline()
  await otherTab.goOnline()
  expect(syncsOf(server)).toHaveLength(1)
  expect(await percentOnServer(server.student, lesson)).toBe(100)
  expect(classWork(otherTab.records, lesson.id).completedBlockIds).toHaveLength(5)
})

test('a queue stored in format 1 is sent, and what cannot be read is left as it is', async () => {
  const { server, phone, lesson } = await setUp()
  const [classId, blockId] = [lesson.id, lesson.blocks[0]!.id]
  const prefix = `queue/${server.student.id}`
  phone.storage.texts
    .set(
      `${prefix}/a`,
      `{"format":1,"value":{"entry":{"id":"a","kind":"progress","body":{"classId":"${classId}","completedBlockIds":["${blockId}"]}},"item":{"itemType":"class","itemId":"${classId}","title":"Fractions"},"order":1,"queuedAt":0}}`,
    )
    .set(`${prefix}/b`, '{"format":2,"value":{}}')
    .set(`${prefix}/c`, '{"form')
  await phone.goOnline()
  expect(await percentOnServer(server.student, lesson)).toBe(20)
  const left = [...phone.storage.texts.keys()].filter((key) => key.startsWith(prefix))
  expect(left).toEqual([`${prefix}/b`, `${prefix}/c`])
})

test('work done while a class was assigned arrives after it is withdrawn, and returns with it', async () => {
  const { server, phone, lesson } = await setUp()
  await server.student.get(`/classes/${lesson.id}`)
  phone.goOffline()
  await complete(phone, lesson, 0, 3)
  await server.teacher.patch(`/classes/${lesson.id}`, { groupIds: [] })
  await phone.goOnline()
  expect(phone.queue).toEqual([])
  expect((await server.student.get('/home')).todo).toEqual([])

  await server.teacher.patch(`/classes/${lesson.id}`, { groupIds: [server.group.id] })
  expect((await server.student.get('/home')).todo[0].completedBlockIds).toHaveLength(3)
})

test('remedial work given to one student is downloaded and sent as group work is', async () => {
  const { server, phone } = await setUp()
  const { id } = await server.publishTest(server.teacher, [])
  const studentIds = [server.student.id]
  await server.teacher.post('/assignments/remedial', { itemType: 'test', itemId: id, studentIds })
  const test = await downloadTest(phone, server.student, id)
  phone.goOffline()
  await phone.work.startDownloadedTest(test)
  await phone.work.submitTest(id, [{ questionId: test.questions[0]!.id, choice: [1] }])
  await phone.goOnline()
  await phone.work.refresh(testRef(test))
  expect(testWork(phone.records, id)).toMatchObject({ attempt: { totalPercent: 100 } })
})
