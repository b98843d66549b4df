import * as z from 'zod'
import { Id, Instant, optionalText, pageOf, PageQuery } from '../common'
import { ItemType } from './schemas'

/** An item that the caller could copy or assign. */
export const LibraryItem = z.object({
  itemType: ItemType,
  itemId: Id,
  title: z.string(),
  subject: z.string(),
  gradeLevel: z.string(),
  topics: z.array(z.string()),
  ownerId: Id,
  ownerName: z.string(),
  partCount: z.int(),
  updatedAt: Instant,
})
export type LibraryItem = z.infer<typeof LibraryItem>

/** An empty filter is the same as none. */
export const LibraryQuery = PageQuery.extend({
  q: optionalText(200).optional(),
  subject: optionalText(200).optional(),
  gradeLevel: optionalText(200).optional(),
  type: z.enum([...ItemType.options, '']).optional(),
})
export type LibraryQuery = z.infer<typeof LibraryQuery>

export const LibraryPage = pageOf(LibraryItem).extend({
  /** Every value that the shared items have, whatever was searched for. */
  filters: z.object({ subjects: z.array(z.string()), gradeLevels: z.array(z.string()) }),
})
export type LibraryPage = z.infer<typeof LibraryPage>
