import type { AuditAction, AuditFacts } from '@hybrid-school/core'
import type { Json } from '../../platform/db/columns'

/** It holds ids and never names, so that erasing a person takes their name out of every entry. */
export interface AuditRow {
  id: string
  networkId: string
  at: number
  action: AuditAction
  actorId: string | null
  userId: string | null
  itemId: string | null
  groupId: string | null
  attemptId: string | null
  before: Json<AuditFacts>
  after: Json<AuditFacts>
}

declare module '../../platform/db/tables' {
  interface Tables {
    auditEntries: AuditRow
  }
}
