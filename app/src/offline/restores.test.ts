import { keyValues } from '../platform/keyValues'
import { accountKeyOf, useDevice } from '../stores/accounts'
import { SERVER_URL, startStandIn } from '../testing/standIn'
import { lookForRestore } from './engine/lookForRestore'
import { KEPT_ON_FULL_DISK_BYTES, KeptWork, tidyKeptWork } from './keptWork'
import { classWork, testWork } from './overlay'
import { withOwnTerms } from './ownTerms'
import { classRef, testRef } from './records'
import { MemoryStorage } from './testing/memoryStorage'
import { DAY, HOUR, MINUTE, Phone } from './testing/phone'

async function setUp(fields = {}) {
  const server = await startStandIn()
  const { teacher, group, student, singleChoice } = server
  const questions = ['A?', 'B?'].map((prompt) => singleChoice(prompt, ['no', 'yes'], 1))
  const quiz = await server.publishTest(teacher, [group], { questions, ...fields })
  const phone = await new Phone(server, student).launch()
  const pick = (place: number, option: number) => [
    { questionId: questions[place]!.id, choice: [option] },
  ]
  return {
    server,
    quiz,
    phone,
    pick,
    backUp: () => server.backUpInMemory(server.services),
    attempts: async () => (await teacher.get(`/attempts?testId=${quiz.id}`)).items,
  }
}

test('handed-in work comes back at the next start, though the backup lacks the sign-in', async () => {
  const { server, quiz, phone, pick, backUp, attempts } = await setUp()
  const restore = await backUp()
  const { email } = (await server.student.get('/auth/me')).user
  const { code } = await server.admin.post(`/users/${server.student.id}/sign-in-codes`, {})
  const { token } = await server.anonymous.post('/auth/verify', { email, code })
  phone.user = { id: server.student.id, token }
  await phone.work.startTest(quiz.id)
  await phone.work.submitTest(quiz.id, [...pick(0, 1), ...pick(1, 1)])
  await phone.idle()
  const before = await attempts()

  await restore()
  server.clock.advance(59 * DAY)
  expect(await attempts()).toEqual([])
  await (await phone.launch()).goOnline()
  expect(await attempts()).toEqual(before)
  expect(before).toMatchObject([{ totalPercent: 100 }])
})

test("the backup's older draft never takes the place of newer answers on the phone", async () => {
  const { server, quiz, phone, pick, backUp, attempts } = await setUp()
  await phone.work.startTest(quiz.id)
  await phone.work.saveAnswers(quiz.id, pick(0, 0))
  await phone.goOnline()
  const restore = await backUp()
  server.clock.advance(MINUTE)
  await phone.work.saveAnswers(quiz.id, pick(0, 1))
  await phone.goOnline()

  await restore()
  await phone.work.refresh(testRef(quiz))
  expect(testWork(phone.records, quiz.id).answers).toEqual(pick(0, 1))
  expect(await attempts()).toMatchObject([{ answers: pick(0, 1) }])
})

test('a device returns the work of a student who has signed out of it', async () => {
  const { server, quiz, phone, pick, backUp, attempts } = await setUp()
  const restore = await backUp()
  await phone.work.startTest(quiz.id)
  await phone.work.submitTest(quiz.id, pick(0, 1))
  await phone.idle()
  const { id } = server.student
  const left = [...phone.storage.texts].filter(([key]) => key.startsWith('kept/'))
  await keyValues.multiSet(
    left.map(([key, text]) => [key.replace(id, accountKeyOf(SERVER_URL, id)), text]),
  )
  useDevice.setState({ serverUrl: SERVER_URL, accounts: [] })

  await restore()
  await lookForRestore([])
  expect(await attempts()).toMatchObject([{ studentId: id, totalPercent: 50 }])
})

test.each([
  ['retake', [0, 100]],
  ['reopen', [100]],
])('a %s that the backup lacks counts when it was sat offline', async (chance, marks) => {
  const { server, quiz, phone, pick, backUp, attempts } = await setUp()
  const copy = await phone.work.startTest(quiz.id)
  await phone.work.submitTest(quiz.id, pick(0, 0))
  await phone.idle()
  const restore = await backUp()
  server.clock.advance(HOUR)
  await server.teacher.post(`/attempts/${(await attempts())[0].id}/${chance}`, {})
  await phone.work.refresh(testRef(quiz))
  phone.goOffline()
  await phone.work.startDownloadedTest(copy)
  await phone.work.submitTest(quiz.id, [...pick(0, 1), ...pick(1, 1)])
  await phone.idle()

  await restore()
  await phone.goOnline()
  expect((await attempts()).map(({ totalPercent }) => totalPercent).sort()).toEqual(marks)
})

test('an extension that the backup lacks counts when the test was sat offline', async () => {
  const { server, quiz, phone, pick, backUp, attempts } = await setUp()
  const { teacher, student, clock } = server
  await teacher.patch(`/tests/${quiz.id}`, { dueAt: clock.in(HOUR) })
  const copy = await student.get(`/tests/${quiz.id}`)
  await phone.work.recordDownload(testRef(quiz), true)
  await phone.idle()
  const restore = await backUp()
  clock.advance(2 * HOUR)
  const extension = { studentId: student.id, dueAt: clock.in(DAY) }
  await teacher.post(`/tests/${quiz.id}/extensions`, extension)
  const [listed] = (await student.get('/home')).todo
  await phone.work.watch.keepExtension(listed)
  phone.goOffline()
  await phone.work.startDownloadedTest(withOwnTerms(copy, listed))
  await phone.work.submitTest(quiz.id, [...pick(0, 1), ...pick(1, 1)])
  await phone.idle()

  await restore()
  await phone.goOnline()
  expect(await attempts()).toMatchObject([{ totalPercent: 100, syncedLate: false }])
})

