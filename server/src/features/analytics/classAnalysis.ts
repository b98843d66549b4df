import {
  chosenIn,
  ClassStatus,
  essayPlainText,
  isAnswered,
  isRichText,
  listedAnswers,
  optionShares,
  plainTextOf,
  practiceShare,
  progressPercent,
  rulesOf,
  toInstantOrNull,
  type Answer,
  type ClassAnalysis,
  type Question,
  type StudentName,
} from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { findItem } from '../items/access'
import { readDevices } from './testWork'
import { audienceWithin, countEach, readNames, type ItemView } from './view'

const EXCERPT_CHARACTERS = 80
/** The first line is within this much of a block, and reading all of each would take long. */
const EXCERPT_HTML = 2000
const MAX_NAMED_ANSWERS = 200

/** Of the first line only, or a heading would run on into its paragraph. */
function excerptOf(html: string) {
  const start = isRichText(html) ? `${html.slice(0, EXCERPT_HTML)}</p>` : html
  const [firstLine = ''] = essayPlainText(start).trim().split('\n', 1)
  const characters = [...firstLine.replace(/\s+/g, ' ').trim()]
  const cut = characters.length > EXCERPT_CHARACTERS
  return characters.slice(0, EXCERPT_CHARACTERS).join('') + (cut ? '…' : '')
}

function analysePractice(
  question: Question,
  answersOf: Map<string, Answer[]>,
  names: StudentName[],
): ClassAnalysis['questions'][number] {
  const { id, kind, prompt } = question
  const { options, correct } = listedAnswers(question)
  const { teacherMarks } = rulesOf(question)
  const given = new Map<string, Answer>()
  for (const [studentId, answers] of answersOf) {
    const answer = answers.find(({ questionId }) => questionId === id)
    if (answer && isAnswered(question, answer)) given.set(studentId, answer)
  }
  const isRight = (answer: Answer) => (teacherMarks ? null : practiceShare(question, answer) === 1)
  const answers = [...given.values()]
  const picks = answers.map((answer) => chosenIn(question, answer))
  const markable = !teacherMarks && given.size > 0
  return {
    ...{ questionId: id, kind, prompt, options, correct },
    answered: given.size,
    correctShare: markable ? answers.filter(isRight).length / given.size : null,
    optionShares: optionShares(options.length, picks),
    answers: names
      .filter(({ studentId }) => given.has(studentId))
      .slice(0, MAX_NAMED_ANSWERS)
      .map((student) => {
        const answer = given.get(student.studentId)!
        const text = plainTextOf(question, answer)
        return { ...student, choice: answer.choice ?? [], text, correct: isRight(answer) }
      }),
  }
}

export async function readClassAnalysis(scope: Scope, view: ItemView): Promise<ClassAnalysis> {
  const item = await findItem(scope, view.itemId, 'class')
  const blocks = fromJson(item.blocks)
  const blockIds = blocks.map(({ id }) => id)
  const questionOf = new Map(fromJson(item.questions).map((question) => [question.id, question]))
  const students = audienceWithin(scope, view)
  const studentIds = students.select('users.id')
  const names = await readNames(scope, students, view)
  const { lastSyncOf, hasDownloaded } = await readDevices(scope, studentIds, item.id)
  const rows = await scope
    .from('progress')
    .select(['studentId', 'completedBlockIds', 'answers'])
    .where('classId', '=', item.id)
    .where('studentId', 'in', studentIds)
    .execute()
  const completedBy = new Map(rows.map((row) => [row.studentId, fromJson(row.completedBlockIds)]))
  const answersOf = new Map(rows.map((row) => [row.studentId, fromJson(row.answers)]))

  function stopOf(studentId: string) {
    const done = new Set(completedBy.get(studentId))
    const began = blockIds.some((id) => done.has(id))
    return (began && blockIds.find((id) => !done.has(id))) || null
  }

  function progressOf(studentId: string) {
    const percent = progressPercent(blockIds, completedBy.get(studentId) ?? [])
    const unstarted = hasDownloaded(studentId, item.id) ? 'downloaded' : 'notStarted'
    const status: ClassStatus =
      percent === 100 ? 'finished' : percent > 0 ? 'inProgress' : unstarted
    const lastSyncAt = toInstantOrNull(lastSyncOf(studentId, item.id))
    return { status, percent, stoppedAt: stopOf(studentId), lastSyncAt }
  }

  const completions = [...completedBy.values()].map((ids) => new Set(ids))
  const stops = [...completedBy.keys()].map(stopOf)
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
    questions: blocks
      .flatMap((block) => questionIn(block) ?? [])
      .map((question) => analysePractice(question, answersOf, names)),
    items: names.map((student) => ({ ...student, ...progressOf(student.studentId) })),
  }
}
