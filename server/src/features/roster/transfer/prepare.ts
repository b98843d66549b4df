import {
  chunks,
  inLocale,
  phrase,
  wordIn,
  type RosterImport,
  type RosterImportQuery,
} from '@hybrid-school/core'
import type { Scope } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'
import type { SheetFile } from '../../../platform/sheets/read'
import { localeOf } from '../readerLocale'
import { findSchool } from '../schools'
import { readEntry, type Entry, type RowProblem } from './entries'
import { ImportPlan } from './plan'
import { readSheet, type SheetRow } from './sheet'
import { readSnapshot } from './snapshot'

const EMAILS_PER_QUERY = 1000
const MAX_ENROLMENTS = 2_000_000
const SAMPLE_NAMES = 12

function readEntries(rows: SheetRow[]) {
  const entries: Entry[] = []
  const problems: RowProblem[] = []
  const leftOut: SheetRow[] = []
  let enrolments = 0
  for (const row of rows) {
    const outcome = readEntry(row)
    if (Array.isArray(outcome)) {
      problems.push(...outcome)
      leftOut.push(row)
      continue
    }
    entries.push(outcome)
    for (const { names } of outcome.groups) enrolments += names.length
    if (enrolments > MAX_ENROLMENTS) {
      throw new ApiError(
        'too_large',
        phrase('A roster can list {most, number} places in groups. Split this one.', {
          most: MAX_ENROLMENTS,
        }),
      )
    }
  }
  return { entries, problems, leftOut }
}

async function makePlan(
  scope: Scope,
  entries: Entry[],
  leftOut: SheetRow[],
  defaults: RosterImportQuery,
) {
  if (defaults.schoolId) await findSchool(scope, defaults.schoolId)
  const taken = new Set<string>()
  for (const emails of chunks(
    entries.flatMap(({ email }) => email ?? []),
    EMAILS_PER_QUERY,
  )) {
    const holders = scope.acrossNetworks
      .selectFrom('users')
      .select('email')
      .where('email', 'in', emails)
    for (const { email } of await holders.execute()) taken.add(email!)
  }
  const plan = new ImportPlan(scope, await readSnapshot(scope), defaults, taken)
  return plan.take(entries, leftOut)
}

/** A file in an old code page cannot be told from Windows-1252, except by a person who reads its names. */
function sampleNames({ steps }: ImportPlan) {
  const [users, changes] = [steps.all('users'), steps.all('changes')]
  const renamed = changes.filter(({ before, after }) => before.displayName !== after.displayName)
  const names = [...renamed.map(({ after }) => after), ...users].map((user) => user.displayName)
  // Excel writes "?" for a letter that its code page lacks.
  const atRisk = names.filter((name) => /[^ -~]|\?/.test(name))
  return [...new Set([...atRisk, ...names])].slice(0, SAMPLE_NAMES)
}

/** Reads a file against the roster. Gives the report as JSON, and the steps that would make it true. */
export async function prepareImport(scope: Scope, file: SheetFile, query: RosterImportQuery) {
  const { rows, ...ignored } = await readSheet(file)
  const locale = await localeOf(scope)
  // zod words its issues as it finds them.
  const { entries, problems, leftOut } = inLocale(locale, () => readEntries(rows))
  const plan = await makePlan(scope, entries, leftOut, query)
  const report: RosterImport = {
    ...plan.counts,
    problems: [...problems, ...plan.problems]
      .sort((a, b) => a.row - b.row)
      .map((problem) => ({ ...problem, message: wordIn(locale, problem.message) })),
    newSchools: plan.steps.all('schools').map(({ name }) => name),
    newGroups: plan.steps.all('groups').map(({ name }) => name),
    newAdmins: plan.newAdmins,
    accessChanges: plan.accessChanges,
    unlisted: plan.unlisted,
    unmatchedGroups: plan.unmatchedGroups,
    ...ignored,
    sampleNames: sampleNames(plan),
  }
  return {
    report: new TextEncoder().encode(JSON.stringify(report)),
    steps: query.dryRun ? undefined : plan.steps.pack(),
  }
}
