import { joinFacts, t, type User } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { groupsOfUserQuery, rosterRecordQuery, saveRecord } from '../../api/roster'
import {
  Button,
  Card,
  Columns,
  confirm,
  FocusCard,
  Inline,
  OfflineBanner,
  Page,
  QueryView,
  Row,
  RowList,
  SectionTitle,
  Text,
} from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { useApi } from '../../stores/session'
import { roleName } from '../auth/roles'
import { PersonalData } from './PersonalData'
import { JoinGroupsSheet } from './enrolment'
import { UserSheet } from './forms'
import { HandOverSheet } from './handOver'
import { useDeletion, useRosterChange, useSchools } from './hooks'
import { GroupRow, Refusal, RemoveMember } from './parts'
import { SignInCodes } from './SignInCodes'

export function UserScreen({ route, navigation }: ScreenProps<'RosterUser'>) {
  const query = useQuery(rosterRecordQuery(useApi(), 'users', route.params.userId))
  const { nameOf } = useSchools()
  const [editing, setEditing] = useState(false)
  return (
    <Page back eyebrow={t('Person')} title={query.data?.displayName ?? t('Person')}>
      <OfflineBanner />
      <QueryView query={query}>
        {(user) => (
          <>
            <Columns>
              <>
                <FocusCard
                  eyebrow={user.active ? t('Active') : t('Deactivated')}
                  title={joinFacts(roleName(user.role), nameOf(user.schoolId))}
                  detail={joinFacts(user.email, user.username)}
                  action={{ label: t('Edit person'), onPress: () => setEditing(true) }}
                />
                <Groups user={user} />
              </>
              <>
                {user.active && user.email && <SignInCodes user={user} />}
                {user.active && user.role === 'student' && (
                  <RowList>
                    <Row
                      icon="qr-code-outline"
                      title={t('Sign-in card')}
                      detail={t('A printed code that needs no e-mail')}
                      onPress={() => navigation.navigate('SignInCards', { studentId: user.id })}
                    />
                  </RowList>
                )}
                <Access
                  key={String(user.active)}
                  user={user}
                  onDeleted={() => navigation.goBack()}
                />
                <PersonalData user={user} onErased={() => navigation.goBack()} />
              </>
            </Columns>
            {editing && <UserSheet user={user} onClose={() => setEditing(false)} />}
          </>
        )}
      </QueryView>
    </Page>
  )
}

function Groups({ user }: { user: User }) {
  const query = useQuery(groupsOfUserQuery(useApi(), user.id))
  const { nameOf } = useSchools()
  const [joining, setJoining] = useState(false)
  return (
    <>
      <SectionTitle
        title={t('Groups')}
        action={{ label: t('Enrol in groups'), onPress: () => setJoining(true) }}
      />
      <QueryView query={query}>
        {(groups) => (
          <>
            {groups.length === 0 && <Text color="muted">{t('Not in any group yet.')}</Text>}
            <RowList>
              {groups.map((group) => (
                <GroupRow
                  key={group.id}
                  group={group}
                  schoolName={nameOf(group.schoolId)}
                  action={<RemoveMember group={group} user={user} />}
                />
              ))}
            </RowList>
          </>
        )}
      </QueryView>
      {joining && <JoinGroupsSheet user={user} onClose={() => setJoining(false)} />}
    </>
  )
}

function Access({ user, onDeleted }: { user: User; onDeleted: () => void }) {
  const api = useApi()
  const { id, displayName, active } = user
  const deletion = useDeletion('users', id, onDeleted)
  const switching = useRosterChange(() => saveRecord(api, 'users', id, { active: !active }))

  const [handing, setHanding] = useState<{ deactivates: boolean }>()
  const teaches = user.role !== 'student'

  async function switchAccess() {
    if (active && teaches) return setHanding({ deactivates: true })
    const question = {
      title: t('Deactivate {name}?', { name: displayName }),
      message: t('They are signed out on every device. You can reactivate them later.'),
      confirmLabel: t('Deactivate'),
      destructive: true,
    }
    if (!active || (await confirm(question))) switching.mutate()
  }

  return (
    <>
      <SectionTitle title={t(/* translators: whether a person may sign in */ 'Access')} />
      <Card>
        <Text color="muted">
          {t(
            'A deactivated person cannot sign in, and their work is kept. Only someone with no work can be deleted.',
          )}
        </Text>
        <Refusal error={switching.error ?? deletion.error} />
        <Inline>
          <Button
            grow
            compact
            variant="secondary"
            label={active ? t('Deactivate person') : t('Reactivate person')}
            busy={switching.isPending}
            onPress={() => void switchAccess()}
          />
          <Button
            grow
            compact
            variant="danger"
            label={t('Delete person')}
            busy={deletion.isPending}
            onPress={() =>
              void deletion.ask(
                t('Delete {name}?', { name: displayName }),
                t('This cannot be undone.'),
              )
            }
          />
        </Inline>
        {teaches && (
          <Button
            compact
            variant="secondary"
            label={t('Hand over their work')}
            onPress={() => setHanding({ deactivates: false })}
          />
        )}
      </Card>
      {handing && <HandOverSheet user={user} {...handing} onClose={() => setHanding(undefined)} />}
    </>
  )
}
