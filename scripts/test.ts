// npm test [-- --all-checks]
import { parseArgs } from 'node:util'
import {
  apiTests,
  appTests,
  browserTests,
  formatting,
  installFrom,
  lint,
  messages,
  phoneBuilds,
  runChecks,
  SET_UP,
  tours,
  types,
  unitTests,
} from './lib/checks'
import { main } from './lib/shell.js'

main(async () => {
  const { values } = parseArgs({ options: { 'all-checks': { type: 'boolean' } } })
  const all = values['all-checks']
  // First what can run while SQLite compiles, then the longest, and short stages to fill the end.
  await runChecks([
    ...SET_UP,
    ...(all ? [phoneBuilds, types, lint, formatting, messages] : []),
    unitTests,
    ...appTests('iOS', 1),
    ...apiTests('postgres', 3),
    // By now the other preset has compiled most of what this one needs.
    ...appTests('Android', 1),
    ...tours(2),
    ...browserTests(6),
    ...(all ? [installFrom('git'), installFrom('tarball')] : []),
    ...apiTests('sqlite', 3),
  ])
})
