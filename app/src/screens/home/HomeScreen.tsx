import { joinFacts, t, type Home } from '@hybrid-school/core'
import { useFocusEffect } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useCallback, useDeferredValue } from 'react'
import { StyleSheet } from 'react-native'
import { homeQuery } from '../../api/home'
import {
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
import { useNow, useWorkRecords } from '../../offline/StudentWorkProvider'
import { SAVED_OFFLINE } from '../../offline/WorkBanner'
import { dateWords } from '../../offline/timeWords'
import { useAccount, useApi } from '../../stores/session'
import { sizes, space } from '../../theme'
import { DownloadAll } from '../downloads/DownloadAll'
import { ClassesAhead } from './ClassesAhead'
import { DoneList } from './DoneList'
import { InboxBell } from '../notifications/InboxBell'
import { greeting, homeSections, type HomeEntry } from './homeModel'
import { canDownload, ItemRow } from './ItemRow'
import { LiveSessions } from './LiveSessions'
import { Readiness } from './Readiness'

export function HomeScreen() {
  const now = useNow(15_000)
  const { user } = useAccount()
  const home = useQuery({ ...homeQuery(useApi()), refetchInterval: 60_000 })
  const { data, refetch } = home

  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]))

  return (
    <Page
      eyebrow={joinFacts(greeting(now), dateWords(now, 'weekday'))}
      title={user.displayName}
      action={<InboxBell />}
      onRefresh={refetch}
    >
      {data && <OfflineBanner message={t(SAVED_OFFLINE)} />}
      <QueryView query={home}>{(loaded) => <Sections home={loaded} now={now} />}</QueryView>
    </Page>
  )
}

const ROWS_IN_VIEW = 7

const rowsOf = (entries: HomeEntry[]) =>
  entries.map((entry) => <ItemRow key={entry.item.itemId} entry={entry} />)

function Sections({ home, now }: { home: Home; now: number }) {
  const { todo, recommended, done } = homeSections(home, useWorkRecords(), now)
  // A slow phone shows the rows in view first, and then draws those below them.
  const drawn = useDeferredValue(Infinity, ROWS_IN_VIEW)
  const downloadable = [...todo, ...recommended].filter(canDownload).map(({ item }) => item)
  return (
    <>
      {drawn > ROWS_IN_VIEW && <ClassesAhead items={downloadable} />}
      <Readiness home={home} now={now} />
      <Stack role="region" aria-label={t('Live now / next')}>
        <SectionTitle title={t('Live now / next')} />
        <LiveSessions sessions={home.live} />
      </Stack>

      <Stack role="region" aria-label={t('To do')}>
        <Inline spread style={styles.heading}>
          <SectionTitle title={t('To do')} />
          <DownloadAll items={downloadable} />
        </Inline>
        <RowList>{rowsOf(todo.slice(0, drawn))}</RowList>
        {todo.length === 0 && (
          <EmptyNote
            icon="checkmark-done-outline"
            tone="good"
            title={t('Nothing pending.')}
            detail={t('New classes and tests from your teachers appear here.')}
          />
        )}
      </Stack>
      {done.length > 0 && <DoneList home={home} latest={done} />}

      <Stack role="region" aria-label={t('Recommended for you')}>
        <SectionTitle title={t('Recommended for you')} />
        <RowList tone="accent">{rowsOf(recommended.slice(0, drawn))}</RowList>
        {recommended.length === 0 && (
          <Text color="muted">{t('Extra practice from your teachers appears here.')}</Text>
        )}
      </Stack>
    </>
  )
}

const styles = StyleSheet.create({
  heading: { alignItems: 'baseline', rowGap: 0, minHeight: sizes.touch, marginBottom: -space.sm },
})
