import { describe, expect, test } from 'vitest'
import { toJson } from '../../platform/db/columns'
import { Scope } from '../../platform/db/scope'
import { essay } from '../../testing/content'
import { changeItem } from '../items/save'
import { FULL_MARKS, HOUR, MINUTE, startSitting, sync } from './testing/sitting'

const LAST_YEAR = -365 * 24 * HOUR

async function inMidTest(options = {}) {
  const room = await startSitting({ dueIn: HOUR, ...options })
  const path = `/attempts/${(await room.start()).id}`
  await room.student.patch(path, { answers: room.answers([1]) })
  const setDue = (inMs: number) =>
    room.teacher.patch(`/tests/${room.testId}`, { dueAt: room.clock.in(inMs) })
  return { ...room, path, setDue }
}

describe('a due date of last year, put right', () => {
  test('leaves a sitting in progress, and tells the student of both changes', async () => {
    const { student, path, setDue, wait, answers, notices } = await inMidTest()
    await setDue(LAST_YEAR)
    await wait(20_000)
    await student.patch(path, { answers: answers([1], [0]) })
    const { dueAt } = await setDue(HOUR)
    expect(await student.get(path)).toMatchObject({
      state: 'inProgress',
      syncedLate: false,
      deadlineAt: dueAt,
      answers: answers([1], [0]),
    })
    expect(await notices()).toEqual(['test_resumed', 'test_stopped'])
  })

  test('makes what was handed in meanwhile count, on time', async () => {
    const room = await inMidTest()
    await room.setDue(LAST_YEAR)
    await room.student.post(`${room.path}/submit`, { answers: room.answers(...FULL_MARKS) })
    await room.wait(20_000)
    const { dueAt } = await room.setDue(HOUR)
    expect(await room.student.get(room.path)).toMatchObject({
      totalPercent: 100,
      holdReason: null,
      syncedLate: false,
      deadlineAt: dueAt,
      decision: 'deadlineMoved',
    })
    expect(await room.figures()).toMatchObject([{ averagePercent: 100 }])
    expect((await room.notices())[0]).toBe('work_accepted')
  })
})

test.each([
  ['is still late', 1.5 * HOUR, {}, { holdReason: 'finishedLate', syncedLate: true }],
  ['was finished by then', 2.5 * HOUR, {}, { totalPercent: 30, syncedLate: true }],
  [
    'has only a doubtful clock',
    2.5 * HOUR,
    { timeUnverified: true },
    { holdReason: 'timeUnverified' },
  ],
  ['arrived by then', 4 * HOUR, { timeUnverified: true }, { totalPercent: 30, syncedLate: false }],
])('with a later deadline, late work that %s is judged so', async (_how, due, claims, verdict) => {
  const room = await inMidTest()
  const dueAt = room.clock.in(due)
  await room.wait(2 * HOUR)
  const queued = room.finishOffline([], claims)
  await room.wait(HOUR)
  await sync(room.student, [queued])
  await room.teacher.patch(`/tests/${room.testId}`, { dueAt })
  expect(await room.student.get(room.path)).toMatchObject({ ...verdict, deadlineAt: dueAt })
})

test("a moved deadline neither holds work that counts nor overrules a teacher's decision", async () => {
  const room = await inMidTest({ students: 2 })
  const other = `/attempts/${(await room.start(room.students[1])).id}`
  await room.wait(2 * HOUR)
  await room.student.post(`${room.path}/submit`, { answers: [] })
  await room.students[1].post(`${other}/submit`, { answers: [] })
  await room.teacher.post(`${room.path}/accept`)
  await room.teacher.post(`${other}/set-aside`)
  for (const due of [LAST_YEAR, -30 * MINUTE, HOUR]) {
    await room.setDue(due)
    expect((await room.teacher.get(room.path)).totalPercent).toBe(30)
    expect((await room.teacher.get(other)).holdReason).toBe('setAside')
  }
})

test.each([
  ['deleted', 'DELETE', undefined, 'test_stopped', { holdReason: 'provisional' }],
  ['closed', 'PATCH', { status: 'closed' }, 'test_stopped', { holdReason: 'provisional' }],
  ['unassigned', 'PATCH', { groupIds: [] }, 'test_withdrawn', { unassigned: true }],
] as const)(
  'a test %s in mid-sitting tells those sitting it, who can still open their unmarked work',
  async (_how, method, change, notice, standing) => {
    const room = await inMidTest({ students: 2 })
    await room.teacher.send(method, `/tests/${room.testId}`, change)
    await room.wait(2 * MINUTE)
    expect(await room.notices()).toEqual([notice])
    expect(await room.notices(room.students[1])).toEqual([])
    expect((await room.student.get(`/tests/${room.testId}`)).questions).toHaveLength(3)
    expect((await room.student.get('/attempts')).items).toMatchObject([
      { ...standing, totalPercent: null, answers: room.answers([1]) },
    ])
  },
)

