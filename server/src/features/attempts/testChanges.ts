import { rulesOf } from '@hybrid-school/core'
import { fromJson, toFlag, toJson } from '../../platform/db/columns'
import { prepared } from '../../platform/db/prepared'
import { NetworkScope } from '../../platform/db/scope'
import { writeUntilDone } from '../../platform/db/slices'
import type { Services } from '../../platform/services'
import { findItem } from '../items/access'
import { questionsOf } from '../items/parsedQuestions'
import type { ItemRow } from '../items/tables'
import { effectsOfEdit } from '../items/tests/edits'
import { storeDecided } from './decisions'
import { judgedAgain } from './judging'
import { asOf } from './provisional'
import { regrade, tellRegraded } from './regrade'
import { tellOfClosingTime } from './sitters'
import { writeChanges } from './store'
import { testFor } from './studentTest'
import type { AttemptRow } from './tables'

// The write that edits a test only notes what its attempts need. They are then brought in line a few
// at a time, each by the test as it is at that moment, so a kill or a further edit loses nothing.

/** A step ends at the first of these. Essays take far longer to mark than other answers. */
const STEP = { attempts: 32, answers: 1000, essays: 10 }

function attemptsPerStep(test: ItemRow) {
  const questions = questionsOf(test)
  const essays = questions.filter((question) => rulesOf(question).teacherMarks)
  return Math.ceil(
    Math.min(STEP.attempts, STEP.answers / questions.length, STEP.essays / essays.length),
  )
}

const changeOf = prepared((scope, testId: string) =>
  scope.from('testChanges').selectAll().where('testId', '=', testId),
)

const forget = (scope: NetworkScope, testId: string) =>
  scope.deleteFrom('testChanges').where('testId', '=', testId).execute()

async function noteEffects(scope: NetworkScope, before: ItemRow, after: ItemRow) {
  const { questionIds, regroups, closesLater } = effectsOfEdit(before, after)
  if (questionIds.length === 0 && !regroups && !closesLater) return

  const [unfinished] = await changeOf(scope, after.id)
  const stillToMark = unfinished ? fromJson(unfinished.questionIds) : []
  await forget(scope, after.id)
  await scope
    .insert('testChanges', {
      testId: after.id,
      changedAt: unfinished?.changedAt ?? scope.now(),
      changedBy: scope.actorId,
      questionIds: toJson([...new Set([...stillToMark, ...questionIds])]),
      regroups: toFlag(regroups || unfinished?.regroups === 1),
      doneUpTo: '',
    })
    .execute()
}

/** Call in the write that edits a test, and `applyTestChange` after that write. */
export async function noteTestChange(scope: NetworkScope, before: ItemRow, after: ItemRow) {
  if (before.status === 'draft') return
  // First, so that it commits with the edit: telling thousands may commit as it goes.
  await noteEffects(scope, before, after)
  await tellOfClosingTime(scope, before, after)
}

/** Judges late or cut-off work again, by the test as it now stands for its student. */
export async function followDeadline(scope: NetworkScope, test: ItemRow, attempt: AttemptRow) {
  const judged =
    attempt.holdReason === 'provisional'
      ? asOf(scope.now(), attempt, test)
      : await judgedAgain(scope, test, attempt)
  if (judged === attempt) return
  // Work that counted has at most lost its "Synced late", which is in no figure.
  if (attempt.holdReason === null) await writeChanges(scope, attempt, judged)
  else await storeDecided(scope, test, attempt, judged)
}

/** Brings the next few attempts in line, and tells whether there may be more. */
async function step(scope: NetworkScope, testId: string) {
  const [change] = await changeOf(scope, testId)
  if (!change) return false
  const test = await findItem(scope, testId)
  const attempts = await scope
    .from('attempts')
    .selectAll()
    .where('testId', '=', testId)
    .where('id', '>', change.doneUpTo)
    .orderBy('id')
    .limit(attemptsPerStep(test))
    .execute()
  const last = attempts.at(-1)
  if (!last) {
    await tellRegraded(scope, test, change)
    await forget(scope, testId)
    return false
  }

  await regrade(scope, test, change, attempts)
  for (const attempt of attempts) {
    if (!attempt.syncedLate && attempt.holdReason !== 'provisional') continue
    await followDeadline(scope, await testFor(scope, test, attempt.studentId), attempt)
  }
  await scope
    .update('testChanges')
    .set({ doneUpTo: last.id })
    .where('testId', '=', testId)
    .execute()
  return true
}

/** Resolves once all the test's attempts are in line with it. Safe to run twice at once. */
export async function applyTestChange(scope: NetworkScope, testId: string, signal?: AbortSignal) {
  const [change] = await changeOf(scope, testId)
  if (!change) return
  const asEditor = new NetworkScope(scope.services, scope.networkId, change.changedBy)
  await writeUntilDone(asEditor, (scope) => step(scope, testId), signal)
}

/** Finishes what a process that died had begun. */
export async function applyLeftTestChanges(services: Services, signal: AbortSignal) {
  const changes = services.database.queries.selectFrom('testChanges')
  for (const { networkId, testId } of await changes.select(['networkId', 'testId']).execute()) {
    await applyTestChange(new NetworkScope(services, networkId), testId, signal)
  }
}
