import { randomUUID } from 'node:crypto'
import {
  CURRENT_TERM,
  currentTermOf,
  MAX_TERMS,
  phrase,
  termStateOn,
  type NewTerm,
  type Term,
} from '@hybrid-school/core'
import { prepared } from '../../platform/db/prepared'
import type { NetworkScope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import { dateIn, startOfDay } from '../analytics/calendar'
import { recountUsers } from '../analytics/recount'
import { readNetwork } from './readNetwork'

/** A term with its first and last millisecond. */
export type DatedTerm = Term & { period: { from: number; to: number } }

const termRows = prepared((scope) =>
  scope.from('terms').select(['id', 'name', 'from', 'to']).orderBy('from'),
)

/** In order of date. */
export async function readTerms(scope: NetworkScope): Promise<DatedTerm[]> {
  const { timeZone } = await readNetwork(scope)
  const today = dateIn(timeZone, scope.now())
  const rows = await termRows(scope)
  return rows.map((term) => ({
    ...term,
    state: termStateOn(today, term),
    period: { from: startOfDay(term.from, timeZone), to: startOfDay(term.to, timeZone, 1) - 1 },
  }))
}

export async function listTerms(scope: NetworkScope) {
  const yearEnd = await scope.from('yearEnds').select('termId').executeTakeFirst()
  const terms = await readTerms(scope)
  return terms.map((term) => (term.id === yearEnd?.termId ? { ...term, endsYear: true } : term))
}

export const findTerm = async (scope: NetworkScope, id: string) =>
  found(
    (await readTerms(scope)).find((term) => term.id === id),
    phrase('There is no such term.'),
  )

/** The term that a view asks for, if any. */
export async function termAsked(scope: NetworkScope, termId: string | undefined) {
  if (termId === CURRENT_TERM) return currentTermOf(await readTerms(scope))
  return termId ? findTerm(scope, termId) : undefined
}

function checkDates({ from, to }: NewTerm, others: Term[]) {
  if (to < from) {
    throw new ApiError('invalid_request', phrase('A term must not end before it starts.'), {
      field: 'to',
    })
  }
  const clash = others.find((other) => other.from <= to && from <= other.to)
  if (!clash) return
  throw new ApiError(
    'conflict',
    phrase('These dates overlap {name}, which runs from {from} to {to}.', {
      name: clash.name,
      from: clash.from,
      to: clash.to,
    }),
  )
}

/** A term that has not begun holds no results, so there is nothing to count again. */
async function recount(scope: NetworkScope, ...terms: Term[]) {
  if (terms.some(({ state }) => state !== 'upcoming')) await recountUsers(scope)
}

export const createTerm = (scope: NetworkScope, fields: NewTerm) =>
  scope.write(async (scope) => {
    const others = await readTerms(scope)
    if (others.length >= MAX_TERMS) {
      throw new ApiError(
        'conflict',
        phrase('A network can have {most} terms. Delete an old one first.', { most: MAX_TERMS }),
      )
    }
    checkDates(fields, others)
    const id = randomUUID()
    await scope.insert('terms', { id, ...fields }).execute()
    const term = await findTerm(scope, id)
    await recount(scope, term)
    return term
  })

export const changeTerm = (scope: NetworkScope, id: string, changes: Partial<NewTerm>) =>
  scope.write(async (scope) => {
    const before = await findTerm(scope, id)
    const { name, from, to } = { ...before, ...changes }
    const others = (await readTerms(scope)).filter((term) => term.id !== id)
    checkDates({ name, from, to }, others)
    await scope.update('terms').set({ name, from, to }).where('id', '=', id).execute()
    const after = await findTerm(scope, id)
    if (from !== before.from || to !== before.to) await recount(scope, before, after)
    return after
  })

export const deleteTerm = (scope: NetworkScope, id: string) =>
  scope.write(async (scope) => {
    await recount(scope, await findTerm(scope, id))
    await scope.deleteFrom('terms').where('id', '=', id).execute()
  })
