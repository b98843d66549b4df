import {
  CURRENT_TERM,
  MAX_PAGE_SIZE,
  MINUTE_MS,
  type Analytics,
  type AnalyticsParams,
  type AssessedPage,
  type AssessedQuery,
  type ClassAnalysis,
  type CommonMistakes,
  type Comparison,
  type CreditRequest,
  type Difficulty,
  type DifficultyPage,
  type FilterChoices,
  type FollowUpPage,
  type HeatMap,
  type OwnMistakes,
  type Page,
  type Participation,
  type Practice,
  QuestionInput,
  type ResponsePage,
  type UnassessedPage,
  type StudentTest,
  type Test,
  type TestAnalysis,
  type TopicFilter,
  type WeakestTopics,
  type WorthALook,
} from '@hybrid-school/core'
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query'
import type { ApiClient } from './client'
import { changeItem } from './items'
import { readAllPages } from './paging'

export const ANALYTICS_KEY = ['analytics']

/** Whose results, and which of them. */
export type Selection = AnalyticsParams & TopicFilter & Pick<AssessedQuery, 'only'>

/** Filters combine without end, so only replies with none but a subject are saved for offline use. */
const PASSING = { meta: { persist: false }, gcTime: 5 * MINUTE_MS }

/** As a selection's `termId`. */
export const ALL_TIME = 'all'

/** With no period a view shows the current term. One test's shows it whenever it was taken. */
export const opensOnTerm = ({ scope, testId, termId, from, to }: Selection) =>
  !(scope === 'test' || testId || termId || from || to)

/** As the server takes it, where no period means all time. */
export function withPeriod(selection: Selection): Selection {
  const termId = opensOnTerm(selection) ? CURRENT_TERM : selection.termId
  return { ...selection, termId: termId === ALL_TIME ? undefined : termId }
}

function locate(selection: Selection, part: string) {
  const { scope, scopeId, ...chosen } = selection
  const path = `/analytics/${scope}/${scopeId}${part}`
  const filtered = chosen.testId || chosen.from || chosen.to || chosen.termId
  const cache = { queryKey: [...ANALYTICS_KEY, path, chosen], ...(filtered && PASSING) }
  return { path, filter: { ...chosen, termId: withPeriod(selection).termId }, cache }
}

const replyOf =
  <Reply>(part: string) =>
  (api: ApiClient, selection: Selection) => {
    const { path, filter, cache } = locate(selection, part)
    return queryOptions({ ...cache, queryFn: () => api.get<Reply>(path, filter) })
  }

const pagesOf =
  <Reply extends Page<unknown>>(part: string) =>
  (api: ApiClient, selection: Selection) => {
    const { path, filter, cache } = locate(selection, part)
    return infiniteQueryOptions({
      ...cache,
      queryFn: ({ pageParam }) =>
        api.get<Reply>(path, { ...filter, cursor: pageParam ?? undefined }),
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.nextCursor,
    })
  }

const everyItemOf =
  <Item>(part: string) =>
  (api: ApiClient, selection: Selection) => {
    const { path, filter, cache } = locate(selection, part)
    return queryOptions({
      ...cache,
      queryKey: [...cache.queryKey, 'all'],
      queryFn: () => readAllPages<Item>(api, path, filter),
    })
  }

export const overviewQuery = replyOf<Analytics>('')
export const heatMapQuery = replyOf<HeatMap>('/heat-map')
export const filterChoicesQuery = replyOf<FilterChoices>('/filters')
export const comparisonQuery = replyOf<Comparison>('/comparison')
export const commonMistakesQuery = replyOf<CommonMistakes>('/mistakes')
export const ownMistakesQuery = replyOf<OwnMistakes>('/own-mistakes')
export const practiceQuery = replyOf<Practice>('/practice')
export const difficultyPages = pagesOf<DifficultyPage>('/difficulty')
export const assessedPages = pagesOf<AssessedPage>('/students')
export const unassessedPages = pagesOf<UnassessedPage>('/silence')
export const followUpPages = pagesOf<FollowUpPage>('/remedial')
export const allDifficultyQuery = everyItemOf<Difficulty>('/difficulty')
export const studentTestsQuery = everyItemOf<StudentTest>('/tests')

