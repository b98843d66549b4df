import pLimit from 'p-limit'
import { revokeToken } from '../api/auth'
import { createApiClient } from '../api/client'
import { isRefusal } from '../api/failure'
import { newId } from '../platform/ids'
import { keyValues } from '../platform/keyValues'
import { secrets } from '../platform/secrets'

/** Each key holds a server's address. The keychain, which cannot be listed, has the token by that name. */
const PREFIX = 'ended.'

const inTurn = pLimit(1)

/** Keeps the token of an account that is leaving, for nothing but to have the server end it. */
export async function keepToEnd(serverUrl: string, token: string) {
  const name = PREFIX + newId()
  await secrets.write(name, token)
  await keyValues.setItem(name, serverUrl)
}

/** Tells the server of each sign-out that it has not heard of. The rest wait for the next call. */
export const endSignIns = () =>
  inTurn(async () => {
    const names = (await keyValues.getAllKeys()).filter((key) => key.startsWith(PREFIX))
    for (const name of names) {
      const [serverUrl, token] = await Promise.all([keyValues.getItem(name), secrets.read(name)])
      try {
        if (serverUrl && token) await revokeToken(createApiClient(serverUrl, () => token))
      } catch (error) {
        if (!isRefusal(error, 'unauthenticated', 'no_membership', 'erased')) continue
      }
      await secrets.remove(name)
      await keyValues.multiRemove([name])
    }
  })
