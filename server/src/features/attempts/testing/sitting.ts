import { randomUUID } from 'node:crypto'
import type { Answer, SyncResult } from '@hybrid-school/core'
import { startClassroom } from '../../../testing/classroom'
import { essay, multiChoice, publishTest, singleChoice } from '../../../testing/content'
import type { TestUser } from '../../../testing/people'

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE

export type Entry = [kind: string, body: object]

/** Sends a device's queue, and gives the result of each entry. */
export async function sync(student: TestUser, entries: Entry[], deviceId = 'phone') {
  const { results } = await student.post('/sync', {
    deviceId,
    entries: entries.map(([kind, body]) => ({ id: randomUUID(), kind, body })),
  })
  return results as SyncResult[]
}

/** 20 points: a single choice (key 1), a multiple choice (key 0 and 2) and a keyword essay. */
export const mixedQuestions = () => [
  singleChoice('What is 1/4 + 2/4?', ['3/8', '3/4'], 1, { points: 6 }),
  multiChoice('Which equal a half?', ['2/4', '2/3', '3/6', '3/4'], [0, 2], { points: 4 }),
  essay(
    'What does a plant need?',
    [
      { term: 'sunlight', weight: 2 },
      { term: 'water', weight: 1 },
      { term: 'carbon dioxide', weight: 1 },
    ],
    { points: 10, modelAnswer: 'Sunlight, water and carbon dioxide.' },
  ),
]

export const FULL_MARKS = [[1], [0, 2], 'sunlight, water, carbon dioxide']

interface SittingOptions {
  students?: number
  dueIn?: number
  timeLimitMin?: number
  questions?: object[]
}

/** A classroom with one published test. */
export async function startSitting({ students, dueIn, ...fields }: SittingOptions = {}) {
  const room = await startClassroom(students)
  const test = await publishTest(room.teacher, [room.group], {
    questions: mixedQuestions(),
    dueAt: dueIn === undefined ? null : room.clock.in(dueIn),
    ...fields,
  })
  const testId = test.id

  /** Picks or essays, in the order of the questions. */
  const answers = (...replies: (number[] | string)[]): Answer[] =>
    replies.map((reply, place) => ({
      questionId: test.questions[place]!.id,
      ...(typeof reply === 'string' ? { text: reply } : { choice: reply }),
    }))
  const start = (student = room.student) => student.post('/attempts', { testId })

  return {
    ...room,
    test,
    testId,
    answers,
    start,
    async take(given: Answer[], student = room.student) {
      const { id } = await start(student)
      return student.post(`/attempts/${id}/submit`, { answers: given })
    },
    async download(student = room.student) {
      await student.get(`/tests/${testId}`)
      await sync(student, [['download', { itemId: testId, downloaded: true }]])
    },
    /** A submission as a phone would queue it at this moment. */
    finishOffline: (given: Answer[], extra?: object): Entry => [
      'attempt.submit',
      {
        testId,
        answers: given,
        startedAt: room.clock.in(0),
        finishedAt: room.clock.in(0),
        ...extra,
      },
    ],
    /** Lets time pass, and the server's periodic work run. */
    async wait(ms: number) {
      room.clock.advance(ms)
      await room.app.jobs.runDue()
    },
    /** The kinds of the student's notifications, newest first, without the test's first. */
    async notices(student = room.student): Promise<string[]> {
      const { items } = await student.get('/notifications')
      return items
        .map(({ kind }: { kind: string }) => kind)
        .filter((kind: string) => kind !== 'new_work')
    },
    /** The group's topics as its teacher's analytics show them. */
    figures: async () => (await room.teacher.get(`/analytics/group/${room.group.id}`)).topics,
  }
}
