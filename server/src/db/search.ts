import { fold } from '@hybrid-school/core'
import { sql, type SqlBool } from 'kysely'

/** Matches rows whose folded `column` holds every word of `phrase`, in any order. */
export function containsWords(column: string, phrase: string) {
  const matches = fold(phrase)
    .split(' ')
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`)
    .map((pattern) => sql`${sql.ref(column)} like ${pattern} escape '\\'`)
  return sql<SqlBool>`(${sql.join(matches, sql` and `)})`
}
