import { readAssessed } from '../../features/analytics/assessed'
import { readClassAnalysis } from '../../features/analytics/classAnalysis'
import { readComparison } from '../../features/analytics/comparison'
import { readDifficulty, readHeatMap } from '../../features/analytics/difficulty'
import { readFilterChoices } from '../../features/analytics/filterChoices'
import { readFollowUps } from '../../features/analytics/followUp'
import { readCommonMistakes } from '../../features/analytics/mistakes/common'
import { readOwnMistakes } from '../../features/analytics/mistakes/own'
import { readResponses } from '../../features/analytics/mistakes/responses'
import { readOverview } from '../../features/analytics/overview'
import { readPractice } from '../../features/analytics/signs/practice'
import { readWorthALook } from '../../features/analytics/signs/worthALook'
import { readUnassessed, readStudentTests } from '../../features/analytics/studentTests'
import { readParticipation, readTestAnalysis } from '../../features/analytics/testAnalysis'
import { readWeakestTopics } from '../../features/analytics/weakestTopics'
import { readHistory } from '../../features/audit/read'
import { makeCardSheet } from '../../features/auth/cards/tasks'
import { drawFormulae } from '../../features/formulae/draw'
import { makeGradebookFile } from '../../features/gradebook/files'
import { readGradebookJson, readSubjects } from '../../features/gradebook/read'
import { cleanTexts } from '../../features/items/richText/html'
import { exportPerson } from '../../features/personalData/export'
import { planPractice } from '../../features/practice/plan'
import { drawTest } from '../../features/printing/print'
import { prepareClass, prepareTests, writeMoodleXml } from '../../features/questionFiles/tasks'
import { makeCsv, makePdf } from '../../features/reports/make'
import { readUnattendedWork } from '../../features/roster/duties'
import { exportRoster, prepareImport } from '../../features/roster/transfer/tasks'
import { readYearEnd } from '../../features/roster/yearEnd/plan'
import { runsFromSource } from '../../platform/paths'
import type { ReaderWorker, ReadTask } from '../../platform/workers/readers'

/** Every read that may run on a worker thread, by the name under which it is sent there. */
export const TASKS: Record<string, ReadTask> = {
  cleanTexts,
  drawFormulae,
  drawTest,
  exportPerson,
  exportRoster,
  makeCardSheet,
  makeCsv,
  makeGradebookFile,
  makePdf,
  planPractice,
  prepareClass,
  prepareImport,
  prepareTests,
  readAssessed,
  readClassAnalysis,
  readCommonMistakes,
  readComparison,
  readDifficulty,
  readFilterChoices,
  readFollowUps,
  readGradebookJson,
  readHeatMap,
  readHistory,
  readOverview,
  readOwnMistakes,
  readParticipation,
  readPractice,
  readResponses,
  readSubjects,
  readUnassessed,
  readStudentTests,
  readTestAnalysis,
  readUnattendedWork,
  readWeakestTopics,
  readWorthALook,
  readYearEnd,
  writeMoodleXml,
}

export const READER_WORKER: ReaderWorker = {
  file: new URL(runsFromSource ? './reader.worker.ts' : './reader.worker.js', import.meta.url),
  tasks: TASKS,
}
