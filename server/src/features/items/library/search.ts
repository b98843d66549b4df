import {
  compareText,
  fold,
  type LibraryItem,
  type LibraryQuery,
  type Page,
  toInstant,
} from '@hybrid-school/core'
import { fromJson } from '../../../platform/db/columns'
import { readPage } from '../../../platform/db/paging'
import { containsWords } from '../../../platform/db/search'
import { libraryItems } from '../../policy/items'
import { NEWEST_FIRST, ownerNameColumn } from '../list'

export type Items = ReturnType<typeof libraryItems>

/** One entry for all the spellings of a value, as teachers type "Maths" and "maths". */
function distinctValues(values: string[]) {
  const spellings = new Map(
    values
      .toSorted()
      .toReversed()
      .map((value) => [fold(value), value]),
  )
  return [...spellings.values()].filter(Boolean).sort(compareText)
}

/** Searches `items`, newest first, and gives the subjects and grade levels that they have. */
export async function searchItems(
  items: Items,
  { q, type, subject, gradeLevel, ...paging }: LibraryQuery,
) {
  const inUse = await items.select(['subject', 'gradeLevel']).distinct().execute()
  const subjects = [...new Set(inUse.map((row) => row.subject))]
  const gradeLevels = [...new Set(inUse.map((row) => row.gradeLevel))]
  const spellingsOf = (wanted: string, values: string[]) => [
    wanted,
    ...values.filter((value) => fold(value) === fold(wanted)),
  ]

  if (q) items = items.where(containsWords('items.search', q))
  if (type) items = items.where('itemType', '=', type)
  if (subject) items = items.where('subject', 'in', spellingsOf(subject, subjects))
  if (gradeLevel) items = items.where('gradeLevel', 'in', spellingsOf(gradeLevel, gradeLevels))
  const rows = items
    .select([
      'id',
      'itemType',
      'title',
      'subject',
      'gradeLevel',
      'topics',
      'ownerId',
      'partIds',
      'updatedAt',
    ])
    .select(ownerNameColumn)
  const { items: found, nextCursor } = await readPage(rows, paging, NEWEST_FIRST)

  const page: Page<LibraryItem> = {
    nextCursor,
    items: found.map(({ id, topics, partIds, updatedAt, ...item }) => ({
      ...item,
      itemId: id,
      topics: fromJson(topics),
      partCount: fromJson(partIds).length,
      updatedAt: toInstant(updatedAt),
    })),
  }
  return {
    ...page,
    filters: { subjects: distinctValues(subjects), gradeLevels: distinctValues(gradeLevels) },
  }
}
