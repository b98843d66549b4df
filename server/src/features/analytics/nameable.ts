import { phrase, wordIn, type ItemType, type Phrase } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { findItem, loadReadableItem, notShared } from '../items/access'
import { mayName } from '../policy/items'
import { localeOf } from '../roster/readerLocale'

// A colleague's private item counts in the figures, but is never named and is no filter.

const UNNAMED: Record<ItemType, Phrase> = {
  class: phrase('A colleague’s class'),
  test: phrase('A colleague’s test'),
}

/** What to call those of these items that the caller may not be told of. */
export async function readStandIns(scope: Scope, itemIds: string[], nameable: Set<string>) {
  const locale = itemIds.every((id) => nameable.has(id)) ? 'en' : await localeOf(scope)
  return (type: ItemType) => wordIn(locale, UNNAMED[type])
}

export async function assertNameable(scope: Scope, id: string, type: ItemType) {
  await findItem(scope, id, type)
  if (!(await mayName(scope, id))) throw notShared(type)
}

/** An item whose own results, with its questions and keys, the caller may open. */
export async function loadAnalysable(scope: Scope, id: string, type: ItemType) {
  await assertNameable(scope, id, type)
  return loadReadableItem(scope, id, type)
}
