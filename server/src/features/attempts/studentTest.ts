import { closingTime, extended, type Extension, type TestWindow } from '@hybrid-school/core'
import { prepared } from '../../platform/db/prepared'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import type { ItemRow } from '../items/tables'
import { EXTENSION_COLUMNS, joinExtensions } from '../policy/deadlines'
import { isStaff } from '../policy/people'

const NO_EXTENSION: Extension = {
  extendedTo: null,
  overridesClosedAt: null,
  extraTimeMin: null,
  extraTimePercent: null,
}

const givenTo = prepared((scope, studentId: string, testId: string) =>
  scope
    .from('users')
    .$call(joinExtensions(studentId, testId))
    .select(EXTENSION_COLUMNS)
    .where('users.id', '=', studentId),
)

export const extensionOf = async (scope: NetworkScope, testId: string, studentId: string) =>
  (await givenTo(scope, studentId, testId))[0] ?? NO_EXTENSION

/**
 * A stored test with one student's own dates and time limit in place of everyone's. Their work is
 * admitted, timed and judged by this. Never store it, nor pass it in here again.
 */
export const testFor = async (scope: NetworkScope, test: ItemRow, studentId: string) =>
  extended(test, await extensionOf(scope, test.id, studentId))

export const presentOwnTerms = (everyones: TestWindow, own: TestWindow, attemptNumber: number) => ({
  ...((closingTime(own) !== closingTime(everyones) ||
    own.timeLimitMin !== everyones.timeLimitMin) && { extended: true as const }),
  ...(attemptNumber > 1 && { attemptNumber }),
})

/** As `testFor` where the caller is a student and the item a test. */
export const itemForCaller = async (scope: Scope, item: ItemRow) =>
  item.itemType === 'test' && !isStaff(scope.user) ? testFor(scope, item, scope.user.id) : item
