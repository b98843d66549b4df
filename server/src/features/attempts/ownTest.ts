import { DEFAULT_LANGUAGE, extended } from '@hybrid-school/core'
import { prepared } from '../../platform/db/prepared'
import type { Scope } from '../../platform/db/scope'
import { foundItem } from '../items/access'
import { withHandouts } from '../items/handouts'
import type { ItemRow, HandoutRow } from '../items/tables'
import { isItemAssigned } from '../policy/assigned'
import { EXTENSION_COLUMNS, joinExtensions } from '../policy/deadlines'

/** All that a student's write on a test is admitted and judged by, but for their attempts. */
export interface OwnTest {
  /** As `testFor` gives it. */
  test: ItemRow
  handout: Omit<HandoutRow, 'networkId' | 'fetchedRevision' | 'downloadedAt'> | undefined
  isAssigned: boolean
  hasAttempts: boolean
  /** The network's, in which numbers are read. */
  language: string
}

const testWithTerms = prepared((scope, studentId: string, testId: string) =>
  withHandouts(scope.from('items'), studentId)
    .innerJoin('networks', 'networks.id', 'items.networkId')
    .$call(joinExtensions(studentId, testId))
    .selectAll('items')
    .select(['firstFetchedAt', 'firstDownloadedAt', 'lastAssignedAt', ...EXTENSION_COLUMNS])
    .select(({ exists }) => [
      'language',
      isItemAssigned(scope, studentId).as('isAssigned'),
      exists(
        scope
          .from('attempts')
          .select('attempts.id')
          .where('attempts.studentId', '=', studentId)
          .where('attempts.testId', '=', testId),
      ).as('hasAttempts'),
    ])
    .where('items.id', '=', testId),
)

/** In one query, since a whole school starts and submits at once. */
export async function readOwnTest(scope: Scope, testId: string): Promise<OwnTest> {
  const studentId = scope.user.id
  const row = foundItem((await testWithTerms(scope, studentId, testId))[0], 'test')
  const { firstFetchedAt, firstDownloadedAt, lastAssignedAt } = row
  return {
    test: extended(row, row),
    handout:
      firstFetchedAt === null
        ? undefined
        : { studentId, itemId: testId, firstFetchedAt, firstDownloadedAt, lastAssignedAt },
    isAssigned: Boolean(row.isAssigned),
    hasAttempts: Boolean(row.hasAttempts),
    language: row.language ?? DEFAULT_LANGUAGE,
  }
}
