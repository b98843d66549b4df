import { toInstant } from '@hybrid-school/core'
import { startStandIn, type StandIn } from '../testing/standIn'
import { testWork } from './overlay'
import { testRef } from './records'
import { downloadTest } from './testing/downloadTest'
import { DAY, HOUR, MINUTE, Phone } from './testing/phone'

async function setUp(fields: (server: StandIn) => object = () => ({})) {
  const server = await startStandIn({ students: 2 })
  const choice = server.singleChoice('What is 1/4 + 2/4?', ['3/8', '3/4'], 1)
  const essay = server.essay('Why?', [{ term: 'denominator', weight: 1 }])
  const { id } = await server.publishTest(server.teacher, [server.group], {
    questions: [choice, essay],
    ...fields(server),
  })
  const phone = await new Phone(server, server.student).launch()
  return {
    server,
    phone,
    id,
    pick: (option: number) => [{ questionId: choice.id, choice: [option] }],
    write: (text: string) => [{ questionId: essay.id, text }],
    onServer: async () => (await server.teacher.get(`/attempts?testId=${id}`)).items,
  }
}

const dueInAnHour = (server: StandIn) => ({ dueAt: server.clock.in(HOUR) })
const timed = () => ({ timeLimitMin: 20 })

test('a test finished offline five minutes before it is due counts that evening, and both sides agree', async () => {
  const { server, phone, id, pick, onServer } = await setUp(dueInAnHour)
  const test = await downloadTest(phone, server.student, id)
  phone.goOffline()
  await phone.work.startDownloadedTest(test)
  await phone.work.saveAnswers(id, pick(1))
  server.clock.advance(55 * MINUTE)
  const finishedAt = server.clock.in(0)
  await phone.work.submitTest(id)
  await phone.idle()

  server.clock.advance(9 * HOUR)
  await phone.launch()
  await phone.goOnline()
  const submittedAt = server.clock.in(0)
  const verdict = { state: 'graded', totalPercent: 50, syncedLate: true, finishedAt, submittedAt }
  expect(await onServer()).toMatchObject([verdict])
  expect(testWork(phone.records, id)).toMatchObject({ stage: 'received', attempt: verdict })
})

test('an essay full of symbols, quotes and emoji arrives as typed', async () => {
  const { phone, id, write, onServer } = await setUp()
  const typed = `a&b=c, 1<2 and 3>2; "double" 'single' \\ %20 + 👩🏽‍🏫 ação &amp;`
  await phone.work.startTest(id)
  await phone.work.saveAnswers(id, write(typed))
  await phone.launch()
  await phone.work.submitTest(id)
  await phone.idle()
  expect((await onServer())[0].answers).toMatchObject(write(typed))
})

test('a timed test killed offline is handed in, as of its deadline, when the app next opens', async () => {
  const { server, phone, id, write, onServer } = await setUp(timed)
  await phone.work.startTest(id)
  const deadline = server.clock.in(20 * MINUTE)
  phone.goOffline()
  await phone.work.saveAnswers(id, write('The same denominator'))

  server.clock.advance(25 * MINUTE)
  await server.app.jobs.runDue()
  expect(await onServer()).toMatchObject([{ holdReason: 'provisional' }])
  await phone.launch()
  await phone.goOnline()
  expect(await onServer()).toMatchObject([
    { state: 'graded', totalPercent: 50, finishedAt: deadline },
  ])
  expect(phone.records.sitting).toEqual({})
})

test('a device that only looks at a provisional attempt does not submit over the real one', async () => {
  const { server, phone, id, pick, onServer } = await setUp(timed)
  const test = await phone.work.startTest(id)
  phone.goOffline()
  await phone.work.saveAnswers(id, pick(1))
  server.clock.advance(25 * MINUTE)
  await server.app.jobs.runDue()

  const other = await new Phone(server, server.student).launch()
  await other.work.refresh(testRef(test))
  await other.goOnline()
  await phone.goOnline()
  expect(await onServer()).toMatchObject([{ state: 'graded', totalPercent: 50 }])
})

test("the student's own answers replace a provisional attempt that the teacher accepted", async () => {
  const { server, phone, id, pick, onServer } = await setUp(dueInAnHour)
  await phone.work.startTest(id)
  phone.goOffline()
  await phone.work.saveAnswers(id, pick(1))
  server.clock.advance(2 * HOUR)
  await server.app.jobs.runDue()
  await server.teacher.post(`/attempts/${(await onServer())[0].id}/accept`, {})

  phone.fate = () => 'delivered'
  await phone.work.sender.sendNow()
  await phone.goOnline()
  expect(await onServer()).toMatchObject([{ state: 'graded', totalPercent: 50 }])
})

test.each([
  ['before', 0, null],
  ['after', 30 * MINUTE, 'finishedLate'],
])(
  'an answer given offline %s the teacher closed the test early is dated so',
  async (_when, wait, holdReason) => {
    const { server, phone, id, pick, onServer } = await setUp()
    await phone.work.startTest(id)
    await server.teacher.patch(`/tests/${id}`, { status: 'closed' })
    phone.goOffline()
    server.clock.advance(wait)
    await phone.work.saveAnswers(id, pick(1))

    server.clock.advance(DAY)
    await phone.goOnline()
    await phone.work.submitTest(id)
    await phone.idle()
    expect(await onServer()).toMatchObject([{ syncedLate: true, holdReason, answers: pick(1) }])
  },
)

