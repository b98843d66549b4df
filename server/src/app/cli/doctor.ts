import { loadSettings } from '../../platform/settings'
import { examine } from '../doctor/checks'
import { placesOf } from './places'

export async function doctor() {
  const settings = loadSettings()
  console.log(`Checking this server\n${placesOf(settings)}\n`)
  for (const [name, findings] of Object.entries(await examine(settings, Date.now()))) {
    for (const { seen, advice } of findings) {
      console.log(`${advice ? 'FIX' : 'ok '}  ${name.padEnd(8)} ${seen}`)
      if (!advice) continue
      console.log(`${' '.repeat(14)}${advice}`)
      process.exitCode = 1
    }
  }
}
