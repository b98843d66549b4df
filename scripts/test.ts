import { mayNotSkip, NO_S3_SERVER } from '../server/src/testing/seaweed'
import { buildAll } from './lib/build'
import {
  CHROMIUM,
  ensureS3Server,
  FFMPEG,
  POPPLER,
  POSTGRESQL,
  requirePrograms,
} from './lib/programs'
import { main, npm, run, say } from './lib/shell.js'

const SUITES = {
  'Unit tests, and API tests on SQLite and PostgreSQL': npm('run', '--silent', 'test:node'),
  'App tests under the iOS and Android presets': npm('test', '--silent', '--workspace', 'app'),
  'Browser tests against the real server': npm('run', '--silent', 'test:browser'),
}

main(async () => {
  await requirePrograms([CHROMIUM, POSTGRESQL, FFMPEG, POPPLER])
  const hasS3Server = await ensureS3Server()
  if (!hasS3Server && mayNotSkip()) throw new Error(`CI skips no tests. ${NO_S3_SERVER}`)
  await buildAll()

  // Every suite runs even after one has failed, so that one run shows all that is wrong.
  const failed: string[] = []
  for (const [name, command] of Object.entries(SUITES)) {
    say(name)
    await run(command).catch(() => failed.push(name))
  }
  if (!hasS3Server) say(`The tests of the S3 store were skipped. ${NO_S3_SERVER}`)
  if (failed.length > 0) throw new Error(`Failed:\n${failed.map((name) => `  ${name}`).join('\n')}`)
  say('Every suite passed.')
})
