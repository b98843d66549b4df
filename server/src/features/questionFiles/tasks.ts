import type { Scope } from '../../platform/db/scope'
import type { ExportedTest } from './moodleExport'
import type { SentFile } from './files'

// Loaded on first use: the readers of all the formats would slow every start.

export const prepareTests = async (scope: Scope, file: SentFile) =>
  (await import('./prepare')).prepareTests(scope, file)

export const prepareClass = async (scope: Scope, file: SentFile) =>
  (await import('./prepare')).prepareClass(scope, file)

export const writeMoodleXml = async (_scope: Scope, test: ExportedTest) =>
  new TextEncoder().encode((await import('./moodleExport')).moodleXmlOf(test))
