import { isWithin } from '../../../platform/clock'
import type { RoomScope } from './roomScope'

/** A process that is killed loses at most this much of each student's time. */
const COUNT_EVERY_MS = 15_000

/**
 * Counts the time of the students who are in a room through this process. A row says up to when it
 * has been counted, so someone who is here on two devices is not counted twice.
 */
export class Register {
  private present = new Set<string>()
  private countedAt = 0

  constructor(private readonly scope: RoomScope) {}

  /** Takes all who are in the lesson now. No time counts after `endsAt`. */
  async note(studentIds: string[], endsAt: number) {
    const now = Math.min(this.scope.now(), endsAt)
    const here = new Set(studentIds)
    const isDue = !isWithin(COUNT_EVERY_MS, this.countedAt, now)
    const counted = [...this.present].filter((id) => isDue || !here.has(id))
    const come = [...here].filter((id) => !this.present.has(id))
    if (counted.length + come.length === 0) return

    await this.scope.write(async (scope) => {
      const { sessionId } = scope
      for await (const some of scope.inParts(counted)) {
        await scope
          .update('liveAttendance')
          .set((row) => ({
            presentMs: row(row('presentMs', '-', row.ref('countedUntil')), '+', now),
            countedUntil: now,
          }))
          .where('sessionId', '=', sessionId)
          .where('studentId', 'in', some)
          .where('countedUntil', '<', now)
          .execute()
      }
      for await (const some of scope.inParts(come)) {
        // Someone may have been deleted since they came in.
        const students = await scope.from('users').select('id').where('id', 'in', some).execute()
        if (students.length === 0) continue
        const start = { sessionId, presentMs: 0, countedUntil: now }
        await scope
          .insert('liveAttendance', ...students.map(({ id }) => ({ ...start, studentId: id })))
          .onConflict((row) =>
            row.columns(['sessionId', 'studentId']).doUpdateSet({ countedUntil: now }),
          )
          .execute()
      }
    })
    this.present = here
    if (isDue) this.countedAt = now
  }
}
