import type { BackupWarning, ItemType, RecoveredWork, ReturnOutcome } from '@hybrid-school/core'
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
  rehearsal: Flag
}

/** The newest receipt of an era that a device has returned for an item. */
export interface ReturnedRow {
  networkId: string
  studentId: string
  itemId: string
  era: string
  deviceId: string
  /** When the receipt was given. */
  receivedAt: number
  restoreId: string
  outcome: ReturnOutcome
}

/** Work that came back with no place to go. Names are copied, as the backup may lack their owners. */
export interface RecoveredRow {
  id: string
  networkId: string
  studentId: string
  studentName: string
  itemId: string
  itemType: ItemType
  title: string
  attemptNumber: number
  signed: Flag
  keptAt: number
  finishedAt: number | null
  percent: number | null
  answers: Json<(RecoveredWork['answers'][number] & { deviceId: string })[]>
}

declare module '../../platform/db/tables' {
  interface Tables {
    backupRuns: BackupRunRow
    restores: RestoreRow
    returnedWork: ReturnedRow
    recoveredWork: RecoveredRow
  }
}
