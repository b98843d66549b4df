import * as z from 'zod'
import { Id, Instant, PageQuery } from '../common'

/** Of five bits each: 80 in all. */
export const CARD_CODE_LENGTH = 16
export const MAX_CARDS_AT_ONCE = 500

export const NewCards = z.object({ studentIds: z.array(Id).min(1).max(MAX_CARDS_AT_ONCE) })

/** The only time that the codes are shown. */
export const IssuedCards = z.object({
  items: z.array(z.object({ studentId: Id, code: z.string() })),
  /** The sheet to print, in base64. */
  pdf: z.string(),
})
export type IssuedCards = z.infer<typeof IssuedCards>

export const CardHolderQuery = PageQuery.extend({
  groupId: Id.optional(),
  studentId: Id.optional(),
})
export type CardHolderQuery = z.infer<typeof CardHolderQuery>

/** An active student, who may or may not have a card. */
export const CardHolder = z.object({
  studentId: Id,
  displayName: z.string(),
  email: z.string().nullable(),
  username: z.string().nullable(),
  issuedAt: Instant.nullable(),
})
export type CardHolder = z.infer<typeof CardHolder>
