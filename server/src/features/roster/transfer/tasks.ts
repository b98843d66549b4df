import type { RosterImportQuery } from '@hybrid-school/core'
import type { Scope } from '../../../platform/db/scope'
import type { SheetFile } from '../../../platform/sheets/read'

// Loaded on first use: the tables of character sets would slow every start.

export const prepareImport = async (scope: Scope, file: SheetFile, query: RosterImportQuery) =>
  (await import('./prepare')).prepareImport(scope, file, query)

export const exportRoster = async (scope: Scope, schoolId?: string) =>
  (await import('./export')).exportRoster(scope, schoolId)
