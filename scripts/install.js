// The first step of every command that works on a fresh clone; it needs nothing but Node.
import { ensurePackages, installPackages } from './lib/packages.js'
import { main } from './lib/shell.js'

// The checks compile SQLite as one of their stages, while others are already running.
main(process.argv.includes('--no-compile') ? installPackages : ensurePackages)
