import type { AuditAction, AuditFacts } from '@hybrid-school/core'
import type { NetworkScope, NewRow } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'
import { recordChanges, recordDifferences } from './record'

type Member = Pick<Tables['groupMembers'], 'groupId' | 'userId' | 'role'>
type Placed = Pick<NewRow<'users'>, 'id' | 'role' | 'schoolId' | 'active'>

export const recordEnrolments = (
  scope: NetworkScope,
  action: 'enrolled' | 'unenrolled',
  members: Member[],
) =>
  recordChanges(
    scope,
    members.map(({ groupId, userId, role }) => ({
      action,
      groupId,
      userId,
      [action === 'enrolled' ? 'after' : 'before']: { role },
    })),
  )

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
