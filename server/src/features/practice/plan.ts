import {
  choosePractice,
  practiceMerit,
  type PracticePlan,
  type PracticeQuery,
} from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import type { Scope } from '../../platform/db/scope'
import { itemsToDrawOn, keepsKeySecret } from '../policy/practice'
import { withLookalikes } from '../questionSearch/lookalikes'
import { presentQuestions } from '../questionSearch/present'
import { questionsIn } from '../questionSearch/search'
import { findTwins } from '../questionSearch/twins'

const NEWEST_CONSIDERED = 2000
/** Those whose results are read, to find the easier among them. */
const SHORTLIST = 60

export const questionsToDrawOn = (scope: Scope, topic: string) =>
  questionsIn(scope, itemsToDrawOn(scope), { topic }).where('suitsPractice', '=', 1)

/** The items that have reached at least half of these students. */
async function itemsSeenBy(scope: Scope, studentIds: string[]) {
  const students = listed(scope, toJson(studentIds))
  const reached = scope
    .from('receipts')
    .select(['itemId', 'studentId'])
    .where('studentId', 'in', students)
    .union(
      scope
        .from('attempts')
        .select(['testId as itemId', 'studentId'])
        .where('studentId', 'in', students),
    )
  const rows = await scope.acrossNetworks
    .selectFrom(reached.as('reached'))
    .select('itemId')
    .groupBy('itemId')
    .having(({ fn }) => fn.countAll(), '>=', Math.ceil(new Set(studentIds).size / 2))
    .execute()
  return new Set(rows.map(({ itemId }) => itemId))
}

export async function planPractice(
  scope: Scope,
  { topic, studentIds }: PracticeQuery,
): Promise<PracticePlan> {
  const rows = await questionsToDrawOn(scope, topic)
    .orderBy('savedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(NEWEST_CONSIDERED)
    .execute()
  const standingOf = await findTwins(scope, rows)
  const revealing = await withLookalikes(scope, rows, keepsKeySecret)
  const seenItems = await itemsSeenBy(scope, studentIds)
  const all = rows.map((row) => {
    const { secret, itemIds } = standingOf(row)
    const seen = itemIds.some((itemId) => seenItems.has(itemId))
    return { row, secret: secret || revealing.has(row), seen, explained: row.explained === 1 }
  })

  // Of twins, the one with an explanation is taken, and then the oldest: it is likeliest to have results.
  const taken = new Set<string>()
  const shortlist = all
    .filter(({ secret }) => !secret)
    .sort((a, b) => practiceMerit(b) - practiceMerit(a) || a.row.savedAt - b.row.savedAt)
    .filter(({ row: { origin, wholeHash } }) => {
      const isNew = !taken.has(origin) && !taken.has(wholeHash)
      taken.add(origin).add(wholeHash)
      return isNew
    })
    .slice(0, SHORTLIST)

  const found = await presentQuestions(
    scope,
    shortlist.map(({ row }) => row),
  )
  const candidates = shortlist.flatMap(({ row, seen, explained }) => {
    const question = found.find(({ itemId, id }) => itemId === row.itemId && id === row.questionId)
    return question ? { question, seen, explained, facility: question.facility } : []
  })
  return {
    questions: choosePractice(candidates).map(({ question }) => question),
    withheld: new Set(all.filter(({ secret }) => secret).map(({ row }) => row.wholeHash)).size,
  }
}
