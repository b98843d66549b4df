import type { Identity } from '@hybrid-school/core'
import type { Services } from '../../platform/services'
import { hashSecret } from './tokens'

/** A deactivated user looks just like an address that no school has. */
export async function identityOf({ database }: Services, email: string): Promise<Identity> {
  const member = await database.queries
    .selectFrom('users')
    .innerJoin('networks', 'networks.id', 'users.networkId')
    .leftJoin('schools', 'schools.id', 'users.schoolId')
    .select(['users.id', 'displayName', 'role', 'users.networkId', 'schoolId'])
    .select(['networks.name as networkName', 'schools.name as schoolName', 'networks.language'])
    .where('email', '=', email)
    .where('active', '=', 1)
    .executeTakeFirst()
  if (!member) {
    const user = { id: hashSecret(email), email, displayName: email }
    return { user, membership: null, networkName: null, schoolName: null }
  }
  const { id, displayName, networkName, schoolName, language, ...membership } = member
  return {
    user: { id, email, displayName },
    membership,
    networkName,
    schoolName,
    networkLanguage: language ?? undefined,
  }
}
