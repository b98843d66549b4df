import type { Analytics, Test } from '@hybrid-school/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { fromJson } from '../../platform/db/columns'
import { essay, publishTest, singleChoice } from '../../testing/content'
import { addClassroom, type TestNetwork } from '../../testing/people'
import { startTestServer } from '../../testing/testServer'
import { HOUR, sync } from '../attempts/testing/sitting'

const upTo = (max: number) => fc.integer({ min: 0, max })
const step = fc.record({
  kind: fc.constantFrom(
    ...['submit', 'submit', 'submit', 'late', 'override', 'rekey', 'setAside', 'accept'],
    ...['move', 'toggle', 'look', 'look', 'wait'],
  ),
  student: upTo(3),
  test: upTo(1),
  value: upTo(3),
})

type Filter = Record<string, string>

const SUBJECTS = ['Maths', 'Science']

const rounded = (value: number) => Math.round(value * 10 + 1e-7) / 10

/** Counts from the attempts themselves, with none of the product's own rules. */
async function recount(
  { scope }: TestNetwork,
  schoolId: string | undefined,
  { from, subject }: Filter,
) {
  const rows = await scope
    .from('attempts')
    .innerJoin('users', 'users.id', 'studentId')
    .innerJoin('items', 'items.id', 'testId')
    .select(['studentId', 'schoolId', 'scores', 'questions', 'passThreshold'])
    .where('active', '=', 1)
    .where('state', 'in', ['graded', 'awaitingReview'])
    .where('finishedAt', '>=', from ? Date.parse(from) : 0)
    .$if(!!subject, (query) => query.where('subject', '=', subject!))
    .execute()
  const topics: Record<string, Record<string, [number, number, number]>> = {}
  for (const row of rows.filter((row) => !schoolId || row.schoolId === schoolId)) {
    for (const { id, topic, points } of fromJson(row.questions)) {
      const score = fromJson(row.scores)[id]
      if (typeof score !== 'number') continue
      const [earned, possible, pass] = (topics[topic] ??= {})[row.studentId] ?? [0, 0, 0]
      const weighted = pass + row.passThreshold * points
      topics[topic][row.studentId] = [earned + score, possible + points, weighted]
    }
  }
  return Object.entries(topics)
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([topic, students]) => {
      const all = Object.values(students)
      return {
        topic,
        assessed: all.length,
        averagePercent: rounded(all.reduce((sum, [e, p]) => sum + (100 * e) / p, 0) / all.length),
        inDifficulty: all.filter(([e, p, pass]) => rounded((100 * e) / p) < rounded(pass / p))
          .length,
      }
    })
}

