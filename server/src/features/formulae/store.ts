import { createHash } from 'node:crypto'
import {
  chunks,
  FORMULA_LIMITS,
  formulaeIn,
  formulaKey,
  richTextsOf,
  type Formula,
  type Formulae,
  type RichContent,
} from '@hybrid-school/core'
import { LRUCache } from 'lru-cache'
import { fromJson, toJson } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import type { Readers } from '../../platform/workers/readers'
import { drawFormulae, type Drawings } from './draw'
import type { DrawnFormula } from './tables'

const CACHED_CHARACTERS = 16_000_000

/** A whole group opens one lesson at once. A drawing never changes, and is its network's own. */
const recent = new LRUCache<string, DrawnFormula>({ maxSize: CACHED_CHARACTERS })

const inNetwork = ({ networkId }: NetworkScope, key: string) => `${networkId} ${key}`

const idOf = (key: string) => createHash('sha256').update(key).digest('base64url')

const idsOf = (scope: NetworkScope, keys: string[]) => listed(scope, toJson(keys.map(idOf)))

/** Those of these formulae that have been drawn, by their keys. */
export async function readDrawn(scope: NetworkScope, formulae: Formula[]) {
  const found = new Map(
    formulae.map(formulaKey).map((key) => [key, recent.get(inNetwork(scope, key))]),
  )
  for await (const keys of scope.inParts([...found.keys()].filter((key) => !found.get(key)))) {
    const keyOf = new Map(keys.map((key) => [idOf(key), key]))
    const rows = scope.from('formulae').where('id', 'in', idsOf(scope, keys))
    for (const { id, drawn } of await rows.select(['id', 'drawn']).execute()) {
      const [key, formula] = [keyOf.get(id)!, fromJson(drawn)]
      found.set(key, formula)
      recent.set(inNetwork(scope, key), formula, { size: drawn.length })
    }
  }
  return new Map([...found].filter((entry): entry is [string, DrawnFormula] => !!entry[1]))
}

/** Draws, a batch at a time so that reports get their turn on the threads, what is not drawn yet. */
export async function findOrDraw(readers: Readers, scope: Scope, formulae: Formula[]) {
  const all: Drawings = { drawn: await readDrawn(scope, formulae), problems: new Map() }
  const missing = formulae.filter((formula) => !all.drawn.has(formulaKey(formula)))
  for (const batch of chunks(missing, FORMULA_LIMITS.perRequest)) {
    const { drawn, problems } = await readers.run(scope, Infinity, drawFormulae, batch)
    problems.forEach((problem, key) => all.problems.set(key, problem))
    drawn.forEach((formula, key) => {
      all.drawn.set(key, formula)
      recent.set(inNetwork(scope, key), formula, { size: toJson(formula).length })
    })
  }
  return all
}

/** Keeps these drawings from the sweep, and gives the ids of those that are stored. Call it in a write. */
export async function noteUsed(scope: NetworkScope, keys: string[]) {
  const rows = await scope
    .update('formulae')
    .set({ usedAt: scope.now() })
    .where('id', 'in', idsOf(scope, keys))
    .returning('id')
    .execute()
  return new Set(rows.map(({ id }) => id))
}

export async function keepDrawn(outer: Scope, drawn: Map<string, DrawnFormula>) {
  for await (const keys of outer.inParts([...drawn.keys()])) {
    await outer.write(async (scope) => {
      const kept = await noteUsed(scope, keys)
      const rows = keys
        .filter((key) => !kept.has(idOf(key)))
        .map((key) => ({ id: idOf(key), drawn: toJson(drawn.get(key)!), usedAt: scope.now() }))
      await scope.insertAll('formulae', rows)
    })
  }
}

/** Each shape goes once, however many formulae use it. */
export function gather(drawn: Map<string, DrawnFormula>): Formulae {
  const all: Formulae = { drawings: {}, shapes: {} }
  for (const [key, { drawing, shapes }] of drawn) {
    all.drawings[key] = drawing
    Object.assign(all.shapes, shapes)
  }
  return all
}

/** The drawings of just this content, so that they are as secret as its texts. Undefined if it has none. */
export async function formulaeOf(scope: NetworkScope, content: RichContent) {
  const formulae = formulaeIn(richTextsOf(content).map(({ html }) => html))
  return formulae.length > 0 ? gather(await readDrawn(scope, formulae)) : undefined
}
