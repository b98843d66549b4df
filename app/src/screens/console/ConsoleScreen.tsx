import { phrase, t, type School } from '@hybrid-school/core'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { failureMessage } from '../../api/failure'
import { exportRoster, type RosterKind } from '../../api/roster'
import {
  Button,
  CheckRow,
  EmptyNote,
  FocusCard,
  IconButton,
  Inline,
  Page,
  Row,
  RowList,
  Segments,
  toast,
} from '../../components/ui'
import type { TabProps } from '../../navigation/types'
import { saveFile } from '../../platform/saveFile'
import { useAccount, useApi } from '../../stores/session'
import { BackupRow } from './BackupRow'
import { GroupSheet, SchoolSheet, UserSheet } from './forms'
import { UnattendedWork } from './handOver'
import { useSchools } from './hooks'
import { NetworkRow } from './NetworkRow'
import { GroupRow, UserRow } from './parts'
import { RosterList } from './RosterList'
import { TermsRow } from './TermsScreen'
import { useFilters } from './useFilters'

const kindOptions = () =>
  [
    { value: 'users', label: t('People') },
    { value: 'groups', label: t('Groups') },
    { value: 'schools', label: t('Schools') },
  ] as const

const LOOKS = {
  users: { add: phrase('Add person'), none: phrase('Nobody here yet'), icon: 'person-outline' },
  groups: { add: phrase('Add group'), none: phrase('No groups here yet'), icon: 'people-outline' },
  schools: { add: phrase('Add school'), none: phrase('No schools yet'), icon: 'school-outline' },
} as const

export function ConsoleScreen({ navigation }: TabProps<'Console'>) {
  const api = useApi()
  const { networkName } = useAccount()
  const schools = useSchools()
  const { schoolId, role, pickers } = useFilters()
  const [kind, setKind] = useState<RosterKind>('users')
  const [sheet, setSheet] = useState<{ kind: RosterKind; school?: School }>()
  const [archived, setArchived] = useState(false)
  const onClose = () => setSheet(undefined)
  const openImport = () => navigation.navigate('RosterImport')
  const exporting = useMutation({
    mutationFn: async () => saveFile(await exportRoster(api)),
    onSuccess: (saved) => saved && toast(t('The roster is saved as roster.csv.')),
    onError: (error) => toast(failureMessage(error), 'bad'),
  })
  const { add, none, icon } = LOOKS[kind]

  const start = (
    <FocusCard
      eyebrow={t('Start here')}
      title={t('Bring in your schools and people')}
      detail={t(
        'One spreadsheet creates your schools, groups, teachers and students. They then sign in with their e-mail address, or a printed card.',
      )}
    >
      <Button variant="accent" label={t('Import roster')} onPress={openImport} />
      <Button
        variant="linkOnNavy"
        label={t('Or add a school by hand')}
        iconAfter="arrow-forward"
        onPress={() => setSheet({ kind: 'schools' })}
      />
    </FocusCard>
  )
  const transfers = (
    <Inline>
      <Button grow compact variant="secondary" label={t('Import roster')} onPress={openImport} />
      <Button
        grow
        compact
        variant="secondary"
        label={t('Export roster')}
        busy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
    </Inline>
  )
  const list = {
    header: (
      <>
        <UnattendedWork />
        {schools.query.data && (schools.query.data.length === 0 ? start : transfers)}
        <RowList>
          <NetworkRow />
          <BackupRow />
          <TermsRow />
          <Row
            icon="time-outline"
            title={t('Who did what')}
            onPress={() => navigation.navigate('History')}
          />
        </RowList>
        <Segments label={t('Roster')} options={kindOptions()} value={kind} onChange={setKind} />
      </>
    ),
    controls: kind !== 'schools' && pickers(kind),
    empty: (
      <EmptyNote
        icon={icon}
        title={t(none)}
        detail={t('Add one with the + button, or import a roster.')}
      />
    ),
  }

  return (
    <Page
      eyebrow={networkName ?? undefined}
      title={t('Console')}
      scroll={false}
      action={<IconButton icon="add" label={t(add)} onPress={() => setSheet({ kind })} />}
    >
      {kind === 'users' && (
        <RosterList
          {...list}
          kind="users"
          filters={{ schoolId, role }}
          renderRow={(user) => <UserRow user={user} schoolName={schools.nameOf(user.schoolId)} />}
        />
      )}
      {kind === 'groups' && (
        <RosterList
          {...list}
          kind="groups"
          filters={{ schoolId, archived }}
          controls={
            <>
              {list.controls}
              <CheckRow label={t('Archived groups')} checked={archived} onChange={setArchived} />
            </>
          }
          renderRow={(group) => (
            <GroupRow group={group} schoolName={schools.nameOf(group.schoolId)} />
          )}
        />
      )}
      {kind === 'schools' && (
        <RosterList
          {...list}
          kind="schools"
          filters={{}}
          renderRow={(school) => (
            <Row icon={icon} title={school.name} onPress={() => setSheet({ kind, school })} />
          )}
        />
      )}
      {sheet?.kind === 'schools' && <SchoolSheet school={sheet.school} onClose={onClose} />}
      {sheet?.kind === 'groups' && (
        <GroupSheet
          schoolId={schoolId}
          onClose={onClose}
          onSaved={({ id }) => navigation.navigate('RosterGroup', { groupId: id })}
        />
      )}
      {sheet?.kind === 'users' && (
        <UserSheet
          schoolId={schoolId}
          onClose={onClose}
          onSaved={({ id }) => navigation.navigate('RosterUser', { userId: id })}
        />
      )}
    </Page>
  )
}
