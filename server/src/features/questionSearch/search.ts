import { fold, type QuestionInput, type QuestionQuery } from '@hybrid-school/core'
import { sql } from 'kysely'
import { readPage } from '../../platform/db/paging'
import type { Scope } from '../../platform/db/scope'
import { containsWords } from '../../platform/db/search'
import type { Items } from '../items/library/search'
import { copyableItems } from '../policy/items'
import { givesKeysAway } from '../policy/practice'
import { looksOf, withLookalikes } from './lookalikes'
import { presentQuestions } from './present'
import type { Likeness, Looks } from './tables'
import { findTwins, hashesOf, inWords } from './twins'

/** As an expression, so that the database walks the questions newest first, and stops at a page's end. */
const ITEM_ID = sql<string>`(${sql.ref('questionIndex.itemId')} || '')`

/** The indexed questions of these items. SQLite tests in the order written, and the item is dearest. */
export function questionsIn(scope: Scope, items: Items, topic?: string, words?: string) {
  const topicId = scope
    .from('topics')
    .select('id')
    .where('topics.search', '=', fold(topic ?? ''))
  return scope
    .from('questionIndex')
    .selectAll()
    .$if(!!topic, (query) => query.where('topicId', '=', topicId))
    .$if(!!words, (query) => query.where(containsWords('questionIndex.search', words!)))
    .where(ITEM_ID, 'in', items.select('items.id'))
}

export async function searchQuestions(scope: Scope, { q, topic, kind, ...paging }: QuestionQuery) {
  let rows = questionsIn(scope, copyableItems(scope), topic, q)
  if (kind) rows = rows.where('kind', '=', kind)
  const newestFirst = { by: 'savedAt', holds: 'number', id: 'id', direction: 'desc' } as const
  const page = await readPage(rows, paging, newestFirst, ({ characters }) => characters)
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
