import { Email, NetworkLocale, RosterName } from '@hybrid-school/core'
import { createNetwork } from '../../features/roster/networks'
import { ApiError } from '../../platform/http/apiError'
import { setUpMessages } from '../../platform/messages'
import { openServices } from '../../platform/services'
import { loadSettings, SetupError } from '../../platform/settings'

const Options = NetworkLocale.partial().extend({
  network: RosterName,
  admin: Email,
  name: RosterName.optional(),
})

const flagOf = (option: unknown) => `--${String(option).replace(/[A-Z]/g, '-$&').toLowerCase()}`

export async function init(options: unknown) {
  const { data, error } = Options.safeParse(options)
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${flagOf(path[0])}: ${message}`)
    throw new SetupError(problems.join('\n'))
  }
  setUpMessages()
  const services = await openServices(loadSettings())
  try {
    await createNetwork(services, {
      name: data.network,
      adminEmail: data.admin,
      adminName: data.name,
      timeZone: data.timeZone,
      language: data.language,
    })
  } catch (error) {
    throw error instanceof ApiError ? new SetupError(`--admin: ${error.message}`) : error
  } finally {
    await services.database.close()
  }
  services.print(`Added the network "${data.network}", with ${data.admin} as its administrator.`)
  services.print('Next, run "hybrid-school serve" and sign in with that address.')
}
