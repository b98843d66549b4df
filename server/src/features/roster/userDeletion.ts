import { phrase } from '@hybrid-school/core'
import type { NetworkScope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { recordChanges } from '../audit/record'
import { rollAt } from './history'
import { deleteUnlessUsed } from './removal'
import { readTerms } from './terms'
import { changeUser } from './users'

async function assertInNoFinishedTerm(scope: NetworkScope, id: string, name: string) {
  for (const term of await readTerms(scope)) {
    const onRoll = rollAt(scope, term.period.to).select('id').where('id', '=', id)
    if (term.state !== 'finished' || !(await onRoll.executeTakeFirst())) continue
    throw new ApiError(
      'conflict',
      phrase('{name} counts in the figures of {term}. Deactivate them instead.', {
        name,
        term: term.name,
      }),
    )
  }
}

export const deleteUser = (scope: NetworkScope, id: string) =>
  scope.write(async (scope) => {
    // Asked first, as deactivating passes their live classes on.
    const sessions = scope.from('liveSessions').select('id').where('teacherId', '=', id)
    const hasTaught = await sessions.limit(1).executeTakeFirst()
    const { displayName } = await changeUser(scope, id, { active: false })
    const inUse = phrase(
      '{name} has results or content. Deactivate them instead: they can no longer sign in, and their work is kept.',
      { name: displayName },
    )
    if (hasTaught) throw new ApiError('conflict', inUse)

    if (
      await scope
        .from('receipts')
        .select('itemId')
        .where('studentId', '=', id)
        .limit(1)
        .executeTakeFirst()
    ) {
      throw new ApiError(
        'conflict',
        phrase(
          '{name} has opened classes or tests. Deactivate them instead: they can no longer sign in, and their work is kept.',
          { name: displayName },
        ),
      )
    }
    await assertInNoFinishedTerm(scope, id, displayName)
    await deleteUnlessUsed(scope.deleteFrom('users').where('id', '=', id), inUse)
    await recordChanges(scope, [{ action: 'personDeleted', userId: id }])
  })
