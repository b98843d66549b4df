import { fold, sortKeyOf } from '@hybrid-school/core'
import { sql, type SqlBool } from 'kysely'

export interface NameColumns {
  /** The folded text that searches match. */
  search: string
  /** What lists are ordered and paged by. */
  sortKey: string
}

/** Folding can make a name many times longer, and PostgreSQL limits the size of an index's entry. */
const SORTED_START = /^.{0,200}/su

/** The columns by which a row is found and sorted. */
export const nameColumns = (name: string, ...alsoFoundBy: string[]): NameColumns => ({
  search: fold([name, ...alsoFoundBy].join(' ')),
  sortKey: SORTED_START.exec(sortKeyOf(name))![0],
})

/** Matches rows whose folded `column` holds every word of `phrase`, in any order. */
export function containsWords(column: string, phrase: string) {
  // Folding can make hundreds of words of one repeated ligature, more than SQLite lets a condition have.
  const matches = [...new Set(fold(phrase).split(' '))]
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`)
    .map((pattern) => sql`${sql.ref(column)} like ${pattern} escape '\\'`)
  return sql<SqlBool>`(${sql.join(matches, sql` and `)})`
}
