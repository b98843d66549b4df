import { handleOf, joinFacts, t, type Group, type User } from '@hybrid-school/core'
import { StackActions, useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { failureMessage } from '../../api/failure'
import { Badge, Banner, CheckRow, IconButton, Row, confirm } from '../../components/ui'
import { roleName } from '../auth/roles'
import { useEnrolment } from './hooks'
import { countActive, describeGroup, isMember } from './words'

export const Refusal = ({ error }: { error: Error | null }) =>
  error && <Banner tone="bad" message={failureMessage(error)} />

interface RecordRowProps {
  schoolName?: string
  action?: ReactNode
}

export function UserRow({ user, schoolName, action }: RecordRowProps & { user: User }) {
  const navigation = useNavigation()
  return (
    <Row
      icon={user.role === 'student' ? 'person-outline' : 'briefcase-outline'}
      tone={user.active ? 'accent' : 'neutral'}
      title={user.displayName}
      detail={joinFacts(roleName(user.role), schoolName, handleOf(user))}
      trailing={!user.active && <Badge label={t('Deactivated')} />}
      action={action}
      onPress={() => navigation.dispatch(StackActions.push('RosterUser', { userId: user.id }))}
    />
  )
}

export function GroupRow({ group, schoolName, action }: RecordRowProps & { group: Group }) {
  const navigation = useNavigation()
  const untaught = !group.archivedAt && countActive(group.teacherIds, group) === 0
  return (
    <Row
      icon="people-outline"
      tone={untaught ? 'waiting' : 'accent'}
      detailColor={untaught ? 'waiting' : undefined}
      title={group.name}
      detail={describeGroup(group, schoolName)}
      action={action}
      onPress={() => navigation.dispatch(StackActions.push('RosterGroup', { groupId: group.id }))}
    />
  )
}

interface Membership {
  group: Group
  user: User
}

export function RemoveMember({ group, user }: Membership) {
  const change = useEnrolment(group.id, user.id)
  const label = t('Remove {name} from {group}', { name: user.displayName, group: group.name })
  async function remove() {
    const message =
      user.role === 'student'
        ? t("The group's classes and tests leave their list. Their results are kept.")
        : t("They no longer see this group's students.")
    if (
      await confirm({
        title: t('Remove {name} from {group}?', { name: user.displayName, group: group.name }),
        message,
        confirmLabel: t('Remove'),
        destructive: true,
      })
    ) {
      change.mutate(false)
    }
  }
  return (
    <IconButton
      plain
      icon="remove-circle-outline"
      color="muted"
      label={label}
      disabled={change.isPending}
      onPress={() => void remove()}
    />
  )
}

/** A tick that enrols at once, and is taken back if the server refuses. */
export function EnrolmentRow({
  group,
  user,
  ...words
}: Membership & { label: string; detail: string }) {
  const change = useEnrolment(group.id, user.id)
  const stored = isMember(change.data ?? group, user.id)
  return (
    <CheckRow
      {...words}
      checked={change.isPending ? change.variables : stored}
      onChange={(enrolled) => change.isPending || change.mutate(enrolled)}
    />
  )
}
