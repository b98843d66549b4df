import type { Home } from '@hybrid-school/core'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { doneQuery } from '../../api/home'
import { Button, QueryView, RowList, Stack } from '../../components/ui'
import { useWorkRecords } from '../../offline/StudentWorkProvider'
import { useApi } from '../../stores/session'
import { space } from '../../theme'
import { entryOf, itemsOn, type HomeEntry } from './homeModel'
import { ItemRow } from './ItemRow'
import { useFreshResults } from './useFreshResults'

interface DoneListProps {
  home: Home
  /** What Home calls finished, and what was finished on this device since. */
  latest: HomeEntry[]
  now: number
}

export function DoneList({ home, latest, now }: DoneListProps) {
  const [shown, setShown] = useState<'none' | 'latest' | 'older'>('none')
  const open = shown !== 'none'
  const older = home.doneCount - home.done.length
  const label = `Done (${latest.length + older})`
  return (
    <Stack role="region" aria-label="Done" gap="xs">
      <Button
        variant="link"
        label={label}
        accessibilityLabel={`${label}, ${open ? 'hide' : 'show'}`}
        iconAfter={open ? 'chevron-up' : 'chevron-down'}
        onPress={() => setShown(open ? 'none' : 'latest')}
        style={styles.toggle}
      />
      <RowList>
        {open && latest.map((entry) => <ItemRow key={entry.item.itemId} entry={entry} />)}
      </RowList>
      {shown === 'latest' && older > 0 && (
        <Button variant="link" label="Show older work" onPress={() => setShown('older')} />
      )}
      {shown === 'older' && <OlderWork home={home} now={now} />}
    </Stack>
  )
}

function OlderWork({ home, now }: Omit<DoneListProps, 'latest'>) {
  const records = useWorkRecords()
  const query = useInfiniteQuery(doneQuery(useApi()))
  const items = useMemo(() => {
    // Pages overlap Home, and each other when more is finished between two of them.
    const loaded = query.data?.pages.flatMap((page) => page.items) ?? []
    const byId = new Map(loaded.map((item) => [item.itemId, item]))
    for (const { itemId } of itemsOn(home)) byId.delete(itemId)
    return [...byId.values()]
  }, [query.data, home])
  useFreshResults(items, query.dataUpdatedAt)

  return (
    <QueryView query={query}>
      {() => (
        <>
          <RowList>
            {items.map((item) => (
              <ItemRow key={item.itemId} entry={entryOf(item, records, now)} />
            ))}
          </RowList>
          {query.hasNextPage && (
            <Button
              variant="link"
              label="Show more"
              busy={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </>
      )}
    </QueryView>
  )
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginVertical: -space.xs },
})