test('stored roll-ups equal a plain recount after any mix of changes', async () => {
  const { addNetwork, clock, app } = await startTestServer()
  const topicsCompared = { whole: 0, filtered: 0 }
  let comparisons = 0
  const holds = fc.asyncProperty(
    fc.array(step, { minLength: 20, maxLength: 30 }),
    async (steps) => {
      const network = await addNetwork()
      const { admin } = network
      const schools = [network.school, await network.addSchool('Valley School')]
      const { teacher, students, group } = await addClassroom(network, 4)
      const tests: Test[] = []
      for (const keywords of [[], [{ term: 'half', weight: 1 }]]) {
        const questions = [
          singleChoice('Which?', ['a', 'b'], 1, { topic: 'angles', points: 2 }),
          essay('Why?', keywords, { topic: 'ratios', points: 3 }),
        ]
        tests.push(
          await publishTest(teacher, [group], {
            questions,
            subject: SUBJECTS[tests.length],
            dueAt: clock.in(3 * HOUR),
          }),
        )
        for (const student of students) await student.get(`/tests/${tests.at(-1)!.id}`)
      }
      const began = clock.in(0)

      const from = clock.in(HOUR)
      const filters: Filter[] = [
        { from },
        { subject: 'Maths' },
        { subject: 'Science' },
        { from, subject: 'Science' },
      ]

      async function compareView(path: string, schoolId: string | undefined, filter: Filter) {
        const query = new URLSearchParams(filter)
        const view: Analytics = await admin.get(`${path}?${query}`)
        const { topics } = view
        const students = `${path}/students?${query}`
        expect((await admin.get(students)).total).toBe(view.assessed)
        expect((await admin.get(`${students}&only=inDifficulty`)).total).toBe(view.inDifficulty)
        topics.sort((a, b) => a.topic.localeCompare(b.topic))
        expect(topics).toMatchObject(await recount(network, schoolId, filter))
        const difficulty = `${path}/difficulty?${query}`
        const flags = topics.reduce((sum, { inDifficulty }) => sum + inDifficulty, 0)
        expect((await admin.get(difficulty)).items).toHaveLength(flags)
        for (const { topic, inDifficulty } of topics) {
          expect((await admin.get(`${difficulty}&topic=${topic}`)).total).toBe(inDifficulty)
        }
        topicsCompared[query.size > 0 ? 'filtered' : 'whole'] += topics.length
      }

      async function compare() {
        for (const schoolId of [undefined, ...schools.map(({ id }) => id)]) {
          const path = schoolId
            ? `/analytics/school/${schoolId}`
            : `/analytics/network/${network.id}`
          expect(await admin.get(`${path}?from=2000-01-01`)).toEqual(await admin.get(path))
          const filter = filters[comparisons++ % filters.length]!
          for (const each of [{}, filter]) await compareView(path, schoolId, each)
        }
      }

      for (const { kind, value, ...which } of steps) {
        const [student, { id: testId, questions }] = [students[which.student]!, tests[which.test]!]
        const [objective, written] = [questions[0]!, questions[1]!]
        const attempts = await network.scope
          .from('attempts')
          .innerJoin('users', 'users.id', 'studentId')
          .innerJoin('items', 'items.id', 'testId')
          .select('attempts.id')
          .orderBy('startedAt')
          // The clock stands still, and ties left to random ids would make each run another mix.
          .orderBy('displayName')
          .orderBy('subject')
          .execute()
        const attempt = `/attempts/${attempts[which.student % attempts.length]?.id}`
        // A refusal, such as for an attempt that does not exist, is part of the mix.
        const change = async (method: 'POST' | 'PATCH', path: string, body = {}) =>
          expect((await admin.send(method, path, body)).status).toBeLessThan(500)
        if (kind === 'submit' || kind === 'late') {
          const answers = [
            { questionId: objective.id, choice: [value % 2] },
            { questionId: written.id, text: value > 1 ? 'half' : 'whole' },
          ]
          const finishedAt = kind === 'late' ? began : clock.in(0)
          const entry = { testId, answers, startedAt: began, finishedAt }
          const { status } = await student.send('GET', '/home')
          if (status === 200) await sync(student, [['attempt.submit', entry]])
        } else if (kind === 'override') {
          await change('POST', `${attempt}/review`, { scores: { [written.id]: value } })
        } else if (kind === 'rekey') {
          const fixed = {
            ...objective,
            correct: [value % 2],
            topic: value > 1 ? 'ratios' : 'angles',
          }
          const fields = { questions: [fixed, written], passThreshold: 40 + 10 * value }
          await teacher.patch(`/tests/${testId}`, fields)
        } else if (kind === 'setAside') await change('POST', `${attempt}/set-aside`)
        else if (kind === 'accept') await change('POST', `${attempt}/accept`)
        else if (kind === 'move') {
          await change('PATCH', `/users/${student.id}`, { schoolId: schools[value % 2]!.id })
        } else if (kind === 'toggle')
          await admin.patch(`/users/${student.id}`, { active: value > 0 })
        else if (kind === 'look') await compare()
        else {
          clock.advance(2 * HOUR)
          await app.jobs.runDue()
        }
      }
      await compare()
    },
  )
  await fc.assert(holds, { seed: 11, numRuns: 12, endOnFailure: true })
  expect(topicsCompared.whole).toBeGreaterThan(50)
  expect(topicsCompared.filtered).toBeGreaterThan(25)
}, 180_000)
