import type { Home } from '@hybrid-school/core'
import { useFocusEffect } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { format } from 'date-fns'
import { useCallback, useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { homeQuery } from '../../api/home'
import { preloadRichText } from '../../components/richText'
import {
  Button,
  EmptyNote,
  Inline,
  OfflineBanner,
  Page,
  QueryView,
  RowList,
  SectionTitle,
  Stack,
  Text,
} from '../../components/ui'
import { useNow, useStudentWork, useWorkRecords } from '../../offline/StudentWorkProvider'
import { SAVED_OFFLINE } from '../../offline/WorkBanner'
import { useApi } from '../../stores/session'
import { sizes, space } from '../../theme'
import { DownloadAll } from '../downloads/DownloadAll'
import { greeting, homeSections, outdatedResults, type HomeEntry } from './homeModel'
import { canDownload, ItemRow } from './ItemRow'
import { LiveCard } from './LiveCard'

/** The "Done" list grows all year, and opens this many rows at a time. */
const DONE_STEP = 20

/** Has the player's code ready by the time that a class is tapped. Opening it tries again. */
function preloadPlayer() {
  import('../player/ClassPlayerScreen').catch(() => undefined)
  preloadRichText()
}

export function HomeScreen() {
  const work = useStudentWork()
  const now = useNow(15_000)
  const home = useQuery({ ...homeQuery(useApi()), refetchInterval: 60_000 })
  const { data, dataUpdatedAt, refetch } = home

  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]))
  useEffect(preloadPlayer, [])
  useEffect(() => {
    for (const item of data ? outdatedResults(data, work.records.state.getState()) : []) {
      const { itemType, itemId, title } = item
      // Failing leaves the older result, and the next Home asks again.
      work.refresh({ itemType, itemId, title }).catch(() => undefined)
    }
  }, [data, dataUpdatedAt, work])

  return (
    <Page eyebrow={format(now, 'EEEE d MMMM')} title={greeting(now)} onRefresh={refetch}>
      {data && <OfflineBanner message={SAVED_OFFLINE} />}
      <QueryView query={home}>{(loaded) => <Sections home={loaded} now={now} />}</QueryView>
    </Page>
  )
}

const rowsOf = (entries: HomeEntry[]) =>
  entries.map((entry) => <ItemRow key={entry.item.itemId} entry={entry} />)

function Sections({ home, now }: { home: Home; now: number }) {
  const { live, todo, recommended, done } = homeSections(home, useWorkRecords(), now)
  const downloadable = [...todo, ...recommended].filter(canDownload).map(({ item }) => item)
  return (
    <>
      <Stack role="region" aria-label="Live now / next">
        <SectionTitle title="Live now / next" />
        {live.map((session) => (
          <LiveCard key={session.id} session={session} now={now} />
        ))}
        {live.length === 0 && <Text color="muted">No live classes are planned.</Text>}
      </Stack>

      <Stack role="region" aria-label="To do">
        <Inline spread style={styles.heading}>
          <SectionTitle title="To do" />
          <DownloadAll items={downloadable} />
        </Inline>
        <RowList>{rowsOf(todo)}</RowList>
        {todo.length === 0 && (
          <EmptyNote
            icon="checkmark-done-outline"
            tone="good"
            title="Nothing pending."
            detail="New classes and tests from your teachers appear here."
          />
        )}
      </Stack>
      {done.length > 0 && <DoneList entries={done} />}

      <Stack role="region" aria-label="Recommended for you">
        <SectionTitle title="Recommended for you" />
        <RowList tone="accent">{rowsOf(recommended)}</RowList>
        {recommended.length === 0 && (
          <Text color="muted">Extra practice from your teachers appears here.</Text>
        )}
      </Stack>
    </>
  )
}

function DoneList({ entries }: { entries: HomeEntry[] }) {
  const [shown, setShown] = useState(0)
  const open = shown > 0
  return (
    <Stack role="region" aria-label="Done" gap="xs">
      <Button
        variant="link"
        label={`Done (${entries.length})`}
        accessibilityLabel={`Done (${entries.length}), ${open ? 'hide' : 'show'}`}
        iconAfter={open ? 'chevron-up' : 'chevron-down'}
        onPress={() => setShown(open ? 0 : DONE_STEP)}
        style={styles.toggle}
      />
      <RowList>{rowsOf(entries.slice(0, shown))}</RowList>
      {open && shown < entries.length && (
        <Button variant="link" label="Show more" onPress={() => setShown(shown + DONE_STEP)} />
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  heading: { alignItems: 'baseline', rowGap: 0, minHeight: sizes.touch, marginBottom: -space.sm },
  toggle: { alignSelf: 'flex-start', marginVertical: -space.xs },
})
