import * as z from 'zod'
import { Id } from '../common'
import { t } from '../messages'
import { RosterName } from './schemas'

export const MAX_TERMS = 200

/** As a `termId`, it stands for `currentTermOf` the network's, or for all time if none has begun. */
export const CURRENT_TERM = 'current'

const Day = z.iso
  .date({ error: () => t('Give a date, such as 2027-01-31.') })
  .refine((day) => day >= '1970' && day < '2200', {
    error: () => t('Give a date, such as 2027-01-31.'),
  })

/** Both ends are included, as whole days in the network's time zone. */
export const NewTerm = z.object({ name: RosterName, from: Day, to: Day })
export type NewTerm = z.infer<typeof NewTerm>

export const Term = z.object({
  id: Id,
  name: z.string(),
  from: z.string(),
  to: z.string(),
  state: z.enum(['finished', 'running', 'upcoming']),
  /** In the list of terms: the year's end is scheduled for the day after this one. */
  endsYear: z.boolean().optional(),
})
export type Term = z.infer<typeof Term>

export const termStateOn = (today: string, { from, to }: NewTerm): Term['state'] =>
  today < from ? 'upcoming' : today > to ? 'finished' : 'running'

/** Of terms in order of date, the one that is running or, in the holidays, the last that did. */
export const currentTermOf = <Dated extends Term>(terms: Dated[]) =>
  terms.filter(({ state }) => state !== 'upcoming').at(-1)
