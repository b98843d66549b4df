import * as z from 'zod'
import { Id } from '../common'
import { GroupGradeLevel, RosterName } from './schemas'

const MAX_GROUPS = 10_000

/**
 * What becomes of a group. Each is archived. `up` also makes a new one with the same students, and
 * `leave` deactivates those of its students who are in no group that goes up.
 */
export const GroupFate = z.discriminatedUnion('action', [
  z.object({ groupId: Id, action: z.literal('up'), name: RosterName, gradeLevel: GroupGradeLevel }),
  z.object({ groupId: Id, action: z.enum(['archive', 'leave']) }),
])
export type GroupFate = z.infer<typeof GroupFate>

/** POST /terms/:id/year-end. A group that it does not name stays as it is. */
export const YearEndPlan = z.object({
  groups: z.array(GroupFate).min(1).max(MAX_GROUPS),
  /** Whether a group's teachers go up with it. */
  keepTeachers: z.boolean().default(true),
})
export type YearEndPlan = z.infer<typeof YearEndPlan>

export const YearEndOutcome = z.object({
  /** `scheduled` while the term runs: it then takes effect by itself, on the day after. */
  state: z.enum(['preview', 'scheduled', 'done']),
  goingUp: z.int(),
  /** Without going up. */
  archived: z.int(),
  leavers: z.int(),
  /** The first few. */
  leaverNames: z.array(z.string()),
  /** Tests that are still open to these groups, whose students lose them. */
  openTests: z.int(),
})
export type YearEndOutcome = z.infer<typeof YearEndOutcome>

export const EndingGroup = z.object({
  id: Id,
  schoolId: Id,
  name: z.string(),
  gradeLevel: z.string(),
  students: z.int(),
})
export type EndingGroup = z.infer<typeof EndingGroup>

/** GET /terms/:id/year-end */
export const YearEnd = z.object({
  /** Those that had students at the end of the term, and are not archived yet. */
  groups: z.array(EndingGroup),
  scheduled: YearEndPlan.nullable(),
})
export type YearEnd = z.infer<typeof YearEnd>

/** Raises the first number that is `only`, or the first of all: "Room 12 6A" keeps its room. */
function raised(text: string, only?: string) {
  const number = [...text.matchAll(/\d+/g)].find(([digits]) => !only || +digits === +only)
  if (!number) return text
  const [digits] = number
  const next = String(+digits + 1).padStart(digits.length, '0')
  return text.slice(0, number.index) + next + text.slice(number.index + digits.length)
}

/** A group goes up a number, as 6A to 7A. One with no number, such as a choir, is left as it is. */
export function proposeFate({ id, name, gradeLevel }: EndingGroup): GroupFate | undefined {
  const next = { name: raised(name, /\d+/.exec(gradeLevel)?.[0]), gradeLevel: raised(gradeLevel) }
  if (next.name === name && next.gradeLevel === gradeLevel) return undefined
  return { groupId: id, action: 'up', ...next }
}
