import * as z from 'zod'
import { Id } from '../common'

/** GET /users/:id/duties : what a teacher would leave behind. */
export const Duties = z.object({
  items: z.int(),
  /** Attempts that wait for marks or a decision. */
  waiting: z.int(),
  liveClasses: z.int(),
  groups: z.int(),
})
export type Duties = z.infer<typeof Duties>

/** POST /users/:id/hand-over */
export const HandOver = z.object({ toId: Id })
export type HandOver = z.infer<typeof HandOver>

/** GET /unattended-work : by whoever left it, the work that no active teacher has. */
export const UnattendedWork = Duties.pick({ waiting: true, liveClasses: true }).extend({
  userId: Id,
  displayName: z.string(),
})
export type UnattendedWork = z.infer<typeof UnattendedWork>
