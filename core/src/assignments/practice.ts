import * as z from 'zod'
import { Id, requiredText } from '../common'
import { FoundQuestion } from '../content'
import { RemedialRequest } from './schemas'

const PRACTICE_LENGTH = 8

/** POST /practice/preview */
export const PracticeQuery = z.object({
  topic: requiredText(100),
  studentIds: RemedialRequest.shape.studentIds,
})
export type PracticeQuery = z.infer<typeof PracticeQuery>

export const PracticePlan = z.object({
  questions: z.array(FoundQuestion),
  /** How many others on the topic were left out, as they would give away a test. */
  withheld: z.int(),
})
export type PracticePlan = z.infer<typeof PracticePlan>

/** POST /practice */
export const NewPractice = PracticeQuery.extend({
  /** Of the class. Chosen by the client, it makes the request safe to send twice. */
  id: z.uuid().optional(),
  title: requiredText(200),
  questions: z
    .array(z.object({ itemId: Id, id: Id }))
    .min(1)
    .max(PRACTICE_LENGTH),
  sourceTestId: RemedialRequest.shape.sourceTestId,
})
export type NewPractice = z.infer<typeof NewPractice>

export interface PracticeCandidate {
  explained: boolean
  seen: boolean
  facility: number | null
}

/** A question that nobody has sat is taken to be of middling ease. */
const easierFirst = (a: PracticeCandidate, b: PracticeCandidate) =>
  (b.facility ?? 0.5) - (a.facility ?? 0.5)

/** Being new to the students counts for more than having an explanation. */
export const practiceMerit = ({ seen, explained }: Omit<PracticeCandidate, 'facility'>) =>
  (seen ? 0 : 2) + (explained ? 1 : 0)

/** The few that suit best, in the order in which they are asked. */
export const choosePractice = <Candidate extends PracticeCandidate>(candidates: Candidate[]) =>
  [...candidates]
    .sort((a, b) => practiceMerit(b) - practiceMerit(a) || easierFirst(a, b))
    .slice(0, PRACTICE_LENGTH)
    .sort(easierFirst)
