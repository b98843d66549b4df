import {
  addSums,
  byNeed,
  emptySums,
  Performance,
  performanceOf,
  sumsOn,
  type Comparison,
  type ComparisonRow,
  type Sums,
  type Tally,
} from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import { isListed, listed } from '../../platform/db/lists'
import type { Scope } from '../../platform/db/scope'
import { taughtGroupIds } from '../policy/people'
import { enrolmentsAt, groupsAt, rollAt, studentsAt } from '../roster/history'
import { groupThen } from './openView'
import { eachStandingOf } from './results'
import { tallyFor } from './rollUp'
import { isFiltered, termIdOf, type View } from './view'
import { readTallies } from './viewTallies'

type Tallies = Map<string, Tally>

/** The rows on one topic, or overall. All is read once, however many topics are asked for. */
type RowsOn = (topicKey?: string) => ComparisonRow[]

async function compareSchools(scope: Scope, { at }: View, tallies: Tallies): Promise<RowsOn> {
  const schools = await scope.from('schools').select(['id', 'name']).orderBy('sortKey').execute()
  const counts = await rollAt(scope, at)
    .select(({ fn }) => ['schoolId', fn.countAll<number>().as('students')])
    .groupBy('schoolId')
    .execute()
  const sizeOf = new Map(counts.map(({ schoolId, students }) => [schoolId, students]))
  return (topicKey) =>
    schools.map(({ id, name }): ComparisonRow => {
      const students = sizeOf.get(id) ?? 0
      const { overall, topics } = tallyFor(tallies, id)
      const sums = topicKey ? (topics[topicKey] ?? emptySums()) : overall
      const performance = performanceOf(sums, students)
      return { scope: 'school', scopeId: id, name, students, canOpen: true, ...performance }
    })
}

async function compareGroups(scope: Scope, view: View, byTopic: boolean): Promise<RowsOn> {
  const { at } = view
  const inSchool = groupsAt(scope, at, view.scopeId)
  const groups = await inSchool.select(['id', 'name']).orderBy('sortKey').execute()
  const taught = await taughtGroupIds(scope)
    .where('groups.id', 'in', inSchool.select('groups.id'))
    .execute()
  // By lists of ids, or PostgreSQL would read the whole network's people to find one school's.
  const everyone = await enrolmentsAt(scope, at)
    .select('groupMembers.groupId')
    .where(isListed(scope, 'groupMembers.groupId', toJson(groups.map(({ id }) => id))))
    .execute()
  const counted = await studentsAt(scope, at)
    .select('users.id')
    .where(isListed(scope, 'users.id', toJson(everyone.map(({ userId }) => userId))))
    .execute()
  const countedIds = new Set(counted.map(({ id }) => id))
  const enrolled = everyone.filter(({ userId }) => countedIds.has(userId))
  const memberIds = listed(scope, toJson([...countedIds]))

  const sumsOf = new Map<string, (topicKey?: string) => Sums>()
  if (isFiltered(view) || byTopic) {
    await eachStandingOf(scope, view, memberIds, (standing, studentId) =>
      sumsOf.set(studentId, (topicKey) => sumsOn(standing, topicKey)),
    )
  } else {
    const tallied = await scope
      .from('studentTallies')
      .select(['studentId', 'assessed', 'averages', 'inDifficulty'])
      .where('termId', '=', termIdOf(view))
      .where('studentId', 'in', memberIds)
      .execute()
    for (const { studentId, ...sums } of tallied) sumsOf.set(studentId, () => sums)
  }

  const membersOf = new Map(groups.map(({ id }) => [id, [] as string[]]))
  for (const { userId, groupId } of enrolled) membersOf.get(groupId)?.push(userId)
  const taughtIds = new Set(taught.map(({ id }) => id))
  return (topicKey) =>
    groups.map(({ id, name }): ComparisonRow => {
      const [memberIds, sums] = [membersOf.get(id)!, emptySums()]
      for (const userId of memberIds) addSums(sums, sumsOf.get(userId)?.(topicKey) ?? emptySums())
      const [students, canOpen] = [memberIds.length, taughtIds.has(id)]
      return {
        scope: 'group',
        scopeId: id,
        name,
        students,
        canOpen,
        ...performanceOf(sums, students),
      }
    })
}

async function rowsOf(
  scope: Scope,
  view: View,
  byTopic: boolean,
  tallies?: Tallies,
): Promise<RowsOn> {
  if (view.scope === 'school') return compareGroups(scope, view, byTopic)
  if (view.scope !== 'network') return () => []
  return compareSchools(scope, view, tallies ?? (await readTallies(scope, view)))
}

/** A network's schools or a school's groups. Only with `byTopic` may a topic be asked for. Pass any tallies that are read already. */
export async function compareWithin(
  scope: Scope,
  view: View,
  { byTopic = false, now, before }: { byTopic?: boolean; now?: Tallies; before?: Tallies },
): Promise<RowsOn> {
  const { earlier } = view
  const rowsOn = await rowsOf(scope, view, byTopic, now)
  const earlierOn = earlier && (await rowsOf(scope, earlier, byTopic, before))
  const idThen = new Map<string, string>()
  for (const { scopeId } of earlier && view.scope === 'school' ? rowsOn() : []) {
    idThen.set(scopeId, (await groupThen(scope, scopeId, earlier!.filter.to)).id)
  }
  return (topicKey) => {
    // A school or group that had no students by then may have been made since.
    const rows = rowsOn(topicKey)
      .filter(({ students }) => students > 0 || !view.term || view.at === undefined)
      .sort(byNeed)
    const rowThen = new Map(earlierOn?.(topicKey).map((row) => [row.scopeId, row]))
    for (const row of rows) {
      const was = rowThen.get(idThen.get(row.scopeId) ?? row.scopeId)
      if (was?.students) row.earlier = Performance.parse(was)
    }
    return rows
  }
}

export async function readComparison(scope: Scope, view: View): Promise<Comparison> {
  const { topicKey } = view.filter
  return { items: (await compareWithin(scope, view, { byTopic: !!topicKey }))(topicKey) }
}
