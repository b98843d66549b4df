import {
  phrase,
  PracticeReader,
  type Page,
  type Progress,
  type ProgressQuery,
} from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import { bytesIn, readPage } from '../../platform/db/paging'
import type { Scope } from '../../platform/db/scope'
import { found } from '../../platform/http/apiError'
import { assertSeesWorkOf } from '../attempts/store'
import { findItem } from '../items/access'
import { readHistory } from '../items/classes/history'
import { maySeeProgress, visibleProgress } from '../policy/work'
import { heldWork, presentProgress } from './stored'

const progressRows = (scope: Scope) =>
  scope
    .from('progress')
    .leftJoin('receipts', (join) =>
      join
        .onRef('receipts.studentId', '=', 'progress.studentId')
        .onRef('receipts.itemId', '=', 'progress.classId'),
    )
    .selectAll('progress')
    .select('receipts.downloadedAt')

type Row = Awaited<ReturnType<ReturnType<typeof progressRows>['executeTakeFirstOrThrow']>>

/** Gives the way to show any student's progress on one class. */
async function presenterFor(scope: Scope, classId: string) {
  const item = await findItem(scope, classId)
  const history = await readHistory(scope, item)
  const practice = new PracticeReader(history)
  const today = { revision: item.revision, blockIds: fromJson(item.partIds), practice }
  return ({ id, studentId, downloadedAt, ...row }: Row) =>
    presentProgress(today, heldWork(row, history.renewals), {
      id,
      classId,
      studentId,
      downloaded: downloadedAt !== null,
    })
}

export async function loadProgress(scope: Scope, id: string): Promise<Progress> {
  const stored = await progressRows(scope).where('progress.id', '=', id).executeTakeFirst()
  const row = found(stored, phrase('There is no such progress.'))
  if (!(await maySeeProgress(scope, row))) await assertSeesWorkOf(scope, row.studentId)
  return (await presenterFor(scope, row.classId))(row)
}

export async function listProgress(scope: Scope, query: ProgressQuery): Promise<Page<Progress>> {
  let rows = visibleProgress(scope).select([
    'id',
    bytesIn('answers').as('answerBytes'),
    bytesIn('completedBlockIds').as('idBytes'),
  ])
  if (query.classId) rows = rows.where('progress.classId', '=', query.classId)
  if (query.studentId) rows = rows.where('progress.studentId', '=', query.studentId)
  const page = await readPage(
    rows,
    query,
    {
      by: 'progress.classId',
      holds: 'text',
      id: 'progress.id',
    },
    ({ answerBytes, idBytes }) => answerBytes + idBytes,
  )
  const ids = page.items.map(({ id }) => id)
  if (ids.length === 0) return { ...page, items: [] }
  const stored = await progressRows(scope)
    .where('progress.id', 'in', ids)
    .orderBy('progress.classId')
    .orderBy('progress.id')
    .execute()
  const items: Progress[] = []
  for (const classId of new Set(stored.map((row) => row.classId))) {
    const present = await presenterFor(scope, classId)
    items.push(...stored.filter((row) => row.classId === classId).map(present))
  }
  return { ...page, items }
}
