import { isLoopback, loadSettings, SetupError } from '../settings'
import { placesOf } from './places'
import { closeOnSignal, startServer } from './startServer'

export async function serve() {
  const settings = loadSettings()
  if (!settings.smtpUrl && !isLoopback(settings.host)) {
    throw new SetupError(
      `Set SMTP_URL. On ${settings.host} other devices can reach this server, ` +
        'so sign-in codes must go by e-mail. Example: smtps://user:password@mail.school.org:465',
    )
  }
  const server = await startServer(settings)
  closeOnSignal(server)

  const { print, database } = server.services
  print(`Hybrid School is running at ${server.url}`)
  print(placesOf(settings))
  if (settings.publicUrl) print(`People reach it at ${settings.publicUrl}`)
  if (!settings.smtpUrl) print('SMTP_URL is not set, so sign-in codes are printed here.')
  if (!(await database.queries.selectFrom('networks').select('id').limit(1).executeTakeFirst())) {
    print('There is no network yet. Run: hybrid-school init --network NAME --admin EMAIL')
  }
}
