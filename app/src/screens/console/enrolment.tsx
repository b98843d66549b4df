import { handleOf, joinFacts, t, type Group, type User } from '@hybrid-school/core'
import type { ReactNode } from 'react'
import { Button, EmptyNote, Sheet } from '../../components/ui'
import { roleName } from '../auth/roles'
import { useSchools } from './hooks'
import { EnrolmentRow } from './parts'
import { RosterList } from './RosterList'
import { useFilters } from './useFilters'
import { describeGroup } from './words'

interface Closable {
  onClose: () => void
}

const TickSheet = (props: Closable & { title: string; children: ReactNode }) => (
  <Sheet
    {...props}
    scroll={false}
    footer={<Button grow label={t('Done')} onPress={props.onClose} />}
  />
)

const NoneToOffer = () => (
  <EmptyNote
    icon="people-outline"
    title={t('None to choose from')}
    detail={t('Try another school, or add them in the Console first.')}
  />
)

export function EnrolPeopleSheet({ group, onClose }: Closable & { group: Group }) {
  const { schoolId, role, pickers } = useFilters(group.schoolId)
  return (
    <TickSheet title={t('Enrol in {group}', { group: group.name })} onClose={onClose}>
      <RosterList
        kind="users"
        filters={{ schoolId, role, active: true }}
        controls={pickers('users')}
        empty={<NoneToOffer />}
        renderRow={(user) => (
          <EnrolmentRow
            group={group}
            user={user}
            label={user.displayName}
            detail={joinFacts(roleName(user.role), handleOf(user))}
          />
        )}
      />
    </TickSheet>
  )
}

export function JoinGroupsSheet({ user, onClose }: Closable & { user: User }) {
  const { nameOf } = useSchools()
  const { schoolId, pickers } = useFilters(user.schoolId)
  return (
    <TickSheet title={t('Groups of {name}', { name: user.displayName })} onClose={onClose}>
      <RosterList
        kind="groups"
        filters={{ schoolId }}
        controls={pickers('groups')}
        empty={<NoneToOffer />}
        renderRow={(group) => (
          <EnrolmentRow
            group={group}
            user={user}
            label={group.name}
            detail={describeGroup(group, nameOf(group.schoolId))}
          />
        )}
      />
    </TickSheet>
  )
}
