import * as z from 'zod'
import { Instant } from '../common'
import { phrase, type Phrase } from '../messages'
import { RestoreReport } from './restores'

export const BackupWarning = z.enum([
  'off',
  'none',
  'old',
  'noRoom',
  'failed',
  'sameDisk',
  'missingMedia',
])
export type BackupWarning = z.infer<typeof BackupWarning>

/** What is wrong and what to do, for the Console and for `hybrid-school doctor`. */
export const BACKUP_WARNINGS: Record<BackupWarning, Phrase> = {
  off: phrase(
    'This server makes no backups by itself. Set BACKUP_DIR to a folder on another disk.',
  ),
  none: phrase('There is no backup yet. The server makes its first a few minutes after it starts.'),
  old: phrase(
    'There is no good backup from the last two days. Leave the server on for long enough to make one.',
  ),
  noRoom: phrase(
    'The last backup stopped before it could fill the disk. Make room, or set BACKUP_DIR to a larger disk.',
  ),
  failed: phrase(
    'The last backup failed, and is tried again each hour. Check that its disk is connected. The server’s log has the cause.',
  ),
  sameDisk: phrase(
    'Backups are on the same disk as the data, so one failure would lose both. Set BACKUP_DIR to a folder on another disk.',
  ),
  missingMedia: phrase(
    'Some videos or files are missing from the server, so the last backup lacks them too.',
  ),
}

export const BackupStatus = z.object({
  lastGood: z.object({ at: Instant, bytes: z.int(), encrypted: z.boolean() }).nullable(),
  warnings: z.array(BackupWarning),
})
export type BackupStatus = z.infer<typeof BackupStatus>

export const BackupReport = BackupStatus.extend({ restore: RestoreReport.nullable() })
export type BackupReport = z.infer<typeof BackupReport>
