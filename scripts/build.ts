// npm run build [-- server|web]
import { buildAll, buildServer, buildWebApp } from './lib/build'
import { main } from './lib/shell.js'

const BUILDS: Record<string, () => Promise<void>> = {
  all: buildAll,
  server: buildServer,
  web: buildWebApp,
}

main(async () => {
  const build = BUILDS[process.argv[2] ?? 'all']
  if (!build) throw new Error(`Choose from: ${Object.keys(BUILDS).join(', ')}.`)
  await build()
})
