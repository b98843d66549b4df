import { t } from '@hybrid-school/core'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { doneQuery } from '../../api/home'
import {
  EmptyNote,
  LongRowList,
  OfflineBanner,
  Page,
  QueryView,
  Skeleton,
} from '../../components/ui'
import { useNow, useWorkRecords } from '../../offline/StudentWorkProvider'
import { useApi } from '../../stores/session'
import { entryOf } from './homeModel'
import { ItemRow } from './ItemRow'
import { useFreshTests } from './useFreshTests'

export function FinishedWorkScreen() {
  const now = useNow(60_000)
  const records = useWorkRecords()
  const query = useInfiniteQuery(doneQuery(useApi()))
  const items = useMemo(() => {
    // Pages overlap when more is finished between two of them.
    const loaded = query.data?.pages.flatMap((page) => page.items) ?? []
    return [...new Map(loaded.map((item) => [item.itemId, item])).values()]
  }, [query.data])
  useFreshTests(items, query.dataUpdatedAt)

  return (
    <Page back eyebrow={t('Latest first')} title={t('Finished work')} scroll={false}>
      <LongRowList
        items={items}
        keyOf={({ itemId }) => itemId}
        renderRow={(item) => <ItemRow entry={entryOf(item, records, now)} />}
        pages={query}
        footer={query.isFetchingNextPage && <Skeleton rows={1} />}
        header={
          <QueryView query={query}>
            {() => (
              <>
                <OfflineBanner />
                {items.length === 0 && (
                  <EmptyNote
                    icon="checkmark-done-outline"
                    title={t('Nothing finished yet.')}
                    detail={t('Classes and tests appear here once you finish them.')}
                  />
                )}
              </>
            )}
          </QueryView>
        }
      />
    </Page>
  )
}
