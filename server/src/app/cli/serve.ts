import { codeDeliveryOf, loadSettings } from '../../platform/settings'
import { recipientOf } from '../backup/parts'
import { backUpEveryNight } from '../backup/schedule'
import { placesOf } from './places'
import { closeOnSignal, startServer } from './startServer'

const WITHOUT_MAIL = {
  printed: 'SMTP_URL is not set, so sign-in codes are printed here.',
  none: 'SMTP_URL is not set, so no sign-in code is sent. For one, run: hybrid-school code EMAIL',
}

export async function serve() {
  const settings = loadSettings()
  // A mistyped key is told now, and not at two in the morning.
  if (settings.backupKey) await recipientOf(settings.backupKey)
  const server = await startServer(settings, { prepare: backUpEveryNight })
  closeOnSignal(server)

  const { print, database } = server.services
  print(`Hybrid School is running at ${server.url}`)
  print(placesOf(settings))
  if (settings.backupDir) print(`  nightly backups: ${settings.backupDir}`)
  if (settings.publicUrl) print(`People reach it at ${settings.publicUrl}`)
  const codes = codeDeliveryOf(settings)
  if (codes !== 'mailed') print(WITHOUT_MAIL[codes])
  if (!(await database.queries.selectFrom('networks').select('id').limit(1).executeTakeFirst())) {
    print('There is no network yet. Run: hybrid-school init --network NAME --admin EMAIL')
  }
}
