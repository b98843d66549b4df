import {
  isInDifficulty,
  standingOf,
  summarize,
  tallyOf,
  totalsOn,
  type WeakestTopics,
} from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { activeStudents, ownGroupIds } from '../policy/people'
import { enrolmentsAt } from '../roster/history'
import { termAsked } from '../roster/terms'
import { keyOf, readTopicNames } from './keys'
import { readResults } from './results'
import { ALL_TIME, isWithin } from './view'

const TOPICS_SHOWN = 5

/** Not by `taughtGroupIds`: an administrator's dashboard is about the groups they really teach. */
export const ownStudents = (scope: Scope) =>
  activeStudents(scope).where(
    'users.id',
    'in',
    enrolmentsAt(scope, undefined).where('groupMembers.groupId', 'in', ownGroupIds(scope)),
  )

/** It says whom to help now, so even over a finished term it covers today's groups. */
export async function readWeakestTopics(scope: Scope, termId?: string): Promise<WeakestTopics> {
  const period = (await termAsked(scope, termId))?.period ?? ALL_TIME
  const studentIds = ownStudents(scope).select('users.id')
  const members = await enrolmentsAt(scope, undefined)
    .innerJoin('groups', 'groups.id', 'groupMembers.groupId')
    .select(['groupId', 'groups.name'])
    .where('groupMembers.groupId', 'in', ownGroupIds(scope))
    .where('groupMembers.userId', 'in', studentIds)
    .orderBy('groups.sortKey')
    .execute()
  const resultsOf = await readResults(scope, studentIds)
  const standings = new Map(
    [...resultsOf].map(([id, results]) => [
      id,
      standingOf(results.filter(([finishedAt]) => isWithin(finishedAt, period))),
    ]),
  )
  const { students, assessed, topics } = summarize(
    tallyOf(standings.values()),
    new Set(members.map(({ userId }) => userId)).size,
    await readTopicNames(scope),
  )

  function groupsWeakOn(topic: string) {
    const groups = new Map<string, WeakestTopics['topics'][number]['groups'][number]>()
    for (const { groupId, name, userId } of members) {
      const group = groups.get(groupId) ?? { groupId, name, students: 0, inDifficulty: 0 }
      const totals = totalsOn(standings.get(userId), keyOf(topic))
      group.students += 1
      if (totals && isInDifficulty(totals)) group.inDifficulty += 1
      groups.set(groupId, group)
    }
    return [...groups.values()]
      .filter(({ inDifficulty }) => inDifficulty > 0)
      .sort((a, b) => b.inDifficulty - a.inDifficulty)
  }

  return {
    students,
    assessed,
    topics: topics
      .filter(({ inDifficulty }) => inDifficulty > 0)
      .slice(0, TOPICS_SHOWN)
      .map((topic) => ({ ...topic, groups: groupsWeakOn(topic.topic) })),
  }
}
