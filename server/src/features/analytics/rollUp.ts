import {
  chunks,
  countStudent,
  emptyTally,
  overallSums,
  standingOf,
  type Tally,
} from '@hybrid-school/core'
import { fromJson, toJson } from '../../platform/db/columns'
import { NetworkScope, type NewRow } from '../../platform/db/scope'
import type { Services } from '../../platform/services'
import { readNetwork } from '../roster/networks'
import { monthsIn } from './calendar'
import { packResults, unpackResults } from './packedResults'
import { readResults } from './results'

/** Few enough that a submission queued behind one of these writes waits only milliseconds. */
const STUDENTS_PER_WRITE = 40

/** Files students who belong to no school, so that the network still counts them. */
export const NO_SCHOOL = ''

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
  for (const ids of chunks(studentIds, STUDENTS_PER_WRITE)) {
    if (signal?.aborted) return
    await scope.write((scope) => retally(scope, ids))
  }
}

/** Run now and then, so that the first view after a busy day has little to catch up on. */
export async function rollUpEveryNetwork(services: Services, signal?: AbortSignal) {
  const stale = services.database.queries.selectFrom('staleStudents')
  for (const { networkId } of await stale.select('networkId').distinct().execute()) {
    await rollUp({ services, networkId }, signal)
  }
}

export async function readSchoolTallies(scope: NetworkScope, schoolIds?: string[]) {
  const rows = await scope
    .from('schoolTallies')
    .select(['schoolId', 'tally'])
    .$if(schoolIds !== undefined, (query) => query.where('schoolId', 'in', schoolIds!))
    .execute()
  return new Map(rows.map(({ schoolId, tally }) => [schoolId, fromJson(tally)]))
}

export function tallyFor(tallies: Map<string, Tally>, id: string) {
  const tally = tallies.get(id) ?? emptyTally()
  tallies.set(id, tally)
  return tally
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
    .deleteFrom('talliedStudents')
    .where('studentId', 'in', ids)
    .returning(['schoolId', 'results', 'timeZone'])
    .execute()
  const resultsOf = await readResults(scope, ids)
  const users = await scope
    .from('users')
    .select(['id', 'schoolId', 'role', 'active'])
    .where('id', 'in', ids)
    .execute()
  const after = users
    .filter(({ id, role, active }) => role === 'student' && active && resultsOf.has(id))
    .map(({ id, schoolId }) => ({ studentId: id, schoolId: schoolId ?? NO_SCHOOL }))
  const schoolIds = [...new Set([...before, ...after].map(({ schoolId }) => schoolId))]
  if (schoolIds.length === 0) return

  const tallies = await readSchoolTallies(scope, schoolIds)
  for (const { schoolId, results, timeZone } of before) {
    const standing = standingOf(unpackResults(fromJson(results)), monthsIn(timeZone))
    countStudent(tallyFor(tallies, schoolId), standing, -1)
  }
  const { timeZone } = await readNetwork(scope)
  const tallied: NewRow<'talliedStudents'>[] = []
  for (const student of after) {
    const results = resultsOf.get(student.studentId) ?? []
    const standing = standingOf(results, monthsIn(timeZone))
    countStudent(tallyFor(tallies, student.schoolId), standing)
    tallied.push({
      ...student,
      timeZone,
      ...overallSums(standing),
      results: toJson(packResults(results)),
    })
  }
  await scope.insertAll('talliedStudents', tallied)
  await scope.deleteFrom('schoolTallies').where('schoolId', 'in', schoolIds).execute()
  await scope.insertAll(
    'schoolTallies',
    [...tallies].map(([schoolId, tally]) => ({ schoolId, tally: toJson(tally) })),
  )
}
