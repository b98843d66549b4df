import { randomUUID } from 'node:crypto'
import {
  chooseLocale,
  phrase,
  wordIn,
  type NetworkLocale,
  type NetworkSettings,
} from '@hybrid-school/core'
import { NetworkScope } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'
import type { Services } from '../../platform/services'
import { recountUsers } from '../analytics/recount'
import { ownNetwork, readNetwork } from './readNetwork'
import { createUser } from './users'

interface NewNetwork extends Partial<NetworkLocale> {
  name: string
  adminEmail: string
  adminName?: string
}

/** An empty network and its first administrator: both, or neither. */
export async function createNetwork(
  services: Services,
  { name, adminEmail, adminName, timeZone, language }: NewNetwork,
) {
  const id = randomUUID()
  const scope = new NetworkScope(services, id)
  const admin = await scope.write(async (scope) => {
    await scope.acrossNetworks
      .insertInto('networks')
      .values({ id, name, timeZone, language, createdAt: scope.now() })
      .execute()
    return createUser(scope, {
      email: adminEmail,
      displayName:
        adminName ?? wordIn(chooseLocale(language ? [language] : []), phrase('Administrator')),
      role: 'admin',
    })
  })
  return { id, scope, admin }
}

/** Stores the settings that `choose` gives, once it has seen the present ones. */
const updateNetwork = (
  scope: NetworkScope,
  choose: (stored: Tables['networks']) => Partial<Tables['networks']>,
) =>
  scope.write(async (scope) => {
    const stored = (await ownNetwork(scope))[0]!
    const { name, timeZone, language } = { ...stored, ...choose(stored) }
    await scope.acrossNetworks
      .updateTable('networks')
      .set({ name, timeZone, language })
      .where('id', '=', scope.networkId)
      .execute()
    if (timeZone !== stored.timeZone) await recountUsers(scope)
    return readNetwork(scope)
  })

export const changeNetwork = (scope: NetworkScope, changes: Partial<NetworkSettings>) =>
  updateNetwork(scope, () => changes)

/** Takes from an administrator's device whichever of the two nobody has given yet. */
export async function fillInLocale(scope: NetworkScope, device: Partial<NetworkLocale>) {
  const stored = (await ownNetwork(scope))[0]!
  if (stored.timeZone && stored.language) return readNetwork(scope)
  return updateNetwork(scope, ({ timeZone, language }) => ({
    timeZone: timeZone ?? device.timeZone,
    language: language ?? device.language,
  }))
}
