import { randomUUID } from 'node:crypto'
import type { Role, User } from '@hybrid-school/core'
import type { NetworkScope } from '../../platform/db/scope'
import { revocationsOf, revoke, type Revocation } from './revocations'
import { hashSecret } from './tokens'

// A grant is something that gives access, and that a change to a user can take away: being an
// administrator, being on the staff, or an address. A restore must not give one back.

/** An erasure wipes `authId`, after which no guess at the address can be checked against this. */
const addressGrant = ({ authId, email }: User) => hashSecret(`${authId} ${email}`)

const ROLE_GRANTS: Record<Role, string[]> = {
  admin: ['admin', 'staff'],
  teacher: ['staff'],
  student: [],
}

const grantsOf = (user: User) => ROLE_GRANTS[user.role].concat(user.email ? addressGrant(user) : [])

function grantsLost(before: User, after: User) {
  if (before.role === after.role && before.email === after.email) return []
  const kept = grantsOf(after)
  return grantsOf(before).filter((grant) => !kept.includes(grant))
}

const grantIn = ({ mark }: Revocation) => mark.split('.')[0]!

/** Call it in the write that stores the changes. */
export async function noteGrants(scope: NetworkScope, changes: { before: User; after: User }[]) {
  const lost: Revocation[] = []
  const gained = new Map<string, string[]>()
  for (const { before, after } of changes) {
    for (const grant of grantsLost(before, after))
      lost.push({ userId: before.id, kind: 'lost', mark: `${grant}.${randomUUID()}` })
    const grants = grantsLost(after, before)
    if (grants.length > 0) gained.set(before.id, grants)
  }
  const regained = (await revocationsOf(scope, [...gained.keys()], 'lost'))
    .filter((loss) => gained.get(loss.userId)!.includes(grantIn(loss)))
    .map((loss): Revocation => ({ ...loss, kind: 'regained' }))
  await revoke(scope, [...lost, ...regained])
}

export const takesAnAddress = (revocation: Revocation) =>
  revocation.kind === 'lost' && !ROLE_GRANTS.admin.includes(grantIn(revocation))

export const isOfAddress = (loss: Revocation, user: User) => grantIn(loss) === addressGrant(user)

/** The user after a loss, which leaves them as they are if they lack that grant already. */
export function afterLoss(user: User, loss: Revocation): User {
  const grant = grantIn(loss)
  if (!grantsOf(user).includes(grant)) return user
  if (isOfAddress(loss, user)) return { ...user, email: null }
  // Only an administrator can do without a school, and the loss does not say which they were given.
  const active = user.active && user.schoolId !== null
  return { ...user, role: grant === 'admin' ? 'teacher' : 'student', active }
}
