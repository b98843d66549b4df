// Fails if a message is malformed, or if the catalogue is behind the code.
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { main, npm, ROOT, run } from './lib/shell.js'

const CATALOGUE = 'core/locales/en.po'
const read = () => readFileSync(join(ROOT, CATALOGUE), 'utf8')

main(async () => {
  const before = read()
  await run(npm('run', '--silent', 'messages'))
  if (read() !== before)
    throw new Error(`${CATALOGUE} was behind the code. Commit it as it is now.`)
})
