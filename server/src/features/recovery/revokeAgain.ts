import type { Queries } from '../../platform/db/database'
import { NetworkScope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import type { Services } from '../../platform/services'
import { noteRevocations } from '../auth/revocations'
import { endCards, endSignIns } from '../auth/tokens'
import { erasePerson, noteErasure } from '../personalData/erase'
import { findUser, storeUsers } from '../roster/users'
import { fromLine, knownLines, ownFolders, readLists, toLine, type Revoked } from './revokedLists'

const note = (queries: Queries, revoked: Revoked, now: number) =>
  revoked.kind === 'erased'
    ? noteErasure(queries, revoked.userId, now)
    : noteRevocations(queries, [revoked])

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
    await noteRevocations(scope.acrossNetworks, [revoked])
  })
}

/** Does again what this server's lists have and its database lacks. It never gives anyone access. */
export async function revokeAgain(services: Services) {
  const { database, settings, now, print } = services
  // In this order, what is revoked meanwhile is not taken for something lost.
  const listed = await readLists(ownFolders(settings))
  const known = new Set(await knownLines(database))
  for (const revoked of [...listed].filter((line) => !known.has(line)).map(fromLine)) {
    const users = database.queries.selectFrom('users').select('networkId')
    const user = await users.where('id', '=', revoked.userId).executeTakeFirst()
    if (!user) {
      // They joined after the backup. If erased, their devices must be told, and their work refused.
      await database.write<unknown>({ realm: 'revoked' }, (queries) =>
        note(queries, revoked, now()),
      )
      continue
    }
    await repeat(new NetworkScope(services, user.networkId), revoked, listed).catch(
      (error: unknown) => {
        if (!(error instanceof ApiError)) throw error
        // eslint-disable-next-line lingui/no-unlocalized-strings -- for the operator, like the logs
        print(`The user ${revoked.userId} could not be ${revoked.kind} again yet: ${error.message}`)
      },
    )
  }
}
