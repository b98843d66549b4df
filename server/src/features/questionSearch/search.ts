import {
  fold,
  type QuestionInput,
  type QuestionKind,
  type QuestionQuery,
} from '@hybrid-school/core'
import { sql, type SqlBool } from 'kysely'
import { toJson } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import { readPage } from '../../platform/db/paging'
import type { Scope } from '../../platform/db/scope'
import { containsWords, longTextContainsWords } from '../../platform/db/search'
import type { Items } from '../items/library/search'
import { copyableItems } from '../policy/items'
import { givesKeysAway } from '../policy/practice'
import { looksOf, withLookalikes } from './lookalikes'
import { presentQuestions } from './present'
import type { Likeness, Looks } from './tables'
import { findTwins, hashesOf, inWords } from './twins'

/** As an expression, so that the database walks the questions newest first, and stops at a page's end. */
const ITEM_ID = sql<string>`(${sql.ref('questionIndex.itemId')} || '')`

const NEWEST_FIRST = { by: 'savedAt', holds: 'number', id: 'id', direction: 'desc' } as const

/** A common word fills its page from the first few items, and a rare one needs many. */
const ITEMS_PER_READ = { first: 2, most: 256 }

function indexed(scope: Scope, { topic, kind }: Pick<QuestionQuery, 'topic' | 'kind'>) {
  const topicId = scope
    .from('topics')
    .select('id')
    .where('topics.search', '=', fold(topic ?? ''))
  return scope
    .from('questionIndex')
    .$if(!!topic, (query) => query.where('topicId', '=', topicId))
    .$if(!!kind, (query) => query.where('kind', '=', kind as QuestionKind))
}

/** The indexed questions of these items. SQLite tests in the order written, and the item is dearest. */
export const questionsIn = (scope: Scope, items: Items, filter: Parameters<typeof indexed>[1]) =>
  indexed(scope, filter).selectAll().where(ITEM_ID, 'in', items.select('items.id'))

/** Enough of the questions with these words to fill a page and tell if there is another. */
async function questionsWith(scope: Scope, words: string, query: QuestionQuery) {
  const holders = await scope
    .from('itemWords')
    .select('itemId')
    // `is true` has PostgreSQL list the items once, and not again for each holder of a common word.
    .where(sql<SqlBool>`("itemId" in ${copyableItems(scope).select('items.id')}) is true`)
    .where(longTextContainsWords(scope.services.database, 'itemWords.words', words))
    .orderBy('savedAt', 'desc')
    .orderBy('itemId', 'desc')
    .execute()
  const unread = holders.map(({ itemId }) => itemId)
  const matching = indexed(scope, query)
    .select('id')
    .where(containsWords('questionIndex.search', words))
  const ids: string[] = []
  for (let size = ITEMS_PER_READ.first; unread.length > 0 && ids.length <= query.limit; size *= 8) {
    const some = matching.where(
      'itemId',
      'in',
      unread.splice(0, Math.min(size, ITEMS_PER_READ.most)),
    )
    const wanted = { cursor: query.cursor, limit: query.limit + 1 - ids.length }
    for (const { id } of (await readPage(some, wanted, NEWEST_FIRST)).items) ids.push(id)
    await scope.giveWay()
  }
  return scope
    .from('questionIndex')
    .selectAll()
    .where('id', 'in', listed(scope, toJson(ids)))
}

export async function searchQuestions(scope: Scope, query: QuestionQuery) {
  const rows = query.q
    ? await questionsWith(scope, query.q, query)
    : questionsIn(scope, copyableItems(scope), query)
  const page = await readPage(rows, query, NEWEST_FIRST, ({ characters }) => characters)
  return { ...page, items: await presentQuestions(scope, page.items) }
}

/** The places of those among these questions that students have as practice. */
export async function practisedAmong(scope: Scope, questions: QuestionInput[]) {
  const asked: (Likeness & Looks)[] = []
  for await (const some of scope.inParts(questions, 20)) {
    for (const words of some.map(inWords))
      asked.push({ origin: words.origin ?? '', ...hashesOf(words), ...looksOf(words) })
  }
  const standingOf = await findTwins(scope, asked)
  const reworded = await withLookalikes(scope, asked, givesKeysAway)
  return asked.flatMap((question, place) =>
    standingOf(question).practised || reworded.has(question) ? place : [],
  )
}