export const weakestTopicsQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: [...ANALYTICS_KEY, 'weakest-topics'],
    queryFn: () => api.get<WeakestTopics>('/analytics/weakest-topics', { termId: CURRENT_TERM }),
  })

export const worthALookQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: [...ANALYTICS_KEY, 'worth-a-look'],
    queryFn: () => api.get<WorthALook>('/analytics/worth-a-look'),
  })

/** The like answers that a view's students gave to one question. */
export function responsesQuery(
  api: ApiClient,
  selection: Selection,
  testId: string,
  questionId: string,
) {
  const { scope, scopeId, termId, from, to } = withPeriod(selection)
  const query = { questionId, scope, scopeId, termId, from, to, limit: MAX_PAGE_SIZE }
  return queryOptions({
    ...PASSING,
    queryKey: [...ANALYTICS_KEY, 'tests', testId, 'responses', query],
    queryFn: () => api.get<ResponsePage>(`/tests/${testId}/responses`, query),
  })
}

export const giveCredit = (api: ApiClient, testId: string, request: CreditRequest) =>
  api.post<Test>(`/tests/${testId}/responses/credit`, request)

const itemReplyOf =
  <Reply>(collection: string, part: string) =>
  (api: ApiClient, itemId: string, groupId?: string, termId?: string) =>
    queryOptions({
      ...PASSING,
      queryKey: [...ANALYTICS_KEY, collection, itemId, part, { groupId, termId }],
      queryFn: () => api.get<Reply>(`/${collection}/${itemId}/${part}`, { groupId, termId }),
    })

export const testAnalysisQuery = itemReplyOf<TestAnalysis>('tests', 'analysis')
export const participationQuery = itemReplyOf<Participation>('tests', 'participation')
export const classAnalysisQuery = itemReplyOf<ClassAnalysis>('classes', 'analysis')

export type ChoosableCoverage = 'student' | 'group' | 'school'

export interface CoverageChoice {
  id: string
  name: string
  /** What tells namesakes apart. */
  email?: string | null
  username?: string | null
  schoolId?: string | null
  archivedAt?: string | null
}

const CHOICE_PATHS = {
  student: '/users?role=student&active=true',
  group: '/groups',
  school: '/schools',
  archived: '/groups?archived=true',
}

/** The first page of the students, groups or schools that the caller may open. */
export const coverageChoicesQuery = (api: ApiClient, scope: keyof typeof CHOICE_PATHS, q = '') =>
  queryOptions({
    ...(q && PASSING),
    queryKey: [...ANALYTICS_KEY, 'choices', scope, q],
    async queryFn(): Promise<Page<CoverageChoice>> {
      const page = await api.get<Page<CoverageChoice & { displayName?: string }>>(
        CHOICE_PATHS[scope],
        { q },
      )
      const items = page.items.map(
        ({ id, name, displayName, email, username, schoolId, archivedAt }) => ({
          id,
          name: displayName ?? name,
          email,
          username,
          schoolId,
          archivedAt,
        }),
      )
      return { ...page, items }
    },
  })

/** The server regrades every attempt. The revision keeps this from undoing an edit made meanwhile. */
export async function fixKey(
  api: ApiClient,
  testId: string,
  questionId: string,
  correct: number[],
) {
  const { revision, questions } = await api.get<Test>(`/tests/${testId}`)
  return changeItem(api, 'test', testId, {
    revision,
    questions: questions.map((question) =>
      QuestionInput.parse(question.id === questionId ? { ...question, correct } : question),
    ),
  })
}
