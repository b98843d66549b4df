export interface JobRow {
  id: string
  kind: string
  /** JSON. */
  payload: string
  /** When it may next be claimed. A claim moves this on by one lease. */
  runAt: number
  /** When the wait until `runAt` began. Null for a job that is set for a date. */
  waitingSince: number | null
  tries: number
  /** Tells the process that holds the lease from one that has lost it. */
  claim: string | null
}

declare module '../db/tables' {
  interface Tables {
    jobs: JobRow
  }
}
