import {
  analyseQuestions,
  describeTotals,
  inLocale,
  listedAnswers,
  NO_TOPIC,
  sum,
  TestStatus,
  type Participation,
  type TestAnalysis,
} from '@hybrid-school/core'
import { sql } from 'kysely'
import { fromJson, toJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { findItem } from '../items/access'
import { countableStudents } from '../policy/analytics'
import { mayChange } from '../policy/items'
import { localeOf } from '../roster/readerLocale'
import { inIdOrder } from './record'
import { readTestWork } from './testWork'
import {
  ALL_TIME,
  audienceWithin,
  countEach,
  readNames,
  resultsIn,
  studentIdsIn,
  type ItemView,
  type Period,
} from './view'
import { addWhereabouts } from './whereabouts'

/** These take some 20 ms, where a thread that has yet to start takes most of a second. */
const MOST_IN_PLACE = { attempts: 1500, answers: 50_000 }

export async function isQuickToAnalyse(scope: Scope, testId: string) {
  const test = scope.from('items').select('partIds').where('id', '=', testId)
  const questions = fromJson((await test.executeTakeFirst())?.partIds ?? toJson([])).length
  const most = Math.min(MOST_IN_PLACE.attempts, Math.floor(MOST_IN_PLACE.answers / questions))
  const results = scope.from('results').select('testId').where('testId', '=', testId)
  return !(await results.limit(1).offset(most).executeTakeFirst())
}

export async function readTestAnalysis(scope: Scope, view: ItemView): Promise<TestAnalysis> {
  const test = await findItem(scope, view.itemId, 'test')
  // Whoever has a result is in the audience, which is slow to work out.
  const counted = countableStudents(scope, view.at, test.id).where(
    'users.id',
    '=',
    sql.ref<string>('results.studentId'),
  )
  const { within, period = ALL_TIME } = view
  const rows = await resultsIn(scope, period)
    .select('responses')
    .where('testId', '=', test.id)
    .where(({ exists }) => exists(counted.select('users.id')))
    .$if(within !== undefined, (query) =>
      query.where('studentId', 'in', studentIdsIn(scope, within!)),
    )
    .execute()
  const attempts = rows.flatMap(({ responses }) => (responses ? [fromJson(responses)] : []))
  await scope.giveWay()

  const questions = inIdOrder(
    fromJson(test.questions).map((question, at) => ({ ...question, number: at + 1 })),
  )
  const { statistics, alpha } = analyseQuestions(questions, attempts)
  const possible = sum(questions.map(({ points }) => points))
  const totals =
    possible > 0
      ? attempts.map(([scores, , retaken]) => ((retaken ?? sum(scores)) / possible) * 100)
      : []
  const locale = await localeOf(scope)
  return {
    testId: test.id,
    title: test.title,
    passThreshold: test.passThreshold,
    sealed: test.startCode !== null,
    canEdit: mayChange(scope, test),
    attempts: attempts.length,
    ...describeTotals(totals, test.passThreshold),
    alpha,
    questions: questions
      .map((question, at) => {
        const { id, number, kind, format, prompt, topic, points } = question
        return {
          ...{ questionId: id, number, kind, format, prompt, points },
          ...inLocale(locale, () => listedAnswers(question)),
          topic: topic || NO_TOPIC,
          ...statistics[at]!,
        }
      })
      .sort((a, b) => a.number - b.number),
  }
}

/** As in the analysis, a mark that counts in another period is no part of this one. */
function participantsOf(scope: Scope, view: ItemView) {
  const { itemId, period = ALL_TIME } = view
  const audience = audienceWithin(scope, view)
  if (period.from === -Infinity && period.to === Infinity) return audience
  const markedIn = (period: Period) =>
    resultsIn(scope, period).select('results.studentId').where('results.testId', '=', itemId)
  return audience.where('users.id', 'not in', markedIn(ALL_TIME).except(markedIn(period)))
}

export async function readParticipation(scope: Scope, view: ItemView): Promise<Participation> {
  const test = await findItem(scope, view.itemId, 'test')
  const students = participantsOf(scope, view)
  const studentIds = students.select('users.id')
  const { workOf } = await readTestWork(scope, studentIds, test.id)
  const statuses = (await studentIds.execute()).map(({ id }) => workOf(id, test).status)
  const counts = countEach(TestStatus.options, statuses)
  const names = await readNames(scope, students, view)
  await addWhereabouts(scope, view.within ?? { scope: 'test', at: view.at }, names)
  return {
    students: statuses.length,
    submitted: counts.graded + counts.awaitingReview + counts.held + counts.setAside,
    counts,
    items: names.map((student) => ({
      ...student,
      ...workOf(student.studentId, test),
    })),
  }
}
