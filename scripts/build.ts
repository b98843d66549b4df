import { buildAll } from './lib/build'
import { main } from './lib/shell.js'

main(buildAll)
