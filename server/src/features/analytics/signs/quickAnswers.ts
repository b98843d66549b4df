import { fromJson } from '../../../platform/db/columns'
import type { Scope } from '../../../platform/db/scope'
import { keyOf } from '../keys'
import { isWithin, type Period, type ResultFilter, type StudentIds } from '../view'

/** Answers to the quick questions of live classes. One with no linked class counts in every subject. */
export async function readQuickAnswers(
  scope: Scope,
  studentIds: StudentIds,
  filter: Period & Pick<ResultFilter, 'subjectKey'>,
) {
  const answers = scope
    .from('liveAnswers')
    .where('studentId', 'in', studentIds)
    .$if(filter.from > -Infinity, (query) => query.where('answeredAt', '>=', filter.from))
  const questions = await scope
    .from('liveQuestions')
    .innerJoin('liveSessions', 'liveSessions.id', 'sessionId')
    .leftJoin('items', 'items.id', 'classId')
    .select(['liveQuestions.id', 'question', 'subject'])
    .where('liveQuestions.id', 'in', answers.select('questionId'))
    .execute()
  const topics = new Map(
    questions
      .filter(
        ({ subject }) => !subject || !filter.subjectKey || keyOf(subject) === filter.subjectKey,
      )
      .map(({ id, question }) => [id, fromJson(question).topic]),
  )
  const rows = await answers.select(['questionId', 'studentId', 'share', 'answeredAt']).execute()
  return rows.flatMap(({ questionId, studentId, share, answeredAt }) => {
    const topic = topics.get(questionId)
    if (topic === undefined || !isWithin(answeredAt, filter)) return []
    return { studentId, topic, right: share === 1, givenAt: answeredAt }
  })
}
