import { DAY_MS, HOUR_MS, t } from '@hybrid-school/core'
import { background } from '../../platform/background'
import { deviceNotices } from '../../stores/notices'
import type { StudentEngine } from './studentEngine'

const REMINDER_ID = 'unsent'

/** Gets help for work that could not be sent: from the system at once, and from a person after a day. */
export class WaitingWork {
  /** When the reminder is set for: null for never, and undefined until this run has said. */
  private remindAt: number | null | undefined

  async review(students: StudentEngine[]) {
    await Promise.all(students.map(({ loaded }) => loaded))
    const queuedAt = students
      .flatMap(({ work }) => Object.values(work.records.state.getState().queue))
      .filter(({ entry, refusal }) => entry.kind !== 'download' && !refusal)
      .map(({ queuedAt }) => queuedAt)
    if (queuedAt.length === 0) {
      if (this.remindAt !== null) deviceNotices.withdraw(REMINDER_ID)
      this.remindAt = null
      return
    }
    const stuck = students.find(({ work }) => work.sender.status.getState().problem)
    if (!stuck) return
    this.remind(Math.min(...queuedAt), stuck.work.clock.now())
    await background.sendWhenOnline()
  }

  private remind(waitingSince: number, now: number) {
    // On the hour, or each answer would set it anew.
    const from = Math.ceil(waitingSince / HOUR_MS) * HOUR_MS
    const at = from + DAY_MS * Math.max(1, Math.floor((now - from) / DAY_MS) + 1)
    if (at === this.remindAt) return
    this.remindAt = at
    const title = t('Work is waiting to be sent')
    const body = t("It has been on this phone for over a day. Open the app on the school's Wi-Fi.")
    deviceNotices.post({ id: REMINDER_ID, title, body }, at - now)
  }
}
