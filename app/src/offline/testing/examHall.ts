import {
  isTestClosed,
  markAttempt,
  mergeAnswers,
  turnOf,
  windowOf,
  type Answer,
  type Attempt,
  type HomeItem,
  type Test,
} from '@hybrid-school/core'
import { itemsOn } from '../../api/home'
import type { StandIn } from '../../testing/standIn'
import { outdatedAttempts } from '../engine/outdated'
import { testWork } from '../overlay'
import { withOwnTerms } from '../ownTerms'
import { testRef } from '../records'
import { unsealTest } from '../unseal'
import type { Dice } from './dice'
import { downloadTest } from './downloadTest'
import { DAY, MINUTE, type Phone } from './phone'

/** One student's download of one test, and what the app told them was saved, by attempt. */
interface Desk {
  student: StandIn['student']
  test: Test
  copy: Test
  given: Map<number, Answer[]>
}

type Persist = (phone: Phone, action: () => Promise<unknown>) => Promise<void>

const byQuestion = (answers: Answer[]) =>
  Object.fromEntries(answers.map(({ questionId, choice }) => [questionId, choice]))

/** Two sealed tests, one of them timed, and a teacher who gives more time, reopenings and retakes. */
export class ExamHall {
  private readonly tests: Test[] = []
  private readonly desks = new Map<Phone, Desk[]>()

  constructor(
    private readonly server: StandIn,
    private readonly roll: Dice,
    private readonly persist: Persist,
  ) {}

  async publish() {
    const { teacher, group, clock, singleChoice } = this.server
    for (const timing of [{ timeLimitMin: 10 }, { dueAt: clock.in(12 * DAY) }]) {
      const questions = [0, 1, 2].map((key) => singleChoice('Which?', ['a', 'b', 'c'], key))
      const fields = { questions, sealed: true, ...timing }
      this.tests.push(await this.server.publishTest(teacher, [group], fields))
    }
    return this
  }

  async download(phone: Phone, student: StandIn['student']) {
    const desks: Desk[] = []
    for (const test of this.tests) {
      const copy = await downloadTest(phone, student, test.id)
      expect(copy.questions).toEqual([])
      desks.push({ student, test, copy, given: new Map() })
    }
    this.desks.set(phone, desks)
  }

  /** One lesson, in whatever network the phone has at the time. */
  async visit(phone: Phone, teacherIsIn: boolean) {
    const { roll } = this
    const desks = this.desks.get(phone)
    if (!desks) return
    const desk = roll.pick(desks)
    if (teacherIsIn && roll.next() < 0.6) await this.arrange(desk)
    if (!phone.alive) await phone.launch()
    if (roll.next() < 0.3) phone.writesLeft = roll.below(6)
    if (phone.fate() === 'delivered') await this.hearHome(phone, desk)
    for (let steps = 2 + roll.below(4); steps > 0; steps--) {
      await this.persist(phone, () => this.step(phone, desk))
      if (roll.next() < 0.3) this.server.clock.advance(4 * MINUTE)
      await phone.idle()
      if (!phone.alive) await phone.launch()
      await this.persist(phone, () => phone.work.submitOverdueTests())
    }
    await phone.idle()
    phone.writesLeft = Infinity
  }

  async expectEachAttemptOnce() {
    for (const desk of [...this.desks.values()].flat()) {
      const attempts = await this.attemptsOf(desk)
      const stored = attempts.map((row) => [row.attemptNumber, byQuestion(row.answers)])
      expect(stored).toEqual([...desk.given].map(([number, given]) => [number, byQuestion(given)]))
      expect(attempts.filter(({ holdReason }) => holdReason === 'timedAndLate')).toEqual([])

      const counted = attempts.findLast(({ state }) => state === 'graded')
      const mark =
        counted && markAttempt(desk.test.questions as never, counted.answers).totalPercent
      const view = `/analytics/student/${desk.student.id}?testId=${desk.test.id}`
      expect((await this.server.teacher.get(view)).topics[0]?.averagePercent).toBe(mark)
    }
  }

  /** Each is asked for twice at times, as after a lost reply. */
  private async arrange(desk: Desk) {
    const { teacher, clock } = this.server
    const latest = (await this.attemptsOf(desk)).at(-1)
    const time = desk.test.timeLimitMin
      ? { extraTimeMin: 1 + this.roll.below(10) }
      : { dueAt: clock.in(13 * DAY) }
    const isOver = latest && latest.state !== 'inProgress' && !latest.retakeAllowedAt
    const path = isOver
      ? `/attempts/${latest.id}/${this.roll.pick(['reopen', 'retake'])}`
      : `/tests/${desk.test.id}/extensions`
    const give = () => teacher.post(path, isOver ? {} : { studentId: desk.student.id, ...time })
    await give()
    if (this.roll.next() < 0.3) await give()
  }

  /** What the engine does when Home arrives. */
  private async hearHome(phone: Phone, desk: Desk) {
    const home: HomeItem[] = itemsOn(await desk.student.get('/home'))
    const listed = home.find(({ itemId }) => itemId === desk.test.id)
    if (!listed) return
    desk.copy = withOwnTerms(desk.copy, listed)
    if (outdatedAttempts([listed], phone.records).length === 0) return
    await phone.work.refresh(testRef(desk.test)).catch(() => undefined)
  }

  private async step(phone: Phone, { test, copy, given }: Desk) {
    const state = testWork(phone.records, test.id)
    const now = phone.work.clock.now()
    const numberNow = () => turnOf(phone.records.sitting[test.id]!).attemptNumber
    if (state.stage === 'notStarted' && isTestClosed(windowOf(copy), now)) return
    if (state.stage === 'notStarted' || state.stage === 'startedElsewhere') {
      await phone.work.startDownloadedTest(
        (await unsealTest(copy, test.startCode!))!,
        test.startCode,
      )
      return void given.set(numberNow(), given.get(numberNow()) ?? [])
    }
    if (state.stage !== 'sitting') return
    const attemptNumber = numberNow()
    expect(byQuestion(state.answers)).toEqual(byQuestion(given.get(attemptNumber)!))
    if (!state.stopped && now >= (state.deadlineAt ?? Infinity)) return
    if (state.stopped || this.roll.next() < 0.35) return phone.work.submitTest(test.id)
    const answer = { questionId: this.roll.pick(test.questions).id, choice: [this.roll.below(3)] }
    // A student whose app dies under their finger gives the same answer again.
    await this.persist(phone, () => phone.work.saveAnswers(test.id, [answer]))
    given.set(attemptNumber, mergeAnswers(given.get(attemptNumber)!, [answer]))
  }

  private async attemptsOf({ student, test }: Desk) {
    const attempts: Attempt[] = (await student.get(`/attempts?testId=${test.id}`)).items
    return attempts.sort((a, b) => a.attemptNumber! - b.attemptNumber!)
  }
}
