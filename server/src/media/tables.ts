export type MediaTables = object
