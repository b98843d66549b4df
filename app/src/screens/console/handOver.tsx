import { joinFacts, t, type Duties, type User } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { dutiesQuery, handOver, saveRecord, unattendedWorkQuery } from '../../api/roster'
import { TeacherChoice } from '../../components/TeacherChoice'
import { Banner, Button, QueryView, Sheet, Text, toast } from '../../components/ui'
import { useApi } from '../../stores/session'
import { useRosterChange } from './hooks'
import { Refusal } from './parts'

const describeDuties = ({ items = 0, waiting = 0, liveClasses = 0, groups = 0 }: Partial<Duties>) =>
  joinFacts(
    items > 0 &&
      t('{count, plural, one {# class or test} other {# classes and tests}}', { count: items }),
    waiting > 0 &&
      t('{count, plural, one {# attempt to review} other {# attempts to review}}', {
        count: waiting,
      }),
    liveClasses > 0 &&
      t('{count, plural, one {# live class} other {# live classes}}', { count: liveClasses }),
    groups > 0 && t('{count, plural, one {# group} other {# groups}}', { count: groups }),
  )

/** Flags, for each teacher who has left, the work that no active teacher has. */
export function UnattendedWork() {
  const navigation = useNavigation()
  return useQuery(unattendedWorkQuery(useApi())).data?.map(({ userId, displayName, ...left }) => (
    <Banner
      key={userId}
      icon="alert-circle-outline"
      message={t('{name} left work that no teacher has: {work}', {
        name: displayName,
        work: describeDuties(left),
      })}
      action={{
        label: t('Hand over'),
        accessibilityLabel: t('Hand over the work of {name}', { name: displayName }),
        onPress: () => navigation.navigate('RosterUser', { userId }),
      }}
    />
  ))
}

interface HandOverSheetProps {
  user: User
  /** Whether they are deactivated afterwards, which can also be done with no successor. */
  deactivates: boolean
  onClose: () => void
}

export function HandOverSheet({ user, deactivates, onClose }: HandOverSheetProps) {
  const api = useApi()
  const { id, displayName: name } = user
  const query = useQuery(dutiesQuery(api, id))
  const [toId, setToId] = useState<string>()
  const saving = useRosterChange(
    async () => {
      if (toId) await handOver(api, id, toId)
      if (deactivates) await saveRecord(api, 'users', id, { active: false })
    },
    () => {
      onClose()
      if (toId) toast(t('Handed over.'))
    },
  )
  const deactivate = toId ? t('Hand over and deactivate') : t('Deactivate')
  return (
    <Sheet
      title={
        deactivates
          ? t('Deactivate {name}?', { name })
          : t('Hand over the work of {name}', { name })
      }
      onClose={onClose}
      footer={
        <Button
          grow
          variant={deactivates ? 'danger' : 'primary'}
          label={deactivates ? deactivate : t('Hand over')}
          disabled={deactivates ? !query.data : !toId}
          busy={saving.isPending}
          onPress={() => saving.mutate()}
        />
      }
    >
      <Refusal error={saving.error} />
      {deactivates && (
        <Text color="muted">
          {t('They are signed out on every device. You can reactivate them later.')}
        </Text>
      )}
      <QueryView query={query} needsConnection>
        {(duties) =>
          describeDuties(duties) ? (
            <>
              <Text variant="strong">{t('Who takes over?')}</Text>
              <Text color="muted">{describeDuties(duties)}</Text>
              <TeacherChoice exceptId={id} value={toId} onChange={setToId} />
            </>
          ) : (
            <Text color="muted">{t('They have nothing to hand over.')}</Text>
          )
        }
      </QueryView>
    </Sheet>
  )
}
