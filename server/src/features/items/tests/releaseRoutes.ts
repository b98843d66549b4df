import { IdParams, phrase, Test, toInstantOrNull, UnsyncedStudents } from '@hybrid-school/core'
import type { Scope } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'
import { STAFF, type Routes } from '../../../platform/http/routes'
import { readTestWork } from '../../analytics/testWork'
import { tellOfClosingTime } from '../../attempts/sitters'
import { studentsWithLeave } from '../../attempts/withLeave'
import { recordChanges } from '../../audit/record'
import { assignedStudents } from '../../policy/assigned'
import { visibleStudentIds } from '../../policy/people'
import { loadOwnItem } from '../access'
import type { ItemRow } from '../tables'
import { presentTest } from './present'

/** Those whom the test has reached, and whose own submission has not arrived. */
async function unsyncedStudents(scope: Scope, test: ItemRow): Promise<UnsyncedStudents> {
  const testId = test.id
  const opened = scope.from('receipts').select('studentId').where('itemId', '=', testId)
  const unsent = await assignedStudents(scope, testId)
    .leftJoin('attempts', (on) =>
      on
        .onRef('attempts.studentId', '=', 'users.id')
        .on('attempts.testId', '=', testId)
        .on('attempts.retakeAllowedAt', 'is', null),
    )
    .where((is) =>
      is.or([
        is('attempts.id', 'is', null).and('users.id', 'in', opened),
        is('attempts.state', '=', 'inProgress'),
        is('attempts.holdReason', '=', 'provisional'),
      ]),
    )
    .select((sql) => [
      'users.id',
      'users.displayName',
      'attempts.state',
      sql('users.id', 'in', visibleStudentIds(scope)).as('visible'),
    ])
    .orderBy('users.sortKey')
    .execute()
  const { lastSyncOf, hasDownloaded, workOf } = await readTestWork(
    scope,
    assignedStudents(scope, testId).select('users.id'),
    testId,
  )
  // Phones fetch a test unasked. One that has synced since it closed holds no answers to it.
  const rows = unsent.filter(
    ({ id }) =>
      !(hasDownloaded(id, testId) && ['missed', 'excused'].includes(workOf(id, test).status)),
  )
  return {
    open: await studentsWithLeave(scope, test),
    total: rows.length,
    students: rows
      .filter(({ visible }) => visible)
      .map(({ id, displayName, state }) => ({
        id,
        displayName,
        started: state !== null,
        lastSyncAt: toInstantOrNull(lastSyncOf(id, testId)),
      })),
  }
}

/** Closes the test too, or students could pass the key to those who have yet to take it. */
const releaseAnswers = (outer: Scope, id: string) =>
  outer.write(async (scope) => {
    const test = await loadOwnItem(scope, id, 'test')
    if (test.answersReleasedAt !== null) return test
    if (test.status === 'draft')
      throw new ApiError('conflict', phrase('A draft has no answers to release.'))
    await recordChanges(scope, [{ action: 'answersReleased', itemId: id }])
    const released = await scope
      .update('items')
      .set({
        status: test.status === 'archived' ? test.status : 'closed',
        closedAt: test.closedAt ?? scope.now(),
        answersReleasedAt: scope.now(),
        revision: test.revision + 1,
      })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow()
    await tellOfClosingTime(scope, test, released)
    return released
  })

export const releaseRoutes: Routes = async (app) => {
  const config = { access: STAFF }

  app.get(
    '/tests/:id/unsynced',
    { config, schema: { params: IdParams, response: { 200: UnsyncedStudents } } },
    async ({ scope, params }) =>
      unsyncedStudents(scope, await loadOwnItem(scope, params.id, 'test')),
  )

  app.post(
    '/tests/:id/release-answers',
    { config, schema: { params: IdParams, response: { 200: Test } } },
    async ({ scope, params }) => presentTest(scope, await releaseAnswers(scope, params.id)),
  )
}
