// The demo's server and the app, both from source and both reloaded when a file is saved.
import { createRequire } from 'node:module'
import { APP, CLI_SOURCE, EXPO, EXPO_ENV } from './lib/build'
import { runTogether } from './lib/foreground'
import { ensurePrograms, FFMPEG } from './lib/programs'
import { main, ROOT, say } from './lib/shell.js'

const TSX = createRequire(import.meta.url).resolve('tsx/cli')

main(async () => {
  const advice = await ensurePrograms([FFMPEG])
  if (advice) say(`The demo starts without ffmpeg. ${advice}`)

  const port = process.env.PORT || '3000'
  const serverUrl = `http://127.0.0.1:${port}`
  say('Open the address that Expo prints. The server’s own has the last build, if there is one.')
  await runTogether([
    {
      args: [TSX, 'watch', '--clear-screen=false', CLI_SOURCE, 'demo', '--port', port],
      cwd: ROOT,
      // The keyboard is Expo's.
      stdio: ['ignore', 'inherit', 'inherit'],
    },
    {
      args: [EXPO, 'start', '--localhost', ...process.argv.slice(2)],
      cwd: APP,
      // The server's address is compiled into the app, so each address needs a cache of its own.
      env: { ...EXPO_ENV, SERVER_URL: serverUrl, METRO_CACHE_NAME: `${APP} ${serverUrl}` },
    },
  ])
})
