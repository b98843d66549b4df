import type { JobTables } from '../jobs/tables'
import type { StorageTables } from '../storage/tables'

export interface MediaTables extends JobTables, StorageTables {}
