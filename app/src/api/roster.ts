import type {
  CardHolder,
  CardHolderQuery,
  Duties,
  Enrolment,
  Group,
  GroupQuery,
  IssuedCards,
  IssuedCode,
  IssuedCodeRecord,
  Page,
  RosterImport,
  RosterImportQuery,
  School,
  SchoolQuery,
  UnattendedWork,
  User,
  UserQuery,
} from '@hybrid-school/core'
import { infiniteQueryOptions, keepPreviousData, queryOptions } from '@tanstack/react-query'
import type { ApiClient } from './client'
import { readAllPages } from './paging'

export interface RosterRecords {
  schools: School
  groups: Group
  users: User
}
export type RosterKind = keyof RosterRecords

export interface RosterFilters {
  schools: Partial<SchoolQuery>
  groups: Partial<GroupQuery>
  users: Partial<UserQuery>
}

/** The roster is only read and changed online, so no copy of it is left on the device. */
const UNSAVED = { gcTime: 60_000, meta: { persist: false } }
/** A file of 20 MB can take minutes on a school's connection. */
export const TRANSFER_TIMEOUT_MS = 300_000

export const rosterListQuery = <Kind extends RosterKind>(
  api: ApiClient,
  kind: Kind,
  filters: RosterFilters[Kind],
) =>
  infiniteQueryOptions({
    ...UNSAVED,
    queryKey: ['roster', kind, 'list', filters],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<Page<RosterRecords[Kind]>>(`/${kind}`, { ...filters, cursor }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  })

export const rosterRecordQuery = <Kind extends RosterKind>(
  api: ApiClient,
  kind: Kind,
  id: string,
) =>
  queryOptions({
    ...UNSAVED,
    queryKey: ['roster', kind, 'one', id],
    queryFn: () => api.get<RosterRecords[Kind]>(`/${kind}/${id}`),
  })

export const allSchoolsQuery = (api: ApiClient) =>
  queryOptions({
    ...UNSAVED,
    queryKey: ['roster', 'schools', 'all'],
    queryFn: () => readAllPages<School>(api, '/schools'),
  })

export const groupsOfUserQuery = (api: ApiClient, userId: string) =>
  queryOptions({
    ...UNSAVED,
    queryKey: ['roster', 'groups', 'of', userId],
    queryFn: () => readAllPages<Group>(api, '/groups', { userId }),
  })

/** Creates the record, or changes the one with this `id`. */
export const saveRecord = <Kind extends RosterKind>(
  api: ApiClient,
  kind: Kind,
  id: string | undefined,
  fields: object,
) =>
  id
    ? api.patch<RosterRecords[Kind]>(`/${kind}/${id}`, fields)
    : api.post<RosterRecords[Kind]>(`/${kind}`, fields)

export const deleteRecord = (
  api: ApiClient,
  kind: RosterKind,
  id: string,
  params?: { unassign: boolean },
) => api.delete(`/${kind}/${id}`, { params })

export const changeMembers = (api: ApiClient, groupId: string, change: Enrolment) =>
  api.post<Group>(`/groups/${groupId}/members`, change)

export const dutiesQuery = (api: ApiClient, userId: string) =>
  queryOptions({
    ...UNSAVED,
    queryKey: ['roster', 'duties', userId],
    queryFn: () => api.get<Duties>(`/users/${userId}/duties`),
    staleTime: 0,
  })

export const handOver = (api: ApiClient, userId: string, toId: string) =>
  api.post(`/users/${userId}/hand-over`, { toId })

export const unattendedWorkQuery = (api: ApiClient) =>
  queryOptions({
    ...UNSAVED,
    queryKey: ['roster', 'unattended'],
    queryFn: async () => (await api.get<Page<UnattendedWork>>('/unattended-work')).items,
  })

export const issueCode = (api: ApiClient, userId: string) =>
  api.post<IssuedCode>(`/users/${userId}/sign-in-codes`)

export const latestCodesQuery = (api: ApiClient, userId: string) =>
  queryOptions({
    ...UNSAVED,
    queryKey: ['roster', 'codes', userId],
    queryFn: () => api.get<Page<IssuedCodeRecord>>(`/users/${userId}/sign-in-codes`, { limit: 5 }),
  })

export const cardHoldersQuery = (
  api: ApiClient,
  whose: Pick<CardHolderQuery, 'groupId' | 'studentId'>,
) =>
  queryOptions({
    ...UNSAVED,
    queryKey: ['roster', 'cards', whose],
    queryFn: () => readAllPages<CardHolder>(api, '/sign-in-cards', whose),
    staleTime: 0,
  })

export async function issueCards(api: ApiClient, studentIds: string[]) {
  const config = { timeout: TRANSFER_TIMEOUT_MS }
  const { items, pdf } = await api.post<IssuedCards>('/sign-in-cards', { studentIds }, config)
  const bytes = Uint8Array.from(atob(pdf), (byte) => byte.charCodeAt(0))
  return { items, file: { bytes, filename: 'sign-in-cards.pdf', contentType: 'application/pdf' } }
}

export const importRoster = (api: ApiClient, bytes: Uint8Array, params: RosterImportQuery) =>
  api.post<RosterImport>('/roster/import', bytes, {
    params,
    headers: { 'Content-Type': 'text/csv' },
    timeout: TRANSFER_TIMEOUT_MS,
  })

export async function exportRoster(api: ApiClient) {
  const bytes = await api.getBytes('/roster/export', undefined, { timeout: TRANSFER_TIMEOUT_MS })
  return { bytes, filename: 'roster.csv', contentType: 'text/csv' }
}
