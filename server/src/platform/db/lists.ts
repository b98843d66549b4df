import { sql } from 'kysely'
import type { Json } from './columns'
import type { NetworkScope } from './scope'

/** What follows `in`, for a list sent as one value, so that a query is the same for any length. */
export const listed = ({ services }: NetworkScope, ids: Json<string[]>) =>
  services.database.engine === 'sqlite'
    ? sql<string>`(select value from json_each(${ids}))`
    : sql<string>`(select json_array_elements_text(${ids}))`
