import { stillCounts, type Class } from '@hybrid-school/core'
import { fromJson } from '../../../platform/db/columns'
import type { Scope } from '../../../platform/db/scope'
import { formulaeOf } from '../../formulae/store'
import { isStaff } from '../../policy/people'
import { contentOf } from '../content'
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

export async function presentClass(scope: Scope, item: ItemRow): Promise<Class> {
  const content = contentOf(item)
  return {
    ...(await summarise(scope, item)),
    ...content,
    sourceClassId: item.sourceId,
    renewals: fromJson(item.renewals),
    earlierQuestions: isStaff(scope.user) ? undefined : await wordingsThatCount(scope, item),
    formulae: await formulaeOf(scope, content),
  }
}