describe('a regrade', () => {
  const keywords = (term: string) => [{ term, weight: 1 }]

  /** The first essay has a stored score that today's rules would not give, as after an upgrade. */
  async function withOldMarks(students = 1) {
    const questions = ['water', 'oxigen', 'soil'].map((term) =>
      essay('Why?', keywords(term), { points: 10 }),
    )
    const room = await startSitting({ questions, students })
    const given = room.answers('water', 'oxygen', 'soil')
    const [first, second, third] = room.test.questions
    await Promise.all(room.students.map((student) => room.take(given, student)))
    const scores = toJson({ [first.id]: 5, [second.id]: 0, [third.id]: 10 })
    await room.network.scope.update('attempts').set({ scores, totalPercent: 50 }).execute()
    const fixed = { questions: [first, { ...second, keywords: keywords('oxygen') }, third] }
    const attempts = async () => (await room.teacher.get('/attempts?limit=100')).items
    return { ...room, fixed, attempts, third }
  }

  test('marks only the question that changed, and tells the student', async () => {
    const { teacher, testId, fixed, attempts, notices, clock, figures } = await withOldMarks()
    await teacher.patch(`/tests/${testId}`, fixed)
    expect(await attempts()).toMatchObject([
      { scorePerQuestion: [5, 10, 10], totalPercent: 83.3, regradedAt: clock.in(0) },
    ])
    expect(await figures()).toMatchObject([{ averagePercent: 83.3 }])
    expect(await notices()).toEqual(['work_regraded'])
  })

  test('marks nothing for a new threshold, which the figures follow', async () => {
    const { teacher, testId, attempts, notices, figures } = await withOldMarks()
    await teacher.patch(`/tests/${testId}`, { passThreshold: 40 })
    expect(await attempts()).toMatchObject([{ scorePerQuestion: [5, 0, 10], regradedAt: null }])
    expect(await figures()).toMatchObject([{ averagePercent: 50, inDifficulty: 0 }])
    expect(await notices()).toEqual([])
  })

  test("is not set off by a teacher's score for another essay", async () => {
    const { teacher, attempts, third } = await withOldMarks()
    const [{ id }] = await attempts()
    const review = await teacher.post(`/attempts/${id}/review`, { scores: { [third.id]: 7 } })
    expect(review.answers[0].automaticScore).toBe(5)
    expect(await attempts()).toMatchObject([{ scorePerQuestion: [5, 0, 7] }])
  })

  test('is no part of the write that saves the test, and is finished after a kill', async () => {
    const room = await withOldMarks(12)
    const { teacher, testId, fixed, attempts, network, services } = room
    const caller = {
      id: teacher.id,
      networkId: network.id,
      schoolId: null,
      role: 'teacher',
    } as const
    const totals = async () => new Set((await attempts()).map(({ totalPercent }) => totalPercent))

    // The process dies straight after this write, and another edit follows before any marking.
    await changeItem(new Scope(services, caller), 'test', testId, fixed)
    await changeItem(new Scope(services, caller), 'test', testId, { passThreshold: 40 })
    expect(await totals()).toEqual(new Set([50]))
    await room.wait(MINUTE)
    expect(await totals()).toEqual(new Set([83.3]))
    expect(await room.figures()).toMatchObject([{ averagePercent: 83.3, assessed: 12 }])
  })

  test('gives the last key to all, among overlapping edits and submissions', async () => {
    const room = await startSitting({ students: 30 })
    const [single, ...rest] = room.test.questions
    const take = (student) => room.take(room.answers([0]), student)
    const edit = (change) => room.teacher.patch(`/tests/${room.testId}`, change)
    await Promise.all(room.students.slice(0, 20).map(take))
    await Promise.all([
      edit({ questions: [{ ...single, correct: [0] }, ...rest] }),
      ...room.students.slice(20).map(take),
      edit({ passThreshold: 20 }),
    ])
    expect(await room.figures()).toMatchObject([
      { averagePercent: 30, assessed: 30, inDifficulty: 0 },
    ])
  })
})