test('a due date that the teacher moved is learnt before the test is handed in', async () => {
  const { server, phone, id } = await setUp(dueInAnHour)
  await phone.work.startTest(id)
  const dueAt = server.clock.now() + DAY
  await server.teacher.patch(`/tests/${id}`, { dueAt: toInstant(dueAt) })
  server.clock.advance(2 * HOUR)
  await phone.goOnline()
  expect(testWork(phone.records, id)).toMatchObject({ stage: 'sitting', deadlineAt: dueAt })
})

test('a moved due date is also learnt for a test that was begun offline', async () => {
  const { server, phone, id, write, onServer } = await setUp(dueInAnHour)
  const test = await downloadTest(phone, server.student, id)
  phone.goOffline()
  await phone.work.startDownloadedTest(test)
  await phone.work.saveAnswers(id, write('Half an essay'))
  const dueAt = server.clock.now() + DAY
  await server.teacher.patch(`/tests/${id}`, { dueAt: toInstant(dueAt) })
  server.clock.advance(2 * HOUR)

  await phone.launch()
  await phone.goOnline()
  expect(testWork(phone.records, id)).toMatchObject({ stage: 'sitting', deadlineAt: dueAt })
  expect(await onServer()).toMatchObject([{ state: 'inProgress', answers: write('Half an essay') }])
})

test('a device a day ahead gets the whole time limit, and no more', async () => {
  const { server, phone, id } = await setUp(timed)
  phone.skew = DAY
  await phone.launch()
  await phone.work.startTest(id)
  phone.goOffline()
  server.clock.advance(20 * MINUTE - 1)
  await phone.work.catchUp()
  expect(testWork(phone.records, id).stage).toBe('sitting')
  server.clock.advance(1)
  await phone.work.catchUp()
  expect(testWork(phone.records, id).stage).toBe('unsent')
})

test('a clock wound back in mid-test gains no time, keeps the order of writes, and is reported', async () => {
  const { server, phone, id, pick, onServer } = await setUp(timed)
  await phone.work.startTest(id)
  phone.goOffline()
  server.clock.advance(10 * MINUTE)
  await phone.work.saveAnswers(id, pick(0))
  phone.skew -= HOUR
  await phone.work.saveAnswers(id, pick(1))

  server.clock.advance(10 * MINUTE)
  await phone.work.catchUp()
  expect(testWork(phone.records, id).stage).toBe('unsent')
  server.clock.advance(5 * MINUTE)
  await phone.goOnline()
  expect(await onServer()).toMatchObject([{ holdReason: 'timeUnverified', answers: pick(1) }])
})

test('a submission whose reply was lost is sent again, dropped, and its result shown', async () => {
  const { phone, id, pick, onServer } = await setUp()
  await phone.work.startTest(id)
  phone.fate = () => 'replyLost'
  await phone.work.submitTest(id, pick(1))
  await phone.idle()
  expect(testWork(phone.records, id).stage).toBe('unsent')

  await phone.goOnline()
  expect(phone.queue).toEqual([])
  expect(testWork(phone.records, id)).toMatchObject({ attempt: { totalPercent: 50 } })
  expect(await onServer()).toHaveLength(1)
})

test('answers saved on one device for a test handed in on another are kept for the teacher', async () => {
  const { server, phone, id, pick, write } = await setUp()
  await phone.work.startTest(id)
  await phone.work.saveAnswers(id, write('Only on the first phone'))
  await server.student.post(`/attempts/${phone.records.acknowledged[id]!.attempt!.id}/submit`, {
    answers: pick(1),
  })

  await phone.goOnline()
  expect(phone.queue).toEqual([])
  expect(testWork(phone.records, id)).toMatchObject({ attempt: { totalPercent: 50 } })
  const review = await server.teacher.get(
    `/attempts/${phone.records.acknowledged[id]!.attempt!.id}/review`,
  )
  expect(JSON.stringify(review.otherAnswers)).toContain('Only on the first phone')
})

test('the same work done online and offline gives the same marks, figures and review list', async () => {
  const { server, phone, id, pick } = await setUp()
  const open = server.essay('Describe a half.')
  const reviewed = await server.publishTest(server.teacher, [server.group], { questions: [open] })
  const [first, second] = server.students as [StandIn['student'], StandIn['student']]
  const offline = await new Phone(server, second).launch()
  const work = [
    [id, pick(1)],
    [reviewed.id, [{ questionId: open.id, text: '<p>One of two parts</p>' }]],
  ] as const

  const tests = []
  for (const [testId] of work) tests.push(await downloadTest(offline, second, testId))
  offline.goOffline()
  for (const [index, [testId, answers]] of work.entries()) {
    await phone.work.startTest(testId)
    await offline.work.startDownloadedTest(tests[index]!)
    for (const device of [phone, offline]) {
      await device.work.saveAnswers(testId, [...answers])
      await device.work.sender.sendNow()
      await device.work.submitTest(testId)
      await device.idle()
    }
  }
  server.clock.advance(3 * DAY)
  await offline.goOnline()

  const topicsOf = async ({ id }: { id: string }) =>
    (await server.teacher.get(`/analytics/student/${id}`)).topics
  expect(await topicsOf(first)).toMatchObject([{ topic: 'fractions', averagePercent: 50 }])
  expect(await topicsOf(second)).toEqual(await topicsOf(first))
  const waiting = (await server.teacher.get('/attempts?state=awaitingReview')).items
  expect(waiting.map(({ studentId }: { studentId: string }) => studentId).sort()).toEqual(
    [first.id, second.id].sort(),
  )
})
