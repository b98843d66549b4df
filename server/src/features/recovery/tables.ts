import type { BackupWarning } from '@hybrid-school/core'
import type { Flag, Json } from '../../platform/db/columns'

/** The last good backup, or the failure of one since. */
export interface BackupRunRow {
  outcome: 'good' | 'failed'
  at: number
  bytes: number
  encrypted: Flag
  warnings: Json<BackupWarning[]>
}

export interface RestoreRow {
  id: string
  /** Their order, which clocks of different machines cannot give. */
  place: number
  backupAt: number
  restoredAt: number
}

declare module '../../platform/db/tables' {
  interface Tables {
    backupRuns: BackupRunRow
    restores: RestoreRow
  }
}
