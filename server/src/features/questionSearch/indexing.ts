import {
  chunks,
  CONTENT_LIMITS,
  lacksPicture,
  originOf,
  rulesOf,
  unfinishedFields,
} from '@hybrid-school/core'
import { fromJson, toFlag, toJson } from '../../platform/db/columns'
import { NetworkScope, type NewRow } from '../../platform/db/scope'
import type { Services } from '../../platform/services'
import { searchText } from '../items/searchText'
import type { ItemRow } from '../items/tables'
import { hashOfPassage, looksOf } from './lookalikes'
import { hashesOf, inWords, offeredIn } from './twins'

// A save only lists its item, so that an import pays nothing for the index. Whatever reads the index
// brings it up to date first, and a job sees to it that this finds little to do.

const ITEMS_PER_WRITE = 10
const QUESTIONS_PER_TURN = 20
const ROWS_PER_INSERT = 50

/** Call in the write that saves an item. */
export async function noteQuestions(scope: NetworkScope, before: ItemRow, saved: ItemRow) {
  if (saved.questions === before.questions && saved.passages === before.passages) return
  const { id: itemId, revision } = saved
  await scope
    .insert('unindexedItems', { itemId, revision })
    .onConflict((conflict) => conflict.column('itemId').doUpdateSet({ revision }))
    .execute()
}

type Entry = NewRow<'questionIndex'> & NewRow<'questionCopies'>

async function rowsOf(scope: NetworkScope, itemId: string) {
  const rows: Entry[] = []
  const item = await scope
    .from('items')
    .select(['questions', 'passages', 'updatedAt'])
    .where('id', '=', itemId)
    .executeTakeFirst()
  if (!item) return rows
  const passages = new Map(fromJson(item.passages).map(({ id, html }) => [id, html]))
  const passageHashes = new Map<string, string>()
  for await (const [html] of scope.inParts([...passages.values()], 1))
    passageHashes.set(html!, hashOfPassage(html!))
  for await (const some of scope.inParts(fromJson(item.questions), QUESTIONS_PER_TURN)) {
    for (const question of some) {
      const passage = passages.get(question.passageId ?? '') ?? ''
      const isFinished = unfinishedFields(question).length === 0 && !lacksPicture(passage)
      const words = inWords(question)
      const searched = [words.prompt, ...offeredIn(words), question.topic].join(' ')
      const copy = toJson(question)
      rows.push({
        id: `${itemId}/${String(CONTENT_LIMITS.parts - rows.length).padStart(3, '0')}`,
        itemId,
        questionId: question.id,
        savedAt: item.updatedAt,
        kind: question.kind,
        topicId: question.topicId,
        origin: originOf(itemId, question),
        ...hashesOf(words),
        ...looksOf(words, passageHashes.get(passage)),
        explained: toFlag(!!(question.explanation ?? question.optionFeedback)),
        suitsPractice: toFlag(!rulesOf(question).teacherMarks && isFinished),
        question: copy,
        characters: copy.length + passage.length,
        search: searchText(searched),
      })
    }
  }
  return rows
}

async function replaceWords(scope: NetworkScope, itemId: string, rows: Entry[]) {
  await scope.deleteFrom('itemWords').where('itemId', '=', itemId).execute()
  if (!rows[0]) return
  const all = [...new Set(rows.flatMap(({ search }) => search.split(' ')))].sort()
  // Whatever is found in "farm" is found in "farmer" too.
  const words = all.filter((word, at) => !all[at + 1]?.startsWith(word)).join(' ')
  await scope.insert('itemWords', { itemId, savedAt: rows[0].savedAt, words }).execute()
}

/** The write may commit as it goes, so the item stays listed until its last row is in. */
async function replaceRows(
  scope: NetworkScope,
  { itemId, revision }: { itemId: string; revision: number },
  rows: Entry[],
) {
  // Not if it was edited, deleted or indexed meanwhile.
  const isWaiting = () =>
    scope
      .from('unindexedItems')
      .select('itemId')
      .where('itemId', '=', itemId)
      .where('revision', '=', revision)
      .executeTakeFirst()
  if (!(await isWaiting())) return
  await scope.deleteFrom('questionIndex').where('itemId', '=', itemId).execute()
  for (const some of chunks(rows, ROWS_PER_INSERT)) {
    await scope.insertAll(
      'questionIndex',
      some.map(({ question: _, ...row }) => row),
    )
    await scope.insertAll(
      'questionCopies',
      some.map(({ id, question }) => ({ id, question })),
    )
    await scope.giveWay()
    if (!(await isWaiting())) return
  }
  await replaceWords(scope, itemId, rows)
  await scope.deleteFrom('unindexedItems').where('itemId', '=', itemId).execute()
}

export async function updateIndex(outer: NetworkScope, signal?: AbortSignal) {
  for (;;) {
    signal?.throwIfAborted()
    const waiting = await outer.from('unindexedItems').selectAll().limit(ITEMS_PER_WRITE).execute()
    if (waiting.length === 0) return
    const read = new Map<string, Entry[]>()
    for (const { itemId } of waiting) {
      read.set(itemId, await rowsOf(outer, itemId))
      await outer.giveWay()
      if ([...read.values()].flat().length >= CONTENT_LIMITS.parts) break
    }
    await outer.writeLong(async (scope) => {
      for (const item of waiting.slice(0, read.size))
        await replaceRows(scope, item, read.get(item.itemId)!)
    })
  }
}

export async function updateEveryIndex(services: Services, signal: AbortSignal) {
  const waiting = services.database.queries.selectFrom('unindexedItems').select('networkId')
  for (const { networkId } of await waiting.distinct().execute()) {
    await updateIndex(new NetworkScope(services, networkId), signal)
  }
}
