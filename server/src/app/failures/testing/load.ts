import { randomUUID } from 'node:crypto'
import type { Answer, Attempt, Page, Summary, Test } from '@hybrid-school/core'
import { expect } from 'vitest'
import type { SampleSchool } from '../../../../../scripts/lib/sample-school'
import { essay, singleChoice } from '../../../testing/parts'
import type { ApiUser } from '../../../testing/processes'

const TOPICS = ['angles', 'fractions', 'ratios']

/** The code of our own error, or `no reply`. */
type Failure = string

interface Sitter {
  user: ApiUser
  /** Through a phone's queue, or by the attempts' own routes. */
  queues: boolean
  /** Every answer that the server has acknowledged, in order. None of them is ever sent again. */
  acknowledged: Answer[]
}

const questions = () => [
  singleChoice('Which?', ['a', 'b'], 1, { topic: TOPICS[0] }),
  singleChoice('And which?', ['a', 'b'], 1, { topic: TOPICS[1] }),
  essay('Why?', [{ term: 'half', weight: 1 }], { topic: TOPICS[2] }),
]

const isRight = ({ choice, text }: Answer) => choice?.[0] === 1 || !!text?.startsWith('half')

/** Students who sit one test after another, an answer to a request, and remember what was acknowledged. */
export function studentLoad(school: SampleSchool) {
  const tests: Test[] = []
  const sitters: Sitter[] = school.students.map((user, place) => ({
    user,
    queues: place % 2 === 0,
    acknowledged: [],
  }))
  const acknowledgedInAll = () => sitters.flatMap(({ acknowledged }) => acknowledged).length
  const hasWork = ({ acknowledged }: Sitter) => acknowledged.length < tests.length * TOPICS.length

  async function deliver({ user, queues }: Sitter, testId: string, answer: Answer, last: boolean) {
    const answers = [answer]
    if (queues) {
      const kind = last ? 'attempt.submit' : 'attempt.save'
      const entries = [{ id: randomUUID(), kind, body: { testId, answers } }]
      const { body } = await user.send('POST', '/sync', { deviceId: 'phone', entries })
      return body.code ?? body.results[0].error?.code
    }
    const started = await user.send('POST', '/attempts', { testId })
    if (started.body.code) return started.body.code
    const path = `/attempts/${started.body.id}${last ? '/submit' : ''}`
    return (await user.send(last ? 'POST' : 'PATCH', path, { answers })).body.code
  }

  async function answerNext(sitter: Sitter): Promise<Failure | undefined> {
    const step = sitter.acknowledged.length
    const test = tests[Math.floor(step / TOPICS.length)]!
    const { id: questionId } = test.questions[step % TOPICS.length]!
    const right = (step * 7) % 11 < sitters.indexOf(sitter) % 12
    const last = step % TOPICS.length === TOPICS.length - 1
    const answer = last
      ? { questionId, text: `${right ? 'half' : 'whole'} ${step}` }
      : { questionId, choice: [Number(right)] }
    const failure = await deliver(sitter, test.id, answer, last).catch(() => 'no reply')
    // A submission whose reply was lost is acknowledged by the refusal of its repeat.
    if (failure && failure !== 'already_submitted') return failure
    sitter.acknowledged.push(answer)
  }

  /** Everyone works until they fail or run out, while a teacher's view keeps the roll-ups moving. */
  async function work(afterEach = () => {}) {
    const failures = new Set<Failure>()
    const working = sitters.map(async (sitter, place) => {
      while (hasWork(sitter)) {
        const failure = await answerNext(sitter)
        if (failure) return void failures.add(failure)
        afterEach()
        if (place > 0) continue
        const view = await school.teacher
          .send('GET', `/analytics/school/${school.id}`)
          .catch(() => null)
        if (view?.body.code) failures.add(view.body.code)
      }
    })
    await Promise.all(working)
    return [...failures]
  }

  /** Calls `strike` in mid-work, after so many more answers, and gives the failures that it caused. */
  async function strikeAfter(answers: number, strike: () => unknown) {
    const target = acknowledgedInAll() + answers
    while (tests.length * TOPICS.length * sitters.length < target + 5 * sitters.length) {
      tests.push(await school.publishTest({ questions: questions() }))
    }
    let struck: Promise<unknown> | undefined
    const failures = await work(() => {
      if (acknowledgedInAll() >= target) struck ??= Promise.resolve(strike())
    })
    expect(struck, `Failed before the strike: ${failures}`).toBeDefined()
    await struck
    return failures
  }

  /** Each topic's figures, counted from what the students sent and not from anything stored. */
  const recount = () =>
    TOPICS.map((topic, place) => {
      const percents = sitters.map(({ acknowledged }) => {
        const given = acknowledged.filter((_, step) => step % TOPICS.length === place)
        return (100 * given.filter(isRight).length) / given.length
      })
      const mean = percents.reduce((sum, percent) => sum + percent) / percents.length
      return {
        topic,
        assessed: percents.length,
        averagePercent: Math.round(mean * 10 + 1e-7) / 10,
        inDifficulty: percents.filter((percent) => percent < 59.95).length,
      }
    })

  /** Lets everyone finish, then checks every answer and the figures of each scope. */
  async function expectNothingLost() {
    expect(await work()).toEqual([])
    for (const { user, acknowledged } of sitters) {
      const { items } = await user.get<Page<Attempt>>('/attempts?limit=500')
      expect(items.map(({ state }) => state)).toEqual(tests.map(() => 'graded'))
      const stored = items.flatMap(({ answers }) => answers)
      expect(stored).toHaveLength(acknowledged.length)
      expect(stored).toEqual(expect.arrayContaining(acknowledged))
    }
    const { admin, group } = school
    const scopes = [
      `group/${group.id}`,
      `school/${school.id}`,
      `network/${admin.membership!.networkId}`,
    ]
    for (const scope of scopes) {
      const { topics } = await admin.get<Summary>(`/analytics/${scope}`)
      topics.sort((a, b) => a.topic.localeCompare(b.topic))
      expect(topics, scope).toMatchObject(recount())
    }
  }

  return { strikeAfter, expectNothingLost }
}
