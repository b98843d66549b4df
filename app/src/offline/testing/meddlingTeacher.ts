import type { Attempt, Test } from '@hybrid-school/core'
import type { StandIn } from '../../testing/standIn'
import type { Dice } from './dice'
import { DAY } from './phone'

/** A teacher who changes tests under the students who are sitting them, and changes them back. */
export class MeddlingTeacher {
  private undo: (() => Promise<unknown>) | undefined

  constructor(
    private readonly server: StandIn,
    private readonly roll: Dice,
  ) {}

  /** Makes one mistake with a test, which stands until `putRight`. */
  async slip(test: Test) {
    if (this.undo) return
    const { teacher, group, clock } = this.server
    const path = `/tests/${test.id}`
    const change = (fields: object) => () => this.twice(() => teacher.patch(path, fields))
    const reopen = change({ status: 'published' })
    const [slip, undo] = this.roll.pick([
      [change({ dueAt: clock.in(-365 * DAY) }), change({ dueAt: test.dueAt })],
      [change({ status: 'closed' }), reopen],
      [() => teacher.send('DELETE', path), reopen],
      [change({ groupIds: [] }), change({ groupIds: [group.id] })],
      [change({ questions: test.questions.toReversed() }), undefined],
      [change({ questions: test.questions }), undefined],
    ] as const)
    await slip()
    this.undo = undo
  }

  async putRight() {
    await this.undo?.()
    this.undo = undefined
  }

  /** Declines, sets aside or accepts some of the late work that was handed in. */
  async decide(test: Test) {
    for (const { id, holdReason, finishedAt, syncedLate, decision } of await this.attemptsAt(
      test,
    )) {
      if (!finishedAt || !syncedLate || decision || this.roll.next() < 0.5) continue
      const ruling = this.roll.pick(holdReason ? ['accept', 'decline', 'set-aside'] : ['set-aside'])
      await this.twice(() => this.server.teacher.post(`/attempts/${id}/${ruling}`, {}))
    }
  }

  /** Accepts what was refused, or finished while unassigned. Then nothing that was written may be missing. */
  async relent(tests: Test[]) {
    for (const test of tests) {
      for (const { id, decision, holdReason } of await this.attemptsAt(test)) {
        if (decision || holdReason === 'unassigned')
          await this.server.teacher.post(`/attempts/${id}/accept`, {})
      }
    }
  }

  private async attemptsAt(test: Test) {
    const { teacher, students } = this.server
    const attempts: Attempt[] = (await teacher.get(`/attempts?testId=${test.id}`)).items
    // In an order that the seed decides, not the attempts' random ids.
    return students.flatMap(({ id }) => attempts.filter(({ studentId }) => studentId === id))
  }

  /** As after a lost reply, or a double tap. */
  private async twice(send: () => Promise<unknown>) {
    await send()
    if (this.roll.next() < 0.3) await send()
  }
}
