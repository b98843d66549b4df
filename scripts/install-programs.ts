// Installs the programs that the tests need.
import { mayNotSkip, NO_S3_SERVER } from '../server/src/testing/seaweed'
import {
  CHROMIUM,
  ensurePrograms,
  ensureS3Server,
  FFMPEG,
  HEADLESS_SHELL,
  POPPLER,
  POSTGRESQL,
  requirePrograms,
} from './lib/programs'
import { main } from './lib/shell.js'

main(async () => {
  await requirePrograms([CHROMIUM, POSTGRESQL, FFMPEG, POPPLER])
  await ensurePrograms([HEADLESS_SHELL])
  const hasS3Server = await ensureS3Server()
  if (!hasS3Server && mayNotSkip()) throw new Error(`CI skips no tests. ${NO_S3_SERVER}`)
})
