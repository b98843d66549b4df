// The quick checks, for use between commits.
import {
  appTests,
  browserTests,
  formatting,
  lint,
  messages,
  quickApiTests,
  runChecks,
  SET_UP,
  types,
  unitTests,
} from './lib/checks'
import { main } from './lib/shell.js'

main(() =>
  runChecks([
    ...SET_UP,
    ...appTests('iOS', 3),
    ...quickApiTests('sqlite', 2),
    ...browserTests(1, 'e2e/journey.spec.ts'),
    lint,
    types,
    unitTests,
    formatting,
    messages,
  ]),
)
