import { t } from '@hybrid-school/core'
import { useQueryClient } from '@tanstack/react-query'
import { useOnline } from '../../api/connectivity'
import { upcomingSessionsQuery } from '../../api/live'
import { Columns, FocusCard, OfflineBanner, Page } from '../../components/ui'
import type { TabProps } from '../../navigation/types'
import { useApi } from '../../stores/session'
import { PastSessions } from './PastSessions'
import { UpcomingSessions } from './UpcomingSessions'

export function ScheduleScreen({ navigation }: TabProps<'Schedule'>) {
  const queries = useQueryClient()
  const { queryKey } = upcomingSessionsQuery(useApi())
  const online = useOnline()
  return (
    <Page
      eyebrow={t('Live classes')}
      title={t('Schedule')}
      onRefresh={() => queries.refetchQueries({ queryKey })}
    >
      <Columns>
        {online ? (
          <FocusCard
            icon="videocam"
            eyebrow={t('Teach live')}
            title={t('Meet a group, wherever they are')}
            detail={t(
              'They see and hear you, answer questions and speak in turn. The room opens 10 minutes before the start.',
            )}
            action={{
              label: t('Schedule live class'),
              onPress: () => navigation.navigate('ScheduleLive'),
            }}
          />
        ) : (
          <OfflineBanner message={t('You are offline. Scheduling needs a connection.')} />
        )}
        <UpcomingSessions rows={20} />
      </Columns>
      <PastSessions />
    </Page>
  )
}
