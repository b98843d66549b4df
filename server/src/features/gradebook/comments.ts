import { phrase, type TermComment } from '@hybrid-school/core'
import { prepared } from '../../platform/db/prepared'
import type { Scope } from '../../platform/db/scope'
import { found } from '../../platform/http/apiError'
import { studentIdsIn, termIdOf, type View } from '../analytics/view'
import { assertNotErased } from '../personalData/erased'

// A comment belongs to one group, term and subject, so a student's teachers each write their own.

const keyOfView = (view: View) => ({
  groupId: view.scopeId,
  termId: termIdOf(view),
  subjectKey: view.filter.subjectKey ?? '',
})

const commentsIn = prepared((scope, groupId: string, termId: string, subjectKey: string) =>
  scope
    .from('termComments')
    .select(['studentId', 'text'])
    .where((is) => is.and({ groupId, termId, subjectKey })),
)

/** By student id. */
export async function readComments(scope: Scope, view: View) {
  const { groupId, termId, subjectKey } = keyOfView(view)
  const rows = await commentsIn(scope, groupId, termId, subjectKey)
  return new Map(rows.map(({ studentId, text }) => [studentId, text]))
}

export const assertInView = async (scope: Scope, view: View, studentId: string) =>
  found(
    await studentIdsIn(scope, view).where('users.id', '=', studentId).executeTakeFirst(),
    phrase('This student is not in this group.'),
  )

export const saveComment = (outer: Scope, view: View, { studentId, text }: TermComment) =>
  outer.write(async (scope) => {
    await assertInView(scope, view, studentId)
    await assertNotErased(scope, studentId)
    const key = { ...keyOfView(view), studentId }
    await scope
      .deleteFrom('termComments')
      .where((is) => is.and(key))
      .execute()
    if (text) await scope.insert('termComments', { ...key, text }).execute()
  })
