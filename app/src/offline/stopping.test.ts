import { startStandIn } from '../testing/standIn'
import { testWork } from './overlay'
import { testRef } from './records'
import { downloadTest } from './testing/downloadTest'
import { DAY, HOUR, MINUTE, Phone } from './testing/phone'

async function setUp() {
  const server = await startStandIn()
  const questions = [1, 2].map(() => server.singleChoice('What is 1/4 + 2/4?', ['3/8', '3/4'], 1))
  const test = await server.publishTest(server.teacher, [server.group], {
    questions,
    dueAt: server.clock.in(HOUR),
  })
  const { id } = test
  const phone = await new Phone(server, server.student).launch()
  return {
    server,
    phone,
    id,
    test,
    answer: (place: number) =>
      phone.work.saveAnswers(id, [{ questionId: questions[place]!.id, choice: [1] }]),
    setDue: (inMs: number) =>
      server.teacher.patch(`/tests/${id}`, { dueAt: server.clock.in(inMs) }),
    onServer: async () => (await server.teacher.get(`/attempts?testId=${id}`)).items[0],
    shown: () => testWork(phone.records, id),
    /** Sends what waits, and then acts on what the server said. */
    async connect() {
      await phone.goOnline()
      await phone.goOnline()
    },
  }
}

test('a due date of last year stops a sitting, which goes on once the date is put right', async () => {
  const { server, phone, id, answer, setDue, connect, shown, onServer } = await setUp()
  await phone.work.startTest(id)
  await setDue(-365 * DAY)
  await answer(0)
  await connect()
  expect(shown()).toMatchObject({ stage: 'sitting', stopped: true })

  server.clock.advance(20_000)
  await setDue(HOUR)
  await phone.launch()
  await connect()
  expect(shown()).toMatchObject({ stage: 'sitting', stopped: false })
  await answer(1)
  await phone.work.submitTest(id)
  await phone.idle()
  expect(await onServer()).toMatchObject({ totalPercent: 100, syncedLate: false })
})

test('work begun offline and refused under a wrong due date goes by itself once that is put right', async () => {
  const { server, phone, id, answer, setDue, connect, onServer } = await setUp()
  const test = await downloadTest(phone, server.student, id)
  phone.goOffline()
  await phone.work.startDownloadedTest(test)
  await answer(0)
  await phone.work.submitTest(id)
  await setDue(-365 * DAY)
  await connect()
  expect(await onServer()).toBeUndefined()

  await setDue(HOUR)
  await connect()
  expect(phone.queue).toEqual([])
  expect(await onServer()).toMatchObject({ totalPercent: 50, syncedLate: false })
})

test('a test deleted in mid-sitting is not handed in, and shows its mark once the teacher accepts it', async () => {
  const { server, phone, id, test, answer, setDue, connect, shown, onServer } = await setUp()
  await phone.work.startTest(id)
  // The deletion then comes after the deadline that the sitting began with.
  await setDue(DAY)
  await phone.work.refresh(testRef(test))
  server.clock.advance(2 * HOUR)
  await server.teacher.send('DELETE', `/tests/${id}`)
  await answer(0)
  await connect()
  server.clock.advance(2 * DAY)
  await server.app.jobs.runDue()
  await connect()
  expect(shown()).toMatchObject({ stage: 'sitting', stopped: true })
  expect(await onServer()).toMatchObject({ holdReason: 'provisional', answers: [{ choice: [1] }] })

  await server.teacher.post(`/attempts/${(await onServer()).id}/accept`, {})
  await connect()
  expect(shown()).toMatchObject({ stage: 'received', attempt: { totalPercent: 50 } })
})

test('an earlier due date that the student heard of in good time hands the test in as usual', async () => {
  const { server, phone, id, answer, setDue, connect, onServer } = await setUp()
  await phone.work.startTest(id)
  await setDue(10 * MINUTE)
  await answer(0)
  await connect()
  server.clock.advance(10 * MINUTE)
  await connect()
  expect(await onServer()).toMatchObject({ totalPercent: 50, syncedLate: false })
})

test('a device that takes over an attempt just after the test closed does not hand it in', async () => {
  const { server, phone, id, connect, shown, onServer } = await setUp()
  await server.student.post('/attempts', { testId: id })
  await server.teacher.patch(`/tests/${id}`, { status: 'closed' })
  await phone.work.startTest(id)
  await connect()
  expect(shown()).toMatchObject({ stage: 'sitting', stopped: true })
  expect(await onServer()).toMatchObject({ finishedAt: null })
})

test('work turned away during a slip counts, though the phone is next online after the real due date', async () => {
  const { server, phone, id, test, answer, setDue, connect, onServer } = await setUp()
  await phone.work.startDownloadedTest(await downloadTest(phone, server.student, id))
  phone.goOffline()
  await answer(0)
  await phone.work.submitTest(id)
  await setDue(-365 * DAY)
  await connect()
  expect(await onServer()).toBeUndefined()

  await server.teacher.patch(`/tests/${id}`, { dueAt: test.dueAt })
  server.clock.advance(2 * DAY)
  await connect()
  expect(await onServer()).toMatchObject({ totalPercent: 50, syncedLate: true })
})
