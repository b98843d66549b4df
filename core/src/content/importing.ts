import * as z from 'zod'
import { Id, optionalText, Switch } from '../common'
import { Class, Test } from './schemas'

export const IMPORT_LIMITS = {
  /** Of the file that is sent. */
  bytes: 50 * 2 ** 20,
  /** Of a file of typed, GIFT or Aiken questions. */
  textBytes: 5 * 2 ** 20,
  files: 10_000,
  questions: 10_000,
  pictures: 2000,
}

export const ImportQuery = z.object({
  /** It titles the drafts. The content says what format the file is in. */
  filename: optionalText(255).default(''),
  dryRun: Switch,
  freeForPractice: Switch,
})
export type ImportQuery = z.infer<typeof ImportQuery>

export const ImportProblem = z.object({
  /** The question's place in its file, from 1, or its row in a spreadsheet. 0 is the file as a whole. */
  position: z.int(),
  message: z.string(),
  /** It was left out. Otherwise it came in, with this difference. */
  skipped: z.boolean(),
  /** Within a zip. */
  file: z.string().optional(),
  /** Of a question that came in. */
  questionId: Id.optional(),
})
export type ImportProblem = z.infer<typeof ImportProblem>

export const TestImport = z.object({ tests: z.array(Test), problems: z.array(ImportProblem) })
export type TestImport = z.infer<typeof TestImport>

export const ClassImport = z.object({ class: Class, problems: z.array(ImportProblem) })
export type ClassImport = z.infer<typeof ClassImport>

export const ExportQuery = z.object({
  format: z.enum(['moodle', 'pdf']).default('moodle'),
  /** Of a PDF. Left out, the key follows the questions, on pages of its own. */
  part: z.enum(['questions', 'key']).optional(),
})
export type ExportQuery = z.infer<typeof ExportQuery>
