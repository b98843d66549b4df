import { fold, sortKeyOf } from '@hybrid-school/core'
import { sql, type RawBuilder, type SqlBool } from 'kysely'
import type { Database } from './database'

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

// Folding can make hundreds of words of one repeated ligature, more than SQLite lets a condition have.
const wordsOf = (phrase: string) => [...new Set(fold(phrase).split(' '))]

const allOf = (conditions: RawBuilder<unknown>[]) =>
  sql<SqlBool>`(${sql.join(conditions, sql` and `)})`

/** Matches rows whose folded `column` holds every word of `phrase`, in any order. */
export const containsWords = (column: string, phrase: string) =>
  allOf(
    wordsOf(phrase)
      .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`)
      .map((pattern) => sql`${sql.ref(column)} like ${pattern} escape '\\'`),
  )

/** The same for texts of kilobytes. PostgreSQL cannot plan by `strpos`, but it skips where `like` reads every letter. */
export const longTextContainsWords = ({ engine }: Database, column: string, phrase: string) =>
  engine === 'sqlite'
    ? containsWords(column, phrase)
    : allOf(wordsOf(phrase).map((word) => sql`strpos(${sql.ref(column)}, ${word}) > 0`))
