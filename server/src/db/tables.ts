import type { AnalyticsTables } from '../analytics/tables'
import type { WorkTables } from '../attempts/tables'
import type { AuthTables } from '../auth/tables'
import type { ContentTables } from '../items/tables'
import type { StreamTables } from '../live/stream/tables'
import type { LiveTables } from '../live/tables'
import type { MediaTables } from '../media/tables'
import type { NotificationTables } from '../notifications/tables'
import type { RosterTables } from '../roster/tables'

export interface Tables
  extends
    RosterTables,
    AuthTables,
    ContentTables,
    WorkTables,
    AnalyticsTables,
    MediaTables,
    LiveTables,
    StreamTables,
    NotificationTables {}

/** The tables whose rows belong to one network. */
export type NetworkTable = {
  [Name in keyof Tables]: Tables[Name] extends { networkId: string } ? Name : never
}[keyof Tables]
