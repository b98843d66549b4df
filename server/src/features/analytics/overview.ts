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

/** With `byTopic`, `compareOn` also compares the view's schools or groups on any of its topics. */
export async function readFigures(scope: Scope, view: View, byTopic: boolean) {
  const { earlier } = view
  const topicName = await readTopicNames(scope)
  const tallies = await readTallies(scope, view)
  const talliesThen = earlier && (await readTallies(scope, earlier))
  const summary = summarize(mergeTallies(tallies.values()), view.students, topicName)
  const compareOn = await compareWithin(scope, view, { byTopic, now: tallies, before: talliesThen })
  const overview: Analytics = {
    scope: view.scope,
    scopeId: view.scopeId,
    name: view.name,
    school: await readSchoolOf(scope, view),
    ...summary,
    graded: summary.waitingEssays > 0 ? await readGraded(scope, view) : undefined,
    comparison: compareOn(),
    earlier: earlier?.term &&
      talliesThen && {
        term: earlier.term.name,
        name: earlier.name,
        ...summarize(mergeTallies(talliesThen.values()), earlier.students, topicName),
      },
  }
  return { overview, compareOn }
}

export const readOverview = async (scope: Scope, view: View) =>
  (await readFigures(scope, view, false)).overview
