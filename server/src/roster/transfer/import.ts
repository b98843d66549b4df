import { setImmediate } from 'node:timers/promises'
import {
  chunks,
  type RosterImport,
  type RosterImportQuery,
  type RosterProblem,
} from '@hybrid-school/core'
import { recordRosterChange } from '../../analytics/record'
import type { Scope } from '../../db/scope'
import { findSchool } from '../schools'
import { assertAdminRemains, storeUser } from '../users'
import { readEntry, type Entry } from './entries'
import { ImportPlan } from './plan'
import { readSheet, type SheetFile } from './sheet'
import { readSnapshot } from './snapshot'

const BATCH = 1000
const SAMPLE_NAMES = 12

const batches = <Item>(items: Item[]) => chunks(items, BATCH)

async function makePlan(scope: Scope, entries: Entry[], defaults: RosterImportQuery) {
  if (defaults.schoolId) await findSchool(scope, defaults.schoolId)
  const taken = new Set<string>()
  for (const emails of batches(entries.map(({ email }) => email))) {
    const holders = scope.acrossNetworks
      .selectFrom('users')
      .select('email')
      .where('email', 'in', emails)
    for (const { email } of await holders.execute()) taken.add(email)
  }
  const plan = new ImportPlan(scope, await readSnapshot(scope), defaults, taken)
  for (const entry of entries) plan.add(entry)
  return plan
}

async function carryOut(scope: Scope, plan: ImportPlan) {
  await scope.insertAll('schools', plan.schools)
  await scope.insertAll('groups', [...plan.groups.values()])
  await scope.insertAll('users', plan.users)
  for (const { before, after } of plan.changes) await storeUser(scope, before, after)
  await scope.insertAll('groupMembers', plan.members)
  await assertAdminRemains(scope)
  const touched = [...plan.users, ...plan.changes.map(({ after }) => after)].map(({ id }) => id)
  for (const userIds of batches(touched)) await recordRosterChange(scope, userIds)
  return plan
}

/** A file in an old code page cannot be told from Windows-1252, except by a person who reads its names. */
function sampleNames({ users, changes }: ImportPlan) {
  const renamed = changes.filter(({ before, after }) => before.displayName !== after.displayName)
  const names = [...renamed.map(({ after }) => after), ...users].map((user) => user.displayName)
  // Excel writes "?" for a letter that its code page lacks.
  const atRisk = names.filter((name) => /[^ -~]|\?/.test(name))
  return [...new Set([...atRisk, ...names])].slice(0, SAMPLE_NAMES)
}

/** The good rows go in together, in one write. A dry run reports the same and writes nothing. */
export async function importRoster(
  scope: Scope,
  file: SheetFile,
  query: RosterImportQuery,
): Promise<RosterImport> {
  const { rows, ignoredColumns } = readSheet(file)
  const entries: Entry[] = []
  const problems: RosterProblem[] = []
  for (const batch of batches(rows)) {
    for (const outcome of batch.map(readEntry)) {
      if (Array.isArray(outcome)) problems.push(...outcome)
      else entries.push(outcome)
    }
    // Lets other people's requests through while a long file is checked.
    await setImmediate()
  }

  const plan = query.dryRun
    ? await makePlan(scope, entries, query)
    : await scope.write(async (scope) => carryOut(scope, await makePlan(scope, entries, query)))
  return {
    ...plan.counts,
    problems: [...problems, ...plan.problems].sort((a, b) => a.row - b.row),
    newSchools: plan.schools.map(({ name }) => name),
    newGroups: [...plan.groups.values()].map(({ name }) => name),
    newAdmins: plan.newAdmins,
    ignoredColumns,
    sampleNames: sampleNames(plan),
  }
}
