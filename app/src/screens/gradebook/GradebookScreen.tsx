import { MINUTE_MS, t, type Gradebook } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useOnline } from '../../api/connectivity'
import { gradebookQuery, type GradebookChoice } from '../../api/gradebook'
import { Banner, EmptyNote, Page, QueryView, SideButton } from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { dayAndTime } from '../../offline/timeWords'
import { useApi } from '../../stores/session'
import { useLive } from '../analytics/useLive'
import { NoGroups, useTaughtGroups } from '../dashboard/taughtGroups'
import { CellSheet } from './CellSheet'
import { Choices } from './Choices'
import { clashesIn, describeClashes } from './clashes'
import { ExportSheet } from './ExportSheet'
import { Grid } from './Grid'
import { ItemSheet, StudentSheet } from './headingSheets'

/** By ids, so that an open sheet keeps to its student and item when the grid changes under it. */
interface Opened {
  studentId?: string
  itemId?: string
}

export function GradebookScreen({ route, navigation }: ScreenProps<'Gradebook'>) {
  const api = useApi()
  const { query: groupsQuery, options: groups } = useTaughtGroups()
  const { groupId = groupsQuery.data && groups[0]?.value, termId, ...asked } = route.params ?? {}
  const everySubject = { groupId: groupId ?? '', termId }
  const isChosen = !!asked.subject || !!asked.anySubject
  const whole = useQuery({ ...gradebookQuery(api, everySubject), enabled: !!groupId && !isChosen })
  const choice = { ...everySubject, subject: isChosen ? asked.subject : whole.data?.ownSubject }
  const query = useQuery({
    ...gradebookQuery(api, choice),
    ...useLive(),
    refetchInterval: MINUTE_MS,
    enabled: !!groupId,
  })
  const online = useOnline()
  const [opened, setOpened] = useState<Opened>()

  const exportButton = !!query.data?.rows.length && (
    <SideButton icon="download-outline" label={t('Export')} onPress={() => setOpened({})} />
  )
  if (!groupId) {
    return (
      <Page back title={t('Gradebook')}>
        <NoGroups query={groupsQuery} />
      </Page>
    )
  }
  return (
    <Page back scroll={false} title={t('Gradebook')} action={exportButton}>
      <Choices
        choice={choice}
        groups={groups}
        gradebook={query.data}
        onChange={(change) =>
          navigation.setParams('subject' in change ? { ...change, anySubject: 'yes' } : change)
        }
      />
      <QueryView query={query}>
        {(gradebook) => (
          <>
            {!online && <SavedCopy savedAt={query.dataUpdatedAt} />}
            <Marks key={JSON.stringify(choice)} gradebook={gradebook} onOpen={setOpened} />
            {opened && (
              <OpenedSheet
                {...{ opened, gradebook, choice }}
                onClose={() => setOpened(undefined)}
              />
            )}
          </>
        )}
      </QueryView>
    </Page>
  )
}

function SavedCopy({ savedAt }: { savedAt: number }) {
  const [now] = useState(Date.now)
  const message = t('Offline. This copy is from {when}.', { when: dayAndTime(savedAt, now) })
  return <Banner icon="cloud-offline-outline" message={message} />
}

function Marks({ gradebook, onOpen }: { gradebook: Gradebook; onOpen: (opened: Opened) => void }) {
  const clashes = clashesIn(gradebook)
  if (gradebook.rows.length === 0) {
    return (
      <EmptyNote
        icon="people-outline"
        title={t('No students yet')}
        detail={t('An administrator enrols students in the Console.')}
      />
    )
  }
  if (gradebook.columns.length === 0) {
    return (
      <EmptyNote
        icon="grid-outline"
        title={t('No tests or classes here yet')}
        detail={t('Publish one to this group, or choose another term or subject.')}
      />
    )
  }
  return (
    <>
      {clashes.length > 0 && (
        <Banner
          tone="accent"
          icon="git-compare-outline"
          message={describeClashes(clashes.length)}
          action={{ label: t('Choose'), onPress: () => onOpen(clashes[0]!) }}
        />
      )}
      <Grid gradebook={gradebook} onOpen={onOpen} />
    </>
  )
}

interface OpenedSheetProps {
  opened: Opened
  gradebook: Gradebook
  choice: GradebookChoice
  onClose: () => void
}

function OpenedSheet({ opened: { studentId, itemId }, gradebook, ...rest }: OpenedSheetProps) {
  const student = gradebook.rows.find((row) => row.studentId === studentId)
  const item = gradebook.columns.find((column) => column.itemId === itemId)
  const cell = student?.cells.find((each) => each.itemId === itemId)
  if (studentId && itemId)
    return student && item && cell && <CellSheet {...{ student, item, cell }} {...rest} />
  if (studentId) return student && <StudentSheet student={student} {...rest} />
  if (itemId) return item && <ItemSheet item={item} {...rest} />
  return <ExportSheet gradebook={gradebook} {...rest} />
}
