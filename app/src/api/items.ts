import {
  type AffectedStudents,
  type Class,
  type ClassChange,
  type GiveAgain,
  type Group,
  type ItemListQuery,
  type ItemSummary,
  type ItemType,
  joinFacts,
  MINUTE_MS,
  type Page,
  type Removal,
  type School,
  t,
  type Test,
  type TestChange,
  type Topic,
  type UnsyncedStudents,
} from '@hybrid-school/core'
import {
  infiniteQueryOptions,
  keepPreviousData,
  type QueryClient,
  queryOptions,
} from '@tanstack/react-query'
import type { ApiClient } from './client'
import { readAllPages } from './paging'

export type Item = Class | Test
export type ItemChange = TestChange & Pick<ClassChange, 'blocks' | 'edits'>

const ITEM_PATHS = { class: '/classes', test: '/tests' }

export const pathOf = (type: ItemType, id: string) => `${ITEM_PATHS[type]}/${id}`

/** A class or a test as staff see it, with its keys. */
export const readItem = (api: ApiClient, type: ItemType, id: string) =>
  api.get<Item>(pathOf(type, id))

export const itemQuery = (api: ApiClient, type: ItemType, id: string) =>
  queryOptions({
    queryKey: ['item', type, id],
    queryFn: () => readItem(api, type, id),
    staleTime: 0,
  })

export const itemListQuery = (
  api: ApiClient,
  type: ItemType,
  filters: Partial<ItemListQuery> = {},
) =>
  infiniteQueryOptions({
    queryKey: ['items', type, filters],
    queryFn: ({ pageParam }) =>
      api.get<Page<ItemSummary>>(ITEM_PATHS[type], { ...filters, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    meta: { persist: !filters.q },
  })

export const readTaughtGroups = (api: ApiClient) => readAllPages<Group>(api, '/groups')

/** The groups that the account can publish to. Many schools have a 6A, so `label` says whose. With `archived`, those of earlier years. */
export const taughtGroupsQuery = (api: ApiClient, archived = false) =>
  queryOptions({
    queryKey: [archived ? 'archived-groups' : 'taught-groups'],
    async queryFn() {
      const groups = await (archived
        ? readAllPages<Group>(api, '/groups', { archived })
        : readTaughtGroups(api))
      const inOneSchool = groups.every(({ schoolId }) => schoolId === groups[0]?.schoolId)
      const schools = inOneSchool ? [] : await readAllPages<School>(api, '/schools')
      const schoolNames = new Map(schools.map(({ id, name }) => [id, name]))
      return groups.map(({ id, name, schoolId, gradeLevel, archivedAt }) => ({
        id,
        label: joinFacts(
          name,
          schoolNames.get(schoolId),
          archivedAt && t('archived in {year}', { year: archivedAt.slice(0, 4) }),
        ),
        gradeLevel,
      }))
    },
  })

export const topicNamesQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: ['topic-names'],
    queryFn: async () => (await readAllPages<Topic>(api, '/topics')).map(({ name }) => name),
  })

export const unsyncedQuery = (api: ApiClient, testId: string) =>
  queryOptions({
    queryKey: ['unsynced', testId],
    queryFn: () => api.get<UnsyncedStudents>(`${pathOf('test', testId)}/unsynced`),
    // The teacher decides by this list, so an old copy of it must never show.
    gcTime: 0,
    staleTime: 0,
    meta: { persist: false },
  })

/** Never cached, as the teacher decides by it. With `groupIds`: those who have the item by no other. */
export const readAffected = (api: ApiClient, type: ItemType, id: string, groupIds?: string[]) =>
  api.post<AffectedStudents>(`${pathOf(type, id)}/affected`, { groupIds })

/** The server draws every new formula before it answers, and an item can have thousands. */
const SAVING = { timeout: 5 * MINUTE_MS }

export const createItem = (api: ApiClient, type: ItemType, fields: ItemChange & { id: string }) =>
  api.post<Item>(ITEM_PATHS[type], fields, SAVING)

export const changeItem = (api: ApiClient, type: ItemType, id: string, change: ItemChange) =>
  api.patch<Item>(pathOf(type, id), change, SAVING)

export const copyItem = (api: ApiClient, type: ItemType, id: string) =>
  api.post<Item>(`${pathOf(type, id)}/copy`)

export const giveAgain = (api: ApiClient, groupId: string, giving: GiveAgain) =>
  api.post(`/groups/${groupId}/copies`, giving)

export const removeItem = (api: ApiClient, type: ItemType, id: string) =>
  api.delete<Removal>(pathOf(type, id))

export const releaseAnswers = (api: ApiClient, testId: string) =>
  api.post<Test>(`${pathOf('test', testId)}/release-answers`)

/** A saved item can change any list, and by a regrade any figure, so all else is fetched again. */
export async function noteItemSaved(queries: QueryClient, type: ItemType, item: Item) {
  const queryKey = ['item', type, item.id]
  await queries.cancelQueries({ queryKey })
  queries.setQueryData(queryKey, item)
  refreshLists(queries)
}

export const refreshLists = (queries: QueryClient) =>
  void queries.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'item' })
