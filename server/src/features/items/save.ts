import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import {
  DEFAULT_PASS_THRESHOLD,
  fold,
  phrase,
  type ClassChange,
  type ItemType,
  type TestChange,
  toEpochOrNull,
} from '@hybrid-school/core'
import { fromJson, toFlag, toJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { noteTestChange } from '../attempts/testChanges'
import { recordItemEdit } from '../audit/items'
import { linkMedia } from '../media/links'
import { notifyOfWork } from '../notifications/notify'
import { isOwner } from '../policy/items'
import { reconsiderFinished } from '../progress/finishing'
import { noteQuestions } from '../questionSearch/indexing'
import { startCodeAfter } from '../sealing/seal'
import { loadManagedItem, loadOwnItem } from './access'
import { checkBlocks, toStoredBlocks } from './classes/blocks'
import { recordClassEdit } from './classes/history'
import { applyGroups, giveFromNow, planGroups, readGroupIds } from './groups'
import { savingFor } from './handOver'
import {
  checkFinished,
  checkPassages,
  checkPicturesSettled,
  toStoredQuestion,
  withOrigin,
} from './questions'
import type { CleanBlocks } from './richText/clean'
import { searchText } from './searchText'
import { checkSize } from './size'
import { moveStatus } from './status'
import type { ItemRow } from './tables'
import { checkTestEdit } from './tests/edits'
import { registerTopics, setItemTopics } from './topics'
import { tellOfArchiving } from './unassigning'

export type ItemChange = TestChange & Pick<ClassChange, 'edits'> & { blocks?: CleanBlocks }

export function emptyDraft(
  scope: Scope,
  itemType: ItemType,
  id: string,
  source: ItemRow | undefined,
): ItemRow {
  return {
    id,
    networkId: scope.networkId,
    ownerId: scope.user.id,
    itemType,
    status: 'draft',
    visibility: 'private',
    title: '',
    subject: '',
    gradeLevel: '',
    search: '',
    sourceId: source?.id ?? null,
    originId: source ? (source.originId ?? source.id) : null,
    revision: 0,
    dueAt: null,
    closedAt: null,
    timeLimitMin: null,
    passThreshold: DEFAULT_PASS_THRESHOLD,
    shuffleQuestions: 0,
    shuffleOptions: 0,
    freeForPractice: 0,
    startCode: null,
    answersReleasedAt: null,
    mediaBytes: 0,
    createdAt: scope.now(),
    updatedAt: scope.now(),
    topics: '[]',
    partIds: '[]',
    questions: '[]',
    blocks: '[]',
    renewals: '{}',
    passages: '[]',
  }
}

/** A class's topics are named by its teacher. A test's also follow its questions as they change. */
function topicNames(item: ItemRow, change: ItemChange) {
  const named = change.topics ?? fromJson(item.topics)
  if (item.itemType === 'class') return named
  const stored = fromJson(item.questions)
  const fromOldQuestions = new Set(stored.map(({ topic }) => fold(topic)))
  return [
    ...(change.questions ?? stored).map(({ topic }) => topic),
    ...named.filter((name) => !fromOldQuestions.has(fold(name))),
  ]
}

async function withChange(scope: Scope, item: ItemRow, change: ItemChange) {
  const names = topicNames(item, change)
  const questionTopics = change.questions?.map(({ topic }) => topic) ?? []
  const findTopic = await registerTopics(scope, [...names, ...questionTopics])
  const topics = [...new Set(names.flatMap((name) => findTopic(name) ?? []))]
  const stored = fromJson(item.questions)
  const questions =
    change.questions?.map((question) =>
      toStoredQuestion(withOrigin(question, stored), findTopic),
    ) ?? stored
  const storedBlocks = fromJson(item.blocks)
  const blocks = change.blocks ? toStoredBlocks(change.blocks, storedBlocks) : storedBlocks
  const parts = item.itemType === 'class' ? blocks : questions

  const state = await moveStatus(scope, item, change.status)
  if (state.status !== 'draft' && parts.length === 0) {
    throw new ApiError(
      'invalid_request',
      phrase(
        '{itemType, select, class {A published class needs at least one part.} other {A published test needs at least one question.}}',
        { itemType: item.itemType },
      ),
      { field: item.itemType === 'class' ? 'blocks' : 'questions' },
    )
  }
  if (state.status !== 'draft') checkFinished(questions)
  const passages = change.passages ?? fromJson(item.passages)
  checkPassages(questions, passages)
  if (state.status !== 'draft') checkPicturesSettled({ passages, blocks })
  checkBlocks(blocks, questions, state.status === 'published')

  const { title = item.title, subject = item.subject, timeLimitMin = item.timeLimitMin } = change
  const searched = [title, subject, ...topics.map(({ name }) => name)].join(' ')
  const edited: ItemRow = {
    ...item,
    ...state,
    title,
    subject,
    timeLimitMin,
    gradeLevel: change.gradeLevel ?? item.gradeLevel,
    visibility: change.visibility ?? item.visibility,
    passThreshold: change.passThreshold ?? item.passThreshold,
    shuffleQuestions: toFlag(change.shuffleQuestions ?? item.shuffleQuestions === 1),
    startCode: startCodeAfter(item, change.sealed),
    shuffleOptions: toFlag(change.shuffleOptions ?? item.shuffleOptions === 1),
    freeForPractice: toFlag(change.freeForPractice ?? item.freeForPractice === 1),
    dueAt: change.dueAt === undefined ? item.dueAt : toEpochOrNull(change.dueAt),
    search: searchText(searched),
    topics: toJson(topics.map(({ name }) => name)),
    partIds: toJson(parts.map(({ id }) => id)),
    questions: toJson(questions),
    blocks: toJson(blocks),
    passages: toJson(passages),
  }
  checkSize(item, edited)
  return { edited, topics }
}

async function save(scope: Scope, item: ItemRow, change: ItemChange): Promise<ItemRow> {
  const { edited, topics } = await withChange(scope, item, change)
  const groups = await planGroups(scope, item, change.groupIds)
  // A save that is sent again, because its reply was lost, changes nothing and so is no conflict.
  const sameGroups = groups.added.length + groups.removed.length === 0
  if (sameGroups && isDeepStrictEqual(edited, { ...item })) return item
  if (change.revision !== undefined && change.revision !== item.revision) {
    throw new ApiError(
      'edited_elsewhere',
      phrase(
        '{itemType, select, class {This class was changed elsewhere after you opened it.} other {This test was changed elsewhere after you opened it.}}',
        { itemType: item.itemType },
      ),
    )
  }
  if (item.itemType === 'test') await checkTestEdit(scope, item, edited)
  else edited.renewals = await recordClassEdit(scope, item, edited, change.edits)

  if (edited.status === 'archived') await tellOfArchiving(scope, item)

  const saved = { ...edited, revision: item.revision + 1, updatedAt: scope.now() }
  const { id, ...columns } = saved
  await (item.revision === 0
    ? scope.insert('items', saved).execute()
    : scope.update('items').set(columns).where('id', '=', id).execute())
  await recordItemEdit(scope, item, saved)
  await linkMedia(scope, saved)
  await noteQuestions(scope, item, saved)
  if (item.itemType === 'test') await noteTestChange(scope, item, saved)
  const isFirstPublished = item.status === 'draft' && saved.status === 'published'
  if (isFirstPublished) await giveFromNow(scope, id)
  // What follows can reach thousands of students, and so may commit as it goes.
  if (saved.topics !== item.topics) await setItemTopics(scope, id, topics)
  await applyGroups(scope, id, groups)
  const newTo = isFirstPublished ? (await readGroupIds(scope, [id]))(id) : groups.added
  await notifyOfWork(scope, saved, newTo)
  const isOtherWork = saved.partIds !== item.partIds || saved.renewals !== item.renewals
  if (item.itemType === 'class' && isOtherWork) await reconsiderFinished(scope, saved)
  return saved
}

export const onlyMovesDate = (change: object) =>
  'dueAt' in change &&
  Object.keys(change).every((field) => field === 'dueAt' || field === 'revision')

export function changeItem(outer: Scope, type: ItemType, id: string, change: ItemChange) {
  // Those who may not edit an item may still move its date, if their group has it.
  const load = onlyMovesDate(change) ? loadManagedItem : loadOwnItem
  async function work(scope: Scope) {
    const item = await load(scope, id, type)
    return savingFor(scope, item, change.ownerId, () => save(scope, item, change))
  }
  return change.blocks || change.groupIds ? outer.writeLong(work) : outer.write(work)
}

export const createItem = (
  outer: Scope,
  type: ItemType,
  { id = randomUUID(), ...fields }: ItemChange & { id?: string },
  source?: ItemRow,
) =>
  outer.write(async (scope) => {
    const taken = await scope.acrossNetworks
      .selectFrom('items')
      .select(['ownerId', 'itemType'])
      .where('id', '=', id)
      .executeTakeFirst()
    if (!taken) return save(scope, emptyDraft(scope, type, id, source), fields)
    if (!isOwner(scope, taken) || taken.itemType !== type) {
      throw new ApiError('conflict', phrase('This id is in use. Leave it out to get a new one.'), {
        field: 'id',
      })
    }
    return changeItem(scope, type, id, { ...fields, revision: 0 })
  })
