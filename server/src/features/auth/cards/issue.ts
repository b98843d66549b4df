import { randomBytes } from 'node:crypto'
import {
  CARD_CODE_LENGTH,
  makeCode,
  phrase,
  toInstantOrNull,
  type CardHolderQuery,
  type IssuedCards,
} from '@hybrid-school/core'
import type { Scope } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'
import type { Readers } from '../../../platform/workers/readers'
import { visibleUsers } from '../../policy/people'
import { assertSeesGroups, assertSeesStudents } from '../../roster/access'
import { pageByName } from '../../roster/lists'
import { announceAccessChange } from '../accessEvents'
import { endCards } from '../tokens'
import { hashCard } from './redeem'
import { makeCardSheet } from './tasks'

export async function listCardHolders(scope: Scope, query: CardHolderQuery) {
  const { groupId, studentId } = query
  const issued = scope.from('signInCards').select('issuedAt')
  let students = visibleUsers(scope)
    .select(({ ref }) => issued.where('studentId', '=', ref('users.id')).as('issuedAt'))
    .where('role', '=', 'student')
    .where('active', '=', 1)
  if (studentId) students = students.where('id', '=', studentId)
  if (groupId) {
    await assertSeesGroups(scope, [groupId])
    const members = scope.from('groupMembers').select('userId').where('groupId', '=', groupId)
    students = students.where('id', 'in', members)
  }
  const { items, nextCursor } = await pageByName(students, query)
  return {
    items: items.map((row) => ({
      ...row,
      studentId: row.id,
      issuedAt: toInstantOrNull(row.issuedAt),
    })),
    nextCursor,
  }
}

async function assertMayIssue(scope: Scope, studentIds: string[]) {
  await assertSeesStudents(scope, studentIds)
  const closed = await scope
    .from('users')
    .select('displayName as name')
    .where('id', 'in', studentIds)
    .where('active', '=', 0)
    .executeTakeFirst()
  if (!closed) return
  throw new ApiError(
    'conflict',
    phrase('{name} is deactivated, and cannot have a card.', { name: closed.name }),
  )
}

/** Gives each student a new card, in place of any that they had. */
export async function issueCards(
  readers: Readers,
  scope: Scope,
  askedIds: string[],
  serverUrl: string,
): Promise<IssuedCards> {
  const studentIds = [...new Set(askedIds)]
  await assertMayIssue(scope, studentIds)
  const items = studentIds.map((studentId) => ({
    studentId,
    code: makeCode(randomBytes(CARD_CODE_LENGTH)),
  }))
  // Drawn first, so that a sheet which fails ends nobody's card.
  const pdf = await readers.run(scope, Infinity, makeCardSheet, items, serverUrl)
  await scope.writeLong(async (scope) => {
    await assertMayIssue(scope, studentIds)
    for await (const some of scope.inParts(items, 50)) {
      await endCards(
        scope,
        some.map(({ studentId }) => studentId),
      )
      const issue = { issuedBy: scope.user.id, issuedAt: scope.now() }
      await scope.insertAll(
        'signInCards',
        some.map(({ studentId, code }) => ({ studentId, hash: hashCard(code), ...issue })),
      )
    }
    announceAccessChange(scope)
  })
  return { items, pdf }
}
