import { t, type AuditKind } from '@hybrid-school/core'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { historyQuery } from '../../api/history'
import {
  EmptyNote,
  LongRowList,
  Page,
  PickerField,
  QueryView,
  Skeleton,
  TextField,
} from '../../components/ui'
import { useSearch } from '../../components/useSearch'
import { useApi } from '../../stores/session'
import { EntryRow } from '../history/EntryRow'

const kindOptions = (): { value: AuditKind | ''; label: string }[] => [
  { value: '', label: t('Everything') },
  { value: 'marks', label: t('Marks') },
  { value: 'keys', label: t('Answer keys') },
  { value: 'deadlines', label: t('Deadlines') },
  { value: 'people', label: t('People and roles') },
  { value: 'enrolments', label: t('Enrolments') },
]

export function HistoryScreen() {
  const { q, field } = useSearch()
  const [kind, setKind] = useState<AuditKind | ''>('')
  const query = useInfiniteQuery(historyQuery(useApi(), { q, kind: kind || undefined }))
  const searchLabel = t('Search by person, group or test')
  return (
    <Page back narrow scroll={false} title={t('Who did what')}>
      <LongRowList
        items={query.data ?? []}
        keyOf={({ id }) => id}
        renderRow={(entry) => <EntryRow entry={entry} />}
        pages={query}
        footer={query.isFetchingNextPage && <Skeleton rows={1} />}
        header={
          <>
            <TextField
              {...field}
              label={searchLabel}
              placeholder={searchLabel}
              inputMode="search"
            />
            <PickerField
              label={t('Changes to')}
              options={kindOptions()}
              value={kind}
              onChange={setKind}
            />
            <QueryView query={query}>
              {(entries) =>
                entries.length === 0 && (
                  <EmptyNote
                    icon="search-outline"
                    title={t('No change is on record.')}
                    detail={t('Try fewer words, or another kind of change.')}
                  />
                )
              }
            </QueryView>
          </>
        }
      />
    </Page>
  )
}
