import {
  Analytics,
  AnalyticsFilter,
  AnalyticsParams,
  AssessedPage,
  AssessedQuery,
  ClassAnalysis,
  Comparison,
  DifficultyPage,
  FilterChoices,
  FollowUpPage,
  HeatMap,
  IdParams,
  ItemAnalysisQuery,
  Participation,
  UnassessedPage,
  StudentTestPage,
  TestAnalysis,
  TopicPageQuery,
  WeakestTopics,
} from '@hybrid-school/core'
import * as z from 'zod'
import { countRows } from '../../platform/db/count'
import type { Scope } from '../../platform/db/scope'
import { STAFF, type Routes } from '../../platform/http/routes'
import type { ReadTask } from '../../platform/workers/readers'
import { recipients } from '../policy/assigned'
import { readAssessed } from './assessed'
import { readClassAnalysis } from './classAnalysis'
import { readComparison } from './comparison'
import { readDifficulty, readHeatMap } from './difficulty'
import { readFilterChoices } from './filterChoices'
import { readFollowUps } from './followUp'
import { openItemView, openView } from './openView'
import { readOverview } from './overview'
import { rollUpEveryNetwork } from './rollUp'
import { readUnassessed, readStudentTests } from './studentTests'
import { isQuickToAnalyse, readParticipation, readTestAnalysis } from './testAnalysis'
import { audienceWithin, type ItemView } from './view'
import { isRolledUp } from './viewTallies'
import { ownStudents, readWeakestTopics } from './weakestTopics'

const ROLL_UP_EVERY_MS = 5000

const tags = ['analytics']

/** Even counting so many would hold up students. */
async function reachesThousands(scope: Scope, itemId: string) {
  const [inGroups, byName] = recipients(scope)
  const beyond = inGroups
    .where('assignments.itemId', '=', itemId)
    .unionAll(byName.where('assignments.itemId', '=', itemId))
  return (await beyond.limit(1).offset(2000).execute()).length > 0
}

/** How many students' work a task will read, as far as that decides where it runs. */
async function sizeOf(scope: Scope, task: ReadTask, view: ItemView) {
  if (task === readTestAnalysis) {
    if (await isQuickToAnalyse(scope, view.itemId)) return 0
    if (!view.within) return Infinity
  }
  return (await reachesThousands(scope, view.itemId))
    ? Infinity
    : countRows(audienceWithin(scope, view))
}

export const analyticsRoutes: Routes = async (app) => {
  app.jobs.every('analytics.rollUp', ROLL_UP_EVERY_MS, (signal) =>
    rollUpEveryNetwork(app.services, signal),
  )

  const filtered = <Params extends z.ZodType>(params: Params, reply: z.ZodType) => ({
    schema: { tags, params, querystring: AnalyticsFilter, response: { 200: reply } },
  })

  app.get('/analytics/:scope/:scopeId', filtered(AnalyticsParams, Analytics), async (request) => {
    const view = await openView(request.scope, request.params, request.query)
    return app.readers.run(request.scope, isRolledUp(view) ? 0 : view.students, readOverview, view)
  })

  const StudentOrGroup = AnalyticsParams.extend({ scope: z.enum(['student', 'group']) })
  for (const [path, task, params, reply] of [
    ['filters', readFilterChoices, AnalyticsParams, FilterChoices],
    ['heat-map', readHeatMap, StudentOrGroup, HeatMap],
  ] as const) {
    app.get(`/analytics/:scope/:scopeId/${path}`, filtered(params, reply), async (request) => {
      const view = await openView(request.scope, request.params, request.query)
      return app.readers.run(request.scope, view.students, task, view)
    })
  }

  const OneStudent = AnalyticsParams.extend({ scope: z.enum(['student']) })
  for (const [path, task, params, reply] of [
    ['difficulty', readDifficulty, AnalyticsParams, DifficultyPage],
    ['students', readAssessed, AnalyticsParams, AssessedPage],
    ['comparison', readComparison, AnalyticsParams, Comparison],
    ['silence', readUnassessed, AnalyticsParams, UnassessedPage],
    ['remedial', readFollowUps, AnalyticsParams, FollowUpPage],
    ['tests', readStudentTests, OneStudent, StudentTestPage],
  ] as const) {
    const querystring = path === 'students' ? AssessedQuery : TopicPageQuery
    const schema = { tags, params, querystring, response: { 200: reply } }
    app.get(`/analytics/:scope/:scopeId/${path}`, { schema }, async (request) => {
      const view = await openView(request.scope, request.params, request.query)
      return app.readers.run(request.scope, view.students, task, view, request.query)
    })
  }

  const config = { access: STAFF }

  app.get(
    '/analytics/weakest-topics',
    {
      config,
      schema: {
        tags,
        querystring: AnalyticsFilter.pick({ termId: true }),
        response: { 200: WeakestTopics },
      },
    },
    async ({ scope, query }) =>
      app.readers.run(scope, await countRows(ownStudents(scope)), readWeakestTopics, query.termId),
  )

  for (const [path, type, task, reply] of [
    ['/tests/:id/analysis', 'test', readTestAnalysis, TestAnalysis],
    ['/tests/:id/participation', 'test', readParticipation, Participation],
    ['/classes/:id/analysis', 'class', readClassAnalysis, ClassAnalysis],
  ] as const) {
    const schema = {
      tags,
      params: IdParams,
      querystring: ItemAnalysisQuery,
      response: { 200: reply },
    }
    app.get(path, { config, schema }, async ({ scope, params, query }) => {
      const view = await openItemView(scope, type, params.id, query)
      return app.readers.run(scope, await sizeOf(scope, task, view), task, view)
    })
  }
}
