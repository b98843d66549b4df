import {
  phrase,
  progressPercent,
  type Page,
  type Progress,
  type ProgressQuery,
} from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import { bytesIn, readPage } from '../../platform/db/paging'
import type { Scope } from '../../platform/db/scope'
import { found } from '../../platform/http/apiError'
import { assertSeesWorkOf } from '../attempts/store'
import { maySeeProgress, visibleProgress } from '../policy/work'

/** Progress as it is shown: over the blocks that the class has today. */
export function overBlocks(blockIds: string[], progress: Omit<Progress, 'percent'>): Progress {
  const completed = new Set(progress.completedBlockIds)
  const completedBlockIds = blockIds.filter((id) => completed.has(id))
  return { ...progress, completedBlockIds, percent: progressPercent(blockIds, completedBlockIds) }
}

const progressRows = (scope: Scope) =>
  scope
    .from('progress')
    .innerJoin('items', 'items.id', 'progress.classId')
    .leftJoin('receipts', (join) =>
      join
        .onRef('receipts.studentId', '=', 'progress.studentId')
        .onRef('receipts.itemId', '=', 'progress.classId'),
    )
    .selectAll('progress')
    .select(['items.partIds', 'receipts.downloadedAt'])

type Row = Awaited<ReturnType<ReturnType<typeof progressRows>['executeTakeFirstOrThrow']>>

const toProgress = ({ id, classId, studentId, ...row }: Row) =>
  overBlocks(fromJson(row.partIds), {
    id,
    classId,
    studentId,
    completedBlockIds: fromJson(row.completedBlockIds),
    answers: fromJson(row.answers),
    downloaded: row.downloadedAt !== null,
  })

export async function loadProgress(scope: Scope, id: string): Promise<Progress> {
  const row = await progressRows(scope).where('progress.id', '=', id).executeTakeFirst()
  const progress = toProgress(found(row, phrase('There is no such progress.')))
  if (!(await maySeeProgress(scope, progress))) await assertSeesWorkOf(scope, progress.studentId)
  return progress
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
  const items = await progressRows(scope)
    .where('progress.id', 'in', ids)
    .orderBy('progress.classId')
    .orderBy('progress.id')
    .execute()
  return { ...page, items: items.map(toProgress) }
}
