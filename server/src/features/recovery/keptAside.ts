import { randomUUID } from 'node:crypto'
import { answerInWords, toInstant, toInstantOrNull, wordingFor } from '@hybrid-school/core'
import type { PageQuery, RecordedAnswer, RecoveredWork, Wording } from '@hybrid-school/core'
import { fromJson, toFlag, toJson } from '../../platform/db/columns'
import { readPage } from '../../platform/db/paging'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { notifyOfRecovery } from '../notifications/notify'
import { visibleRecoveredWork } from '../policy/recovered'
import type { Acknowledged } from './receipts'
import type { RecoveredRow } from './tables'

/** Of one piece of work with no receipt. */
const MOST_UNSIGNED_CHARACTERS = 1_000_000

interface Piece extends Pick<Acknowledged, 'student' | 'item'> {
  deviceId: string
  signed: boolean
  attemptNumber?: number
  finishedAt?: number | null
  percent?: number | null
  answers: RecordedAnswer[]
  wordings: Wording[]
}

/** None for a draft: it was published after the backup, perhaps with other questions. */
export const itemToWorkOn = (scope: NetworkScope, id: string) =>
  scope
    .from('items')
    .selectAll()
    .where('id', '=', id)
    .where('status', '!=', 'draft')
    .executeTakeFirst()

/** A device's newer answer takes the place of its own older one. Another device's stands beside it. */
function withAnswers(kept: RecoveredRow['answers'] | undefined, piece: Piece) {
  const { deviceId, answers, wordings } = piece
  const answered = new Set(answers.map(({ questionId }) => questionId))
  const placeOf = new Map(wordings.map(({ id }, place) => [id, place]))
  const earlier = (kept ? fromJson(kept) : []).filter(
    (each) => each.deviceId !== deviceId || !answered.has(each.questionId),
  )
  const added = answers.map((answer) => {
    const { questionId } = answer
    const wording = wordingFor(answer, wordings)
    const prompt = wording?.prompt ?? null
    return { questionId, deviceId, prompt, answer: answerInWords(answer, wording) }
  })
  const all = [...added, ...earlier].map(
    (each) => [`${each.questionId} ${each.answer}`, each] as const,
  )
  const order = ({ questionId }: { questionId: string }) => placeOf.get(questionId) ?? placeOf.size
  return toJson([...new Map(all).values()].sort((a, b) => order(a) - order(b)))
}

/** Keeps work that has no place in the database, as words that staff can read. False if it is too large. */
export async function keepAside(scope: NetworkScope, piece: Piece) {
  const { student, item, attemptNumber = 1 } = piece
  const key = { studentId: student.id, itemId: item.id, attemptNumber }
  const kept = await scope
    .from('recoveredWork')
    .selectAll()
    .where((is) => is.and(key))
    .executeTakeFirst()
  const answers = withAnswers(kept?.answers, piece)
  if (!piece.signed && answers.length > MOST_UNSIGNED_CHARACTERS) return false
  const changes = {
    answers,
    signed: toFlag(answers === kept?.answers ? !!kept.signed : piece.signed && kept?.signed !== 0),
    keptAt: scope.now(),
    finishedAt: kept?.finishedAt ?? piece.finishedAt ?? null,
    percent: piece.percent ?? kept?.percent ?? null,
  }
  const names = { studentName: student.displayName, itemType: item.itemType, title: item.title }
  await (
    kept
      ? scope.update('recoveredWork').set(changes).where('id', '=', kept.id)
      : scope.insert('recoveredWork', { id: randomUUID(), ...key, ...names, ...changes })
  ).execute()
  if (!kept) await notifyOfRecovery(scope, item.title, student.id)
  return true
}

const present = (row: RecoveredRow): RecoveredWork => ({
  ...row,
  signed: row.signed === 1,
  keptAt: toInstant(row.keptAt),
  finishedAt: toInstantOrNull(row.finishedAt),
  answers: fromJson(row.answers),
})

/** Newest first. */
export async function listRecovered(scope: Scope, query: PageQuery) {
  const order = { by: 'keptAt', holds: 'number', id: 'id', direction: 'desc' } as const
  const rows = visibleRecoveredWork(scope).selectAll()
  const page = await readPage(rows, query, order, ({ answers }) => answers.length)
  return { ...page, items: page.items.map(present) }
}
