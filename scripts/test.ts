// npm test [-- --all-checks]
import { parseArgs } from 'node:util'
import {
  appTests,
  browserTests,
  formatting,
  installFrom,
  lint,
  longApiTests,
  messages,
  phoneBuilds,
  quickApiTests,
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
  // The longest first, and short ones to fill the end.
  await runChecks([
    ...SET_UP,
    ...(all ? [phoneBuilds] : []),
    ...appTests('iOS', 1),
    ...quickApiTests('postgres', 2),
    ...(all ? [installFrom('git')] : []),
    // By now the other preset has compiled most of what this one needs.
    ...appTests('Android', 1),
    ...longApiTests('postgres'),
    ...browserTests(6),
    ...tours(4),
    ...longApiTests('sqlite'),
    ...quickApiTests('sqlite', 2),
    ...(all ? [lint, installFrom('tarball'), formatting, types, messages] : []),
    unitTests,
  ])
})
