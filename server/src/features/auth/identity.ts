import type { Identity } from '@hybrid-school/core'
import type { Services } from '../../platform/services'
import { hashSecret, type Proof } from './tokens'

/** A deactivated user looks just like an address that no school has. */
export async function identityOf({ database }: Services, proof: Proof): Promise<Identity> {
  const { email: address = null, cardHolderId } = proof
  const member = await database.queries
    .selectFrom('users')
    .innerJoin('networks', 'networks.id', 'users.networkId')
    .leftJoin('schools', 'schools.id', 'users.schoolId')
    .select(['users.id', 'email', 'username', 'displayName', 'role', 'users.networkId', 'schoolId'])
    .select(['networks.name as networkName', 'schools.name as schoolName', 'networks.language'])
    .where(cardHolderId ? 'users.id' : 'email', '=', cardHolderId ?? address)
    .where('active', '=', 1)
    .executeTakeFirst()
  if (!member) {
    const displayName = address ?? ''
    const user = { id: cardHolderId ?? hashSecret(displayName), email: address, displayName }
    return { user, membership: null, networkName: null, schoolName: null }
  }
  const { id, email, username, displayName, networkId, schoolId, role } = member
  return {
    user: { id, email, username: username ?? undefined, displayName },
    membership: { networkId, schoolId, role },
    networkName: member.networkName,
    schoolName: member.schoolName,
    networkLanguage: member.language ?? undefined,
  }
}
