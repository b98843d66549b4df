import { DEFAULT_LANGUAGE, DEFAULT_TIME_ZONE, type Network } from '@hybrid-school/core'
import { prepared } from '../../platform/db/prepared'
import type { NetworkScope } from '../../platform/db/scope'

export const ownNetwork = prepared((scope) =>
  scope.acrossNetworks.selectFrom('networks').selectAll().where('id', '=', scope.networkId),
)

export async function readNetwork(scope: NetworkScope): Promise<Network> {
  const { id, name, timeZone, language } = (await ownNetwork(scope))[0]!
  return {
    id,
    name,
    timeZone: timeZone ?? DEFAULT_TIME_ZONE,
    language: language ?? DEFAULT_LANGUAGE,
  }
}

/** The language in which numbers are read when work is marked. */
export const languageOf = async (scope: NetworkScope) => (await readNetwork(scope)).language
