import { randomUUID } from 'node:crypto'
import {
  mergeViewings,
  PracticeReader,
  stillCounts,
  toEpochOrNull,
  type Progress,
  type ProgressWrite,
  type RecordedAnswer,
  type Renewals,
} from '@hybrid-school/core'
import { fromJson, toJson } from '../../platform/db/columns'
import { preparedWrite } from '../../platform/db/prepared'
import type { NewRow, Scope } from '../../platform/db/scope'
import { checkAnswers, sizeOnly } from '../attempts/checkAnswers'
import { readHistory } from '../items/classes/history'
import { recordDeviceDownload, recordDownload } from './downloads'
import { completesAll } from './finishing'
import { ReportedItems } from './reportedItems'
import {
  heldWork,
  presentProgress,
  withoutQuestion,
  type ClassToday,
  type HeldWork,
  type StoredWork,
} from './stored'

interface OpenClass extends ClassToday {
  renewals: Renewals
  /** With those that were removed, which can be put back. */
  knownBlockIds: Set<string>
  fetchedRevision: number | null
  about: Pick<Progress, 'id' | 'classId' | 'studentId' | 'downloaded'>
  work: HeldWork
  finishedAt: number | null
  changed: boolean
}

const storeProgress = preparedWrite((scope, ...rows: NewRow<'progress'>[]) =>
  scope.insert('progress', ...rows).onConflict((conflict) =>
    conflict.columns(['studentId', 'classId']).doUpdateSet(({ ref }) => ({
      updatedAt: ref('excluded.updatedAt'),
      finishedAt: ref('excluded.finishedAt'),
      completedBlockIds: ref('excluded.completedBlockIds'),
      answers: ref('excluded.answers'),
      viewings: ref('excluded.viewings'),
      classRevision: ref('excluded.classRevision'),
    })),
  ),
)

/**
 * Applies a student's progress writes, one or hundreds, reading and storing all the classes together.
 * Use it inside a write, and end with `flush`.
 */
export class ProgressWriter {
  private readonly classes = new Map<string, OpenClass>()
  /** What this batch has already said of each item's download. */
  private readonly downloads = new Map<string, boolean>()
  private readonly items: ReportedItems

  constructor(
    private readonly scope: Scope,
    private readonly deviceId?: string,
  ) {
    this.items = new ReportedItems(scope)
  }

  /** Call first, with the items that the writes and downloads will name. */
  readAhead(itemIds: string[]) {
    return this.items.readAhead(itemIds)
  }

  async add(write: ProgressWrite): Promise<Progress> {
    const open = this.classes.get(write.classId) ?? (await this.open(write.classId))
    const { work } = open
    // A server that was restored can be behind the device.
    const revision = Math.min(write.revision ?? open.fetchedRevision ?? Infinity, open.revision)
    const counts = (blockId: string) =>
      open.knownBlockIds.has(blockId) && stillCounts(open.renewals, blockId, revision)

    if (write.answers?.length) work.answers = this.withAnswers(open, write.answers, revision)
    const completed = write.completedBlockIds.filter(counts)
    work.completedBlockIds = [...new Set([...work.completedBlockIds, ...completed])]
    const viewings = write.viewings?.filter(({ blockId }) => counts(blockId)) ?? []
    work.viewings = mergeViewings(work.viewings, viewings)
    open.changed = true
    if (completesAll(open.blockIds, work.completedBlockIds)) open.finishedAt ??= this.scope.now()
    if (write.downloaded !== undefined) await this.setDownloaded(write.classId, write.downloaded)
    return presentProgress(open, work, open.about)
  }

  /** For a class or a test. */
  async addDownload(itemId: string, downloaded: boolean) {
    if (!this.downloads.has(itemId)) await this.items.admit(itemId)
    await this.setDownloaded(itemId, downloaded)
  }

  async flush() {
    const rows = [...this.classes.values()]
      .filter(({ changed }) => changed)
      .map(({ finishedAt, about: { id, classId, studentId }, work, revision }) => ({
        id,
        classId,
        studentId,
        updatedAt: this.scope.now(),
        finishedAt,
        classRevision: revision,
        completedBlockIds: toJson(work.completedBlockIds),
        answers: toJson(work.answers),
        viewings: toJson(work.viewings),
      }))
    await this.items.storeHandouts()
    await storeProgress(this.scope, ...rows)
  }

  /** All the student's answers, with these among them. One to a question that the class never had is passed over. */
  private withAnswers(
    open: OpenClass,
    given: NonNullable<ProgressWrite['answers']>,
    revision: number,
  ) {
    const { practice, work } = open
    const now = this.scope.now()
    const added = given
      .filter(({ questionId }) => practice.questionAt(questionId, revision))
      .map(({ answeredAt, ...answer }): RecordedAnswer => {
        const givenAt = Math.min(toEpochOrNull(answeredAt) ?? now, now)
        return { ...answer, revision, givenAt }
      })
    // A write that names no revision may be to other options, so only its size is held against it.
    checkAnswers(practice.questionsAt(revision), added, sizeOnly)
    const kept = practice.read([...work.answers, ...added]).map(({ recorded }) => recorded)
    return [...withoutQuestion(open, work.answers), ...kept]
  }

  private async setDownloaded(itemId: string, downloaded: boolean) {
    const { scope, deviceId } = this
    if (this.downloads.get(itemId) === downloaded) return
    this.downloads.set(itemId, downloaded)
    // At once, since a later entry's attempt is judged by it.
    await this.items.storeHandouts()
    await recordDownload(scope, itemId, downloaded)
    if (deviceId) await recordDeviceDownload(scope, { itemId, deviceId }, downloaded)
    const open = this.classes.get(itemId)
    if (open) open.about.downloaded = downloaded
  }

  private async open(classId: string) {
    const { scope } = this
    const item = await this.items.admit(classId, 'class')
    const downloaded = this.downloads.get(classId) ?? item.downloadedAt !== null
    const history = await readHistory(scope, item)
    const blockIds = fromJson(item.partIds)
    const open: OpenClass = {
      revision: item.revision,
      blockIds,
      practice: new PracticeReader(history),
      renewals: history.renewals,
      knownBlockIds: new Set([...blockIds, ...history.removedBlocks.map(({ id }) => id)]),
      fetchedRevision: item.fetchedRevision,
      about: { id: item.progressId ?? randomUUID(), classId, studentId: scope.user.id, downloaded },
      work: item.progressId
        ? heldWork(item as StoredWork, history.renewals)
        : { completedBlockIds: [], answers: [], viewings: [] },
      finishedAt: item.finishedAt,
      changed: false,
    }
    this.classes.set(classId, open)
    return open
  }
}
