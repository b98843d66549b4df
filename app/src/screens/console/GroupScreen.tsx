import { t, type Group } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { ALL_TIME } from '../../api/analytics'
import { isRefusal } from '../../api/failure'
import { rosterRecordQuery } from '../../api/roster'
import { Button, EmptyNote, FocusCard, Inline, Page, QueryView } from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { useApi } from '../../stores/session'
import { EnrolPeopleSheet } from './enrolment'
import { GroupSheet } from './forms'
import { useDeletion, useSchools } from './hooks'
import { Refusal, RemoveMember, UserRow } from './parts'
import { RosterList } from './RosterList'
import { describeGroup } from './words'

export function GroupScreen({ route, navigation }: ScreenProps<'RosterGroup'>) {
  const query = useQuery(rosterRecordQuery(useApi(), 'groups', route.params.groupId))
  return (
    <Page back narrow scroll={false} eyebrow={t('Group')} title={query.data?.name ?? t('Group')}>
      <QueryView query={query}>
        {(group) => <Members group={group} onDeleted={() => navigation.goBack()} />}
      </QueryView>
    </Page>
  )
}

function Members({ group, onDeleted }: { group: Group; onDeleted: () => void }) {
  const navigation = useNavigation()
  const { nameOf } = useSchools()
  const [sheet, setSheet] = useState<'edit' | 'enrol'>()
  const onClose = () => setSheet(undefined)
  const { ask, error, isPending } = useDeletion('groups', group.id, onDeleted)
  // The first refusal says which work and live classes the group has, and what deleting it does.
  const unassign = isRefusal(error, 'conflict')
  const message = unassign ? error.message : t('Its people keep their accounts and their results.')

  return (
    <>
      <RosterList
        kind="users"
        filters={{ groupId: group.id }}
        header={
          <>
            <FocusCard
              eyebrow={nameOf(group.schoolId)}
              title={describeGroup(group)}
              action={{ label: t('Enrol people'), onPress: () => setSheet('enrol') }}
            />
            {group.archivedAt ? (
              <Button
                compact
                variant="secondary"
                label={t('Results')}
                onPress={() =>
                  navigation.navigate('Insight', {
                    scope: 'group',
                    scopeId: group.id,
                    period: ALL_TIME,
                  })
                }
              />
            ) : (
              <Inline>
                <Button
                  grow
                  compact
                  variant="secondary"
                  label={t('Edit group')}
                  onPress={() => setSheet('edit')}
                />
                <Button
                  grow
                  compact
                  variant="danger"
                  label={unassign ? t('Delete anyway') : t('Delete group')}
                  busy={isPending}
                  onPress={() =>
                    void ask(t('Delete {group}?', { group: group.name }), message, { unassign })
                  }
                />
              </Inline>
            )}
            {group.studentIds.length > 0 && (
              <Button
                compact
                variant="secondary"
                icon="qr-code-outline"
                label={t('Sign-in cards')}
                onPress={() => navigation.navigate('SignInCards', { groupId: group.id })}
              />
            )}
            <Refusal error={error} />
          </>
        }
        empty={
          <EmptyNote
            icon="people-outline"
            title={t('Nobody is enrolled yet')}
            detail={t(
              'Enrol a teacher and the students. The teacher can then publish to this group.',
            )}
          />
        }
        renderRow={(user) => (
          <UserRow user={user} action={<RemoveMember group={group} user={user} />} />
        )}
      />
      {sheet === 'edit' && <GroupSheet group={group} onClose={onClose} />}
      {sheet === 'enrol' && <EnrolPeopleSheet group={group} onClose={onClose} />}
    </>
  )
}
