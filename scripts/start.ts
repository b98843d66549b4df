import { buildAll, CLI } from './lib/build'
import { runTogether } from './lib/foreground'
import { ensurePrograms, FFMPEG } from './lib/programs'
import { main, say } from './lib/shell.js'

main(async () => {
  const advice = await ensurePrograms([FFMPEG])
  if (advice) say(`The demo starts without ffmpeg. ${advice}`)
  await buildAll()
  await runTogether([{ args: [CLI, 'demo', ...process.argv.slice(2)] }])
})
