import { randomUUID } from 'node:crypto'
import { NetworkScope } from '../db/scope'
import type { Services } from '../services'
import { createUser } from './users'

interface NewNetwork {
  name: string
  adminEmail: string
  adminName?: string
}

/** An empty network and its first administrator: both, or neither. */
export async function createNetwork(
  services: Services,
  { name, adminEmail, adminName }: NewNetwork,
) {
  const id = randomUUID()
  const scope = new NetworkScope(services, id)
  const admin = await scope.write(async (scope) => {
    await scope.acrossNetworks
      .insertInto('networks')
      .values({ id, name, createdAt: scope.now() })
      .execute()
    return createUser(scope, {
      email: adminEmail,
      displayName: adminName ?? 'Administrator',
      role: 'admin',
    })
  })
  return { id, scope, admin }
}
