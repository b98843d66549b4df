import { phrase, type AnalyticsParams, type Phrase, type TopicFilter } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import { maySeeNetworkTotals, maySeeSchoolTotals, maySeeTotals } from '../policy/analytics'
import { readNetwork } from '../roster/networks'
import { assertSeesStudents, assertTeachesGroups } from '../roster/access'
import { startOfDay } from './calendar'
import { keyOf } from './keys'
import { assertNameable, loadAnalysable } from './nameable'
import { rollUp } from './rollUp'
import { countStudents, isWide, studentsIn, type View } from './view'

const forbid = (message: Phrase) => new ApiError('forbidden', message)

/** Refuses a scope that the caller may not open, and otherwise gives its name. */
export async function checkCoverage(scope: Scope, { scope: kind, scopeId }: AnalyticsParams) {
  const { user: caller } = scope
  if (kind !== 'student' && !maySeeTotals(caller))
    throw forbid(phrase('You can see only your own results.'))
  switch (kind) {
    case 'student': {
      await assertSeesStudents(scope, [scopeId])
      const user = scope.from('users').select('displayName').where('id', '=', scopeId)
      return found(await user.executeTakeFirst(), phrase('There is no such student.')).displayName
    }
    case 'group': {
      await assertTeachesGroups(scope, [scopeId])
      const group = scope.from('groups').select('name').where('id', '=', scopeId)
      return found(await group.executeTakeFirst(), phrase('There is no such group.')).name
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

/** Checks access and the filter, and makes sure that the view will hold every result so far. */
export async function openView(
  scope: Scope,
  { scope: kind, scopeId }: AnalyticsParams,
  { subject, testId, from, to, topic }: TopicFilter = {},
): Promise<View> {
  const params = { scope: kind, scopeId }
  const name = await checkCoverage(scope, params)
  if (testId) await assertNameable(scope, testId, 'test')
  const { timeZone } = await readNetwork(scope)
  const filter = {
    testId: kind === 'test' ? scopeId : testId,
    subjectKey: subject ? keyOf(subject) : undefined,
    topicKey: topic ? keyOf(topic) : undefined,
    timeZone,
    ...periodOf({ from, to }, timeZone),
  }
  if (isWide(params)) await rollUp(scope)
  const students = await countStudents(studentsIn(scope, params))
  return { ...params, name, students, filter, asked: { subject, testId, from, to, topic } }
}
