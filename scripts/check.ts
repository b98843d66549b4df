// The quick checks, for use between commits.
import {
  apiTests,
  appTests,
  browserTests,
  formatting,
  lint,
  messages,
  runChecks,
  SET_UP,
  types,
  unitTests,
} from './lib/checks'
import { main } from './lib/shell.js'

main(() =>
  runChecks([
    ...SET_UP,
    ...appTests('iOS', 2),
    types,
    lint,
    ...browserTests(1, 'e2e/journey.spec.ts'),
    ...apiTests('sqlite', 4),
    unitTests,
    formatting,
    messages,
  ]),
)
