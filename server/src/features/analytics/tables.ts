import type { Responses, ResultTotals, Sums, Tally, TestResult } from '@hybrid-school/core'
import type { Json } from '../../platform/db/columns'
import type { PackedResults } from './packedResults'

/** Topics and subjects are stored as their `keyOf`. All but the last can be rebuilt from attempts. */
declare module '../../platform/db/tables' {
  interface Tables {
    /** A row for each attempt that counts, written with the attempt. */
    results: {
      studentId: string
      testId: string
      networkId: string
      /** As in `result`, for queries by period. */
      finishedAt: number
      result: Json<TestResult>
      /** All that a gradebook needs of `result`, in a fifth of the size. Null in rows older than the column. */
      totals: Json<ResultTotals> | null
      /** In the order of the questions' ids. Null until the attempt is graded. */
      responses: Json<Responses> | null
    }
    /** Students whose results or school have changed since they were last tallied. */
    staleStudents: { networkId: string; studentId: string }
    /** What each student adds to their school's tally of a term, or of all time, so that it can be taken out again. */
    studentTallies: Sums & {
      studentId: string
      termId: string
      networkId: string
      schoolId: string
      results: Json<PackedResults>
      /** The zone in whose months they were counted. */
      timeZone: string
    }
    tallies: { networkId: string; termId: string; schoolId: string; tally: Json<Tally> }
    /** Which of a student's devices hold an item, and so may hold work on it. */
    deviceDownloads: { studentId: string; itemId: string; deviceId: string; networkId: string }
  }
}
