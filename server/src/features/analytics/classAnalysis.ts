import {
  ClassStatus,
  essayPlainText,
  inLocale,
  isRichText,
  PracticeReader,
  progressPercent,
  stretchStoppedAt,
  toInstantOrNull,
  VIDEO_STRETCHES,
  type ClassAnalysis,
  type VideoAnalysis,
} from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { findItem } from '../items/access'
import { readHistory } from '../items/classes/history'
import { heldWork, WORK_COLUMNS, type HeldWork } from '../progress/stored'
import { localeOf } from '../roster/readerLocale'
import { languageOf } from '../roster/readNetwork'
import { analysePractice } from './practiceAnalysis'
import { readDevices } from './testWork'
import { audienceWithin, countEach, readNames, type ItemView } from './view'

const EXCERPT_CHARACTERS = 80
/** The first line is within this much of a block, and reading all of each would take long. */
const EXCERPT_HTML = 2000

/** Of the first line only, or a heading would run on into its paragraph. */
function excerptOf(html: string) {
  const start = isRichText(html) ? `${html.slice(0, EXCERPT_HTML)}</p>` : html
  const [firstLine = ''] = essayPlainText(start).trim().split('\n', 1)
  const characters = [...firstLine.replace(/\s+/g, ' ').trim()]
  const cut = characters.length > EXCERPT_CHARACTERS
  return characters.slice(0, EXCERPT_CHARACTERS).join('') + (cut ? '…' : '')
}

function analyseVideo(blockId: string, works: HeldWork[]): VideoAnalysis[] {
  const viewers = works.flatMap(({ viewings, completedBlockIds }) => {
    const viewing = viewings.find((each) => each.blockId === blockId)
    if (!viewing) return []
    const finished = completedBlockIds.includes(blockId)
    return { ...viewing, stop: finished ? undefined : stretchStoppedAt(viewing.stretches) }
  })
  if (viewers.length === 0) return []
  // Each device reports the length that it played, so the middle one is taken.
  const seconds = viewers.map((viewer) => viewer.seconds).sort((a, b) => a - b)[
    viewers.length >> 1
  ]!
  const stretches = Array.from({ length: VIDEO_STRETCHES }, (_, stretch) => ({
    fromSeconds: (seconds * stretch) / VIDEO_STRETCHES,
    played: viewers.filter((viewer) => viewer.stretches.includes(stretch)).length,
    stoppedHere: viewers.filter(({ stop }) => stop === stretch).length,
  }))
  return [{ blockId, viewers: viewers.length, stretches }]
}

export async function readClassAnalysis(scope: Scope, view: ItemView): Promise<ClassAnalysis> {
  const item = await findItem(scope, view.itemId, 'class')
  const blocks = fromJson(item.blocks)
  const blockIds = blocks.map(({ id }) => id)
  const history = await readHistory(scope, item)
  const questionOf = new Map(history.questions.map((question) => [question.id, question]))
  const students = audienceWithin(scope, view)
  const studentIds = students.select('users.id')
  const names = await readNames(scope, students, view)
  const { lastSyncOf, hasDownloaded } = await readDevices(scope, { studentIds, itemId: item.id })
  const rows = await scope
    .from('progress')
    .select(['studentId', ...WORK_COLUMNS])
    .where('classId', '=', item.id)
    .where('studentId', 'in', studentIds)
    .execute()
  const workOf = new Map(rows.map((row) => [row.studentId, heldWork(row, history.renewals)]))
  const works = [...workOf.values()]
  const reader = new PracticeReader(history)
  const language = await languageOf(scope)
  const practice = inLocale(await localeOf(scope), () =>
    analysePractice(
      new Map([...workOf].map(([studentId, { answers }]) => [studentId, reader.read(answers)])),
      new Set(blocks.map(({ questionId }) => questionId)),
      names,
      language,
    ),
  )

  function stopOf(studentId: string) {
    const { completedBlockIds, viewings = [] } = workOf.get(studentId) ?? {}
    const done = new Set(completedBlockIds)
    const began = viewings.length > 0 || blockIds.some((id) => done.has(id))
    return (began && blockIds.find((id) => !done.has(id))) || null
  }

  function progressOf(studentId: string) {
    const percent = progressPercent(blockIds, workOf.get(studentId)?.completedBlockIds ?? [])
    const stoppedAt = stopOf(studentId)
    const unstarted = hasDownloaded(studentId, item.id) ? 'downloaded' : 'notStarted'
    const status: ClassStatus = percent === 100 ? 'finished' : stoppedAt ? 'inProgress' : unstarted
    const lastSyncAt = toInstantOrNull(lastSyncOf(studentId, item.id))
    return { status, percent, stoppedAt, lastSyncAt }
  }

  const completions = works.map(({ completedBlockIds }) => new Set(completedBlockIds))
  const stops = [...workOf.keys()].map(stopOf)
  const statuses = (await studentIds.execute()).map(({ id }) => progressOf(id).status)
  const questionIn = (block: (typeof blocks)[number]) => questionOf.get(block.questionId ?? '')
  return {
    classId: item.id,
    title: item.title,
    topics: fromJson(item.topics),
    students: statuses.length,
    counts: countEach(ClassStatus.options, statuses),
    blocks: blocks.map((block) => ({
      blockId: block.id,
      type: block.type,
      excerpt: excerptOf(questionIn(block)?.prompt ?? block.html ?? ''),
      completed: completions.filter((done) => done.has(block.id)).length,
      stoppedHere: stops.filter((id) => id === block.id).length,
    })),
    questions: blocks.flatMap((block) => {
      const question = questionIn(block)
      return question ? { ...practice.of(question), pin: block.pin } : []
    }),
    earlierQuestions: practice.earlier,
    videos: blocks.flatMap(({ id, type }) => (type === 'video' ? analyseVideo(id, works) : [])),
    items: names.map((student) => ({ ...student, ...progressOf(student.studentId) })),
  }
}
