import { readAssessed } from '../analytics/assessed'
import { readClassAnalysis } from '../analytics/classAnalysis'
import { readDifficulty, readHeatMap } from '../analytics/difficulty'
import { readFilterChoices } from '../analytics/filterChoices'
import { readFollowUps } from '../analytics/followUp'
import { readOverview } from '../analytics/overview'
import { readSilence, readStudentTests } from '../analytics/studentTests'
import { readParticipation, readTestAnalysis } from '../analytics/testAnalysis'
import { readWeakestTopics } from '../analytics/weakestTopics'
import { cleanTexts } from '../classes/html'
import type { Scope } from '../db/scope'
import { makeCsv, makePdf } from '../reports/make'
import { exportRoster, prepareImport } from '../roster/transfer/tasks'

/** Reads that can be long. Each takes a scope and plain data, gives plain data, and writes nothing. */
const TASKS = {
  cleanTexts,
  exportRoster,
  makeCsv,
  makePdf,
  prepareImport,
  readAssessed,
  readClassAnalysis,
  readDifficulty,
  readFilterChoices,
  readFollowUps,
  readHeatMap,
  readOverview,
  readParticipation,
  readSilence,
  readStudentTests,
  readTestAnalysis,
  readWeakestTopics,
}

export type TaskName = keyof typeof TASKS
export type TaskArguments<Name extends TaskName> = (typeof TASKS)[Name] extends (
  scope: Scope,
  ...rest: infer Rest
) => unknown
  ? Rest
  : never
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>

export function runTask<Name extends TaskName>(scope: Scope, name: Name, rest: unknown[]) {
  const task = TASKS[name] as (scope: Scope, ...rest: unknown[]) => Promise<TaskResult<Name>>
  return task(scope, ...rest)
}
