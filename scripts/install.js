// The first step of every command that works on a fresh clone; it needs nothing but Node.
import { ensurePackages } from './lib/packages.js'
import { main } from './lib/shell.js'

main(ensurePackages)
