import { Email, RosterName } from '@hybrid-school/core'
import * as z from 'zod'
import { ApiError } from '../http/apiError'
import { createNetwork } from '../roster/networks'
import { openServices } from '../services'
import { loadSettings, SetupError } from '../settings'

const Options = z.object({ network: RosterName, admin: Email, name: RosterName.optional() })

export async function init(options: unknown) {
  const { data, error } = Options.safeParse(options)
  if (error) {
    const problems = error.issues.map(({ path, message }) => `--${String(path[0])}: ${message}`)
    throw new SetupError(problems.join('\n'))
  }
  const services = await openServices(loadSettings())
  try {
    await createNetwork(services, {
      name: data.network,
      adminEmail: data.admin,
      adminName: data.name,
    })
  } catch (error) {
    throw error instanceof ApiError ? new SetupError(`--admin: ${error.message}`) : error
  } finally {
    await services.database.close()
  }
  services.print(`Added the network "${data.network}", with ${data.admin} as its administrator.`)
  services.print('Next, run "hybrid-school serve" and sign in with that address.')
}
