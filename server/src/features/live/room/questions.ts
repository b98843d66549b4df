import { randomUUID } from 'node:crypto'
import {
  phrase,
  practiceShare,
  QuestionInput,
  rulesOf,
  suitsQuickQuestion,
  tidyQuestion,
  withoutKey,
  type Question,
  type QuickAnswer,
  type QuickQuestion,
  type TypedQuickQuestion,
} from '@hybrid-school/core'
import { fromJson, toJson } from '../../../platform/db/columns'
import { prepared, preparedWrite } from '../../../platform/db/prepared'
import type { Caller, NewRow, Scope } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'
import { loadReadableItem } from '../../items/access'
import { registerTopics } from '../../items/topics'
import { isStaff } from '../../policy/people'
import { announceRoomChange } from '../changes'
import { findRecording } from '../recording/parts'
import { assertModerates, loadLiveSession } from './controls'
import type { RoomScope } from './roomScope'

/** What the teacher says reaches the recording about this much later. */
const RECORDING_LAG_SECONDS = 2

const latestIn = prepared((scope, sessionId: string) =>
  scope
    .from('liveQuestions')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .orderBy('number', 'desc')
    .limit(1),
)

const answersTo = prepared((scope, questionId: string) =>
  scope.from('liveAnswers').select(['studentId', 'choice']).where('questionId', '=', questionId),
)

const answerOf = prepared((scope, questionId: string, studentId: string) =>
  scope
    .from('liveAnswers')
    .select('choice')
    .where('questionId', '=', questionId)
    .where('studentId', '=', studentId),
)

const insertAnswer = preparedWrite((scope, row: NewRow<'liveAnswers'>) =>
  scope.insert('liveAnswers', row),
)

async function fromClass(scope: Scope, classId: string | null, questionId: string) {
  const item = classId && (await loadReadableItem(scope, classId, 'class'))
  const question = item && fromJson(item.questions).find(({ id }) => id === questionId)
  if (question && suitsQuickQuestion(question)) {
    const topics = fromJson(item.topics)
    return { ...question, topic: question.topic || (topics.length === 1 ? topics[0]! : '') }
  }
  throw new ApiError('not_found', phrase('The linked class has no such choice question.'))
}

const fromTyped = ({ correct, topic = '', ...typed }: TypedQuickQuestion): Question =>
  tidyQuestion(QuestionInput.parse({ ...typed, kind: 'single', correct: [correct] }), '', topic)

/** Puts a question to the room, in place of the one before. */
export async function ask(
  room: RoomScope,
  asker: Scope,
  given: string | TypedQuickQuestion,
  id: string = randomUUID(),
) {
  assertModerates(asker.user)
  const { classId } = await loadLiveSession(room)
  const source =
    typeof given === 'string' ? await fromClass(asker, classId, given) : fromTyped(given)
  const findTopic = await asker.write((scope) => registerTopics(scope, [source.topic]))
  const topic = findTopic(source.topic)

  await room.writeInTurn(async (scope) => {
    const { sessionId } = scope
    const { recording } = await loadLiveSession(scope)
    const [latest] = await latestIn(scope, sessionId)
    const recorded = (await findRecording(scope, sessionId))?.seconds ?? 0
    await scope
      .insert('liveQuestions', {
        id,
        sessionId,
        number: (latest?.number ?? 0) + 1,
        question: toJson<Question>({ ...source, id, topic: topic?.name ?? '' }),
        state: 'open',
        atSeconds: recording ? recorded + RECORDING_LAG_SECONDS : null,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
    announceRoomChange(scope, sessionId, 'question')
  })
}

/** Gives the answer that stands, which is the student's first. */
export const answer = (outer: RoomScope, by: Caller, { questionId, choice }: QuickAnswer) =>
  outer.writeInTurn(async (scope): Promise<QuickAnswer> => {
    if (isStaff(by)) throw new ApiError('forbidden', phrase('Only students answer.'))
    const [earlier] = await answerOf(scope, questionId, by.id)
    if (earlier) return { questionId, choice: fromJson(earlier.choice) }

    const [latest] = await latestIn(scope, scope.sessionId)
    if (latest?.id !== questionId || latest.state !== 'open') {
      throw new ApiError('closed', phrase('This question takes no more answers.'))
    }
    const question = fromJson(latest.question)
    const picks = [...new Set(choice)]
    const fits = picks.length === 1 || !rulesOf(question).soleKey
    if (!fits || picks.some((pick) => pick >= question.options.length)) {
      throw new ApiError('invalid_request', phrase('This is not one of the question’s answers.'))
    }
    await insertAnswer(scope, {
      questionId,
      studentId: by.id,
      choice: toJson(picks),
      share: practiceShare(question, { choice: picks }) ?? 0,
      answeredAt: scope.now(),
    })
    announceRoomChange(scope, scope.sessionId, 'question')
    return { questionId, choice: picks }
  })

export const endQuestion = (outer: RoomScope, by: Caller, id: string, showResult: boolean) =>
  outer.writeInTurn(async (scope) => {
    assertModerates(by)
    const { sessionId } = scope
    await scope
      .update('liveQuestions')
      .set({ state: showResult ? 'shown' : 'closed' })
      .where((is) => is.and({ id, sessionId }))
      .execute()
    announceRoomChange(scope, sessionId, 'question')
  })

/** The room's latest question as staff and students see it, and what each student chose. */
export async function readQuestion(scope: RoomScope) {
  const [latest] = await latestIn(scope, scope.sessionId)
  if (!latest) return undefined
  const question = fromJson(latest.question)
  const rows = latest.state === 'closed' ? [] : await answersTo(scope, latest.id)
  const choices = new Map(rows.map(({ studentId, choice }) => [studentId, fromJson(choice)]))
  const picks = [...choices.values()].flat()
  const counts = question.options.map((_, at) => picks.filter((pick) => pick === at).length)

  const asked: QuickQuestion = { question: withoutKey(question), state: latest.state }
  const result = { answered: choices.size, counts, correct: question.correct }
  const forStaff: QuickQuestion = { ...asked, result }
  return { forStaff, forStudents: latest.state === 'shown' ? forStaff : asked, choices }
}
