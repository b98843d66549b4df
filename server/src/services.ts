import type { Database } from './db/database'
import type { Settings } from './settings'
import type { Storage } from './storage/storage'

/** The outside world, handed to the app so that tests and the demo can choose their own. */
export interface Services {
  settings: Settings
  database: Database
  storage: Storage
  /** Epoch milliseconds. Nothing else in the server reads the clock. */
  now(): number
  /** Writes a line for the operator on standard output. */
  print(line: string): void
}
