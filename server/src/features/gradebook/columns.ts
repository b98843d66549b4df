import { closingTime, compareText } from '@hybrid-school/core'
import { toJson, type Json } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import { prepared } from '../../platform/db/prepared'
import type { Scope } from '../../platform/db/scope'
import { keyOf } from '../analytics/keys'
import { isWithin, type View } from '../analytics/view'
import { GIVEN_STATUSES } from '../policy/items'
import type { FinishedWork } from './work'

const givenTo = prepared((scope, groupId: string) =>
  scope.from('assignments').select(['itemId', 'createdAt']).where('groupId', '=', groupId),
)

const headingsOf = prepared((scope, ids: Json<string[]>) =>
  scope
    .from('items')
    .select(['id', 'itemType', 'title', 'subject', 'status', 'passThreshold'])
    .select(['dueAt', 'closedAt', 'timeLimitMin', 'createdAt'])
    .where('id', 'in', listed(scope, ids))
    .where('status', '!=', 'draft'),
)

export type Column = Awaited<ReturnType<typeof headingsOf>>[number] & {
  /** When it was given to this group; undefined if it reached these students in another way. */
  givenAt: number | undefined
}

/**
 * What the group was given in the period, and every other test on which one of its students has a
 * result in it, such as remedial work: without those, its averages would not be the analytics'.
 */
export async function readColumns(
  scope: Scope,
  { scopeId, filter }: View,
  work: Map<string, FinishedWork>,
) {
  const given = new Map((await givenTo(scope, scopeId)).map((row) => [row.itemId, row.createdAt]))
  const finishedWithin = new Set<string>()
  const finishedBefore = new Set<string>()
  for (const [id, { itemType, finishes }] of work) {
    if (itemType === 'class' && !given.has(id)) continue
    if (finishes.some((it) => it && isWithin(it.finishedAt, filter))) finishedWithin.add(id)
    else if (finishes.some((it) => it && it.finishedAt < filter.from)) finishedBefore.add(id)
  }

  function belongs(column: Column) {
    const { id, status, givenAt } = column
    if (finishedWithin.has(id)) return true
    if (givenAt === undefined || givenAt > filter.to || !GIVEN_STATUSES.includes(status))
      return false
    if (givenAt >= filter.from) return true
    // Undated work stays on the page only until a term in which somebody did it.
    const closesAt = closingTime(column)
    return closesAt === null ? !finishedBefore.has(id) : closesAt >= filter.from
  }
  const dateOf = ({ dueAt, givenAt, createdAt }: Column) => dueAt ?? givenAt ?? createdAt

  const headings = await headingsOf(
    scope,
    toJson([...new Set([...given.keys(), ...finishedWithin])]),
  )
  const all = headings
    .map((heading): Column => ({ ...heading, givenAt: given.get(heading.id) }))
    .filter(belongs)
    .sort(
      (a, b) => dateOf(a) - dateOf(b) || compareText(a.title, b.title) || (a.id < b.id ? -1 : 1),
    )
  const subjects = new Map(all.map(({ subject }) => [keyOf(subject), subject]))
  return {
    columns: all.filter(
      ({ subject }) => !filter.subjectKey || keyOf(subject) === filter.subjectKey,
    ),
    subjects: [...subjects.values()].filter(Boolean).sort(compareText),
  }
}
