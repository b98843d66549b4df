import { DAY_MS } from '@hybrid-school/core'
import { expect, test } from 'vitest'
import { essay, publishClass, publishTest, questionBlock } from '../../testing/content'
import { startSitting, sync, type Entry } from '../attempts/testing/sitting'

/** Lawful, since only visible characters count towards an essay's limit. */
const LONG = `<p>${'<b></b>'.repeat(20_000)}Because</p>`
const tenEssays = () => Array.from({ length: 10 }, () => essay('Why?'))
const longAnswers = (questions) => questions.map(({ id }) => ({ questionId: id, text: LONG }))
const times = (count: number, entry: (place: number) => Entry) =>
  Array.from({ length: count }, (_, place) => entry(place))
const copiesOfLong = (results) => JSON.stringify(results).length / LONG.length

async function withLongEssays() {
  const room = await startSitting({ questions: tenEssays() })
  const { testId } = room
  await sync(room.student, [
    ['attempt.save', { testId, answers: longAnswers(room.test.questions) }],
  ])
  return room
}

test('repeated starts are answered with the attempt once', async () => {
  const { student, testId } = await withLongEssays()
  const results = await sync(
    student,
    times(20, () => ['attempt.start', { testId }]),
  )
  expect(results.map(({ status }) => status)).toEqual(Array(20).fill(200))
  expect(copiesOfLong(results)).toBeLessThan(11)
  expect(results.at(-1).attempt.answers).toHaveLength(10)
})

test('repeated saves and submissions are each answered, and applied in order', async () => {
  const { student, teacher, testId, answers } = await withLongEssays()
  const write = (kind: string, text: string): Entry => [kind, { testId, answers: answers(text) }]
  const results = await sync(student, [
    ...times(8, (place) => write('attempt.save', `Draft ${place}`)),
    ['attempt.save', { testId, answers: [{ questionId: 'unknown', text: 'Lost' }] }],
    ['attempt.submit', { testId, answers: [] }],
    ...times(6, (place) => write(place % 2 ? 'attempt.submit' : 'attempt.save', `After ${place}`)),
  ])
  expect(results.map(({ status }) => status)).toEqual([
    ...Array(8).fill(200),
    400,
    200,
    ...Array(6).fill(409),
  ])
  expect(copiesOfLong(results)).toBeLessThan(11)
  const review = await teacher.get(`/attempts/${results.at(-1).attempt.id}/review`)
  expect(review.answers[0].text).toBe('Draft 7')
  expect(review.otherAnswers.map(({ answers }) => answers[0].text)).toEqual(['After 5'])
})

test('repeated progress is answered with the long practice answers once', async () => {
  const { student, teacher, group } = await startSitting()
  const questions = tenEssays()
  const blocks = questions.map(questionBlock)
  const { id: classId } = await publishClass(teacher, [group], { questions, blocks })
  await student.post('/progress', {
    classId,
    completedBlockIds: [],
    answers: longAnswers(questions),
  })
  const results = await sync(
    student,
    times(20, () => ['progress', { classId, completedBlockIds: [] }]),
  )
  expect(copiesOfLong(results)).toBeLessThan(11)
  expect(results.at(-1).progress.answers).toHaveLength(10)
})

test('a batch that names many large attempts is answered in part, and the rest when sent again', async () => {
  const { student, teacher, group } = await startSitting()
  const starts: Entry[] = []
  for (let made = 0; made < 3; made++) {
    const { id: testId, questions } = await publishTest(teacher, [group], {
      questions: tenEssays(),
    })
    await sync(student, [['attempt.save', { testId, answers: longAnswers(questions) }]])
    starts.push(['attempt.start', { testId }])
  }
  expect((await sync(student, starts)).map(({ status }) => status)).toEqual([200, 200, 503])
  expect(await sync(student, starts.slice(2))).toMatchObject([{ status: 200 }])
})

async function withDevices() {
  const room = await startSitting()
  const download: Entry = ['download', { itemId: room.testId, downloaded: true }]
  const stored = async (table: 'devices' | 'deviceDownloads') =>
    (await room.network.scope.from(table).select('deviceId').execute()).map((row) => row.deviceId)
  return { ...room, download, stored }
}

test("a student's devices are capped, and one that holds a download is the last to go", async () => {
  const { student, clock, download, stored } = await withDevices()
  const syncFromMany = async (name: string, entries: Entry[]) => {
    for (let number = 0; number < 25; number++) {
      clock.advance(1000)
      await sync(student, entries, `${name}-${number}`)
    }
  }
  await sync(student, [download], 'phone')
  await syncFromMany('browser', [])
  expect(await stored('devices')).toHaveLength(20)
  expect(await stored('devices')).toEqual(expect.arrayContaining(['phone', 'browser-24']))

  await syncFromMany('tablet', [download])
  expect(await stored('devices')).toHaveLength(20)
  expect((await stored('deviceDownloads')).sort()).toEqual((await stored('devices')).sort())
})

test('a device that is silent for a year is forgotten, with its downloads', async () => {
  const { student, wait, download, stored } = await withDevices()
  await sync(student, [download], 'lost')
  await wait(2 * DAY_MS)
  await sync(student, [download], 'phone')
  await wait(364 * DAY_MS)
  expect(await stored('devices')).toEqual(['phone'])
  expect(await stored('deviceDownloads')).toEqual(['phone'])
})
