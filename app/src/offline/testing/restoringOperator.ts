import type { RecoveredWork } from '@hybrid-school/core'
import type { StandIn } from '../../testing/standIn'
import type { Dice } from './dice'
import { Phone } from './phone'

const LONGEST_GAP_DAYS = 8

interface Plan {
  backupDay: number
  restoreDay: number
  restore?: () => Promise<void>
}

/**
 * Someone who restores the server twice a month, each time from the backup of a random earlier night.
 * The two gaps may overlap, so the second backup can be older than the first, or from a lost stretch.
 */
export class RestoringOperator {
  private readonly plans: Plan[]
  private readonly orphans: { phone: Phone; seen: unknown }[] = []

  constructor(
    private readonly server: StandIn,
    private readonly roll: Dice,
    days: number,
  ) {
    const first = 1 + roll.below(days - 1)
    this.plans = [first, Math.min(first + roll.below(LONGEST_GAP_DAYS), days - 1)].map((day) => ({
      restoreDay: day,
      backupDay: Math.max(0, day - roll.below(LONGEST_GAP_DAYS)),
    }))
  }

  /** Whether what staff do on this day will be lost. */
  willUndo(day: number) {
    return this.plans.some(({ backupDay, restoreDay }) => backupDay <= day && day <= restoreDay)
  }

  async morning(day: number) {
    for (const plan of this.plans.filter(({ backupDay }) => backupDay === day)) {
      plan.restore = await this.server.backUpInMemory(this.server.services)
    }
  }

  async night(day: number) {
    for (const { restore } of this.plans.filter(({ restoreDay }) => restoreDay === day)) {
      await this.sitTestThatWillBeLost()
      await restore!()
    }
  }

  /** Each student's answer to a lost test is there once, under their name and beside its question. */
  async expectOrphansKept() {
    for (const { phone } of this.orphans) await phone.goOnline()
    const kept: RecoveredWork[] = (await this.server.teacher.get('/recovered-work')).items
    const found = kept.map(({ studentId, itemId, answers }) => ({
      studentId,
      itemId,
      answers: answers.map(({ prompt, answer }) => [prompt, answer]),
    }))
    expect(found).toHaveLength(this.orphans.length)
    expect(found).toEqual(expect.arrayContaining(this.orphans.map(({ seen }) => seen)))
  }

  /** The submission is acknowledged, or is still on the phone when the server goes back. */
  private async sitTestThatWillBeLost() {
    const { server, roll } = this
    const options = ['1/2', '1/3', '1/4']
    const questions = [server.singleChoice('Which is smallest?', options, 2)]
    const { id } = await server.publishTest(server.teacher, [server.group], { questions })
    const student = roll.pick(server.students)
    const phone = await new Phone(server, student).launch()
    const test = await phone.work.startTest(id)
    if (roll.next() < 0.5) phone.goOffline()
    const choice = roll.below(options.length)
    await phone.work.submitTest(id, [{ questionId: test.questions[0]!.id, choice: [choice] }])
    await phone.idle()
    const answers = [['Which is smallest?', options[choice]]]
    this.orphans.push({ phone, seen: { studentId: student.id, itemId: id, answers } })
  }
}
