import {
  inPlainWords,
  listedAnswers,
  rulesOf,
  toInstantOrNull,
  type AuditAction,
  type AuditFacts,
  type Question,
} from '@hybrid-school/core'
import { fromJson, toJson } from '../../platform/db/columns'
import type { NetworkScope } from '../../platform/db/scope'
import type { ItemRow } from '../items/tables'
import { recordChanges, recordDifferences, type Change } from './record'

function keyFacts(question: Question, questionNumber: number): AuditFacts {
  const { options, correct } = listedAnswers(inPlainWords(question))
  const keyInWords = [
    ...correct.flatMap((place) => options[place] ?? []),
    ...question.keywords.map(({ term }) => term),
  ]
  return { questionNumber, key: rulesOf(question).key(question), keyInWords }
}

function keyChanges(before: ItemRow, after: ItemRow): Change[] {
  if (after.questions === before.questions) return []
  const earlier = new Map(fromJson(before.questions).map((question) => [question.id, question]))
  const keyOf = (question: Question) => toJson(rulesOf(question).key(question))
  return fromJson(after.questions).flatMap((question, place) => {
    const old = earlier.get(question.id)
    if (!old || keyOf(old) === keyOf(question)) return []
    const facts = { before: keyFacts(old, place + 1), after: keyFacts(question, place + 1) }
    return { action: 'keyChanged', itemId: after.id, ...facts }
  })
}

/** A draft is its owner's own business, so the record begins once students can have the item. */
export async function recordItemEdit(scope: NetworkScope, before: ItemRow, after: ItemRow) {
  if (before.status === 'draft') return
  const itemId = after.id
  const compared = (action: AuditAction, read: (item: ItemRow) => AuditFacts): Change => ({
    action,
    itemId,
    before: read(before),
    after: read(after),
  })
  await recordDifferences(scope, [
    compared('dueDateChanged', ({ dueAt }) => ({ dueAt: toInstantOrNull(dueAt) })),
    compared('timeLimitChanged', ({ timeLimitMin }) => ({ timeLimitMin })),
  ])
  const changes = keyChanges(before, after)
  if (after.itemType === 'test' && (before.closedAt === null) !== (after.closedAt === null)) {
    changes.push({ action: after.closedAt === null ? 'testReopened' : 'testClosed', itemId })
  }
  await recordChanges(scope, changes)
}

export const recordHandOver = (scope: NetworkScope, ids: string[], fromId: string, toId: string) =>
  recordChanges(
    scope,
    ids.map((itemId) => ({
      action: 'handedOver',
      itemId,
      userId: toId,
      before: { ownerId: fromId },
      after: { ownerId: toId },
    })),
  )
