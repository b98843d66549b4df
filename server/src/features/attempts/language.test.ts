import { expect, test } from 'vitest'
import { essay } from '../../testing/content'
import { HOUR, startSitting, sync } from './testing/sitting'

test("numbers in essays are read in the network's language, wherever work is marked", async () => {
  const questions = [essay('How many?', [{ term: '1200', weight: 1 }], { points: 10 })]
  const room = await startSitting({ students: 3, dueIn: HOUR, questions })
  const { teacher, students, take, answers, testId } = room
  const percentOf = async ({ id }) => (await teacher.get(`/attempts/${id}`)).totalPercent

  const inEnglish = await take(answers('About 1,200.'), students[0])
  await room.network.admin.patch('/network', { language: 'pt-BR' })
  const inPortuguese = await take(answers('Cerca de 1.200.'), students[1])
  expect([await percentOf(inEnglish), await percentOf(inPortuguese)]).toEqual([100, 100])
  const review = await teacher.get(`/attempts/${inPortuguese.id}/review`)
  expect(review.answers[0].keywords[0].spans).toEqual([{ start: 9, end: 14 }])

  await room.download(students[2])
  await room.wait(2 * HOUR)
  await sync(students[2], [room.finishOffline(answers('1.200'))])
  const [late] = (await students[2].get(`/attempts?testId=${testId}`)).items
  await teacher.post('/attempts/accept', { attemptIds: [late.id] })
  expect(await percentOf(late)).toBe(100)

  const keywords = [{ term: '1.2', weight: 1 }]
  await teacher.patch(`/tests/${testId}`, { questions: [{ ...room.test.questions[0], keywords }] })
  expect([await percentOf(inEnglish), await percentOf(inPortuguese)]).toEqual([100, 0])
})
