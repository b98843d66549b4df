// The first step of `npm start`, `npm test` and `npm run bench`; it needs nothing but Node.
import { ensurePackages } from './lib/packages.js'
import { main } from './lib/shell.js'

main(ensurePackages)
