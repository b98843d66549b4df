import type { AuditAction, AuditFacts } from '@hybrid-school/core'
import { sql, type Expression } from 'kysely'
import type { NetworkScope, NewRow } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'
import { nextEntryId, recordChanges, recordDifferences } from './record'

export type Member = Pick<Tables['groupMembers'], 'groupId' | 'userId' | 'role'>
type Placed = Pick<NewRow<'users'>, 'id' | 'role' | 'schoolId' | 'active'>

/** A query of enrolments, which the database turns into entries: a year's end has tens of thousands. */
export function recordEnrolments(
  scope: NetworkScope,
  action: 'enrolled' | 'unenrolled',
  members: Expression<Member>,
) {
  const [role, nothing] = [sql`'{"role":"' || role || '"}'`, sql`'{}'`]
  const facts = action === 'enrolled' ? [nothing, role] : [role, nothing]
  return sql`
    insert into "auditEntries" (id, "networkId", at, action, "actorId", "userId", "groupId", before, after)
    select cast(${nextEntryId()} as text) || (1000000 + row_number() over ()), ${scope.networkId},
      cast(${scope.now()} as bigint), ${action}, ${scope.actorId}, "userId", "groupId", ${sql.join(facts)}
    from ${members} as members`.execute(scope.acrossNetworks)
}

export const recordNewPeople = (scope: NetworkScope, users: Placed[]) =>
  recordChanges(
    scope,
    users.map(({ id, role, schoolId }) => ({
      action: 'personAdded',
      userId: id,
      after: { role, schoolId },
    })),
  )

export const recordPlacements = (scope: NetworkScope, users: Placed[], given: Partial<Placed>) =>
  recordDifferences(
    scope,
    users.flatMap((user) => {
      const compared = (action: AuditAction, read: (user: Placed) => AuditFacts) => ({
        action,
        userId: user.id,
        before: read(user),
        after: read({ ...user, ...given }),
      })
      return [
        compared('roleChanged', ({ role }) => ({ role })),
        compared('schoolChanged', ({ schoolId }) => ({ schoolId })),
        compared(user.active ? 'deactivated' : 'reactivated', ({ active }) => ({
          active: active === 1,
        })),
      ]
    }),
  )
