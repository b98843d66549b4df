import { randomUUID } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { appendFile } from 'node:fs/promises'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import {
  HOUR_MS,
  inPlainWords,
  SCREEN_PICTURE,
  STREAM_PICTURE,
  type BlockInput,
  type Question,
} from '@hybrid-school/core'
import { fromJson } from '../../../platform/db/columns'
import { NetworkScope, Scope } from '../../../platform/db/scope'
import { enqueueJob, type JobKind } from '../../../platform/jobs/queue'
import type { JobHandler } from '../../../platform/jobs/runner'
import type { Services } from '../../../platform/services'
import type { CleanBlocks } from '../../items/richText/clean'
import { createItem } from '../../items/save'
import { joinRecording } from '../../media/ffmpeg'
import { describeFile, originalKey } from '../../media/files'
import { inWorkFolder } from '../../media/workFolder'
import { mayReuse } from '../../policy/items'
import { findSession, type NamedSession } from '../access'
import { findStream, isHeld } from '../stream/store'
import { discardParts, findRecording, partKey } from './parts'

interface Ended {
  networkId: string
  sessionId: string
}

export const MAKE_RECORDED_CLASS: JobKind<Ended> = 'live.recording'
const TRY_AFRESH_MS = 6 * HOUR_MS
const WAIT_FOR_ENCODER_MS = 1000

/** Call once a session has ended, or is gone. */
export async function planRecordedClass(scope: NetworkScope, sessionId: string) {
  const isRecording = (await findSession(scope, sessionId))?.recording
  if (!isRecording && !(await findRecording(scope, sessionId))) return
  await enqueueJob(scope, MAKE_RECORDED_CLASS, { networkId: scope.networkId, sessionId })
}

type Parts = NonNullable<Awaited<ReturnType<typeof findRecording>>>

/** Joins the parts into one stored video. Undefined if none is left, as after a restore. */
async function storeVideo(
  { storage }: Services,
  parts: Parts,
  folder: string,
  signal: AbortSignal,
) {
  const [joined, video] = [join(folder, 'joined'), join(folder, 'video')]
  let seconds = 0
  for (let second = 0; second < parts.seconds; second++) {
    signal.throwIfAborted()
    const part = await storage.read(partKey(parts.sessionId, second))
    if (!part) continue
    await appendFile(joined, await buffer(part))
    seconds++
  }
  if (seconds === 0) return undefined
  await joinRecording(joined, video, parts.hasScreen ? SCREEN_PICTURE : STREAM_PICTURE, signal)
  const mediaId = randomUUID()
  const storageKey = originalKey(mediaId)
  await storage.put(storageKey, createReadStream(video))
  const description = await describeFile(video, 'mp4')
  return { seconds, file: { mediaId, storageKey, contentType: 'video/mp4', ...description } }
}

type Video = NonNullable<Awaited<ReturnType<typeof storeVideo>>>

async function createDraft(scope: Scope, session: NamedSession, { file, seconds }: Video) {
  const { mediaId, contentType, bytes } = file
  const media = { id: mediaId, ownerId: scope.user.id, kind: 'video', state: 'ready' } as const
  const described = { filename: 'recording.mp4', contentType, bytes, touchedAt: scope.now() }
  await scope.insert('media', { ...media, ...described }).execute()
  await scope.insert('mediaFiles', { ...file, version: 'original' }).execute()

  const { gradeLevel } = await scope
    .from('groups')
    .select('gradeLevel')
    .where('id', '=', session.groupId)
    .executeTakeFirstOrThrow()
  const linked = await scope
    .from('items')
    .selectAll()
    .where('id', '=', session.classId ?? '')
    .executeTakeFirst()
  const asked = await scope
    .from('liveQuestions')
    .select(['id', 'question', 'atSeconds'])
    .where('sessionId', '=', session.id)
    .where('atSeconds', 'is not', null)
    .orderBy('number')
    .execute()
  // A question's pictures are the linked class's, and go only where that class could be copied.
  const usable = (question: Question) =>
    linked && mayReuse(scope, linked) ? question : inPlainWords(question)
  const questions = asked.map(({ question }) => usable(fromJson(question)))

  const blockId = randomUUID()
  const blocks: BlockInput[] = [
    { id: blockId, type: 'video', mediaUrl: `/media/${mediaId}` },
    ...asked.map(({ id, atSeconds }) => ({
      type: 'question' as const,
      questionId: id,
      pin: { blockId, atSeconds: Math.min(atSeconds ?? 0, seconds - 1) },
    })),
  ]
  const { id } = await createItem(scope, 'class', {
    title: session.title,
    subject: linked?.subject,
    gradeLevel,
    topics: questions.map(({ topic }) => topic).filter(Boolean),
    questions,
    blocks: blocks as CleanBlocks,
  })
  await scope
    .update('liveSessions')
    .set({ recordedClassId: id })
    .where('id', '=', session.id)
    .execute()
}

async function makeClass(scope: NetworkScope, parts: Parts, signal: AbortSignal) {
  const { services } = scope
  const session = await findSession(scope, parts.sessionId)
  if (!session || session.recordedClassId) return
  const video = await inWorkFolder(services, parts.sessionId, (folder) =>
    storeVideo(services, parts, folder, signal),
  )
  if (!video) return
  const users = scope.from('users').select(['id', 'networkId', 'schoolId', 'role'])
  const staff = users.where('active', '=', 1).where('role', '!=', 'student')
  const teacher =
    (await staff.where('id', '=', parts.teacherId).executeTakeFirst()) ??
    (await users.where('id', '=', session.teacherId).executeTakeFirstOrThrow())
  let isUsed = false
  try {
    isUsed = await new Scope(services, teacher).write(async (scope) => {
      const latest = await findSession(scope, session.id)
      if (!latest || latest.recordedClassId) return false
      await createDraft(scope, latest, video)
      return true
    })
  } finally {
    if (!isUsed) await services.storage.remove(video.file.storageKey)
  }
}

/** Makes a recording into a draft class of whoever made it, with the quick questions at their moments. */
export const recordedClassMaker = (services: Services): JobHandler<Ended> => ({
  async run({ networkId, sessionId }, signal) {
    const scope = new NetworkScope(services, networkId)
    const stream = await findStream(scope, sessionId)
    // The encoder is still storing the last seconds.
    if (stream && isHeld(stream, scope.now())) {
      const later = scope.now() + WAIT_FOR_ENCODER_MS
      return enqueueJob(scope, MAKE_RECORDED_CLASS, { networkId, sessionId }, later)
    }
    const parts = await findRecording(scope, sessionId)
    if (!parts) return
    await makeClass(scope, parts, signal)
    await discardParts(scope, sessionId, parts.seconds)
  },
  // The parts are the lesson's only copy, and a full disk or a missing store can be put right.
  giveUp(ended) {
    const scope = new NetworkScope(services, ended.networkId)
    return enqueueJob(scope, MAKE_RECORDED_CLASS, ended, scope.now() + TRY_AFRESH_MS)
  },
})
