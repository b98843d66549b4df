import {
  phrase,
  type AnalyticsParams,
  type ItemAnalysisQuery,
  type ItemType,
  type Phrase,
  type TopicFilter,
} from '@hybrid-school/core'
import { prepared } from '../../platform/db/prepared'
import type { Scope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import { maySeeNetworkTotals, maySeeSchoolTotals, maySeeTotals } from '../policy/analytics'
import { readNetwork } from '../roster/readNetwork'
import { assertSeesGroups, assertSeesStudents } from '../roster/access'
import { findTerm, termAsked } from '../roster/terms'
import { startOfDay } from './calendar'
import { keyOf } from './keys'
import { assertNameable, loadAnalysable } from './nameable'
import { rollUp } from './rollUp'
import { countCovered, isWide, type Cover, type ItemView, type Period, type View } from './view'

const forbid = (message: Phrase) => new ApiError('forbidden', message)

const groupsWithId = prepared((scope, id: string) =>
  scope.from('groups').select(['id', 'name', 'archivedAt', 'previousId']).where('id', '=', id),
)

const groupRow = async (scope: Scope, id: string) => (await groupsWithId(scope, id)).at(0)

/** Refuses a scope that the caller may not open, and otherwise gives its name. */
export async function checkCoverage(scope: Scope, { scope: kind, scopeId, at }: Cover) {
  const { user: caller } = scope
  if (kind !== 'student' && !maySeeTotals(caller))
    throw forbid(phrase('You can see only your own results.'))
  switch (kind) {
    case 'student': {
      await assertSeesStudents(scope, [scopeId], at)
      const user = scope.from('users').select('displayName').where('id', '=', scopeId)
      return found(await user.executeTakeFirst(), phrase('There is no such student.')).displayName
    }
    case 'group': {
      await assertSeesGroups(scope, [scopeId])
      return found(await groupRow(scope, scopeId), phrase('There is no such group.')).name
    }
    case 'school': {
      const school = scope.from('schools').select('name').where('id', '=', scopeId)
      const { name } = found(await school.executeTakeFirst(), phrase('There is no such school.'))
      if (!maySeeSchoolTotals(caller, scopeId)) throw forbid(phrase('This is not your school.'))
      return name
    }
    case 'network': {
      const own = scope.acrossNetworks.selectFrom('networks').where('id', '=', scope.networkId)
      const network = own.select('name').where('id', '=', scopeId)
      const { name } = found(await network.executeTakeFirst(), phrase('There is no such network.'))
      if (!maySeeNetworkTotals(caller))
        throw forbid(phrase('Only administrators see the whole network.'))
      return name
    }
    case 'test':
      return (await loadAnalysable(scope, scopeId, 'test')).title
  }
}

function periodOf({ from, to }: TopicFilter, timeZone: string) {
  const first = (edge: string) =>
    edge.includes('T') ? Date.parse(edge) : startOfDay(edge, timeZone)
  const last = (edge: string) =>
    edge.includes('T') ? Date.parse(edge) : startOfDay(edge, timeZone, 1) - 1
  const period = {
    from: from ? first(from) : -Infinity,
    to: to ? last(to) : Infinity,
  }
  if (period.from > period.to) {
    throw new ApiError('invalid_request', phrase('The period must not end before it starts.'), {
      field: 'to',
    })
  }
  return period
}

/** The period of a view, and the moment whose roster it covers: the end of the period, once that is past. */
async function timeOf(scope: Scope, params: AnalyticsParams, asked: TopicFilter) {
  if (asked.termId && (asked.from || asked.to)) {
    throw new ApiError('invalid_request', phrase('Give a term or dates, not both.'), {
      field: 'termId',
    })
  }
  const { timeZone } = await readNetwork(scope)
  const term = await termAsked(scope, asked.termId)
  const { from, to }: Period = term?.period ?? periodOf(asked, timeZone)
  // An archived group is shown as it was at its end, without what its students have done since.
  const archivedAt = params.scope === 'group' && (await groupRow(scope, params.scopeId))?.archivedAt
  const period = { from, to: archivedAt && archivedAt > from ? Math.min(to, archivedAt - 1) : to }
  return { timeZone, term, period, at: period.to < scope.now() ? period.to : undefined }
}

type Time = Awaited<ReturnType<typeof timeOf>>

async function viewOf(
  scope: Scope,
  params: AnalyticsParams,
  name: string,
  asked: TopicFilter,
  time: Time,
): Promise<View> {
  const { subject, testId, from, to, topic } = asked
  const { timeZone, term, period, at } = time
  const cover = { ...params, at }
  return {
    ...cover,
    name,
    students: await countCovered(scope, cover),
    term: term && { id: term.id, name: term.name },
    filter: {
      testId: params.scope === 'test' ? params.scopeId : testId,
      subjectKey: subject ? keyOf(subject) : undefined,
      topicKey: topic ? keyOf(topic) : undefined,
      timeZone,
      ...period,
    },
    asked: { subject, testId, from: term?.from ?? from, to: term?.to ?? to, topic },
  }
}

/** The group that this one was at a moment, before it went up. */
export async function groupThen(scope: Scope, id: string, at: number) {
  let group = (await groupRow(scope, id))!
  for (;;) {
    const previous = group.previousId ? await groupRow(scope, group.previousId) : undefined
    if (!previous?.archivedAt || previous.archivedAt <= at) return group
    group = previous
  }
}

async function viewInTerm(scope: Scope, view: View, termId: string) {
  const { period } = await findTerm(scope, termId)
  const group = view.scope === 'group' ? await groupThen(scope, view.scopeId, period.to) : undefined
  const params = { scope: view.scope, scopeId: group?.id ?? view.scopeId }
  const { subject, testId, topic } = view.asked
  const asked = { subject, testId, topic, termId }
  const time = await timeOf(scope, params, asked)
  // Totals need no access of their own. A student may have left the caller's groups by a later term.
  if (view.scope === 'student' && period.to > view.filter.to)
    await checkCoverage(scope, { ...params, at: time.at })
  return viewOf(scope, params, group?.name ?? view.name, asked, time)
}

/** Checks access and the filter, and makes sure that the view will hold every result so far. */
export async function openView(
  scope: Scope,
  { scope: kind, scopeId }: AnalyticsParams,
  asked: TopicFilter = {},
): Promise<View> {
  const params = { scope: kind, scopeId }
  const time = await timeOf(scope, params, asked)
  const name = await checkCoverage(scope, { ...params, at: time.at })
  if (asked.testId) await assertNameable(scope, asked.testId, 'test')
  if (isWide(params)) await rollUp(scope)
  const view = await viewOf(scope, params, name, asked, time)
  if (asked.compareTermId) view.earlier = await viewInTerm(scope, view, asked.compareTermId)
  return view
}

export async function openItemView(
  scope: Scope,
  type: ItemType,
  itemId: string,
  { groupId, termId }: ItemAnalysisQuery,
): Promise<ItemView> {
  await loadAnalysable(scope, itemId, type)
  if (groupId) await assertSeesGroups(scope, [groupId])
  const params = { scope: groupId ? 'group' : 'test', scopeId: groupId ?? itemId } as const
  const { period, at } = await timeOf(scope, params, { termId })
  return { itemId, period, at, within: groupId ? { ...params, at } : undefined }
}
