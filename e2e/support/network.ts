import type { ServerProcess } from '../../scripts/lib/server-process'

/** What `hybrid-school init` does, without the second that starting the command takes. */
export async function addNetwork(server: ServerProcess, name: string, adminEmail: string) {
  // Not imported above, since Playwright also loads this file just to list the tests.
  const { createNetwork } = await import('../../server/src/features/roster/networks')
  const { openServices } = await import('../../server/src/platform/services')
  const { readSettings } = await import('../../server/src/platform/settings')
  const services = await openServices(
    readSettings({ ...server.settings, DATA_DIR: server.dataDir }),
  )
  await createNetwork(services, { name, adminEmail }).finally(() => services.database.close())
}
