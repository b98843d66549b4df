import * as z from 'zod'
import { Id } from '../common'
import { ListedStudent, StudentName } from './schemas'

const practiceCounts = { right: z.int(), answered: z.int() }

export const TopicPractice = z.object({
  topic: z.string(),
  /** The mean of the students' shares of right answers. */
  rightPercent: z.number(),
  struggling: z.int(),
  /** Nobody has answered enough to be judged. */
  thinEvidence: z.boolean(),
  /** Those who have practised it: the struggling first, then lowest first. */
  students: z.array(StudentName.extend({ ...practiceCounts, struggling: z.boolean() })),
  /** Where the questions are, of the classes that the viewer may open. */
  classes: z.array(z.object({ classId: Id, title: z.string() })),
})
export type TopicPractice = z.infer<typeof TopicPractice>

/** GET /analytics/:scope/:scopeId/practice, for a group or a student. The topic that needs attention comes first. */
export const Practice = z.object({ students: z.int(), topics: z.array(TopicPractice) })
export type Practice = z.infer<typeof Practice>

const rule = <Name extends string, Shape extends z.ZodRawShape>(name: Name, shape: Shape) =>
  z.object({ rule: z.literal(name), ...shape })

const marks = { subject: z.string(), from: z.number(), to: z.number() }

/** A rule that a student meets, with the figures for its sentence. */
export const Sign = z.discriminatedUnion('rule', [
  rule('marksFalling', marks),
  rule('notHandedIn', { missed: z.int(), of: z.int() }),
  rule('practiceBad', { topic: z.string(), ...practiceCounts }),
  rule('notSynced', { days: z.int().nullable(), waiting: z.int() }),
  rule('marksRecovered', marks),
  rule('handingInAgain', { missed: z.int() }),
  rule('practiceRecovered', { topic: z.string(), ...practiceCounts }),
])
export type Sign = z.infer<typeof Sign>

export const SignedStudent = ListedStudent.extend({ signs: z.array(Sign) })
export type SignedStudent = z.infer<typeof SignedStudent>

/** GET /analytics/worth-a-look : over every group that the caller teaches. Nobody is in both lists. */
export const WorthALook = z.object({
  students: z.int(),
  items: z.array(SignedStudent),
  recovered: z.array(SignedStudent),
})
export type WorthALook = z.infer<typeof WorthALook>
