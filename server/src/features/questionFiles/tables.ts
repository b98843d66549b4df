import type { Json } from '../../platform/db/columns'

/** What an item was imported from, so that the same is not imported twice. */
export interface ImportRow {
  itemId: string
  networkId: string
  /** The title that its file gave it. */
  source: string
  /** Of all that it held. */
  digest: string
  /** Those of the questions with these ids. Each follows from a key, so it never leaves the server. */
  fingerprints: Json<{ ids: string[]; fingerprints: string[] }>
}

declare module '../../platform/db/tables' {
  interface Tables {
    imports: ImportRow
  }
}