test('a restore gives a timed test no new timer', async () => {
  const { server, quiz, phone, backUp, attempts } = await setUp({ timeLimitMin: 20 })
  const restore = await backUp()
  await phone.work.startTest(quiz.id)
  const [{ deadlineAt }] = await attempts()
  await restore()
  server.clock.advance(10 * MINUTE)
  await phone.work.startTest(quiz.id)
  expect(await attempts()).toMatchObject([{ deadlineAt }])
})

test.each(['acknowledged', 'unsent'])(
  'an %s answer to a lost edit of a class is kept with its own words, and not read against the old',
  async (standing) => {
    const { server, phone, backUp } = await setUp()
    const { teacher, group, singleChoice, questionBlock } = server
    const questions = ['A?', 'B?'].map((prompt) => singleChoice(prompt, ['red', 'blue'], 0))
    const blocks = questions.map(questionBlock)
    const { id } = await server.publishClass(teacher, [group], { blocks, questions })
    const restore = await backUp()
    const [kept, edited] = questions
    const lesson = await teacher.patch(`/classes/${id}`, {
      questions: [kept, { ...edited, options: ['blue', 'red'], correct: [1] }],
    })
    for (const block of lesson.blocks) {
      await phone.work.completeBlock(lesson, block.id, {
        questionId: block.questionId,
        choice: [0],
      })
    }
    if (standing === 'acknowledged') await phone.goOnline()

    await restore()
    // Another edit takes the lost one's number.
    await teacher.patch(`/classes/${id}`, { title: 'Renamed' })
    await phone.goOnline()
    expect((await teacher.get(`/progress?classId=${id}`)).items).toMatchObject([
      { percent: 100, answers: [{ questionId: kept!.id, choice: [0] }] },
    ])
    expect((await teacher.get('/recovered-work')).items).toMatchObject([
      { signed: standing === 'acknowledged', answers: [{ prompt: 'B?', answer: 'blue' }] },
    ])
  },
)

test('a phone that comes late after a restore does not bring back progress removed since', async () => {
  const { server, phone, backUp } = await setUp()
  const { teacher, student, group, clock } = server
  const blocks = ['One', 'Two', 'Three'].map((word) => server.textBlock(`<p>${word}</p>`))
  const lesson = await server.publishClass(teacher, [group], { blocks })
  const [first, second, third] = lesson.blocks.map(({ id }) => id)
  await student.post('/progress', { classId: lesson.id, completedBlockIds: [first] })
  const restore = await backUp()
  await phone.work.completeBlock(lesson, second)
  await phone.goOnline()
  await phone.work.completeBlock(lesson, third)
  await restore()
  clock.advance(HOUR)
  await teacher.delete(`/progress/${(await student.get('/progress')).items[0].id}`)

  await phone.goOnline()
  expect((await student.get('/progress')).items).toMatchObject([{ completedBlockIds: [third] }])
  await phone.work.refresh(classRef(lesson))
  expect(classWork(phone.records, lesson.id).completedBlockIds).toEqual([third])
})

test('unsent work on a lost test reaches the teacher, and the student is told', async () => {
  const { server, phone, backUp } = await setUp()
  const restore = await backUp()
  const questions = [server.essay('Why?')]
  const lost = await server.publishTest(server.teacher, [server.group], { questions })
  await phone.work.startTest(lost.id)
  phone.goOffline()
  await phone.work.submitTest(lost.id, [{ questionId: questions[0]!.id, text: 'Because.' }])
  await restore()
  await phone.goOnline()
  expect(phone.queue).toMatchObject([{ refusal: { message: expect.stringMatching(/are safe/) } }])
  expect((await server.teacher.get('/recovered-work')).items).toMatchObject([
    { signed: false, answers: [{ prompt: 'Why?', answer: 'Because.' }] },
  ])
})

test('receipts are kept for 60 days, and all accounts together keep within their room', async () => {
  const storage = new MemoryStorage()
  let now = 0
  const open = (account: string) => new KeptWork(storage, account, () => now)
  await open('ana').keepReceipts({ first: 'receipt' })
  now = 60 * DAY
  await open('ben').keepReceipts({ second: 'receipt' })
  expect(await open('ana').itemsWithReceipts()).toEqual(['first'])
  now += HOUR
  await open('ben').keepReceipts({ third: 'receipt' })
  expect(await open('ana').itemsWithReceipts()).toEqual([])

  const accounts = [open('ana'), open('ben')]
  for (let item = 0; item < 30; item++, now += HOUR) {
    await accounts[item % 2]!.keepReceipts({ [`essay-${item}`]: 'x'.repeat(120_000) })
  }
  expect(await accounts[1]!.itemsWithReceipts()).toContain('essay-1')
  await tidyKeptWork(storage, now, 2_000_000)
  expect((await accounts[1]!.itemsWithReceipts()).at(0)).toBe('essay-15')

  storage.full = true
  await accounts[0]!.keepReceipts({ last: 'receipt' })
  expect([...storage.texts.values()].join('').length).toBeLessThan(KEPT_ON_FULL_DISK_BYTES)
})
