import { sql, type Expression } from 'kysely'
import { toJson } from '../../platform/db/columns'
import { listedRows } from '../../platform/db/lists'
import type { NetworkScope, NewRow } from '../../platform/db/scope'
import { recountUsers } from '../analytics/recount'
import { recordEnrolments, recordPlacements, type Member } from '../audit/roster'
import { noteDeactivated, noteReactivated } from '../auth/revocations'
import { itemsOfGroups, studentsOfGroups, unassigning, type Ids } from '../items/unassigning'
import { passOnSessions } from './standIns'

// Every change of who is in a group, and of a person's school, role or being active, passes through
// here, inside its write. That is what keeps the dates which history.ts reads, and the record
// of who did it.

/** PostgreSQL takes a bare parameter in a `select` for text. */
const nowColumn = (now: number) => sql<number>`cast(${now} as bigint)`

export type NewMember = Omit<NewRow<'groupMembers'>, 'joinedAt'>

/** For a query of people who are not in those groups yet. */
export async function enrolAll(scope: NetworkScope, joining: Expression<Member>) {
  await recordEnrolments(scope, 'enrolled', joining)
  await sql`
    insert into "groupMembers" ("groupId", "userId", role, "networkId", "joinedAt")
    select "groupId", "userId", role, ${scope.networkId}, ${nowColumn(scope.now())}
    from ${joining} as joining`.execute(scope.acrossNetworks)
}

/** Whoever is in their group already keeps their date. */
export async function beginEnrolments(scope: NetworkScope, members: NewMember[]) {
  if (members.length === 0) return
  const distinct = new Map(
    members.map(({ groupId, userId, role }) => [groupId + userId, [groupId, userId, role]]),
  )
  const joining = sql<Member>`(
    select value ->> 0 as "groupId", value ->> 1 as "userId", value ->> 2 as role
    from ${listedRows(scope, toJson([...distinct.values()]))}
    where not exists (
      select 1 from "groupMembers" where "groupId" = value ->> 0 and "userId" = value ->> 1
    )
  )`
  await enrolAll(scope, joining)
  const taught = members.filter(({ role }) => role === 'teacher').map(({ groupId }) => groupId)
  if (taught.length > 0) await passOnSessions(scope, taught)
}

/**
 * Takes these people, or else every student, out of these groups. Those who lose work that was
 * under way on `itemIds` are told.
 */
export async function endEnrolments(
  scope: NetworkScope,
  groupIds: string[],
  who: string[] | 'students',
  itemIds: Ids = itemsOfGroups(scope, groupIds),
) {
  const chosen =
    who === 'students'
      ? sql<boolean>`role = 'student'`
      : sql<boolean>`"userId" in (${sql.join(who)})`
  const columns = ['groupId', 'userId', 'networkId', 'role', 'joinedAt'] as const
  const ending = scope
    .from('groupMembers')
    .select(columns)
    .select(nowColumn(scope.now()).as('leftAt'))
    .where('groupId', 'in', groupIds)
    .where(chosen)
  await recordEnrolments(scope, 'unenrolled', ending)
  await scope.acrossNetworks
    .insertInto('pastMembers')
    .columns([...columns, 'leftAt'])
    .expression(ending)
    .onConflict((sameMoment) => sameMoment.doNothing())
    .execute()
  const removal = scope.deleteFrom('groupMembers').where('groupId', 'in', groupIds).where(chosen)
  await unassigning(scope, itemIds, studentsOfGroups(scope, groupIds).where(chosen), removal)
}

type Placement = Pick<NewRow<'users'>, 'schoolId' | 'role' | 'active'>

/** Gives these people another school, role or standing from now on. `userIds` fit one query. */
export async function changePlacements(
  scope: NetworkScope,
  userIds: string[],
  placement: Partial<Placement>,
) {
  const now = scope.now()
  const columns = ['networkId', 'schoolId', 'role', 'active', 'placedAt'] as const
  const ending = scope
    .from('users')
    .select(['id', ...columns])
    .select(nowColumn(now).as('endedAt'))
    .where('id', 'in', userIds)
  const before = await ending.execute()
  await recordPlacements(scope, before, placement)
  const turned = before.filter(({ active }) => active !== (placement.active ?? active))
  if (turned.length > 0) {
    const note = placement.active ? noteReactivated : noteDeactivated
    await note(
      scope,
      turned.map(({ id }) => id),
    )
  }
  await scope.acrossNetworks
    .insertInto('pastPlacements')
    .columns(['userId', ...columns, 'endedAt'])
    .expression(ending)
    .onConflict((sameMoment) => sameMoment.doNothing())
    .execute()
  await scope
    .update('users')
    .set({ ...placement, placedAt: now })
    .where('id', 'in', userIds)
    .execute()
  await recountUsers(scope, userIds)
}
