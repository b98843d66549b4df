import type { Coverage, Role } from '@hybrid-school/core'

export interface ReportRow {
  id: string
  networkId: string
  createdBy: string
  creatorRole: Role
  scope: Coverage
  scopeId: string
  testId: string | null
  title: string
  /** The moment whose roster it covers, if that was past when it was made. */
  at: number | null
  createdAt: number
}

declare module '../../platform/db/tables' {
  interface Tables {
    reports: ReportRow
  }
}
