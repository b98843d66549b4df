import { mergeAnswers, rulesOf, sameAnswers, type Question } from '@hybrid-school/core'
import { fromJson, toJson } from '../../platform/db/columns'
import type { AttemptRow, KeptAnswers } from './tables'

const MAX_KEPT_FROM_DEVICES = 10

export const keptAnswersOf = ({ otherAnswers }: AttemptRow) =>
  otherAnswers ? fromJson(otherAnswers) : []

/** The late answers that a teacher declined, while that decision stands. */
export const declinedOf = (attempt: AttemptRow) =>
  attempt.decision === 'declined'
    ? keptAnswersOf(attempt).findLast(({ source }) => source === 'declined')
    : undefined

/** Sets an attempt's answers apart as declined, and puts those that came in time in their place. */
export function fallenBackTo(inTime: KeptAnswers['answers'], attempt: AttemptRow): AttemptRow {
  const declined: KeptAnswers = {
    source: 'declined',
    deviceId: attempt.deviceId,
    receivedAt: attempt.submittedAt ?? attempt.startedAt,
    answers: fromJson(attempt.answers),
  }
  const otherAnswers = toJson([...keptAnswersOf(attempt), declined])
  return { ...withAnswers(attempt, inTime), otherAnswers, syncedLate: 0 }
}

/** Undoes `fallenBackTo`. */
export function withDeclinedRestored(attempt: AttemptRow): AttemptRow {
  const declined = declinedOf(attempt)
  if (!declined) return attempt
  const others = keptAnswersOf(attempt).filter(({ source }) => source !== 'declined')
  const otherAnswers = others.length > 0 ? toJson(others) : null
  return { ...withAnswers(attempt, declined.answers), otherAnswers, syncedLate: 1 }
}

/** Keeps answers that will not count, unless the teacher can already see all that they say. */
export function keepOtherAnswers(
  questions: Question[],
  attempt: AttemptRow,
  added: KeptAnswers,
): AttemptRow {
  const kept = keptAnswersOf(attempt)
  const known = [fromJson(attempt.answers), ...kept.map(({ answers }) => answers)]
  if (
    known.some((answers) => sameAnswers(questions, answers, mergeAnswers(answers, added.answers)))
  ) {
    return attempt
  }
  const declined = kept.filter(({ source }) => source === 'declined')
  // A device sends all its answers each time, so its latest stand for those before.
  const fromDevices = kept
    .filter(({ source }) => source === 'secondDevice')
    .filter(({ deviceId }) => deviceId === null || deviceId !== added.deviceId)
    .slice(1 - MAX_KEPT_FROM_DEVICES)
  const otherAnswers = toJson([...declined, ...fromDevices, added])
  return { ...attempt, otherAnswers, paper: attempt.paper ? 'clashes' : null }
}

/** Notes the device that submitted an attempt. Its own kept drafts are no longer other answers. */
export function handedInBy(deviceId: string | null, attempt: AttemptRow): AttemptRow {
  const others = keptAnswersOf(attempt).filter(
    (kept) => kept.source === 'declined' || kept.deviceId === null || kept.deviceId !== deviceId,
  )
  return { ...attempt, deviceId, otherAnswers: others.length > 0 ? toJson(others) : null }
}

/** Puts other answers in an attempt. A teacher's score stays only with the essay it was given to. */
export function withAnswers(attempt: AttemptRow, answers: KeptAnswers['answers']): AttemptRow {
  const before = fromJson(attempt.answers)
  const essayIn = (list: typeof answers, id: string) =>
    toJson(
      rulesOf({ kind: 'essay' }).essence(list.find(({ questionId }) => questionId === id) ?? {}),
    )
  const overrides = Object.entries(fromJson(attempt.overrides)).filter(
    ([id]) => essayIn(before, id) === essayIn(answers, id),
  )
  return { ...attempt, answers: toJson(answers), overrides: toJson(Object.fromEntries(overrides)) }
}
