import { compareTurns, mergeAnswers } from '@hybrid-school/core'
import { fromJson, toJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { counts } from '../analytics/retakes'
import { behindPaper, canMakeWay, makeWay } from '../attempts/besidePaper'
import { checkAnswers } from '../attempts/checkAnswers'
import { judgedAgain } from '../attempts/judging'
import { keepOtherAnswers, keptAnswersOf } from '../attempts/otherAnswers'
import { asOf } from '../attempts/provisional'
import { attemptsOfStudent, isUnfinished, marked, storeAttempt } from '../attempts/store'
import { testFor } from '../attempts/studentTest'
import type { AttemptRow } from '../attempts/tables'
import { followDeadline } from '../attempts/testChanges'
import { questionsOf } from '../items/parsedQuestions'
import type { ItemRow } from '../items/tables'
import { languageOf } from '../roster/readNetwork'
import { putBackTime } from './putBackTime'
import type { Acknowledged } from './receipts'

/** The later reopening stands. Within one, the first submission does, as if nothing had been lost. */
function takesOver(returned: AttemptRow, stored: AttemptRow) {
  const turns = compareTurns(returned, stored)
  if (turns !== 0) return turns > 0
  if (returned.finishedAt === null) return isUnfinished(stored)
  return stored.finishedAt === null || returned.submittedAt! < stored.submittedAt!
}

/** One attempt out of two, with whatever the other says differently kept for the teacher. */
function combined(test: ItemRow, stored: AttemptRow, returned: AttemptRow, now: number) {
  const [winner, loser] = takesOver(returned, stored) ? [returned, stored] : [stored, returned]
  const answers = fromJson(loser.answers)
  const isDraft = winner === returned && winner.finishedAt === null
  const attempt: AttemptRow = {
    ...stored,
    ...winner,
    id: stored.id,
    retakeAllowedAt: winner.retakeAllowedAt ?? loser.retakeAllowedAt,
    ...(isDraft && { answers: toJson(mergeAnswers(answers, fromJson(winner.answers))) }),
  }
  // A device's own earlier draft, as the backup has it, is no second set of answers.
  const isEarlierDraft = winner.id === loser.id && winner.deviceId === loser.deviceId
  const others = [
    ...keptAnswersOf(loser).filter(({ source }) => source === 'secondDevice'),
    ...(isEarlierDraft ? [] : [{ answers, receivedAt: loser.submittedAt ?? now }]),
  ]
  const from = { source: 'secondDevice', deviceId: null } as const
  return others.reduce(
    (kept, other) => keepOtherAnswers(questionsOf(test), kept, { ...other, ...from }),
    attempt,
  )
}

/** Throws, before it changes a row, if the answers do not fit the test that the backup has. */
export async function putBackAttempts(scope: Scope, item: ItemRow, work: Acknowledged) {
  for (const { answers } of work.attempts) checkAnswers(questionsOf(item), fromJson(answers))
  let changed = await putBackTime(scope, work)
  const test = await testFor(scope, item, scope.user.id)
  // Another of their devices may have handed in first, and been judged without that time.
  for (const attempt of changed ? await attemptsOfStudent(scope, scope.user.id, test.id) : [])
    await followDeadline(scope, test, attempt)
  for (let returned of work.attempts) {
    const held = await attemptsOfStudent(scope, scope.user.id, test.id)
    let stored = held.find(({ attemptNumber }) => attemptNumber === returned.attemptNumber)
    if (stored && canMakeWay(stored) && !returned.paper) {
      await makeWay(scope, stored)
      returned = behindPaper(returned, stored, test)
      stored = undefined
    }
    let attempt = stored ? combined(test, stored, returned, scope.now()) : returned
    if (!stored || takesOver(returned, stored)) {
      // By today's key, like everyone else's. A score that a teacher gave stays.
      if (counts(attempt)) attempt = marked(attempt, test, await languageOf(scope))
      attempt = asOf(scope.now(), await judgedAgain(scope, test, attempt), test)
    }
    changed ||= JSON.stringify(attempt) !== JSON.stringify(stored)
    await storeAttempt(scope, test, stored, attempt)
  }
  return changed
}
