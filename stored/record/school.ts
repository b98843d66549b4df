import { randomUUID } from 'node:crypto'
import { DAY_MS, MINUTE_MS } from '@hybrid-school/core'
import * as content from '../../server/src/testing/content'
import type { Harness } from '../../server/src/testing/harness'
import * as media from '../../server/src/testing/media'
import type { TestUser } from '../../server/src/testing/people'
import { addressOf, TestSocket } from '../../server/src/testing/socket'

const { essay, multiChoice, publishClass, publishTest, singleChoice } = content
const HOUR_MS = 60 * MINUTE_MS

const sync = (student: TestUser, kind: string, body: object) =>
  student.post('/sync', { deviceId: student.id, entries: [{ id: randomUUID(), kind, body }] })

const answersTo = (test: { questions: { id: string }[] }, ...replies: (number[] | string)[]) =>
  replies.map((reply, place) => ({
    questionId: test.questions[place]!.id,
    ...(typeof reply === 'string' ? { text: reply } : { choice: reply }),
  }))

const plantEssay = (points: number) =>
  essay(
    'What does a plant need?',
    ['sunlight', 'water'].map((term) => ({ term, weight: 1 })),
    { points, topic: 'Écologie', modelAnswer: 'Sunlight and water.' },
  )

/** Plays three hours of a small school through the API, leaving work in every state. */
export async function playSchool({ app, clock, addNetwork }: Harness) {
  const network = await addNetwork('Stored Schools')
  const teacher = await network.addUser('teacher', 'Tess Teacher')
  const student = (name: string) => network.addUser('student', name)
  const [ana, ben, cy] = [await student('Ana'), await student('Ben'), await student('Cy')]
  const [dee, eli, fay] = [await student('Dee'), await student('Eli'), await student('Fay')]
  const [gus, hal, ivy] = [await student('Gus'), await student('Hal'), await student('Ivy')]
  const [phone, browser] = [await student('Pia'), await student('Wes')]
  const group = await network.addGroup('7A', [teacher, ana, ben, cy, dee, eli, fay, gus, hal, ivy])
  const homeGroup = await network.addGroup('7B', [teacher, phone, browser])
  await network.addGroup('7A', [], (await network.addSchool('Lakeside School')).id)
  await network.addGroup('7B', [])
  await network.admin.patch(`/users/${(await student('Zoe')).id}`, { active: false })

  const video = await media.upload(app, teacher, await media.makeVideo({ size: '96x54' }))
  const file = await media.upload(app, teacher, media.noise(500), media.AS_PDF)
  await app.jobs.runDue()
  const practice = singleChoice('Which equals 3/4?', ['4/5', '6/8'], 1)
  const lesson = await publishClass(teacher, [group, homeGroup], {
    visibility: 'shared',
    questions: [practice],
    blocks: [
      media.videoBlock(video),
      content.textBlock('<p>Multiply <strong>top</strong> &amp; bottom alike.</p>'),
      content.questionBlock(practice),
      media.fileBlock(file),
    ],
  })
  const draft = await teacher.post('/classes', { title: 'Decimals, unfinished' })
  await sync(ana, 'download', { itemId: lesson.id, downloaded: true })
  await sync(ana, 'progress', {
    classId: lesson.id,
    completedBlockIds: lesson.blocks.map(({ id }) => id),
    answers: answersTo(lesson, [0]),
  })
  await sync(ben, 'progress', { classId: lesson.id, completedBlockIds: [lesson.blocks[1]!.id] })

  const sum = (points: number) => singleChoice('What is 1/4 + 2/4?', ['3/8', '3/4'], 1, { points })
  const test = await publishTest(teacher, [group], {
    dueAt: clock.in(HOUR_MS),
    questions: [
      sum(6),
      multiChoice('Which equal a half?', ['2/4', '2/3', '3/6'], [0, 2], { points: 4 }),
      plantEssay(6),
      // Answered below in ways that a later release may well mark otherwise.
      essay(
        'Give the numbers.',
        ['2.5', '32'].map((term, place) => ({ term, weight: 1 + 2 * place })),
        { points: 4 },
      ),
    ],
  })
  const written = await publishTest(teacher, [group], {
    title: 'In your own words',
    timeLimitMin: 240,
    questions: [sum(2), essay('Explain a fraction.', [], { points: 8 })],
  })
  const start = (who: TestUser, { id } = test) => who.post('/attempts', { testId: id })
  async function take(who: TestUser, taken: typeof test, ...replies: (number[] | string)[]) {
    const { id } = await start(who, taken)
    clock.advance(MINUTE_MS)
    return who.post(`/attempts/${id}/submit`, { answers: answersTo(taken, ...replies) })
  }
  const mark = (attempt: { id: string }, questionId: string, score: number) =>
    teacher.post(`/attempts/${attempt.id}/review`, { scores: { [questionId]: score } })

  await take(ana, test, [1], [0, 2], '<p>Sunlight and <em>water</em></p>', '<p>2,5</p>')
  const overridden = await take(ben, test, [0], [0], '<p>Light and rain</p>', '3<sup>2</sup>')
  await mark(overridden, test.questions[2]!.id, 4.5)
  await take(cy, test, [0], [1], 'Water', '')
  await sync(cy, 'attempt.submit', { testId: test.id, answers: answersTo(test, [1]) })
  await mark(await take(ana, written, [1], '<p>Part of a whole.</p>'), written.questions[1]!.id, 7)
  await take(ben, written, [1], '<p>Μέρος, جزء, 部分.</p>')
  await cy.patch(`/attempts/${(await start(cy, written)).id}`, { answers: answersTo(written, [0]) })

  for (const who of [dee, hal]) {
    await who.patch(`/attempts/${(await start(who)).id}`, { answers: answersTo(test, [1]) })
  }
  for (const who of [eli, fay, gus]) {
    await sync(who, 'download', { itemId: test.id, downloaded: true })
  }
  const finishedAt = (at: string) => ({
    testId: test.id,
    answers: answersTo(test, [1], [0, 2], 'Sunlight', '2.5'),
    startedAt: at,
    finishedAt: at,
  })
  const inTime = finishedAt(clock.in(MINUTE_MS))
  clock.advance(2 * HOUR_MS)
  await app.jobs.runDue()
  const handIn = async (who: TestUser, body: object) =>
    (await sync(who, 'attempt.submit', body)).results[0].attempt.id
  await handIn(eli, inTime)
  await handIn(fay, finishedAt(clock.in(0)))
  await teacher.post(`/attempts/${await handIn(gus, inTime)}/set-aside`)
  await teacher.post(`/attempts/${await handIn(hal, finishedAt(clock.in(0)))}/decline`)

  const remedial = await publishTest(teacher, [], { title: 'Fractions again' })
  await teacher.post('/assignments/remedial', {
    ...{ itemType: 'test', itemId: remedial.id, sourceTestId: test.id },
    ...{ topic: 'fractions', studentIds: [ben.id, cy.id] },
  })
  clock.advance(MINUTE_MS)
  await take(ben, remedial, [1])
  await teacher.post(`/tests/${remedial.id}/release-answers`)

  const forHome = (title: string, questions: object[]) =>
    publishTest(teacher, [homeGroup], { title, questions, dueAt: clock.in(7 * DAY_MS) })
  const takeHome = await forHome('Take-home test', [sum(6), plantEssay(4)])
  const unfinished = await forHome('Half-way test', [sum(1), sum(1)])

  const schedule = (title: string, inMs: number) =>
    teacher.post('/live-sessions', {
      ...{ title, groupId: group.id },
      ...{ startAt: clock.in(inMs), durationMin: 30 },
    })
  await schedule('Ratios', 3 * DAY_MS)
  const live = await schedule('Questions on fractions', 0)
  const socket = await TestSocket.open(await addressOf(app), teacher)
  await socket.join(live.id)
  socket.send({ type: 'chat', text: 'Good morning' })
  await socket.next('chat')
  await socket.close()
  clock.advance(45 * MINUTE_MS)
  await app.jobs.runDue()
  const report = await teacher.post('/reports', { scope: 'group', scopeId: group.id })

  const people = { admin: network.admin, teacher, ana, ben, cy, dee, fay, hal, phone, browser }
  const things = { group, lesson, draft, test, written, remedial, takeHome, unfinished, live }
  return {
    people: Object.fromEntries(
      Object.entries(people).map(([name, { id, email, token }]) => [name, { id, email, token }]),
    ),
    ids: {
      ...Object.fromEntries(Object.entries(things).map(([name, { id }]) => [name, id])),
      ...{ network: network.id, school: network.school.id, report: report.id, video, file },
    },
  }
}
