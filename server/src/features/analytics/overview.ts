import { mergeTallies, summarize, type Analytics } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { compareWithin } from './comparison'
import { readTopicNames } from './keys'
import { readTestAnalysis } from './testAnalysis'
import { itemViewOf, type View } from './view'
import { readTallies } from './viewTallies'
import { readSchoolOf } from './whereabouts'

async function readGraded(scope: Scope, view: View) {
  const { testId } = view.filter
  if (!testId || view.scope === 'student') return undefined
  const { attempts, averagePercent } = await readTestAnalysis(scope, itemViewOf(view, testId))
  return { attempts, averagePercent }
}

export async function readOverview(scope: Scope, view: View): Promise<Analytics> {
  const { earlier } = view
  const topicName = await readTopicNames(scope)
  const tallies = await readTallies(scope, view)
  const talliesThen = earlier && (await readTallies(scope, earlier))
  const summary = summarize(mergeTallies(tallies.values()), view.students, topicName)
  return {
    scope: view.scope,
    scopeId: view.scopeId,
    name: view.name,
    school: await readSchoolOf(scope, view),
    ...summary,
    graded: summary.waitingEssays > 0 ? await readGraded(scope, view) : undefined,
    comparison: await compareWithin(scope, view, tallies, talliesThen),
    earlier: earlier?.term &&
      talliesThen && {
        term: earlier.term.name,
        name: earlier.name,
        ...summarize(mergeTallies(talliesThen.values()), earlier.students, topicName),
      },
  }
}
