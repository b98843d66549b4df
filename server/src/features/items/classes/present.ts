import { stillCounts, type Class } from '@hybrid-school/core'
import { fromJson } from '../../../platform/db/columns'
import type { Scope } from '../../../platform/db/scope'
import { isStaff } from '../../policy/people'
import { summarise } from '../present'
import type { ItemRow } from '../tables'
import { readHistory } from './history'

/** The earlier wordings to which an answer on a student's device would still stand. */
async function wordingsThatCount(scope: Scope, item: ItemRow) {
  const { questions, renewals, earlierQuestions } = await readHistory(scope, item)
  const asked = new Set(questions.map(({ id }) => id))
  return earlierQuestions.filter(
    ({ question: { id }, untilRevision }) =>
      asked.has(id) && stillCounts(renewals, id, untilRevision),
  )
}

export const presentClass = async (scope: Scope, item: ItemRow): Promise<Class> => ({
  ...(await summarise(scope, item)),
  sourceClassId: item.sourceId,
  blocks: fromJson(item.blocks),
  questions: fromJson(item.questions),
  renewals: fromJson(item.renewals),
  earlierQuestions: isStaff(scope.user) ? undefined : await wordingsThatCount(scope, item),
  passages: fromJson(item.passages),
})
