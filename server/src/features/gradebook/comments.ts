import { phrase, type TermComment } from '@hybrid-school/core'
import { prepared } from '../../platform/db/prepared'
import type { Scope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import { keyOf } from '../analytics/keys'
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

async function store(
  scope: Scope,
  key: ReturnType<typeof keyOfView> & { studentId: string },
  text: string,
) {
  await scope
    .deleteFrom('termComments')
    .where((is) => is.and(key))
    .execute()
  if (text) await scope.insert('termComments', { ...key, text }).execute()
}

/**
 * While the view has only one of `subjects`, a comment on them all is that subject's too, unless it
 * has one of its own: its teacher must still find it there once the group has a second.
 */
export const saveComment = (outer: Scope, view: View, subjects: string[], comment: TermComment) =>
  outer.write(async (scope) => {
    const { studentId, text, seen } = comment
    await assertInView(scope, view, studentId)
    await assertNotErased(scope, studentId)
    const key = { ...keyOfView(view), studentId }
    const textIn = async (subjectKey: string) =>
      (await commentsIn(scope, key.groupId, key.termId, subjectKey)).find(
        (row) => row.studentId === studentId,
      )?.text ?? ''

    const before = await textIn(key.subjectKey)
    if (seen !== undefined && before !== seen && before !== text) {
      throw new ApiError('conflict', phrase('This comment has been changed meanwhile.'))
    }
    await store(scope, key, text)
    if (key.subjectKey || subjects.length !== 1) return
    const subjectKey = keyOf(subjects[0]!)
    if (['', before].includes(await textIn(subjectKey)))
      await store(scope, { ...key, subjectKey }, text)
  })
