import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { buildAll, CLI } from './lib/build'
import { ensurePrograms, FFMPEG } from './lib/programs'
import { main, say } from './lib/shell.js'

const startedBy = process.ppid

main(async () => {
  const advice = await ensurePrograms([FFMPEG])
  if (advice) say(`The demo starts without ffmpeg. ${advice}`)
  await buildAll()

  const demo = spawn(process.execPath, [CLI, 'demo', ...process.argv.slice(2)], {
    stdio: 'inherit',
  })
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => demo.kill(signal))
  // npm passes a SIGTERM only to its shell, which dies and leaves this process to another parent.
  setInterval(() => process.ppid !== startedBy && demo.kill(), 250).unref()
  const [code] = await once(demo, 'exit')
  process.exitCode = code ?? 1
})
