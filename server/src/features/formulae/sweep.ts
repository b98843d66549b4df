import { DAY_MS, formulaeIn, formulaKey, richTextsOf } from '@hybrid-school/core'
import { NetworkScope } from '../../platform/db/scope'
import type { Services } from '../../platform/services'
import { contentOf } from '../items/content'
import { noteUsed } from './store'

/** Finding out whether a drawing is used means reading the items, so it is asked only this seldom. */
export const UNUSED_KEPT_MS = 30 * DAY_MS
const DELETED_AT_ONCE = 200

/** Undefined if the server is stopping. */
async function keysInUse(scope: NetworkScope, signal: AbortSignal) {
  const keys = new Set<string>()
  for (const { id } of await scope.from('items').select('id').execute()) {
    if (signal.aborted) return undefined
    const item = await scope
      .from('items')
      .select(['blocks', 'questions', 'passages'])
      .where('id', '=', id)
      .executeTakeFirst()
    await scope.giveWay()
    for (const { html } of item ? richTextsOf(contentOf(item)) : []) {
      for (const formula of formulaeIn([html])) keys.add(formulaKey(formula))
      await scope.giveWay()
    }
  }
  return [...keys]
}

/** Deletes the drawings that no item has any more. An old wording's are drawn again when it is shown. */
export async function sweepFormulae(services: Services, signal: AbortSignal) {
  const before = services.now() - UNUSED_KEPT_MS
  const networks = services.database.queries
    .selectFrom('formulae')
    .select('networkId')
    .distinct()
    .where('usedAt', '<', before)
  for (const { networkId } of await networks.execute()) {
    const outer = new NetworkScope(services, networkId)
    const used = await keysInUse(outer, signal)
    if (!used) return
    for await (const keys of outer.inParts(used)) {
      await outer.write((scope) => noteUsed(scope, keys))
    }
    const deleteSome = (scope: NetworkScope) => {
      const unused = scope.from('formulae').select('id').where('usedAt', '<', before)
      return scope
        .deleteFrom('formulae')
        .where('id', 'in', unused.limit(DELETED_AT_ONCE))
        .executeTakeFirstOrThrow()
    }
    while ((await outer.write(deleteSome)).numDeletedRows > 0n) await outer.giveWay()
  }
}
