import { randomUUID } from 'node:crypto'
import {
  mergeProgress,
  type Progress,
  type ProgressWrite,
  type Question,
} from '@hybrid-school/core'
import { fromJson, toJson } from '../../platform/db/columns'
import { prepared, preparedWrite } from '../../platform/db/prepared'
import type { NewRow, Scope } from '../../platform/db/scope'
import { checkAnswers, sizeOnly } from '../attempts/checkAnswers'
import { findItem } from '../items/access'
import { admitReport, recordDeviceDownload, recordDownload } from './downloads'
import { completesAll } from './finishing'
import { overBlocks } from './read'

interface OpenClass {
  blockIds: string[]
  questions: Question[]
  /** Of its blocks and its questions. */
  known: { blocks: Set<string>; questions: Set<string> }
  progress: Omit<Progress, 'percent'>
  finishedAt: number | null
  changed: boolean
}

const progressOfStudent = prepared((scope, studentId: string, classId: string) =>
  scope
    .from('progress')
    .select(['id', 'finishedAt', 'completedBlockIds', 'answers'])
    .where('studentId', '=', studentId)
    .where('classId', '=', classId),
)

const storeProgress = preparedWrite((scope, row: NewRow<'progress'>) =>
  scope.insert('progress', row).onConflict((conflict) =>
    conflict.columns(['studentId', 'classId']).doUpdateSet(({ ref }) => ({
      updatedAt: ref('excluded.updatedAt'),
      finishedAt: ref('excluded.finishedAt'),
      completedBlockIds: ref('excluded.completedBlockIds'),
      answers: ref('excluded.answers'),
    })),
  ),
)

/**
 * Applies a student's progress writes, one or hundreds, reading and storing each class once.
 * Use it inside a write, and end with `flush`.
 */
export class ProgressWriter {
  private readonly classes = new Map<string, OpenClass>()
  /** What this batch has already said of each item's download. */
  private readonly downloads = new Map<string, boolean>()

  constructor(
    private readonly scope: Scope,
    private readonly deviceId?: string,
  ) {}

  async add(write: ProgressWrite): Promise<Progress> {
    const open = this.classes.get(write.classId) ?? (await this.open(write.classId))
    const { blockIds, questions, known } = open
    // The class may have been edited while the write waited. What has gone from it is passed over.
    const completedBlockIds = write.completedBlockIds.filter((id) => known.blocks.has(id))
    const answers = (write.answers ?? []).filter(({ questionId }) =>
      known.questions.has(questionId),
    )
    // So may a question's options, so only an answer's size is held against the write.
    checkAnswers(questions, answers, sizeOnly)
    Object.assign(open.progress, mergeProgress(open.progress, { completedBlockIds, answers }))
    open.changed = true
    if (completesAll(blockIds, open.progress.completedBlockIds))
      open.finishedAt ??= this.scope.now()
    if (write.downloaded !== undefined) await this.setDownloaded(write.classId, write.downloaded)
    return overBlocks(blockIds, open.progress)
  }

  /** For a class or a test. */
  async addDownload(itemId: string, downloaded: boolean) {
    if (!this.downloads.has(itemId))
      await admitReport(this.scope, await findItem(this.scope, itemId))
    await this.setDownloaded(itemId, downloaded)
  }

  async flush() {
    for (const { changed, finishedAt, progress } of this.classes.values()) {
      if (!changed) continue
      const { id, classId, studentId, completedBlockIds, answers } = progress
      await storeProgress(this.scope, {
        id,
        classId,
        studentId,
        updatedAt: this.scope.now(),
        finishedAt,
        completedBlockIds: toJson(completedBlockIds),
        answers: toJson(answers),
      })
    }
  }

  private async setDownloaded(itemId: string, downloaded: boolean) {
    const { scope, deviceId } = this
    if (this.downloads.get(itemId) === downloaded) return
    this.downloads.set(itemId, downloaded)
    await recordDownload(scope, itemId, downloaded)
    if (deviceId) await recordDeviceDownload(scope, { itemId, deviceId }, downloaded)
    const open = this.classes.get(itemId)
    if (open) open.progress.downloaded = downloaded
  }

  private async open(classId: string) {
    const { scope } = this
    const item = await findItem(scope, classId, 'class')
    const { downloaded } = await admitReport(scope, item)
    const [row] = await progressOfStudent(scope, scope.user.id, classId)
    const [blockIds, questions] = [fromJson(item.partIds), fromJson(item.questions)]
    const open: OpenClass = {
      blockIds,
      questions,
      known: { blocks: new Set(blockIds), questions: new Set(questions.map(({ id }) => id)) },
      finishedAt: row?.finishedAt ?? null,
      changed: false,
      progress: {
        id: row?.id ?? randomUUID(),
        classId,
        studentId: scope.user.id,
        completedBlockIds: row ? fromJson(row.completedBlockIds) : [],
        answers: row ? fromJson(row.answers) : [],
        downloaded,
      },
    }
    this.classes.set(classId, open)
    return open
  }
}
