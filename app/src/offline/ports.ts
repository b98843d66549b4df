import type {
  Attempt,
  ErrorReply,
  OfferedWork,
  Progress,
  RestoreNews,
  ReturnedWork,
  StartedAttempt,
  SyncEntry,
  SyncReply,
  Test,
} from '@hybrid-school/core'

/** The part of AsyncStorage that a student's work is kept in. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>
  multiSet(pairs: [string, string][]): Promise<void>
  multiRemove(keys: string[]): Promise<void>
}

/** The server, as one account reaches it. A call rejects if our own API did not answer it. */
export interface WorkServer {
  sync(entries: SyncEntry[], restoreId?: string): Promise<SyncReply | ErrorReply>
  startAttempt(testId: string, startCode?: string): Promise<StartedAttempt>
  fetchTest(testId: string): Promise<Test>
  fetchAttempt(testId: string): Promise<Attempt | null>
  fetchProgress(classId: string): Promise<Progress | null>
}

/** The calls by which work outlives a restore of the server. */
export interface RecoveryServer {
  fetchReceipt(testId: string): Promise<string | undefined>
  fetchRestores(): Promise<RestoreNews>
  returnWork(works: ReturnedWork['works']): Promise<void>
  /** Gives the questions whose answers were kept aside, or null if the work was not kept. */
  offerWork(work: Omit<OfferedWork, 'deviceId'>): Promise<string[] | null>
}

/** Runs `task` after a delay, and returns what cancels it. */
export type Schedule = (task: () => Promise<void>, delayMs: number) => () => void

/** Runs `task` while no other browser tab runs one of the same name. */
export type Exclusive = (name: string, task: () => Promise<void>) => Promise<void>
