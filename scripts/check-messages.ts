// Fails if a message is malformed, a catalogue is behind the code, or a translation is missing or wrong.
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { CHOSEN_LOCALES, isTranslated } from '@hybrid-school/core'
import PO from 'pofile'
import { faultOfTranslation } from './lib/message-shape'
import { main, npm, ROOT, run } from './lib/shell.js'

const pathOf = (locale: string) => `core/locales/${locale}.po`
const read = (locale: string) => readFileSync(join(ROOT, pathOf(locale)), 'utf8')

const faultsIn = (locale: string) =>
  PO.parse(read(locale)).items.flatMap(({ msgid, msgstr }) => {
    const fault = faultOfTranslation(msgid, msgstr[0])
    return fault ? `${pathOf(locale)}: "${msgid}"\n  ${fault}` : []
  })

main(async () => {
  const before = CHOSEN_LOCALES.map(read)
  await run(npm('run', '--silent', 'messages'))
  const behind = CHOSEN_LOCALES.filter((locale, at) => read(locale) !== before[at])
  const faults = [
    ...CHOSEN_LOCALES.filter(isTranslated).flatMap(faultsIn),
    ...behind.map((locale) => `${pathOf(locale)} was behind the code. Commit it as it is now.`),
  ]
  if (faults.length > 0) throw new Error(faults.join('\n'))
})
