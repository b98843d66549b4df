import type { Queries } from '../../platform/db/database'
import { NetworkScope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import type { Services } from '../../platform/services'
import { afterLoss, isOfAddress, takesAnAddress } from '../auth/grants'
import { noteRevocations } from '../auth/revocations'
import { endAddressSignIns, endCards, endSignIns } from '../auth/tokens'
import { erasePerson, noteErasure } from '../personalData/erase'
import { findUser, storeUsers } from '../roster/users'
import { fromLine, knownLines, ownFolders, readLists, toLine, type Revoked } from './revokedLists'

/** For someone who joined after the backup. If erased, their devices must be told, and their work refused. */
async function noteOfStranger(queries: Queries, revoked: Revoked, now: number) {
  if (revoked.kind !== 'erased') return noteRevocations(queries, [revoked])
  // A device may have sent it before the list was here.
  for (const table of ['recoveredWork', 'returnedWork'] as const)
    await queries.deleteFrom(table).where('studentId', '=', revoked.userId).execute()
  await noteErasure(queries, revoked.userId, now)
}

async function repeat(outer: NetworkScope, revoked: Revoked, listed: Set<string>) {
  if (revoked.kind === 'erased') return erasePerson(outer, revoked.userId)
  const { kind, userId, mark } = revoked
  return outer.write(async (scope) => {
    if (kind === 'card') {
      const card = scope.from('signInCards').select('hash').where('studentId', '=', userId)
      if ((await card.executeTakeFirst())?.hash === mark) await endCards(scope, [userId])
    }
    if (kind === 'deactivated') {
      const before = await findUser(scope, userId)
      // Whoever was let back in has still lost the sign-ins that they had.
      if (listed.has(toLine({ ...revoked, kind: 'reactivated' })))
        await endSignIns(scope.acrossNetworks, before)
      else await storeUsers(scope, [{ before, after: { ...before, active: false } }])
    }
    if (kind === 'lost') {
      const before = await findUser(scope, userId)
      if (!listed.has(toLine({ ...revoked, kind: 'regained' })))
        await storeUsers(scope, [{ before, after: afterLoss(before, revoked) }])
      else if (isOfAddress(revoked, before)) await endAddressSignIns(scope.acrossNetworks, before)
    }
    await noteRevocations(scope.acrossNetworks, [revoked])
  })
}

/** If one administrator must be left as they were, let it be one who only changed their address. */
function addressesLast(lacking: Revoked[]) {
  const rank = (revoked: Revoked) => +(revoked.kind !== 'erased' && takesAnAddress(revoked))
  return lacking.toSorted((a, b) => rank(a) - rank(b))
}

/** Does again what this server's lists have and its database lacks. It never gives anyone access. */
export async function revokeAgain(services: Services) {
  const { database, settings, now, print } = services
  // In this order, what is revoked meanwhile is not taken for something lost.
  const listed = await readLists(ownFolders(settings))
  const known = new Set(await knownLines(database))
  const lacking = [...listed].filter((line) => !known.has(line)).map(fromLine)
  for (const revoked of addressesLast(lacking)) {
    const users = database.queries.selectFrom('users').select('networkId')
    const user = await users.where('id', '=', revoked.userId).executeTakeFirst()
    if (!user) {
      await database.write({ realm: 'revoked' }, (queries) =>
        noteOfStranger(queries, revoked, now()),
      )
      continue
    }
    await repeat(new NetworkScope(services, user.networkId), revoked, listed).catch(
      (error: unknown) => {
        if (!(error instanceof ApiError)) throw error
        // eslint-disable-next-line lingui/no-unlocalized-strings -- for the operator, like the logs
        print(`The user ${revoked.userId} still has access that was taken away. ${error.message}`)
      },
    )
  }
}
