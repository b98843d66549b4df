import { phrase, t } from '@hybrid-school/core'
import { useInfiniteQuery } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { useOnline } from '../../api/connectivity'
import {
  rosterListQuery,
  type RosterFilters,
  type RosterKind,
  type RosterRecords,
} from '../../api/roster'
import { EmptyNote, LongRowList, QueryView, Skeleton, TextField } from '../../components/ui'
import { useSearch } from '../../components/useSearch'
import { useApi } from '../../stores/session'

const SEARCH_LABELS = {
  schools: phrase('Search schools'),
  groups: phrase('Search groups'),
  users: phrase('Search by name, e-mail or number'),
}

interface RosterListProps<Kind extends RosterKind> {
  kind: Kind
  filters: RosterFilters[Kind]
  /** Over the search box. */
  header?: ReactNode
  /** Under the search box. */
  controls?: ReactNode
  /** Shown when there is nothing, and nothing is being searched for. */
  empty: ReactNode
  renderRow: (record: RosterRecords[Kind]) => ReactElement
}

/** Searched on the server, fetched a page at a time, and drawn only where it is in view. */
export function RosterList<Kind extends RosterKind>(props: RosterListProps<Kind>) {
  const { kind, filters, renderRow } = props
  const { q, field } = useSearch()
  const query = useInfiniteQuery(rosterListQuery(useApi(), kind, { ...filters, q }))
  const online = useOnline()
  const nothing = q ? (
    <EmptyNote icon="search-outline" title={t('Nothing matches.')} detail={t('Try fewer words.')} />
  ) : (
    props.empty
  )
  return (
    <LongRowList
      items={online ? (query.data ?? []) : []}
      keyOf={({ id }) => id}
      renderRow={renderRow}
      pages={query}
      footer={query.isFetchingNextPage && <Skeleton rows={1} />}
      header={
        <>
          {props.header}
          <TextField
            {...field}
            label={t(SEARCH_LABELS[kind])}
            placeholder={t(SEARCH_LABELS[kind])}
            inputMode="search"
            autoCapitalize="none"
          />
          {props.controls}
          <QueryView query={query} needsConnection>
            {(records) => records.length === 0 && nothing}
          </QueryView>
        </>
      }
    />
  )
}
