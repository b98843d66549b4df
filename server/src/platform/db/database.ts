import type { Kysely } from 'kysely'
import type { Tables } from './tables'

export type Queries = Kysely<Tables>

/**
 * What a write must not overlap. A network's writes run one at a time, except that students, who
 * touch only their own rows, may write beside each other.
 */
export interface WriteLock {
  /** A network's id, or any other name for writes that belong to no network. */
  realm: string
  studentId?: string
}

export interface Database {
  engine: 'sqlite' | 'postgres'
  queries: Queries
  /** Runs `work` atomically and resolves once it is on disk. `work` must wait on nothing but `queries`. */
  write<Result>(lock: WriteLock, work: (queries: Queries) => Promise<Result>): Promise<Result>
  close(): Promise<void>
}
