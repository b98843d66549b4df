import {
  chunks,
  countStudent,
  emptyTally,
  overallSums,
  standingOf,
  type Tally,
  type TestResult,
} from '@hybrid-school/core'
import { fromJson, toJson } from '../../platform/db/columns'
import { isListedPair, type Pair } from '../../platform/db/lists'
import { preparedWrite } from '../../platform/db/prepared'
import { NetworkScope, type NewRow } from '../../platform/db/scope'
import { writeInSlices } from '../../platform/db/slices'
import type { Services } from '../../platform/services'
import { rollAt } from '../roster/history'
import { readNetwork } from '../roster/readNetwork'
import { readTerms } from '../roster/terms'
import { monthsIn } from './calendar'
import { packResults, unpackResults } from './packedResults'
import { readResults } from './results'
import { pair } from './testWork'
import { ALL_TIME, isWithin, NO_SCHOOL, NO_TERM } from './view'

/** Few enough that a submission queued behind one of these waits only milliseconds. */
const STUDENTS_PER_STEP = 40

/**
 * Brings the schools' tallies up to date with every write committed before the call, at a cost
 * that depends only on how many students have changed.
 */
export async function rollUp(
  { services, networkId }: Pick<NetworkScope, 'services' | 'networkId'>,
  signal?: AbortSignal,
) {
  // Not the caller's own scope: this needs the lock of the whole network.
  const scope = new NetworkScope(services, networkId)
  const stale = await scope.from('staleStudents').select('studentId').execute()
  const studentIds = stale.map(({ studentId }) => studentId)
  await writeInSlices(scope, chunks(studentIds, STUDENTS_PER_STEP), retally, signal)
}

/** Run now and then, so that the first view after a busy day has little to catch up on. */
export async function rollUpEveryNetwork(services: Services, signal?: AbortSignal) {
  const stale = services.database.queries.selectFrom('staleStudents')
  for (const { networkId } of await stale.select('networkId').distinct().execute()) {
    await rollUp({ services, networkId }, signal)
  }
}

export async function readSchoolTallies(scope: NetworkScope, termId: string, schoolIds?: string[]) {
  const rows = await scope
    .from('tallies')
    .select(['schoolId', 'tally'])
    .where('termId', '=', termId)
    .$if(schoolIds !== undefined, (query) => query.where('schoolId', 'in', schoolIds!))
    .execute()
  return new Map(rows.map(({ schoolId, tally }) => [schoolId, fromJson(tally)]))
}

export function tallyFor(tallies: Map<string, Tally>, id: string) {
  const tally = tallies.get(id) ?? emptyTally()
  tallies.set(id, tally)
  return tally
}

type StudentTally = NewRow<'studentTallies'>

const insertStudentTallies = preparedWrite((scope, ...rows: StudentTally[]) =>
  scope.insert('studentTallies', ...rows),
)

const putTallies = preparedWrite((scope, ...rows: NewRow<'tallies'>[]) =>
  scope
    .insert('tallies', ...rows)
    .onConflict((conflict) =>
      conflict
        .columns(['networkId', 'termId', 'schoolId'])
        .doUpdateSet(({ ref }) => ({ tally: ref('excluded.tally') })),
    ),
)

/** What these students add to all time, where they are now, and to each term, where they were at its end. */
async function tallyStudents(scope: NetworkScope, ids: string[]) {
  const { timeZone } = await readNetwork(scope)
  const resultsOf = await readResults(scope, ids)
  const rows: StudentTally[] = []
  for (const { id: termId, period } of [
    { id: NO_TERM, period: ALL_TIME },
    ...(await readTerms(scope)),
  ]) {
    const within = new Map<string, TestResult[]>()
    for (const [studentId, all] of resultsOf) {
      const results = all.filter(([finishedAt]) => isWithin(finishedAt, period))
      if (results.length > 0) within.set(studentId, results)
    }
    if (within.size === 0) continue
    const roll = rollAt(scope, termId === NO_TERM ? undefined : period.to).selectAll()
    for (const { id, schoolId } of await roll.where('id', 'in', [...within.keys()]).execute()) {
      const results = within.get(id)!
      rows.push({
        ...{ studentId: id, termId, schoolId: schoolId ?? NO_SCHOOL, timeZone },
        ...overallSums(standingOf(results)),
        results: toJson(packResults(results)),
      })
    }
  }
  return rows
}

/** The rows of `rows` that `others` lacks. */
function apartFrom(rows: StudentTally[], others: StudentTally[]) {
  const identify = ({ studentId, termId, schoolId, timeZone, results }: StudentTally) =>
    [studentId, termId, schoolId, timeZone, results].join()
  const known = new Set(others.map(identify))
  return rows.filter((row) => !known.has(identify(row)))
}

/** In every term at once, since on PostgreSQL the round trips cost more than the work. */
async function replaceRows(scope: NetworkScope, old: StudentTally[], fresh: StudentTally[]) {
  const changed = [...old, ...fresh]
  const pairs = (pairOf: (row: StudentTally) => Pair) => toJson(changed.map(pairOf))
  const stored = await scope
    .from('tallies')
    .select(['termId', 'schoolId', 'tally'])
    .where(
      isListedPair(
        scope,
        'termId',
        'schoolId',
        pairs((row) => [row.termId, row.schoolId]),
      ),
    )
    .execute()
  const tallies = new Map(
    stored.map((row) => [pair(row.termId, row.schoolId), fromJson(row.tally)]),
  )
  for (const [place, row] of changed.entries()) {
    const standing = standingOf(unpackResults(fromJson(row.results)), monthsIn(row.timeZone))
    countStudent(
      tallyFor(tallies, pair(row.termId, row.schoolId)),
      standing,
      place < old.length ? -1 : 1,
    )
  }

  await scope
    .deleteFrom('studentTallies')
    .where(
      isListedPair(
        scope,
        'studentId',
        'termId',
        pairs((row) => [row.studentId, row.termId]),
      ),
    )
    .execute()
  await insertStudentTallies(scope, ...fresh)
  const places = new Map(changed.map((row) => [pair(row.termId, row.schoolId), row]))
  await putTallies(
    scope,
    ...[...places].map(([key, { termId, schoolId }]) => ({
      termId,
      schoolId,
      tally: toJson(tallies.get(key)!),
    })),
  )
}

async function retally(scope: NetworkScope, candidates: string[]) {
  // Another request or process may have got to some of them first.
  const claimed = await scope
    .deleteFrom('staleStudents')
    .where('studentId', 'in', candidates)
    .returning('studentId')
    .execute()
  if (claimed.length === 0) return
  const ids = claimed.map(({ studentId }) => studentId)

  const before = await scope
    .from('studentTallies')
    .selectAll()
    .where('studentId', 'in', ids)
    .execute()
  const after = await tallyStudents(scope, ids)
  // A new result leaves the earlier terms as they are, so the cost does not grow with the years.
  const [old, fresh] = [apartFrom(before, after), apartFrom(after, before)]
  if (old.length + fresh.length > 0) await replaceRows(scope, old, fresh)
}
